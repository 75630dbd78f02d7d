import type { Bill, Payment } from '@tableside/core/api';
import { billLines } from '@tableside/core/bill';
import { fromThousandths } from '@tableside/core/thousandths';
import { toIso } from '../db/columns';
import type { BillRow, PaymentRow } from '../db/migrations/007-billing';
import type { Tx } from '../db/writer';
import { sessionItems } from '../orders/items';
import { findSession } from '../tables/sessions';

export function toPayment(row: PaymentRow): Payment {
  const { id, billId, method, status, providerRef, reason } = row;
  const { amountMinor, tenderedMinor } = row;
  return {
    id,
    billId,
    method,
    status,
    amountMinor,
    tenderedMinor,
    changeMinor: tenderedMinor - amountMinor,
    providerRef,
    reason,
    createdAt: toIso(row.createdAt),
  };
}

/** Read in the transaction that priced the bill, so that its lines add up to its subtotal. */
export async function toBill(tx: Tx, row: BillRow): Promise<Bill> {
  const { id, sessionId, status, paidAt } = row;
  const { subtotalMinor, discountMinor, taxMinor, totalMinor } = row;
  const attempts = await tx.db
    .selectFrom('payments')
    .selectAll()
    .where('billId', '=', id)
    .orderBy('id')
    .execute();
  const payment =
    attempts.find((attempt) => attempt.status !== 'failed') ?? attempts.at(-1);
  return {
    id,
    sessionId,
    tableLabel: (await findSession(tx, sessionId)).tableLabel,
    status,
    lines: billLines(await sessionItems(tx.db, sessionId)),
    subtotalMinor,
    discountMinor,
    taxMinor,
    totalMinor,
    taxPct: fromThousandths(row.taxThousandths),
    pricesIncludeTax: row.pricesIncludeTax === 1,
    payment: payment ? toPayment(payment) : null,
    paidAt: paidAt === null ? null : toIso(paidAt),
  };
}
