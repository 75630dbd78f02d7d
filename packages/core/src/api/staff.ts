import { z } from 'zod';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { Email, Instant } from './fields';

/** One role held by one person. */
export const Staff = z.object({
  id: z.string(),
  userId: z.string(),
  restaurantId: z.string(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  active: z.boolean(),
  accepted: z.boolean(),
});
export type Staff = z.infer<typeof Staff>;

export const StaffInput = z.object({ email: Email, role: z.enum(ROLES) });

export const PositionInput = z.object({
  roles: z.array(z.enum(ROLES)).min(1, 'Choose at least one role.'),
  active: z.boolean(),
});
export type PositionInput = z.infer<typeof PositionInput>;

export const staffEndpoints = endpoints({
  'GET /staff': {
    summary: 'Everyone who holds a role',
    allow: ['admin'],
    reply: z.array(Staff),
  },
  'POST /staff': {
    summary: 'Give an email address a role',
    allow: ['admin'],
    body: StaffInput,
    reply: Staff,
    status: 201,
  },
  'PUT /staff/:userId': {
    summary:
      "Set a person's roles, or deactivate them, which ends their tokens",
    allow: ['admin'],
    body: PositionInput,
  },
  'POST /staff/:userId/device-link': {
    summary:
      'Make a one-time code that signs a device in as this person. Only where no mail is set up',
    allow: ['admin'],
    reply: z.object({ code: z.string(), expiresAt: Instant }),
    status: 201,
  },
});
