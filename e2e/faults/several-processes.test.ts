import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { apiClient } from '../../server/src/testing/api-client';
import { openRestaurant, order } from '../../server/src/testing/restaurant';
import { menuDishes } from '../../server/src/testing/shortcuts';
import { listen } from '../../server/src/testing/socket';
import { emptyDatabase } from '../../server/src/testing/test-server';
import { addStockedDish } from '../support/seeding';
import { startTestServer } from '../support/test-server';
import { kitchenScreen } from './devices';

const SOON = { timeout: 20_000 };
let postgres;
beforeAll(async () => void (postgres = await startPostgres({ durable: true })));
afterAll(() => postgres.stop());

/** Three processes that start, and so migrate, at the same moment. */
async function cluster() {
  const env = {
    ...(await emptyDatabase(postgres.url)),
    ORDER_RATE_LIMIT: '100000',
  };
  const servers = await Promise.all([1, 2, 3].map(() => startTestServer(env)));
  for (const server of servers) onTestFinished(server.dispose);
  const restaurant = await openRestaurant(servers[0]);
  const on = (n, { token }) => apiClient(servers[n].url, token);
  return {
    ...restaurant,
    servers,
    on,
    tea: await restaurant.addDish('Tea', 300),
  };
}

test('an order sent to one process reaches a kitchen on another, however large', async () => {
  const { on, hire, seatGuest, tea } = await cluster();
  const kitchen = await listen(on(1, await hire('chef')));
  await expect.poll(() => kitchen.received('heartbeat'), SOON).not.toEqual([]);
  const lines = Array.from({ length: 50 }, (_, n) => ({
    dishId: tea.id,
    qty: 1,
    note: `${n} ${'辛'.repeat(190)}`,
  }));
  const { items } = await (
    await seatGuest()
  ).call('POST /orders', { body: { lines } });
  await expect
    .poll(
      async () =>
        (await kitchen.received('item.updated')).map(({ item }) => item),
      SOON,
    )
    .toEqual(items);
});

test('menus, revoked tokens and sign-in limits agree across processes', async () => {
  const { servers, on, owner, hire, seatGuest, tea } = await cluster();
  const [guest, chef] = [on(1, await seatGuest()), await hire('chef')];
  expect(await menuDishes(guest)).toHaveLength(1);
  await owner.call('PATCH /dishes/:id', {
    params: tea,
    body: { available: false },
  });
  await expect(order(guest, tea)).rejects.toThrow('lines_excluded');
  await expect.poll(() => menuDishes(guest), SOON).toEqual([]);

  const socket = await listen(on(2, chef));
  await chef.call('POST /auth/sign-out');
  expect(await socket.closed).toBe(4401);

  const ask = (n) =>
    servers[n % 3].anyone.attempt('POST /auth/email-code', {
      body: { email: 'eager@example.com' },
    });
  const statuses = (await Promise.all([0, 1, 2, 3, 4, 5, 6].map(ask))).map(
    ({ status }) => status,
  );
  expect(statuses.sort()).toEqual([204, 204, 204, 204, 204, 429, 429]);
});

test('one key and one last portion stay single across processes', async () => {
  const place = await cluster();
  const { on, owner, seatGuest, tea } = place;
  const pie = await addStockedDish(place, 'Pie', 1);
  const guest = await seatGuest();
  const send = (n, { id }, key) =>
    on(n % 3, guest).attempt('POST /orders', {
      key,
      body: { lines: [{ dishId: id, qty: 1 }] },
    });
  await Promise.all(
    [0, 1, 2, 3, 4, 5].flatMap((n) => [send(n, tea, 'same'), send(n, pie)]),
  );
  expect(
    (await owner.call('GET /order-items')).map(({ name }) => name).sort(),
  ).toEqual(['Pie', 'Tea']);
});

test.each([
  ['a process is killed', ({ servers }) => servers[0].kill()],
  ['PostgreSQL restarts', () => postgres.restart()],
])(
  'when %s in a rush, no acknowledged order is lost and no screen stays stale',
  async (_, disaster) => {
    const place = await cluster();
    const { servers, on, hire, seatGuest, tea } = place;
    const [chef, guest] = [await hire('chef'), await seatGuest()];
    const { app } = await kitchenScreen(servers[2].port, chef.token);
    onTestFinished(app.quit);
    await expect.poll(app.connection.status.get, SOON).toBe('live');

    const [acknowledged, statuses] = [[], new Set()];
    let struck;
    const rush = async (n) => {
      for (let sent = 0; sent < 25; sent++) {
        if (acknowledged.length > 40)
          struck ??= Promise.resolve(disaster(place));
        const { status, body } = await on(n % 2, guest)
          .attempt('POST /orders', {
            body: { lines: [{ dishId: tea.id, qty: 1 }] },
          })
          .catch(() => ({ status: 'no answer' }));
        statuses.add(status);
        if (status === 201) acknowledged.push(body.items[0].id);
      }
    };
    await Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(rush));
    expect(struck).toBeDefined();
    await struck;

    expect([201, 503, 'no answer']).toEqual(
      expect.arrayContaining([...statuses]),
    );
    await expect
      .poll(async () => (await on(1, chef).attempt('GET /health')).status, SOON)
      .toBe(200);
    const stored = await on(1, chef).call('GET /order-items');
    expect(stored.map(({ id }) => id)).toEqual(
      expect.arrayContaining(acknowledged),
    );
    // Sooner than the app's own background refetch, so it is the server that must say so.
    await expect.poll(app.shown, SOON).toEqual(stored);
  },
);
