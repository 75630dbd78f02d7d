import type { OrderItem } from '@tableside/core/api';
import { MINUTE_MS } from '@tableside/core/durations';
import { isStillToCook } from '@tableside/core/item-status';

type Timed = Pick<OrderItem, 'status' | 'avgCookMin' | 'startedAt'>;

export type WaitEstimate =
  { kind: 'about' | 'atLeast'; minutes: number } | { kind: 'late' };

/**
 * How long until the whole order is cooked, or null when nothing honest can be said. With a dish
 * not yet started, or one with no cook time, the figure is only a floor.
 */
export function waitEstimate(
  items: readonly Timed[],
  now: number,
): WaitEstimate | null {
  const toCook = items.filter((item) => isStillToCook(item.status));
  const minutesLeft = toCook.flatMap(({ avgCookMin, startedAt }) => {
    if (!avgCookMin) return [];
    const cookedMs = startedAt ? Math.max(now - Date.parse(startedAt), 0) : 0;
    return avgCookMin - cookedMs / MINUTE_MS;
  });
  if (minutesLeft.length === 0) return null;

  const minutes = Math.ceil(Math.max(...minutesLeft));
  if (minutes <= 0) return { kind: 'late' };
  const isFloor = toCook.some(
    (item) => item.status === 'new' || !item.avgCookMin,
  );
  return { kind: isFloor ? 'atLeast' : 'about', minutes };
}
