import { sql, type Selectable } from 'kysely';
import { conflict, notFound } from '../http/api-error';
import type { Database, Db } from './schema';

/** A view of one restaurant's records. A transaction is one. */
export interface Scope {
  db: Db;
  restaurantId: string;
}

type TableWith<Columns> = {
  [T in keyof Database]: Database[T] extends Columns ? T : never;
}[keyof Database];

/** A record by its id. Another restaurant's is as missing as one that never existed. */
export async function ownedRow<
  T extends TableWith<{ id: string; restaurantId: string }>,
>(
  { db, restaurantId }: Scope,
  table: T,
  id: string,
  noun: string,
): Promise<Selectable<Database[T]>> {
  const query = sql<
    Selectable<Database[T]>
  >`select * from ${sql.table(table)} where id = ${id} and "restaurantId" = ${restaurantId}`;
  const [row] = (await query.execute(db)).rows;
  if (!row) throw notFound(noun);
  return row;
}

/** Refuses when `adding` more records would pass a restaurant's limit. */
export async function assertRoom(
  { db, restaurantId }: Scope,
  table: TableWith<{ restaurantId: string }>,
  limit: number,
  plural: string,
  adding = 1,
): Promise<void> {
  const query = sql<{
    count: number;
  }>`select count(*) as count from ${sql.table(table)} where "restaurantId" = ${restaurantId}`;
  const [row] = (await query.execute(db)).rows;
  if ((row?.count ?? 0) + adding > limit) {
    throw conflict(
      'limit_reached',
      `A restaurant can have at most ${limit.toLocaleString('en')} ${plural}.`,
    );
  }
}
