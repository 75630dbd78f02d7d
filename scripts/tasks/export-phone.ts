import { join } from 'node:path';
import { ROOT, run } from '../command';

// Bundling for the phones catches imports that only the web accepts.
// Hermes ships no bytecode compiler for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

await run(
  [
    'expo',
    'export',
    ...['--platform', 'ios', '--platform', 'android'],
    ...['--output-dir', join(ROOT, 'dist/phone')],
    ...(canCompile ? [] : ['--no-bytecode']),
  ],
  { cwd: 'app', env: { NODE_ENV: 'production' } },
);
