import { expect, test } from 'vitest';
import { pay, tableOwing } from '../testing/table-owing';
import { order } from '../testing/restaurant';
import { listen } from '../testing/socket';

const rate = (guest, dish, stars, comment?) =>
  guest.attempt('POST /ratings', { body: { dishId: dish.id, stars, comment } });

async function servedTable() {
  const table = await tableOwing([900]);
  await table.advance(table.items[0], 'served');
  return { ...table, dish: table.dishes[0] };
}

test('a dish is rated only once served, and once for the whole table', async () => {
  const { guest, dishes, items, advance, seatGuest } = await tableOwing([900]);
  const [dish] = dishes;
  await advance(items[0], 'ready');
  expect((await rate(guest, dish, 5)).body.code).toBe('not_served');

  await advance((await order(guest, dish)).items[0], 'served');
  expect((await rate(await seatGuest(), dish, 5)).body.code).toBe('not_served');
  const friend = await seatGuest(guest.table);
  const both = await Promise.all([rate(guest, dish, 5), rate(friend, dish, 5)]);
  expect(both.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await friend.call('GET /ratings')).toMatchObject([{ stars: 5 }]);
});

test('stars are 1 to 5, and a comment at most 300 characters', async () => {
  const { guest, dish } = await servedTable();
  for (const stars of [0, 6, 2.5])
    expect((await rate(guest, dish, stars)).status).toBe(400);
  expect((await rate(guest, dish, 3, 'x'.repeat(301))).status).toBe(400);
  expect((await rate(guest, dish, 3, 'x'.repeat(300))).status).toBe(201);
});

test("the menu's average follows each rating, and outlives an edit of the dish", async () => {
  const { owner, guest, dish, seatGuest, advance } = await servedTable();
  for (const stars of [5, 4, 1]) {
    const table = await seatGuest();
    await advance((await order(table, dish)).items[0], 'served');
    await rate(table, dish, stars);
  }
  await owner.call('PATCH /dishes/:id', {
    params: { id: dish.id },
    body: { priceMinor: 950, rev: dish.rev },
  });
  const [shown] = (await guest.call('GET /menu')).categories[0].dishes;
  expect(shown.ratingCount).toBe(3);
  expect(shown.ratingAvg).toBeCloseTo(10 / 3, 1);
});

test('a closed table complains, and hears the answer live', async () => {
  const { owner, guest, dish, bill, seatGuest } = await servedTable();
  await pay(owner, bill);
  await owner.call('POST /sessions/:id/close', {
    params: { id: bill.sessionId },
  });
  await owner.call('DELETE /dishes/:id', { params: { id: dish.id } });
  const { id } = (await rate(guest, dish, 2, 'Cold')).body;
  expect(await owner.call('GET /complaints')).toMatchObject([
    {
      id,
      tableLabel: 'T1',
      dishNames: dish.names,
      comment: 'Cold',
      resolved: false,
    },
  ]);

  const phone = await listen(guest);
  await owner.call('PATCH /complaints/:id', {
    params: { id },
    body: { answer: 'Sorry!' },
  });
  expect(await phone.received('topic.changed')).toMatchObject([
    { topic: 'ratings' },
  ]);
  expect(await owner.call('GET /complaints')).toHaveLength(1);

  await owner.call('PATCH /complaints/:id', {
    params: { id },
    body: { resolved: true },
  });
  expect(await owner.call('GET /complaints')).toEqual([]);
  expect(
    await owner.call('GET /complaints', { query: { status: 'resolved' } }),
  ).toHaveLength(1);
  expect(await guest.call('GET /ratings')).toMatchObject([
    { answer: 'Sorry!' },
  ]);
  expect(await (await seatGuest(guest.table)).call('GET /ratings')).toEqual([]);
});

test('three stars is no complaint', async () => {
  const { owner, guest, dish } = await servedTable();
  const { id } = (await rate(guest, dish, 3)).body;
  expect(await owner.call('GET /complaints')).toEqual([]);
  const answered = await owner.attempt('PATCH /complaints/:id', {
    params: { id },
    body: { answer: 'Hm' },
  });
  expect(answered.status).toBe(404);
});
