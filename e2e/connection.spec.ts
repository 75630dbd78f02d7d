import { expectLive } from './support/board';
import { cartLines, fillCart, sendButton } from './support/cart';
import { expect, test } from './support/fixtures';
import { expectText, press } from './support/steps';

test('a slow server gets progress and then a retry; an unreachable one, "No connection"', async ({
  staffPage,
}) => {
  const chef = await staffPage('chef');
  const history = /order-items\?view=finished/;
  await expectLive(chef);
  await chef.route(history, () => {});
  await chef.getByRole('tab', { name: 'History' }).click();
  await expect(chef.getByRole('progressbar')).toBeVisible();
  await expectText(chef, 'The server is taking too long');

  await chef.route(history, (route) => route.abort());
  await press(chef, 'Try again');
  await expectText(chef, 'No connection');

  await chef.unrouteAll({ behavior: 'ignoreErrors' });
  await press(chef, 'Try again');
  await expect(chef.getByRole('progressbar')).toBeHidden();
  await expect(chef.getByRole('button', { name: 'Try again' })).toBeHidden();
});

test('a token that the server refuses signs the device out', async ({
  restaurant,
  staffPage,
}) => {
  const chef = await restaurant.hire('chef');
  const page = await staffPage(chef);
  await expectLive(page);
  await chef.call('POST /auth/sign-out');
  await expect(page).toHaveURL(/\/app\/sign-in$/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    chef.token,
  );
});

test('on localhost the guest and staff apps reopen offline', async ({
  restaurant,
  guestPage,
  staffPage,
  wifi,
}) => {
  await restaurant.addDish('Soup', 500);
  const options = { via: wifi, secure: true, serviceWorkers: 'allow' } as const;
  const table = await restaurant.addTable();
  const guest = await guestPage(table, options);
  await fillCart(guest, 'Soup');
  const chef = await staffPage('chef', options);
  await expectLive(chef);
  for (const page of [guest, chef]) {
    await expect
      .poll(() => page.evaluate(async () => !!(await caches.match('/'))))
      .toBe(true);
    await page.evaluate(() => navigator.serviceWorker.ready);
  }

  wifi.drop();
  await guest.goto(`/t/${table.code}`);
  await fillCart(guest);
  await expect(cartLines(guest, 'Soup')).toBeVisible();
  await sendButton(guest).click();
  await expectText(guest, 'No connection – order not sent');
  await chef.reload();
  await expectText(chef, 'Kitchen queue');
  await expectText(chef, 'No connection');
});

test('staff screens that could not be fetched arrive on trying again, and the app stays while offline', async ({
  openPage,
  wifi,
}) => {
  const page = await openPage('/health', { via: wifi });
  await page.route('**/staff-entry-*.js', (route) => route.abort());
  await page.goto('/app/sign-in');
  await expectText(page, 'No connection');

  wifi.drop();
  const askedAgain = page.waitForEvent('requestfailed');
  await press(page, 'Try again');
  await askedAgain;
  await expectText(page, 'No connection');

  wifi.restore();
  await page.unrouteAll();
  await press(page, 'Try again');
  await expectText(page, 'Staff sign-in');
});
