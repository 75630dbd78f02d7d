import { run, taskArgs } from '../command';

const env = { NODE_ENV: 'test' };
// A filter may match the tests of only one runner.
const args = taskArgs.length > 0 ? ['--passWithNoTests', ...taskArgs] : [];

await run(['vitest', 'run', ...args], { env });
await run(['jest', ...args], { cwd: 'app', env });
