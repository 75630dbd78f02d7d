import type { Page } from '@playwright/test';
import { addSlot, group } from '../server/src/testing/menu';
import type { TestRestaurant } from '../server/src/testing/restaurant';
import { cutOff, DOUBLED_TEXT, tabTo } from './support/access';
import {
  expect,
  expectAccessible,
  PHONE,
  TABLET,
  test,
} from './support/fixtures';
import { dishRow, field, openDish, openTab } from './support/menu-editor';
import { button } from './support/steps';

const LONG_NAME = 'Slow-roasted shoulder of lamb with pomegranate molasses';

async function furnish({ owner, addDish }: TestRestaurant) {
  await owner.call('POST /languages', {
    body: { code: 'ar', name: 'العربية' },
  });
  await addSlot(owner, 'Late', '22:00', '02:00');
  await addDish(LONG_NAME, 2450, {
    optionGroups: [group('Side', 1, 1, 'Rice', 'Salad')],
  });
  await addDish('Tea', 300, { available: false });
}

/** Every screen and dialog of the editor in turn. */
async function tour(page: Page, check: (name: string) => Promise<void>) {
  async function dialog(opener: string) {
    await button(page, opener).click();
    await check(opener);
    await button(page.getByRole('dialog'), 'Close').first().click();
  }
  await expect(dishRow(page, 'Tea')).toContainText('Sold out');
  await check('dishes');
  await dialog('Reorder Mains');
  await dialog(
    (await button(page, 'Preview').isVisible())
      ? 'Preview'
      : 'Preview time: Now',
  );

  await openDish(page, LONG_NAME);
  await button(page, 'More about choice 1').click();
  await field(page, 'Price (EUR)').fill('');
  await button(page, 'Save').click();
  await check('dish');
  await field(page, 'Price (EUR)').fill('24.50');
  await button(page, 'Back').click();

  await openTab(page, 'Categories');
  await check('categories');
  await dialog('Edit Mains');
  await dialog('Delete Mains');
  await openTab(page, 'Time slots');
  await check('slots');
  await dialog('Edit Late');
  await openTab(page, 'Translations');
  await field(page, 'Category: Mains').fill('الأطباق');
  await check('translations');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();

  await page.goto('/app/languages');
  await expect(button(page, 'Edit English')).toBeVisible();
  await check('languages');
  await dialog('Add language');
  await dialog('Edit العربية');
}

for (const [name, viewport, css] of [
  ['at a desk', TABLET, ''],
  ['at 320 px', { width: 320, height: 640 }, ''],
  ['with 200% text', PHONE, DOUBLED_TEXT],
] as const)
  test(`the editor meets WCAG 2.2 AA and fits ${name}`, async ({
    restaurant,
    staffPage,
  }) => {
    test.slow();
    await furnish(restaurant);
    const page = await staffPage(restaurant.owner, { viewport });
    await tour(page, (screen) =>
      test.step(screen, async () => {
        if (css) await page.addStyleTag({ content: css });
        await expectAccessible(page);
        expect(await cutOff(page)).toEqual([]);
      }),
    );
  });

test('a dish is added and sold out by keyboard alone', async ({
  restaurant,
  staffPage,
}) => {
  const page = await staffPage(restaurant.owner);
  const { keyboard } = page;

  await tabTo(page, button(page, 'Add dish'));
  await keyboard.press('Enter');
  await tabTo(page, field(page, 'Name'));
  for (const text of ['Soup', '4,50', 'Starters']) {
    await keyboard.type(text);
    await keyboard.press('Tab');
  }
  await tabTo(page, button(page, 'Save'));
  await keyboard.press('Enter');
  await tabTo(page, page.getByRole('switch', { name: 'Soup available' }));
  await keyboard.press('Space');
  await expect(dishRow(page, 'Soup')).toContainText(/€4\.50.*Sold out/);
});
