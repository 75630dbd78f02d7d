import type { Account, Membership, SignedIn } from '@tableside/core/api';
import { DAY_MS } from '@tableside/core/local-time';
import { homeRole } from '@tableside/core/roles';
import type { Config } from '../config';
import { newId } from '../db/columns';
import type { Db } from '../db/schema';
import type { SharedTx } from '../db/writer';
import { issueToken } from './tokens';

const TOKEN_LIFETIME_MS = 30 * DAY_MS;

export async function userIdForEmail(
  tx: SharedTx,
  email: string,
): Promise<string> {
  await tx.db
    .insertInto('users')
    .values({ id: newId(), email, createdAt: tx.now })
    .onConflict((on) => on.doNothing())
    .execute();
  const user = await tx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return user.id;
}

/** A new install that names no owners belongs to whoever can read its console. */
export async function isUnclaimed(db: Db, config: Config): Promise<boolean> {
  return (
    !config.OWNER_EMAILS &&
    !(await db
      .selectFrom('restaurants')
      .select('id')
      .limit(1)
      .executeTakeFirst())
  );
}

/** Oldest first, so that a later invitation never becomes the default. */
export async function membershipsOf(
  db: Db,
  userId: string,
): Promise<Membership[]> {
  const held = await db
    .selectFrom('staff')
    .innerJoin('restaurants', 'restaurants.id', 'staff.restaurantId')
    .select([
      'restaurantId',
      'restaurants.name as restaurantName',
      'role',
      'accepted',
    ])
    .where((eb) => eb.and({ userId, active: 1 }))
    .orderBy('staff.id')
    .execute();
  const memberships = new Map<string, Membership>();
  for (const { restaurantId, restaurantName, role, accepted } of held) {
    const roles = [...(memberships.get(restaurantId)?.roles ?? []), role];
    memberships.set(restaurantId, {
      restaurantId,
      restaurantName,
      roles,
      accepted: accepted === 1,
    });
  }
  return [...memberships.values()];
}

export async function describeAccount(
  db: Db,
  config: Config,
  { userId, restaurantId }: Pick<Account, 'userId' | 'restaurantId'>,
): Promise<Account> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const memberships = await membershipsOf(db, userId);
  const roles =
    memberships.find((membership) => membership.restaurantId === restaurantId)
      ?.roles ?? [];
  const isOwner = config.OWNER_EMAILS?.some(
    (owner) => owner === '*' || owner === email,
  );
  const canCreateRestaurant = isOwner ?? (await isUnclaimed(db, config));
  return {
    userId,
    email,
    restaurantId,
    role: homeRole(roles),
    roles,
    memberships,
    canCreateRestaurant,
  };
}

export async function signIn(
  tx: SharedTx,
  config: Config,
  userId: string,
): Promise<SignedIn> {
  const home = (await membershipsOf(tx.db, userId)).find(
    (membership) => membership.accepted,
  );
  const holder = { userId, restaurantId: home?.restaurantId ?? null };
  const token = await issueToken(tx, holder, TOKEN_LIFETIME_MS);
  return { token, ...(await describeAccount(tx.db, config, holder)) };
}
