import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** An empty folder, removed when the test ends. */
export function scratchFolder(): string {
  const path = mkdtempSync(join(tmpdir(), 'tableside-'));
  onTestFinished(() => rmSync(path, { recursive: true, force: true }));
  return path;
}
