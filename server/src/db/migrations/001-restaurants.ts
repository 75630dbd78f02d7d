import type { SchemaModule } from 'kysely';
import { primary, required, type Flag } from '../columns';

export interface RestaurantRow {
  id: string;
  name: string;
  currency: string;
  defaultLang: string;
  taxThousandths: number;
  pricesIncludeTax: Flag;
  timeZone: string;
  orderingPaused: Flag;
  pauseMessage: string;
  /** Rises whenever the menu that guests see may have changed. */
  menuVersion: number;
  /** The trading day of the latest order; null until the first. */
  orderDay: string | null;
  orderNumber: number;
  createdAt: number;
}

export interface RestaurantTables {
  restaurants: RestaurantRow;
}

export async function up(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('restaurants')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('defaultLang', 'text', required)
    .addColumn('taxThousandths', 'integer', required)
    .addColumn('pricesIncludeTax', 'integer', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('orderingPaused', 'integer', required)
    .addColumn('pauseMessage', 'text', required)
    .addColumn('menuVersion', 'integer', required)
    .addColumn('orderDay', 'text')
    .addColumn('orderNumber', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
}
