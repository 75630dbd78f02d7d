import type { SchemaModule } from 'kysely';
import { belongsTo, primary, required } from '../columns';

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

export interface InventoryTables {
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
}
