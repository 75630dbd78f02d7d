import { order } from '../server/src/testing/restaurant';
import { countChimes, expectLive, tickets } from './support/board';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, expectText, press } from './support/steps';

test('an alert shows once to someone with two roles, leads to its screen, and stays read', async ({
  restaurant,
  staffPage,
}) => {
  const guest = await restaurant.seatGuest();
  const waiter = await staffPage(await restaurant.hire('waiter', 'cashier'), {
    path: '/app/floor',
  });
  const colleague = await staffPage('waiter');
  await expectLive(waiter);
  await guest.call('POST /requests', { body: { type: 'callWaiter' } });
  await expectText(waiter, 'Waiter called: Table T1');
  await guest.call('POST /requests', { body: { type: 'bill' } });

  await press(waiter, 'Alerts, 2 unread');
  await expectAccessible(waiter);
  await waiter
    .getByRole('dialog')
    .getByRole('button', { name: /^Waiter called/ })
    .click();
  await expect(waiter).toHaveURL(/\/app\/service$/);
  await press(waiter, 'Alerts, 1 unread', 'Mark all read');
  await expect(waiter.getByText('Unread')).toHaveCount(0);

  await waiter.reload();
  await press(waiter, 'Alerts');
  await expect(waiter.getByRole('dialog')).toContainText('Bill requested');
  await expect(waiter.getByText('Unread')).toHaveCount(0);
  await expect(button(colleague, 'Alerts, 2 unread')).toBeVisible();
});

test('sound is asked for until the browser allows it, and can be switched off', async ({
  restaurant,
  staffPage,
}) => {
  const soup = await restaurant.addDish('Soup', 500);
  const chef = await staffPage('chef', { path: '/health' });
  // Playwright's own scripts count as a touch, so the browser's refusal is played here.
  await chef.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        void this.suspend();
      }
    };
  });
  await chef.goto('/app');
  await chef.getByText('Tap anywhere to turn on sound').click();
  const chimes = await countChimes(chef);
  await chef.getByRole('switch', { name: 'Sound' }).click();
  await expectLive(chef);

  await order(await restaurant.seatGuest(), soup);
  await expectText(chef, 'New order: Table T1 · #1');
  await expect(tickets(chef)).toHaveCount(1);
  expect(await chimes()).toBe(0);
});

test('without permission to notify, a banner says so and alerts still arrive', async ({
  restaurant,
  staffPage,
}) => {
  const guest = await restaurant.seatGuest();
  const waiter = await staffPage('waiter', { secure: true, permissions: [] });
  await expectText(waiter, 'Notifications are off');
  await expectLive(waiter);
  await expectAccessible(waiter);
  const chimes = await countChimes(waiter);

  await guest.call('POST /requests', { body: { type: 'callWaiter' } });
  await expectText(waiter, 'Waiter called: Table T1');
  expect(await chimes()).toBe(1);
  await press(waiter, 'Not now');
  await expect(waiter.getByText('Notifications are off')).toHaveCount(0);
});

test('with permission, an alert that arrives in the background becomes a notification', async ({
  restaurant,
  staffPage,
}) => {
  const guest = await restaurant.seatGuest();
  const waiter = await staffPage('waiter', {
    secure: true,
    permissions: ['notifications'],
    serviceWorkers: 'allow',
  });
  await expectLive(waiter);
  await expect(waiter.getByText('Notifications are off')).toHaveCount(0);
  await waiter.evaluate(() =>
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' }),
  );

  await guest.call('POST /requests', { body: { type: 'callWaiter' } });
  const shown = () =>
    waiter.evaluate(async () => {
      const worker = await navigator.serviceWorker.ready;
      return (await worker.getNotifications()).map(
        ({ title, body }) => `${title}: ${body}`,
      );
    });
  await expect.poll(shown).toEqual(['Waiter called: Table T1']);
});
