import type { StockItem, StockItemPatch } from '@tableside/core/api';
import { fromThousandths, toThousandths } from '@tableside/core/thousandths';
import { pickText } from '@tableside/core/translation';
import type { StockItemRow } from '../db/migrations/006-inventory';
import { ownedRow } from '../db/owned';
import type { Tx } from '../db/writer';
import { conflict } from '../http/api-error';
import { menuChanged, topicChanged } from '../live/announce';
import type { Catalog } from '../menu/catalog';

const DISHES_NAMED = 5;

export function toStockItem({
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

/**
 * For changes made by hand. They always refresh the menu's copy of the levels, which a dish that is
 * linked later will be judged by.
 */
export async function stockEdited(tx: Tx): Promise<void> {
  topicChanged(tx, 'stock');
  await menuChanged(tx);
}

export async function editStockItem(
  tx: Tx,
  id: string,
  { seenQty, ...patch }: StockItemPatch,
): Promise<StockItem> {
  const item = toStockItem(await ownedRow(tx, 'stock_items', id, 'stock item'));
  // A count that is already stored is a repeat, and undoes nothing.
  if (patch.qty !== undefined && ![seenQty, patch.qty].includes(item.qty))
    throw conflict(
      'stock_changed',
      `${item.name} went from ${seenQty} to ${item.qty} ${item.unit} while you were counting. Check your count, then save again.`,
      { item },
    );
  const edited = { ...item, ...patch };
  await tx.db
    .updateTable('stock_items')
    .set({
      name: edited.name,
      unit: edited.unit,
      onHand: toThousandths(edited.qty),
      reorderLevel: toThousandths(edited.reorderLevel),
    })
    .where('id', '=', id)
    .execute();
  await stockEdited(tx);
  return edited;
}

/** Refused while a dish uses it, since that dish would be sold without limit. */
export async function deleteStockItem(
  tx: Tx,
  { dishes, restaurant }: Catalog,
  id: string,
): Promise<void> {
  const { name } = await ownedRow(tx, 'stock_items', id, 'stock item');
  const users = [...dishes.values()]
    .filter(({ stockLinks }) => stockLinks.some((l) => l.stockItemId === id))
    .map(({ names }) => pickText(names, [restaurant.defaultLang]));
  if (users.length > 0) {
    const more = users.length - DISHES_NAMED;
    const named = users.slice(0, DISHES_NAMED).join(', ');
    throw conflict(
      'stock_in_use',
      `${name} is used by ${named}${more > 0 ? ` and ${more} more` : ''}. Remove those links first.`,
    );
  }
  await tx.db.deleteFrom('stock_items').where('id', '=', id).execute();
  await stockEdited(tx);
}
