import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { schemaVersion } from '../db/migrate';
import { queryable } from '../db/sqlite';
import { StartupError } from '../startup-error';

// A backup is one SQLite file, whichever database it came from. Photos are rows like any other.

export const backupFolder = (dataDir: string): string =>
  join(dataDir, 'backups');

/** Names sort by age within a kind. */
export const backupPath = (
  dataDir: string,
  kind: string,
  now: number,
): string =>
  join(
    backupFolder(dataDir),
    `${kind}-${new Date(now).toISOString().replace(/[:.]/g, '-')}.db`,
  );

/** The file appears whole or not at all, readable by its owner only. */
export async function writeWhole(
  file: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${file}.partial`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  try {
    await writeFile(draft, '', { mode: 0o600 });
    await write(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Copies a database as of one instant, a little at a time, while orders go on being written to it. */
export async function snapshot(
  sourceFile: string,
  file: string,
): Promise<void> {
  const source = new Sqlite(sourceFile, { readonly: true });
  try {
    // Without an open read, SQLite starts the copy again after every write, and may never finish.
    source.exec('begin; select count(*) from sqlite_master');
    await writeWhole(file, async (draft) => {
      await source.backup(draft);
      new Sqlite(draft).exec('pragma journal_mode = delete').close();
    });
  } finally {
    source.close();
  }
}

/** Refuses a file that is missing, damaged, not a backup, or from a newer release. */
export async function checkBackup(file: string): Promise<void> {
  if (!existsSync(file))
    throw new StartupError(`There is no file ${resolve(file)}.`);
  let backup: Sqlite.Database | undefined;
  try {
    backup = new Sqlite(file, { readonly: true });
    await schemaVersion(queryable(backup));
    const verdict = backup.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error('it is damaged');
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(
      `${resolve(file)} is not a whole Tableside backup (${(error as Error).message}). Nothing was changed.`,
    );
  } finally {
    backup?.close();
  }
}
