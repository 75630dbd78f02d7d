import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { pino } from 'pino';
import type { Engine } from '../db/engine';
import { createVersionTable, migrate, schemaVersion } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { MIGRATIONS, type Db } from '../db/schema';
import { queryable } from '../db/sqlite';
import { createEventBus } from '../live/event-bus';
import { StartupError } from '../startup-error';
import { writeWhole } from './backup-file';

type Row = Record<string, unknown>;

/** Small enough for a batch of photos to fit in memory. */
const BATCH = 200;
/** Tells this command's connections from a server's. */
const OWN_NAME = 'tableside-backup';

export async function withPostgres<T>(
  url: string,
  work: (engine: Engine) => Promise<T>,
): Promise<T> {
  const log = pino({ level: 'silent' });
  const engine = await openPostgres(
    `${url}${url.includes('?') ? '&' : '?'}application_name=${OWN_NAME}`,
    createEventBus(log),
    log,
  );
  try {
    return await work(engine);
  } finally {
    await engine.close();
  }
}

export async function holdsData(db: Db): Promise<boolean> {
  const { rows } =
    await sql`select 1 where to_regclass('schema_version') is not null`.execute(
      db,
    );
  return rows.length > 0;
}

/** In order of creation, so that a table comes after those it refers to. */
const tablesOf = (backup: Sqlite.Database): string[] =>
  backup
    .prepare<[], string>(
      "select name from sqlite_master where type = 'table' and name not like 'sqlite_%' order by rowid",
    )
    .pluck()
    .all();

async function insert(db: Db, table: string, rows: Row[]): Promise<void> {
  if (rows.length > 0)
    await db
      .withTables<Record<string, Row>>()
      .insertInto(table)
      .values(rows)
      .execute();
}

/** Reads every table as of one instant, while service goes on. */
export async function backUpPostgres(
  { db }: Engine,
  file: string,
): Promise<void> {
  await writeWhole(file, async (draft) => {
    const backup = new Sqlite(draft);
    const copy = queryable(backup);
    try {
      await db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (source) => {
          backup.exec('begin');
          await createVersionTable(copy);
          for (const up of MIGRATIONS.slice(0, await schemaVersion(source)))
            await up(copy.schema);
          for (const table of tablesOf(backup)) {
            await sql`declare reader cursor for select * from ${sql.table(table)}`.execute(
              source,
            );
            let rows: Row[];
            do {
              ({ rows } =
                await sql<Row>`fetch ${sql.lit(BATCH)} from reader`.execute(
                  source,
                ));
              await insert(copy, table, rows);
            } while (rows.length > 0);
            await sql`close reader`.execute(source);
          }
          backup.exec('commit');
        });
    } finally {
      backup.close();
    }
  });
}

/** Replaces every row in one transaction. The backup must be in the current format. */
export async function restorePostgres(
  engine: Engine,
  file: string,
): Promise<void> {
  await migrate(engine);
  const backup = new Sqlite(file, { readonly: true });
  try {
    await engine.transaction('restore', async (db) => {
      const tables = tablesOf(backup);
      await sql`truncate ${sql.join(tables.map(sql.table))}`.execute(db);
      for (const table of tables) {
        const batch: Row[] = [];
        for (const row of backup
          .prepare<[], Row>(`select * from "${table.replaceAll('"', '""')}"`)
          .iterate()) {
          if (batch.push(row) === BATCH)
            await insert(db, table, batch.splice(0));
        }
        await insert(db, table, batch);
      }
    });
  } finally {
    backup.close();
  }
}

/** A running server would go on serving the old data from its caches. */
export async function assertNoServers({ db }: Engine): Promise<void> {
  const { rows } =
    await sql`select 1 from pg_stat_activity where datname = current_database()
    and backend_type = 'client backend' and application_name <> ${OWN_NAME}`.execute(
      db,
    );
  if (rows.length > 0)
    throw new StartupError(
      'Another program is using this database. Stop every Tableside server on it, then restore.',
    );
}
