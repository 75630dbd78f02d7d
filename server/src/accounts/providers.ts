import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { Email, type Provider } from '@tableside/core/api';
import { ApiError, invalid, unauthorised } from '../http/api-error';
import type { Services } from '../services';

const ADDRESSES = {
  googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  facebookGraphUrl: 'https://graph.facebook.com',
};
const PATIENCE_MS = 8000;

export interface Identity {
  provider: Provider;
  subject: string;
  /** Only an address that the provider vouches for. */
  email: string | null;
}

const GoogleClaims = z.object({
  sub: z.string().min(1),
  email: Email.optional().catch(undefined),
  email_verified: z.unknown().optional(),
  hd: z.string().optional(),
});

const FacebookInspection = z.object({
  data: z.object({
    is_valid: z.literal(true),
    type: z.literal('USER'),
    app_id: z.string(),
    user_id: z.string().min(1),
    expires_at: z.number(),
  }),
});

const refused = (): ApiError =>
  unauthorised('The provider does not confirm this sign-in.');
const unreachable = (): ApiError =>
  new ApiError(
    502,
    'provider_unreachable',
    'The sign-in provider cannot be reached.',
  );

/** Checks a provider's token, and says whose it is. */
export function createVerifier({
  config,
  clock,
  providers = ADDRESSES,
}: Services): (provider: Provider, token: string) => Promise<Identity> {
  const googleKeys = createRemoteJWKSet(new URL(providers.googleKeysUrl), {
    timeoutDuration: PATIENCE_MS,
  });

  async function google(token: string): Promise<Identity> {
    const audience = [
      config.GOOGLE_WEB_CLIENT_ID,
      config.GOOGLE_IOS_CLIENT_ID,
      config.GOOGLE_ANDROID_CLIENT_ID,
    ].filter((id) => id !== undefined);
    if (audience.length === 0)
      throw invalid('provider', 'Google sign-in is not set up on this server.');
    const { payload } = await jwtVerify(token, googleKeys, {
      algorithms: ['RS256'],
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience,
      requiredClaims: ['exp', 'sub'],
      currentDate: new Date(clock()),
    }).catch((error: unknown) => {
      // jose gives a failed fetch of the keys its generic code, or a timeout.
      const isAboutToken =
        error instanceof errors.JOSEError &&
        ![errors.JOSEError.code, errors.JWKSTimeout.code].includes(error.code);
      throw isAboutToken ? refused() : unreachable();
    });
    const { sub, email, email_verified, hd } = GoogleClaims.parse(payload);
    // Google answers only for addresses that it hosts; any other may have changed hands since it was verified.
    const vouched =
      email &&
      email_verified === true &&
      (hd !== undefined || email.endsWith('@gmail.com'));
    return { provider: 'google', subject: sub, email: vouched ? email : null };
  }

  async function facebook(token: string): Promise<Identity> {
    const { FACEBOOK_APP_ID: appId, FACEBOOK_APP_SECRET: secret } = config;
    if (!appId || !secret)
      throw invalid(
        'provider',
        'Facebook sign-in is not set up on this server.',
      );
    const query = new URLSearchParams({
      input_token: token,
      access_token: `${appId}|${secret}`,
    });
    const response = await fetch(
      `${providers.facebookGraphUrl}/debug_token?${query.toString()}`,
      { signal: AbortSignal.timeout(PATIENCE_MS) },
    ).catch(() => null);
    if (!response || response.status >= 500) throw unreachable();
    const found = FacebookInspection.safeParse(
      await response.json().catch(() => null),
    ).data?.data;
    // An expiry of 0 means never.
    if (
      found?.app_id !== appId ||
      (found.expires_at !== 0 && found.expires_at * 1000 <= clock())
    )
      throw refused();
    // The Graph API does not say whether an address was verified.
    return { provider: 'facebook', subject: found.user_id, email: null };
  }

  return (provider, token) => ({ google, facebook })[provider](token);
}
