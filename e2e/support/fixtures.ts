import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Role } from '@tableside/core/roles';
import type { ApiClient } from '../../server/src/testing/api-client';
import {
  openRestaurant,
  type TestRestaurant,
} from '../../server/src/testing/restaurant';
import { lanUrl, TABLET } from './chromium';
import { newDevice } from './devices';
import { startTcpProxy, type TcpProxy } from './tcp-proxy';
import { startTestServer, type TestServer } from './test-server';

export { expect };
export { expectAccessible } from './access';
export { PHONE, TABLET } from './chromium';

interface Options {
  /** The server's settings. An empty value unsets one. */
  serverEnv: Record<string, string>;
  /** The instant at which the server's clock starts. */
  serverTime: string | undefined;
  restaurantSettings: NonNullable<Parameters<typeof openRestaurant>[1]>;
}

interface PageOptions extends BrowserContextOptions {
  /** Sends this device's traffic through `wifi`. */
  via?: TcpProxy;
  /** Uses localhost, where the camera, wake lock and notifications exist. */
  secure?: boolean;
  token?: string;
}

interface Fixtures {
  server: TestServer;
  /** A restaurant that has been through Setup, with shortcuts for furnishing it by API. */
  restaurant: TestRestaurant;
  /** A network in front of the server that can be made to fail. */
  wifi: TcpProxy;
  /** Opens a path on a new device. */
  openPage: (path: string, options?: PageOptions) => Promise<Page>;
  /** A tablet that is signed in: as a new holder of a role, or as an API client's person. */
  staffPage: (
    who: Role | ApiClient,
    options?: PageOptions & { path?: string },
  ) => Promise<Page>;
  /** A phone that has followed the QR code of this table, or of a new one, once the app has taken over from the server's page. */
  guestPage: (table?: { code: string }, options?: PageOptions) => Promise<Page>;
}

export const test = base.extend<Options & Fixtures>({
  serverEnv: [{}, { option: true }],
  serverTime: [undefined, { option: true }],
  restaurantSettings: [{}, { option: true }],

  async server({ serverEnv, serverTime }, use, testInfo) {
    const server = await startTestServer(serverEnv, serverTime);
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.output() });
    }
    await server.dispose();
  },

  restaurant: async ({ server, restaurantSettings }, use) =>
    use(await openRestaurant(server, restaurantSettings)),

  async wifi({ server }, use) {
    const proxy = await startTcpProxy(server.port);
    await use(proxy);
    await proxy.close();
  },

  async openPage({ browser, server }, use) {
    const pages: Page[] = [];
    const crashes: string[] = [];
    await use(async (path, { via, secure, ...options } = {}) => {
      const { port } = via ?? server;
      const baseURL = secure ? `http://localhost:${port}` : lanUrl({ port });
      const page = await newDevice(browser, { baseURL, ...options });
      pages.push(page);
      page.on('pageerror', (error) =>
        crashes.push(error.stack ?? error.message),
      );
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },

  staffPage: ({ openPage, restaurant }, use) =>
    use(async (who, { path = '/app', ...options } = {}) => {
      const { token } =
        typeof who === 'string' ? await restaurant.hire(who) : who;
      return openPage(path, { viewport: TABLET, token, ...options });
    }),

  guestPage: ({ openPage, restaurant }, use) =>
    use(async (table, options) => {
      const { code } = table ?? (await restaurant.addTable());
      const page = await openPage(`/t/${code}`, { hasTouch: true, ...options });
      await page.locator('#first-screen').waitFor({ state: 'detached' });
      return page;
    }),
});
