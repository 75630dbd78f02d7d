import type { SchemaModule } from 'kysely';
import { belongsTo, primary, required } from '../columns';

export interface RatingRow {
  id: string;
  restaurantId: string;
  sessionId: string;
  dishId: string;
  stars: number;
  comment: string;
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
    .addColumn('stars', 'integer', required)
    .addColumn('comment', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('ratings_once')
    .on('ratings')
    .columns(['sessionId', 'dishId'])
    .unique()
    .execute();
}
