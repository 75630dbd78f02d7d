import type { Order, OrderItem } from '@tableside/core/api';
import type { Allergen } from '@tableside/core/diet';
import { chosenOf, unitPrice } from '@tableside/core/options';
import { pickText } from '@tableside/core/translation';
import { raiseAlert } from '../alerts/alerts';
import { newId, toIso, toJson } from '../db/columns';
import type {
  DishCopy,
  OrderItemRow,
  OrderRow,
} from '../db/migrations/005-orders';
import { preparedWrite } from '../db/prepared';
import type { Tx } from '../db/writer';
import type { Catalog } from '../menu/catalog';
import { announceItem, describeItem } from './items';
import type { AcceptedLine } from './line-check';

interface NewOrder extends Pick<Order, 'sessionId' | 'number' | 'placedBy'> {
  tableLabel: string;
  allergies: Allergen[];
  lines: AcceptedLine[];
}

const insertOrder = preparedWrite((db, row: OrderRow) =>
  db.insertInto('orders').values(row),
);

const insertItem = preparedWrite((db, row: OrderItemRow) =>
  db.insertInto('order_items').values(row),
);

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

/** Stores the order with its own copy of each dish, and tells the kitchen. */
export async function storeOrder(
  tx: Tx,
  catalog: Catalog,
  { sessionId, number, placedBy, tableLabel, allergies, lines }: NewOrder,
): Promise<Order> {
  const { restaurantId, now } = tx;
  const id = newId();
  const ticket = {
    orderNumber: number,
    tableLabel,
    allergies,
    sentAt: toIso(now),
  };
  await insertOrder(tx.db, {
    id,
    restaurantId,
    sessionId,
    number,
    placedBy,
    allergies: toJson(allergies),
    sentAt: now,
    readyAlerted: 0,
  });

  const items: OrderItem[] = [];
  for (const [position, accepted] of lines.entries()) {
    const { dish, line } = accepted;
    const copy = copyOf(accepted, catalog);
    const row: OrderItemRow = {
      id: newId(),
      restaurantId,
      sessionId,
      orderId: id,
      position,
      dishId: dish.id,
      dish: toJson(copy),
      qty: line.qty,
      note: line.note,
      unitPriceMinor: unitPrice(dish, line.choiceIds),
      sentAt: now,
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
    };
    await insertItem(tx.db, row);
    items.push(announceItem(tx, describeItem(row, copy, ticket)));
  }
  await raiseAlert(tx, 'orderPlaced', {
    refId: id,
    tableLabel,
    orderNumber: number,
  });
  return { id, sessionId, number, placedBy, sentAt: ticket.sentAt, items };
}
