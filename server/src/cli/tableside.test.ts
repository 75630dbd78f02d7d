import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { databaseFile } from '../db/sqlite';
import { scratchFolder } from '../testing/scratch-folder';
import { startRestaurant, startServer } from '../testing/test-server';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs the command from source, in an empty folder. */
function tableside(args: string[], env = {}) {
  const cwd = scratchFolder();
  const child = spawn(
    process.execPath,
    ['--import', TSX, join(import.meta.dirname, 'tableside.ts'), ...args],
    {
      cwd,
      env: { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'error', ...env },
    },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  const seen = { out: '', err: '' };
  child.stdout.on('data', (text) => (seen.out += text));
  child.stderr.on('data', (text) => (seen.err += text));
  return {
    child,
    cwd,
    seen,
    ended: once(child, 'close').then(([code]) => ({ code, ...seen })),
  };
}

async function expectOneLine(args: string[], env: object, text: string) {
  const { code, err } = await tableside(args, env).ended;
  expect(err.trimEnd().split('\n')).toEqual([expect.stringContaining(text)]);
  expect(code).toBe(1);
}

test('--version and --help answer without touching any data', async () => {
  expect(await tableside(['--version']).ended).toMatchObject({
    code: 0,
    out: `${version}\n`,
  });
  const help = tableside(['restore', '--help']);
  expect((await help.ended).out).toMatch(/serve.*demo.*backup.*restore/s);
  expect(existsSync(join(help.cwd, 'data'))).toBe(false);
});

test.each([
  [['bake'], {}, 'There is no command "bake"'],
  [['--colour'], {}, "Unknown option '--colour'"],
  [['backup', '--force'], {}, 'does not take --force'],
  [['restore'], {}, 'Name the backup'],
  [[], { PORT: 'eighty' }, 'PORT must be'],
])('%j with %j gets one clear line', expectOneLine);

test('a busy port gets one clear line', async () => {
  const { port } = new URL((await startServer()).url);
  await expectOneLine([], { PORT: port }, `Port ${port} is in use`);
});

test('a database from a newer release is refused', async () => {
  const DATA_DIR = scratchFolder();
  new Sqlite(databaseFile(DATA_DIR))
    .exec(
      'create table schema_version (version); insert into schema_version values (9999)',
    )
    .close();
  await expectOneLine([], { DATA_DIR }, 'newer Tableside');
});

test('it serves from ./data, and a signal stops it cleanly', async () => {
  const { child, cwd, seen, ended } = tableside([]);
  await expect
    .poll(() => seen.out + seen.err, { timeout: 50_000 })
    .toContain('On this computer');
  expect((await fetch(`${/http:\S+/.exec(seen.out)}/health`)).status).toBe(200);
  child.kill('SIGINT');
  child.kill('SIGTERM');
  expect((await ended).code).toBe(0);
  const file = databaseFile(join(cwd, 'data'));
  expect([existsSync(file), existsSync(`${file}-wal`)]).toEqual([true, false]);
});

test('backup copies a running server, and restore loads that elsewhere', async () => {
  const [DATA_DIR, elsewhere] = [scratchFolder(), scratchFolder()];
  await startRestaurant({ env: { DATA_DIR }, name: 'Old Mill' });
  const { out } = await tableside(['backup'], { DATA_DIR }).ended;
  const file = out.replace('Backed up to ', '').trim();
  expect(
    (await tableside(['restore', file], { DATA_DIR: elsewhere }).ended).code,
  ).toBe(0);

  const { services } = await startServer({ DATA_DIR: elsewhere });
  expect(
    await services.db.selectFrom('restaurants').select('name').execute(),
  ).toEqual([{ name: 'Old Mill' }]);
});
