import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { apiClient } from '../testing/api-client';
import { order } from '../testing/restaurant';
import { scratchFolder } from '../testing/scratch-folder';
import { listen } from '../testing/socket';
import { startRestaurant, startServer } from '../testing/test-server';
import { preparedWrite } from './prepared';

const dataDir = () => ({ DATA_DIR: scratchFolder() });

test('orders and tokens outlive a restart', async () => {
  const env = dataDir();
  const { server, addDish, seatGuest } = await startRestaurant({ env });
  const guest = await seatGuest();
  const { items } = await order(guest, await addDish('Tea', 300));
  await server.app.close();
  expect(
    await apiClient((await startServer(env)).url, guest.token).call(
      'GET /order-items',
    ),
  ).toEqual(items);
});

test('a second server on the same folder is refused', async () => {
  const env = dataDir();
  await startServer(env);
  await expect(startServer(env)).rejects.toThrow('Another Tableside is using');
});

test('a job that fails leaves no rows and no events, and its neighbours in the commit are kept', async () => {
  const { server, owner, restaurant } = await startRestaurant();
  const socket = await listen(owner);
  const add = (label, fails) =>
    server.services.write(restaurant.id, async (tx) => {
      await tx.db
        .insertInto('dining_tables')
        .values({
          id: label,
          restaurantId: restaurant.id,
          label,
          code: label,
          seats: 2,
        })
        .execute();
      tx.emit({
        kind: 'frame',
        restaurantId: restaurant.id,
        to: { roles: ['admin'] },
        frame: { type: 'topic.changed', topic: label },
      });
      if (fails) await sql`select * from no_such_table`.execute(tx.db);
    });
  const results = await Promise.allSettled([
    add('a'),
    add('b', true),
    add('c'),
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect((await owner.call('GET /tables')).map(({ label }) => label)).toEqual([
    'a',
    'c',
  ]);
  expect(
    (await socket.received('topic.changed')).map(({ topic }) => topic),
  ).toEqual(['a', 'c']);
});

test('a write that fails after being sent ahead is never acknowledged, nor is anything lost with it', async () => {
  const { server, owner, restaurant } = await startRestaurant();
  const insertTable = preparedWrite((db, { label }) =>
    db.insertInto('dining_tables').values({
      id: label,
      restaurantId: restaurant.id,
      label,
      code: label,
      seats: 2,
    }),
  );
  const acknowledged = [];
  const add = (label) =>
    server.services
      .write(restaurant.id, async (tx) => {
        await insertTable(tx.db, { label });
        if (label.endsWith('refused')) throw new Error('Refused.');
      })
      .then(
        () => acknowledged.push(label),
        () => undefined,
      );

  // Each repeated label breaks the key. Rolling the refused job back must not hide that.
  await Promise.all(['a', 'a'].map(add));
  await Promise.all(['b', 'b', 'c refused', 'd'].map(add));
  await add('e');
  expect(acknowledged).toContain('e');
  expect((await owner.call('GET /tables')).map(({ label }) => label)).toEqual(
    acknowledged,
  );
});

test('a full disk is named, acknowledges nothing falsely, and the same send works once there is room', async () => {
  const { server, owner, addDish, seatGuest } = await startRestaurant({
    env: { ...dataDir(), LOG_LEVEL: 'silent' },
  });
  const [tea, guest] = [await addDish('Tea', 300), await seatGuest()];
  // SQLite reports this limit exactly as it does a full disk.
  const limitPages = (pages) =>
    server.services.writeShared((tx) =>
      sql`pragma max_page_count = ${sql.lit(pages)}`.execute(tx.db),
    );
  const send = (key) =>
    guest.attempt('POST /orders', {
      key,
      body: { lines: Array(3).fill({ dishId: tea.id, qty: 1 }) },
    });

  await limitPages(1);
  const outcomes = await Promise.all(
    Array.from({ length: 12 }, (_, n) => send(`k${n}`)),
  );
  const failed = outcomes.findIndex(({ status }) => status !== 201);
  expect(outcomes[failed]).toMatchObject({
    status: 507,
    body: { code: 'disk_full' },
  });
  const acknowledged = outcomes.flatMap(({ status, body }) =>
    status === 201 ? body.items.map(({ id }) => id) : [],
  );
  expect(
    (await owner.call('GET /order-items')).map(({ id }) => id).sort(),
  ).toEqual(acknowledged.sort());

  await limitPages(100_000);
  expect((await send(`k${failed}`)).status).toBe(201);
});
