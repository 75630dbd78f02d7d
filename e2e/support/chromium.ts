import type { LaunchOptions } from '@playwright/test';
import { findProgram } from '../../scripts/find-program';

const LAN_HOST = 'tableside.test';

/** Reaches loopback, but is to the browser what a restaurant's own network is: plain http, not a secure context. */
export const lanUrl = ({ port }: { port: number }) =>
  `http://${LAN_HOST}:${port}`;

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1280, height: 800 };

export const launchOptions: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    findProgram(['chromium', 'chromium-browser', 'google-chrome'], 'chromium'),
  args: [
    // No other name resolves, so a page that loads anything from elsewhere fails its test.
    `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1, MAP localhost 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
    '--no-proxy-server',
    '--disable-quic',
  ],
};
