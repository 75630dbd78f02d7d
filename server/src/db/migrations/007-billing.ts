import { sql, type SchemaModule } from 'kysely';
import { belongsTo, primary, required, type Flag } from '../columns';

export interface BillRow {
  id: string;
  restaurantId: string;
  sessionId: string;
  status: 'draft' | 'paid' | 'void';
  subtotalMinor: number;
  discountMinor: number;
  taxMinor: number;
  totalMinor: number;
  taxThousandths: number;
  pricesIncludeTax: Flag;
  paidAt: number | null;
}

export interface BillingTables {
  bills: BillRow;
}

export async function up(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('bills')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addColumn('status', 'text', required)
    .addColumn('subtotalMinor', 'bigint', required)
    .addColumn('discountMinor', 'bigint', required)
    .addColumn('taxMinor', 'bigint', required)
    .addColumn('totalMinor', 'bigint', required)
    .addColumn('taxThousandths', 'integer', required)
    .addColumn('pricesIncludeTax', 'integer', required)
    .addColumn('paidAt', 'bigint')
    .execute();
  await schema
    .createIndex('bills_one_current_per_session')
    .on('bills')
    .columns(['sessionId'])
    .unique()
    .where(sql.ref('status'), '!=', 'void')
    .execute();
  await schema
    .createIndex('bills_by_session')
    .on('bills')
    .column('sessionId')
    .execute();
  await schema
    .createIndex('bills_by_paid_time')
    .on('bills')
    .columns(['restaurantId', 'paidAt'])
    .execute();
}
