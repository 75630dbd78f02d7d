import type { Account, Membership, SignedIn } from '@tableside/core/api';
import { homeRole } from '@tableside/core/roles';
import type { Config } from '../config';
import { newId } from '../db/columns';
import type { Db } from '../db/schema';
import type { SharedTx } from '../db/writer';
import { issueToken } from './tokens';

export async function userIdForEmail(
  tx: SharedTx,
  email: string,
): Promise<string> {
  await tx.db
    .insertInto('users')
    .values({ id: newId(), email })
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
    .orderBy('joinedAt')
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

interface Holder extends Pick<Account, 'userId' | 'restaurantId'> {
  /** Signed in by an admin's device link, which proves nothing about the person. */
  pinned?: boolean;
}

export async function describeAccount(
  db: Db,
  config: Config,
  { userId, restaurantId, pinned }: Holder,
): Promise<Account> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const isCurrent = (membership: Membership) =>
    membership.restaurantId === restaurantId;
  const memberships = (await membershipsOf(db, userId)).filter(
    (membership) => !pinned || isCurrent(membership),
  );
  const roles = memberships.find(isCurrent)?.roles ?? [];
  const isOwner = config.OWNER_EMAILS?.some(
    (owner) => owner === '*' || owner === email,
  );
  const canCreateRestaurant =
    !pinned && (isOwner ?? (await isUnclaimed(db, config)));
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

export async function signInAs(
  tx: SharedTx,
  config: Config,
  holder: Holder,
): Promise<SignedIn> {
  const token = await issueToken(tx, holder);
  return { token, ...(await describeAccount(tx.db, config, holder)) };
}

/** Signs a person in at their first restaurant. */
export async function signIn(
  tx: SharedTx,
  config: Config,
  userId: string,
): Promise<SignedIn> {
  const home = (await membershipsOf(tx.db, userId)).find(
    (membership) => membership.accepted,
  );
  return signInAs(tx, config, {
    userId,
    restaurantId: home?.restaurantId ?? null,
  });
}
