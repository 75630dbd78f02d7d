import type { Dish } from '@tableside/core/api';
import { fromJson, toJson } from '../db/columns';
import type { DishDetails, DishRow } from '../db/migrations/003-menu';
import { ownedRow, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';

const ROWS_PER_INSERT = 500;

function toDish({
  id,
  categoryId,
  sort,
  details,
  ratingSum,
  ratingCount,
  rev,
}: DishRow): Dish {
  return {
    id,
    categoryId,
    sort,
    ...fromJson(details),
    ratingAvg: ratingCount && ratingSum / ratingCount,
    ratingCount,
    rev,
  };
}

function toRow(
  restaurantId: string,
  { id, categoryId, sort, ratingAvg, ratingCount, rev, ...details }: Dish,
): DishRow {
  const ratingSum = Math.round(ratingAvg * ratingCount);
  return {
    id,
    restaurantId,
    categoryId,
    sort,
    details: toJson<DishDetails>(details),
    ratingSum,
    ratingCount,
    rev,
  };
}

/** The restaurant's dishes, or those of one category, in menu order. */
export async function listDishes(
  { db, restaurantId }: Scope,
  categoryId?: string,
): Promise<Dish[]> {
  const all = db
    .selectFrom('dishes')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .orderBy('sort')
    .orderBy('id');
  const query = categoryId ? all.where('categoryId', '=', categoryId) : all;
  return (await query.execute()).map(toDish);
}

/** The place after a category's last dish. */
export async function nextDishSort(
  { db }: Scope,
  categoryId: string,
): Promise<number> {
  const last = await db
    .selectFrom('dishes')
    .select(({ fn }) => fn.max('sort').as('sort'))
    .where('categoryId', '=', categoryId)
    .executeTakeFirst();
  return (last?.sort ?? -1) + 1;
}

export async function findDish(scope: Scope, id: string): Promise<Dish> {
  return toDish(await ownedRow(scope, 'dishes', id, 'dish'));
}

/** Inserts or updates dishes, leaving stored ratings alone. Follow it with `menuChanged`. */
export async function storeDishes(
  tx: Tx,
  dishes: readonly Dish[],
): Promise<void> {
  for (let at = 0; at < dishes.length; at += ROWS_PER_INSERT) {
    await tx.db
      .insertInto('dishes')
      .values(
        dishes
          .slice(at, at + ROWS_PER_INSERT)
          .map((dish) => toRow(tx.restaurantId, dish)),
      )
      .onConflict((on) =>
        on.column('id').doUpdateSet(({ ref }) => ({
          categoryId: ref('excluded.categoryId'),
          sort: ref('excluded.sort'),
          details: ref('excluded.details'),
          rev: ref('excluded.rev'),
        })),
      )
      .execute();
  }
}
