import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '@tableside/core/durations';
import type { Services } from './services';

const CHECK_MS = 200;

/**
 * Runs a task as each minute of the server's clock begins, until the app closes. It polls, since a
 * long timer drifts when the computer sleeps or its clock is set.
 */
export function everyMinute(
  app: FastifyInstance,
  { clock, log }: Services,
  task: (now: number, lastRunAt: number) => Promise<void>,
): void {
  let lastRunAt = clock();
  let running: Promise<void> | null = null;
  const timer = setInterval(() => {
    const now = clock();
    if (
      running ||
      Math.floor(now / MINUTE_MS) === Math.floor(lastRunAt / MINUTE_MS)
    )
      return;
    running = task(now, lastRunAt)
      .catch((error: unknown) =>
        log.error({ err: error }, 'a scheduled task failed'),
      )
      .finally(() => (running = null));
    lastRunAt = now;
  }, CHECK_MS).unref();
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
