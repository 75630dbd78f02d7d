import type { Staff } from '@tableside/core/api';
import { ROLES, type Role } from '@tableside/core/roles';

export interface Person extends Pick<Staff, 'userId' | 'active' | 'accepted'> {
  name: string;
  roles: Role[];
}

/** The server lists each role on its own; a deactivated person keeps theirs for their return. */
export function peopleOf(staff: readonly Staff[]): Person[] {
  const firstRows = staff.filter(
    (row, at) => staff.findIndex(({ userId }) => userId === row.userId) === at,
  );
  return firstRows.map(({ userId, email }) => {
    const all = staff.filter((row) => row.userId === userId);
    const active = all.some((row) => row.active);
    const held = all.filter((row) => row.active === active);
    return {
      userId,
      name: email ?? 'Social account',
      roles: ROLES.filter((role) => held.some((row) => row.role === role)),
      active,
      accepted: held.every((row) => row.accepted),
    };
  });
}
