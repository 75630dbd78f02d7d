import { cartLines, expectText, fillCart, sendButton } from './support/cart';
import { expect, expectAccessible, PHONE, test } from './support/fixtures';

test('a slow server gets progress and then a retry; an unreachable one, "No connection"', async ({
  staffPage,
}) => {
  const chef = await staffPage('chef');
  const history = /order-items\?view=finished/;
  await expectText(chef, 'Live');
  await chef.route(history, () => {});
  await chef.getByRole('tab', { name: 'History' }).click();
  await expect(chef.getByRole('progressbar')).toBeVisible();
  await expectText(chef, 'The server is taking too long');

  await chef.route(history, (route) => route.abort());
  await chef.getByRole('button', { name: 'Try again' }).click();
  await expectText(chef, 'No connection');

  await chef.unrouteAll({ behavior: 'ignoreErrors' });
  await chef.getByRole('button', { name: 'Try again' }).click();
  await expect(chef.getByRole('progressbar')).toBeHidden();
  await expect(chef.getByRole('button', { name: 'Try again' })).toBeHidden();
});

test('a token that the server refuses signs the device out', async ({
  restaurant,
  staffPage,
}) => {
  const chef = await restaurant.hire('chef');
  const page = await staffPage(chef);
  await expectText(page, 'Live');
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
  network,
}) => {
  await restaurant.addDish('Soup', 500);
  const wifi = await network();
  const options = { via: wifi, secure: true, serviceWorkers: 'allow' } as const;
  const table = await restaurant.addTable();
  const guest = await guestPage(table, options);
  await fillCart(guest, 'Soup');
  const chef = await staffPage('chef', options);
  await expectText(chef, 'Live');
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

test('a phone shows five tabs and keeps the rest under More', async ({
  restaurant,
  staffPage,
}) => {
  const owner = await staffPage(restaurant.owner, { viewport: PHONE });
  await expect(owner.getByRole('tablist').last().getByRole('tab')).toHaveText([
    'Dashboard',
    'Menu',
    'Tables',
    'Queue',
    'More',
  ]);
  await owner.getByRole('tab', { name: 'More' }).click();
  await expectAccessible(owner);
  await owner.getByRole('tab', { name: 'Inventory' }).press('Space');
  await expect(owner).toHaveURL(/\/app\/inventory$/);
});
