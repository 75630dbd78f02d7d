import type { OrderItem } from '@tableside/core/api';
import { isStillToCook } from '@tableside/core/item-status';
import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

dayjs.extend(duration);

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
