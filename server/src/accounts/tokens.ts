import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@tableside/core/durations';
import { newId, toFlag } from '../db/columns';
import type { SharedTx, Tx } from '../db/writer';
import type { AccountCaller } from './callers';

const ACCOUNT_LIFETIME_MS = 30 * DAY_MS;
const PHONE_LIFETIME_MS = DAY_MS;

export const hashSecret = (secret: string): string =>
  hash('sha256', secret, 'base64url');

export const newSecret = (): string => randomBytes(32).toString('base64url');

type Holder =
  | { userId: string; restaurantId: string | null; pinned?: boolean }
  | { sessionId: string; restaurantId: string; pinned?: never };

/** Only its hash is stored, so this is the one time that the token can be read. */
export async function issueToken(
  tx: SharedTx,
  { pinned = false, ...holder }: Holder,
): Promise<string> {
  const token = newSecret();
  await tx.db
    .insertInto('tokens')
    .values({
      id: newId(),
      hash: hashSecret(token),
      ...holder,
      pinned: toFlag(pinned),
      createdAt: tx.now,
      expiresAt:
        tx.now + ('userId' in holder ? ACCOUNT_LIFETIME_MS : PHONE_LIFETIME_MS),
    })
    .execute();
  return token;
}

export const isDueForRenewal = (
  { expiresAt }: AccountCaller,
  now: number,
): boolean => expiresAt - now < ACCOUNT_LIFETIME_MS - DAY_MS;

/** A token in use is kept alive, so that a kitchen's tablet is never signed out during service. */
export async function renewToken(
  tx: SharedTx,
  { tokenId }: AccountCaller,
): Promise<void> {
  await tx.db
    .updateTable('tokens')
    .set({ expiresAt: tx.now + ACCOUNT_LIFETIME_MS })
    .where('id', '=', tokenId)
    .where('expiresAt', '>', tx.now)
    .execute();
  tx.emit({ kind: 'access', by: 'tokenId', id: tokenId });
}

export async function makeTokenActFor(tx: Tx, tokenId: string): Promise<void> {
  await tx.db
    .updateTable('tokens')
    .set({ restaurantId: tx.restaurantId })
    .where('id', '=', tokenId)
    .execute();
  tx.emit({ kind: 'access', by: 'tokenId', id: tokenId });
}

export async function endToken(tx: SharedTx, tokenId: string): Promise<void> {
  await tx.db
    .updateTable('tokens')
    .set({ expiresAt: 0 })
    .where('id', '=', tokenId)
    .execute();
  tx.emit({ kind: 'access', by: 'tokenId', id: tokenId });
}

/** Forgets what has expired, with the idempotent answers that only those tokens could ask for. */
export async function sweepExpired({ db, now }: SharedTx): Promise<void> {
  // A phone that joins its Session again may still have a send to settle.
  const spent = db
    .selectFrom('tokens')
    .leftJoin('sessions', 'sessions.id', 'tokens.sessionId')
    .select('tokens.id')
    .where('expiresAt', '<=', now)
    .where((eb) =>
      eb.or([eb('status', 'is', null), eb('status', '=', 'closed')]),
    );
  await db.deleteFrom('answers').where('tokenId', 'in', spent).execute();
  await db.deleteFrom('tokens').where('id', 'in', spent).execute();
  for (const table of ['sign_in_codes', 'device_links', 'attempts'] as const)
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
}
