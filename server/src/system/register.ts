import type { FastifyInstance } from 'fastify';
import { createRouter } from '../http/router';
import type { Services } from '../services';

export interface SystemOptions {
  /** The exported web app. Without it only the API is served. */
  webDir?: string;
}

/** Runs before the domains' routes are added, so hooks added here cover them all. */
export async function registerSystem(
  app: FastifyInstance,
  { db }: Services,
  _options: SystemOptions,
): Promise<void> {
  createRouter(app)('GET /health', async () => {
    await db.selectFrom('schema_version').select('version').execute();
    return { status: 'ok' as const };
  });
}
