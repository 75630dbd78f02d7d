import { expect, test } from 'vitest';
import { payAndClose } from '../testing/shortcuts';
import { startRestaurant } from '../testing/test-server';

const call = (guest, type = 'callWaiter') =>
  guest.call('POST /requests', { body: { type } });

test('calls from one table merge until the waiter acknowledges', async () => {
  const { hire, seatGuest } = await startRestaurant();
  const [waiter, guest] = [await hire('waiter'), await seatGuest()];
  const [first] = await Promise.all([
    call(guest),
    call(guest),
    call(await seatGuest(guest.table)),
  ]);
  expect(await waiter.call('GET /requests')).toEqual([first]);
  expect(await waiter.call('GET /alerts')).toHaveLength(1);

  await waiter.call('PATCH /requests/:id', {
    params: first,
    body: { status: 'acknowledged' },
  });
  expect(await waiter.call('GET /requests')).toEqual([]);
  expect((await call(guest)).id).not.toBe(first.id);
});

test('a guest sees only their own table’s requests', async () => {
  const { seatGuest } = await startRestaurant();
  const [guest, other] = [await seatGuest(), await seatGuest()];
  const own = await call(guest);
  await call(other);
  expect(await guest.call('GET /requests')).toEqual([own]);
});

test('closing finishes the requests, and a late acknowledgement does not bring one back', async () => {
  const { owner, seatGuest } = await startRestaurant();
  const guest = await seatGuest();
  const request = await call(guest);
  await call(guest, 'bill');
  await payAndClose(owner, guest.session.id);
  expect(await owner.call('GET /requests')).toEqual([]);
  expect(
    await owner.call('PATCH /requests/:id', {
      params: request,
      body: { status: 'acknowledged' },
    }),
  ).toMatchObject({ status: 'done' });
});
