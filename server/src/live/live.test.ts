import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { ROLES } from '@tableside/core/roles';
import { openRestaurant, order } from '../testing/restaurant';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';

test('the first frame gives the server’s time', async () => {
  const { owner } = await startRestaurant({ at: '2031-05-05T12:00Z' });
  const [{ now }] = await (await listen(owner)).received('heartbeat');
  expect(new Date(now).toISOString()).toMatch(/^2031-05-05T12:0/);
});

test('each kind of listener hears exactly the frames meant for it', async () => {
  const { server, hire, addDish, seatGuest, owner } = await startRestaurant();
  const elsewhere = await openRestaurant(server);
  const [tea, guest] = [await addDish('Tea', 300), await seatGuest()];
  const clients = {
    ...Object.fromEntries(
      await Promise.all(ROLES.map(async (role) => [role, await hire(role)])),
    ),
    guest,
    otherTable: await seatGuest(),
    otherRestaurantsStaff: await elsewhere.hire(...ROLES),
    otherRestaurantsGuest: await elsewhere.seatGuest(),
  };
  const sockets = await Promise.all(
    Object.entries(clients).map(async ([name, client]) => [
      name,
      await listen(client),
    ]),
  );

  await order(guest, tea);
  await guest.call('POST /requests', { body: { type: 'bill' } });
  await owner.call('PATCH /dishes/:id', {
    params: tea,
    body: { available: false },
  });
  await owner.call('POST /tables', { body: { label: 'Bar', seats: 1 } });

  const heard = {};
  for (const [name, socket] of sockets) {
    await socket.received('heartbeat');
    heard[name] = [...new Set(socket.frames.map(({ type }) => type))]
      .filter((type) => type !== 'heartbeat')
      .sort();
  }
  const staff = (...more) =>
    [
      'item.updated',
      'menu.changed',
      'session.updated',
      'topic.changed',
      ...more,
    ].sort();
  expect(heard).toEqual({
    admin: staff(),
    backoffice: staff(),
    manager: staff('request.updated'),
    chef: staff('alert'),
    waiter: staff('alert', 'request.updated'),
    cashier: staff('alert', 'request.updated'),
    guest: [
      'item.updated',
      'menu.changed',
      'request.updated',
      'session.updated',
    ],
    otherTable: ['menu.changed'],
    otherRestaurantsStaff: [],
    otherRestaurantsGuest: [],
  });
});

test('a socket needs a token that still stands', async () => {
  const { server, hire } = await startRestaurant();
  for (const token of [undefined, 'made-up'])
    await expect(listen({ url: server.url, token })).rejects.toThrow('401');
  const chef = await hire('chef');
  const socket = await listen(chef);
  await chef.call('POST /auth/sign-out');
  expect(await socket.closed).toBe(4401);
});

test('open menus are told when a slot ends', async () => {
  const { server, owner, seatGuest } = await startRestaurant({
    at: '2027-01-15T10:58Z',
  });
  await owner.call('POST /time-slots', {
    body: { name: 'Breakfast', days: [5], start: '07:00', end: '11:00' },
  });
  const socket = await listen(await seatGuest());
  server.setTime('2027-01-15T11:00Z');
  await expect
    .poll(() => socket.received('menu.changed'), { timeout: 10_000 })
    .toHaveLength(1);
});

test('stock refreshes guests’ menus only when a dish runs out', async () => {
  const { owner, addDish, seatGuest } = await startRestaurant();
  const stock = await owner.call('POST /stock-items', {
    body: { name: 'Buns', unit: 'pc', qty: 2, reorderLevel: 0 },
  });
  const burger = await addDish('Burger', 900, {
    stockLinks: [{ stockItemId: stock.id, qtyPerServing: 1 }],
  });
  const guest = await seatGuest();
  const socket = await listen(guest);
  await order(guest, burger);
  expect(await socket.received('menu.changed')).toHaveLength(0);
  await order(guest, burger);
  expect(await socket.received('menu.changed')).toHaveLength(1);
});

test('a socket that stops reading is cut rather than buffered for', async () => {
  const { server, owner, restaurant } = await startRestaurant();
  (await listen(owner)).socket.pause();
  const [serverSide] = server.app.websocketServer.clients;
  const cut = once(serverSide, 'close');
  const frame = { type: 'menu.changed', padding: 'x'.repeat(100_000) };
  let mostBuffered = 0;
  for (let n = 0; n < 400; n++) {
    server.services.events.dispatch({
      kind: 'frame',
      restaurantId: restaurant.id,
      to: { roles: ROLES },
      frame,
    });
    await setImmediate();
    if (serverSide.readyState === serverSide.OPEN)
      mostBuffered = Math.max(mostBuffered, serverSide.bufferedAmount);
  }
  await cut;
  expect(mostBuffered).toBeLessThan(2.2 * 1024 * 1024);
});

test('whatever a client sends harms only its own socket', async () => {
  const { owner, addDish, seatGuest } = await startRestaurant();
  const [noisy, calm] = [await listen(owner), await listen(owner)];
  for (const message of ['', '{', '{"type":"alert"}', Buffer.from([0xff, 0])])
    noisy.socket.send(message);
  noisy.socket.send('x'.repeat(100_000));
  await noisy.closed;
  await order(await seatGuest(), await addDish('Tea', 300));
  expect(await calm.received('item.updated')).toHaveLength(1);
});

test('a slow check of a token does not give a socket its old roles back', async () => {
  const { server, owner, hire, addDish, seatGuest } = await startRestaurant();
  const sam = await hire('chef');
  const params = await sam.call('GET /auth/me');
  const socket = await listen(sam);
  await socket.received('heartbeat');

  const { callers } = server.services;
  const { find } = callers;
  let release;
  callers.find = async (token) => {
    const caller = await find(token);
    if (token === sam.token && !release)
      await new Promise((resolve) => (release = resolve));
    return caller;
  };
  for (const roles of [['chef', 'waiter'], ['backoffice']])
    await owner.call('PUT /staff/:userId', {
      params,
      body: { roles, active: true },
    });
  release();
  await expect.poll(() => socket.received('resync')).not.toEqual([]);

  await order(await seatGuest(), await addDish('Tea', 300));
  expect(await socket.received('item.updated')).toHaveLength(1);
  expect(await socket.received('alert')).toEqual([]);
});
