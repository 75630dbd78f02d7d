import { expect, test } from 'vitest';
import { one, order, send } from '../testing/restaurant';
import { menuDishes } from '../testing/shortcuts';
import { startRestaurant } from '../testing/test-server';

async function withStock(qty, qtyPerServing) {
  const place = await startRestaurant();
  const stock = await place.owner.call('POST /stock-items', {
    body: { name: 'Salmon', unit: 'kg', qty, reorderLevel: 0 },
  });
  const stockLinks = [{ stockItemId: stock.id, qtyPerServing }];
  const stockNow = async () => (await place.owner.call('GET /stock-items'))[0];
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
  expect(await menuDishes(guests[0])).toMatchObject([
    { spokenFor: true },
    { spokenFor: true },
  ]);

  await advance(accepted[0].body.items[0], 'served');
  expect(await stockNow()).toMatchObject({ qty: 0, reservedQty: 0 });
  expect(await menuDishes(guests[0])).toEqual([]);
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
  expect(await menuDishes(guest)).toMatchObject([
    { spokenFor: false },
    { spokenFor: false },
  ]);
});
