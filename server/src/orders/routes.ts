import { Order, SendOutcome } from '@tableside/core/api';
import { isQueued } from '@tableside/core/item-status';
import { tradingDayStart } from '@tableside/core/local-time';
import {
  answerOnce,
  replyWith,
  settleKey,
  type Answer,
} from '../http/idempotency';
import { perMinuteLimiter } from '../http/rate-limiter';
import type { Routes } from '../http/router';
import { otherTokensOfSession } from '../tables/joining';
import { findSession, sessionIdFor } from '../tables/sessions';
import { boardItems, finishedItems, sessionItems } from './items';
import { dismissItem, moveItem } from './moves';
import { NOTHING_SENT, sendOrder } from './sending';

const RETIRED_KEYS_PER_MINUTE = 120;

function outcomeOf(answer: Answer): SendOutcome {
  const body: unknown = JSON.parse(answer.body);
  const order = Order.safeParse(body).data;
  return order
    ? { order, excluded: [] }
    : (SendOutcome.safeParse(body).data ?? NOTHING_SENT);
}

export const orderRoutes: Routes = (
  route,
  { db, write, catalogs, clock, config },
) => {
  const guestOrders = perMinuteLimiter(
    config.ORDER_RATE_LIMIT,
    'This table has sent too many orders. Wait a minute.',
    clock,
  );
  const retirements = perMinuteLimiter(
    RETIRED_KEYS_PER_MINUTE,
    'Too many sends were settled. Wait a minute.',
    clock,
  );

  route('POST /orders', async ({ caller, body, key, reply }) => {
    // Loaded before the write, which then only has to confirm the version.
    await catalogs.get(caller.restaurantId);
    const answer = await write(caller.restaurantId, (tx) =>
      answerOnce(tx, { tokenId: caller.tokenId, key }, body, () => {
        if (caller.kind === 'guest') guestOrders.take(caller.sessionId);
        return sendOrder(tx, catalogs, caller, body);
      }),
    );
    return replyWith(reply, answer);
  });

  route('POST /orders/settle', ({ caller, body: { key, anyToken } }) =>
    write(caller.restaurantId, async (tx) => {
      const tokenIds = [caller.tokenId];
      if (anyToken && caller.kind === 'guest')
        tokenIds.push(...(await otherTokensOfSession(tx, caller)));
      const answer = await settleKey(tx, tokenIds, key, () => {
        retirements.take(caller.tokenId);
        return NOTHING_SENT;
      });
      return answer ? outcomeOf(answer) : NOTHING_SENT;
    }),
  );

  route('GET /order-items', async ({ caller, query }) => {
    const scope = { db, restaurantId: caller.restaurantId };
    if (caller.kind === 'guest' || query.sessionId) {
      const session = await findSession(
        scope,
        sessionIdFor(caller, query.sessionId),
      );
      return sessionItems(db, session.id);
    }
    if (query.view === 'finished') {
      const { timeZone } = (await catalogs.get(caller.restaurantId)).restaurant;
      return finishedItems(scope, tradingDayStart(clock(), timeZone));
    }
    const items = await boardItems(scope);
    return query.view === 'board'
      ? items
      : items.filter((item) => isQueued(item.status));
  });

  route('PATCH /order-items/:id', ({ caller, params, body }) =>
    write(caller.restaurantId, (tx) =>
      moveItem(tx, catalogs, caller, params.id, body.status),
    ),
  );

  route('POST /order-items/:id/dismiss', ({ caller, params }) =>
    write(caller.restaurantId, (tx) => dismissItem(tx, params.id)),
  );
};
