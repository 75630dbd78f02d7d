import { execFileSync } from 'node:child_process';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from './find-program';
import { freePort } from './free-port';

export interface Postgres {
  url: string;
  restart(): void;
  stop(): void;
}

/** Debian keeps the server's programs off the PATH, in a folder per version. */
function debianFolders(): string[] {
  const base = '/usr/lib/postgresql';
  return (existsSync(base) ? readdirSync(base) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(base, version, 'bin'));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL on a free loopback port, removed when this process exits. */
export async function startPostgres({
  durable = false,
} = {}): Promise<Postgres> {
  const pgCtl = findProgram(['pg_ctl'], 'postgresql', debianFolders());
  const port = await freePort();
  const user = unprivilegedUser();
  const dir = mkdtempSync(join(tmpdir(), 'tableside-postgres-'));
  if (user) chownSync(dir, user.uid, user.gid);

  const control = (...args: string[]) =>
    execFileSync(pgCtl, ['--silent', '--pgdata', join(dir, 'data'), ...args], {
      ...user,
      cwd: dir,
      stdio: 'inherit',
    });
  const settings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${dir}`,
    'max_connections=300',
    `fsync=${durable}`,
  ];
  const serverArgs = [
    ...['--log', join(dir, 'log')],
    ...['--options', settings.map((setting) => `-c ${setting}`).join(' ')],
  ];
  const stop = () => {
    process.off('exit', stop);
    control('stop', '--mode', 'immediate');
    rmSync(dir, { recursive: true });
  };

  control(
    'initdb',
    '--options',
    '--username=tableside --auth=trust --encoding=UTF8 --locale=C --no-sync',
  );
  control('start', ...serverArgs);
  process.on('exit', stop);
  return {
    url: `postgres://tableside@127.0.0.1:${port}/postgres`,
    restart: () => control('restart', '--mode', 'fast', ...serverArgs),
    stop,
  };
}
