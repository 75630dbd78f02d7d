import { z } from 'zod';
import { LIMITS } from '../limits';
import { endpoints } from './endpoint';
import { Id, Instant, text } from './fields';
import { OrderItem } from './orders';

const Method = z.enum(['card', 'cash']);

const AmountMinor = z
  .int('Enter an amount.')
  .min(0, 'This cannot be negative.');

export const Payment = z.object({
  id: z.string(),
  billId: z.string(),
  method: Method,
  /** What the bill takes. Cash handed over is `tenderedMinor`. */
  amountMinor: z.number(),
  tenderedMinor: z.number(),
  changeMinor: z.number(),
  providerRef: z.string().nullable(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  /** Why it failed. */
  reason: z.string().nullable(),
  createdAt: Instant,
});
export type Payment = z.infer<typeof Payment>;

/** Items that are alike in dish, options and price share a line. */
export const BillLine = OrderItem.pick({
  id: true,
  name: true,
  names: true,
  choices: true,
  qty: true,
  unitPriceMinor: true,
});
export type BillLine = z.infer<typeof BillLine>;

export const Bill = z.object({
  id: z.string(),
  sessionId: z.string(),
  tableLabel: z.string(),
  status: z.enum(['draft', 'paid', 'void']),
  lines: z.array(BillLine),
  subtotalMinor: z.number(),
  discountMinor: z.number(),
  taxMinor: z.number(),
  totalMinor: z.number(),
  taxPct: z.number(),
  pricesIncludeTax: z.boolean(),
  /** The latest attempt to pay it; on a paid bill, the one that did. */
  payment: Payment.nullable(),
  paidAt: Instant.nullable(),
});
export type Bill = z.infer<typeof Bill>;

export const DiscountInput = z.object({ discountMinor: AmountMinor });

export const TerminalResult = z.object({
  approved: z.boolean(),
  reference: text(LIMITS.nameLength).optional(),
  reason: text(LIMITS.noteLength).optional(),
});

export const PaymentInput = z
  .object({
    method: Method,
    /** For cash, what was handed over; for a card, exactly the total. */
    amountMinor: AmountMinor,
    /** The total that the payer saw. */
    totalMinor: AmountMinor,
    terminal: TerminalResult.optional(),
    cardToken: text(500).min(1).optional(),
  })
  .refine(
    ({ method, terminal, cardToken }) =>
      [terminal, cardToken].filter(Boolean).length ===
      (method === 'card' ? 1 : 0),
    {
      path: ['method'],
      error:
        'A card payment carries either terminal or cardToken; cash carries neither.',
    },
  );
export type PaymentInput = z.infer<typeof PaymentInput>;

export const billingEndpoints = endpoints({
  'POST /bills': {
    summary: "A Session's one current bill, up to date. Staff name the Session",
    allow: ['cashier', 'manager', 'guest', 'pastGuest'],
    body: z.object({ sessionId: Id.optional() }),
    reply: Bill,
    status: 201,
  },
  'PATCH /bills/:id': {
    summary: "Set an unpaid bill's discount",
    allow: ['cashier', 'manager'],
    body: DiscountInput,
    reply: Bill,
  },
  'POST /bills/:id/payments': {
    summary:
      'Pay a bill. A declined card is a failed Payment with its reason. Guests can pay only through a card gateway',
    allow: ['cashier', 'manager', 'guest', 'pastGuest'],
    idempotent: true,
    body: PaymentInput,
    reply: Payment,
    status: 201,
  },
});
