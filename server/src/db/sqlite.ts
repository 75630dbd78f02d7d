import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { IN_MEMORY } from '../config';
import { StartupError } from '../startup-error';
import type { Engine } from './engine';
import type { Db } from './schema';

const PRAGMAS = [
  'journal_mode = wal',
  // With less, a power cut loses commits that were already acknowledged. macOS needs the second.
  'synchronous = full',
  'fullfsync = on',
  // Savepoints keep their undo pages here, rather than in a file.
  'temp_store = memory',
  // Busy pages are then copied to the main file a quarter as often.
  'wal_autocheckpoint = 4000',
];

export const databaseFile = (dataDir: string): string =>
  join(dataDir, 'tableside.db');

/** Holds the folder until closed. The system frees the lock if the process is killed. */
export function lockDataDir(dataDir: string): { close: () => void } {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return new Sqlite(join(dataDir, 'tableside.lock'), { timeout: 0 }).exec(
      'pragma journal_mode = memory; begin exclusive',
    );
  } catch (error) {
    const busy =
      error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
    throw new StartupError(
      busy
        ? `Another Tableside is using ${resolve(dataDir)}. Stop it, or set DATA_DIR to another folder.`
        : `DATA_DIR ${resolve(dataDir)} cannot be used: ${(error as Error).message}`,
    );
  }
}

export function queryable(connection: Sqlite.Database): Db {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (sql) => connection.prepare(sql),
  });
  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => connection.close(),
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

function connect(file: string): Sqlite.Database {
  try {
    return new Sqlite(file).exec(
      PRAGMAS.map((pragma) => `pragma ${pragma};`).join(''),
    );
  } catch (error) {
    throw new StartupError(
      `The database ${resolve(file)} cannot be opened: ${(error as Error).message}`,
    );
  }
}

export function openSqlite(dataDir: string): Engine {
  const lock = dataDir === IN_MEMORY ? null : lockDataDir(dataDir);
  const writing = connect(lock ? databaseFile(dataDir) : IN_MEMORY);
  const reading = lock
    ? new Sqlite(databaseFile(dataDir), { readonly: true })
    : writing;
  const writer = queryable(writing);
  return {
    db: queryable(reading),
    laneOf: () => 'all',
    async transaction(_lane, run) {
      writing.exec('begin immediate');
      try {
        await run(writer);
        writing.exec('commit');
      } finally {
        // After some errors, such as a full disk, SQLite has already rolled back.
        if (writing.inTransaction) writing.exec('rollback');
      }
    },
    close() {
      reading.close();
      writing.close();
      lock?.close();
      return Promise.resolve();
    },
  };
}
