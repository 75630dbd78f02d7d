import { group } from '../server/src/testing/menu';
import {
  expectAccessibleAndWhole,
  tabTo,
  VIEWING_CONDITIONS,
} from './support/access';
import { expect, test } from './support/fixtures';
import { dishList } from './support/guest-menu';
import { addLanguage, addLongMenu } from './support/seeding';
import { button, expectText, fill, press } from './support/steps';

const LAMB = 'Slow-roasted shoulder of lamb with pomegranate molasses';

for (const { name, viewport, css } of VIEWING_CONDITIONS)
  test(`Join, the menu and a dish meet WCAG 2.2 AA and fit ${name}`, async ({
    restaurant,
    openPage,
  }) => {
    const { owner, addDish, addTable } = restaurant;
    await addLanguage(owner, 'es');
    await addDish('Tea', 300, { dietTags: ['vegan'], avgCookMin: 3 });
    await addDish(LAMB, 12450, {
      descriptions: { en: 'For the table, with flatbread and pickles' },
      allergens: ['gluten', 'sesame'],
      optionGroups: [
        group('Side', 1, 1, 'Saffron rice with barberries', 'Salad'),
      ],
    });
    const page = await openPage('/guest/join', { viewport });
    if (css) await page.addStyleTag({ content: css });
    const check = (screen: string, ...taps: string[]) =>
      test.step(screen, async () => {
        await press(page, ...taps);
        await expectAccessibleAndWhole(page);
      });

    await fill(page, { 'Table code': (await addTable()).code });
    await check('join');
    await check('list', 'See the menu', 'Add Tea');
    await check('grid', 'Show as grid');
    await check('languages', 'Language: English');
    await page.getByRole('radio', { name: 'English' }).click();
    await check('filters', 'Filters', 'Halal');
    await check('no match', 'Show dishes (0)');
    await check('dish', 'Clear filters', `Choose ${LAMB}`, 'Add · €124.50');
  });

test('a long menu is ordered from by keyboard alone', async ({
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Burger', 1000, {
    optionGroups: [group('Cooking', 1, 1, 'Medium', 'Well done')],
  });
  await addLongMenu(restaurant);
  const page = await guestPage();
  await expect(dishList(page)).toBeVisible();
  const { keyboard } = page;

  await tabTo(page, button(page, 'Choose Burger'));
  await keyboard.press('Enter');
  await tabTo(page, page.getByRole('radio', { name: 'Well done' }));
  await keyboard.press('Space');
  await tabTo(page, button(page, 'Add · €10.00'));
  await keyboard.press('Enter');
  await expectText(page, 'View cart · 1');

  await tabTo(page, button(page, 'Add Starters 8'));
  await keyboard.press('Enter');
  await expect(button(page, 'One more Starters 8')).toBeFocused();
  await keyboard.press('Enter');
  await expectText(page, 'View cart · 3');
});
