import { billAmounts } from '@tableside/core/bill';
import { subtotalOf } from '@tableside/core/money';
import { newId } from '../db/columns';
import type { BillRow } from '../db/migrations/007-billing';
import type { Tx } from '../db/writer';
import { topicChanged } from '../live/announce';
import { restaurantRow } from '../restaurant/restaurants';

function findBill(tx: Tx, sessionId: string): Promise<BillRow | undefined> {
  return tx.db
    .selectFrom('bills')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('status', '!=', 'void')
    .executeTakeFirst();
}

/** The Session's one current bill. A draft is priced afresh; a paid bill never changes. */
export async function currentBill(tx: Tx, sessionId: string): Promise<BillRow> {
  const stored = await findBill(tx, sessionId);
  if (stored?.status === 'paid') return stored;
  const { taxThousandths, pricesIncludeTax } = await restaurantRow(tx);
  const items = await tx.db
    .selectFrom('order_items')
    .select(['qty', 'unitPriceMinor', 'status'])
    .where('sessionId', '=', sessionId)
    .execute();
  const amounts = billAmounts(subtotalOf(items), stored?.discountMinor ?? 0, {
    taxThousandths,
    pricesIncludeTax: pricesIncludeTax === 1,
  });
  const priced = { ...amounts, taxThousandths, pricesIncludeTax };
  return tx.db
    .insertInto('bills')
    .values({
      id: stored?.id ?? newId(),
      restaurantId: tx.restaurantId,
      sessionId,
      status: 'draft',
      ...priced,
    })
    .onConflict((on) => on.column('id').doUpdateSet(priced))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** After a cancellation, so that a discount is capped to what is left. */
export async function repriceDraftBill(
  tx: Tx,
  sessionId: string,
): Promise<void> {
  if (!(await findBill(tx, sessionId))) return;
  await currentBill(tx, sessionId);
  topicChanged(tx, 'bills', sessionId);
}

export async function voidDraftBill(tx: Tx, sessionId: string): Promise<void> {
  await tx.db
    .updateTable('bills')
    .set({ status: 'void' })
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'draft')
    .execute();
  topicChanged(tx, 'bills', sessionId);
}

export async function markBillPaid(tx: Tx, bill: BillRow): Promise<void> {
  await tx.db
    .updateTable('bills')
    .set({ status: 'paid', paidAt: tx.now })
    .where('id', '=', bill.id)
    .execute();
  topicChanged(tx, 'bills', bill.sessionId);
}
