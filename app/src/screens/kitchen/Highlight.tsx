import { colors, motion } from '@tableside/design';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useConnection } from '../../live/hooks';

const FRESH_MS = 8000;

/** Tints its card while `since` is recent, so that the eye finds what has just arrived. */
export function Highlight({ since }: { since: string }) {
  const { now } = useConnection();
  const [leftMs] = useState(() => Date.parse(since) + FRESH_MS - now());
  return leftMs > 0 && <Tint forMs={leftMs} />;
}

function Tint({ forMs }: { forMs: number }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    // Under reduced motion Reanimated skips the fade, as it would a `withDelay`.
    const fade = () =>
      opacity.set(withTiming(0, { duration: motion.longestMs }));
    const timer = setTimeout(fade, forMs);
    return () => clearTimeout(timer);
  }, [opacity, forMs]);
  const fading = useAnimatedStyle(
    () => ({ opacity: opacity.get() }),
    [opacity],
  );
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.tint, fading]} />
  );
}

const styles = StyleSheet.create({
  tint: { backgroundColor: colors.highlight, pointerEvents: 'none' },
});
