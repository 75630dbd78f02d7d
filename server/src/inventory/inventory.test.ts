import { expect, test } from 'vitest';
import { openRestaurant, order } from '../testing/restaurant';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';

/** Soup takes 0.1 kg of leeks a serving. */
async function leeksInStock(qty, settings?) {
  const place = await startRestaurant(settings);
  const keeper = await place.hire('backoffice');
  const leeks = await keeper.call('POST /stock-items', {
    body: { name: 'Leeks', unit: 'kg', qty, reorderLevel: 1 },
  });
  const soup = await place.addDish('Soup', 600, {
    stockLinks: [{ stockItemId: leeks.id, qtyPerServing: 0.1 }],
  });
  const guest = await place.seatGuest();
  const params = { id: leeks.id };
  return {
    ...place,
    keeper,
    soup,
    guest,
    params,
    level: async () => (await keeper.call('GET /stock-items'))[0].qty,
    serve: async () =>
      place.advance((await order(guest, soup)).items[0], 'served'),
    edit: (body) => keeper.attempt('PATCH /stock-items/:id', { params, body }),
    buy: (lines, { key, ...fields } = {}) =>
      keeper.attempt('POST /purchases', {
        key,
        body: {
          supplier: 'Green Farm',
          lines: lines.map((line) => ({
            stockItemId: leeks.id,
            costMinor: 250,
            ...line,
          })),
          ...fields,
        },
      }),
  };
}

test('a purchase adds exact quantities, and brings a dish back live', async () => {
  const { guest, buy, level } = await leeksInStock(0);
  expect((await guest.call('GET /menu')).categories).toEqual([]);
  const phone = await listen(guest);

  expect(await buy([{ qty: 0.1 }, { qty: 0.2 }])).toMatchObject({
    status: 201,
    body: { totalMinor: 500 },
  });
  expect(await level()).toBe(0.3);
  expect(await phone.received('menu.changed')).toHaveLength(1);
  expect((await guest.call('GET /menu')).categories[0].dishes).toMatchObject([
    { name: 'Soup' },
  ]);
});

test('a repeated purchase adds stock once', async () => {
  const { keeper, buy, level } = await leeksInStock(1);
  await Promise.all([
    buy([{ qty: 2 }], { key: 'k' }),
    buy([{ qty: 2 }], { key: 'k' }),
  ]);
  expect(await level()).toBe(3);
  expect(await keeper.call('GET /purchases')).toHaveLength(1);
});

test('a purchase with one bad line adds nothing, and names the line', async () => {
  const { server, buy, level } = await leeksInStock(1);
  const theirs = await (
    await openRestaurant(server)
  ).owner.call('POST /stock-items', {
    body: { name: 'Rice', unit: 'kg', qty: 1, reorderLevel: 0 },
  });
  for (const [line, field] of [
    [{ qty: 1, stockItemId: theirs.id }, 'stockItemId'],
    [{ qty: 0 }, 'qty'],
    [{ qty: 0.0005 }, 'qty'],
    [{ qty: 1_000_000_000 }, 'qty'],
    [{ qty: 1, costMinor: -1 }, 'costMinor'],
  ]) {
    const { body } = await buy([{ qty: 5 }, line]);
    expect(Object.keys(body.fields)).toEqual([`lines.1.${field}`]);
  }
  expect((await buy([{ qty: 1 }], { date: '2027-02-30' })).status).toBe(400);
  expect(await level()).toBe(1);
});

test("a purchase is dated by the restaurant's calendar, and history comes in pages", async () => {
  const { keeper, buy } = await leeksInStock(0, {
    at: '2027-01-15T20:00:00Z',
    timeZone: 'Asia/Tokyo',
  });
  for (let qty = 1; qty <= 52; qty++) await buy([{ qty }]);
  const latest = await keeper.call('GET /purchases');
  expect(latest[0]).toMatchObject({ date: '2027-01-16', lines: [{ qty: 52 }] });
  const older = await keeper.call('GET /purchases', {
    query: { before: latest.at(-1).id },
  });
  expect(older.map(({ lines }) => lines[0].qty)).toEqual([2, 1]);
});

test('a count does not undo a serving made meanwhile', async () => {
  const { serve, edit, level } = await leeksInStock(5);
  await serve();
  expect(await edit({ qty: 6, seenQty: 5 })).toMatchObject({
    status: 409,
    body: { code: 'stock_changed', item: { qty: 4.9 } },
  });
  expect((await edit({ qty: 6 })).status).toBe(400);
  await edit({ name: 'Baby leeks' });
  expect(await level()).toBe(4.9);

  expect((await edit({ qty: 5.9, seenQty: 4.9 })).status).toBe(200);
  expect((await edit({ qty: 5.9, seenQty: 4.9 })).status).toBe(200);
  expect(await level()).toBe(5.9);
});

test('a count below what is ordered keeps the order, and stock stops at zero', async () => {
  const { keeper, guest, soup, advance, edit } = await leeksInStock(5);
  const { items } = await order(guest, soup);
  expect((await edit({ qty: 0.05, seenQty: 5 })).body.reservedQty).toBe(0.1);
  await advance(items[0], 'served');
  expect(await keeper.call('GET /stock-items')).toMatchObject([
    { qty: 0, reservedQty: 0 },
  ]);
});

test('an item is deleted only once no dish uses it, and its purchases stay', async () => {
  const { keeper, guest, soup, params, advance, buy } = await leeksInStock(1);
  await buy([{ qty: 2 }]);
  const { items } = await order(guest, soup);
  expect(
    (await keeper.attempt('DELETE /stock-items/:id', { params })).body.message,
  ).toBe('Leeks is used by Soup. Remove those links first.');

  await keeper.call('PATCH /dishes/:id', {
    params: { id: soup.id },
    body: { stockLinks: [] },
  });
  await keeper.call('DELETE /stock-items/:id', { params });
  await advance(items[0], 'served');
  expect(await keeper.call('GET /stock-items')).toEqual([]);
  expect(await keeper.call('GET /purchases')).toMatchObject([
    { lines: [{ name: 'Leeks', unit: 'kg' }] },
  ]);
});
