import type { OrderItem, ServiceRequest } from '@tableside/core/api';
import {
  canMove,
  type ItemStatus,
  type TargetStatus,
} from '@tableside/core/item-status';

/** A tap names its target, never "next", so sending it twice is harmless. */
export interface Tap {
  /** The item's id or, to acknowledge, the request's. */
  id: string;
  to: TargetStatus | 'dismissed' | 'acknowledged';
  /** What was tapped, in words, for the notice if the tap is refused. */
  subject: string;
}

const PROGRESS: readonly string[] = ['new', 'preparing', 'ready', 'served'];

/** Another screen has already taken the item through the step that this tap asked for. */
export function isOvertaken(tap: Tap, status: ItemStatus): boolean {
  const step = PROGRESS.indexOf(tap.to);
  return step >= 0 && PROGRESS.indexOf(status) >= step;
}

function afterTap(item: OrderItem, to: Tap['to'], at: string): OrderItem {
  if (to === 'acknowledged') return item;
  if (to === 'dismissed')
    return item.status === 'cancelled' ? { ...item, onBoard: false } : item;
  if (!canMove(item.status, to)) return item;
  return { ...item, status: to, statusAt: at, onBoard: to !== 'served' };
}

export interface WaitingTap extends Tap {
  at: string;
}

/** The board as it will be once the waiting taps have arrived. One that no longer applies changes nothing. */
export function itemsAfter(
  taps: readonly WaitingTap[],
  items: readonly OrderItem[],
): OrderItem[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  for (const { id, to, at } of taps) {
    const item = byId.get(id);
    if (item) byId.set(id, afterTap(item, to, at));
  }
  return [...byId.values()].filter((item) => item.onBoard);
}

export function requestsAfter(
  taps: readonly Tap[],
  requests: readonly ServiceRequest[],
): ServiceRequest[] {
  return requests.filter(({ id }) => !taps.some((tap) => tap.id === id));
}
