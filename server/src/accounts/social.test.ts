import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { openRestaurant } from '../testing/restaurant';
import { startServer } from '../testing/test-server';

const [keys, strangersKeys] = await Promise.all([
  generateKeyPair('RS256'),
  generateKeyPair('RS256'),
]);
const inAnHour = Math.floor(Date.now() / 1000) + 3600;
const CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-id',
  sub: '1001',
  exp: inAnHour,
  email: 'sam@gmail.com',
  email_verified: true,
};
const INSPECTION = {
  app_id: '77',
  type: 'USER',
  is_valid: true,
  expires_at: inAnHour,
  user_id: '1001',
};
const SETTINGS = {
  GOOGLE_WEB_CLIENT_ID: 'web-id',
  GOOGLE_IOS_CLIENT_ID: 'ios-id',
  FACEBOOK_APP_ID: '77',
  FACEBOOK_APP_SECRET: 'secret',
};

const idToken = (claims = {}, key = keys.privateKey) =>
  new SignJWT({ ...CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'k1' })
    .sign(key);
/** The stand-in's Facebook tokens spell out what it is to say of them. */
const accessToken = (data = {}) => JSON.stringify({ ...INSPECTION, ...data });

async function withProviders(env = {}) {
  const jwks = {
    keys: [{ ...(await exportJWK(keys.publicKey)), kid: 'k1', alg: 'RS256' }],
  };
  const provider = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://provider');
    if (pathname === '/certs') return response.end(JSON.stringify(jwks));
    const token = searchParams.get('input_token');
    const known =
      searchParams.get('access_token') === '77|secret' && token.startsWith('{');
    response
      .writeHead(known ? 200 : 400)
      .end(
        known
          ? `{"data":${token}}`
          : '{"error":{"type":"OAuthException","code":190}}',
      );
  });
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void provider.close());
  const url = `http://127.0.0.1:${provider.address().port}`;
  const server = await startServer(
    { ...SETTINGS, LOG_LEVEL: 'silent', ...env },
    { providers: { googleKeysUrl: `${url}/certs`, facebookGraphUrl: url } },
  );
  const signIn = async (name, token) =>
    server.anyone.attempt('POST /auth/social', {
      body: { provider: name, token: await token },
    });
  return { server, provider, signIn };
}

test.each([
  ['google', 'for another app', () => idToken({ aud: 'theirs' })],
  [
    'google',
    'from another issuer',
    () => idToken({ iss: 'https://accounts.example.com' }),
  ],
  ['google', 'that has expired', () => idToken({ exp: inAnHour - 7200 })],
  ['google', 'with no expiry', () => idToken({ exp: undefined })],
  ['google', 'that is unsigned', () => new UnsecuredJWT(CLAIMS).encode()],
  [
    'google',
    'signed with another key',
    () => idToken({}, strangersKeys.privateKey),
  ],
  ['google', 'that is nonsense', () => 'nonsense'],
  ['facebook', 'for another app', () => accessToken({ app_id: '78' })],
  [
    'facebook',
    'that has expired',
    () => accessToken({ expires_at: inAnHour - 7200 }),
  ],
  ['facebook', 'that was withdrawn', () => accessToken({ is_valid: false })],
  ['facebook', 'of a page', () => accessToken({ type: 'PAGE' })],
  ['facebook', 'that is nonsense', () => 'nonsense'],
])('a %s token %s is refused', async (name, _, token) => {
  expect((await (await withProviders()).signIn(name, token())).status).toBe(
    401,
  );
});

test('an account is keyed by provider and subject, not by address', async () => {
  const { signIn } = await withProviders();
  const first = (await signIn('google', idToken())).body.userId;
  expect(
    (
      await signIn(
        'google',
        idToken({
          aud: 'ios-id',
          iss: 'accounts.google.com',
          email: 'new@gmail.com',
        }),
      )
    ).body.userId,
  ).toBe(first);
  expect((await signIn('facebook', accessToken())).body).toMatchObject({
    userId: expect.not.stringMatching(first),
    email: null,
  });
});

test.each([
  ['a Gmail address', { email: 'Sam@gmail.com' }, 'chef'],
  [
    'a Workspace address',
    { email: 'sam@example.com', hd: 'example.com' },
    'chef',
  ],
  [
    'an unverified address',
    { email: 'sam@gmail.com', email_verified: false },
    null,
  ],
  ['an address that Google does not host', { email: 'sam@example.com' }, null],
])('an invitation and %s give the role %s', async (_, claims, role) => {
  const { server, signIn } = await withProviders();
  await (
    await openRestaurant(server)
  ).owner.call('POST /staff', { body: { email: claims.email, role: 'chef' } });
  expect((await signIn('google', idToken(claims))).body.role).toBe(role);
});

test('a provider that is down, or not set up, is told apart from a bad token', async () => {
  const { provider, signIn } = await withProviders();
  provider.close();
  expect([
    (await signIn('google', idToken())).status,
    (await signIn('facebook', accessToken())).status,
  ]).toEqual([502, 502]);
  expect(
    (
      await (
        await withProviders({ FACEBOOK_APP_SECRET: '' })
      ).signIn('facebook', accessToken())
    ).status,
  ).toBe(400);
});

test('nobody can claim a new install through a provider', async () => {
  expect(
    (
      await (
        await withProviders({ OWNER_EMAILS: '' })
      ).signIn('google', idToken())
    ).status,
  ).toBe(403);
});
