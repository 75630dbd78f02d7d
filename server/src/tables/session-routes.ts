import { ownedRow } from '../db/owned';
import type { Routes } from '../http/router';
import { everyMinute } from '../every-minute';
import { servedLang } from '../menu/guest-menu';
import { addPhone, openSession, removePhone } from './joining';
import { listLiveSessions } from './live-sessions';
import {
  closeIdleSessions,
  closeSession,
  moveSession,
  reopenSession,
} from './session-changes';
import { findSession, toSession } from './sessions';
import { unknownCode } from './table-codes';

export const sessionRoutes: Routes = (route, services, app) => {
  const { db, write, catalogs, clock, findTable } = services;

  route('POST /sessions', async ({ caller, body, request }) => {
    const { id, restaurantId, code } = await findTable(body.code, request.ip);
    const catalog = await catalogs.get(restaurantId);
    return write(restaurantId, async (tx) => {
      const table = await ownedRow(tx, 'dining_tables', id, 'table');
      if (table.code !== code) throw unknownCode();
      const opened = await openSession(
        tx,
        table,
        servedLang(catalog, body.lang),
      );
      const { token, session } = await addPhone(
        tx,
        opened,
        caller?.kind === 'account' && !caller.pinned ? caller.userId : null,
      );
      return {
        token,
        session: toSession(session),
        restaurant: catalog.restaurant,
      };
    });
  });

  route('POST /tables/:id/session', async ({ caller, params }) => {
    const { defaultLang } = (await catalogs.get(caller.restaurantId))
      .restaurant;
    return write(caller.restaurantId, async (tx) =>
      toSession(
        await openSession(
          tx,
          await ownedRow(tx, 'dining_tables', params.id, 'table'),
          defaultLang,
        ),
      ),
    );
  });

  route(
    'GET /sessions/current',
    async ({ caller: { restaurantId, sessionId } }) =>
      toSession(await findSession({ db, restaurantId }, sessionId)),
  );

  route('GET /sessions', ({ caller: { restaurantId } }) =>
    listLiveSessions({ db, restaurantId }, clock()),
  );

  route('POST /sessions/:id/move', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) => {
      const session = await findSession(tx, params.id);
      return toSession(
        await moveSession(
          tx,
          session,
          await ownedRow(tx, 'dining_tables', body.tableId, 'table'),
        ),
      );
    }),
  );

  route('POST /sessions/:id/reopen', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) =>
      toSession(await reopenSession(tx, await findSession(tx, params.id))),
    ),
  );

  route('POST /sessions/:id/close', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) =>
      toSession(await closeSession(tx, await findSession(tx, params.id))),
    ),
  );

  route('DELETE /sessions/:id/phones/:phoneId', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) =>
      removePhone(tx, await findSession(tx, params.id), params.phoneId),
    ),
  );

  everyMinute(app, services, (now) => closeIdleSessions(services, now));
};
