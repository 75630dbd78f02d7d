import type { QueueStatus, TargetStatus } from '@tableside/core/item-status';

interface Column {
  title: string;
  empty: string;
  /** The step that a tap takes, and what its buttons say for an item and for a ticket. */
  next: TargetStatus;
  one: string;
  all: string;
}

export const COLUMNS: Record<QueueStatus, Column> = {
  new: {
    title: 'New',
    empty: 'Nothing to start',
    next: 'preparing',
    one: 'Start',
    all: 'Start all',
  },
  preparing: {
    title: 'Preparing',
    empty: 'Nothing cooking',
    next: 'ready',
    one: 'Ready',
    all: 'All ready',
  },
  ready: {
    title: 'Ready',
    empty: 'Nothing waiting',
    next: 'served',
    one: 'Served',
    all: 'All served',
  },
};
