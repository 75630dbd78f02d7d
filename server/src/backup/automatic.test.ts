import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { MIGRATIONS } from '../db/schema';
import { databaseFile, queryable } from '../db/sqlite';
import { openServices } from '../services';
import { scratchFolder } from '../testing/scratch-folder';
import { startRestaurant } from '../testing/test-server';
import { backUpBeforeMigration, backUpDaily } from './automatic';
import { backupFolder, checkBackup } from './backup-file';

test('one backup is made each trading day, and the last seven are kept', async () => {
  const DATA_DIR = scratchFolder();
  const { server } = await startRestaurant({
    env: { DATA_DIR },
    timeZone: 'Asia/Tokyo',
  });
  await server.app.close();
  const folder = backupFolder(DATA_DIR);
  const daily = (day: number) => `daily-2030-03-0${day}.db`;
  mkdirSync(folder);
  for (const name of [...[1, 2, 3, 4, 5, 6].map(daily), 'manual-2020.db'])
    writeFileSync(join(folder, name), '');

  let now = Date.parse('2030-03-08T03:57+09:00');
  const services = await openServices(
    readConfig({ DATA_DIR, LOG_LEVEL: 'error' }),
    { clock: () => now },
  );
  const app = await buildApp(services);
  backUpDaily(app, services);
  onTestFinished(() => app.close());
  const expectDays = (...days: number[]) =>
    expect
      .poll(() => readdirSync(folder).sort(), { timeout: 20_000 })
      .toEqual([...days.map(daily), 'manual-2020.db']);

  now = Date.parse('2030-03-08T03:59+09:00');
  await expectDays(1, 2, 3, 4, 5, 6, 7);
  now = Date.parse('2030-03-08T04:00+09:00');
  await expectDays(2, 3, 4, 5, 6, 7, 8);
  await checkBackup(join(folder, daily(8)));
});

async function olderDatabase() {
  const DATA_DIR = scratchFolder();
  const database = new Sqlite(databaseFile(DATA_DIR));
  for (const up of MIGRATIONS.slice(0, 2)) await up(queryable(database).schema);
  database
    .exec(
      'create table schema_version (version integer); insert into schema_version values (2)',
    )
    .close();
  const open = () =>
    openServices(readConfig({ DATA_DIR }), {
      beforeMigration: () => backUpBeforeMigration(DATA_DIR),
    });
  return { DATA_DIR, open };
}

function versionOf(file: string) {
  const database = new Sqlite(file);
  onTestFinished(() => void database.close());
  return database.prepare('select version from schema_version').pluck().get();
}

test('an older database is backed up before it is migrated, and only then', async () => {
  const { DATA_DIR, open } = await olderDatabase();
  await (await open()).close();
  await (await open()).close();

  const folder = backupFolder(DATA_DIR);
  expect(
    readdirSync(folder).map((name) => versionOf(join(folder, name))),
  ).toEqual([2]);
  expect(versionOf(databaseFile(DATA_DIR))).toBe(MIGRATIONS.length);
});

test('a database that cannot be backed up is not migrated', async () => {
  const { DATA_DIR, open } = await olderDatabase();
  writeFileSync(backupFolder(DATA_DIR), 'a file where the folder should be');
  await expect(open()).rejects.toThrow('could not be backed up');
  expect(versionOf(databaseFile(DATA_DIR))).toBe(2);
});
