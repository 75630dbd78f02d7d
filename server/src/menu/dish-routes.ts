import type { Dish, DishPatch } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import type { Role } from '@tableside/core/roles';
import { assertRoom } from '../db/owned';
import type { Tx } from '../db/writer';
import { assertRole } from '../http/access';
import { conflict, notFound } from '../http/api-error';
import type { Routes } from '../http/router';
import { menuChanged } from '../live/announce';
import { assertValidDish, blankDish, patchedDish } from './dish-rules';
import { findDish, storeDishes } from './dishes';
import { assertOwnPhoto } from './photos';

/** Who besides the admin may set a field. */
const DELEGATED: Partial<Record<keyof DishPatch, Role[]>> = {
  available: ['chef', 'manager'],
  stockLinks: ['backoffice', 'manager'],
  rev: ['chef', 'backoffice', 'manager'],
};

export const dishRoutes: Routes = (route, { write, catalogs }) => {
  async function save(tx: Tx, dish: Dish): Promise<Dish> {
    assertValidDish(dish, await catalogs.within(tx));
    if (dish.photoUrl) await assertOwnPhoto(tx, dish.photoUrl);
    await storeDishes(tx, [dish]);
    await menuChanged(tx);
    return dish;
  }

  route('GET /dishes', async ({ caller }) => [
    ...(await catalogs.get(caller.restaurantId)).dishes.values(),
  ]);

  route('POST /dishes', ({ caller, body }) =>
    write(caller.restaurantId, async (tx) => {
      await assertRoom(tx, 'dishes', LIMITS.dishes, 'dishes');
      const last = await tx.db
        .selectFrom('dishes')
        .select(({ fn }) => fn.max('sort').as('sort'))
        .where('categoryId', '=', body.categoryId)
        .executeTakeFirst();
      return save(
        tx,
        patchedDish(blankDish(body.categoryId, (last?.sort ?? -1) + 1), body),
      );
    }),
  );

  route('PATCH /dishes/:id', ({ caller, params, body }) => {
    for (const field of Object.keys(body) as (keyof DishPatch)[])
      assertRole(caller, ['admin', ...(DELEGATED[field] ?? [])]);
    return write(caller.restaurantId, async (tx) => {
      const dish = await findDish(tx, params.id);
      if (body.rev !== undefined && body.rev !== dish.rev)
        throw conflict('edit_conflict', 'Someone else has changed this dish.', {
          dish,
        });
      return save(tx, patchedDish(dish, body));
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
