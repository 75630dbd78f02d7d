import { expect, test } from 'vitest';
import { one, send } from '../testing/restaurant';
import { startRestaurant } from '../testing/test-server';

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
