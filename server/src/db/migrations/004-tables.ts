import { sql, type SchemaModule } from 'kysely';
import type { ServiceRequest, Session } from '@tableside/core/api';
import { belongsTo, primary, required } from '../columns';

export interface TableRow {
  id: string;
  restaurantId: string;
  label: string;
  code: string;
  seats: number;
}

export interface SessionRow {
  id: string;
  restaurantId: string;
  tableId: string;
  /** A copy, so that history outlives the table. */
  tableLabel: string;
  guestUserId: string | null;
  lang: string;
  status: Session['status'];
  openedAt: number;
  /** When a phone last joined or called. */
  activeAt: number;
  rev: number;
}

export interface RequestRow {
  id: string;
  restaurantId: string;
  sessionId: string;
  type: ServiceRequest['type'];
  status: ServiceRequest['status'];
  createdAt: number;
}

export interface TableTables {
  dining_tables: TableRow;
  sessions: SessionRow;
  requests: RequestRow;
}

export async function up(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('dining_tables')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('label', 'text', required)
    .addColumn('code', 'text', required)
    .addColumn('seats', 'integer', required)
    .execute();
  await schema
    .createIndex('dining_tables_by_code')
    .on('dining_tables')
    .columns(['code'])
    .unique()
    .execute();
  await schema
    .createIndex('dining_tables_by_restaurant')
    .on('dining_tables')
    .columns(['restaurantId'])
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('tableId', 'text', required)
    .addColumn('tableLabel', 'text', required)
    .addColumn('guestUserId', 'text')
    .addColumn('lang', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('openedAt', 'bigint', required)
    .addColumn('activeAt', 'bigint', required)
    .addColumn('rev', 'integer', required)
    .execute();
  await schema
    .createIndex('sessions_one_live_per_table')
    .on('sessions')
    .columns(['tableId'])
    .unique()
    .where(sql.ref('status'), '!=', 'closed')
    .execute();
  await schema
    .createIndex('sessions_by_status')
    .on('sessions')
    .columns(['status', 'restaurantId'])
    .execute();

  await schema
    .createTable('requests')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addColumn('type', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('requests_by_status')
    .on('requests')
    .columns(['restaurantId', 'status'])
    .execute();
  await schema
    .createIndex('requests_by_session')
    .on('requests')
    .columns(['sessionId'])
    .execute();
}
