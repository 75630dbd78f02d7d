import { storageKey } from './storage-key';
import { restored, type AppStore, type RootState } from './store';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const SLICES = ['carts', 'preferences'] as const satisfies (keyof RootState)[];

/** Writes each change through to storage, one slice per key. */
export function persistStore(store: AppStore, storage: KeyValueStorage) {
  let seen = store.getState();
  let restoring = false;
  /** The text of each slice as this store last read or wrote it. */
  const known = new Map<string, string>();
  let writes: Promise<unknown> = Promise.resolve();

  function write(slice: keyof RootState): Promise<void> {
    const text = JSON.stringify(store.getState()[slice]);
    const written = writes.then(async () => {
      await storage.setItem(storageKey(slice), text);
      known.set(slice, text);
    });
    writes = written.catch(() => {});
    return written;
  }

  store.subscribe(() => {
    const before = seen;
    seen = store.getState();
    if (restoring) return;
    for (const slice of SLICES)
      if (seen[slice] !== before[slice]) void write(slice);
  });

  return {
    /** Resolves once the carts are stored, and rejects if they cannot be. */
    saveCarts: () => write('carts'),
    /** Takes in what an earlier run or another tab has stored. */
    async reload(): Promise<void> {
      for (const slice of SLICES) {
        const before = store.getState()[slice];
        await writes;
        const text = await storage.getItem(storageKey(slice));
        const changedMeanwhile = store.getState()[slice] !== before;
        if (text === null || text === known.get(slice) || changedMeanwhile)
          continue;
        const action = restored({ [slice]: JSON.parse(text) });
        known.set(slice, text);
        restoring = true;
        store.dispatch(action);
        restoring = false;
      }
    },
  };
}
export type Persistence = ReturnType<typeof persistStore>;
