import type { Account } from '@tableside/core/api';
import type { Role } from '@tableside/core/roles';
import { fireEvent, screen } from '@testing-library/react-native';

export const accountOf = (role: Role): Account => ({
  userId: `${role}-${Math.random()}`,
  email: null,
  restaurantId: 'r1',
  role,
  roles: [role],
  memberships: [],
  canCreateRestaurant: false,
});

/** Presses a button once it has stood still for long enough to take a tap. */
export async function pressSteady(name: string): Promise<void> {
  const query = { name, disabled: false };
  fireEvent.press(
    await screen.findByRole('button', query, { timeout: 10_000 }),
  );
}
