import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '@tableside/core/durations';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import type { EventBus } from '../live/event-bus';
import { restaurantRow } from '../restaurant/restaurants';
import { loadCatalog, type Catalog } from './catalog';

/** Changes evict at once; this is how often "most ordered" is counted again. */
const FRESH_FOR_MS = 5 * MINUTE_MS;

export interface Catalogs {
  get: (restaurantId: string) => Promise<Catalog>;
  /** The catalog as this transaction sees it. */
  within: (tx: Tx) => Promise<Catalog>;
  /**
   * The same for a job that has changed nothing on the menu, such as sending or serving, so that
   * the jobs after it can share its copy. Pass `menuVersion` if it has been read already.
   */
  forService: (tx: Tx, menuVersion?: number) => Promise<Catalog>;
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
  /** Read inside a commit that is still open, so not for `get`. */
  const uncommitted = new LRUCache<string, Catalog>({ max: 20 });

  events.subscribe((event) => {
    for (const copies of [cache, uncommitted]) {
      if (event.kind === 'resync') copies.clear();
      if (event.kind === 'frame' && event.frame.type === 'menu.changed')
        copies.delete(event.restaurantId);
    }
  });

  async function current(
    tx: Tx,
    menuVersion?: number,
  ): Promise<Catalog | undefined> {
    const version = menuVersion ?? (await restaurantRow(tx)).menuVersion;
    return [
      cache.get(tx.restaurantId)?.loaded,
      uncommitted.get(tx.restaurantId),
    ].find((copy) => copy?.version === version);
  }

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
    within: async (tx) => (await current(tx)) ?? loadCatalog(tx),
    async forService(tx, menuVersion) {
      const known = await current(tx, menuVersion);
      if (known) return known;
      const catalog = await loadCatalog(tx);
      uncommitted.set(tx.restaurantId, catalog);
      return catalog;
    },
  };
}
