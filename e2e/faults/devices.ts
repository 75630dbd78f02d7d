// The app's own connection, sender and tap queue, with no screens on top.
import { QueryObserver } from '@tanstack/react-query';
import { WebSocket } from 'ws';
import { createConnection } from '../../app/src/live/connection';
import type { ItemView } from '../../app/src/live/item-cache';
import { createTapQueue } from '../../app/src/live/tap-queue';
import { createSender } from '../../app/src/ordering/sender';
import {
  persistStore,
  type KeyValueStorage,
} from '../../app/src/store/persistence';
import { EMPTY_CART } from '../../app/src/store/carts';
import { createStore } from '../../app/src/store/store';

export const CART = 'cart';
const never = () => () => undefined;

/** Connects as the app does, and watches one list of order items. */
export function openList(
  view: ItemView,
  options: Omit<Parameters<typeof createConnection>[0], 'device'>,
) {
  let onWake = () => {};
  const connection = createConnection({
    ...options,
    device: {
      isOnline: () => true,
      onNetworkChange: never,
      onWake(listener) {
        onWake = listener;
        return never;
      },
    },
  });
  const list = new QueryObserver(
    connection.queryClient,
    connection.items.query(view),
  );
  const stops = [connection.start(), list.subscribe(never)];
  return {
    connection,
    stops,
    shown: () => list.getCurrentResult().data,
    wake: () => onWake(),
    quit: () => stops.forEach((stop) => stop()),
  };
}

/** One run of the app. Once it has quit, whatever it still had under way cannot reach the disk. */
function launch(
  port: number,
  token: string | undefined,
  view: ItemView,
  disk: Map<string, string>,
) {
  let alive = true;
  const storage: KeyValueStorage = {
    getItem: (key) => Promise.resolve(disk.get(key) ?? null),
    setItem: (key, value) =>
      alive ? Promise.resolve(void disk.set(key, value)) : new Promise(never),
  };
  const app = openList(view, {
    serverUrl: `http://127.0.0.1:${port}`,
    token,
    WebSocket,
    // Impatient, so that a short night holds many timeouts and reconnections.
    timeoutMs: 1500,
    timing: { silenceMs: 10_000, firstRetryMs: 100, longestRetryMs: 600 },
  });
  app.stops.unshift(() => (alive = false));
  return { ...app, storage };
}

async function restartable<App extends { quit: () => void }>(
  open: (disk: Map<string, string>) => App | Promise<App>,
) {
  const disk = new Map<string, string>();
  const device = {
    app: await open(disk),
    async restart(): Promise<void> {
      device.app.quit();
      device.app = await open(disk);
    },
  };
  return device;
}

export const guestPhone = (port: number, token: string) =>
  restartable(async (disk) => {
    const app = launch(port, token, 'mine', disk);
    const store = createStore();
    const persistence = persistStore(store, app.storage);
    await persistence.reload();
    const sender = createSender({
      connection: app.connection,
      store,
      persistence,
      cartId: CART,
    });
    app.stops.push(sender.watch());
    return { ...app, store, sender };
  });

export const cartOf = (phone: Awaited<ReturnType<typeof guestPhone>>) =>
  phone.app.store.getState().carts[CART] ?? EMPTY_CART;

export const kitchenScreen = (port: number, token: string | undefined) =>
  restartable((disk) => {
    const app = launch(port, token, 'board', disk);
    const taps = createTapQueue({
      connection: app.connection,
      storage: app.storage,
      storageKey: 'taps',
      retryMs: 200,
    });
    app.stops.push(taps.start());
    return { ...app, taps };
  });
