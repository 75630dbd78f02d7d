import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readConfig } from '../config';
import { databaseFile } from '../db/sqlite';
import { apiClient } from '../testing/api-client';
import { signIn } from '../testing/restaurant';
import { scratchFolder } from '../testing/scratch-folder';
import {
  emptyDatabase,
  startRestaurant,
  startServer,
} from '../testing/test-server';
import { backUp } from './back-up';
import { restore } from './restore';

/** An empty database that outlives its server: PostgreSQL when the suite runs on it. */
const emptyPlace = async () => ({
  ...(await emptyDatabase()),
  DATA_DIR: scratchFolder(),
});
const newFile = () => join(scratchFolder(), 'copy.db');

async function stoppedRestaurant(name: string) {
  const env = await emptyPlace();
  const { server, owner } = await startRestaurant({ env, name });
  const file = newFile();
  await backUp(readConfig(env), file);
  await server.app.close();
  async function nameIn(place: Record<string, string>) {
    const { url, app } = await startServer(place);
    const { body } = await apiClient(url, owner.token).attempt(
      'GET /restaurant',
    );
    await app.close();
    return body.name;
  }
  return { env, config: readConfig(env), file, nameIn };
}

test('a backup taken during service restores whole, photos included, into either database', async () => {
  const env = await emptyPlace();
  const { server, owner, addDish, seatGuest } = await startRestaurant({
    env: { ...env, ORDER_RATE_LIMIT: '100000' },
  });
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const picture = await sharp({
    create: {
      width: 1200,
      height: 1200,
      channels: 3,
      background: 'white',
      noise,
    },
  })
    .jpeg()
    .toBuffer();
  const body = new FormData();
  body.set('file', new Blob([picture]), 'dish.jpg');
  const { photoUrl } = await owner.call('POST /photos', { body });
  const stock = await owner.call('POST /stock-items', {
    body: { name: 'Rice', unit: 'kg', qty: 9000, reorderLevel: 1 },
  });
  const dish = await addDish('丼', 900, {
    photoUrl,
    stockLinks: [{ stockItemId: stock.id, qtyPerServing: 1 }],
  });
  const guest = await seatGuest();
  const sent: string[] = [];
  const send = async () => {
    const lines = [1, 2, 3].map((n) => ({
      dishId: dish.id,
      qty: 1,
      note: `${n}`,
    }));
    sent.push((await guest.call('POST /orders', { body: { lines } })).id);
  };
  for (let count = 0; count < 80; count++) await send();

  const file = newFile();
  const acknowledged = [...sent];
  let done = false;
  const backingUp = backUp(readConfig(env), file).finally(() => (done = true));
  while (!done) await send();
  await backingUp;
  expect(statSync(file).mode & 0o077).toBe(0);

  const photoFrom = async (url: string) =>
    Buffer.from(await (await fetch(url + photoUrl)).arrayBuffer());
  for (const place of [await emptyPlace(), { DATA_DIR: scratchFolder() }]) {
    await restore(readConfig(place), file, false);
    const restored = await startServer(place);
    const sameOwner = apiClient(restored.url, owner.token);
    const items = await sameOwner.call('GET /order-items');
    const orderIds = [...new Set(items.map((item) => item.orderId))];
    expect(orderIds).toEqual(expect.arrayContaining(acknowledged));
    // Tables that were copied at different instants would disagree here.
    expect(items).toHaveLength(3 * orderIds.length);
    expect(await sameOwner.call('GET /stock-items')).toMatchObject([
      { reservedQty: items.length },
    ]);
    expect(await sameOwner.call('GET /dishes')).toEqual(
      await owner.call('GET /dishes'),
    );
    expect(
      (await photoFrom(restored.url)).equals(await photoFrom(server.url)),
    ).toBe(true);
  }
});

test('restore replaces data only when told to, and keeps what it replaced', async () => {
  const old = await stoppedRestaurant('Old Mill');
  const current = await stoppedRestaurant('New Wharf');

  await expect(restore(current.config, old.file, false)).rejects.toThrow(
    '--force',
  );
  expect(await current.nameIn(current.env)).toBe('New Wharf');

  const kept = await restore(current.config, old.file, true);
  expect(await old.nameIn(current.env)).toBe('Old Mill');
  await restore(current.config, kept, true);
  expect(await current.nameIn(current.env)).toBe('New Wharf');
});

test('restore mends a database that is too damaged to open', async () => {
  const { file, nameIn } = await stoppedRestaurant('Old Mill');
  const place = { DATA_DIR: scratchFolder() };
  writeFileSync(databaseFile(place.DATA_DIR), 'x'.repeat(9000));
  await restore(readConfig(place), file, true);
  expect(await nameIn(place)).toBe('Old Mill');
});

test('restore refuses while a server is running', async () => {
  const { env, config, file } = await stoppedRestaurant('Old Mill');
  await startServer(env);
  await expect(restore(config, file, true)).rejects.toThrow(/is using/);
});

test('a file that is missing, cut short, foreign or newer changes nothing', async () => {
  const { env, config, file, nameIn } = await stoppedRestaurant('Old Mill');
  const bytes = readFileSync(file);
  const [cut, text, empty, newer] = [
    bytes.subarray(0, bytes.length / 2),
    'Soup;4.50',
    '',
    bytes,
  ].map((content) => {
    const path = newFile();
    writeFileSync(path, content);
    return path;
  });
  new Sqlite(newer).exec('update schema_version set version = 9999').close();

  await expect(restore(config, newFile(), true)).rejects.toThrow(
    'There is no file',
  );
  for (const bad of [cut, text, empty]) {
    await expect(restore(config, bad, true)).rejects.toThrow(
      'is not a whole Tableside backup',
    );
  }
  await expect(restore(config, newer, true)).rejects.toThrow('newer Tableside');
  expect(await nameIn(env)).toBe('Old Mill');
});

test('a backup neither overwrites a file nor copies an empty place', async () => {
  const { config, file } = await stoppedRestaurant('Old Mill');
  await expect(backUp(config, file)).rejects.toThrow('already exists');
  await expect(
    backUp(readConfig(await emptyPlace()), newFile()),
  ).rejects.toThrow(/no database|nothing to back up/);
});

const STORED = join(import.meta.dirname, 'fixtures');

test.each(readdirSync(STORED))(
  'the database that release %s stored still opens and takes orders',
  async (name) => {
    const file = newFile();
    writeFileSync(file, gunzipSync(readFileSync(join(STORED, name))));
    const place = await emptyPlace();
    await restore(readConfig(place), file, false);
    const server = await startServer(place);
    const keeper = await signIn(server, 'keeper@example.com');

    const [dish] = await keeper.call('GET /dishes');
    expect(dish).toMatchObject({
      names: { en: 'Soup', ar: 'شوربة' },
      priceMinor: 750,
    });
    expect((await fetch(server.url + dish.photoUrl)).status).toBe(200);
    expect(await keeper.call('GET /order-items')).toMatchObject([
      {
        name: 'Soup',
        note: 'No salt',
        status: 'new',
        choices: [{ name: 'Large' }],
      },
    ]);
    expect(await keeper.call('GET /stock-items')).toMatchObject([
      { qty: 9.75, reservedQty: 0.25 },
    ]);

    const [session] = await keeper.call('GET /sessions');
    const lines = [{ dishId: dish.id, qty: 1 }];
    await keeper.call('POST /orders', {
      body: { sessionId: session.id, lines },
    });
    expect(
      await keeper.call('POST /bills', { body: { sessionId: session.id } }),
    ).toMatchObject({ subtotalMinor: 1600 });
  },
);
