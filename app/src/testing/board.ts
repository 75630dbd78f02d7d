import { expect } from '@jest/globals';
import type { Account } from '@tableside/core/api';
import type { Role } from '@tableside/core/roles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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
  const button = await screen.findByRole('button', { name });
  await waitFor(() => expect(isGuarded(button)).toBe(false));
  fireEvent.press(button);
}

type Element = ReturnType<typeof screen.getByRole>;

export const isGuarded = (element: Element | null): boolean =>
  !!element &&
  (element.props['aria-disabled'] === true || isGuarded(element.parent));
