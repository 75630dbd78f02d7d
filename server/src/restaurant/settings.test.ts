import { expect, test } from 'vitest';
import { order } from '../testing/restaurant';
import { startRestaurant } from '../testing/test-server';

const change = (admin, body) => admin.attempt('PATCH /restaurant', { body });

test('settings reach the menu and an open bill', async () => {
  const { owner, addDish, seatGuest } = await startRestaurant();
  const guest = await seatGuest();
  await order(guest, await addDish('Soup', 1100));
  await change(owner, { name: 'Renamed', pricesIncludeTax: true });
  expect((await guest.call('GET /menu')).restaurant).toMatchObject({
    name: 'Renamed',
    taxPct: 10,
    pricesIncludeTax: true,
  });
  expect(await guest.call('POST /bills', { body: {} })).toMatchObject({
    taxMinor: 100,
    totalMinor: 1100,
  });
});

test('the currency never rescales prices, and locks at the first order', async () => {
  const { owner, addDish, seatGuest } = await startRestaurant({
    currency: 'JPY',
  });
  expect((await change(owner, { currency: 'eur' })).body.currencyDigits).toBe(
    2,
  );
  const soup = await addDish('Soup', 650);
  expect((await change(owner, { currency: 'JPY' })).status).toBe(409);
  expect((await change(owner, { currency: 'USD' })).status).toBe(200);
  await order(await seatGuest(), soup);
  expect((await change(owner, { currency: 'GBP' })).body.code).toBe(
    'currency_locked',
  );
  expect(
    (await change(owner, { currency: 'USD', taxPct: 8.875 })).body.taxPct,
  ).toBe(8.875);
});

test.each([
  { currency: 'EURO' },
  { timeZone: 'Paris' },
  { taxPct: 8.8755 },
  { taxPct: 101 },
  { name: ' ' },
])('%j is refused by name', async (body) => {
  const { owner } = await startRestaurant();
  expect(Object.keys((await change(owner, body)).body.fields)).toEqual(
    Object.keys(body),
  );
});
