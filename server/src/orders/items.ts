import { sql } from 'kysely';
import type { OrderItem } from '@tableside/core/api';
import { ROLES } from '@tableside/core/roles';
import { fromJson, toIso } from '../db/columns';
import type {
  DishCopy,
  OrderItemRow,
  OrderRow,
} from '../db/migrations/005-orders';
import type { Scope } from '../db/owned';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { notFound } from '../http/api-error';
import { announce } from '../live/announce';

const FINISHED_ITEMS_SHOWN = 500;

/** What all the items of an order share. */
export type Ticket = Pick<
  OrderItem,
  'orderNumber' | 'tableLabel' | 'allergies' | 'sentAt'
>;

/** An item with what its ticket shows of its order and table. */
export type TicketRow = OrderItemRow &
  Pick<OrderRow, 'number' | 'allergies'> & { tableLabel: string };

export function describeItem(
  row: OrderItemRow,
  { name, names, choices, avgCookMin, station }: DishCopy,
  { orderNumber, tableLabel, allergies, sentAt }: Ticket,
): OrderItem {
  const {
    id,
    orderId,
    position,
    sessionId,
    dishId,
    qty,
    note,
    unitPriceMinor,
    status,
    rev,
  } = row;
  const movedAt =
    row.cancelledAt ?? row.servedAt ?? row.readyAt ?? row.preparingAt;
  return {
    id,
    orderId,
    orderNumber,
    position,
    sessionId,
    tableLabel,
    sentAt,
    allergies,
    dishId,
    name,
    names,
    qty,
    choiceIds: choices.map((choice) => choice.id),
    choices,
    note,
    unitPriceMinor,
    avgCookMin,
    station,
    status,
    statusAt: movedAt === null ? sentAt : toIso(movedAt),
    startedAt: row.preparingAt === null ? null : toIso(row.preparingAt),
    onBoard: row.onBoard === 1,
    rev,
  };
}

export function toItem(row: TicketRow): OrderItem {
  return describeItem(row, fromJson(row.dish), {
    orderNumber: row.number,
    tableLabel: row.tableLabel,
    allergies: fromJson(row.allergies),
    sentAt: toIso(row.sentAt),
  });
}

export function announceItem(tx: Tx, item: OrderItem): OrderItem {
  announce(
    tx,
    { roles: ROLES, sessionId: item.sessionId },
    { type: 'item.updated', item },
  );
  return item;
}

function tickets(db: Db) {
  return db
    .selectFrom('order_items as item')
    .innerJoin('orders', 'orders.id', 'item.orderId')
    .innerJoin('sessions', 'sessions.id', 'item.sessionId')
    .selectAll('item')
    .select(['orders.number', 'orders.allergies', 'sessions.tableLabel']);
}

/** Sorted here: asked to, SQLite would walk the whole history's time index instead. */
function oldestFirst(rows: TicketRow[]): TicketRow[] {
  return rows.sort(
    (a, b) =>
      a.sentAt - b.sentAt || a.number - b.number || a.position - b.position,
  );
}

export async function findTicketRow(
  { db, restaurantId }: Scope,
  id: string,
): Promise<TicketRow> {
  const row = await tickets(db).where('item.id', '=', id).executeTakeFirst();
  if (row?.restaurantId !== restaurantId) throw notFound('item');
  return row;
}

/** The caller has checked that the Session is the restaurant's. */
export async function sessionItems(
  db: Db,
  sessionId: string,
): Promise<OrderItem[]> {
  return oldestFirst(
    await tickets(db).where('item.sessionId', '=', sessionId).execute(),
  ).map(toItem);
}

export async function boardItems({
  db,
  restaurantId,
}: Scope): Promise<OrderItem[]> {
  // A literal, which the partial index needs.
  const rows = await tickets(db)
    .where('item.restaurantId', '=', restaurantId)
    .where('item.onBoard', '=', sql.lit(1))
    .execute();
  return oldestFirst(rows).map(toItem);
}

export async function finishedItems(
  { db, restaurantId }: Scope,
  since: number,
): Promise<OrderItem[]> {
  const rows = await tickets(db)
    .where('item.restaurantId', '=', restaurantId)
    .where('item.sentAt', '>=', since)
    .where('item.status', 'in', ['served', 'cancelled'])
    .orderBy('item.sentAt', 'desc')
    .limit(FINISHED_ITEMS_SHOWN)
    .execute();
  return oldestFirst(rows).map(toItem);
}

/** Sends a Session's tickets again after its table's label has changed. */
export async function relabelItems(tx: Tx, sessionId: string): Promise<void> {
  await tx.db
    .updateTable('order_items')
    .set((eb) => ({ rev: eb('rev', '+', 1) }))
    .where('sessionId', '=', sessionId)
    .execute();
  for (const item of await sessionItems(tx.db, sessionId))
    announceItem(tx, item);
}
