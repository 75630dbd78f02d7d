import {
  PURCHASES_PER_PAGE,
  Quantity,
  type Purchase,
  type PurchaseInput,
} from '@tableside/core/api';
import { wallClock } from '@tableside/core/local-time';
import { fromThousandths, toThousandths } from '@tableside/core/thousandths';
import { fromJson, newId, toIso, toJson } from '../db/columns';
import type { PurchaseRow } from '../db/migrations/006-inventory';
import type { Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { invalid } from '../http/api-error';
import { restaurantRow } from '../restaurant/restaurants';
import { stockEdited } from './stock-items';

function toPurchase(row: PurchaseRow): Purchase {
  const { id, supplier, date, createdBy } = row;
  const lines = fromJson(row.lines);
  return {
    id,
    supplier,
    date,
    lines,
    totalMinor: lines.reduce((sum, line) => sum + line.costMinor, 0),
    createdBy,
    createdAt: toIso(row.createdAt),
  };
}

export async function listPurchases(
  { db, restaurantId }: Scope,
  before?: string,
): Promise<Purchase[]> {
  const latest = db
    .selectFrom('purchases')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .orderBy('id', 'desc')
    .limit(PURCHASES_PER_PAGE);
  const page = before ? latest.where('id', '<', before) : latest;
  return (await page.execute()).map(toPurchase);
}

async function addToStock(
  tx: Tx,
  line: PurchaseInput['lines'][number],
  index: number,
): Promise<Purchase['lines'][number]> {
  const item = await tx.db
    .updateTable('stock_items')
    .set((eb) => ({ onHand: eb('onHand', '+', toThousandths(line.qty)) }))
    .where('id', '=', line.stockItemId)
    .where('restaurantId', '=', tx.restaurantId)
    .returningAll()
    .executeTakeFirst();
  if (!item)
    throw invalid(`lines.${index}.stockItemId`, 'There is no such stock item.');
  if (!Quantity.safeParse(fromThousandths(item.onHand)).success)
    throw invalid(`lines.${index}.qty`, 'This is more than stock can hold.');
  return { ...line, name: item.name, unit: item.unit };
}

export async function recordPurchase(
  tx: Tx,
  createdBy: string,
  input: PurchaseInput,
): Promise<Purchase> {
  const lines = [];
  for (const [index, line] of input.lines.entries())
    lines.push(await addToStock(tx, line, index));
  const { timeZone } = await restaurantRow(tx);
  const row: PurchaseRow = {
    id: newId(),
    restaurantId: tx.restaurantId,
    supplier: input.supplier,
    date: input.date ?? wallClock(tx.now, timeZone).format('YYYY-MM-DD'),
    lines: toJson(lines),
    createdBy,
    createdAt: tx.now,
  };
  await tx.db.insertInto('purchases').values(row).execute();
  await stockEdited(tx);
  return toPurchase(row);
}
