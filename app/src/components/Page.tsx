import { colors, sizes, space, widths } from '@tableside/design';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { BackButton } from './BackButton';
import { KeyboardFrame } from './KeyboardFrame';
import { layout } from './layout';
import { Text } from './Text';
import { useSurface } from './Theme';

/** Below this height, as on a zoomed page or a phone on its side, a fixed footer would hide the content. */
const SHORT_WINDOW = 520;

interface Props {
  title: string;
  onBack?: () => void;
  /** Pills beside the title. */
  actions?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  maxWidth?: number | '100%';
  /** False for a screen that brings its own scrolling list. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Page({
  title,
  onBack,
  actions,
  footer,
  maxWidth = widths.page,
  scroll = true,
  children,
}: Props) {
  const column = [styles.column, { maxWidth }];
  const short = useWindowDimensions().height < SHORT_WINDOW;
  const footerScrolls = scroll && short;
  const header = (
    <View style={styles.header}>
      <View style={[layout.row, layout.shrink]}>
        {onBack && <BackButton onPress={onBack} />}
        <Text variant="title" heading={1} style={layout.shrink}>
          {title}
        </Text>
      </View>
      {actions && <View style={[layout.wrap, layout.shrink]}>{actions}</View>}
    </View>
  );
  return (
    <KeyboardFrame style={{ backgroundColor: useSurface().page }}>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.scrolling]}
        >
          {header}
          {children}
          {footerScrolls && footer}
        </ScrollView>
      ) : (
        <View style={[column, styles.fixed]}>
          {header}
          {children}
        </View>
      )}
      {!!footer && !footerScrolls && (
        <View style={styles.footer}>
          <View style={column}>{footer}</View>
        </View>
      )}
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  scrolling: { flexGrow: 1 },
  fixed: { flex: 1, paddingBottom: 0 },
  header: {
    ...layout.wrap,
    justifyContent: 'space-between',
    minHeight: sizes.touch,
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.line },
});
