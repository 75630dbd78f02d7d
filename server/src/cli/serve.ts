import { resolve } from 'node:path';
import { buildApp } from '../app';
import { backUpBeforeMigration, backUpDaily } from '../backup/automatic';
import { IN_MEMORY, readConfig } from '../config';
import { assertNotDemo } from '../demo/data-folder';
import { openServices, type Surroundings } from '../services';
import { WEB_DIR } from './built-files';
import { listen } from './listen';

export async function serve(
  overrides: Partial<Surroundings> = {},
): Promise<void> {
  const config = readConfig(process.env);
  const isOnDisk = !config.DATABASE_URL && config.DATA_DIR !== IN_MEMORY;
  if (isOnDisk) assertNotDemo(config.DATA_DIR);
  const services = await openServices(config, {
    beforeMigration: isOnDisk
      ? () => backUpBeforeMigration(config.DATA_DIR)
      : undefined,
    ...overrides,
  });
  const app = await buildApp(services, { webDir: WEB_DIR });
  if (isOnDisk) backUpDaily(app, services);
  await listen(app, services);
  services.print(
    `  Data:             ${config.DATABASE_URL ? 'PostgreSQL' : resolve(config.DATA_DIR)}`,
  );
  if (!config.SMTP_URL)
    services.print('Sign-in codes appear here, since SMTP_URL is not set.');
}
