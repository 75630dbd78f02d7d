import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { API } from '@tableside/core/api';
import { apiClient } from '../testing/api-client';
import { openRestaurant } from '../testing/restaurant';
import { scratchFolder } from '../testing/scratch-folder';
import { listen } from '../testing/socket';
import { startServer } from '../testing/test-server';

const SCRIPT = '/assets/index-Ca0qq_lH.js';

async function startSite(env = {}) {
  const root = scratchFolder();
  const webDir = join(root, 'web');
  mkdirSync(join(webDir, 'assets'), { recursive: true });
  writeFileSync(join(root, 'private.txt'), 'private');
  writeFileSync(
    join(webDir, 'index.html'),
    '<html lang="en"><head><title>App</title></head><body><div id="root"></div></body></html>',
  );
  writeFileSync(join(webDir, 'service-worker.js'), 'work()');
  writeFileSync(webDir + SCRIPT, 'run()');
  writeFileSync(`${webDir}${SCRIPT}.gz`, gzipSync('run()'));
  writeFileSync(`${webDir}${SCRIPT}.br`, brotliCompressSync('run()'));
  const { url } = await startServer(env, {}, { webDir });
  return (path: string, headers = {}) => fetch(url + path, { headers });
}

test('hashed files are sent compressed and cached for good; others are checked each time', async () => {
  const get = await startSite();
  for (const [accepted, encoding] of [
    ['gzip, deflate', 'gzip'],
    ['gzip, deflate, br', 'br'],
    ['identity', null],
  ]) {
    const response = await get(SCRIPT, { 'accept-encoding': accepted });
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('content-type')).toContain('javascript');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(await response.text()).toBe('run()');
  }
  for (const path of ['/', '/service-worker.js']) {
    expect((await get(path)).headers.get('cache-control')).toBe('no-cache');
  }
});

test("the app's pages load the app, and any other path is the API's", async () => {
  const get = await startSite();
  for (const path of ['/', '/app', '/app/menu/dish/1', '/guest/menu']) {
    expect(await (await get(path)).text()).toContain('<div id="root">');
  }
  expect((await get('/menu')).status).toBe(401);
  for (const path of [
    '/nothing',
    '/gone-chunk.js',
    '/..%2fprivate.txt',
    '/%00',
    '/%',
    `/${'a'.repeat(3000)}`,
    `${SCRIPT}/x`,
  ]) {
    const response = await get(path);
    expect([400, 403, 404], path).toContain(response.status);
    expect(await response.json()).toHaveProperty('code');
  }
});

test('security headers ask for https only when the public address has it', async () => {
  const { headers } = await (await startSite())('/');
  expect(headers.get('content-security-policy')).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(headers.get('content-security-policy')).not.toContain(
    'upgrade-insecure',
  );
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.has('strict-transport-security')).toBe(false);

  const secure = await (
    await startSite({ PUBLIC_URL: 'https://menu.example.com' })
  )('/');
  expect(secure.headers.has('strict-transport-security')).toBe(true);
});

test('other origins may call the API only when CORS_ORIGIN names them', async () => {
  const origin = 'http://localhost:8081';
  const allowed = async (env) =>
    (await (await startSite(env))('/health', { origin })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowed({})).toBeNull();
  expect(await allowed({ CORS_ORIGIN: origin })).toBe(origin);
});

test('an ordinary server has no one-tap sign-in, and tells no secret about itself', async () => {
  const { anyone } = await startServer({
    FACEBOOK_APP_ID: '12',
    FACEBOOK_APP_SECRET: 'hush',
  });
  expect(
    (await anyone.attempt('POST /demo/sign-in', { body: { role: 'admin' } }))
      .status,
  ).toBe(404);
  const info = await anyone.call('GET /server-info');
  expect(info).toMatchObject({
    demo: null,
    hasCardGateway: false,
    facebookAppId: '12',
    publicUrl: null,
  });
  expect(JSON.stringify(info)).not.toContain('hush');
});

test('OpenAPI describes every route of the contract', async () => {
  const { url } = await startServer();
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  const described = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect([...described, 'POST /demo/sign-in'].sort()).toEqual(
    Object.keys(API).sort(),
  );

  const send = paths['/orders'].post;
  expect(send.parameters).toMatchObject([
    { name: 'Idempotency-Key', in: 'header' },
  ]);
  expect(send.requestBody.content['application/json'].schema.required).toEqual([
    'lines',
  ]);
  expect(
    send.responses[201].content['application/json'].schema.properties,
  ).toHaveProperty('items');
});

test('no token, sign-in code or table code reaches the log, even at debug level and on failure', async () => {
  let logged = '';
  const log = pino({ level: 'debug' }, { write: (line) => (logged += line) });
  const server = await startServer({}, { log });
  const { owner, seatGuest } = await openRestaurant(server);
  const guest = await seatGuest();
  const { socket } = await listen(guest);
  socket.send('x'.repeat(5000));
  await listen(apiClient(server.url, `${owner.token}x`)).catch(() => {});
  for (const path of [
    `/nothing?token=${owner.token}`,
    `/live?token=${owner.token}`,
    `/%?token=${owner.token}`,
  ])
    await fetch(server.url + path);
  await server.services.writeShared(({ db }) =>
    db.schema.alterTable('sessions').renameTo('lost').execute(),
  );
  expect(
    (
      await server.anyone.attempt('POST /sessions', {
        body: { code: guest.table.code },
      })
    ).status,
  ).toBe(500);
  await listen(guest).catch(() => {});

  expect(logged).toContain('"route":"/sessions"');
  for (const secret of [owner.token, guest.token, guest.table.code])
    expect(logged).not.toContain(secret);
  expect(server.printed).toHaveLength(1);
  expect(logged).not.toMatch(
    new RegExp(`\\b${server.printed[0].slice(-6)}\\b`),
  );
});
