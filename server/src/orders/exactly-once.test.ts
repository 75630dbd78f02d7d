import { expect, test } from 'vitest';
import { sweepExpired } from '../accounts/tokens';
import { payAndClose } from '../testing/shortcuts';
import { startRestaurant } from '../testing/test-server';

async function table() {
  const place = await startRestaurant();
  const [tea, guest] = [
    await place.addDish('Tea', 300),
    await place.seatGuest(),
  ];
  const send = (
    key,
    { from = guest, lines = [{ dishId: tea.id, qty: 1 }] } = {},
  ) => from.attempt('POST /orders', { key, body: { lines } });
  const settle = (key, from = guest, anyToken = false) =>
    from.call('POST /orders/settle', { body: { key, anyToken } });
  const tickets = async () =>
    (await place.owner.call('GET /order-items')).length;
  return { ...place, tea, guest, send, settle, tickets };
}

test('repeats of a key, even at once, get the first answer; a new key is a new order', async () => {
  const { send, tickets } = await table();
  const [first, ...repeats] = await Promise.all(
    Array.from({ length: 10 }, () => send('a')),
  );
  for (const repeat of repeats)
    expect([repeat.status, repeat.body]).toEqual([201, first.body]);
  expect(await tickets()).toBe(1);
  await send('b');
  expect(await tickets()).toBe(2);
});

test('a key belongs to one token and one body', async () => {
  const { send, settle, tea, guest, seatGuest, tickets } = await table();
  await send('a');
  expect(
    (await send('a', { lines: [{ dishId: tea.id, qty: 2 }] })).body.code,
  ).toBe('key_reused');
  const neighbour = await seatGuest(guest.table);
  expect((await send('a', { from: neighbour })).status).toBe(201);
  expect(await settle('a', await seatGuest(guest.table))).toEqual({
    order: null,
    excluded: [],
  });
  expect(await tickets()).toBe(2);
});

test('a partly excluded send repeats and settles as it was first answered', async () => {
  const { send, settle, tea, addDish, owner, tickets } = await table();
  const cake = await addDish('Cake', 500, { available: false });
  const lines = [cake, tea].map(({ id }) => ({ dishId: id, qty: 1 }));
  const first = await send('a', { lines });
  await owner.call('PATCH /dishes/:id', {
    params: cake,
    body: { available: true },
  });
  expect(await send('a', { lines })).toMatchObject({
    status: 409,
    body: first.body,
  });
  expect(await settle('a')).toEqual({
    order: first.body.order,
    excluded: [{ index: 0, reason: 'unavailable' }],
  });
  expect(await tickets()).toBe(1);
});

test('a key settled before its request arrives can never make an order', async () => {
  const { send, settle, tickets } = await table();
  expect((await settle('late')).order).toBeNull();
  expect(await send('late')).toMatchObject({
    status: 409,
    body: { code: 'key_retired', order: null, excluded: [] },
  });
  expect(await tickets()).toBe(0);
});

test('a phone that was removed and joins again learns what became of its send, and no other table does', async () => {
  const { server, send, settle, owner, guest, seatGuest } = await table();
  const sent = await send('a');
  const [{ id, phones }] = await owner.call('GET /sessions');
  await owner.call('DELETE /sessions/:id/phones/:phoneId', {
    params: { id, phoneId: phones[0].id },
  });
  await server.services.writeShared(sweepExpired);
  expect((await settle('a', await seatGuest(guest.table), true)).order).toEqual(
    sent.body,
  );
  expect((await settle('a', await seatGuest(), true)).order).toBeNull();

  await payAndClose(owner, id);
  await server.services.writeShared(sweepExpired);
  expect(
    await server.services.db
      .selectFrom('answers')
      .selectAll()
      .where('tokenId', '=', phones[0].id)
      .execute(),
  ).toEqual([]);
});

test('a key settled after joining again is retired for the earlier token too', async () => {
  const { send, settle, guest, seatGuest } = await table();
  await settle('late', await seatGuest(guest.table), true);
  expect((await send('late')).body.code).toBe('key_retired');
});

test('a send and its settling agree however they race', async () => {
  const { send, settle } = await table();
  for (let n = 0; n < 10; n++) {
    const [sent, settled] =
      n % 2
        ? await Promise.all([send(`k${n}`), settle(`k${n}`)])
        : (await Promise.all([settle(`k${n}`), send(`k${n}`)])).reverse();
    expect(settled.order).toEqual(sent.status === 201 ? sent.body : null);
  }
});

test('a send can be settled after the Session has closed, but no new one made', async () => {
  const { send, settle, owner, guest } = await table();
  const sent = await send('a');
  await payAndClose(owner, guest.session.id);
  expect((await settle('a')).order).toEqual(sent.body);
  expect(await send('b')).toMatchObject({
    status: 409,
    body: { code: 'session_closed' },
  });
});

test('retiring keys is limited, but a key that has an answer can always be settled', async () => {
  const { send, settle, guest } = await table();
  const sent = await send('a');
  await Promise.all(
    Array.from({ length: 120 }, (_, n) => settle(`unused-${n}`)),
  );
  expect(
    (await guest.attempt('POST /orders/settle', { body: { key: 'one more' } }))
      .status,
  ).toBe(429);
  expect((await settle('a')).order).toEqual(sent.body);
});

test('a send with no key is refused', async () => {
  const { send } = await table();
  expect(await send('')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('idempotency-key') },
  });
});
