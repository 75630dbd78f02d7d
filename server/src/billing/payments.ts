import type { PaymentInput } from '@tableside/core/api';
import type { RestaurantCaller } from '../accounts/callers';
import { newId } from '../db/columns';
import type { BillRow, PaymentRow } from '../db/migrations/007-billing';
import { ownedRow } from '../db/owned';
import type { Tx } from '../db/writer';
import { assertRole } from '../http/access';
import { conflict, invalid, notFound } from '../http/api-error';
import { topicChanged } from '../live/announce';
import { finishRequests } from '../requests/requests';
import { findSession, updateSession } from '../tables/sessions';
import { markBillPaid, payableBill } from './bills';
import type { CardOutcome } from './card-gateway';

function assertMayPay(
  caller: RestaurantCaller,
  { cardToken }: PaymentInput,
  hasGateway: boolean,
): void {
  if (cardToken && hasGateway) return;
  assertRole(caller, ['cashier', 'manager'], 'Please pay at the till.');
  if (cardToken)
    throw conflict(
      'no_gateway',
      'No card gateway is set up. Use the terminal and record its result.',
    );
}

function assertCovers({ totalMinor }: BillRow, input: PaymentInput): void {
  if (input.totalMinor !== totalMinor)
    throw conflict(
      'bill_changed',
      'The bill has changed. Check its new total.',
      {
        totalMinor,
      },
    );
  if (input.method === 'cash' && input.amountMinor < totalMinor)
    throw invalid('amountMinor', 'This is less than the total.');
  if (input.method === 'card' && input.amountMinor !== totalMinor)
    throw invalid('amountMinor', 'A card pays exactly the total.');
  if (input.cardToken && totalMinor === 0)
    throw conflict('nothing_to_pay', 'There is nothing to charge to a card.');
}

/** Records how a pending payment ended. Only the first outcome counts. */
export async function finishPayment(
  tx: Tx,
  paymentId: string,
  { approved, reference, reason }: CardOutcome,
): Promise<PaymentRow> {
  const payment = await ownedRow(tx, 'payments', paymentId, 'payment');
  if (payment.status !== 'pending') return payment;
  const { billId, sessionId } = payment;
  if (approved) {
    await markBillPaid(tx, { id: billId, sessionId });
    const session = await findSession(tx, sessionId);
    await finishRequests(tx, session, ['bill']);
    await updateSession(tx, session, { status: 'paid' });
  } else topicChanged(tx, 'bills', sessionId);
  return tx.db
    .updateTable('payments')
    .set({
      status: approved ? 'succeeded' : 'failed',
      providerRef: reference || null,
      reason: approved ? null : reason || 'The card was declined.',
    })
    .where('id', '=', paymentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Cash and the terminal's results are final at once. A gateway payment is stored as pending before
 * the card is charged, which keeps every other payer off the bill until its outcome is known.
 */
export async function startPayment(
  tx: Tx,
  caller: RestaurantCaller,
  billId: string,
  input: PaymentInput,
  hasGateway: boolean,
): Promise<string> {
  const stored = await ownedRow(tx, 'bills', billId, 'bill');
  if (caller.kind === 'guest' && caller.sessionId !== stored.sessionId)
    throw notFound('bill');
  assertMayPay(caller, input, hasGateway);
  const bill = await payableBill(tx, stored);
  assertCovers(bill, input);

  const id = newId();
  await tx.db
    .insertInto('payments')
    .values({
      id,
      restaurantId: tx.restaurantId,
      sessionId: bill.sessionId,
      billId,
      method: input.method,
      status: 'pending',
      amountMinor: bill.totalMinor,
      tenderedMinor: input.amountMinor,
      takenBy: caller.kind === 'account' ? caller.userId : null,
      createdAt: tx.now,
    })
    .execute();
  if (input.cardToken) topicChanged(tx, 'bills', bill.sessionId);
  else await finishPayment(tx, id, input.terminal ?? { approved: true });
  return id;
}
