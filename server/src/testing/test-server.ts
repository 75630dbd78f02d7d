import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { createRecordingGateway } from '../alerts/push-gateway';
import { buildApp } from '../app';
import { IN_MEMORY, readConfig } from '../config';
import { openServices, type Surroundings } from '../services';
import type { SystemOptions } from '../system/register';
import { apiClient } from './api-client';
import { openRestaurant } from './restaurant';

/** Settings for an empty database: on the PostgreSQL in `TEST_DATABASE_URL` if set, else in memory. */
export async function emptyDatabase(
  postgres = process.env.TEST_DATABASE_URL,
): Promise<{ DATABASE_URL: string } | { DATA_DIR: string }> {
  if (!postgres) return { DATA_DIR: IN_MEMORY };
  const url = new URL(postgres);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(postgres);
  await admin.connect();
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return { DATABASE_URL: url.href };
}

/** The real server on a loopback port, closed when the test ends. Anyone may create a restaurant on it. */
export async function startServer(
  env: Record<string, string> = {},
  overrides: Partial<Surroundings> = {},
  options: SystemOptions = {},
) {
  const database =
    env.DATA_DIR || env.DATABASE_URL ? {} : await emptyDatabase();
  const printed: string[] = [];
  const push = createRecordingGateway();
  let clockOffset = 0;
  const services = await openServices(
    readConfig({ OWNER_EMAILS: '*', LOG_LEVEL: 'error', ...database, ...env }),
    {
      clock: () => Date.now() + clockOffset,
      print: (line) => printed.push(line),
      push,
      ...overrides,
    },
  );
  const app = await buildApp(services, options);
  const url = await app.listen({
    port: Number(env.PORT ?? 0),
    host: '127.0.0.1',
  });
  onTestFinished(() => app.close());

  return {
    url,
    app,
    services,
    printed,
    push,
    anyone: apiClient(url),
    codeFor: (email: string) =>
      printed
        .findLast((line) => line.startsWith(`Sign-in code for ${email}: `))
        ?.slice(-6) ?? '',
    /** Sets the server's clock, which runs on from there. */
    setTime(iso: string): void {
      clockOffset = Date.parse(iso) - Date.now();
    },
    passTime(ms: number): void {
      clockOffset += ms;
    },
  };
}

/** A server with one restaurant on it. `at` sets the clock first, so that no token expires by the jump. */
export async function startRestaurant({
  at,
  env,
  ...settings
}: Parameters<typeof openRestaurant>[1] & {
  at?: string;
  env?: Record<string, string>;
} = {}) {
  const server = await startServer(env);
  if (at) server.setTime(at);
  return { server, ...(await openRestaurant(server, settings)) };
}
