import { forbidden, unauthorised } from '../http/api-error';
import type { Routes } from '../http/router';
import { isUnclaimed, signIn, userIdForEmail } from './accounts';
import { redeemDeviceLink } from './device-links';
import { issueCode, redeemCode } from './email-codes';
import { deliverCode } from './mail';
import type { createVerifier } from './providers';
import { userIdForIdentity } from './social';
import { endToken } from './tokens';

export const signInRoutes: Routes = (route, services) => {
  const { db, config, writeShared } = services;
  let verify: ReturnType<typeof createVerifier> | undefined;

  route('POST /auth/email-code', async ({ body: { email }, request }) =>
    deliverCode(
      services,
      email,
      await writeShared((tx) => issueCode(tx, email, request.ip)),
    ),
  );

  route('POST /auth/verify', async ({ body: { email, code } }) => {
    const signedIn = await writeShared(async (tx) =>
      (await redeemCode(tx, email, code))
        ? signIn(tx, config, await userIdForEmail(tx, email))
        : null,
    );
    if (!signedIn) throw unauthorised('That code is wrong or has expired.');
    return signedIn;
  });

  route('POST /auth/social', async ({ body }) => {
    if (await isUnclaimed(db, config))
      throw forbidden(
        "Until the first restaurant is set up, sign in with a code from the server's console.",
      );
    verify ??= (await import('./providers')).createVerifier(services);
    const identity = await verify(body.provider, body.token);
    return writeShared(async (tx) =>
      signIn(tx, config, await userIdForIdentity(tx, identity)),
    );
  });

  route('POST /auth/device-link', ({ body }) =>
    writeShared((tx) => redeemDeviceLink(tx, config, body.code)),
  );

  route('POST /auth/sign-out', ({ caller }) =>
    writeShared((tx) => endToken(tx, caller.tokenId)),
  );
};
