import { order } from '../server/src/testing/restaurant';
import { expect, test } from './support/fixtures';
import { dishList, expectDishes, menuRow } from './support/guest-menu';
import { addLongMenu } from './support/seeding';
import { button, expectText, press } from './support/steps';

test('acceptance check 12: the grid toggle shows tiles, also after a restart', async ({
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  await restaurant.addDish('Bread', 200);
  const page = await guestPage();
  await expectDishes(page, 'Soup', 'Bread');
  const tiles = page.getByTestId('dish-tile');

  await press(page, 'Show as grid');
  await expect(tiles).toHaveCount(2);
  await page.reload();
  await expect(tiles).toHaveCount(2);
  await expect(menuRow(page)).toHaveCount(0);
  const [soup, bread] = await tiles.evaluateAll((all) =>
    all.map((tile) => tile.getBoundingClientRect().top),
  );
  expect(soup).toBe(bread);
});

test('category chips stay on top, follow the scroll and lead to their dishes', async ({
  restaurant,
  guestPage,
}) => {
  await addLongMenu(restaurant);
  const page = await guestPage();
  const current = page
    .getByRole('group', { name: 'Categories' })
    .getByRole('button', { pressed: true });
  await dishList(page).hover();
  await expect(current).toHaveText('Starters');

  await page.mouse.wheel(0, 1200);
  await expect(current).toHaveText('Grill');
  await press(page, 'Drinks');
  await expect(menuRow(page, 'Drinks 1')).toBeInViewport({ ratio: 1 });
  await expect(current).toHaveText('Drinks');
  await expect(current).toBeInViewport({ ratio: 1 });
  await press(page, 'Starters');
  await expect(menuRow(page, 'Starters 1')).toBeInViewport({ ratio: 1 });
});

test('search reads names, descriptions and ingredients in any script, and keeps its focus', async ({
  restaurant,
  guestPage,
}) => {
  const { addDish } = restaurant;
  await addDish('Crème brûlée', 700);
  await addDish('Ramen', 1200, { descriptions: { en: '味噌ラーメン' } });
  await addDish('Mezze', 900, { ingredients: { en: ['حُمُّص'] } });
  const page = await guestPage();
  await expectDishes(page, 'Crème', 'Ramen', 'Mezze');
  const search = page.getByRole('searchbox');

  await search.click();
  await page.keyboard.type('CREME');
  await expectDishes(page, 'Crème');
  await page.keyboard.type('x');
  await expectText(page, 'No dishes match');
  await expect(search).toBeFocused();
  await search.fill('味噌');
  await expectDishes(page, 'Ramen');
  await search.fill('حمص');
  await expectDishes(page, 'Mezze');
  await press(page, 'Clear search');
  await expectDishes(page, 'Crème', 'Ramen', 'Mezze');
});

test('diet and allergen filters never pass what is not declared, and offer to clear', async ({
  restaurant,
  guestPage,
}) => {
  const { addDish } = restaurant;
  await addDish('Salad', 700, { dietTags: ['vegan'], allergens: [] });
  await addDish('Gratin', 900, {
    dietTags: ['vegetarian'],
    allergens: ['milk'],
  });
  await addDish('Special', 900, { dietTags: ['vegetarian'] });
  await addDish('Steak', 1900, { allergens: [] });
  const page = await guestPage();

  await press(page, 'Filters', 'Vegetarian', 'Show dishes (3)');
  await expectDishes(page, 'Salad', 'Gratin', 'Special');
  await press(page, 'Filters, 1', 'Milk', 'Show dishes (1)');
  await expectDishes(page, 'Salad');
  await press(page, 'Filters, 2', 'Spicy', 'Show dishes (0)');
  await expectText(page, 'No dishes match');
  await expect(page.getByText('Nothing available right now')).toBeHidden();
  await press(page, 'Clear filters');
  await expectDishes(page, 'Salad', 'Gratin', 'Special', 'Steak');
});

test('quick picks come from orders, ratings and cook times', async ({
  restaurant,
  guestPage,
}) => {
  const { addDish } = restaurant;
  const stew = await addDish('Stew', 900, { avgCookMin: 20 });
  const pie = await addDish('Pie', 900);
  await addDish('Toast', 300, { avgCookMin: 3 });
  await addDish('Tea', 300);
  await addDish('Water', 100);
  const diner = await restaurant.seatGuest();
  await order(diner, pie);
  const { items } = await order(diner, stew, pie);
  for (const item of items) await restaurant.advance(item, 'served');
  await diner.call('POST /ratings', { body: { dishId: stew.id, stars: 5 } });
  const page = await guestPage();

  await press(page, 'Most ordered');
  await expectDishes(page, 'Pie', 'Stew');
  await press(page, 'Best rated');
  await expectDishes(page, 'Stew');
  await press(page, 'Fastest');
  await expectDishes(page, 'Toast', 'Stew');
  await press(page, 'Add Toast', 'One more Toast', 'Fastest');
  await expect(menuRow(page)).toHaveCount(5);
  await expect(button(page, 'View cart · 2 €6.00')).toBeVisible();
});
