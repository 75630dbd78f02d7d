import type { Staff } from '@tableside/core/api';
import type { Role } from '@tableside/core/roles';
import { newId, toFlag } from '../db/columns';
import type { Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { topicChanged } from '../live/announce';
import { membershipsOf, userIdForEmail } from './accounts';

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
  const state = { active: toFlag(true), accepted: toFlag(accepted) };
  const { id } = await tx.db
    .insertInto('staff')
    .values({
      id: newId(),
      userId,
      restaurantId: tx.restaurantId,
      role,
      ...state,
      createdAt: tx.now,
    })
    .onConflict((on) =>
      on.columns(['userId', 'restaurantId', 'role']).doUpdateSet(state),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.emit({ kind: 'access', by: 'userId', id: userId });
  topicChanged(tx, 'staff');
  return id;
}

/** Someone who already works at another restaurant holds the role only once they accept it. */
export async function invite(
  tx: Tx,
  email: string,
  role: Role,
): Promise<Staff> {
  const { restaurantId } = tx;
  const userId = await userIdForEmail(tx, email);
  const workplaces = (await membershipsOf(tx.db, userId)).filter(
    (membership) => membership.accepted,
  );
  const accepted =
    workplaces.length === 0 ||
    workplaces.some((workplace) => workplace.restaurantId === restaurantId);
  const id = await grantRole(tx, userId, role, accepted);
  return { id, userId, restaurantId, email, role, active: true, accepted };
}
