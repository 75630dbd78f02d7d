import type { SchemaModule } from 'kysely';
import type { Dish } from '@tableside/core/api';
import type { Texts } from '@tableside/core/translation';
import { belongsTo, primary, required, type Flag, type Json } from '../columns';

/** A dish is always read whole, so what no query filters on is one document. */
export type DishDetails = Omit<
  Dish,
  'id' | 'categoryId' | 'sort' | 'ratingAvg' | 'ratingCount' | 'rev'
>;

export interface LanguageRow {
  restaurantId: string;
  code: string;
  name: string;
  enabled: Flag;
  uiTexts: Json<Texts>;
  createdAt: number;
}

export interface CategoryRow {
  id: string;
  restaurantId: string;
  names: Json<Texts>;
  sort: number;
  station: string | null;
}

export interface TimeSlotRow {
  id: string;
  restaurantId: string;
  name: string;
  names: Json<Texts>;
  days: Json<number[]>;
  start: string;
  end: string;
}

export interface DishRow {
  id: string;
  restaurantId: string;
  categoryId: string;
  sort: number;
  details: Json<DishDetails>;
  ratingSum: number;
  ratingCount: number;
  rev: number;
}

export interface PhotoRow {
  id: string;
  restaurantId: string;
  createdAt: number;
  list: Buffer;
  detail: Buffer;
}

export interface MenuTables {
  photos: PhotoRow;
  languages: LanguageRow;
  categories: CategoryRow;
  time_slots: TimeSlotRow;
  dishes: DishRow;
}

export async function up(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('languages')
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('code', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('enabled', 'integer', required)
    .addColumn('uiTexts', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('languages_key', ['restaurantId', 'code'])
    .execute();

  await schema
    .createTable('categories')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('names', 'text', required)
    .addColumn('sort', 'integer', required)
    .addColumn('station', 'text')
    .execute();
  await schema
    .createIndex('categories_by_restaurant')
    .on('categories')
    .columns(['restaurantId'])
    .execute();

  await schema
    .createTable('time_slots')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('name', 'text', required)
    .addColumn('names', 'text', required)
    .addColumn('days', 'text', required)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .execute();
  await schema
    .createIndex('time_slots_by_restaurant')
    .on('time_slots')
    .columns(['restaurantId'])
    .execute();

  await schema
    .createTable('dishes')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('categoryId', 'text', belongsTo('categories'))
    .addColumn('sort', 'integer', required)
    .addColumn('details', 'text', required)
    .addColumn('ratingSum', 'integer', required)
    .addColumn('ratingCount', 'integer', required)
    .addColumn('rev', 'integer', required)
    .execute();
  await schema
    .createIndex('dishes_by_restaurant')
    .on('dishes')
    .columns(['restaurantId'])
    .execute();
  await schema
    .createIndex('dishes_by_category')
    .on('dishes')
    .columns(['categoryId'])
    .execute();

  await schema
    .createTable('photos')
    .addColumn('id', 'text', primary)
    .addColumn('restaurantId', 'text', belongsTo('restaurants'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('list', 'bytea', required)
    .addColumn('detail', 'bytea', required)
    .execute();
  await schema
    .createIndex('photos_by_restaurant')
    .on('photos')
    .columns(['restaurantId', 'createdAt'])
    .execute();
}
