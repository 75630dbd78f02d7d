import type { OrderItem } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { createContext, use, useMemo } from 'react';
import type { TapQueue } from '../live/tap-queue';
import { itemsAfter, requestsAfter, type Tap } from '../live/taps';
import { useObservable } from '../live/use-observable';
import { useItemTitle } from './formats';
import { useOrderItems, useRequests } from './reads';

export const TapQueueContext = createContext<TapQueue | null>(null);

export function useTapQueue(): TapQueue {
  const queue = use(TapQueueContext);
  if (!queue)
    throw new Error('There is no TapQueueProvider above this screen.');
  return queue;
}

export const useTaps = () => useObservable(useTapQueue().state);

/** The open items, with this device's taps already applied. */
export function useBoardItems() {
  const { data, error, isFetching, refetch } = useOrderItems('board');
  const { waiting } = useTaps();
  const items = useMemo(
    () => data && itemsAfter(waiting, data),
    [waiting, data],
  );
  return { data: items, error, isFetching, refetch };
}

/** The open requests, less those that this device has acknowledged. */
export function useOpenRequests() {
  const { data, error, isFetching, refetch } = useRequests();
  const { waiting } = useTaps();
  const open = data && requestsAfter(waiting, data);
  return { data: open, error, isFetching, refetch };
}

export function useTap(): (...taps: Tap[]) => void {
  const queue = useTapQueue();
  return (...taps) => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    queue.push(...taps);
  };
}

export function useTapItems(): (items: OrderItem[], to: Tap['to']) => void {
  const tap = useTap();
  const titleOf = useItemTitle();
  return (items, to) =>
    tap(
      ...items.map((item) => ({
        id: item.id,
        to,
        subject: `${titleOf(item)}, ${tableName(item.tableLabel)}`,
      })),
    );
}
