import type { Page } from '@playwright/test';
import { addSlot, group } from '../server/src/testing/menu';
import type { TestRestaurant } from '../server/src/testing/restaurant';
import {
  expectAccessibleAndWhole,
  tabTo,
  VIEWING_CONDITIONS,
} from './support/access';
import { expect, test } from './support/fixtures';
import { dishRow, editDish, openPart } from './support/menu-editor';
import { addLanguage } from './support/seeding';
import { button, field, press } from './support/steps';

const LONG_NAME = 'Slow-roasted shoulder of lamb with pomegranate molasses';

async function furnish({ owner, addDish }: TestRestaurant) {
  await addLanguage(owner, 'ar');
  await addSlot(owner, 'Late', '22:00', '02:00');
  await addDish(LONG_NAME, 2450, {
    optionGroups: [group('Side', 1, 1, 'Rice', 'Salad')],
  });
  await addDish('Tea', 300, { available: false });
}

/** Every screen and dialog of the editor in turn. */
async function tour(page: Page, check: (name: string) => Promise<void>) {
  async function dialog(opener: string) {
    await press(page, opener);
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

  await editDish(page, LONG_NAME);
  await press(page, 'More about choice 1');
  await field(page, 'Price (EUR)').fill('');
  await press(page, 'Save');
  await check('dish');
  await field(page, 'Price (EUR)').fill('24.50');
  await press(page, 'Back');

  await openPart(page, 'Categories');
  await check('categories');
  await dialog('Edit Mains');
  await dialog('Delete Mains');
  await openPart(page, 'Time slots');
  await check('slots');
  await dialog('Edit Late');
  await openPart(page, 'Translations');
  await field(page, 'Category: Mains').fill('الأطباق');
  await check('translations');
  await press(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();

  await page.goto('/app/languages');
  await expect(button(page, 'Edit English')).toBeVisible();
  await check('languages');
  await dialog('Add language');
  await dialog('Edit العربية');
}

for (const { name, viewport, css } of VIEWING_CONDITIONS)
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
        await expectAccessibleAndWhole(page);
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
