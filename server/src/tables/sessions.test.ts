import { expect, test } from 'vitest';
import { HOUR_MS } from '@tableside/core/durations';
import { order } from '../testing/restaurant';
import { payAndClose, payInCash } from '../testing/shortcuts';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';

const join = (server, code) =>
  server.anyone.attempt('POST /sessions', { body: { code } });

test('phones that join at once share one Session, up to 40', async () => {
  const { server, owner, addTable } = await startRestaurant();
  const { code } = await addTable();
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
  const outcomes = await Promise.all(
    Array.from({ length: 41 }, () => join(server, typed)),
  );
  expect(outcomes.filter(({ status }) => status !== 201)).toMatchObject([
    { body: { code: 'session_full' } },
  ]);
  const [session, ...others] = await owner.call('GET /sessions');
  expect([session.phones.length, others]).toEqual([40, []]);
});

test('phones at a table see one another’s orders live', async () => {
  const { addDish, seatGuest } = await startRestaurant();
  const guest = await seatGuest();
  const friend = await seatGuest(guest.table);
  const socket = await listen(friend);
  const { items } = await order(guest, await addDish('Tea', 300));
  expect(await friend.call('GET /order-items')).toEqual(items);
  expect(await socket.received('item.updated')).toMatchObject([
    { item: items[0] },
  ]);
});

test('a removed phone loses its token and its socket at once', async () => {
  const { owner, seatGuest } = await startRestaurant();
  const guest = await seatGuest();
  const socket = await listen(guest);
  const [{ id, phones }] = await owner.call('GET /sessions');
  await owner.call('DELETE /sessions/:id/phones/:phoneId', {
    params: { id, phoneId: phones[0].id },
  });
  expect((await guest.attempt('GET /menu')).status).toBe(401);
  expect(await socket.closed).toBe(4401);
});

test('a Session closes only when paid, and nobody joins a paid one', async () => {
  const { server, owner, addDish, seatGuest } = await startRestaurant();
  const guest = await seatGuest();
  await order(guest, await addDish('Tea', 300));
  expect(
    (await owner.attempt('POST /sessions/:id/close', { params: guest.session }))
      .body.code,
  ).toBe('bill_unpaid');
  await payInCash(owner, guest.session.id);
  expect((await join(server, guest.table.code)).body.code).toBe('session_paid');
  expect(
    (
      await owner.attempt('POST /sessions/:id/reopen', {
        params: guest.session,
      })
    ).status,
  ).toBe(409);
});

test('after closing, the old phone reads its own visit for two hours and sees nothing of the next party', async () => {
  const { server, owner, addDish, seatGuest } = await startRestaurant();
  const [tea, past] = [await addDish('Tea', 300), await seatGuest()];
  const { items } = await order(past, tea);
  await payAndClose(owner, past.session.id);
  const socket = await listen(past);

  const next = await seatGuest(past.table);
  await order(next, await addDish('Cake', 500));
  expect(next.session.id).not.toBe(past.session.id);
  expect(await past.call('GET /order-items')).toEqual(items);
  expect(
    (await past.attempt('POST /requests', { body: { type: 'callWaiter' } }))
      .body.code,
  ).toBe('session_closed');
  await socket.received('heartbeat');
  expect(socket.frames.filter(({ type }) => type !== 'heartbeat')).toEqual([]);

  server.passTime(2 * HOUR_MS);
  expect((await past.attempt('GET /order-items')).status).toBe(401);
});

test('moving a Session keeps its items and timers under the new label', async () => {
  const { owner, addDish, addTable, seatGuest, advance } =
    await startRestaurant();
  const [six, seven, eight] = [
    await addTable('6'),
    await addTable('7'),
    await addTable('8'),
  ];
  const [tea, guest] = [await addDish('Tea', 300), await seatGuest(six)];
  await seatGuest(eight);
  for (const item of (await order(guest, tea, tea)).items)
    await advance(item, 'preparing');
  const before = await owner.call('GET /order-items');
  const socket = await listen(owner);
  const moveTo = ({ id }) =>
    owner.attempt('POST /sessions/:id/move', {
      params: guest.session,
      body: { tableId: id },
    });

  expect((await moveTo(eight)).body.code).toBe('table_in_use');
  await moveTo(seven);
  const after = before.map((item) => ({
    ...item,
    tableLabel: '7',
    rev: item.rev + 1,
  }));
  expect(await owner.call('GET /order-items')).toEqual(after);
  expect(
    (await socket.received('item.updated')).map(({ item }) => item),
  ).toEqual(expect.arrayContaining(after));
  expect((await seatGuest(seven)).session.id).toBe(guest.session.id);
  expect((await seatGuest(six)).session.id).not.toBe(guest.session.id);
});

test('a Session with no orders closes after two idle hours; one with orders does not', async () => {
  const { server, owner, addDish, seatGuest } = await startRestaurant();
  const [idle, eating] = [await seatGuest(), await seatGuest()];
  const tea = await addDish('Tea', 300);
  const { items } = await order(eating, tea, tea);
  await owner.call('PATCH /order-items/:id', {
    params: items[0],
    body: { status: 'cancelled' },
  });
  server.passTime(2 * HOUR_MS + 1000);
  await expect
    .poll(async () => (await idle.call('GET /sessions/current')).status, {
      timeout: 10_000,
    })
    .toBe('closed');
  expect(await owner.call('GET /sessions')).toMatchObject([
    { id: eating.session.id, subtotalMinor: 300 },
  ]);
});
