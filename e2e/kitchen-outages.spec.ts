import { order } from '../server/src/testing/restaurant';
import {
  column,
  countChimes,
  expectLive,
  expectQueue,
  tickets,
} from './support/board';
import { expect, expectAccessible, test } from './support/fixtures';
import { addTicket } from './support/seeding';
import { button, expectText, press } from './support/steps';

test('a silent network is reported within 15 s, never as "Queue clear", and its orders appear on recovery', async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  const soup = await restaurant.addDish('Soup', 500);
  const guest = await restaurant.seatGuest();
  const chef = await staffPage('chef', { via: wifi });
  await expectText(chef, 'Queue clear');

  wifi.blackhole();
  const warned = expect(chef.getByText('No connection')).toBeVisible({
    timeout: 15_000,
  });
  for (let sent = 0; sent < 3; sent++) await order(guest, soup);
  await warned;
  await expect(chef.getByText('Queue clear')).toHaveCount(0);
  await expectText(chef, 'Orders may be waiting');

  wifi.restore();
  await expect(tickets(column(chef, 'New'))).toHaveCount(3);
  await expectLive(chef);
});

test('after a server restart while offline, the board recovers untouched: each ticket once, in order, with true timers and one chime', async ({
  server,
  restaurant,
  staffPage,
  wifi,
}) => {
  const soup = await restaurant.addDish('Soup', 500);
  const guest = await restaurant.seatGuest();
  const chef = await staffPage('chef', { via: wifi });
  await expectText(chef, 'Queue clear');
  const chimes = await countChimes(chef);

  wifi.drop();
  await server.restart();
  await order(guest, soup);
  await server.passTime(3 * 60_000);
  await order(guest, soup);
  await server.passTime(2 * 60_000);
  wifi.restore();

  await expect(tickets(chef)).toHaveText([/#1.*Soup5:\d\d/, /#2.*Soup2:\d\d/]);
  await expect(button(chef, 'Alerts, 2 unread')).toBeVisible();
  await expectLive(chef);
  expect(await chimes()).toBe(1);
});

test('an offline Start on an item that a waiter cancels is reported loudly, and later taps still apply', async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  await addTicket(restaurant, 'Soup', 'Stew');
  const chef = await staffPage('chef', { via: wifi });
  const waiter = await staffPage('waiter');
  await expectLive(chef);

  wifi.drop();
  await press(chef, 'Start 1 × Soup', 'Start 1 × Stew', 'Ready 1 × Stew');
  await expectText(chef, '3 taps saved on this device');
  await press(waiter, 'Cancel 1 × Soup', 'Cancel item');
  await expectQueue(restaurant.owner, 'Stew new');
  wifi.restore();

  await expectQueue(restaurant.owner, 'Stew ready');
  await expect(
    chef.getByRole('alert').filter({ hasText: 'A tap did not go through' }),
  ).toContainText('1 × Soup, Table T1: This item is cancelled');
  await expect(column(chef, 'New')).toContainText(
    /Soup.*Cancelled · Do not make/,
  );
  await expectAccessible(chef);

  await press(chef, 'Got it', 'Dismiss 1 × Soup');
  await expect(tickets(column(chef, 'New'))).toHaveCount(0);
  await expect
    .poll(() =>
      restaurant.owner.call('GET /order-items', { query: { view: 'board' } }),
    )
    .toHaveLength(1);
});

test('offline taps survive a reload and replay in order', async ({
  restaurant,
  staffPage,
}) => {
  await addTicket(restaurant, 'Soup');
  const chef = await staffPage('chef');
  await expectLive(chef);
  await chef.route('**/order-items/*', (route) => route.abort());
  await press(chef, 'Start 1 × Soup', 'Ready 1 × Soup');

  await chef.reload();
  await expect(column(chef, 'Ready')).toContainText('1 × Soup');
  await expectText(chef, '2 taps saved on this device');
  await expectQueue(restaurant.owner, 'Soup new');

  await chef.unrouteAll();
  await expectQueue(restaurant.owner, 'Soup ready');
  await expect(chef.getByText('saved on this device')).toHaveCount(0);
});

test('a queue that cannot be fetched is not called clear, although the socket answers', async ({
  staffPage,
}) => {
  const chef = await staffPage('chef');
  await expectText(chef, 'Queue clear');
  await chef.route('**/order-items?*', (route) =>
    route.fulfill({ status: 503 }),
  );
  await chef.evaluate("window.dispatchEvent(new Event('online'))");
  await expectText(chef, 'Orders may be waiting');
  await expect(chef.getByText('Queue clear')).toHaveCount(0);
});
