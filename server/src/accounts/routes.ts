import { forbidden, invalid } from '../http/api-error';
import type { Routes } from '../http/router';
import { everyMinute } from '../every-minute';
import { findSession, updateSession } from '../tables/sessions';
import { describeAccount } from './accounts';
import type { AccountCaller } from './callers';
import { createDeviceLink } from './device-links';
import { signInRoutes } from './sign-in-routes';
import {
  declineInvitation,
  invite,
  listStaff,
  setPosition,
  switchTo,
} from './staff';
import { isDueForRenewal, renewToken, sweepExpired } from './tokens';

function assertUnpinned({ pinned }: AccountCaller): void {
  if (pinned)
    throw forbidden('This device is signed in to one restaurant only.');
}

export const accountRoutes: Routes = (route, services, app) => {
  const { db, config, clock, log, callers, write, writeShared } = services;

  signInRoutes(route, services, app);

  route('GET /auth/me', async ({ caller }) => {
    if (isDueForRenewal(caller, clock())) {
      await writeShared((tx) => renewToken(tx, caller)).catch(
        (error: unknown) =>
          log.warn({ err: error }, 'a token could not be renewed'),
      );
    }
    return describeAccount(db, config, caller);
  });

  route('POST /auth/switch', async ({ caller, body: { restaurantId } }) => {
    assertUnpinned(caller);
    await write(restaurantId, (tx) => switchTo(tx, caller));
    return describeAccount(db, config, { ...caller, restaurantId });
  });

  route('POST /auth/decline', ({ caller, body }) => {
    assertUnpinned(caller);
    return write(body.restaurantId, (tx) =>
      declineInvitation(tx, caller.userId),
    );
  });

  route('POST /sessions/current/account', async ({ caller, body }) => {
    const account = await callers.find(body.accountToken);
    // Not a 401, which would end the guest's visit.
    if (account?.kind !== 'account' || account.pinned)
      throw invalid('accountToken', 'Sign in again.');
    await write(caller.restaurantId, async (tx) => {
      const session = await findSession(tx, caller.sessionId);
      if (!session.guestUserId)
        await updateSession(tx, session, { guestUserId: account.userId });
    });
    return describeAccount(db, config, account);
  });

  route('GET /staff', ({ caller: { restaurantId } }) =>
    listStaff({ db, restaurantId }),
  );

  route('POST /staff', ({ caller, body }) =>
    write(caller.restaurantId, (tx) => invite(tx, body.email, body.role)),
  );

  route('PUT /staff/:userId', ({ caller, params, body }) =>
    write(caller.restaurantId, (tx) => setPosition(tx, params.userId, body)),
  );

  route('POST /staff/:userId/device-link', ({ caller, params }) =>
    write(caller.restaurantId, (tx) =>
      createDeviceLink(tx, config, params.userId),
    ),
  );

  everyMinute(app, services, () => writeShared(sweepExpired));
};
