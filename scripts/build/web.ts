import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT, run } from '../command';
import { filesUnder } from './files';
import type { Target } from './target';

const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf|wasm|ico|wav)$/;

/** Both encodings, since browsers ask for Brotli only over https. */
async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

/** The server writes this into a table's page, where it runs ahead of the app. */
async function bundleFirstScreenScript(outDir: string): Promise<void> {
  const { build } = await import('esbuild');
  await build({
    entryPoints: [join(ROOT, 'app/src/platform/first-screen-script.ts')],
    outfile: join(outDir, 'first-screen.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    resolveExtensions: ['.web.ts', '.ts'],
  });
}

export const web: Target = {
  name: 'web',
  title: 'the web app',
  inputs: ['app', 'packages', 'scripts/build/web.ts'],
  async build(outDir) {
    await run(['vite', 'build', '--outDir', outDir, '--emptyOutDir'], {
      cwd: 'app',
    });
    await bundleFirstScreenScript(outDir);
    const files = filesUnder(outDir).filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(files.map(precompress));
  },
};
