import { unauthorised } from '../http/api-error';
import type { Routes } from '../http/router';
import { everyMinute } from '../live/every-minute';
import { describeAccount, signIn, userIdForEmail } from './accounts';
import { issueCode, redeemCode } from './email-codes';
import { invite, listStaff } from './staff';
import { endToken, sweepExpired } from './tokens';

export const accountRoutes: Routes = (route, services, app) => {
  const { db, config, write, writeShared, print } = services;

  route('POST /auth/email-code', async ({ body: { email }, request }) => {
    const code = await writeShared((tx) => issueCode(tx, email, request.ip));
    print(`Sign-in code for ${email}: ${code}`);
  });

  route('POST /auth/verify', async ({ body: { email, code } }) => {
    const signedIn = await writeShared(async (tx) =>
      (await redeemCode(tx, email, code))
        ? signIn(tx, config, await userIdForEmail(tx, email))
        : null,
    );
    if (!signedIn) throw unauthorised('That code is wrong or has expired.');
    return signedIn;
  });

  route('GET /auth/me', ({ caller }) => describeAccount(db, config, caller));

  route('POST /auth/sign-out', ({ caller }) =>
    writeShared((tx) => endToken(tx, caller.tokenId)),
  );

  route('GET /staff', ({ caller: { restaurantId } }) =>
    listStaff({ db, restaurantId }),
  );

  route('POST /staff', ({ caller, body }) =>
    write(caller.restaurantId, (tx) => invite(tx, body.email, body.role)),
  );

  everyMinute(app, services, () => writeShared(sweepExpired));
};
