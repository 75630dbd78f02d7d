import { z } from 'zod';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { Id, Instant, requiredText } from './fields';

export const Alert = z.object({
  id: z.string(),
  restaurantId: z.string(),
  targetRole: z.enum(ROLES),
  kind: z.enum(['orderPlaced', 'foodReady', 'billRequested', 'waiterCalled']),
  /** The Order's or the Request's id. */
  refId: z.string(),
  tableLabel: z.string(),
  orderNumber: z.number().nullable(),
  createdAt: Instant,
  /** User ids. */
  readBy: z.array(z.string()),
});
export type Alert = z.infer<typeof Alert>;

export const alertEndpoints = endpoints({
  'GET /alerts': {
    summary: "The latest 100 alerts for the caller's roles, newest first",
    allow: ROLES,
    reply: z.array(Alert),
  },
  'POST /alerts/read': {
    summary: 'Mark alerts as read',
    allow: ROLES,
    body: z.object({ ids: z.array(Id).min(1).max(100) }),
  },
  'POST /push-tokens': {
    summary: 'Register a device with the push gateway',
    allow: ROLES,
    body: z.object({ token: requiredText(4096) }),
  },
});
