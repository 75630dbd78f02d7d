import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const isGenerated = (name: string) =>
  name === 'node_modules' ||
  name.startsWith('.') ||
  name.endsWith('.tsbuildinfo');

/** Every file at or below a path, in a stable order. */
export function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !isGenerated(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}
