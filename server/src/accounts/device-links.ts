import type { SignedIn } from '@tableside/core/api';
import { MINUTE_MS } from '@tableside/core/durations';
import type { Config } from '../config';
import { toIso } from '../db/columns';
import type { SharedTx, Tx } from '../db/writer';
import { conflict, unauthorised } from '../http/api-error';
import { signInAs } from './accounts';
import { rolesHeldBy } from './staff';
import { hashSecret, newSecret } from './tokens';

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

export async function createDeviceLink(
  tx: Tx,
  config: Config,
  userId: string,
): Promise<{ code: string; expiresAt: string }> {
  const held = await rolesHeldBy(tx, userId);
  if (config.SMTP_URL)
    throw conflict(
      'mail_is_set_up',
      'This server sends mail, so people sign in with their own address.',
    );
  if (!held.some(({ active, accepted }) => active && accepted)) {
    throw conflict(
      'not_a_member',
      'This person is deactivated, or has yet to accept the invitation.',
    );
  }
  const [code, expiresAt] = [newSecret(), tx.now + LINK_LIFETIME_MS];
  await tx.db
    .insertInto('device_links')
    .values({
      hash: hashSecret(code),
      userId,
      restaurantId: tx.restaurantId,
      expiresAt,
    })
    .execute();
  return { code, expiresAt: toIso(expiresAt) };
}

export async function redeemDeviceLink(
  tx: SharedTx,
  config: Config,
  code: string,
): Promise<SignedIn> {
  const link = await tx.db
    .deleteFrom('device_links')
    .where('hash', '=', hashSecret(code))
    .where('expiresAt', '>', tx.now)
    .returning(['userId', 'restaurantId'])
    .executeTakeFirst();
  if (!link)
    throw unauthorised(
      'This link has been used or has expired. Ask the admin for a new one.',
    );
  return signInAs(tx, config, { ...link, pinned: true });
}
