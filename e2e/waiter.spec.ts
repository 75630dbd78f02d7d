import { order } from '../server/src/testing/restaurant';
import { column, expectLive, expectQueue, tickets } from './support/board';
import { sendCart } from './support/cart';
import { expect, expectAccessible, PHONE, test } from './support/fixtures';
import { addTicket } from './support/seeding';
import { button, expectText, press } from './support/steps';

const FLOOR = { path: '/app/floor', viewport: PHONE };

test('calls, bill requests and ready food are cleared from the board, offline too', async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  const guest = await restaurant.seatGuest(
    await restaurant.addTable('Terrace 2'),
  );
  const { items } = await order(guest, await restaurant.addDish('Soup', 500));
  const waiter = await staffPage('waiter', { via: wifi, viewport: PHONE });
  await expectLive(waiter);
  await restaurant.advance(items[0], 'ready');
  for (const type of ['callWaiter', 'bill'] as const)
    await guest.call('POST /requests', { body: { type } });
  const requests = waiter.getByTestId('request');
  await expect(requests).toHaveText([
    /^Terrace 2Waiter calledWaiting 0:/,
    /^Terrace 2Bill requestedWaiting 0:/,
  ]);
  await expectAccessible(waiter);

  const open = () => restaurant.owner.call('GET /requests');
  await button(waiter, 'Acknowledge: Waiter called, Terrace 2').dblclick();
  await expect.poll(open).toMatchObject([{ type: 'bill' }]);

  wifi.drop();
  await press(
    waiter,
    'Acknowledge: Bill requested, Terrace 2',
    'Served 1 × Soup',
  );
  await expect(requests).toHaveCount(0);
  await expectText(waiter, '2 taps saved on this device');
  wifi.restore();
  await expectQueue(restaurant.owner);
  expect(await open()).toEqual([]);
  await expectText(waiter, 'Nobody is waiting.');
});

test('a cancellation that comes too late is reported, and the item keeps cooking', async ({
  restaurant,
  staffPage,
}) => {
  const { items } = await addTicket(restaurant, 'Soup');
  const waiter = await staffPage('waiter');
  await press(waiter, 'Cancel 1 × Soup');
  await restaurant.advance(items[0], 'preparing');
  await press(waiter, 'Cancel item');
  await expectText(
    waiter,
    'This item is preparing, so it cannot be marked cancelled.',
  );
  await expectQueue(restaurant.owner, 'Soup preparing');
});

test('a waiter orders for a free table through the same menu and cart', async ({
  restaurant,
  staffPage,
}) => {
  await restaurant.addDish('Soup', 500);
  await restaurant.addTable('7');
  const waiter = await staffPage('waiter', FLOOR);
  await press(waiter, 'Order for Table 7', 'Add Soup');
  await sendCart(waiter);

  await expect(waiter.getByTestId('floor-table')).toContainText(
    '0 phones · €5.00',
  );
  expect(await restaurant.owner.call('GET /order-items')).toMatchObject([
    { name: 'Soup', tableLabel: '7' },
  ]);
  await expectAccessible(waiter);
});

test('a table moved from 6 to 7 keeps its items and timers, and makes no new ticket', async ({
  server,
  restaurant,
  staffPage,
}) => {
  const dishes = [
    await restaurant.addDish('Soup', 500),
    await restaurant.addDish('Stew', 500),
  ];
  await restaurant.seatGuest(await restaurant.addTable('5'));
  const guest = await restaurant.seatGuest(await restaurant.addTable('6'));
  await restaurant.addTable('7');
  for (const item of (await order(guest, ...dishes)).items)
    await restaurant.advance(item, 'preparing');
  await server.passTime(5 * 60_000);
  const chef = await staffPage('chef');
  await expect(tickets(chef)).toContainText('Table 6 #1');

  const waiter = await staffPage('waiter', FLOOR);
  await press(waiter, 'Options for Table 6', 'Move table');
  await expect(waiter.getByRole('radio')).toHaveText(['Table 7']);
  await waiter.getByRole('radio').click();

  await expect(tickets(column(chef, 'Preparing'))).toHaveText(
    /^Table 7 #1.*Soup5:\d\d.*Stew5:\d\d/,
  );
  await expect(tickets(chef)).toHaveCount(1);
  await expect(button(chef, 'Alerts, 1 unread')).toBeVisible();
});

test('a waiter reopens a table that asked for the bill, and removes one of its phones', async ({
  restaurant,
  staffPage,
}) => {
  const soup = await restaurant.addDish('Soup', 500);
  const guest = await restaurant.seatGuest();
  const stranger = await restaurant.seatGuest(guest.table);
  await guest.call('POST /requests', { body: { type: 'bill' } });
  const waiter = await staffPage('waiter', FLOOR);
  await expect(waiter.getByTestId('floor-table')).toContainText(
    /2 phones.*Wants the bill/,
  );
  await press(waiter, 'Options for Table T1');
  await expectText(waiter, 'Nothing has been ordered yet.');
  await expectAccessible(waiter);

  await press(waiter, 'Reopen for orders');
  await expect(button(waiter, 'Reopen for orders')).toHaveCount(0);
  await order(guest, soup);
  await expect(waiter.getByRole('dialog')).toContainText('1 × Soup');

  await press(waiter, 'Remove Phone 2', 'Remove phone');
  await expect(button(waiter, 'Remove Phone 2')).toHaveCount(0);
  await expect
    .poll(async () => (await stranger.attempt('GET /menu')).status)
    .toBe(401);
  expect((await guest.attempt('GET /menu')).status).toBe(200);
});
