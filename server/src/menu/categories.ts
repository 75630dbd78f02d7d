import type { Category, Received } from '@tableside/core/api';
import { nameProblems } from '@tableside/core/dish-problems';
import { LIMITS } from '@tableside/core/limits';
import type { Texts } from '@tableside/core/translation';
import { fromJson, newId, toJson } from '../db/columns';
import type { CategoryRow } from '../db/migrations/003-menu';
import { assertRoom, ownedRow, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { menuChanged } from '../live/announce';
import type { Catalog } from './catalog';
import { assertNoProblem } from './edit-rules';

const toCategory = (row: CategoryRow): Category => ({
  ...row,
  names: fromJson(row.names),
});

export async function listCategories({
  db,
  restaurantId,
}: Scope): Promise<Category[]> {
  const rows = await db
    .selectFrom('categories')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .orderBy('sort')
    .orderBy('id')
    .execute();
  return rows.map(toCategory);
}

export async function findCategory(
  scope: Scope,
  id: string,
): Promise<Category> {
  return toCategory(await ownedRow(scope, 'categories', id, 'category'));
}

/** Inserts or updates categories. Follow it with `menuChanged`. */
export async function storeCategories(
  tx: Tx,
  categories: readonly Category[],
): Promise<void> {
  for (const category of categories) {
    const row = { ...category, names: toJson<Texts>(category.names) };
    await tx.db
      .insertInto('categories')
      .values(row)
      .onConflict((on) => on.column('id').doUpdateSet(row))
      .execute();
  }
}

export async function addCategory(
  tx: Tx,
  catalog: Pick<Catalog, 'restaurant' | 'categories'>,
  input: Received<'POST /categories', 'body'>,
): Promise<Category> {
  assertNoProblem(nameProblems(input.names, catalog.restaurant.defaultLang));
  await assertRoom(tx, 'categories', LIMITS.categories, 'categories');
  const category: Category = {
    id: newId(),
    restaurantId: tx.restaurantId,
    names: input.names,
    sort: input.sort ?? (catalog.categories.at(-1)?.sort ?? -1) + 1,
    station: input.station || null,
  };
  await storeCategories(tx, [category]);
  await menuChanged(tx);
  return category;
}
