import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const keys = await generateKeyPair('RS256');
const inAnHour = Math.floor(Date.now() / 1000) + 3600;

export const PROVIDER_SETTINGS = {
  GOOGLE_WEB_CLIENT_ID: 'web-id',
  GOOGLE_IOS_CLIENT_ID: 'ios-id',
  FACEBOOK_APP_ID: '77',
  FACEBOOK_APP_SECRET: 'secret',
};

export const GOOGLE_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-id',
  sub: '1001',
  exp: inAnHour,
  email: 'sam@gmail.com',
  email_verified: true,
};

export const idToken = (claims = {}, key = keys.privateKey): Promise<string> =>
  new SignJWT({ ...GOOGLE_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'k1' })
    .sign(key);

/** The stand-in's Facebook tokens spell out what it is to say of them. */
export const accessToken = (data = {}): string =>
  JSON.stringify({
    app_id: '77',
    type: 'USER',
    is_valid: true,
    expires_at: inAnHour,
    user_id: '1001',
    ...data,
  });

/** Stands in for Google's keys and Facebook's token inspection, on a loopback port. */
export async function startProviders() {
  const jwks = {
    keys: [{ ...(await exportJWK(keys.publicKey)), kid: 'k1', alg: 'RS256' }],
  };
  const server = createServer(({ url = '' }, response) => {
    const { pathname, searchParams } = new URL(url, 'http://provider');
    const token = searchParams.get('input_token');
    if (pathname === '/certs') response.end(JSON.stringify(jwks));
    else if (
      searchParams.get('access_token') === '77|secret' &&
      token?.startsWith('{')
    )
      response.end(`{"data":${token}}`);
    else
      response
        .writeHead(400)
        .end('{"error":{"type":"OAuthException","code":190}}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    addresses: { googleKeysUrl: `${url}/certs`, facebookGraphUrl: url },
    close: () => void server.close(),
  };
}
