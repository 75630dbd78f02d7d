import { ImportSettings, MENU_FILE_TYPES } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import { conflict } from '../http/api-error';
import type { Routes } from '../http/router';
import { readUpload } from '../http/upload';
import { createJobRunner } from './run-job';
import { storeWrites } from './store-writes';
import { isSameMenu } from './stored-menu';

const MOST_ATTEMPTS = 3;

export const menuFileRoutes: Routes = (route, { catalogs, write }) => {
  const runJob = createJobRunner();

  route(
    'POST /menu/import',
    async ({ caller, query: { dryRun = false }, request }) => {
      const { bytes, fields } = await readUpload(request, LIMITS.menuFileBytes);
      const settings = ImportSettings.parse(Object.fromEntries(fields));
      // The plan is made outside the transaction, which would hold up orders, so it may be stale by the time it is ready.
      let menu = await catalogs.get(caller.restaurantId);
      for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
        const { report, writes } = await runJob('import', {
          bytes,
          settings,
          menu,
          dryRun,
        });
        if (!writes) return report;
        const newer = await write(caller.restaurantId, async (tx) => {
          const current = await catalogs.within(tx);
          if (!isSameMenu(menu, current)) return current;
          await storeWrites(tx, writes);
          return undefined;
        });
        if (!newer) return report;
        menu = newer;
      }
      throw conflict(
        'menu_busy',
        'The menu kept changing while the file was read, so nothing was imported. Try again.',
      );
    },
  );

  route('GET /menu/export', async ({ caller, query: { format }, reply }) => {
    const file = await runJob('export', {
      format,
      menu: await catalogs.get(caller.restaurantId),
    });
    reply
      .type(MENU_FILE_TYPES[format])
      .header('content-disposition', `attachment; filename="menu.${format}"`);
    return file;
  });
};
