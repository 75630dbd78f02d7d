import { expect, test } from 'vitest';
import { pay } from '../testing/table-owing';
import { openRestaurant, order } from '../testing/restaurant';
import { startServer } from '../testing/test-server';

/** A restaurant with no tax, on a clock that moves only when told. */
async function openAt(start, timeZone = 'UTC') {
  let now = Date.parse(start);
  const server = await startServer({}, { clock: () => now });
  const place = await openRestaurant(server, { timeZone, taxPct: 0 });
  return {
    ...place,
    server,
    today: () => place.owner.call('GET /reports/today'),
    async sellAt(instant, priceMinor) {
      now = Date.parse(instant);
      const guest = await place.seatGuest();
      await order(guest, await place.addDish(instant, priceMinor));
      await pay(place.owner, await guest.call('POST /bills'), {
        amountMinor: 10_000,
      });
    },
    async cook(dish, minutes) {
      const guest = await place.seatGuest();
      const { items } = await order(guest, dish);
      now += minutes * 60_000;
      await place.advance(items[0], 'served');
      return guest;
    },
  };
}

const soldHours = ({ salesByHour }) =>
  salesByHour
    .filter(({ salesMinor }) => salesMinor > 0)
    .map(({ hour, salesMinor }) => [hour, salesMinor]);

test("a new restaurant's day is empty, whatever its neighbour sells", async () => {
  const { server, sellAt } = await openAt('2027-01-15T12:00Z');
  await sellAt('2027-01-15T12:00Z', 500);
  const { owner } = await openRestaurant(server);
  expect(await owner.call('GET /reports/today')).toMatchObject({
    salesMinor: 0,
    paidBills: 0,
    openTables: 0,
    avgPrepSeconds: null,
    slowDishes: [],
    lowestRated: [],
  });
});

test("sales run from 04:00 to 04:00 on the restaurant's clock, without the change given", async () => {
  const { sellAt, today } = await openAt(
    '2027-01-15T00:00+05:30',
    'Asia/Kolkata',
  );
  await sellAt('2027-01-15T03:59+05:30', 100);
  await sellAt('2027-01-15T04:00+05:30', 200);
  await sellAt('2027-01-15T12:59+05:30', 400);
  await sellAt('2027-01-16T03:59+05:30', 800);
  const day = await today();
  expect(day).toMatchObject({
    day: '2027-01-15',
    salesMinor: 1400,
    paidBills: 3,
  });
  expect(soldHours(day)).toEqual([
    [4, 200],
    [12, 400],
    [3, 800],
  ]);

  await sellAt('2027-01-16T04:00+05:30', 1600);
  expect(await today()).toMatchObject({ day: '2027-01-16', salesMinor: 1600 });
});

test('the hour that repeats when clocks go back holds both its sales', async () => {
  const { sellAt, today } = await openAt('2027-10-30T20:00Z', 'Europe/Berlin');
  await sellAt('2027-10-31T02:30+02:00', 100);
  await sellAt('2027-10-31T02:30+01:00', 200);
  expect(soldHours(await today())).toEqual([[2, 300]]);
});

test('a dish is slow past its cook time, or with none, past the average', async () => {
  const { addDish, seatGuest, cook, today } = await openAt('2027-01-15T12:00Z');
  const soup = await addDish('Soup', 500, { avgCookMin: 5 });
  await cook(soup, 6);
  await cook(soup, 10);
  await cook(await addDish('Roast', 500, { avgCookMin: 30 }), 24);
  await cook(await addDish('Stew', 500), 19);
  await cook(await addDish('Tea', 500), 1);
  await order(await seatGuest(), soup);
  expect(await today()).toMatchObject({
    openTables: 6,
    preparedItems: 5,
    avgPrepSeconds: 12 * 60,
    slowDishes: [
      { name: 'Stew', avgPrepSeconds: 19 * 60, avgCookMin: null },
      { name: 'Soup', avgPrepSeconds: 8 * 60, avgCookMin: 5 },
    ],
  });
});

test('rated dishes are ranked from the lowest, and complaints counted', async () => {
  const { addDish, cook, today } = await openAt('2027-01-15T12:00Z');
  const [soup, tea] = [await addDish('Soup', 500), await addDish('Tea', 200)];
  await addDish('Unrated', 100);
  for (const [dish, stars] of [
    [soup, 4],
    [tea, 1],
    [tea, 4],
  ])
    await (
      await cook(dish, 1)
    ).call('POST /ratings', { body: { dishId: dish.id, stars } });
  expect(await today()).toMatchObject({
    openComplaints: 1,
    lowestRated: [
      { name: 'Tea', ratingAvg: 2.5, ratingCount: 2 },
      { name: 'Soup', ratingAvg: 4, ratingCount: 1 },
    ],
  });
});
