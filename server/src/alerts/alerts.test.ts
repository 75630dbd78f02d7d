import { expect, test } from 'vitest';
import { ROLES } from '@tableside/core/roles';
import { order } from '../testing/restaurant';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';

test('each alert reaches exactly its roles, by socket, inbox and push gateway', async () => {
  const { server, hire, addDish, seatGuest, advance } = await startRestaurant();
  const staff = await Promise.all(ROLES.map((role) => hire(role)));
  const guest = await seatGuest();
  const [guestSocket, ...sockets] = await Promise.all(
    [guest, ...staff].map(listen),
  );

  const { items } = await order(guest, await addDish('Tea', 300));
  await advance(items[0], 'ready');
  for (const type of ['callWaiter', 'bill'])
    await guest.call('POST /requests', { body: { type } });

  const expected = {
    chef: ['orderPlaced'],
    waiter: ['foodReady', 'waiterCalled', 'billRequested'],
    cashier: ['billRequested'],
  };
  for (const [index, role] of ROLES.entries()) {
    const heard = (await sockets[index].received('alert')).map(
      ({ alert }) => alert,
    );
    expect(heard.map(({ kind }) => kind)).toEqual(expected[role] ?? []);
    expect(await staff[index].call('GET /alerts')).toEqual(heard.toReversed());
    expect(
      server.push.calls
        .filter((call) => call.role === role)
        .map(({ alert }) => alert),
    ).toEqual(heard);
  }
  expect(await guestSocket.received('alert')).toEqual([]);
});

test('read state is each person’s own', async () => {
  const { hire, seatGuest } = await startRestaurant();
  const [waiter, colleague, chef] = [
    await hire('waiter'),
    await hire('waiter'),
    await hire('chef'),
  ];
  await (
    await seatGuest()
  ).call('POST /requests', { body: { type: 'callWaiter' } });
  const ids = (await waiter.call('GET /alerts')).map(({ id }) => id);
  for (const reader of [waiter, waiter, chef])
    await reader.call('POST /alerts/read', { body: { ids } });
  expect(await colleague.call('GET /alerts')).toMatchObject([
    { readBy: [(await waiter.call('GET /auth/me')).userId] },
  ]);
});

test('a device registers with the push gateway', async () => {
  const { server, owner } = await startRestaurant();
  await owner.call('POST /push-tokens', { body: { token: 'device-1' } });
  expect(server.push.calls).toEqual([{ call: 'register', token: 'device-1' }]);
});
