import { LIMITS } from '@tableside/core/limits';
import { toThousandths } from '@tableside/core/thousandths';
import { newId } from '../db/columns';
import { assertRoom } from '../db/owned';
import { answerOnce, created, replyWith } from '../http/idempotency';
import type { Routes } from '../http/router';
import { listPurchases, recordPurchase } from './purchases';
import {
  deleteStockItem,
  editStockItem,
  stockEdited,
  toStockItem,
} from './stock-items';

export const inventoryRoutes: Routes = (route, { db, write, catalogs }) => {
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
        await stockEdited(tx);
        return toStockItem(row);
      }),
  );

  route('PATCH /stock-items/:id', ({ caller, params, body }) =>
    write(caller.restaurantId, (tx) => editStockItem(tx, params.id, body)),
  );

  route('DELETE /stock-items/:id', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) =>
      deleteStockItem(tx, await catalogs.within(tx), params.id),
    ),
  );

  route('GET /purchases', ({ caller: { restaurantId }, query }) =>
    listPurchases({ db, restaurantId }, query.before),
  );

  route('POST /purchases', async ({ caller, body, key, reply }) => {
    const answer = await write(caller.restaurantId, (tx) =>
      answerOnce(tx, { tokenId: caller.tokenId, key }, body, async () =>
        created(await recordPurchase(tx, caller.userId, body)),
      ),
    );
    return replyWith(reply, answer);
  });
};
