import { tradingDay, tradingDayStart } from '@tableside/core/local-time';
import type { Routes } from '../http/router';
import { complaints } from '../ratings/ratings';
import { liveSessions } from '../tables/live-sessions';
import { lowestRated, prepTimesSince } from './dishes';
import { salesSince } from './sales';

export const reportRoutes: Routes = (route, { db, catalogs, clock }) => {
  // Every query is a range of an index, so its cost follows today's trade and not the history.
  route('GET /reports/today', async ({ caller: { restaurantId } }) => {
    const scope = { db, restaurantId };
    const catalog = await catalogs.get(restaurantId);
    const { timeZone } = catalog.restaurant;
    const now = clock();
    const dayStart = tradingDayStart(now, timeZone);
    const openTables = await liveSessions(scope)
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    const openComplaints = await complaints(scope, 'open')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return {
      day: tradingDay(now, timeZone),
      ...(await salesSince(scope, dayStart, timeZone)),
      ...(await prepTimesSince(scope, dayStart, catalog)),
      openTables: openTables.count,
      openComplaints: openComplaints.count,
      lowestRated: lowestRated(catalog),
    };
  });
};
