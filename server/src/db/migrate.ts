import { StartupError } from '../startup-error';
import { required } from './columns';
import type { Engine } from './engine';
import { MIGRATIONS, type Db } from './schema';

const LANE = 'migrations';

/** How many migrations the database has had. One from a newer release is refused. */
export async function schemaVersion(db: Db): Promise<number> {
  const { version } = (await db
    .selectFrom('schema_version')
    .select('version')
    .executeTakeFirst()) ?? { version: 0 };
  if (version > MIGRATIONS.length) {
    throw new StartupError(
      `This database was written by a newer Tableside (format ${version}; this one reads up to ${MIGRATIONS.length}). Upgrade Tableside.`,
    );
  }
  return version;
}

export const createVersionTable = (db: Db): Promise<void> =>
  db.schema
    .createTable('schema_version')
    .ifNotExists()
    .addColumn('version', 'integer', required)
    .execute();

/** All or nothing, and safe when several processes start together. */
export async function migrate(
  engine: Engine,
  beforeMigration?: () => Promise<void>,
): Promise<void> {
  await engine.transaction(LANE, createVersionTable);
  const found = await schemaVersion(engine.db);
  if (found === MIGRATIONS.length) return;
  if (found > 0) await beforeMigration?.();
  await engine.transaction(LANE, async (db) => {
    for (const up of MIGRATIONS.slice(await schemaVersion(db)))
      await up(db.schema);
    await db.deleteFrom('schema_version').execute();
    await db
      .insertInto('schema_version')
      .values({ version: MIGRATIONS.length })
      .execute();
  });
}
