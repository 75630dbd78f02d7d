import { run, taskArgs } from '../command';

const env = { NODE_ENV: 'test' };

await run(['vitest', 'run', '--passWithNoTests', ...taskArgs], { env });
await run(['jest', '--passWithNoTests', ...taskArgs], { cwd: 'app', env });
