import { OrderItem, type ServiceRequest } from '@tableside/core/api';
import { isFinalRefusal, type ApiError } from '../services/api-error';
import { keys } from '../services/query-keys';
import type { KeyValueStorage } from '../store/persistence';
import type { Connection } from './connection';
import { observable } from './observable';
import { isOvertaken, type Tap, type WaitingTap } from './taps';

export interface RefusedTap extends Tap {
  reason: string;
}

interface Taps {
  /** Oldest first. A tap leaves only when the server has answered it. */
  waiting: WaitingTap[];
  /** Kept until someone has read them. */
  refused: RefusedTap[];
}

interface Options {
  connection: Connection;
  storage: KeyValueStorage;
  storageKey: string;
  retryMs?: number;
}

const NO_TAPS: Taps = { waiting: [], refused: [] };

const nameOf = ({ id, to }: Tap): string => `${id} ${to}`;

/** Staff taps, sent one at a time in the order they were made, through outages and restarts. */
export function createTapQueue({
  connection,
  storage,
  storageKey,
  retryMs = 2000,
}: Options) {
  const { request, items, queryClient } = connection;
  const state = observable(NO_TAPS);
  /** The last attempt got no answer. */
  const stalled = observable(false);
  let running = false;
  let sending = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  /** Every tap that has been in this queue. Any other in storage is another tab's. */
  const own = new Set<string>();

  async function readStored(): Promise<Taps> {
    const text = await storage.getItem(storageKey);
    return text ? JSON.parse(text) : NO_TAPS;
  }

  // Storage that fails must not stop service: the taps then last only as long as the app does.
  let stored = readStored()
    .then((earlier) => {
      const waiting = [...earlier.waiting, ...state.get().waiting];
      for (const tap of waiting) own.add(nameOf(tap));
      state.set({ waiting, refused: earlier.refused });
    })
    .catch(() => {});
  const restored = stored;

  async function store(): Promise<void> {
    const others = (await readStored()).waiting.filter(
      (tap) => !own.has(nameOf(tap)),
    );
    const { waiting, refused } = state.get();
    await storage.setItem(
      storageKey,
      JSON.stringify({ waiting: [...others, ...waiting], refused }),
    );
  }

  function change(next: Partial<Taps>): void {
    for (const tap of next.waiting ?? []) own.add(nameOf(tap));
    state.set({ ...state.get(), ...next });
    stored = stored.then(store).catch(() => {});
  }

  async function deliver({ id, to }: Tap): Promise<void> {
    const params = { id };
    if (to === 'dismissed')
      return items.accept(
        await request('POST /order-items/:id/dismiss', { params }),
      );
    if (to !== 'acknowledged')
      return items.accept(
        await request('PATCH /order-items/:id', {
          params,
          body: { status: to },
        }),
      );
    await request('PATCH /requests/:id', { params, body: { status: to } });
    const queryKey = keys.requests;
    queryClient.setQueriesData<ServiceRequest[]>({ queryKey }, (open) =>
      open?.filter((call) => call.id !== id),
    );
    // A fetch under way may predate the tap and bring the request back.
    void queryClient.invalidateQueries({ queryKey });
  }

  function report(tap: Tap, error: ApiError): void {
    const item = OrderItem.safeParse(error.body.item).data;
    if (item) items.accept(item);
    if (item && isOvertaken(tap, item.status)) return;
    const others = state.get().refused.filter(({ id }) => id !== tap.id);
    change({ refused: [...others, { ...tap, reason: error.message }] });
  }

  /** False if the tap has to be tried again. */
  async function settle(tap: Tap): Promise<boolean> {
    try {
      await deliver(tap);
    } catch (error) {
      // After a 401 the tap waits for the same person to sign in again.
      if (!isFinalRefusal(error) || error.status === 401) return false;
      report(tap, error);
    }
    return true;
  }

  async function drain(): Promise<void> {
    await restored;
    const [tap] = state.get().waiting;
    if (!tap || sending || !running) return;
    clearTimeout(retry);
    sending = true;
    const settled = await settle(tap);
    sending = false;
    if (!running) return;
    stalled.set(!settled);
    if (settled) change({ waiting: state.get().waiting.slice(1) });
    if (settled) void drain();
    else retry = setTimeout(drain, retryMs);
  }

  return {
    state,
    stalled,
    push(...taps: Tap[]): void {
      const { waiting } = state.get();
      const at = new Date(connection.now()).toISOString();
      const fresh = taps.filter(
        (tap) => !waiting.map(nameOf).includes(nameOf(tap)),
      );
      change({
        waiting: [...waiting, ...fresh.map((tap) => ({ ...tap, at }))],
      });
      void drain();
    },
    clearRefused: () => change({ refused: [] }),
    /** Sends taps until the returned function is called. */
    start(): () => void {
      running = true;
      void drain();
      const unsubscribe = connection.status.subscribe(drain);
      return () => {
        running = false;
        clearTimeout(retry);
        unsubscribe();
      };
    },
  };
}
export type TapQueue = ReturnType<typeof createTapQueue>;
