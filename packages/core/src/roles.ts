/** In order of precedence: a person's home is that of the first role they hold. */
export const ROLES = [
  'admin',
  'manager',
  'chef',
  'waiter',
  'cashier',
  'backoffice',
] as const;
export type Role = (typeof ROLES)[number];

/** Those who look after the tables. */
export const FLOOR = ['waiter', 'cashier', 'manager'] as const;

export function homeRole(held: readonly Role[]): Role | null {
  return ROLES.find((role) => held.includes(role)) ?? null;
}

export function holdsAny(
  held: readonly Role[],
  wanted: readonly string[],
): boolean {
  return held.some((role) => wanted.includes(role));
}
