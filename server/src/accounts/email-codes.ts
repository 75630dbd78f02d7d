import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@tableside/core/durations';
import type { SharedTx } from '../db/writer';
import {
  assertAttemptsLeft,
  countAttempt,
  type AttemptLimit,
} from './attempts';
import { hashSecret } from './tokens';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

const codeLimit = (key: string, most: number): AttemptLimit => ({
  key,
  most,
  windowMs: CODE_LIFETIME_MS,
  message: 'Too many codes were asked for. Try again in a few minutes.',
});

const failureLimit = (email: string): AttemptLimit => ({
  key: `wrong-code:${email}`,
  most: 5,
  windowMs: 15 * MINUTE_MS,
  // So that the count cannot lapse during a code's life and give it more tries.
  slides: true,
  message: 'Too many wrong codes. Try again in 15 minutes.',
});

const hashCode = (email: string, code: string): string =>
  hashSecret(`${email}:${code}`);

/** A new code for the address, which replaces any earlier one. */
export async function issueCode(
  tx: SharedTx,
  email: string,
  ipAddress: string,
): Promise<string> {
  for (const limit of [
    codeLimit(`code-to:${email}`, 5),
    codeLimit(`code-from:${ipAddress}`, 100),
  ]) {
    await assertAttemptsLeft(tx, limit);
    await countAttempt(tx, limit);
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const stored = {
    hash: hashCode(email, code),
    expiresAt: tx.now + CODE_LIFETIME_MS,
  };
  await tx.db
    .insertInto('sign_in_codes')
    .values({ email, ...stored })
    .onConflict((on) => on.column('email').doUpdateSet(stored))
    .execute();
  return code;
}

/** Returns false rather than throwing, so that the count of failures is committed. */
export async function redeemCode(
  tx: SharedTx,
  email: string,
  code: string,
): Promise<boolean> {
  const failures = failureLimit(email);
  await assertAttemptsLeft(tx, failures);
  const redeemed = await tx.db
    .deleteFrom('sign_in_codes')
    .where((eb) => eb.and({ email, hash: hashCode(email, code) }))
    .where('expiresAt', '>', tx.now)
    .returning('email')
    .executeTakeFirst();
  if (!redeemed) await countAttempt(tx, failures);
  return redeemed !== undefined;
}
