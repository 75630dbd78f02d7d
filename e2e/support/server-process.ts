import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from '../../scripts/command';

export const BUILT_COMMAND = join(ROOT, 'dist/server/tableside.js');

const PATIENCE_MS = 120_000;

export interface ServerProcess {
  child: ChildProcess;
  port: number;
  url: string;
  /** Everything printed so far, on either stream. */
  output(): string;
  /** Waits for a sign-in code for this address that has not been handed out before. */
  codeFor(email: string): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a built server on loopback, with none of this shell's settings, and waits until it listens. */
export async function startServerProcess(
  [entry, ...args]: [string, ...string[]],
  env: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = fork(entry, args, {
    env: { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...env },
    execArgv: [],
    silent: true,
  });
  const killNow = () => child.kill('SIGKILL');
  process.on('exit', killNow);
  const closed = once(child, 'close').then(() => process.off('exit', killNow));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => (output += text));
  }

  async function printed(what: string, find: () => string | undefined) {
    const deadline = Date.now() + PATIENCE_MS;
    while (child.exitCode === null && Date.now() < deadline) {
      const found = find();
      if (found) return found;
      await sleep(10);
    }
    throw new Error(`The server did not print ${what}:\n${output}`);
  }

  const port = await printed(
    'its address',
    () => /this computer: +http:\S+:(\d+)/.exec(output)?.[1],
  );
  const codesTaken = new Map<string, number>();

  return {
    child,
    port: Number(port),
    url: `http://127.0.0.1:${port}`,
    output: () => output,
    codeFor: (email) =>
      printed(`a code for ${email}`, () => {
        const parts = output.split(`Sign-in code for ${email}: `);
        if (parts.length <= (codesTaken.get(email) ?? 1)) return undefined;
        codesTaken.set(email, parts.length);
        return parts.at(-1)?.slice(0, 6);
      }),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}
