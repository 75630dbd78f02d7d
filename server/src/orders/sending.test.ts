import { expect, test } from 'vitest';
import { addSlot } from '../testing/menu';
import { one, order, send } from '../testing/restaurant';
import { menuDishes } from '../testing/shortcuts';
import { startRestaurant } from '../testing/test-server';

const groupOf = (min, max, ...choices) => ({
  names: { en: 'Options' },
  min,
  max,
  choices: choices.map(([en, priceDeltaMinor]) => ({
    names: { en },
    priceDeltaMinor,
  })),
});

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
  const breakfast = await addSlot(owner, 'Breakfast', '07:00', '11:00');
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
    expect((await order(guest, tea)).items[0].unitPriceMinor).toBe(priceMinor);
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
  expect(await menuDishes(guest)).toMatchObject([{ name: 'ラーメン' }]);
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
