import type { SharedTx } from '../db/writer';
import { tooOften } from '../http/api-error';

/** A limit kept in the database, so that it holds across processes and restarts. */
export interface AttemptLimit {
  key: string;
  most: number;
  windowMs: number;
  /** Each attempt starts the window again. */
  slides?: true;
  message: string;
}

function current(tx: SharedTx, key: string) {
  return tx.db
    .selectFrom('attempts')
    .selectAll()
    .where('key', '=', key)
    .where('expiresAt', '>', tx.now)
    .executeTakeFirst();
}

export async function assertAttemptsLeft(
  tx: SharedTx,
  { key, most, message }: AttemptLimit,
): Promise<void> {
  const used = await current(tx, key);
  if (used && used.count >= most)
    throw tooOften(message, used.expiresAt - tx.now);
}

export async function countAttempt(
  tx: SharedTx,
  { key, windowMs, slides }: AttemptLimit,
): Promise<void> {
  const used = await current(tx, key);
  const next = {
    count: (used?.count ?? 0) + 1,
    expiresAt: used && !slides ? used.expiresAt : tx.now + windowMs,
  };
  await tx.db
    .insertInto('attempts')
    .values({ key, ...next })
    .onConflict((on) => on.column('key').doUpdateSet(next))
    .execute();
}
