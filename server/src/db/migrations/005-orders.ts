import { sql, type SchemaModule } from 'kysely';
import type { Alert, OrderItem } from '@tableside/core/api';
import type { Allergen } from '@tableside/core/diet';
import type { ItemStatus } from '@tableside/core/item-status';
import type { Role } from '@tableside/core/roles';
import type { StockLink } from '@tableside/core/visibility';
import { belongsTo, primary, required, type Flag, type Json } from '../columns';

/** The dish as it was when ordered; later edits never reach it. */
export type DishCopy = Pick<
  OrderItem,
  'name' | 'names' | 'choices' | 'avgCookMin' | 'station'
> & { stockLinks: StockLink[] };

export interface OrderRow {
  id: string;
  restaurantId: string;
  sessionId: string;
  number: number;
  placedBy: string;
  allergies: Json<Allergen[]>;
  sentAt: number;
  readyAlerted: Flag;
}

export interface OrderItemRow {
  id: string;
  restaurantId: string;
  sessionId: string;
  orderId: string;
  position: number;
  dishId: string;
  dish: Json<DishCopy>;
  qty: number;
  note: string;
  unitPriceMinor: number;
  status: ItemStatus;
  onBoard: Flag;
  rev: number;
  sentAt: number;
  preparingAt: number | null;
  preparingBy: string | null;
  readyAt: number | null;
  readyBy: string | null;
  servedAt: number | null;
  servedBy: string | null;
  cancelledAt: number | null;
  cancelledBy: string | null;
}

export interface AnswerRow {
  tokenId: string;
  key: string;
  /** Null for a key that was retired before any request used it. */
  requestHash: string | null;
  status: number;
  body: string;
}

export interface AlertRow {
  id: string;
  restaurantId: string;
  targetRole: Role;
  kind: Alert['kind'];
  refId: string;
  tableLabel: string;
  orderNumber: number | null;
  readBy: Json<string[]>;
  createdAt: number;
}

export interface OrderTables {
  orders: OrderRow;
  order_items: OrderItemRow;
  answers: AnswerRow;
  alerts: AlertRow;
}

export async function up(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('orders')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addColumn('number', 'integer', required)
    .addColumn('placedBy', 'text', required)
    .addColumn('allergies', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('readyAlerted', 'integer', required)
    .execute();

  await schema
    .createTable('order_items')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', required)
    .addColumn('sessionId', 'text', required)
    .addColumn('orderId', 'text', belongsTo('orders'))
    .addColumn('position', 'integer', required)
    .addColumn('dishId', 'text', required)
    .addColumn('dish', 'text', required)
    .addColumn('qty', 'integer', required)
    .addColumn('note', 'text', required)
    .addColumn('unitPriceMinor', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('onBoard', 'integer', required)
    .addColumn('rev', 'integer', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('preparingAt', 'bigint')
    .addColumn('preparingBy', 'text')
    .addColumn('readyAt', 'bigint')
    .addColumn('readyBy', 'text')
    .addColumn('servedAt', 'bigint')
    .addColumn('servedBy', 'text')
    .addColumn('cancelledAt', 'bigint')
    .addColumn('cancelledBy', 'text')
    .execute();
  // Without the second column, SQLite prefers to walk the whole history by time.
  await schema
    .createIndex('order_items_on_board')
    .on('order_items')
    .columns(['restaurantId', 'onBoard'])
    .where(sql.ref('onBoard'), '=', 1)
    .execute();
  await schema
    .createIndex('order_items_by_session')
    .on('order_items')
    .columns(['sessionId'])
    .execute();
  await schema
    .createIndex('order_items_by_time')
    .on('order_items')
    .columns(['restaurantId', 'sentAt'])
    .execute();

  await schema
    .createTable('answers')
    .addColumn('tokenId', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('requestHash', 'text')
    .addColumn('status', 'integer', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('answers_key', ['tokenId', 'key'])
    .execute();

  await schema
    .createTable('alerts')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', required)
    .addColumn('targetRole', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('refId', 'text', required)
    .addColumn('tableLabel', 'text', required)
    .addColumn('orderNumber', 'integer')
    .addColumn('readBy', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('alerts_by_role')
    .on('alerts')
    .columns(['restaurantId', 'targetRole', 'createdAt'])
    .execute();
}
