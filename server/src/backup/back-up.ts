import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Config } from '../config';
import { databaseFile } from '../db/sqlite';
import { StartupError } from '../startup-error';
import { snapshot } from './backup-file';
import { backUpPostgres, holdsData, withPostgres } from './postgres';

/** Safe while the server runs. */
export async function backUp(
  { DATA_DIR, DATABASE_URL }: Config,
  file: string,
): Promise<void> {
  if (existsSync(file))
    throw new StartupError(`${resolve(file)} already exists. Name a new file.`);
  if (DATABASE_URL) {
    return withPostgres(DATABASE_URL, async (engine) => {
      if (!(await holdsData(engine.db)))
        throw new StartupError(
          'The database in DATABASE_URL holds nothing to back up.',
        );
      await backUpPostgres(engine, file);
    });
  }
  if (!existsSync(databaseFile(DATA_DIR))) {
    throw new StartupError(
      `There is no database in ${resolve(DATA_DIR)}. Set DATA_DIR to the server's data folder.`,
    );
  }
  await snapshot(databaseFile(DATA_DIR), file);
}
