import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@tableside/core/durations';
import { openRestaurant, signIn } from '../testing/restaurant';
import { startServer } from '../testing/test-server';

const email = 'sam@example.com';
const SETUP = {
  name: 'Second',
  currency: 'EUR',
  defaultLang: 'en',
  taxPct: 0,
  timeZone: 'UTC',
};
const ask = (server, to = email, headers = {}) =>
  server.anyone.attempt('POST /auth/email-code', {
    body: { email: to },
    headers,
  });
const verify = async (server, code) =>
  (await server.anyone.attempt('POST /auth/verify', { body: { email, code } }))
    .status;
const other = (code) => (code === '000000' ? '111111' : '000000');

describe('codes', () => {
  test('a code is never in the reply or the database, and works once, however the address is typed', async () => {
    const server = await startServer();
    const { status, body } = await ask(server, ' Sam@Example.com ');
    const code = server.codeFor(email);
    expect([status, body.length]).toEqual([204, 0]);
    expect(
      await server.services.db
        .selectFrom('sign_in_codes')
        .select('hash')
        .execute(),
    ).toEqual([{ hash: expect.not.stringContaining(code) }]);
    expect(
      (await Promise.all([verify(server, code), verify(server, code)])).sort(),
    ).toEqual([200, 401]);
  });

  test('a code lasts 10 minutes', async () => {
    const server = await startServer();
    await ask(server);
    server.passTime(10 * MINUTE_MS);
    expect(await verify(server, server.codeFor(email))).toBe(401);
  });

  test('five wrong tries lock an address for 15 minutes, and a resend does not reset them', async () => {
    const server = await startServer();
    await ask(server);
    const tries = await Promise.all(
      Array.from({ length: 7 }, () =>
        verify(server, other(server.codeFor(email))),
      ),
    );
    expect(tries.sort()).toEqual([401, 401, 401, 401, 401, 429, 429]);
    await ask(server);
    expect(await verify(server, server.codeFor(email))).toBe(429);
    server.passTime(15 * MINUTE_MS);
    await ask(server);
    expect(await verify(server, server.codeFor(email))).toBe(200);
  });

  test('an address gets 5 codes in 10 minutes', async () => {
    const server = await startServer();
    const statuses = (
      await Promise.all(Array.from({ length: 6 }, () => ask(server)))
    ).map(({ status }) => status);
    expect(statuses.sort()).toEqual([204, 204, 204, 204, 204, 429]);
  });

  test.each([
    ['is ignored by default', {}, 429],
    ['counts behind a trusted proxy', { TRUST_PROXY: 'loopback' }, 204],
  ])(
    'an IP address gets 100 codes, and a forwarded address %s',
    async (_, env, status) => {
      const server = await startServer(env);
      const statuses = await Promise.all(
        Array.from(
          { length: 101 },
          async (_, n) => (await ask(server, `p${n}@example.com`)).status,
        ),
      );
      expect(statuses.filter((each) => each !== 204)).toEqual([429]);
      expect(
        (await ask(server, email, { 'x-forwarded-for': '127.0.0.9' })).status,
      ).toBe(status);
    },
  );
});

describe('tokens', () => {
  test('a token is stored hashed, and ends on sign-out', async () => {
    const server = await startServer();
    const sam = await signIn(server, email);
    expect(
      JSON.stringify(
        await server.services.db.selectFrom('tokens').selectAll().execute(),
      ),
    ).not.toContain(sam.token);
    await sam.call('POST /auth/sign-out');
    expect((await sam.attempt('GET /auth/me')).status).toBe(401);
  });

  test('a token lapses 30 days after the app last used it', async () => {
    const server = await startServer();
    const sam = await signIn(server, email);
    const statuses = [];
    for (const days of [20, 20, 30]) {
      server.passTime(days * DAY_MS);
      statuses.push((await sam.attempt('GET /auth/me')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });
});

describe('who may create a restaurant', () => {
  test('with no owners named, only the first', async () => {
    const server = await startServer({ OWNER_EMAILS: '' });
    const rivals = [
      await signIn(server, email),
      await signIn(server, 'kim@example.com'),
    ];
    const outcomes = await Promise.all(
      rivals.map((rival) =>
        rival.attempt('POST /restaurants', { body: SETUP }),
      ),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual([201, 403]);
  });

  test('only the owners named, who become admin and manager', async () => {
    const server = await startServer({
      OWNER_EMAILS: 'kim@example.com, SAM@example.com',
    });
    const [sam, stranger] = [
      await signIn(server, email),
      await signIn(server, 'lee@example.com'),
    ];
    expect(
      (await stranger.attempt('POST /restaurants', { body: SETUP })).status,
    ).toBe(403);
    await sam.call('POST /restaurants', { body: SETUP });
    expect(await sam.call('GET /auth/me')).toMatchObject({
      role: 'admin',
      roles: ['admin', 'manager'],
    });
  });
});

describe('mail', () => {
  async function mailbox(options = {}) {
    const messages = [];
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, { envelope }, done) =>
        text(stream).then((raw) =>
          done(
            void messages.push({
              to: envelope.rcptTo.map(({ address }) => address),
              raw,
            }),
          ),
        ),
      ...options,
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
    return {
      messages,
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    };
  }

  test('the code goes by SMTP, and not to the console', async () => {
    const { messages, SMTP_URL } = await mailbox();
    const server = await startServer({
      SMTP_URL,
      MAIL_FROM: 'Olive Yard <hello@example.com>',
    });
    await ask(server);
    expect(messages).toEqual([
      {
        to: [email],
        raw: expect.stringContaining('From: Olive Yard <hello@example.com>'),
      },
    ]);
    expect(server.printed).toEqual([]);
    expect(
      await verify(server, /code is (\d{6})/.exec(messages[0].raw)[1]),
    ).toBe(200);
  });

  test('until a new install is claimed, codes stay on its console', async () => {
    const { messages, SMTP_URL } = await mailbox();
    const server = await startServer({ SMTP_URL, OWNER_EMAILS: '' });
    expect((await server.anyone.call('GET /server-info')).sendsMail).toBe(
      false,
    );
    await openRestaurant(server);
    expect(messages).toEqual([]);
    await ask(server);
    expect(messages).toHaveLength(1);
  });

  test('a mail server’s refusal is reported', async () => {
    const { SMTP_URL } = await mailbox({
      onRcptTo: (_address, _session, done) =>
        done(new Error('No such mailbox')),
    });
    expect(
      await ask(await startServer({ SMTP_URL, LOG_LEVEL: 'silent' })),
    ).toMatchObject({ status: 502, body: { code: 'mail_failed' } });
  });
});
