import type { PositionInput, Staff } from '@tableside/core/api';
import type { Role } from '@tableside/core/roles';
import { newId, toFlag } from '../db/columns';
import type { Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { conflict, notFound } from '../http/api-error';
import { topicChanged } from '../live/announce';
import { membershipsOf, userIdForEmail } from './accounts';
import type { AccountCaller } from './callers';
import { makeTokenActFor } from './tokens';

export async function listStaff({ db, restaurantId }: Scope): Promise<Staff[]> {
  const rows = await db
    .selectFrom('staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .selectAll('staff')
    .select('users.email')
    .where('restaurantId', '=', restaurantId)
    .orderBy('staff.id')
    .execute();
  return rows.map((row) => ({
    ...row,
    active: row.active === 1,
    accepted: row.accepted === 1,
  }));
}

export async function grantRole(
  tx: Tx,
  userId: string,
  role: Role,
  accepted: boolean,
): Promise<string> {
  const membership = { userId, restaurantId: tx.restaurantId };
  const earlier = await tx.db
    .selectFrom('staff')
    .select('joinedAt')
    .where((eb) => eb.and({ ...membership, active: 1 }))
    .executeTakeFirst();
  const state = {
    active: toFlag(true),
    accepted: toFlag(accepted),
    joinedAt: earlier?.joinedAt ?? tx.now,
  };
  // A person accepts a restaurant, not a role, so their other rows must agree.
  await tx.db
    .updateTable('staff')
    .set({ accepted: state.accepted })
    .where((eb) => eb.and(membership))
    .execute();
  const { id } = await tx.db
    .insertInto('staff')
    .values({ id: newId(), ...membership, role, ...state })
    .onConflict((on) =>
      on.columns(['userId', 'restaurantId', 'role']).doUpdateSet(state),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.emit({ kind: 'access', by: 'userId', id: userId });
  topicChanged(tx, 'staff');
  return id;
}

/** Someone who already works at another restaurant holds a role here only once they accept it. */
async function joinsAtOnce(tx: Tx, userId: string): Promise<boolean> {
  const workplaces = (await membershipsOf(tx.db, userId)).filter(
    (membership) => membership.accepted,
  );
  return (
    workplaces.length === 0 ||
    workplaces.some((workplace) => workplace.restaurantId === tx.restaurantId)
  );
}

export async function invite(
  tx: Tx,
  email: string,
  role: Role,
): Promise<Staff> {
  const userId = await userIdForEmail(tx, email);
  const accepted = await joinsAtOnce(tx, userId);
  const id = await grantRole(tx, userId, role, accepted);
  return {
    id,
    userId,
    restaurantId: tx.restaurantId,
    email,
    role,
    active: true,
    accepted,
  };
}

export async function rolesHeldBy(tx: Tx, userId: string): Promise<Staff[]> {
  const held = (await listStaff(tx)).filter((staff) => staff.userId === userId);
  if (held.length === 0) throw notFound('member of staff');
  return held;
}

export async function setPosition(
  tx: Tx,
  userId: string,
  { roles, active }: PositionInput,
): Promise<void> {
  const person = { userId, restaurantId: tx.restaurantId };
  await rolesHeldBy(tx, userId);
  const accepted = await joinsAtOnce(tx, userId);
  for (const role of roles) await grantRole(tx, userId, role, accepted);
  await tx.db
    .deleteFrom('staff')
    .where((eb) => eb.and(person))
    .where('role', 'not in', roles)
    .execute();
  if (!active) {
    await tx.db
      .updateTable('staff')
      .set({ active: 0 })
      .where((eb) => eb.and(person))
      .execute();
    // Ended for good, so that bringing the person back does not revive a lost phone.
    for (const table of ['tokens', 'device_links'] as const) {
      await tx.db
        .updateTable(table)
        .set({ expiresAt: 0 })
        .where((eb) => eb.and(person))
        .execute();
    }
  }
  if (
    !(await listStaff(tx)).some(
      (staff) => staff.role === 'admin' && staff.active && staff.accepted,
    )
  ) {
    throw conflict(
      'last_admin',
      'A restaurant needs an admin. Make someone else an admin first.',
    );
  }
}

/** Makes the token act for the restaurant, which accepts its invitation if that is still open. */
export async function switchTo(
  tx: Tx,
  { userId, tokenId }: AccountCaller,
): Promise<void> {
  const { restaurantId } = tx;
  const memberships = await membershipsOf(tx.db, userId);
  if (
    !memberships.some((membership) => membership.restaurantId === restaurantId)
  )
    throw notFound('restaurant');
  await tx.db
    .updateTable('staff')
    .set({ accepted: 1, joinedAt: tx.now })
    .where((eb) => eb.and({ userId, restaurantId, accepted: 0 }))
    .execute();
  await makeTokenActFor(tx, tokenId);
  topicChanged(tx, 'staff');
}

export async function declineInvitation(tx: Tx, userId: string): Promise<void> {
  const declined = await tx.db
    .deleteFrom('staff')
    .where((eb) =>
      eb.and({ userId, restaurantId: tx.restaurantId, accepted: 0 }),
    )
    .returning('id')
    .execute();
  if (declined.length === 0) throw notFound('invitation');
  topicChanged(tx, 'staff');
}
