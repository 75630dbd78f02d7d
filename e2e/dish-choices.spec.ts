import { group } from '../server/src/testing/menu';
import { cartLines } from './support/cart';
import { expect, test } from './support/fixtures';
import { openDish } from './support/guest-menu';
import { button, expectText, fill, openTab, press } from './support/steps';

test.beforeEach(({ restaurant }) =>
  restaurant.addDish('Burger', 1000, {
    descriptions: { en: 'Grilled to order' },
    ingredients: { en: ['Beef', 'Brioche'] },
    allergens: ['gluten'],
    avgCookMin: 12,
    servings: 1,
    weightG: 340,
    optionGroups: [
      {
        ...group('Extras', 0, 2),
        choices: [
          {
            names: { en: 'Cheddar' },
            priceDeltaMinor: 150,
            allergens: ['milk'],
          },
          { names: { en: 'House sauce' } },
          { names: { en: 'Onion' }, allergens: [] },
        ],
      },
      group(
        'Dips',
        0,
        1,
        'Aioli',
        'Ketchup',
        'Mustard',
        'Relish',
        'Salsa',
        'Tahini',
      ),
      group('Cooking', 1, 1, 'Medium', 'Well done'),
    ],
  }),
);

test('acceptance check 3: Add without a required choice shows an error and leaves the cart unchanged', async ({
  guestPage,
}) => {
  const page = await guestPage();
  await press(page, 'Choose Burger');
  await expect(page.getByText('Required · choose 1')).not.toBeInViewport();

  await press(page, 'Add · €10.00');
  await expect(
    page.getByRole('alert').getByText('Cooking: choose 1 to continue'),
  ).toBeInViewport();
  await press(page, 'Back');
  await expect(
    page.getByRole('tab', { name: 'Cart', exact: true }),
  ).toBeVisible();
});

test('a group never takes more than its maximum, or one choice twice', async ({
  guestPage,
}) => {
  const page = await guestPage();
  await openDish(page, 'Burger');
  for (const name of ['Medium', 'Well done', 'Well done'])
    await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText([
    'Well done',
  ]);
  for (const name of ['House sauce', 'Onion'])
    await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('checkbox', { name: 'Cheddar' })).toBeDisabled();

  await press(page, 'Add · €10.00');
  await openTab(page, 'Cart');
  await expect(cartLines(page)).toHaveText([/House sauce.*Onion.*Well done/]);
});

test('a dish tells its facts, and its allergens and price follow the choices', async ({
  guestPage,
}) => {
  const page = await guestPage();
  await openDish(page, 'Burger');
  for (const fact of [
    'Grilled to order',
    'Beef, Brioche',
    '12 min',
    'Serves 1',
    '340 g',
    'Up to 2',
  ])
    await expectText(page, fact);
  const allergens = page.getByRole('group', { name: 'Allergens' });
  const tick = (name: string) => page.getByRole('checkbox', { name }).click();
  await expect(allergens).toHaveText('Gluten');

  await tick('Cheddar');
  await expect(allergens).toHaveText(/Gluten.*Milk/);
  await press(page, 'One more Burger');
  await expect(button(page, 'Add · €23.00')).toBeVisible();
  await tick('Cheddar');
  await tick('House sauce');
  await expect(allergens).toHaveText(
    /^GlutenAllergens not declared for: House sauce$/,
  );
  await expect(button(page, 'Add · €20.00')).toBeVisible();
});

test('a request that was typed survives a look back at the menu', async ({
  guestPage,
}) => {
  const page = await guestPage();
  await openDish(page, 'Burger');
  await fill(page, { 'Special request': 'No pickles' });
  await press(page, 'Back', 'Choose Burger');
  await expect(page.getByLabel('Special request')).toHaveValue('No pickles');
});
