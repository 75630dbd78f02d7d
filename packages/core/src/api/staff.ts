import { z } from 'zod';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { Email } from './fields';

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
});
