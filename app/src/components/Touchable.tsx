import { colors } from '@tableside/design';
import type { ReactNode, Ref } from 'react';
import {
  Platform,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends Pick<
  PressableProps,
  | 'role'
  | 'testID'
  | 'onLayout'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'aria-busy'
> {
  onPress: () => void;
  disabled?: boolean;
  'aria-pressed'?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** Anything that can be pressed. It is a button unless `role` says otherwise. */
export function Touchable({
  role = 'button',
  onPress,
  children,
  ...rest
}: TouchableProps) {
  // On the web, Pressable answers the space bar for buttons only.
  const keyboard = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: { key: string; preventDefault: () => void }) {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...keyboard}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
