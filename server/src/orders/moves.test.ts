import { expect, test } from 'vitest';
import { order } from '../testing/restaurant';
import { payInCash } from '../testing/shortcuts';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';

const move = (staff, item, status) =>
  staff.attempt('PATCH /order-items/:id', { params: item, body: { status } });

async function kitchen() {
  const place = await startRestaurant();
  const [tea, guest] = [
    await place.addDish('Tea', 300),
    await place.seatGuest(),
  ];
  const newItems = async (count) =>
    (await order(guest, ...Array(count).fill(tea))).items;
  return { ...place, guest, newItems };
}

test('only the four moves are legal, and repeating the current status changes nothing', async () => {
  const { owner, advance, newItems } = await kitchen();
  const statuses = ['new', 'preparing', 'ready', 'served', 'cancelled'];
  const legal = [
    'new>preparing',
    'preparing>ready',
    'ready>served',
    'new>cancelled',
  ];
  for (const from of statuses) {
    const items = await newItems(statuses.length);
    for (const [index, to] of statuses.entries()) {
      const item = items[index];
      if (from === 'cancelled') await move(owner, item, from);
      else if (from !== 'new') await advance(item, from);
      const before = (await move(owner, item, from)).body;
      const { status, body } = await move(owner, item, to);
      if (from === to) expect([status, body]).toEqual([200, before]);
      else if (legal.includes(`${from}>${to}`))
        expect([status, body.status, body.rev]).toEqual([
          200,
          to,
          before.rev + 1,
        ]);
      else expect([status, body.item]).toEqual([409, before]);
    }
  }
});

test('each move is for its own roles, and keeps who made it', async () => {
  const { server, hire, newItems } = await kitchen();
  const [chef, waiter] = [await hire('chef'), await hire('waiter')];
  const [first, second] = await newItems(2);
  const statuses = [];
  for (const [staff, item, status] of [
    [waiter, first, 'preparing'],
    [chef, first, 'cancelled'],
    [chef, first, 'preparing'],
    [waiter, first, 'ready'],
    [chef, first, 'ready'],
    [waiter, first, 'served'],
    [waiter, second, 'cancelled'],
  ])
    statuses.push((await move(staff, item, status)).status);
  expect(statuses).toEqual([403, 403, 200, 403, 200, 200, 200]);

  const [chefId, waiterId] = await Promise.all(
    [chef, waiter].map(
      async (staff) => (await staff.call('GET /auth/me')).userId,
    ),
  );
  const stored = await server.services.db
    .selectFrom('order_items')
    .selectAll()
    .where('id', '=', first.id)
    .executeTakeFirst();
  expect(stored).toMatchObject({
    preparingBy: chefId,
    readyBy: chefId,
    servedBy: waiterId,
    servedAt: expect.any(Number),
  });
});

test('of a start and a cancellation at the same moment, one wins', async () => {
  const { owner, newItems } = await kitchen();
  for (const item of await newItems(5)) {
    const outcomes = await Promise.all([
      move(owner, item, 'preparing'),
      move(owner, item, 'cancelled'),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

test('a cancelled item leaves the queue but stays on the board until dismissed', async () => {
  const { owner, newItems, advance } = await kitchen();
  const [cancelled, served, waiting] = await newItems(3);
  const idsIn = async (view) =>
    (await owner.call('GET /order-items', { query: { view } })).map(
      ({ id }) => id,
    );
  await move(owner, cancelled, 'cancelled');
  await advance(served, 'served');
  expect(await idsIn('queue')).toEqual([waiting.id]);
  expect(await idsIn('board')).toEqual([cancelled.id, waiting.id]);
  expect(await idsIn('finished')).toEqual([cancelled.id, served.id]);
  expect(
    (await owner.attempt('POST /order-items/:id/dismiss', { params: waiting }))
      .status,
  ).toBe(409);
  await owner.call('POST /order-items/:id/dismiss', { params: cancelled });
  expect(await idsIn('board')).toEqual([waiting.id]);
});

test('foodReady fires once, when nothing is left to cook; a cancellation can trigger it', async () => {
  const { owner, hire, newItems, advance } = await kitchen();
  const waiter = await listen(await hire('waiter'));
  const [first, second, third] = await newItems(3);
  await advance(first, 'ready');
  await advance(second, 'ready');
  expect(await waiter.received('alert')).toEqual([]);
  await move(owner, third, 'cancelled');
  await move(owner, first, 'served');
  await move(owner, (await newItems(1))[0], 'cancelled');
  expect(await waiter.received('alert')).toMatchObject([
    { alert: { kind: 'foodReady', refId: first.orderId } },
  ]);
});

test('paid food stays in the queue and can be cooked, but not cancelled', async () => {
  const { owner, guest, newItems } = await kitchen();
  const [item] = await newItems(1);
  await payInCash(owner, guest.session.id);
  expect((await move(owner, item, 'cancelled')).body.code).toBe('session_paid');
  await owner.call('POST /sessions/:id/close', { params: guest.session });
  expect(await owner.call('GET /order-items')).toMatchObject([
    { id: item.id, tableLabel: 'T1' },
  ]);
  expect((await move(owner, item, 'preparing')).status).toBe(200);
});
