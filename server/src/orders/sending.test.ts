import { describe, expect, test } from 'vitest';
import { order } from '../testing/restaurant';
import { listedDishes } from '../testing/shortcuts';
import { startRestaurant } from '../testing/test-server';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const one = (dish, more = {}) => ({ dishId: dish.id, qty: 1, ...more });
const send = (guest, lines, key) =>
  guest.attempt('POST /orders', { body: { lines }, key });
const groupOf = (min, max, ...choices) => ({
  names: { en: 'Options' },
  min,
  max,
  choices: choices.map(([en, priceDeltaMinor]) => ({
    names: { en },
    priceDeltaMinor,
  })),
});

describe('checking and pricing', () => {
  test('the same dish with other options or a note is its own line, priced by the server', async () => {
    const { addDish, seatGuest, owner } = await startRestaurant();
    const tea = await addDish('Tea', 500, {
      optionGroups: [groupOf(0, 1, ['Milk', 100])],
    });
    const milk = tea.optionGroups[0].choices[0].id;
    await send(await seatGuest(), [
      one(tea, { choiceIds: [milk] }),
      one(tea),
      one(tea, { note: 'no sugar' }),
    ]);
    expect(await owner.call('GET /order-items')).toMatchObject([
      { unitPriceMinor: 600, choices: [{ name: 'Milk' }] },
      { unitPriceMinor: 500, choices: [], note: '' },
      { unitPriceMinor: 500, note: 'no sugar' },
    ]);
  });

  test('no choice, two, one twice and another dish’s are all refused for a choose-one group', async () => {
    const { addDish, seatGuest, owner } = await startRestaurant();
    const optionGroups = [groupOf(1, 1, ['Rare', 0], ['Well done', 0])];
    const [steak, burger] = [
      await addDish('Steak', 2000, { optionGroups }),
      await addDish('Burger', 1200, { optionGroups }),
    ];
    const [rare, wellDone] = steak.optionGroups[0].choices.map(({ id }) => id);
    const guest = await seatGuest();
    for (const choiceIds of [
      [],
      [rare, wellDone],
      [rare, rare],
      [burger.optionGroups[0].choices[0].id],
    ]) {
      expect(await send(guest, [one(steak, { choiceIds })])).toMatchObject({
        status: 409,
        body: { order: null, excluded: [{ index: 0 }] },
      });
    }
    expect(await owner.call('GET /order-items')).toEqual([]);
  });

  test('lines that cannot be served are named with their reasons, and the rest go', async () => {
    const { addDish, seatGuest, owner } = await startRestaurant({
      at: '2027-01-15T11:01Z',
    });
    const breakfast = await owner.call('POST /time-slots', {
      body: {
        name: 'Breakfast',
        days: EVERY_DAY,
        start: '07:00',
        end: '11:00',
      },
    });
    const eggs = await addDish('Eggs', 700, { timeSlotIds: [breakfast.id] });
    const [coffee, cake] = [
      await addDish('Coffee', 300),
      await addDish('Cake', 500, { available: false }),
    ];
    const { status, body } = await send(await seatGuest(), [
      one(eggs),
      one(coffee),
      one(cake),
      one(coffee, { unitPriceMinor: 1 }),
      one({ id: 'gone' }),
    ]);
    expect(status).toBe(409);
    expect(body.excluded).toEqual([
      { index: 0, reason: 'outOfSlot' },
      { index: 2, reason: 'unavailable' },
      { index: 3, reason: 'priceChanged' },
      { index: 4, reason: 'unavailable' },
    ]);
    expect(await owner.call('GET /order-items')).toEqual(body.order.items);
    expect(body.order.items).toMatchObject([
      { name: 'Coffee', unitPriceMinor: 300 },
    ]);
  });

  test('orders that share a commit with a price change are each priced as of their turn', async () => {
    const { addDish, seatGuest, owner } = await startRestaurant({
      env: { ORDER_RATE_LIMIT: '100' },
    });
    const [tea, guest] = [await addDish('Tea', 300), await seatGuest()];
    for (const priceMinor of [400, 500, 600]) {
      const rush = () => Array.from({ length: 5 }, () => order(guest, tea));
      await Promise.all([
        ...rush(),
        owner.call('PATCH /dishes/:id', { params: tea, body: { priceMinor } }),
        ...rush(),
      ]);
      expect((await order(guest, tea)).items[0].unitPriceMinor).toBe(
        priceMinor,
      );
    }
    const prices = (await owner.call('GET /order-items')).map(
      (item) => item.unitPriceMinor,
    );
    expect(prices).toEqual(prices.toSorted());
  });

  test('editing or deleting a dish leaves its order as it was', async () => {
    const { addDish, seatGuest, owner } = await startRestaurant();
    const soup = await addDish('Soup', 650, { avgCookMin: 8 });
    const { items } = await order(await seatGuest(), soup);
    await owner.call('PATCH /dishes/:id', {
      params: soup,
      body: { names: { en: 'Stew' }, priceMinor: 900 },
    });
    await owner.call('DELETE /dishes/:id', { params: soup });
    expect(await owner.call('GET /order-items')).toEqual(items);
  });

  test('the kitchen reads the default language, with the note as typed', async () => {
    const { addDish, addTable, seatGuest, owner } = await startRestaurant();
    await owner.call('POST /languages', {
      body: { code: 'ja', name: '日本語' },
    });
    const ramen = await addDish('Ramen', 1300, {
      names: { en: 'Ramen', ja: 'ラーメン' },
    });
    const guest = await seatGuest(await addTable(), 'ja');
    expect(await listedDishes(guest)).toMatchObject([{ name: 'ラーメン' }]);
    await send(guest, [one(ramen, { note: 'ねぎ抜き <b>' })]);
    expect(await owner.call('GET /order-items')).toMatchObject([
      { name: 'Ramen', note: 'ねぎ抜き <b>' },
    ]);
  });

  test('order numbers start again at 04:00 local time', async () => {
    const { server, addDish, seatGuest } = await startRestaurant({
      at: '2027-01-15T18:58Z',
      timeZone: 'Asia/Tokyo',
    });
    const [tea, guest] = [await addDish('Tea', 300), await seatGuest()];
    const numbers = [
      (await order(guest, tea)).number,
      (await order(guest, tea)).number,
    ];
    server.setTime('2027-01-15T19:00Z');
    expect([...numbers, (await order(guest, tea)).number]).toEqual([1, 2, 1]);
  });
});

describe('stock', () => {
  async function withStock(qty, qtyPerServing) {
    const place = await startRestaurant();
    const stock = await place.owner.call('POST /stock-items', {
      body: { name: 'Salmon', unit: 'kg', qty, reorderLevel: 0 },
    });
    const stockLinks = [{ stockItemId: stock.id, qtyPerServing }];
    const stockNow = async () =>
      (await place.owner.call('GET /stock-items'))[0];
    return {
      ...place,
      stockNow,
      fillet: await place.addDish('Fillet', 1800, { stockLinks }),
      tartare: await place.addDish('Tartare', 1400, { stockLinks }),
    };
  }

  test('of many tables and two dishes, one gets the last portion; serving it empties the stock and the menu', async () => {
    const { fillet, tartare, seatGuest, advance, stockNow } = await withStock(
      1,
      1,
    );
    const guests = await Promise.all(
      Array.from({ length: 8 }, () => seatGuest()),
    );
    const outcomes = await Promise.all(
      guests.map((guest, n) => send(guest, [one(n % 2 ? fillet : tartare)])),
    );
    const accepted = outcomes.filter(({ status }) => status === 201);
    expect(accepted).toHaveLength(1);
    expect(await listedDishes(guests[0])).toMatchObject([
      { spokenFor: true },
      { spokenFor: true },
    ]);

    await advance(accepted[0].body.items[0], 'served');
    expect(await stockNow()).toMatchObject({ qty: 0, reservedQty: 0 });
    expect(await listedDishes(guests[0])).toEqual([]);
  });

  test('the lines of one cart compete for stock, exactly to three decimals', async () => {
    const { fillet, tartare, seatGuest } = await withStock(0.3, 0.1);
    const { body } = await send(await seatGuest(), [
      one(fillet, { qty: 2 }),
      one(tartare, { qty: 2 }),
      one(tartare),
    ]);
    expect(body.excluded).toEqual([{ index: 1, reason: 'outOfStock' }]);
  });

  test('a cancellation frees its portion', async () => {
    const { fillet, seatGuest, owner, stockNow } = await withStock(1, 1);
    const guest = await seatGuest();
    const { items } = await order(guest, fillet);
    await owner.call('PATCH /order-items/:id', {
      params: items[0],
      body: { status: 'cancelled' },
    });
    expect(await stockNow()).toMatchObject({ qty: 1, reservedQty: 0 });
    expect(await listedDishes(guest)).toMatchObject([
      { spokenFor: false },
      { spokenFor: false },
    ]);
  });
});

describe('who may order, and how much', () => {
  test('a pause and a bill request stop guests but not the waiter', async () => {
    const { addDish, seatGuest, hire } = await startRestaurant();
    const [tea, guest, chef, waiter] = [
      await addDish('Tea', 300),
      await seatGuest(),
      await hire('chef'),
      await hire('waiter'),
    ];
    const byWaiter = () =>
      waiter.attempt('POST /orders', {
        body: { sessionId: guest.session.id, lines: [one(tea)] },
      });

    await chef.call('PUT /restaurant/ordering', {
      body: { paused: true, message: 'Back at 18:00' },
    });
    expect((await send(guest, [one(tea)])).body).toEqual({
      code: 'ordering_paused',
      message: 'Back at 18:00',
      order: null,
      excluded: [],
    });
    expect((await byWaiter()).status).toBe(201);

    await chef.call('PUT /restaurant/ordering', { body: { paused: false } });
    await guest.call('POST /requests', { body: { type: 'bill' } });
    expect((await send(guest, [one(tea)])).body.code).toBe('bill_requested');
    expect((await byWaiter()).status).toBe(201);

    await waiter.call('POST /sessions/:id/reopen', { params: guest.session });
    expect((await send(guest, [one(tea)])).status).toBe(201);
  });

  test('a guest cannot order on another table’s bill', async () => {
    const { addDish, seatGuest } = await startRestaurant();
    const [tea, guest, other] = [
      await addDish('Tea', 300),
      await seatGuest(),
      await seatGuest(),
    ];
    expect(
      (
        await guest.attempt('POST /orders', {
          body: { sessionId: other.session.id, lines: [one(tea)] },
        })
      ).status,
    ).toBe(404);
  });

  test('50 lines of 50 pass, and one more of either is refused', async () => {
    const { addDish, seatGuest } = await startRestaurant();
    const [tea, guest] = [await addDish('Tea', 300), await seatGuest()];
    const statusOf = async (lines) => (await send(guest, lines)).status;
    expect(
      await statusOf(
        Array(50).fill(one(tea, { qty: 50, note: 'x'.repeat(200) })),
      ),
    ).toBe(201);
    expect(await statusOf(Array(51).fill(one(tea)))).toBe(400);
    for (const more of [
      { qty: 51 },
      { qty: 9990 },
      { qty: 0 },
      { qty: 1.5 },
      { note: 'x'.repeat(201) },
    ])
      expect(await statusOf([one(tea, more)])).toBe(400);
  });

  test('a Session gets 30 orders a minute; repeats are free and a refusal is not stored', async () => {
    const { server, addDish, seatGuest } = await startRestaurant();
    const [tea, guest] = [await addDish('Tea', 300), await seatGuest()];
    const sent = await Promise.all(
      Array.from({ length: 30 }, (_, n) => send(guest, [one(tea)], `key-${n}`)),
    );
    expect(sent.every(({ status }) => status === 201)).toBe(true);
    expect((await send(guest, [one(tea)], 'key-0')).status).toBe(201);
    const refused = await send(await seatGuest(guest.table), [one(tea)]);
    expect([
      refused.status,
      Number(refused.headers.get('retry-after')) > 0,
    ]).toEqual([429, true]);
    expect((await send(guest, [one(tea)], 'late')).status).toBe(429);
    expect((await send(await seatGuest(), [one(tea)])).status).toBe(201);
    server.passTime(60_000);
    expect((await send(guest, [one(tea)], 'late')).status).toBe(201);
  });
});
