import {
  expect,
  expectAccessible,
  PHONE,
  TABLET,
  test,
} from './support/fixtures';
import { button } from './support/steps';

/** Each staff page, the read that it depends on, and what it says in an empty restaurant. */
const PAGES = [
  ['dashboard', '/reports/today', 'Sales today'],
  ['menu', '/dishes', 'No dishes yet'],
  ['kitchen', '/order-items', 'Queue clear'],
  ['service', '/order-items', 'Nobody is waiting.'],
  ['cashier', '/sessions', 'No open tables'],
  ['floor', '/tables', 'No tables yet'],
  ['sold-out', '/dishes', 'The menu has no dishes yet'],
  ['history', '/order-items', 'Nothing finished yet'],
  ['inventory', '/stock-items', 'No stock items yet'],
  ['tables', '/tables', 'No tables yet'],
  ['languages', '/languages', 'English'],
  ['staff', '/staff', 'Admin, Manager'],
  ['settings', '/restaurant', 'Restaurant name'],
];

for (const [path, read, words] of PAGES) {
  test(`${path} shows progress, then a failure with a retry, then its content, then that it is offline`, async ({
    restaurant,
    staffPage,
    wifi,
  }) => {
    const page = await staffPage(restaurant.owner, {
      path: '/health',
      viewport: PHONE,
      via: wifi,
    });
    const isRead = ({ pathname }) => pathname === read;
    let fail;
    const failing = new Promise((resolve) => (fail = resolve));
    await page.route(isRead, (route) =>
      failing.then(() =>
        route.fulfill({
          status: 503,
          json: { code: 'down', message: 'The database is away.' },
        }),
      ),
    );

    await page.goto(`/app/${path}`);
    await expect(page.getByRole('banner')).toBeVisible();
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    fail();
    await expect(page.getByText('The database is away.').first()).toBeVisible();
    await page.unroute(isRead);
    // A reconnection may refetch first and take the button away, so the tap is made inside the page.
    await button(page, 'Try again').evaluateAll((buttons) =>
      buttons[0]?.click(),
    );
    await expect(button(page, 'Try again')).toHaveCount(0);

    for (const viewport of [PHONE, TABLET]) {
      await page.setViewportSize(viewport);
      await expect(page.getByText(words).first()).toBeVisible();
      expect(
        await page.evaluate(() => document.documentElement.scrollWidth),
      ).toBe(viewport.width);
      await expectAccessible(page);
    }
    wifi.drop();
    await expect(page.getByText('No connection').first()).toBeVisible();
  });
}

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
