import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { storageKey } from '../store/storage-key';
import { keys } from './query-keys';

export type Side = 'guest' | 'staff';

/** With the menu, what it takes to reopen the app offline. */
const KEPT: readonly unknown[] = [
  ...keys.account,
  ...keys.restaurant,
  ...keys.currentSession,
  ...keys.orderItems,
  ...keys.requests,
];

const cacheKey = (side: Side) => storageKey(`cache.${side}`);

function isKept(query: Query, queryClient: QueryClient): boolean {
  // A query whose refetch failed is in error, yet its data is exactly what is wanted offline.
  if (query.state.data === undefined) return false;
  if (KEPT.includes(query.queryKey[0])) return true;
  // One language only: several large menus would fill the storage that the cart needs.
  const menus = queryClient.getQueryCache().findAll({ queryKey: keys.menu });
  return (
    menus.includes(query) &&
    menus.every((menu) => menu.state.dataUpdatedAt <= query.state.dataUpdatedAt)
  );
}

/** Restores the cache if `cacheId` stored it, and keeps storing it. */
export function persistQueries(
  queryClient: QueryClient,
  side: Side,
  cacheId: string,
) {
  let stopped = false;
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Writes are throttled, and a late one must not put a cache back after signing out.
    setItem: async (key: string, value: string) => {
      if (!stopped) await AsyncStorage.setItem(key, value);
    },
  };
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    buster: cacheId,
    persister: createAsyncStoragePersister({
      storage,
      key: cacheKey(side),
      retry: removeOldestQuery,
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isKept(query, queryClient),
    },
  });
  return {
    restored,
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}

export function forgetQueries(side: Side): Promise<void> {
  return AsyncStorage.removeItem(cacheKey(side));
}
