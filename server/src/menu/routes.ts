import { whyHidden } from '@tableside/core/visibility';
import { assertRole } from '../http/access';
import { notFound } from '../http/api-error';
import { negotiate } from '../http/compressed';
import type { Routes } from '../http/router';
import { momentAt } from './catalog';
import { categoryRoutes } from './category-routes';
import { currentMenu } from './current-menu';
import { dishRoutes } from './dish-routes';
import { buildMenu, servedLang } from './guest-menu';
import { describeVisibility } from './hidden-dishes';
import { languageRoutes } from './language-routes';
import { photoRoutes } from './photo-routes';
import { timeSlotRoutes } from './time-slot-routes';

const PARTS = [
  categoryRoutes,
  dishRoutes,
  languageRoutes,
  photoRoutes,
  timeSlotRoutes,
];

export const menuRoutes: Routes = (route, services, app) => {
  const { db, catalogs, clock } = services;

  route('GET /menu', async ({ caller, query, request, reply }) => {
    const catalog = await catalogs.get(caller.restaurantId);
    const lang = servedLang(
      catalog,
      query.lang ?? (caller.kind === 'guest' ? caller.lang : undefined),
    );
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

  route('GET /menu/dishes/:id/absence', async ({ caller, params }) => {
    const catalog = await catalogs.get(caller.restaurantId);
    const dish = catalog.dishes.get(params.id);
    if (!dish) throw notFound('dish');
    return {
      reason: whyHidden(dish, momentAt(catalog, clock()))?.kind ?? null,
    };
  });

  route('GET /menu/visibility', async ({ caller: { restaurantId }, query }) =>
    describeVisibility(
      { db, restaurantId },
      await catalogs.get(restaurantId),
      clock(),
      query.local,
    ),
  );

  for (const register of PARTS) register(route, services, app);
};
