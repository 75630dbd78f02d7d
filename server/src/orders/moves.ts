import type { OrderItem } from '@tableside/core/api';
import {
  canMove,
  isStillToCook,
  MOVES,
  type ItemStatus,
} from '@tableside/core/item-status';
import type { StaffCaller } from '../accounts/callers';
import { raiseAlert } from '../alerts/alerts';
import { repriceDraftBill } from '../billing/bills';
import { fromJson, toFlag } from '../db/columns';
import type { OrderItemRow } from '../db/migrations/005-orders';
import type { Tx } from '../db/writer';
import { assertRole } from '../http/access';
import { conflict } from '../http/api-error';
import {
  afterServings,
  stockLevels,
  storeStockLevels,
} from '../inventory/stock-levels';
import type { Catalogs } from '../menu/catalogs';
import { assertUnsettled, findSession } from '../tables/sessions';
import { announceItem, findTicketRow, toItem, type TicketRow } from './items';

async function updateItem(
  tx: Tx,
  row: TicketRow,
  change: Partial<OrderItemRow>,
): Promise<OrderItem> {
  const revised = { ...change, rev: row.rev + 1 };
  await tx.db
    .updateTable('order_items')
    .set(revised)
    .where('id', '=', row.id)
    .execute();
  return announceItem(tx, toItem({ ...row, ...revised }));
}

async function settleStock(
  tx: Tx,
  catalogs: Catalogs,
  row: TicketRow,
  effect: 'consume' | 'release',
): Promise<void> {
  const { stockLinks } = fromJson(row.dish);
  if (stockLinks.length === 0) return;
  const { dishes } = await catalogs.forService(tx);
  const before = await stockLevels(
    tx,
    stockLinks.map((link) => link.stockItemId),
  );
  await storeStockLevels(
    tx,
    dishes.values(),
    before,
    afterServings(before, effect, stockLinks, row.qty),
  );
}

/** Once per order: when nothing in it is left to cook and something waits to be carried. */
async function alertIfOrderReady(
  tx: Tx,
  { orderId, sessionId, tableLabel, number }: TicketRow,
): Promise<void> {
  const items = await tx.db
    .selectFrom('order_items')
    .select('status')
    .where((eb) => eb.and({ sessionId, orderId }))
    .execute();
  if (
    items.some(({ status }) => isStillToCook(status)) ||
    !items.some(({ status }) => status === 'ready')
  )
    return;
  const first = await tx.db
    .updateTable('orders')
    .set({ readyAlerted: 1 })
    .where((eb) => eb.and({ id: orderId, readyAlerted: 0 }))
    .returning('id')
    .executeTakeFirst();
  if (first)
    await raiseAlert(tx, 'foodReady', {
      refId: orderId,
      tableLabel,
      orderNumber: number,
    });
}

export async function moveItem(
  tx: Tx,
  catalogs: Catalogs,
  caller: StaffCaller,
  id: string,
  status: ItemStatus,
): Promise<OrderItem> {
  const row = await findTicketRow(tx, id);
  if (status !== 'new')
    assertRole(
      caller,
      MOVES[status].roles,
      `Your role cannot mark an item ${status}.`,
    );
  if (row.status === status) return toItem(row);
  if (!canMove(row.status, status)) {
    throw conflict(
      'illegal_move',
      `This item is ${row.status}, so it cannot be marked ${status}.`,
      { item: toItem(row) },
    );
  }
  if (status === 'cancelled')
    assertUnsettled(await findSession(tx, row.sessionId));

  const item = await updateItem(tx, row, {
    status,
    onBoard: toFlag(status !== 'served'),
    [`${status}At`]: tx.now,
    [`${status}By`]: caller.userId,
  });
  if (status === 'served') await settleStock(tx, catalogs, row, 'consume');
  if (status === 'cancelled') {
    await settleStock(tx, catalogs, row, 'release');
    await repriceDraftBill(tx, row.sessionId);
  }
  if (status === 'ready' || status === 'cancelled')
    await alertIfOrderReady(tx, row);
  return item;
}

export async function dismissItem(tx: Tx, id: string): Promise<OrderItem> {
  const row = await findTicketRow(tx, id);
  if (row.status !== 'cancelled')
    throw conflict('not_cancelled', 'Only a cancelled item can be dismissed.', {
      item: toItem(row),
    });
  return row.onBoard ? updateItem(tx, row, { onBoard: 0 }) : toItem(row);
}
