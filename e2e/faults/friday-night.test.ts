import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { openRestaurant } from '../../server/src/testing/restaurant';
import { menuDishes } from '../../server/src/testing/shortcuts';
import { startTcpProxy } from '../support/tcp-proxy';
import { startTestServer } from '../support/test-server';
import { cartOf, guestPhone, kitchenScreen } from './devices';
import { dice } from './dice';
import { startNight } from './night';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const KILLS = Number(process.env.FAULT_KILLS ?? 5);
const [TABLES, KITCHENS, GUEST_NETWORKS] = [50, 3, 10];
/** In grams. The salmon runs out during the night; the rice does not. */
const STOCK = { Rice: 9_000_000, Salmon: 125 * 8 * KILLS };
const RECIPES = {
  Tea: {},
  Risotto: { Rice: 90 },
  Fillet: { Salmon: 125 },
  Poke: { Rice: 110, Salmon: 75 },
};

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));

async function furnish({ owner, addDish }) {
  const stockIds = {};
  for (const [name, grams] of Object.entries(STOCK)) {
    stockIds[name] = (
      await owner.call('POST /stock-items', {
        body: { name, unit: 'kg', qty: grams / 1000, reorderLevel: 0 },
      })
    ).id;
  }
  for (const [name, recipe] of Object.entries(RECIPES)) {
    const stockLinks = Object.entries(recipe).map(([item, grams]) => ({
      stockItemId: stockIds[item],
      qtyPerServing: grams / 1000,
    }));
    await addDish(name, 900, { stockLinks });
  }
  return menuDishes(owner);
}

test(`no order is lost or doubled through a faulty network and ${KILLS} kills (seed ${SEED})`, async () => {
  const server = await startTestServer({ ORDER_RATE_LIMIT: '1000' });
  onTestFinished(server.dispose);
  const restaurant = await openRestaurant(server);
  const menu = await furnish(restaurant);
  const networks = await times(GUEST_NETWORKS + KITCHENS, () =>
    startTcpProxy(server.port),
  );
  const guests = await times(TABLES, () => restaurant.seatGuest());
  const phones = await times(TABLES, (n) =>
    guestPhone(networks[n % GUEST_NETWORKS].port, guests[n].token),
  );
  const screens = await times(KITCHENS, async (n) =>
    kitchenScreen(
      networks[GUEST_NETWORKS + n].port,
      (await restaurant.hire('chef', 'waiter')).token,
    ),
  );
  onTestFinished(async () => {
    for (const device of [...phones, ...screens]) device.app.quit();
    await Promise.all(networks.map((network) => network.close()));
  });

  const night = startNight(SEED, { menu, phones, screens, networks });
  const chance = dice(SEED);
  for (let kill = 0; kill < KILLS; kill++) {
    await sleep(1500 + chance.below(1500));
    await night.startRush(chance);
    await server.kill();
    await server.restart();
  }
  const { written, takenBack, acknowledged, outcomes } = await night.end();

  // Nobody touches anything from here on: the devices must recover by themselves.
  const { owner } = restaurant;
  const quietFrom = Date.now();
  const patiently = { timeout: 90_000, interval: 500 };
  const unfinished = () =>
    phones.filter(
      (phone) => cartOf(phone).pending || phone.app.sender.state.get().sending,
    ).length +
    screens.flatMap(({ app }) => app.taps.state.get().waiting).length;
  await expect.poll(unfinished, patiently).toBe(0);
  const stored = await times(TABLES, (n) => guests[n].call('GET /order-items'));
  const board = await owner.call('GET /order-items', {
    query: { view: 'board' },
  });
  for (const [n, phone] of phones.entries())
    await expect.poll(phone.app.shown, patiently).toEqual(stored[n]);
  for (const screen of screens)
    await expect.poll(screen.app.shown, patiently).toEqual(board);

  const items = stored.flat();
  const stillInCarts = phones.flatMap((phone) => cartOf(phone).lines);
  expect(
    [
      ...[...items, ...stillInCarts].map(({ note }) => note),
      ...takenBack,
    ].sort(),
  ).toEqual(written.sort());
  const storedNotes = new Map(items.map(({ id, note }) => [id, note]));
  expect(
    acknowledged.filter(({ id, note }) => storedNotes.get(id) !== note),
  ).toEqual([]);

  for (const { name, qty, reservedQty } of await owner.call(
    'GET /stock-items',
  )) {
    const gramsIn = (...statuses) =>
      items
        .filter(({ status }) => statuses.includes(status))
        .reduce(
          (sum, item) => sum + item.qty * (RECIPES[item.name][name] ?? 0),
          0,
        );
    expect([qty, reservedQty]).toEqual([
      (STOCK[name] - gramsIn('served')) / 1000,
      gramsIn('new', 'preparing', 'ready') / 1000,
    ]);
    expect(reservedQty).toBeLessThanOrEqual(qty);
  }

  // A night on which nothing went wrong would prove nothing.
  expect(outcomes).toMatchObject({
    sent: expect.any(Number),
    unconfirmed: expect.any(Number),
  });
  const orders = new Set(items.map(({ orderId }) => orderId)).size;
  const served = items.filter(({ status }) => status === 'served').length;
  console.log({
    orders,
    items: items.length,
    served,
    outcomes,
    recoveredInMs: Date.now() - quietFrom,
  });
});
