import type { SchemaModule } from 'kysely';
import type { Texts } from '@tableside/core/translation';
import { belongsTo, primary, required, type Json } from '../columns';

export interface RatingRow {
  id: string;
  restaurantId: string;
  sessionId: string;
  dishId: string;
  dishNames: Json<Texts>;
  tableLabel: string;
  stars: number;
  comment: string;
  /** Null for a rating that is no complaint. */
  complaint: 'open' | 'resolved' | null;
  answer: string;
  createdAt: number;
}

export interface RatingTables {
  ratings: RatingRow;
}

export async function up(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('ratings')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addColumn('dishId', 'text', required)
    .addColumn('dishNames', 'text', required)
    .addColumn('tableLabel', 'text', required)
    .addColumn('stars', 'integer', required)
    .addColumn('comment', 'text', required)
    .addColumn('complaint', 'text')
    .addColumn('answer', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('ratings_once')
    .on('ratings')
    .columns(['sessionId', 'dishId'])
    .unique()
    .execute();
  await schema
    .createIndex('ratings_by_complaint')
    .on('ratings')
    .columns(['restaurantId', 'complaint', 'createdAt'])
    .execute();
}
