import { sql } from 'kysely';
import { billAmounts } from '@tableside/core/bill';
import { subtotalOf } from '@tableside/core/money';
import { newId } from '../db/columns';
import type { BillRow } from '../db/migrations/007-billing';
import { ownedRow } from '../db/owned';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { conflict, invalid } from '../http/api-error';
import { topicChanged } from '../live/announce';
import { restaurantRow } from '../restaurant/restaurants';

export function pendingPayments(db: Db) {
  // A literal, which the partial index needs.
  return db
    .selectFrom('payments')
    .selectAll()
    .where('status', '=', sql.lit('pending'));
}

async function isBeingCharged(tx: Tx, sessionId: string): Promise<boolean> {
  const pending = pendingPayments(tx.db).where('sessionId', '=', sessionId);
  return (await pending.executeTakeFirst()) !== undefined;
}

/** While the gateway has a card, nothing may change what the Session owes. */
export async function assertNotBeingCharged(
  tx: Tx,
  sessionId: string,
): Promise<void> {
  if (await isBeingCharged(tx, sessionId))
    throw conflict(
      'payment_pending',
      'A card is being charged for this bill. Try again in a moment.',
    );
}

function findBill(tx: Tx, sessionId: string): Promise<BillRow | undefined> {
  return tx.db
    .selectFrom('bills')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('status', '!=', 'void')
    .executeTakeFirst();
}

async function priceDraft(
  tx: Tx,
  sessionId: string,
  stored?: BillRow,
  discountMinor = stored?.discountMinor ?? 0,
): Promise<BillRow> {
  const { taxThousandths, pricesIncludeTax } = await restaurantRow(tx);
  const items = await tx.db
    .selectFrom('order_items')
    .select(['qty', 'unitPriceMinor', 'status'])
    .where('sessionId', '=', sessionId)
    .execute();
  const amounts = billAmounts(subtotalOf(items), discountMinor, {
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

/** The Session's one current bill. A draft is priced afresh; a paid bill never changes. */
export async function currentBill(tx: Tx, sessionId: string): Promise<BillRow> {
  const stored = await findBill(tx, sessionId);
  if (stored?.status === 'paid') return stored;
  if (stored && (await isBeingCharged(tx, sessionId))) return stored;
  return priceDraft(tx, sessionId, stored);
}

/** A bill that can still be discounted or paid, priced afresh. */
export async function payableBill(tx: Tx, bill: BillRow): Promise<BillRow> {
  if (bill.status === 'paid')
    throw conflict('bill_paid', 'This bill has already been paid.');
  if (bill.status === 'void')
    throw conflict(
      'bill_void',
      'The table was reopened, so this bill no longer stands.',
    );
  await assertNotBeingCharged(tx, bill.sessionId);
  return priceDraft(tx, bill.sessionId, bill);
}

export async function setDiscount(
  tx: Tx,
  billId: string,
  discountMinor: number,
): Promise<BillRow> {
  const bill = await payableBill(
    tx,
    await ownedRow(tx, 'bills', billId, 'bill'),
  );
  if (discountMinor > bill.subtotalMinor)
    throw invalid(
      'discountMinor',
      'The discount cannot be more than the subtotal.',
    );
  topicChanged(tx, 'bills', bill.sessionId);
  return priceDraft(tx, bill.sessionId, bill, discountMinor);
}

/** After a cancellation, so that a discount is capped to what is left. */
export async function repriceDraftBill(
  tx: Tx,
  sessionId: string,
): Promise<void> {
  const bill = await findBill(tx, sessionId);
  if (!bill) return;
  await payableBill(tx, bill);
  topicChanged(tx, 'bills', sessionId);
}

export async function voidDraftBill(tx: Tx, sessionId: string): Promise<void> {
  await assertNotBeingCharged(tx, sessionId);
  await tx.db
    .updateTable('bills')
    .set({ status: 'void' })
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'draft')
    .execute();
  topicChanged(tx, 'bills', sessionId);
}

export async function markBillPaid(
  tx: Tx,
  { id, sessionId }: Pick<BillRow, 'id' | 'sessionId'>,
): Promise<void> {
  await tx.db
    .updateTable('bills')
    .set({ status: 'paid', paidAt: tx.now })
    .where('id', '=', id)
    .execute();
  topicChanged(tx, 'bills', sessionId);
}
