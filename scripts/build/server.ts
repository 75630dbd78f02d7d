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

const bundled = (name: string, title: string, entry: string): Target => ({
  name,
  title,
  inputs: [
    entry,
    'server/src',
    'packages',
    'package.json',
    'scripts/build/server.ts',
  ],
  build: (outDir) => bundle(entry, outDir),
});

export const server = bundled(
  'server',
  'the server',
  'server/src/cli/tableside.ts',
);

// These two are never packed.
export const testServer = bundled(
  'test-server',
  'the server for tests',
  'e2e/support/server-entry.ts',
);
export const benchServer = bundled(
  'bench-server',
  'the server for benchmarks',
  'bench/support/every-route-server.ts',
);
