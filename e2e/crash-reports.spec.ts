import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../scripts/free-port';
import { sendButton } from './support/cart';
import { expect, test as base } from './support/fixtures';
import { press } from './support/steps';

const test = base.extend({
  /** Stands in for Sentry. */
  async sink({ browserName: _ }, use) {
    const events = [];
    const http = createServer(async (request, response) => {
      events.push(await text(request));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await use({
      events,
      http,
      dsn: `http://key@127.0.0.1:${await listenOnLoopback(http)}/1`,
    });
    http.close();
  },
  serverEnv: ({ sink }, use) => use({ SENTRY_DSN: sink.dsn }),
});

test('crash reports hold no token, table code or note, and an unreachable Sentry goes unnoticed', async ({
  sink,
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const table = await restaurant.addTable();
  const page = await guestPage(table);
  await press(page, 'Add Soup');
  const { token } = await page.evaluate(() =>
    JSON.parse(localStorage['tableside.visit']),
  );
  const crash = () =>
    page.evaluate(
      (message) =>
        void globalThis.onerror?.(message, '', 1, 1, new Error(message)),
      `Broke at /t/${table.code} with ${token} on "no onions" ${Math.random()}`,
    );

  await expect
    .poll(() => crash().then(() => sink.events.join()))
    .toContain('Broke at');
  for (const secret of [token, table.code, 'no onions'])
    expect(sink.events.join()).not.toContain(secret);

  sink.http.close().closeAllConnections();
  await crash();
  await press(page, /^View cart/);
  await expect(sendButton(page)).toBeVisible();
});
