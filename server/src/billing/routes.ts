import { Payment } from '@tableside/core/api';
import { MINUTE_MS } from '@tableside/core/durations';
import { ownedRow } from '../db/owned';
import { answerOnce, created } from '../http/idempotency';
import { perMinuteLimiter } from '../http/rate-limiter';
import type { Routes } from '../http/router';
import { everyMinute } from '../every-minute';
import { findSession, sessionIdFor } from '../tables/sessions';
import { toBill, toPayment } from './bill-view';
import { currentBill, pendingPayments, setDiscount } from './bills';
import { createTestGateway } from './card-gateway';
import { finishPayment, startPayment } from './payments';

/** Only the id is kept with a key, since a pending payment's outcome comes later. */
const Started = Payment.pick({ id: true });

const GUEST_PAYMENTS_PER_MINUTE = 30;

export const billingRoutes: Routes = (route, services, app) => {
  const { db, write, catalogs, config, clock } = services;
  const gateway = config.CARD_GATEWAY ? createTestGateway() : null;
  const guestPayments = perMinuteLimiter(
    GUEST_PAYMENTS_PER_MINUTE,
    'This table has tried too many cards. Wait a minute.',
    clock,
  );

  route('POST /bills', ({ caller, body }) =>
    write(caller.restaurantId, async (tx) => {
      const { id } = await findSession(
        tx,
        sessionIdFor(caller, body.sessionId),
      );
      return toBill(tx, await currentBill(tx, id));
    }),
  );

  route('PATCH /bills/:id', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) =>
      toBill(tx, await setDiscount(tx, params.id, body.discountMinor)),
    ),
  );

  route('POST /bills/:id/payments', async ({ caller, params, body, key }) => {
    const { restaurantId, tokenId } = caller;
    const payment = await write(restaurantId, async (tx) => {
      const answer = await answerOnce(
        tx,
        { tokenId, key },
        { billId: params.id, ...body },
        async () => {
          if (caller.kind === 'guest') guestPayments.take(caller.sessionId);
          return created({
            id: await startPayment(tx, caller, params.id, body, !!gateway),
          });
        },
      );
      const { id } = Started.parse(JSON.parse(answer.body));
      return ownedRow(tx, 'payments', id, 'payment');
    });
    if (payment.status !== 'pending' || !gateway || !body.cardToken)
      return toPayment(payment);

    const outcome = await gateway.charge({
      paymentId: payment.id,
      amountMinor: payment.amountMinor,
      currency: (await catalogs.get(restaurantId)).restaurant.currency,
      cardToken: body.cardToken,
    });
    return toPayment(
      await write(restaurantId, (tx) => finishPayment(tx, payment.id, outcome)),
    );
  });

  // A charge cut short by a restart would otherwise hold its bill for ever.
  everyMinute(app, services, async (now) => {
    const stalled = await pendingPayments(db)
      .where('createdAt', '<', now - MINUTE_MS)
      .execute();
    for (const { id, restaurantId } of stalled) {
      const outcome = (await gateway?.outcomeOf(id)) ?? { approved: false };
      await write(restaurantId, (tx) => finishPayment(tx, id, outcome));
    }
  });
};
