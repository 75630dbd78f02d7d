import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Config } from '../config';
import { migrate } from '../db/migrate';
import { databaseFile, lockDataDir, openSqlite } from '../db/sqlite';
import { StartupError } from '../startup-error';
import { backupFolder, backupPath, checkBackup, snapshot } from './backup-file';
import {
  assertNoServers,
  backUpPostgres,
  holdsData,
  restorePostgres,
  withPostgres,
} from './postgres';

const occupied = (place: string) =>
  new StartupError(
    `${place} already holds data. Add --force to replace it; a copy of it is kept.`,
  );

/** Hands `install` a copy of the backup in the current format. The backup itself is never changed. */
async function withUpgradedCopy(
  file: string,
  dataDir: string,
  install: (copy: string) => Promise<void>,
): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const workDir = await mkdtemp(join(dataDir, 'restoring-'));
  try {
    await snapshot(file, databaseFile(workDir));
    const engine = openSqlite(workDir);
    await migrate(engine).finally(engine.close);
    await install(databaseFile(workDir));
  } finally {
    await rm(workDir, { recursive: true });
  }
}

/** Resolves to the file that keeps the replaced data, if there was any. */
export async function restore(
  { DATA_DIR, DATABASE_URL }: Config,
  file: string,
  force: boolean,
): Promise<string | null> {
  await checkBackup(file);
  const keptAs = backupPath(DATA_DIR, 'replaced', Date.now());

  if (DATABASE_URL) {
    return withPostgres(DATABASE_URL, async (engine) => {
      await assertNoServers(engine);
      const isOccupied = await holdsData(engine.db);
      if (isOccupied && !force) throw occupied('The database in DATABASE_URL');
      if (isOccupied) await backUpPostgres(engine, keptAs);
      await withUpgradedCopy(file, DATA_DIR, (copy) =>
        restorePostgres(engine, copy),
      );
      return isOccupied ? keptAs : null;
    });
  }

  const lock = lockDataDir(DATA_DIR);
  try {
    const live = databaseFile(DATA_DIR);
    const isOccupied = existsSync(live);
    if (isOccupied && !force) throw occupied(resolve(DATA_DIR));
    await withUpgradedCopy(file, DATA_DIR, async (copy) => {
      await mkdir(backupFolder(DATA_DIR), { recursive: true, mode: 0o700 });
      // Moved rather than copied, since it may be too damaged to read. Its log of recent commits goes with it.
      for (const part of ['', '-wal', '-shm']) {
        if (existsSync(live + part)) await rename(live + part, keptAs + part);
      }
      await rename(copy, live);
    });
    return isOccupied ? keptAs : null;
  } finally {
    lock.close();
  }
}
