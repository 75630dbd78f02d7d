import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { PHONE } from './chromium';

export interface DeviceOptions extends BrowserContextOptions {
  baseURL: string;
  /** Starts signed in with this staff token. */
  token?: string;
}

/** A page with storage of its own, as on another phone or tablet. */
export async function newDevice(
  browser: Browser,
  { token, ...options }: DeviceOptions,
): Promise<Page> {
  const account = {
    name: 'tableside.account',
    value: JSON.stringify({ token, cacheId: 'test' }),
  };
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    // `page.route` cannot see through a service worker.
    serviceWorkers: 'block',
    storageState: {
      cookies: [],
      origins: token
        ? [{ origin: options.baseURL, localStorage: [account] }]
        : [],
    },
    ...options,
  });
  return context.newPage();
}
