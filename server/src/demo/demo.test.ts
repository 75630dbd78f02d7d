import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR_MS } from '@tableside/core/durations';
import { ROLES } from '@tableside/core/roles';
import { apiClient } from '../testing/api-client';
import { scratchFolder } from '../testing/scratch-folder';
import { startRestaurant, startServer } from '../testing/test-server';
import { MENU } from './content/menu';
import { assertNotDemo, claimDemoFolder, markFurnished } from './data-folder';
import { openDemo } from './open-demo';
import { pictureName } from './picture-name';

async function plainPictures() {
  const folder = scratchFolder();
  for (const { emoji } of MENU.flatMap(({ dishes }) => dishes)) {
    await sharp({
      create: { width: 8, height: 8, channels: 3, background: 'tan' },
    }).toFile(join(folder, pictureName(emoji)));
  }
  return folder;
}

test('the demo has a full menu at any hour and life on every screen, and ignores real settings', async () => {
  const realData = scratchFolder();
  const env = {
    LOG_LEVEL: 'error',
    DATA_DIR: realData,
    DATABASE_URL: 'not even read',
    SMTP_URL: 'nor this',
  };
  const { app, table } = await openDemo(env, {
    dir: scratchFolder(),
    reset: false,
    picturesDir: await plainPictures(),
  });
  onTestFinished(() => app.close());
  const anyone = apiClient(await app.listen({ host: '127.0.0.1', port: 0 }));
  expect(readdirSync(realData)).toEqual([]);
  expect(await anyone.call('GET /server-info')).toMatchObject({
    demo: { tableCode: table.code },
    sendsMail: false,
    hasCardGateway: true,
  });

  const signIn = (role) =>
    anyone.call('POST /demo/sign-in', { body: { role } });
  for (const role of ROLES) expect((await signIn(role)).role).toBe(role);

  const manager = apiClient(anyone.url, (await signIn('manager')).token);
  for (let hour = 0; hour < 24; hour++) {
    const at = new Date(Date.now() + hour * HOUR_MS).toISOString();
    const { categories, openSlots } = await manager.call('GET /menu', {
      query: { lang: 'ar', at },
    });
    const dishes = categories.flatMap((category) => category.dishes);
    expect(dishes.length).toBeGreaterThanOrEqual(30);
    expect(
      dishes.filter(({ name, photoUrl }) => !photoUrl || /[a-z]/i.test(name)),
    ).toEqual([]);
    expect(openSlots).toHaveLength(1);
  }
  const queue = await manager.call('GET /order-items');
  expect(new Set(queue.map(({ status }) => status))).toEqual(
    new Set(['new', 'preparing', 'ready']),
  );
  expect(await manager.call('GET /requests')).toHaveLength(2);
  expect(await manager.call('GET /complaints')).toHaveLength(3);
  expect(await manager.call('GET /purchases')).toHaveLength(1);
  expect(await manager.call('GET /sessions')).not.toContainEqual(
    expect.objectContaining({ tableLabel: table.label }),
  );
}, 180_000);

test('the demo refuses a real database, even when told to reset', async () => {
  const DATA_DIR = scratchFolder();
  const { server, owner } = await startRestaurant({ env: { DATA_DIR } });
  await server.app.close();
  for (const reset of [false, true]) {
    await expect(
      openDemo({}, { dir: DATA_DIR, reset, picturesDir: '' }),
    ).rejects.toThrow('the demo did not create');
  }
  const { url } = await startServer({ DATA_DIR });
  expect(
    (await apiClient(url, owner.token).attempt('GET /restaurant')).status,
  ).toBe(200);
});

test("the demo's folder is kept once furnished, and never serves a real restaurant", () => {
  const dir = join(scratchFolder(), 'demo');
  assertNotDemo(dir);
  expect(existsSync(dir)).toBe(false);

  expect(claimDemoFolder(dir, false).isFurnished).toBe(false);
  expect(claimDemoFolder(dir, false).isFurnished).toBe(false);
  markFurnished(dir);
  expect(claimDemoFolder(dir, false).isFurnished).toBe(true);
  expect(claimDemoFolder(dir, true).isFurnished).toBe(false);
  expect(() => assertNotDemo(dir)).toThrow('holds the demo');
});
