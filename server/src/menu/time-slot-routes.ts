import { TimeSlotInput, type TimeSlot } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import { withText } from '@tableside/core/menu-texts';
import { pickText } from '@tableside/core/translation';
import { newId } from '../db/columns';
import { assertRoom } from '../db/owned';
import type { Tx } from '../db/writer';
import { conflict } from '../http/api-error';
import type { Routes } from '../http/router';
import { menuChanged } from '../live/announce';
import { restaurantRow } from '../restaurant/restaurants';
import { assertAsItWas } from './edit-rules';
import { someOf } from './some-of';
import { findTimeSlot, listTimeSlots, storeTimeSlots } from './time-slots';

async function save(
  tx: Tx,
  id: string,
  { names = {}, ...fields }: TimeSlotInput,
): Promise<TimeSlot> {
  const { defaultLang } = await restaurantRow(tx);
  const slot = {
    id,
    restaurantId: tx.restaurantId,
    ...fields,
    // `name` alone speaks for the default language, so that a rename always shows.
    names: withText(names, defaultLang, ''),
  };
  await storeTimeSlots(tx, [slot]);
  await menuChanged(tx);
  return slot;
}

export const timeSlotRoutes: Routes = (route, { db, write, catalogs }) => {
  route('GET /time-slots', ({ caller: { restaurantId } }) =>
    listTimeSlots({ db, restaurantId }),
  );

  route('POST /time-slots', ({ caller, body }) =>
    write(caller.restaurantId, async (tx) => {
      await assertRoom(tx, 'time_slots', LIMITS.timeSlots, 'time slots');
      return save(tx, newId(), body);
    }),
  );

  route(
    'PATCH /time-slots/:id',
    ({ caller, params, body: { was, ...fields } }) =>
      write(caller.restaurantId, async (tx) => {
        const before = await findTimeSlot(tx, params.id);
        assertAsItWas(before, was, 'time slot');
        return save(
          tx,
          before.id,
          TimeSlotInput.parse({ ...before, ...fields }),
        );
      }),
  );

  route('DELETE /time-slots/:id', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) => {
      const { id, name } = await findTimeSlot(tx, params.id);
      const catalog = await catalogs.within(tx);
      const dishes = [...catalog.dishes.values()]
        .filter((dish) => dish.timeSlotIds.includes(id))
        .map((dish) => ({
          id: dish.id,
          name: pickText(dish.names, [catalog.restaurant.defaultLang]),
        }));
      if (dishes.length > 0)
        throw conflict(
          'slot_in_use',
          `${name} is still used by ${someOf(dishes.map((dish) => dish.name))}. Change when those dishes are served first.`,
          { dishes },
        );
      await tx.db.deleteFrom('time_slots').where('id', '=', id).execute();
      await menuChanged(tx);
    }),
  );
};
