import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { ROOT } from '../command';
import { filesUnder } from './files';

export interface Target {
  /** Its folder under dist/. */
  name: string;
  title: string;
  /** Files and folders, relative to the repository's root. */
  inputs: string[];
  build(outDir: string): Promise<void>;
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  const sources = [...inputs, 'package-lock.json']
    .flatMap((input) => filesUnder(join(ROOT, input)))
    .filter((file) => !/\.test\.tsx?$/.test(file));
  for (const file of sources) {
    hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds beside the last result and then swaps, so that a failed build leaves a working one. */
export async function buildIfChanged(target: Target): Promise<void> {
  const outDir = join(ROOT, 'dist', target.name);
  const stampFile = `${outDir}.stamp`;
  const stamp = fingerprint(target.inputs);
  const isCurrent =
    existsSync(outDir) &&
    existsSync(stampFile) &&
    readFileSync(stampFile, 'utf8') === stamp;
  if (isCurrent) return;

  console.error(`Building ${target.title}…`);
  const draftDir = `${outDir}.draft`;
  await rm(draftDir, { recursive: true, force: true });
  await mkdir(draftDir, { recursive: true });
  await target.build(draftDir);
  await rm(outDir, { recursive: true, force: true });
  await rename(draftDir, outDir);
  await writeFile(stampFile, stamp);
}
