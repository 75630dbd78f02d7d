import { assertRole } from '../http/access';
import { negotiate } from '../http/compressed';
import type { Routes } from '../http/router';
import { addCategory, listCategories } from './categories';
import { dishRoutes } from './dish-routes';
import { buildMenu, currentMenu, servedLang } from './guest-menu';
import { addLanguage, listLanguages } from './languages';
import { photoRoutes } from './photos';
import { addTimeSlot, listTimeSlots } from './time-slots';

export const menuRoutes: Routes = (route, services, app) => {
  const { db, write, catalogs, clock } = services;

  route('GET /menu', async ({ caller, query, request, reply }) => {
    const catalog = await catalogs.get(caller.restaurantId);
    const lang = servedLang(catalog, query.lang);
    if (!query.at)
      return negotiate(
        await currentMenu(catalog, lang, clock()).json,
        request,
        reply,
      );
    assertRole(
      caller,
      ['admin', 'manager'],
      'Only an admin or a manager can preview another time.',
    );
    return buildMenu(catalog, lang, Date.parse(query.at));
  });

  route('GET /languages', ({ caller: { restaurantId } }) =>
    listLanguages({ db, restaurantId }),
  );
  route('POST /languages', ({ caller, body }) =>
    write(caller.restaurantId, (tx) => addLanguage(tx, body)),
  );

  route('GET /categories', ({ caller: { restaurantId } }) =>
    listCategories({ db, restaurantId }),
  );
  route('POST /categories', ({ caller, body }) =>
    write(caller.restaurantId, async (tx) =>
      addCategory(tx, await catalogs.within(tx), body),
    ),
  );

  route('GET /time-slots', ({ caller: { restaurantId } }) =>
    listTimeSlots({ db, restaurantId }),
  );
  route('POST /time-slots', ({ caller, body }) =>
    write(caller.restaurantId, (tx) => addTimeSlot(tx, body)),
  );

  dishRoutes(route, services, app);
  photoRoutes(route, services, app);
};
