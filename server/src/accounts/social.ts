import { newId } from '../db/columns';
import type { SharedTx } from '../db/writer';
import { userIdForEmail } from './accounts';
import type { Identity } from './providers';

/** The subject is the key. The address matters only the first time, to meet an invitation or an email account. */
export async function userIdForIdentity(
  tx: SharedTx,
  { email, ...key }: Identity,
): Promise<string> {
  const known = await tx.db
    .selectFrom('identities')
    .select('userId')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (known) return known.userId;
  const userId = email ? await userIdForEmail(tx, email) : newId();
  if (!email)
    await tx.db.insertInto('users').values({ id: userId, email }).execute();
  await tx.db
    .insertInto('identities')
    .values({ ...key, userId })
    .execute();
  return userId;
}
