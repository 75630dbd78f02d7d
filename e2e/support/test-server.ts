import { once } from 'node:events';
import { join } from 'node:path';
import { ROOT } from '../../scripts/command';
import { apiClient } from '../../server/src/testing/api-client';
import { startServerProcess } from './server-process';
import { temporaryFolder } from './temporary-folder';

const ENTRY = join(ROOT, 'dist/test-server/server-entry.js');

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The built server in a process and a data folder of its own. It keeps its port, data and clock over restarts. */
export async function startTestServer(env: NodeJS.ProcessEnv, at?: string) {
  const data = temporaryFolder();
  let offsetMs = at ? Date.parse(at) - Date.now() : 0;
  const launch = (port: number) =>
    startServerProcess([ENTRY], {
      DATA_DIR: data.path,
      OWNER_EMAILS: '*',
      CARD_GATEWAY: 'test',
      ...env,
      PORT: String(port),
      CLOCK_OFFSET_MS: String(offsetMs),
    });
  let running = await launch(0);
  const { url, port } = running;

  async function passTime(ms: number): Promise<void> {
    offsetMs += ms;
    running.child.send(offsetMs);
    await once(running.child, 'message');
  }

  return {
    url,
    port,

    anyone: apiClient(url),
    output: () => running.output(),
    codeFor: (email: string) => running.codeFor(email),
    passTime,
    /** Sets the server's clock, which runs on from there. */
    setTime: (iso: string) => passTime(Date.parse(iso) - Date.now() - offsetMs),

    kill: () => running.stop('SIGKILL'),
    /** Stops the server if it is running, and starts it again. */
    async restart(): Promise<void> {
      await running.stop();
      running = await launch(port);
    },
    async dispose(): Promise<void> {
      await running.stop('SIGKILL');
      data.remove();
    },
  };
}
