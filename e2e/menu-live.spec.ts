import { addSlot, group } from '../server/src/testing/menu';
import { order } from '../server/src/testing/restaurant';
import { expect, test } from './support/fixtures';
import {
  dishList,
  expectDishes,
  goToCategory,
  menuRow,
  openDish,
  topOf,
} from './support/guest-menu';
import { addLongMenu, addStockedDish } from './support/seeding';
import { button, expectText, press } from './support/steps';

test.describe('time slots', () => {
  test.use({ serverTime: '2027-01-15T12:00:00Z' });

  test('acceptance check 2: a dish limited to 07:00–11:00 is not listed at 12:00', async ({
    restaurant,
    guestPage,
  }) => {
    const slot = await addSlot(restaurant.owner, 'Breakfast', '07:00', '11:00');
    await restaurant.addDish('Eggs', 600, { timeSlotIds: [slot.id] });
    await restaurant.addDish('Coffee', 300);
    await expectDishes(await guestPage(), 'Coffee');
  });

  test('an open menu follows a slot as it ends and the next one starts', async ({
    server,
    restaurant,
    guestPage,
  }) => {
    const { owner, addDish } = restaurant;
    const lunch = await addSlot(owner, 'Lunch', '11:00', '12:30');
    const tea = await addSlot(owner, 'Tea', '12:30', '17:00');
    await addDish('Soup', 600, { timeSlotIds: [lunch.id] });
    await addDish('Scone', 300, { timeSlotIds: [tea.id] });
    const table = await restaurant.addTable();
    await server.setTime('2027-01-15T12:29:48Z');
    const page = await guestPage(table);
    await expectDishes(page, 'Soup');
    await expectText(page, 'Lunch until 12:30');
    await press(page, 'Add Soup');

    await expectDishes(page, 'Scone');
    await expectText(page, 'Something in your cart has changed');
  });
});

test.describe('in Los Angeles', () => {
  test.use({
    serverTime: '2027-01-15T16:00:00Z',
    restaurantSettings: { timeZone: 'America/Los_Angeles' },
  });

  test("slots follow the restaurant's clock, not that of a phone from Tokyo", async ({
    server,
    restaurant,
    guestPage,
  }) => {
    const slot = await addSlot(restaurant.owner, 'Breakfast', '07:00', '11:00');
    await restaurant.addDish('Eggs', 600, { timeSlotIds: [slot.id] });
    const arrive = async () =>
      guestPage(await restaurant.addTable(), { timezoneId: 'Asia/Tokyo' });
    await expectDishes(await arrive(), 'Eggs');

    await server.setTime('2027-01-15T20:00:00Z');
    const later = await arrive();
    await expectText(later, 'Nothing available right now');
    await expect(button(later, 'Clear filters')).toBeHidden();
  });
});

test('acceptance check 9: a dish leaves the menu when its last unit of stock is served', async ({
  restaurant,
  guestPage,
}) => {
  const trout = await addStockedDish(restaurant, 'Trout', 1);
  await restaurant.addDish('Soup', 500);
  const page = await guestPage();
  await expectDishes(page, 'Trout', 'Soup');

  const { items } = await order(await restaurant.seatGuest(), trout);
  await expect(menuRow(page, 'Trout')).toContainText('Sold out');
  for (const item of items) await restaurant.advance(item, 'served');
  await expectDishes(page, 'Soup');
});

test('a sold-out topping goes alone, and a required group with no choice left hides the dish', async ({
  restaurant,
  guestPage,
}) => {
  const pizza = await restaurant.addDish('Pizza', 900, {
    optionGroups: [
      group('Base', 1, 1, 'Thin', 'Deep'),
      group('Toppings', 0, 2, 'Olives', 'Basil'),
    ],
  });
  await restaurant.addDish('Soup', 500);
  async function sellOut(...names: string[]) {
    for (const choice of pizza.optionGroups.flatMap(({ choices }) => choices))
      if (names.includes(choice.names.en ?? ''))
        await restaurant.owner.call('PATCH /dishes/:id/choices/:choiceId', {
          params: { id: pizza.id, choiceId: choice.id },
          body: { available: false },
        });
  }
  const page = await guestPage();
  await openDish(page, 'Pizza');
  const olives = page.getByRole('checkbox', { name: 'Olives' });
  await olives.click();

  await sellOut('Olives');
  await expect(olives).toBeDisabled();
  await expect(olives).not.toBeChecked();
  await expectText(page, 'Something you chose has sold out');
  await expect(page.getByRole('checkbox', { name: 'Basil' })).toBeEnabled();

  await sellOut('Thin', 'Deep');
  await expectText(page, 'This dish is not available right now');
  await expect(button(page, 'Add · €9.00')).toBeDisabled();
  await press(page, 'Back');
  await expectDishes(page, 'Soup');
});

test('dishes sell out, return and change price with no jump in the list', async ({
  restaurant,
  guestPage,
}) => {
  const dish = await addLongMenu(restaurant);
  const edit = (
    name: string,
    body: { available?: boolean; priceMinor?: number },
  ) => restaurant.owner.call('PATCH /dishes/:id', { params: dish(name), body });
  const page = await guestPage();
  await expect(dishList(page)).toBeVisible();
  await goToCategory(page, 'Desserts');
  await press(page, 'Add Desserts 2');
  const top = await topOf(page, 'Desserts 2');

  for (const [available, priceMinor, shown] of [
    [false, 500, '€5.00'],
    [true, 550, '€5.50'],
  ] as const) {
    for (const name of ['Starters 1', 'Grill 8'])
      await edit(name, { available });
    await edit('Desserts 2', { priceMinor });
    await expect(menuRow(page, 'Desserts 2')).toContainText(shown);
    expect(await topOf(page, 'Desserts 2')).toBe(top);
  }
  await expectText(page, 'Something in your cart has changed');
});

test('offline, the menu stays and tells its age, then catches up', async ({
  restaurant,
  guestPage,
  wifi,
}) => {
  await restaurant.addDish('Soup', 500);
  const page = await guestPage(await restaurant.addTable(), { via: wifi });
  await expectDishes(page, 'Soup');

  wifi.drop();
  await page.clock.setSystemTime(Date.now() + 20 * 60_000);
  await expect(page.getByText('This menu is from 20 min ago')).toBeVisible({
    timeout: 30_000,
  });
  await restaurant.addDish('Bread', 200);
  await expectDishes(page, 'Soup');

  wifi.restore();
  await expectDishes(page, 'Soup', 'Bread');
  await expect(page.getByText('This menu is from')).toBeHidden();
});
