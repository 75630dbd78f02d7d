#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { version } from '../../../package.json';
import { StartupError } from '../startup-error';

const HELP = `Usage: tableside [command]

  serve                  Serve the API and the web app (the default)
  demo                   Run a furnished restaurant with one-tap sign-in
    --dir FOLDER           Where the demo keeps its data (default: demo-data)
    --reset                Start the demo afresh
  backup [FILE]          Write all data, photos included, to one file; safe during service
  restore FILE           Load a backup; stop the server first
    --force                Replace existing data, keeping a copy of it

  -h, --help             Show this help
  -v, --version          Show the version

Settings come from the environment, and none is required:
  PORT (3000), HOST (0.0.0.0), DATA_DIR (data), DATABASE_URL, PUBLIC_URL, SMTP_URL,
  OWNER_EMAILS. The rest are in docs/configuration.md.`;

const misuse = (problem: string) =>
  new StartupError(`${problem} See tableside --help.`);

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        help: { type: 'boolean', short: 'h' },
        version: { type: 'boolean', short: 'v' },
        dir: { type: 'string' },
        reset: { type: 'boolean' },
        force: { type: 'boolean' },
      },
    });
  } catch (error) {
    throw misuse(`${(error as Error).message.split('. ')[0]}.`);
  }
}

/** Each command loads only its own code. */
async function main(): Promise<void> {
  const { values, positionals } = readArguments();
  const [command = 'serve', ...files] = positionals;
  if (values.help || command === 'help') return console.log(HELP);
  if (values.version) return console.log(version);

  function accept(mostFiles: number, ...options: string[]): void {
    const stray = Object.keys(values).find((name) => !options.includes(name));
    if (stray) throw misuse(`${command} does not take --${stray}.`);
    if (files.length > mostFiles)
      throw misuse(`${command} does not take "${files[mostFiles]}".`);
  }

  switch (command) {
    case 'serve':
      accept(0);
      return (await import('./serve')).serve();
    case 'demo':
      accept(0, 'dir', 'reset');
      return (await import('./demo')).demo(
        values.dir ?? 'demo-data',
        values.reset ?? false,
      );
    case 'backup':
      accept(1);
      return (await import('./backups')).backupCommand(files[0]);
    case 'restore':
      accept(1, 'force');
      if (!files[0]) throw misuse('Name the backup to restore.');
      return (await import('./backups')).restoreCommand(
        files[0],
        values.force ?? false,
      );
    default:
      throw misuse(`There is no command "${command}".`);
  }
}

try {
  await main();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
