import { colors, radius, space, tones, widths } from '@tableside/design';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { observable } from '../live/observable';
import { useObservable } from '../live/use-observable';
import { Text } from './Text';

const SHOWN_MS = { info: 3500, error: 7000 };
type Kind = keyof typeof SHOWN_MS;

const toast = observable<{ message: string; kind: Kind } | null>(null);
/** A dialog covers the page's host, and hides it from screen readers, so it brings one of its own. */
const hosts = observable<string[]>([]);

/** A passing message. It never takes a tap, so it cannot get in the way of one. */
export function showToast(message: string, kind: Kind = 'info'): void {
  toast.set({ message, kind });
}

/** The toast, for the host that was mounted last. */
function useOwnToast() {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);
  const shown = useObservable(toast);
  return useObservable(hosts).at(-1) === id ? shown : null;
}

export function ToastHost() {
  const shown = useOwnToast();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => toast.set(null), SHOWN_MS[shown.kind]);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" style={[styles.host, { top: insets.top + space.sm }]}>
      {shown && (
        <View style={[styles.toast, shown.kind === 'error' && styles.error]}>
          <Text weight="medium" color={colors.white} centred>
            {shown.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: widths.form,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  error: { backgroundColor: tones.cancelled.text },
});
