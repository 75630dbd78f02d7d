import type { Category, Received } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import type { Texts } from '@tableside/core/translation';
import { fromJson, newId, toJson } from '../db/columns';
import { assertRoom, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { menuChanged } from '../live/announce';
import { assertNamed } from './dish-rules';
import type { Catalog } from './catalog';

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
  return rows.map((row) => ({ ...row, names: fromJson(row.names) }));
}

export async function addCategory(
  tx: Tx,
  catalog: Catalog,
  input: Received<'POST /categories', 'body'>,
): Promise<Category> {
  assertNamed(input.names, catalog.restaurant.defaultLang, 'names');
  await assertRoom(tx, 'categories', LIMITS.categories, 'categories');
  const category: Category = {
    id: newId(),
    restaurantId: tx.restaurantId,
    names: input.names,
    sort: input.sort ?? (catalog.categories.at(-1)?.sort ?? -1) + 1,
    station: input.station || null,
  };
  await tx.db
    .insertInto('categories')
    .values({ ...category, names: toJson<Texts>(category.names) })
    .execute();
  await menuChanged(tx);
  return category;
}
