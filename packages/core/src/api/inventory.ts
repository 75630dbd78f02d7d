import { z } from 'zod';
import { endpoints } from './endpoint';
import { Id, Instant, PriceMinor, Quantity, requiredText } from './fields';

export const StockItem = z.object({
  id: z.string(),
  restaurantId: z.string(),
  name: z.string(),
  unit: z.string(),
  qty: z.number(),
  /** The part of `qty` that is ordered and not yet served. */
  reservedQty: z.number(),
  reorderLevel: z.number(),
});
export type StockItem = z.infer<typeof StockItem>;

export const StockItemInput = z.object({
  name: requiredText(),
  unit: requiredText(20),
  qty: Quantity,
  reorderLevel: Quantity,
});

const StockItemPatch = StockItemInput.partial()
  .extend({
    /** The quantity that a count started from; the count is refused if stock has moved since. */
    seenQty: Quantity.optional(),
  })
  .refine(({ qty, seenQty }) => qty === undefined || seenQty !== undefined, {
    path: ['seenQty'],
    error: 'Send the quantity that the count started from.',
  });
export type StockItemPatch = z.infer<typeof StockItemPatch>;

export const Purchase = z.object({
  id: z.string(),
  supplier: z.string(),
  date: z.string(),
  lines: z.array(
    z.object({
      stockItemId: z.string(),
      /** As they were at the time, so that history outlives the item. */
      name: z.string(),
      unit: z.string(),
      qty: z.number(),
      costMinor: z.number(),
    }),
  ),
  totalMinor: z.number(),
  createdBy: z.string(),
  createdAt: Instant,
});
export type Purchase = z.infer<typeof Purchase>;

export const PURCHASES_PER_PAGE = 50;
export const MOST_PURCHASE_LINES = 100;

export const PurchaseInput = z.object({
  supplier: requiredText(),
  /** Today in the restaurant, if left out. */
  date: z.iso.date('Write the date as 2027-01-31.').optional(),
  lines: z
    .array(
      z.object({
        stockItemId: z.string().min(1, 'Choose an item.').pipe(Id),
        qty: Quantity.positive('This must be more than 0.'),
        /** The cost of the whole line. */
        costMinor: PriceMinor,
      }),
    )
    .min(1, 'A purchase needs a line.')
    .max(MOST_PURCHASE_LINES, `Use at most ${MOST_PURCHASE_LINES} lines.`),
});
export type PurchaseInput = z.infer<typeof PurchaseInput>;

const KEEPERS = ['backoffice', 'manager'] as const;

export const inventoryEndpoints = endpoints({
  'GET /stock-items': {
    summary: 'Stock items, by name',
    allow: [...KEEPERS, 'admin'],
    reply: z.array(StockItem),
  },
  'POST /stock-items': {
    summary: 'Add a stock item',
    allow: KEEPERS,
    body: StockItemInput,
    reply: StockItem,
    status: 201,
  },
  'PATCH /stock-items/:id': {
    summary: 'Edit a stock item or correct its count',
    allow: KEEPERS,
    body: StockItemPatch,
    reply: StockItem,
  },
  'DELETE /stock-items/:id': {
    summary: 'Delete a stock item that no dish uses',
    allow: KEEPERS,
  },
  'GET /purchases': {
    summary: `Purchases, last recorded first, ${PURCHASES_PER_PAGE} at a time`,
    allow: KEEPERS,
    query: z.object({ before: Id.optional() }),
    reply: z.array(Purchase),
  },
  'POST /purchases': {
    summary: 'Record a purchase and add it to stock',
    allow: KEEPERS,
    idempotent: true,
    body: PurchaseInput,
    reply: Purchase,
    status: 201,
  },
});
