import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '@tableside/core/local-time';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import type { EventBus } from '../live/event-bus';
import { loadCatalog, type Catalog } from './catalog';

/** Changes evict at once; this is how often "most ordered" is counted again. */
const FRESH_FOR_MS = 5 * MINUTE_MS;

export interface Catalogs {
  get: (restaurantId: string) => Promise<Catalog>;
  /** The catalog as this transaction sees it. Pass `menuVersion` if it has been read already. */
  within: (tx: Tx, menuVersion?: number) => Promise<Catalog>;
}

interface Entry {
  loading: Promise<Catalog>;
  loaded?: Catalog;
  loadedAt: number;
}

export function createCatalogs(
  db: Db,
  events: EventBus,
  clock: () => number,
): Catalogs {
  const cache = new LRUCache<string, Entry>({ max: 200 });

  events.subscribe((event) => {
    if (event.kind === 'resync') cache.clear();
    if (event.kind === 'frame' && event.frame.type === 'menu.changed')
      cache.delete(event.restaurantId);
  });

  return {
    get(restaurantId) {
      const cached = cache.get(restaurantId);
      if (cached && Math.abs(clock() - cached.loadedAt) < FRESH_FOR_MS)
        return cached.loading;
      const entry: Entry = {
        loading: loadCatalog({ db, restaurantId }),
        loadedAt: clock(),
      };
      cache.set(restaurantId, entry);
      entry.loading.then(
        (catalog) => (entry.loaded = catalog),
        () => cache.delete(restaurantId),
      );
      return entry.loading;
    },
    async within(tx, menuVersion) {
      const cached = cache.get(tx.restaurantId)?.loaded;
      if (!cached) return loadCatalog(tx);
      menuVersion ??= (
        await tx.db
          .selectFrom('restaurants')
          .select('menuVersion')
          .where('id', '=', tx.restaurantId)
          .executeTakeFirstOrThrow()
      ).menuVersion;
      // A fresh copy may hold uncommitted rows, so it is not cached.
      return cached.version === menuVersion ? cached : loadCatalog(tx);
    },
  };
}
