import { expect, test } from 'vitest';
import { newId } from '../db/columns';
import { startRestaurant } from '../testing/test-server';

const joinStatus = async (server, code) =>
  (await server.anyone.attempt('POST /sessions', { body: { code } })).status;

test('a replaced code stops working, while phones that have joined carry on', async () => {
  const { server, owner, seatGuest } = await startRestaurant();
  const guest = await seatGuest();
  const { code } = await owner.call('POST /tables/:id/replace-code', {
    params: guest.table,
  });
  expect([
    await joinStatus(server, guest.table.code),
    await joinStatus(server, code),
  ]).toEqual([404, 201]);
  expect((await guest.attempt('GET /menu')).status).toBe(200);
});

test('after 30 wrong codes an address must wait a minute, but joined phones need not', async () => {
  const { server, seatGuest } = await startRestaurant();
  const guest = await seatGuest();
  const statuses = await Promise.all(
    Array.from({ length: 35 }, () => joinStatus(server, '000000')),
  );
  expect(statuses.sort()).toEqual([
    ...Array(30).fill(404),
    ...Array(5).fill(429),
  ]);
  expect(await joinStatus(server, guest.table.code)).toBe(429);
  expect((await guest.attempt('GET /menu')).status).toBe(200);
  server.passTime(60_000);
  expect(await joinStatus(server, guest.table.code)).toBe(201);
});

test('tables list in natural order, and a label is used once', async () => {
  const { owner, addTable } = await startRestaurant();
  for (const label of ['10', 'Terrace', '2']) await addTable(label);
  expect(
    (
      await owner.attempt('POST /tables', {
        body: { label: ' terrace', seats: 2 },
      })
    ).body.code,
  ).toBe('label_taken');
  expect((await owner.call('GET /tables')).map(({ label }) => label)).toEqual([
    '2',
    '10',
    'Terrace',
  ]);
});

test('an occupied table can be renamed but not deleted', async () => {
  const { owner, seatGuest } = await startRestaurant();
  const guest = await seatGuest();
  await owner.call('PATCH /tables/:id', {
    params: guest.table,
    body: { label: 'Window' },
  });
  expect((await guest.call('GET /sessions/current')).tableLabel).toBe('Window');
  expect(
    (await owner.attempt('DELETE /tables/:id', { params: guest.table })).body
      .code,
  ).toBe('table_in_use');
});

test('a restaurant has at most 1,000 tables', async () => {
  const { server, owner, restaurant, addTable } = await startRestaurant();
  const rows = Array.from({ length: 999 }, (_, n) => ({
    id: newId(),
    restaurantId: restaurant.id,
    label: `${n}`,
    code: `${n}`,
    seats: 2,
  }));
  await server.services.write(restaurant.id, (tx) =>
    tx.db.insertInto('dining_tables').values(rows).execute(),
  );
  await addTable();
  expect(
    (
      await owner.attempt('POST /tables', {
        body: { label: 'Extra', seats: 2 },
      })
    ).body.message,
  ).toContain('1,000 tables');
});
