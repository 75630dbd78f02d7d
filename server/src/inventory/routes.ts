import type { StockItem } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import { fromThousandths, toThousandths } from '@tableside/core/thousandths';
import { newId } from '../db/columns';
import type { StockItemRow } from '../db/migrations/006-inventory';
import { assertRoom } from '../db/owned';
import type { Routes } from '../http/router';
import { menuChanged, topicChanged } from '../live/announce';

function toStockItem({
  onHand,
  reserved,
  reorderLevel,
  ...row
}: StockItemRow): StockItem {
  return {
    ...row,
    qty: fromThousandths(onHand),
    reservedQty: fromThousandths(reserved),
    reorderLevel: fromThousandths(reorderLevel),
  };
}

export const inventoryRoutes: Routes = (route, { db, write }) => {
  route('GET /stock-items', async ({ caller }) => {
    const rows = await db
      .selectFrom('stock_items')
      .selectAll()
      .where('restaurantId', '=', caller.restaurantId)
      .execute();
    return rows.map(toStockItem).sort((a, b) => a.name.localeCompare(b.name));
  });

  route(
    'POST /stock-items',
    ({ caller: { restaurantId }, body: { name, unit, qty, reorderLevel } }) =>
      write(restaurantId, async (tx) => {
        await assertRoom(tx, 'stock_items', LIMITS.stockItems, 'stock items');
        const row = {
          id: newId(),
          restaurantId,
          name,
          unit,
          onHand: toThousandths(qty),
          reserved: 0,
          reorderLevel: toThousandths(reorderLevel),
        };
        await tx.db.insertInto('stock_items').values(row).execute();
        topicChanged(tx, 'stock');
        await menuChanged(tx);
        return toStockItem(row);
      }),
  );
};
