import type {
  Order,
  OrderInput,
  Restaurant,
  SendOutcome,
  Session,
} from '@tableside/core/api';
import { tradingDay } from '@tableside/core/local-time';
import type { RestaurantCaller } from '../accounts/callers';
import { assertNotBeingCharged, pendingPayments } from '../billing/bills';
import type { OrderRow } from '../db/migrations/005-orders';
import { preparedRead, preparedWrite } from '../db/prepared';
import type { Tx } from '../db/writer';
import { conflict, notFound, type ApiError } from '../http/api-error';
import { created, refused, type Answer } from '../http/idempotency';
import { stockLevels, storeStockLevels } from '../inventory/stock-levels';
import { momentAt } from '../menu/catalog';
import type { Catalogs } from '../menu/catalogs';
import { sessionIdFor, settledRefusal } from '../tables/sessions';
import { checkCart } from './line-check';
import { storeOrder } from './store-order';

export const NOTHING_SENT: SendOutcome = { order: null, excluded: [] };

const orderingState = preparedRead(
  (
    db,
    { sessionId, restaurantId }: Pick<OrderRow, 'sessionId' | 'restaurantId'>,
  ) =>
    db
      .selectFrom('sessions')
      .innerJoin('restaurants', 'restaurants.id', 'sessions.restaurantId')
      .select([
        'status',
        'tableLabel',
        'menuVersion',
        'orderDay',
        'orderNumber',
      ])
      .select(({ exists }) =>
        exists(pendingPayments(db).where('sessionId', '=', sessionId)).as(
          'charging',
        ),
      )
      .where('sessions.id', '=', sessionId)
      .where('restaurantId', '=', restaurantId),
);

const storeOrderNumber = preparedWrite(
  (
    db,
    { id, ...latest }: { id: string; orderDay: string; orderNumber: number },
  ) => db.updateTable('restaurants').set(latest).where('id', '=', id),
);

/** Staff can still add to a table whose guests cannot. */
function whyNotOrdering(
  caller: RestaurantCaller,
  status: Session['status'],
  restaurant: Restaurant,
): ApiError | null {
  const settled = settledRefusal(status);
  if (settled || caller.kind === 'account') return settled;
  if (status === 'billRequested')
    return conflict(
      'bill_requested',
      'The bill has been requested. Ask a waiter to reopen the table.',
    );
  return restaurant.orderingPaused
    ? conflict(
        'ordering_paused',
        restaurant.pauseMessage || 'The kitchen has paused ordering.',
      )
    : null;
}

/** Checks and prices every line, stores those that can be served, and names those that cannot. */
export async function sendOrder(
  tx: Tx,
  catalogs: Catalogs,
  caller: RestaurantCaller,
  input: OrderInput,
): Promise<Answer> {
  const { restaurantId, now } = tx;
  const sessionId = sessionIdFor(caller, input.sessionId);
  const state = await orderingState(tx.db, { sessionId, restaurantId });
  if (!state) throw notFound('Session');
  const catalog = await catalogs.forService(tx, state.menuVersion);
  const refusal = whyNotOrdering(caller, state.status, catalog.restaurant);
  if (refusal) return refused(refusal, NOTHING_SENT);
  if (state.charging) await assertNotBeingCharged(tx, sessionId);

  const links = input.lines.flatMap(
    (line) => catalog.dishes.get(line.dishId)?.stockLinks ?? [],
  );
  const stockBefore = await stockLevels(
    tx,
    links.map((link) => link.stockItemId),
  );
  const { accepted, excluded, stock } = checkCart(
    input.lines,
    catalog.dishes,
    momentAt(catalog, now, stockBefore),
  );

  let order: Order | null = null;
  if (accepted.length > 0) {
    const orderDay = tradingDay(now, catalog.restaurant.timeZone);
    const number = orderDay === state.orderDay ? state.orderNumber + 1 : 1;
    await storeOrderNumber(tx.db, {
      id: restaurantId,
      orderDay,
      orderNumber: number,
    });
    const placedBy = caller.kind === 'guest' ? caller.tokenId : caller.userId;
    order = await storeOrder(tx, catalog, {
      sessionId,
      number,
      placedBy,
      tableLabel: state.tableLabel,
      allergies: input.allergies,
      lines: accepted,
    });
    await storeStockLevels(tx, catalog.dishes.values(), stockBefore, stock);
  }
  if (order && excluded.length === 0) return created(order);
  const message = order
    ? 'Some lines cannot be served and were left out. The rest were sent.'
    : 'None of these lines can be served, so nothing was sent.';
  return refused(conflict('lines_excluded', message), { order, excluded });
}
