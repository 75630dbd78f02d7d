import { testServer } from '../build/server';
import { buildIfChanged } from '../build/target';
import { run, taskArgs } from '../command';

await buildIfChanged(testServer);
await run(
  ['vitest', 'run', '--config', 'e2e/faults/vitest.config.ts', ...taskArgs],
  { env: { NODE_ENV: 'test' } },
);
