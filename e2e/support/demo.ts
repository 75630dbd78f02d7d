import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Role } from '@tableside/core/roles';
import { apiClient } from '../../server/src/testing/api-client';
import { lanUrl } from './chromium';
import { newDevice } from './devices';
import { BUILT_COMMAND, startServerProcess } from './server-process';
import { temporaryFolder } from './temporary-folder';

/** Someone with a role, a guest at the demo's table, or a person who has not signed in. */
export type Viewer = Role | 'guest' | 'visitor';

/** `tableside demo` in the given folder, or afresh in a temporary one. */
export async function startDemo(dir?: string) {
  const data = dir ? { path: dir, remove() {} } : temporaryFolder();
  const server = await startServerProcess(
    [BUILT_COMMAND, 'demo', '--dir', data.path],
    { TZ: process.env.TZ },
  );
  const anyone = apiClient(server.url);
  const tableCode = (await anyone.call('GET /server-info')).demo?.tableCode;

  async function signInAs(role: Role) {
    const { token } = await anyone.call('POST /demo/sign-in', {
      body: { role },
    });
    return apiClient(server.url, token);
  }

  return {
    signInAs,
    /** Opens the viewer's home on a new device. */
    async open(
      browser: Browser,
      viewer: Viewer,
      options?: BrowserContextOptions,
    ): Promise<Page> {
      const isStaff = viewer !== 'guest' && viewer !== 'visitor';
      const token = isStaff ? (await signInAs(viewer)).token : undefined;
      const page = await newDevice(browser, {
        baseURL: lanUrl(server),
        token,
        ...options,
      });
      page.on('pageerror', (error) => console.error(error));
      await page.goto(
        isStaff ? '/app' : viewer === 'guest' ? `/t/${tableCode}` : '/',
      );
      return page;
    },
    async stop(): Promise<void> {
      await server.stop();
      data.remove();
    },
  };
}
