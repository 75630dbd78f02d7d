import { useRef, useState } from 'react';
import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';
import { layout } from './layout';

/** Fills its parent, and keeps its children above the keyboard. */
export function KeyboardFrame({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>) {
  const frame = useRef<View>(null);
  // KeyboardAvoidingView takes itself to start at the top of the window, but bars stand above it.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
      style={[layout.fill, style]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={layout.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
