import { run, taskArgs } from '../command';
import { startPostgres } from '../postgres';

// Exiting in order, even on Ctrl-C, is what stops the database.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => process.exit(1));
}

const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? (await startPostgres()).url;

await run(['vitest', 'run', '--project', 'server', ...taskArgs], {
  env: { NODE_ENV: 'test', TEST_DATABASE_URL },
});
