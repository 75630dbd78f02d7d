import { sql, type SchemaModule } from 'kysely';
import type { Payment } from '@tableside/core/api';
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

export interface PaymentRow {
  id: string;
  restaurantId: string;
  sessionId: string;
  billId: string;
  method: Payment['method'];
  status: Payment['status'];
  amountMinor: number;
  tenderedMinor: number;
  providerRef: string | null;
  reason: string | null;
  /** The member of staff; null when a guest paid by gateway. */
  takenBy: string | null;
  createdAt: number;
}

export interface BillingTables {
  bills: BillRow;
  payments: PaymentRow;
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

  await schema
    .createTable('payments')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addColumn('billId', 'text', belongsTo('bills'))
    .addColumn('method', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('amountMinor', 'bigint', required)
    .addColumn('tenderedMinor', 'bigint', required)
    .addColumn('providerRef', 'text')
    .addColumn('reason', 'text')
    .addColumn('takenBy', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('payments_by_bill')
    .on('payments')
    .column('billId')
    .execute();
  await schema
    .createIndex('payments_one_per_bill')
    .on('payments')
    .column('billId')
    .unique()
    .where(sql.ref('status'), '!=', 'failed')
    .execute();
  await schema
    .createIndex('payments_pending')
    .on('payments')
    .column('sessionId')
    .where(sql.ref('status'), '=', 'pending')
    .execute();
}
