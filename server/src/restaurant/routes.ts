import { describeAccount } from '../accounts/accounts';
import { toFlag } from '../db/columns';
import { forbidden } from '../http/api-error';
import type { Routes } from '../http/router';
import { menuChanged } from '../live/announce';
import { createRestaurant, restaurantRow, toRestaurant } from './restaurants';
import { changeSettings } from './settings';

export const restaurantRoutes: Routes = (
  route,
  { db, config, write, writeShared },
) => {
  route('POST /restaurants', ({ caller, body }) =>
    writeShared(async (tx) => {
      const { canCreateRestaurant } = await describeAccount(
        tx.db,
        config,
        caller,
      );
      if (!canCreateRestaurant)
        throw forbidden(
          'Only an owner named in OWNER_EMAILS can create a restaurant here.',
        );
      return createRestaurant(tx, caller, body);
    }),
  );

  route('GET /restaurant', async ({ caller: { restaurantId } }) =>
    toRestaurant(await restaurantRow({ db, restaurantId })),
  );

  route('PATCH /restaurant', ({ caller, body }) =>
    write(caller.restaurantId, (tx) => changeSettings(tx, body)),
  );

  route('PUT /restaurant/ordering', ({ caller, body: { paused, message } }) =>
    write(caller.restaurantId, async (tx) => {
      await tx.db
        .updateTable('restaurants')
        .set({
          orderingPaused: toFlag(paused),
          pauseMessage: paused ? message : '',
        })
        .where('id', '=', tx.restaurantId)
        .execute();
      await menuChanged(tx);
      return toRestaurant(await restaurantRow(tx));
    }),
  );
};
