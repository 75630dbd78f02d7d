import { generateKeyPair, UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import {
  accessToken,
  GOOGLE_CLAIMS,
  idToken,
  PROVIDER_SETTINGS,
  startProviders,
} from '../testing/providers';
import { openRestaurant } from '../testing/restaurant';
import { startServer } from '../testing/test-server';

const strangersKeys = await generateKeyPair('RS256');
const anHourAgo = Math.floor(Date.now() / 1000) - 3600;

async function withProviders(env = {}) {
  const provider = await startProviders();
  onTestFinished(provider.close);
  const server = await startServer(
    { ...PROVIDER_SETTINGS, LOG_LEVEL: 'silent', ...env },
    { providers: provider.addresses },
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
  ['google', 'that has expired', () => idToken({ exp: anHourAgo })],
  ['google', 'with no expiry', () => idToken({ exp: undefined })],
  [
    'google',
    'that is unsigned',
    () => new UnsecuredJWT(GOOGLE_CLAIMS).encode(),
  ],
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
    () => accessToken({ expires_at: anHourAgo }),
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
