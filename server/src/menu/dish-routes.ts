import type { Dish, DishPatch } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import type { Role } from '@tableside/core/roles';
import { assertRoom } from '../db/owned';
import type { Tx } from '../db/writer';
import { assertRole } from '../http/access';
import { conflict, notFound } from '../http/api-error';
import { compress, negotiate, type Compressed } from '../http/compressed';
import type { Routes } from '../http/router';
import { menuChanged } from '../live/announce';
import { loadOutline, type Catalog } from './catalog';
import {
  assertValidDish,
  blankDish,
  differOnlyInAvailability,
  patchedDish,
} from './dish-rules';
import { findDish, nextDishSort, storeDishes } from './dishes';
import { assertOwnPhoto } from './photos';

/** Who besides the admin may set a field. */
const DELEGATED: Partial<Record<string, Role[]>> = {
  available: ['chef', 'manager'],
  optionGroups: ['chef', 'manager'],
  stockLinks: ['backoffice', 'manager'],
  seenRev: ['chef', 'backoffice', 'manager'],
} satisfies Partial<Record<keyof DishPatch, Role[]>>;

async function save(tx: Tx, dish: Dish): Promise<Dish> {
  assertValidDish(dish, await loadOutline(tx));
  if (dish.photoUrl) await assertOwnPhoto(tx, dish.photoUrl);
  await storeDishes(tx, [dish]);
  await menuChanged(tx);
  return dish;
}

export const dishRoutes: Routes = (route, { write, catalogs }) => {
  // A large menu is megabytes, and every staff screen asks for it after each change.
  const lists = new WeakMap<Catalog, Promise<Compressed>>();

  route('GET /dishes', async ({ caller, request, reply }) => {
    const catalog = await catalogs.get(caller.restaurantId);
    const list =
      lists.get(catalog) ??
      compress(JSON.stringify([...catalog.dishes.values()]));
    lists.set(catalog, list);
    return negotiate(await list, request, reply);
  });

  route('POST /dishes', ({ caller, body }) =>
    write(caller.restaurantId, async (tx) => {
      await assertRoom(tx, 'dishes', LIMITS.dishes, 'dishes');
      const sort = await nextDishSort(tx, body.categoryId);
      return save(tx, patchedDish(blankDish(body.categoryId, sort), body));
    }),
  );

  route('PATCH /dishes/:id', ({ caller, params, body }) => {
    for (const field of Object.keys(body))
      assertRole(caller, ['admin', ...(DELEGATED[field] ?? [])]);
    return write(caller.restaurantId, async (tx) => {
      const dish = await findDish(tx, params.id);
      if (body.seenRev !== undefined && body.seenRev !== dish.rev)
        throw conflict('edit_conflict', 'Someone else has changed this dish.', {
          dish,
        });
      const next = patchedDish(dish, body);
      if (!differOnlyInAvailability(dish.optionGroups, next.optionGroups))
        assertRole(
          caller,
          ['admin'],
          'Your role can change only whether a choice is available.',
        );
      if (next.categoryId !== dish.categoryId)
        next.sort = body.sort ?? (await nextDishSort(tx, next.categoryId));
      return save(tx, next);
    });
  });

  route('PATCH /dishes/:id/choices/:choiceId', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) => {
      const dish = await findDish(tx, params.id);
      const choice = dish.optionGroups
        .flatMap((group) => group.choices)
        .find(({ id }) => id === params.choiceId);
      if (!choice) throw notFound('choice');
      choice.available = body.available;
      return save(tx, patchedDish(dish, {}));
    }),
  );

  route('DELETE /dishes/:id', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) => {
      const { id } = await findDish(tx, params.id);
      await tx.db.deleteFrom('dishes').where('id', '=', id).execute();
      await menuChanged(tx);
    }),
  );
};
