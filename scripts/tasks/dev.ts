import type { ChildProcess } from 'node:child_process';
import { watch } from 'node:fs';
import { join } from 'node:path';
import { buildProduct } from '../build/product';
import { server } from '../build/server';
import { buildIfChanged } from '../build/target';
import { ROOT, start, taskArgs } from '../command';

const { PORT = '3000', APP_PORT = '5173' } = process.env;
const APP_URL = `http://localhost:${APP_PORT}`;
const SETTLE_MS = 100;

let running: ChildProcess | undefined;

async function restartServer(): Promise<void> {
  await buildIfChanged(server);
  if (running?.kill())
    await new Promise((resolve) => running?.once('exit', resolve));
  running = start([process.execPath, 'dist/server/tableside.js', ...taskArgs], {
    env: { PORT, CORS_ORIGIN: APP_URL },
  });
}

// QR codes lead to the server's own port, which serves the app as it was at this moment.
await buildProduct();
let restarts = restartServer();
let timer: NodeJS.Timeout | undefined;
for (const folder of [
  'server/src',
  'packages/core/src',
  'packages/design/src',
]) {
  watch(join(ROOT, folder), { recursive: true }, () => {
    clearTimeout(timer);
    // esbuild prints its own errors, and the last good server keeps running.
    timer = setTimeout(
      () => (restarts = restarts.then(restartServer).catch(() => {})),
      SETTLE_MS,
    );
  });
}
await restarts;

const env = {
  SERVER_URL: process.env.SERVER_URL ?? `http://localhost:${PORT}`,
};
const vite = start(['vite', '--port', APP_PORT, '--strictPort'], {
  cwd: 'app',
  env: { VITE_SERVER_URL: env.SERVER_URL },
});
const metro = start(['expo', 'start'], { cwd: 'app', env });
console.log(`The web app, reloading as you edit: ${APP_URL}`);

// Metro takes over the keyboard, so Ctrl-C may reach only it.
metro.on('exit', () => process.exit());
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => process.exit());
process.on('exit', () => {
  for (const child of [running, vite, metro]) child?.kill();
});
