import type { Category, OrderItem } from '@tableside/core/api';
import { isStillToCook, type QueueStatus } from '@tableside/core/item-status';

/** A cancelled item stays where the kitchen last saw it, which can only be under New. */
export function inColumn(items: readonly OrderItem[], column: QueueStatus) {
  return items.filter(
    ({ status }) => (status === 'cancelled' ? 'new' : status) === column,
  );
}

export function stationsOf(
  ...sources: readonly Pick<Category, 'station'>[][]
): string[] {
  const named = sources.flat().flatMap(({ station }) => station ?? []);
  return [...new Set(named)].sort();
}

/** An item with no station shows at every one: otherwise nobody might see it. */
export function atStation(items: readonly OrderItem[], station: string | null) {
  return items.filter(
    (item) => station === null || (item.station ?? station) === station,
  );
}

/** How many of each dish are still to cook, the most wanted first. */
export function allDayCounts(items: readonly OrderItem[]) {
  const counts = new Map<string, Pick<OrderItem, 'dishId' | 'names' | 'qty'>>();
  for (const { dishId, names, qty, status } of items) {
    if (!isStillToCook(status)) continue;
    const before = counts.get(dishId)?.qty ?? 0;
    counts.set(dishId, { dishId, names, qty: before + qty });
  }
  return [...counts.values()].sort((a, b) => b.qty - a.qty);
}
