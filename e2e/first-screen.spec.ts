import type { Page } from '@playwright/test';
import { LIMITS } from '@tableside/core/limits';
import { pictureForm } from '../server/src/testing/furnished';
import { cartLines } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, expectText, openTab, press } from './support/steps';

/** Gzipped, as a phone gets it over plain http. Each 20 kB costs a tenth of a second on a weak connection. */
const SCRIPT_BUDGET_BYTES = 320_000;

const firstScreen = (page: Page) => page.locator('#first-screen');

/** Follows a table's link with the app held back, and gives a function that lets it arrive. */
async function openAheadOfApp(page: Page, { code }: { code: string }) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/index-*.js', (route) =>
    released.then(() => route.continue()),
  );
  await page.goto(`/t/${code}`, { waitUntil: 'commit' });
  await expect(firstScreen(page).getByRole('tablist')).toBeVisible();
  return async () => {
    release();
    await firstScreen(page).waitFor({ state: 'detached' });
  };
}

test('taps made before the app arrives are honoured, and the phone joins once', async ({
  restaurant,
  openPage,
}) => {
  await restaurant.addDish('Soup', 500);
  await restaurant.addDish('Bread', 200);
  const guest = await openPage('/health', { hasTouch: true });
  const letAppArrive = await openAheadOfApp(guest, await restaurant.addTable());
  await expectAccessible(guest);
  await press(guest, 'Add Soup', 'Add Soup', 'Add Bread', 'Call waiter');
  await openTab(guest, 'Cart');

  await letAppArrive();
  await expect(cartLines(guest, 'Soup')).toContainText('€10.00');
  await expect(cartLines(guest, 'Bread')).toContainText('€2.00');
  await expect
    .poll(() => restaurant.owner.call('GET /requests'))
    .toMatchObject([{ type: 'callWaiter' }]);
  const [session] = await restaurant.owner.call('GET /sessions');
  expect(session.phones).toHaveLength(1);
});

test('a search begun before the app arrives goes on in the app', async ({
  restaurant,
  openPage,
}) => {
  await restaurant.addDish('Soup', 500);
  await restaurant.addDish('Bread', 200);
  const guest = await openPage('/health');
  const letAppArrive = await openAheadOfApp(guest, await restaurant.addTable());
  await guest.getByRole('searchbox').fill('bre');

  await letAppArrive();
  await guest.keyboard.type('ad');
  await expect(guest.getByRole('searchbox')).toHaveValue('bread');
  await expect(button(guest, 'Add Bread')).toBeVisible();
  await expect(button(guest, 'Add Soup')).toHaveCount(0);
});

test('ahead of the app, a photo is fetched once it is in view', async ({
  restaurant,
  openPage,
}) => {
  const { photoUrl } = await restaurant.owner.call('POST /photos', {
    body: await pictureForm(),
  });
  for (let number = 10; number < 22; number++)
    await restaurant.addDish(`Dish ${number}`, 500, { photoUrl });
  const guest = await openPage('/health');
  await openAheadOfApp(guest, await restaurant.addTable());
  const photos = firstScreen(guest).locator('img');
  await expect(photos.first()).not.toHaveJSProperty('naturalWidth', 0);
  await expect(photos.last()).not.toHaveAttribute('src');

  await photos.last().scrollIntoViewIfNeeded();
  await expect(photos.last()).not.toHaveJSProperty('naturalWidth', 0);
});

for (const lang of ['en', 'ar']) {
  test.describe(`in the language "${lang}"`, () => {
    test.use({ restaurantSettings: { defaultLang: lang } });

    test('nothing moves when the app takes over, also after scrolling', async ({
      restaurant,
      openPage,
    }) => {
      for (let number = 10; number < 30; number++)
        await restaurant.addDish(`Dish ${number}`, 500);
      const guest = await openPage('/health', { locale: lang });
      const table = await restaurant.addTable();
      const letAppArrive = await openAheadOfApp(guest, table);
      await guest.evaluate(() => document.fonts.load('1em Outfit'));
      await guest.getByRole('main').evaluate((list) => list.scrollTo(0, 250));
      const landmarks = [
        guest.getByRole('heading', { level: 1 }),
        guest.getByRole('button', { name: 'Mains' }),
        guest.getByText('Dish 14', { exact: true }),
        guest.getByRole('button', { name: /.Dish 15/ }),
        guest.getByRole('tab').last(),
      ];
      const places = async () =>
        (await Promise.all(landmarks.map((part) => part.boundingBox()))).map(
          (box) => [box?.x ?? NaN, box?.y ?? NaN],
        );
      const before = await places();

      await letAppArrive();
      const within1px = (value: number) => expect.closeTo(value, -0.3);
      await expect
        .poll(places)
        .toEqual(before.map((place) => place.map(within1px)));
    });
  });
}

test("wrong codes in a table's link count towards the limit, and a joined phone can still reload", async ({
  server,
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const table = await restaurant.addTable();
  const guest = await guestPage(table);
  const statusOf = async (code: string) =>
    (await fetch(`${server.url}/t/${code}`)).status;
  for (let guess = 0; guess < LIMITS.wrongTableCodesPerMinute; guess++)
    expect(await statusOf('WRONG')).toBe(404);
  expect(await statusOf(table.code)).toBe(429);

  await guest.goto(`/t/${table.code}`);
  await expect(button(guest, 'Add Soup')).toBeVisible();
  await expectText(await guestPage(table), /too many/i);
});

test("the guest's first load stays within its JavaScript budget", async ({
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const guest = await guestPage(await restaurant.addTable());
  await guest.waitForLoadState('networkidle');
  const bytes = await guest.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
  );
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(SCRIPT_BUDGET_BYTES);
});
