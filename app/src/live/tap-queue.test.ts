import type { OrderItem } from '@tableside/core/api';
import { canMove, type ItemStatus } from '@tableside/core/item-status';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../services/api-error';
import { memoryStorage } from '../testing/memory-storage';
import { orderItem } from '../testing/records';
import type { Connection } from './connection';
import { observable } from './observable';
import { createTapQueue } from './tap-queue';
import { itemsAfter, type Tap } from './taps';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const RETRY_MS = 2000;
const settle = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const tap = (id: string, to: Tap['to']): Tap => ({ id, to, subject: id });
const failure = (status?: number, details = {}) =>
  new ApiError(
    status ? 'refused' : 'noAnswer',
    { code: 'x', message: 'Refused.', ...details },
    status,
  );

/** A kitchen device, and a server that keeps to the real table of moves. */
function kitchen(
  statuses: Record<string, ItemStatus>,
  storage = memoryStorage(),
) {
  const network = { error: null as Error | null, losesReplies: false };
  const moves: string[] = [];
  const status = observable('live');

  async function request(
    _: string,
    input: { params: { id: string }; body: { status: ItemStatus } },
  ): Promise<OrderItem> {
    const { id } = input.params;
    const to = input.body.status;
    const from = statuses[id] ?? 'new';
    if (network.error) throw network.error;
    if (from !== to) {
      if (!canMove(from, to))
        throw failure(409, { item: orderItem({ id, status: from }) });
      statuses[id] = to;
      moves.push(`${id} ${to}`);
    }
    if (network.losesReplies) throw failure();
    return orderItem({ id, status: to });
  }

  function launch() {
    const connection = {
      request,
      status,
      now: Date.now,
      items: { accept() {} },
    };
    const queue = createTapQueue({
      connection: connection as unknown as Connection,
      storage,
      storageKey: 'taps',
      retryMs: RETRY_MS,
    });
    return { ...queue, stop: queue.start() };
  }
  return { network, moves, status, launch };
}

test('taps made offline survive a restart and go before newer ones', async () => {
  const { network, moves, launch } = kitchen({});
  network.error = failure();
  const before = launch();
  before.push(tap('soup', 'preparing'), tap('stew', 'preparing'));
  await settle();
  expect(before.stalled.get()).toBe(true);
  before.stop();

  network.error = null;
  const after = launch();
  after.push(tap('soup', 'ready'));
  await settle();
  expect(moves).toEqual(['soup preparing', 'stew preparing', 'soup ready']);
  expect(after.state.get()).toEqual({ waiting: [], refused: [] });
});

test('two tabs that tap while offline keep each other’s taps', async () => {
  const { network, moves, launch } = kitchen({});
  network.error = failure();
  const tabs = Object.entries({ soup: launch(), stew: launch() });
  await settle();
  for (const [id, tab] of tabs) {
    tab.push(tap(id, 'preparing'));
    await settle();
    tab.stop();
  }

  network.error = null;
  launch();
  await settle();
  expect(moves).toEqual(['soup preparing', 'stew preparing']);
});

test('a refused tap is reported once, blocks nothing, and outlives a restart until it is read', async () => {
  const { moves, launch } = kitchen({ soup: 'cancelled' });
  const before = launch();
  before.push(
    tap('soup', 'preparing'),
    tap('soup', 'ready'),
    tap('stew', 'preparing'),
  );
  await settle();
  before.stop();
  expect(moves).toEqual(['stew preparing']);

  const after = launch();
  await settle();
  expect(after.state.get().refused).toMatchObject([
    { id: 'soup', reason: 'Refused.' },
  ]);
  after.clearRefused();
  expect(after.state.get().refused).toEqual([]);
});

test('a step that another screen took first is no failure, but a late cancellation is', async () => {
  const queue = kitchen({ soup: 'served', stew: 'preparing' }).launch();
  queue.push(tap('soup', 'preparing'), tap('stew', 'cancelled'));
  await settle();
  expect(queue.state.get().refused).toMatchObject([{ id: 'stew' }]);
});

test.each([401, 429, 503])(
  'a %i keeps the tap for another try',
  async (code) => {
    const { network, moves, launch } = kitchen({});
    network.error = failure(code);
    launch().push(tap('soup', 'preparing'));
    await settle();
    network.error = null;
    await settle(RETRY_MS);
    expect(moves).toEqual(['soup preparing']);
  },
);

test('a repeated tap waits once, and goes as soon as the connection is back', async () => {
  const { network, moves, status, launch } = kitchen({});
  network.error = failure();
  status.set('offline');
  const queue = launch();
  queue.push(tap('soup', 'preparing'));
  queue.push(tap('soup', 'preparing'));
  await settle();
  expect(queue.state.get().waiting).toHaveLength(1);
  network.error = null;
  status.set('live');
  await settle();
  expect(moves).toEqual(['soup preparing']);
});

test('broken storage does not stop service', async () => {
  const broken = {
    getItem: async () => '{',
    setItem: () => Promise.reject(new Error('Full')),
  };
  const { moves, launch } = kitchen({}, broken);
  launch().push(tap('soup', 'preparing'), tap('soup', 'ready'));
  await settle();
  expect(moves).toEqual(['soup preparing', 'soup ready']);
});

test('through outages, lost replies and restarts, the server ends where the screen said it would', async () => {
  const ids = ['soup', 'stew', 'tea'];
  const events = fc.array(
    fc.constantFrom(...ids, 'down', 'lossy', 'up', 'restart'),
    { minLength: 10, maxLength: 40 },
  );
  const NEXT = {
    new: 'preparing',
    preparing: 'ready',
    ready: 'served',
  } as const;
  await fc.assert(
    fc.asyncProperty(events, async (script) => {
      const { network, moves, launch } = kitchen({});
      let queue = launch();
      let screen = ids.map((id) => orderItem({ id }));
      const tapped: string[] = [];
      for (const event of [...script, 'up']) {
        const item = screen.find(({ id }) => id === event);
        if (item) {
          const next = tap(item.id, NEXT[item.status as keyof typeof NEXT]);
          queue.push(next);
          screen = itemsAfter([{ ...next, at: '' }], screen);
          tapped.push(`${next.id} ${next.to}`);
        } else if (event === 'restart') {
          queue.stop();
          queue = launch();
        } else if (!ids.includes(event)) {
          network.error = event === 'down' ? failure() : null;
          network.losesReplies = event === 'lossy';
        }
        await settle(RETRY_MS);
      }
      queue.stop();
      expect(moves).toEqual(tapped);
      expect(queue.state.get()).toEqual({ waiting: [], refused: [] });
    }),
    { seed: 20270106 },
  );
});

test('a waiting tap never paints over what the server has since said', () => {
  const cancelled = orderItem({ status: 'cancelled' });
  const waiting = (to: Tap['to']) => [{ ...tap(cancelled.id, to), at: '' }];
  expect(itemsAfter(waiting('preparing'), [cancelled])).toEqual([cancelled]);
  expect(itemsAfter(waiting('dismissed'), [cancelled])).toEqual([]);
  expect(itemsAfter(waiting('dismissed'), [orderItem()])).toHaveLength(1);
});
