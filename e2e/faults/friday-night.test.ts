import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { lineFor } from '../../app/src/ordering/cart-lines';
import { carts, EMPTY_CART } from '../../app/src/store/carts';
import { openRestaurant } from '../../server/src/testing/restaurant';
import { listedDishes } from '../../server/src/testing/shortcuts';
import { startTcpProxy } from '../support/tcp-proxy';
import { startTestServer } from '../support/test-server';
import { CART, guestPhone, kitchenScreen } from './devices';
import { dice } from './dice';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const KILLS = Number(process.env.FAULT_KILLS ?? 5);
const [TABLES, KITCHENS, GUEST_NETWORKS] = [50, 3, 10];
const NEXT_STEP = {
  new: 'preparing',
  preparing: 'ready',
  ready: 'served',
  cancelled: 'dismissed',
};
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
const cartOf = (phone) => phone.app.store.getState().carts[CART] ?? EMPTY_CART;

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
  return listedDishes(owner);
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

  // Every line has a note of its own, by which it is traced from cart to database.
  const [written, takenBack, acknowledged, outcomes] = [[], [], [], {}];
  let serviceIsOn = true;

  function orderSomething(phone, chance) {
    const { lines, pending } = cartOf(phone);
    const { store, sender } = phone.app;
    if (!pending && !sender.state.get().sending) {
      const added = Array.from(
        { length: lines.length > 3 ? 0 : 1 + chance.below(3) },
        () => {
          const note = `line ${written.length}`;
          written.push(note);
          return lineFor(note, chance.pick(menu), {
            note,
            qty: 1 + chance.below(2),
          });
        },
      );
      takenBack.push(
        ...lines.filter((line) => line.excluded).map(({ note }) => note),
      );
      store.dispatch(
        carts.actions.linesChanged({
          cartId: CART,
          lines: [...lines.filter((line) => !line.excluded), ...added],
        }),
      );
    }
    if (chance.oneIn(3)) void sender.send();
    void sender.send().then((result) => {
      outcomes[result?.kind] = (outcomes[result?.kind] ?? 0) + 1;
      if (result?.kind === 'sent') acknowledged.push(...result.order.items);
    });
  }

  function tapSomething({ app }, chance) {
    if (app.taps.state.get().waiting.length > 20) return;
    for (const item of app
      .shown()
      ?.filter(() => chance.oneIn(4))
      .slice(0, 8) ?? []) {
      const to =
        item.status === 'new' && chance.oneIn(10)
          ? 'cancelled'
          : NEXT_STEP[item.status];
      app.taps.push({ id: item.id, to, subject: item.name });
    }
  }

  async function keepBusy(device, act, chance, pauseMs) {
    while (serviceIsOn) {
      await sleep(chance.below(pauseMs));
      if (chance.oneIn(25)) await device.restart();
      else act(device, chance);
    }
  }

  async function keepFailing(network, chance) {
    const faults = [
      network.cut,
      network.drop,
      network.blackhole,
      () => network.delay(chance.below(400)),
      () => network.loseReplyTo(/^(POST|PATCH) /),
    ];
    while (serviceIsOn) {
      await sleep(chance.below(4000));
      void chance.pick(faults)();
      await sleep(chance.below(2000));
      network.restore();
    }
  }

  const activity = [
    ...phones.map((phone, n) =>
      keepBusy(phone, orderSomething, dice(SEED * 1000 + n), 8000),
    ),
    ...screens.map((screen, n) =>
      keepBusy(screen, tapSomething, dice(SEED * 1000 + 100 + n), 300),
    ),
    ...networks.map((network, n) =>
      keepFailing(network, dice(SEED * 1000 + 200 + n)),
    ),
  ];
  const chance = dice(SEED);
  for (let kill = 0; kill < KILLS; kill++) {
    await sleep(1500 + chance.below(1500));
    // The first answer of a rush shows that the server is in the middle of writing the rest.
    const answered = acknowledged.length;
    for (const phone of phones)
      if (chance.oneIn(3)) orderSomething(phone, chance);
    for (let ms = 0; acknowledged.length === answered && ms < 1000; ms++)
      await sleep(1);
    await server.kill();
    await server.restart();
  }
  serviceIsOn = false;
  await Promise.all(activity);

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
