import type { Category, OrderItem } from '@tableside/core/api';
import { isStillToCook, type QueueStatus } from '@tableside/core/item-status';
import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

dayjs.extend(duration);

/** Items of one order. Each carries the order's table, number and allergies. */
export type Ticket = [OrderItem, ...OrderItem[]];

/** Tickets come in the order of their first items. */
export function ticketsOf(items: readonly OrderItem[]): Ticket[] {
  const tickets = new Map<string, Ticket>();
  for (const item of items) {
    const ticket = tickets.get(item.orderId);
    if (ticket) ticket.push(item);
    else tickets.set(item.orderId, [item]);
  }
  return [...tickets.values()];
}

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

export function isLate(item: OrderItem, now: number): boolean {
  if (item.avgCookMin === null || !isStillToCook(item.status)) return false;
  return dayjs(now).diff(item.sentAt, 'minute', true) > item.avgCookMin;
}

/** "6:05", or "1:06:05" past the hour. */
export function elapsed(since: string, until: number | string): string {
  const time = dayjs.duration(Math.max(0, dayjs(until).diff(since)));
  const hours = Math.floor(time.asHours());
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
}

export function timerText(item: OrderItem, now: number): string {
  if (item.status === 'ready') return `Waiting ${elapsed(item.statusAt, now)}`;
  const time = elapsed(item.sentAt, now);
  if (item.avgCookMin === null) return time;
  return `${time} of ${item.avgCookMin} min${isLate(item, now) ? ' · Late' : ''}`;
}
