import type { SendOutcome } from '@tableside/core/api';
import { expect, test } from 'vitest';
import type { Connection } from '../live/connection';
import { ApiError } from '../services/api-error';
import { carts } from '../store/carts';
import { persistStore } from '../store/persistence';
import { createStore } from '../store/store';
import { memoryStorage } from '../testing/memory-storage';
import { menuDish } from '../testing/records';
import { lineFor } from './cart-lines';
import { createSender } from './sender';

const cartId = 'guest:s1';
const NOTHING: SendOutcome = { order: null, excluded: [] };
const noAnswer = () =>
  new ApiError('noAnswer', { code: 'unreachable', message: '' });
const refusal = (status: number, code: string, more = {}) =>
  new ApiError('refused', { code, message: code, ...more }, status);

type Fault =
  | 'offline'
  | 'loseRequest'
  | 'loseReply'
  | 'badGateway'
  | 'paused'
  | 'secondLineGone';

/** One phone's storage, and a kitchen that answers each key once. The browser tests use the real one. */
function world() {
  const storage = memoryStorage();
  const answers = new Map<string, SendOutcome>();
  const net: { fault?: Fault } = {};

  async function request(
    route: string,
    input: { key: string; body: { key: string } },
  ) {
    if (net.fault === 'loseRequest') throw noAnswer();
    const key = route === 'POST /orders' ? input.key : input.body.key;
    if (route === 'POST /orders/settle') {
      if (!answers.has(key)) answers.set(key, NOTHING);
      return answers.get(key);
    }
    expect(await storage.getItem('tableside.carts')).toContain(key);
    if (net.fault === 'paused') throw refusal(409, 'ordering_paused');
    const order = {
      id: key,
      sessionId: 's1',
      number: 1,
      placedBy: '',
      sentAt: '',
      items: [],
    };
    const excluded =
      net.fault === 'secondLineGone'
        ? [{ index: 1, reason: 'outOfSlot' } as const]
        : [];
    if (!answers.has(key)) answers.set(key, { order, excluded });
    if (net.fault === 'loseReply') throw noAnswer();
    if (net.fault === 'badGateway') throw refusal(502, 'failed');
    if (excluded.length > 0)
      throw refusal(409, 'lines_excluded', { order, excluded });
    return order;
  }

  async function openApp() {
    const store = createStore();
    const persistence = persistStore(store, storage);
    await persistence.reload();
    const connection = {
      request,
      items: { accept() {} },
      isReachable: async () => net.fault !== 'offline',
    } as unknown as Connection;
    return {
      ...createSender({ connection, store, persistence, cartId }),
      lines: () => store.getState().carts[cartId]?.lines,
      async fill(...ids: string[]) {
        const lines = ids.map((id) => lineFor(id, menuDish({ id }), {}));
        store.dispatch(carts.actions.linesChanged({ cartId, lines }));
        await persistence.saveCarts();
      },
    };
  }

  const tickets = () =>
    [...answers.values()].filter(({ order }) => order).length;
  return { net, storage, openApp, tickets };
}

async function start(fault?: Fault) {
  const made = world();
  const app = await made.openApp();
  await app.fill('tea', 'eggs');
  made.net.fault = fault;
  return { ...made, app };
}

test('a double tap sends once, and the same cart filled again is a new order', async () => {
  const { app, tickets } = await start();
  await Promise.all([app.send(), app.send()]);
  expect([tickets(), app.lines()]).toEqual([1, []]);
  await app.fill('tea', 'eggs');
  await app.send();
  expect(tickets()).toBe(2);
});

test('two tabs send one cart once, together or in turn', async () => {
  const { app, openApp, tickets } = await start();
  const [second, third] = [await openApp(), await openApp()];
  await Promise.all([app.send(), second.send()]);
  expect(await third.send()).toBeNull();
  expect([tickets(), third.lines()]).toEqual([1, []]);
});

test('offline, nothing leaves and the cart stays free', async () => {
  const { app, tickets } = await start('offline');
  expect(await app.send()).toEqual({ kind: 'offline' });
  await app.fill('soup');
  expect([tickets(), app.lines()?.length]).toEqual([0, 1]);
});

test('a lost reply locks the cart, and a retry after a restart finds the order', async () => {
  const { app, net, openApp, tickets } = await start('loseReply');
  expect(await app.send()).toEqual({ kind: 'unconfirmed' });
  await app.fill('soup');
  expect(app.lines()).toHaveLength(2);

  net.fault = undefined;
  const restarted = await openApp();
  expect(await restarted.send()).toMatchObject({ kind: 'sent' });
  expect([tickets(), restarted.lines()]).toEqual([1, []]);
});

test('settling a lost request frees the cart and sends nothing', async () => {
  const { app, net, tickets } = await start('loseRequest');
  await app.send();
  expect(await app.settle()).toBe(false);

  net.fault = undefined;
  expect(await app.settle()).toBe(true);
  expect(app.state.get().result).toEqual({ kind: 'neverArrived' });
  expect([tickets(), app.lines()?.length]).toEqual([0, 2]);
  await app.send();
  expect(tickets()).toBe(1);
});

test("a proxy's error does not hide an order that went through", async () => {
  const { app } = await start('badGateway');
  expect(await app.send()).toMatchObject({ kind: 'sent' });
});

test('a refusal keeps the cart', async () => {
  const { app } = await start('paused');
  expect(await app.send()).toMatchObject({
    kind: 'failed',
    error: { code: 'ordering_paused' },
  });
  expect(app.lines()).toHaveLength(2);
});

test('only lines that were excluded or held back stay', async () => {
  const { app } = await start('secondLineGone');
  await app.fill('soup', 'tea', 'eggs');
  await app.send({ only: (line) => line.id !== 'soup' });
  expect(app.lines()?.map(({ id, excluded }) => [id, excluded])).toEqual([
    ['soup', undefined],
    ['eggs', 'outOfSlot'],
  ]);
});

test('nothing is sent if the key cannot be stored', async () => {
  const { app, storage, tickets } = await start();
  storage.setItem = () => Promise.reject(new Error('The disk is full.'));
  expect(await app.send()).toMatchObject({ kind: 'failed' });
  expect([tickets(), app.lines()?.length]).toEqual([0, 2]);
});
