import type { Alert } from '@tableside/core/api';
import { useMemo } from 'react';
import { useRead, useWrite } from './api-hooks';
import { keys } from './query-keys';
import { useAccount } from './reads';

/** One event. Someone who is both waiter and cashier holds two alerts for a bill request, and sees one. */
export interface InboxEntry extends Alert {
  key: string;
  unreadIds: string[];
}

function entriesOf(alerts: Alert[], userId: string): InboxEntry[] {
  const entries = new Map<string, InboxEntry>();
  for (const alert of alerts) {
    const key = `${alert.kind} ${alert.refId}`;
    const entry = entries.get(key) ?? { ...alert, key, unreadIds: [] };
    if (!alert.readBy.includes(userId)) entry.unreadIds.push(alert.id);
    entries.set(key, entry);
  }
  return [...entries.values()];
}

/** Newest first. */
export function useInbox() {
  const userId = useAccount().data?.userId ?? '';
  const { data, error, isFetching, refetch } = useRead(
    keys.alerts,
    'GET /alerts',
  );
  const entries = useMemo(
    () => data && entriesOf(data, userId),
    [data, userId],
  );
  return { data: entries, error, isFetching, refetch };
}

export const useMarkRead = () => useWrite('POST /alerts/read', [keys.alerts]);
