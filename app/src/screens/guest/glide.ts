import { AccessibilityInfo, type ScrollView } from 'react-native';

/** Scrolls smoothly, or at once for someone who has asked for less motion. */
export async function glide(
  scroller: ScrollView | null,
  to: { x: number } | { y: number },
): Promise<void> {
  const still = await AccessibilityInfo.isReduceMotionEnabled();
  scroller?.scrollTo({ ...to, animated: !still });
}
