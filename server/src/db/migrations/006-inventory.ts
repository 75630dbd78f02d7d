import type { SchemaModule } from 'kysely';
import type { Purchase } from '@tableside/core/api';
import { belongsTo, primary, required, type Json } from '../columns';

export interface StockItemRow {
  id: string;
  restaurantId: string;
  name: string;
  unit: string;
  /** In thousandths, as are the next two. */
  onHand: number;
  reserved: number;
  reorderLevel: number;
}

export interface PurchaseRow {
  id: string;
  restaurantId: string;
  supplier: string;
  date: string;
  lines: Json<Purchase['lines']>;
  createdBy: string;
  createdAt: number;
}

export interface InventoryTables {
  purchases: PurchaseRow;
  stock_items: StockItemRow;
}

export async function up(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('stock_items')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('name', 'text', required)
    .addColumn('unit', 'text', required)
    .addColumn('onHand', 'bigint', required)
    .addColumn('reserved', 'bigint', required)
    .addColumn('reorderLevel', 'bigint', required)
    .execute();
  await schema
    .createIndex('stock_items_by_restaurant')
    .on('stock_items')
    .columns(['restaurantId'])
    .execute();

  await schema
    .createTable('purchases')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('supplier', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('lines', 'text', required)
    .addColumn('createdBy', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('purchases_by_restaurant')
    .on('purchases')
    .columns(['restaurantId', 'id'])
    .execute();
}
