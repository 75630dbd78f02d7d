import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@tableside/core/durations';
import { apiClient } from '../testing/api-client';
import { openRestaurant, signIn } from '../testing/restaurant';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';

const email = 'sam@example.com';
const invite = (admin, role) =>
  admin.call('POST /staff', { body: { email, role } });
const setPosition = (admin, person, roles, active = true) =>
  admin.attempt('PUT /staff/:userId', {
    params: person,
    body: { roles, active },
  });

test('a change of roles applies at once to a token in use', async () => {
  const { owner, hire } = await startRestaurant();
  const sam = await hire('waiter');
  await setPosition(owner, await sam.call('GET /auth/me'), ['cashier', 'chef']);
  expect((await sam.call('GET /auth/me')).role).toBe('chef');
  expect(
    (await sam.attempt('POST /orders/settle', { body: { key: 'k' } })).status,
  ).toBe(403);
});

test('deactivation ends tokens and sockets at once, and for good', async () => {
  const { server, owner } = await startRestaurant();
  const person = await invite(owner, 'chef');
  const sam = await signIn(server, email);
  const socket = await listen(sam);
  await setPosition(owner, person, ['chef'], false);
  expect(await socket.closed).toBe(4401);
  expect(
    (await (await signIn(server, email)).call('GET /auth/me')).role,
  ).toBeNull();
  await setPosition(owner, person, ['chef']);
  expect((await sam.attempt('GET /order-items')).status).toBe(401);
});

test('the last admin stays, even when two remove each other at once', async () => {
  const { owner, hire } = await startRestaurant();
  const me = await owner.call('GET /auth/me');
  expect((await setPosition(owner, me, ['manager'])).body.code).toBe(
    'last_admin',
  );
  expect((await setPosition(owner, me, ['admin'], false)).body.code).toBe(
    'last_admin',
  );
  const rival = await hire('admin');
  const them = await rival.call('GET /auth/me');
  const outcomes = await Promise.all([
    setPosition(owner, them, ['chef']),
    setPosition(rival, me, ['chef']),
  ]);
  expect(outcomes.filter(({ status }) => status === 204)).toHaveLength(1);
});

test('an invitation from a second restaurant waits to be accepted, and never becomes the default', async () => {
  const { server, owner, restaurant } = await startRestaurant();
  const [second, third] = [
    await openRestaurant(server),
    await openRestaurant(server),
  ];
  await invite(owner, 'chef');
  expect((await invite(second.owner, 'admin')).accepted).toBe(false);
  await invite(third.owner, 'admin');

  const sam = await signIn(server, email);
  await sam.call('POST /auth/decline', {
    body: { restaurantId: third.restaurant.id },
  });
  expect(
    (
      await sam.attempt('POST /auth/switch', {
        body: { restaurantId: third.restaurant.id },
      })
    ).status,
  ).toBe(404);
  expect(
    (
      await sam.call('POST /auth/switch', {
        body: { restaurantId: second.restaurant.id },
      })
    ).roles,
  ).toEqual(['admin']);
  expect((await sam.call('GET /restaurant')).id).toBe(second.restaurant.id);
  await setPosition(owner, await sam.call('GET /auth/me'), ['waiter']);
  expect(
    await (await signIn(server, email)).call('GET /auth/me'),
  ).toMatchObject({ restaurantId: restaurant.id, role: 'waiter' });
});

test('someone who has left their last restaurant holds every role that was waiting for them', async () => {
  const { server, owner } = await startRestaurant();
  const next = await openRestaurant(server);
  const person = await invite(owner, 'chef');
  await invite(next.owner, 'chef');
  await setPosition(owner, person, ['chef'], false);
  await invite(next.owner, 'waiter');

  const sam = await signIn(server, email);
  expect((await sam.call('GET /auth/me')).roles).toEqual(['chef', 'waiter']);
  const pausing = await sam.attempt('PUT /restaurant/ordering', {
    body: { paused: true },
  });
  expect(pausing.status).toBe(200);
});

test('a guest’s sign-in is recorded on the Session, and hidden from the table', async () => {
  const { server, owner, seatGuest } = await startRestaurant();
  const [guest, sam] = [await seatGuest(), await signIn(server, email)];
  expect(
    await guest.call('POST /sessions/current/account', {
      body: { accountToken: sam.token },
    }),
  ).toEqual({ email });
  expect(await owner.call('GET /sessions')).toMatchObject([
    { guestUserId: (await sam.call('GET /auth/me')).userId },
  ]);
  expect(
    await (await seatGuest(guest.table)).call('GET /sessions/current'),
  ).not.toHaveProperty('guestUserId');
});

describe('device links', () => {
  const linkFor = (admin, person) =>
    admin.attempt('POST /staff/:userId/device-link', { params: person });
  const redeem = (server, { code }) =>
    server.anyone.attempt('POST /auth/device-link', { body: { code } });

  test('a link works once, for 10 minutes', async () => {
    const { server, owner } = await startRestaurant();
    const person = await invite(owner, 'chef');
    const [first, second] = [
      (await linkFor(owner, person)).body,
      (await linkFor(owner, person)).body,
    ];
    expect((await redeem(server, first)).body.role).toBe('chef');
    expect((await redeem(server, first)).status).toBe(401);
    server.passTime(10 * MINUTE_MS);
    expect((await redeem(server, second)).status).toBe(401);
  });

  test('a link opens its one membership and nothing else of the person’s', async () => {
    const { server, owner, restaurant } = await startRestaurant();
    const elsewhere = await openRestaurant(server);
    const person = await invite(owner, 'chef');
    await invite(elsewhere.owner, 'admin');
    expect((await linkFor(elsewhere.owner, person)).body.code).toBe(
      'not_a_member',
    );

    const { body } = await redeem(server, (await linkFor(owner, person)).body);
    expect(body).toMatchObject({
      canCreateRestaurant: false,
      memberships: [{ restaurantId: restaurant.id }],
    });
    const device = apiClient(server.url, body.token);
    for (const route of ['POST /auth/switch', 'POST /auth/decline']) {
      expect(
        (
          await device.attempt(route, {
            body: { restaurantId: elsewhere.restaurant.id },
          })
        ).status,
      ).toBe(403);
    }
    expect(
      (await device.attempt('POST /restaurants', { body: restaurant })).status,
    ).toBe(403);
  });

  test('there are no links where mail is set up', async () => {
    const { owner } = await startRestaurant({
      env: { OWNER_EMAILS: '', SMTP_URL: 'smtp://127.0.0.1:1' },
    });
    expect((await linkFor(owner, await invite(owner, 'chef'))).body.code).toBe(
      'mail_is_set_up',
    );
  });
});
