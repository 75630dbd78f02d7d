import type { Role } from '@tableside/core/roles';

export const ROLE_NAMES: Record<Role, string> = {
  admin: 'Admin',
  manager: 'Manager',
  chef: 'Chef',
  waiter: 'Waiter',
  cashier: 'Cashier',
  backoffice: 'Back office',
};

export const roleList = (roles: readonly Role[]): string =>
  roles.map((role) => ROLE_NAMES[role]).join(', ');
