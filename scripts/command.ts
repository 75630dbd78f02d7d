import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Keeps Expo off the network. Unless headless, its bundler downloads a debugger at every start. */
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface CommandOptions {
  /** Relative to the repository's root. */
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

/** Starts an installed tool or a system program, sharing this terminal. */
export function start(
  [program, ...args]: [string, ...string[]],
  { cwd = '.', env }: CommandOptions = {},
): ChildProcess {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH];
  return spawn(program, args, {
    cwd: join(ROOT, cwd),
    env: { ...process.env, ...OFFLINE, PATH: PATH.join(delimiter), ...env },
    stdio: 'inherit',
    // Windows can start an installed tool's .cmd file only through a shell.
    shell: process.platform === 'win32',
  });
}

/** Runs a command to its end. If it fails, so does this task, with the command's exit code. */
export async function run(...command: Parameters<typeof start>): Promise<void> {
  const child = start(...command);
  await once(child, 'exit');
  if (child.exitCode !== 0) process.exit(child.exitCode ?? 1);
}

/** What followed `--` on the npm command line. */
export const taskArgs = process.argv.slice(2);
