import { z } from 'zod';
import { FLOOR } from '../roles';
import { endpoints } from './endpoint';
import { Id, Instant } from './fields';
import { Restaurant } from './restaurant';

export const Session = z.object({
  id: z.string(),
  tableId: z.string(),
  tableLabel: z.string(),
  lang: z.string(),
  status: z.enum(['open', 'billRequested', 'paid', 'closed']),
  openedAt: Instant,
  /** Rises with every change, so that a late reply can be told from newer state. */
  rev: z.number(),
});
export type Session = z.infer<typeof Session>;

/** What staff see of a Session; guests learn nothing of one another. */
export const LiveSession = Session.extend({
  guestUserId: z.string().nullable(),
  phones: z.array(z.object({ id: z.string(), joinedAt: Instant })),
  subtotalMinor: z.number(),
});
export type LiveSession = z.infer<typeof LiveSession>;

export const sessionEndpoints = endpoints({
  'POST /sessions': {
    summary: 'Join a table by its code, opening a Session if it has none',
    allow: ['anyone'],
    body: z.object({
      code: z.string().max(40),
      lang: z.string().max(200).optional(),
    }),
    reply: z.object({
      token: z.string(),
      session: Session,
      restaurant: Restaurant,
    }),
    status: 201,
  },
  'GET /sessions/current': {
    summary: "The guest's own Session",
    allow: ['guest', 'pastGuest'],
    reply: Session,
  },
  'GET /sessions': {
    summary: 'Sessions that are not closed, oldest first',
    allow: FLOOR,
    reply: z.array(LiveSession),
  },
  'POST /tables/:id/session': {
    summary: "A table's Session, opened if it has none",
    allow: ['waiter', 'manager'],
    reply: Session,
  },
  'POST /sessions/:id/move': {
    summary: 'Move a Session to a free table; its tickets follow',
    allow: FLOOR,
    body: z.object({ tableId: Id }),
    reply: Session,
  },
  'POST /sessions/:id/reopen': {
    summary: 'Let a table order again after it asked for the bill',
    allow: FLOOR,
    reply: Session,
  },
  'POST /sessions/:id/close': {
    summary: 'Close a paid Session and free its table',
    allow: ['cashier', 'manager'],
    reply: Session,
  },
  'DELETE /sessions/:id/phones/:phoneId': {
    summary: 'Remove a phone from a Session',
    allow: FLOOR,
  },
});
