import { join } from 'node:path';
import { ROOT } from '../command';
import { filesUnder } from './files';
import type { Target } from './target';

/** Bundled CommonJS libraries still `require` Node's own modules. */
const PROVIDE_REQUIRE = `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`;

/** All output lands in one flat folder, so `import.meta.url` means the same in every chunk. */
async function bundle(entry: string, outdir: string): Promise<void> {
  const { build } = await import('esbuild');
  // Code that runs in a thread or process of its own needs a file of its own.
  const workers = filesUnder(join(ROOT, 'server/src')).filter((file) =>
    file.endsWith('.worker.ts'),
  );
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entry, ...workers],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    // V8 keeps a script's text in memory. Names stay, for stack traces and profiles.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
    legalComments: 'external',
    external: ['better-sqlite3', 'sharp', 'pg-native'],
    banner: { js: PROVIDE_REQUIRE },
    logLevel: 'warning',
  });
}

const SERVER_INPUTS = [
  'server/src',
  'packages',
  'package.json',
  'scripts/build/server.ts',
];

export const server: Target = {
  name: 'server',
  title: 'the server',
  inputs: SERVER_INPUTS,
  build: (outDir) => bundle('server/src/cli/tableside.ts', outDir),
};

/** The same server with a clock that browser tests can set. It is never packed. */
export const testServer: Target = {
  name: 'test-server',
  title: 'the server for browser tests',
  inputs: [...SERVER_INPUTS, 'e2e/support/server-entry.ts'],
  build: (outDir) => bundle('e2e/support/server-entry.ts', outDir),
};
