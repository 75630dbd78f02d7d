import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { HOUR_MS } from '@tableside/core/durations';
import { tradingDay } from '@tableside/core/local-time';
import { databaseFile } from '../db/sqlite';
import { everyMinute } from '../every-minute';
import type { Services } from '../services';
import { StartupError } from '../startup-error';
import { backupFolder, backupPath, snapshot } from './backup-file';

const KEPT = { daily: 7, 'before-upgrade': 3 };

/** Removes the oldest backups of a kind, and any that a crash left half written. */
async function prune(dataDir: string, kind: keyof typeof KEPT): Promise<void> {
  const folder = backupFolder(dataDir);
  const names = (await readdir(folder)).filter((name) =>
    name.startsWith(`${kind}-`),
  );
  const kept = names
    .filter((name) => name.endsWith('.db'))
    .sort()
    .slice(-KEPT[kind]);
  for (const name of names.filter(
    (other) => /\.(db|partial)$/.test(other) && !kept.includes(other),
  )) {
    await rm(join(folder, name));
  }
}

export async function backUpBeforeMigration(dataDir: string): Promise<void> {
  await snapshot(
    databaseFile(dataDir),
    backupPath(dataDir, 'before-upgrade', Date.now()),
  ).catch((error: Error) => {
    throw new StartupError(
      `The database was not upgraded, because it could not be backed up first: ${error.message}`,
    );
  });
  await prune(dataDir, 'before-upgrade');
}

/** Once each trading day of the first restaurant: at 04:00 there, or within a minute of a later start. */
export function backUpDaily(app: FastifyInstance, services: Services): void {
  const {
    config: { DATA_DIR },
    db,
    log,
  } = services;
  let retryAt = 0;
  everyMinute(app, services, async (now) => {
    const restaurant = await db
      .selectFrom('restaurants')
      .select('timeZone')
      .orderBy('createdAt')
      .limit(1)
      .executeTakeFirst();
    // Copies of an empty database must not push out those of one that was lost.
    if (!restaurant || now < retryAt) return;
    const file = join(
      backupFolder(DATA_DIR),
      `daily-${tradingDay(now, restaurant.timeZone)}.db`,
    );
    if (existsSync(file)) return;
    retryAt = now + HOUR_MS;
    await snapshot(databaseFile(DATA_DIR), file);
    retryAt = 0;
    await prune(DATA_DIR, 'daily');
    log.info({ file }, 'backed up');
  });
}
