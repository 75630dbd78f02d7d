import type {
  Order,
  OrderInput,
  Restaurant,
  Session,
} from '@tableside/core/api';
import { tradingDay } from '@tableside/core/local-time';
import { chosenOf, unitPrice } from '@tableside/core/options';
import { pickText } from '@tableside/core/translation';
import type { RestaurantCaller } from '../accounts/callers';
import { raiseAlert } from '../alerts/alerts';
import { newId, toIso, toJson } from '../db/columns';
import type {
  DishCopy,
  OrderItemRow,
  OrderRow,
} from '../db/migrations/005-orders';
import type { Tx } from '../db/writer';
import { conflict, notFound, type ApiError } from '../http/api-error';
import { created, refused, type Answer } from '../http/idempotency';
import { stockLevels, storeStockLevels } from '../inventory/stock-levels';
import { momentAt, type Catalog } from '../menu/catalog';
import type { Catalogs } from '../menu/catalogs';
import { sessionIdFor, settledRefusal } from '../tables/sessions';
import { announceItem } from './items';
import { checkCart, type AcceptedLine } from './line-check';

const UNMOVED = {
  status: 'new',
  onBoard: 1,
  rev: 0,
  preparingAt: null,
  preparingBy: null,
  readyAt: null,
  readyBy: null,
  servedAt: null,
  servedBy: null,
  cancelledAt: null,
  cancelledBy: null,
} as const;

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

function copyOf({ dish, line }: AcceptedLine, catalog: Catalog): DishCopy {
  const chain = [catalog.restaurant.defaultLang];
  return {
    name: pickText(dish.names, chain),
    names: dish.names,
    choices: chosenOf(dish, line.choiceIds).map(({ id, names }) => ({
      id,
      name: pickText(names, chain),
      names,
    })),
    avgCookMin: dish.avgCookMin,
    station:
      catalog.categories.find(({ id }) => id === dish.categoryId)?.station ??
      null,
    stockLinks: dish.stockLinks,
  };
}

async function storeOrder(
  tx: Tx,
  order: OrderRow,
  tableLabel: string,
  lines: AcceptedLine[],
  catalog: Catalog,
): Promise<Order> {
  const { id, restaurantId, sessionId, number, placedBy, allergies, sentAt } =
    order;
  const rows = lines.map((accepted, position): OrderItemRow => {
    const { dish, line } = accepted;
    return {
      id: newId(),
      restaurantId,
      sessionId,
      orderId: id,
      position,
      dishId: dish.id,
      dish: toJson(copyOf(accepted, catalog)),
      qty: line.qty,
      note: line.note,
      unitPriceMinor: unitPrice(dish, line.choiceIds),
      sentAt,
      ...UNMOVED,
    };
  });
  await tx.db.insertInto('orders').values(order).execute();
  await tx.db.insertInto('order_items').values(rows).execute();
  const items = rows.map((row) =>
    announceItem(tx, { ...row, number, allergies, tableLabel }),
  );
  await raiseAlert(tx, 'orderPlaced', {
    refId: id,
    tableLabel,
    orderNumber: number,
  });
  return { id, sessionId, number, placedBy, sentAt: toIso(sentAt), items };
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
  const state = await tx.db
    .selectFrom('sessions')
    .innerJoin('restaurants', 'restaurants.id', 'sessions.restaurantId')
    .select(['status', 'tableLabel', 'menuVersion', 'orderDay', 'orderNumber'])
    .where('sessions.id', '=', sessionId)
    .where('restaurantId', '=', restaurantId)
    .executeTakeFirst();
  if (!state) throw notFound('Session');
  const catalog = await catalogs.within(tx, state.menuVersion);
  const refusal = whyNotOrdering(caller, state.status, catalog.restaurant);
  if (refusal) return refused(refusal);

  const links = input.lines.flatMap(
    (line) => catalog.dishes.get(line.dishId)?.stockLinks ?? [],
  );
  const stockBefore = await stockLevels(
    tx,
    links.map((link) => link.stockItemId),
  );
  const { accepted, excluded, stock } = checkCart(input.lines, catalog.dishes, {
    ...momentAt(catalog, now),
    stock: stockBefore,
  });

  let order: Order | null = null;
  if (accepted.length > 0) {
    const orderDay = tradingDay(now, catalog.restaurant.timeZone);
    const number = orderDay === state.orderDay ? state.orderNumber + 1 : 1;
    await tx.db
      .updateTable('restaurants')
      .set({ orderDay, orderNumber: number })
      .where('id', '=', restaurantId)
      .execute();
    const placedBy = caller.kind === 'guest' ? caller.tokenId : caller.userId;
    const row: OrderRow = {
      id: newId(),
      restaurantId,
      sessionId,
      number,
      placedBy,
      allergies: toJson(input.allergies),
      sentAt: now,
      readyAlerted: 0,
    };
    order = await storeOrder(tx, row, state.tableLabel, accepted, catalog);
    await storeStockLevels(tx, catalog.dishes.values(), stockBefore, stock);
  }
  if (order && excluded.length === 0) return created(order);
  const message = order
    ? 'Some lines cannot be served and were left out. The rest were sent.'
    : 'None of these lines can be served, so nothing was sent.';
  return refused(conflict('lines_excluded', message, { order, excluded }));
}
