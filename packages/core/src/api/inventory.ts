import { z } from 'zod';
import { endpoints } from './endpoint';
import { Quantity, requiredText } from './fields';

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

export const inventoryEndpoints = endpoints({
  'GET /stock-items': {
    summary: 'Stock items, by name',
    allow: ['backoffice', 'manager', 'admin'],
    reply: z.array(StockItem),
  },
  'POST /stock-items': {
    summary: 'Add a stock item',
    allow: ['backoffice', 'manager'],
    body: StockItemInput,
    reply: StockItem,
    status: 201,
  },
});
