import { run } from '../command';

await run(['prettier', '--check', '--log-level', 'warn', '.']);
await run(['eslint', '--max-warnings', '0', '.']);
await run(['knip']);
await run(['depcruise', 'app/src', 'server/src', 'packages']);
