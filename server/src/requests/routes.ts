import { ownedRow } from '../db/owned';
import type { Routes } from '../http/router';
import { findSession, sessionIdFor } from '../tables/sessions';
import { advanceRequest, openRequests, raiseRequest } from './requests';

export const requestRoutes: Routes = (route, { db, write }) => {
  route('POST /requests', async ({ caller, body, reply }) => {
    const sessionId = sessionIdFor(caller, body.sessionId);
    const { request, merged } = await write(caller.restaurantId, async (tx) =>
      raiseRequest(tx, await findSession(tx, sessionId), body.type),
    );
    if (merged) reply.code(200);
    return request;
  });

  route('GET /requests', ({ caller }) =>
    openRequests(
      { db, restaurantId: caller.restaurantId },
      caller.kind === 'guest' ? caller.sessionId : undefined,
    ),
  );

  route('PATCH /requests/:id', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) => {
      const row = await ownedRow(tx, 'requests', params.id, 'request');
      return advanceRequest(
        tx,
        row,
        await findSession(tx, row.sessionId),
        body.status,
      );
    }),
  );
};
