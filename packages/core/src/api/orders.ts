import { z } from 'zod';
import { ITEM_STATUSES } from '../item-status';
import { LIMITS } from '../limits';
import { EXCLUSION_REASONS } from '../order-line';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { Allergens, distinct, Id, Instant, text, Texts } from './fields';

/** Carries its order's number, table and allergies, so that one frame is enough to draw a ticket. */
export const OrderItem = z.object({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.number(),
  position: z.number(),
  sessionId: z.string(),
  tableLabel: z.string(),
  sentAt: Instant,
  allergies: Allergens,
  dishId: z.string(),
  /** In the restaurant's default language; `names` holds the translations. */
  name: z.string(),
  names: Texts,
  qty: z.number(),
  choiceIds: z.array(z.string()),
  choices: z.array(
    z.object({ id: z.string(), name: z.string(), names: Texts }),
  ),
  note: z.string(),
  unitPriceMinor: z.number(),
  avgCookMin: z.number().nullable(),
  station: z.string().nullable(),
  status: z.enum(ITEM_STATUSES),
  statusAt: Instant,
  startedAt: Instant.nullable(),
  /** Queued, or cancelled and not yet dismissed by the kitchen. */
  onBoard: z.boolean(),
  /** Rises with every change, so that a late reply can be told from newer state. */
  rev: z.number(),
});
export type OrderItem = z.infer<typeof OrderItem>;

export const Order = z.object({
  id: z.string(),
  sessionId: z.string(),
  /** Starts again at 1 each trading day. */
  number: z.number(),
  placedBy: z.string(),
  sentAt: Instant,
  items: z.array(OrderItem),
});
export type Order = z.infer<typeof Order>;

export const ExcludedLine = z.object({
  index: z.number(),
  reason: z.enum(EXCLUSION_REASONS),
});
export type ExcludedLine = z.infer<typeof ExcludedLine>;

/** What became of a send. A 409 with the code `lines_excluded` carries the same two fields. */
export const SendOutcome = z.object({
  order: Order.nullable(),
  excluded: z.array(ExcludedLine),
});
export type SendOutcome = z.infer<typeof SendOutcome>;

const OrderLine = z.object({
  dishId: Id,
  qty: z
    .int()
    .min(1)
    .max(LIMITS.lineQty, `Order at most ${LIMITS.lineQty} on one line.`),
  choiceIds: z
    .array(Id)
    .max(LIMITS.optionGroups * LIMITS.choices)
    .default([]),
  note: text(LIMITS.noteLength).default(''),
  /** The price that the guest saw: compared, never trusted. */
  unitPriceMinor: z.int().optional(),
});
export type OrderLine = z.infer<typeof OrderLine>;

export const OrderInput = z.object({
  sessionId: Id.optional(),
  lines: z
    .array(OrderLine)
    .min(1, 'An order needs a line.')
    .max(
      LIMITS.orderLines,
      `An order holds at most ${LIMITS.orderLines} lines.`,
    ),
  allergies: Allergens.overwrite(distinct).default([]),
});
export type OrderInput = z.infer<typeof OrderInput>;

export const IdempotencyKey = z
  .string('Send an Idempotency-Key header.')
  .regex(/^[ -~]{1,200}$/, 'Use 1 to 200 printable ASCII characters.');

export const orderEndpoints = endpoints({
  'POST /orders': {
    summary: 'Send an order to the kitchen. Staff name the Session',
    allow: ['guest', 'pastGuest', 'waiter', 'manager'],
    idempotent: true,
    body: OrderInput,
    reply: Order,
    status: 201,
  },
  'POST /orders/settle': {
    summary:
      'Learn what became of an unanswered send; a key that never arrived is retired',
    allow: ['guest', 'pastGuest', 'waiter', 'manager'],
    body: z.object({
      key: IdempotencyKey,
      /** For a guest who may have joined the Session again since sending. The key must be random. */
      anyToken: z.boolean().default(false),
    }),
    reply: SendOutcome,
  },
  'GET /order-items': {
    summary:
      "For staff the queue, oldest first; for a guest their Session's items",
    allow: [...ROLES, 'guest', 'pastGuest'],
    query: z.object({
      /** Staff only. `board` adds undismissed cancellations; `finished` is today's latest served and cancelled items. */
      view: z.enum(['queue', 'board', 'finished']).default('queue'),
      /** Staff only: every item of one Session instead. */
      sessionId: Id.optional(),
    }),
    reply: z.array(OrderItem),
  },
  'PATCH /order-items/:id': {
    summary: 'Move an item one step to the named status',
    allow: ['chef', 'waiter', 'manager'],
    body: z.object({ status: z.enum(ITEM_STATUSES) }),
    reply: OrderItem,
  },
  'POST /order-items/:id/dismiss': {
    summary: "Take a cancelled item off the kitchen's board",
    allow: ['chef', 'manager'],
    reply: OrderItem,
  },
});
