import { nameProblems } from '@tableside/core/dish-problems';
import { LIMITS } from '@tableside/core/limits';
import { assertRoom } from '../db/owned';
import { conflict, invalid } from '../http/api-error';
import type { Routes } from '../http/router';
import { menuChanged } from '../live/announce';
import { restaurantRow } from '../restaurant/restaurants';
import { loadOutline } from './catalog';
import {
  addCategory,
  findCategory,
  listCategories,
  storeCategories,
} from './categories';
import { copiedDish } from './dish-rules';
import { listDishes, nextDishSort, storeDishes } from './dishes';
import { assertAsItWas, assertNoProblem, reordered } from './edit-rules';

export const categoryRoutes: Routes = (route, { db, write }) => {
  route('GET /categories', ({ caller: { restaurantId } }) =>
    listCategories({ db, restaurantId }),
  );

  route('POST /categories', ({ caller, body }) =>
    write(caller.restaurantId, async (tx) =>
      addCategory(tx, await loadOutline(tx), body),
    ),
  );

  route(
    'PATCH /categories/:id',
    ({ caller, params, body: { was, ...fields } }) =>
      write(caller.restaurantId, async (tx) => {
        const before = await findCategory(tx, params.id);
        assertAsItWas(before, was, 'category');
        const category = { ...before, ...fields };
        category.station ||= null;
        const { defaultLang } = await restaurantRow(tx);
        assertNoProblem(nameProblems(category.names, defaultLang));
        await storeCategories(tx, [category]);
        await menuChanged(tx);
        return category;
      }),
  );

  route('POST /categories/:id/copy', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) => {
      const source = await findCategory(tx, params.id);
      const dishes = await listDishes(tx, source.id);
      await assertRoom(tx, 'dishes', LIMITS.dishes, 'dishes', dishes.length);
      // Equal places are ordered by age, so the copy follows its source.
      const copy = await addCategory(tx, await loadOutline(tx), {
        ...source,
        ...body,
      });
      await storeDishes(
        tx,
        dishes.map((dish) => copiedDish(dish, copy.id)),
      );
      return copy;
    }),
  );

  route('PUT /categories/order', ({ caller, body }) =>
    write(caller.restaurantId, async (tx) => {
      const categories = await listCategories(tx);
      await storeCategories(tx, reordered(categories, body.ids, 'category'));
      await menuChanged(tx);
    }),
  );

  route('PUT /categories/:id/order', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) => {
      const { id } = await findCategory(tx, params.id);
      const dishes = await listDishes(tx, id);
      await storeDishes(tx, reordered(dishes, body.ids, 'dish'));
      await menuChanged(tx);
    }),
  );

  route('DELETE /categories/:id', ({ caller, params, query }) =>
    write(caller.restaurantId, async (tx) => {
      const { id } = await findCategory(tx, params.id);
      const dishes = await listDishes(tx, id);
      if (query.moveTo === id)
        throw invalid('moveTo', 'Choose another category for its dishes.');
      if (query.moveTo) {
        const { id: categoryId } = await findCategory(tx, query.moveTo);
        const firstSort = await nextDishSort(tx, categoryId);
        const moved = dishes.map((dish, place) => ({
          ...dish,
          categoryId,
          sort: firstSort + place,
          rev: dish.rev + 1,
        }));
        await storeDishes(tx, moved);
      } else if (dishes.length > 0 && !query.deleteDishes) {
        throw conflict(
          'category_in_use',
          'This category still has dishes. Move them or delete them with it.',
        );
      }
      await tx.db.deleteFrom('dishes').where('categoryId', '=', id).execute();
      await tx.db.deleteFrom('categories').where('id', '=', id).execute();
      await menuChanged(tx);
    }),
  );
};
