import type { Role } from './roles';

export const ITEM_STATUSES = [
  'new',
  'preparing',
  'ready',
  'served',
  'cancelled',
] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];
export type TargetStatus = Exclude<ItemStatus, 'new'>;

export const QUEUE_STATUSES = ['new', 'preparing', 'ready'] as const;
export type QueueStatus = (typeof QUEUE_STATUSES)[number];

/** Every legal move, by its target: where it starts and who may make it. */
export const MOVES: Record<
  TargetStatus,
  { from: QueueStatus; roles: readonly Role[] }
> = {
  preparing: { from: 'new', roles: ['chef', 'manager'] },
  ready: { from: 'preparing', roles: ['chef', 'manager'] },
  served: { from: 'ready', roles: ['chef', 'waiter', 'manager'] },
  cancelled: { from: 'new', roles: ['waiter', 'manager'] },
};

export function canMove(from: ItemStatus, to: ItemStatus): to is TargetStatus {
  return to !== 'new' && MOVES[to].from === from;
}

export function isQueued(status: ItemStatus): status is QueueStatus {
  return status !== 'served' && status !== 'cancelled';
}

export function isStillToCook(status: ItemStatus): boolean {
  return status === 'new' || status === 'preparing';
}
