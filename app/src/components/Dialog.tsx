import { colors, radius, space, widths } from '@tableside/design';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../locales/texts';
import { useBackToClose } from '../platform/back';
import { Direction } from '../platform/Direction';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';
import { SurfaceContext } from './Theme';
import { ToastHost } from './Toast';

interface Props {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view below the scrolling content. */
  actions?: ReactNode;
  maxWidth?: number;
  children?: ReactNode;
}

/** Open while it is mounted. Paper's own dialog does not hold the keyboard's focus on the web; `Modal` does. */
export function Dialog({
  title,
  onClose,
  actions,
  maxWidth = widths.dialog,
  children,
}: Props) {
  const { t, lang, rtl } = useTexts();
  const insets = useSafeAreaInsets();
  const onRequestClose = useBackToClose(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.centre,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <View
            style={styles.outside}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Direction lang={lang} rtl={rtl} style={[styles.card, { maxWidth }]}>
            <SurfaceContext value="card">
              <View style={styles.header}>
                <Text variant="section" heading={2} style={layout.fill}>
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {actions && <View style={styles.actions}>{actions}</View>}
            </SurfaceContext>
          </Direction>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
  },
  outside: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 },
  card: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: { ...layout.row, padding: space.sm, paddingStart: space.lg },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  actions: {
    ...layout.wrap,
    justifyContent: 'flex-end',
    padding: space.lg,
    paddingTop: space.sm,
  },
});
