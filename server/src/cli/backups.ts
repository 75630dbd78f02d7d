import { resolve } from 'node:path';
import { backUp } from '../backup/back-up';
import { backupPath } from '../backup/backup-file';
import { restore } from '../backup/restore';
import { readConfig } from '../config';
import { assertNotDemo } from '../demo/data-folder';
import { StartupError } from '../startup-error';

/** A full disk or a forbidden folder is the operator's to fix, so it gets a line and no stack. */
const explainFailure =
  (action: string) =>
  (error: Error): never => {
    throw 'code' in error
      ? new StartupError(`The ${action} failed: ${error.message}`)
      : error;
  };

export async function backupCommand(file: string | undefined): Promise<void> {
  const config = readConfig(process.env);
  if (!config.DATABASE_URL) assertNotDemo(config.DATA_DIR);
  const target = file ?? backupPath(config.DATA_DIR, 'manual', Date.now());
  await backUp(config, target).catch(explainFailure('backup'));
  console.log(`Backed up to ${resolve(target)}`);
}

export async function restoreCommand(
  file: string,
  force: boolean,
): Promise<void> {
  const replaced = await restore(readConfig(process.env), file, force).catch(
    explainFailure('restore'),
  );
  console.log(`Restored ${resolve(file)}`);
  if (replaced)
    console.log(`The data that it replaced is kept in ${resolve(replaced)}`);
}
