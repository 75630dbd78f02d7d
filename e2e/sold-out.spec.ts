import type { ApiClient } from '../server/src/testing/api-client';
import { group } from '../server/src/testing/menu';
import { menuDishes } from '../server/src/testing/shortcuts';
import { expectLive } from './support/board';
import { fillCart, sendButton } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { addTicket } from './support/seeding';
import { expectText, press } from './support/steps';

const path = '/app/sold-out';

/** Each dish on the guest's menu, with its choices. */
async function menuOf(guest: ApiClient): Promise<string[]> {
  return (await menuDishes(guest))
    .flatMap((dish) => [
      dish,
      ...dish.optionGroups.flatMap(({ choices }) => choices),
    ])
    .map(({ name }) => name);
}

test('a dish is sold out from its ticket, and restored from the list', async ({
  restaurant,
  staffPage,
}) => {
  const { guest } = await addTicket(restaurant, 'Soup');
  await restaurant.addDish('Stew', 500);
  const chef = await staffPage('chef');
  await press(chef, 'Options for order 1');
  await chef.getByRole('switch', { name: 'Soup available' }).click();
  await expect.poll(() => menuOf(guest)).toEqual(['Stew']);
  await expectAccessible(chef);

  await chef.goto(path);
  await press(chef, 'Sold out (1)');
  await expect(chef.getByText('Stew')).toHaveCount(0);
  await expectAccessible(chef);
  await chef.getByRole('switch', { name: 'Soup available' }).click();
  await expectText(chef, 'Nothing is sold out');
  expect(await menuOf(guest)).toEqual(['Soup', 'Stew']);
});

test('a single choice is found by its name and sold out', async ({
  restaurant,
  staffPage,
}) => {
  await restaurant.addDish('Soup', 500);

  await restaurant.addDish('Burger', 900, {
    optionGroups: [group('Extras', 0, 2, 'Jalapeño', 'Bacon')],
  });
  const guest = await restaurant.seatGuest();
  const chef = await staffPage('chef', { path });
  await chef.getByLabel('Search dishes and choices').fill('JALAPENO');
  await expect(chef.getByText('Soup')).toHaveCount(0);
  await press(chef, 'Choices of Burger');
  await chef.getByRole('switch', { name: 'Jalapeño available' }).click();
  await expect.poll(() => menuOf(guest)).toEqual(['Soup', 'Burger', 'Bacon']);
  await expectText(chef, 'Out of Jalapeño');
});

test('a switch that could not be saved flips back and says so', async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  await restaurant.addDish('Soup', 500);
  const chef = await staffPage('chef', { path, via: wifi });
  await expectLive(chef);
  wifi.drop();
  const soup = chef.getByRole('switch', { name: 'Soup available' });
  await soup.click();
  await expectText(chef, 'Soup was not changed. No connection');
  await expect(soup).toBeChecked();
});

test('a failure inside a dialog is told inside it, and not under it', async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  await addTicket(restaurant, 'Soup');
  const chef = await staffPage('chef', { via: wifi });
  await press(chef, 'Options for order 1');
  const soup = chef.getByRole('switch', { name: 'Soup available' });
  await expect(soup).toBeChecked();
  wifi.drop();
  await soup.click();
  await expect(chef.getByRole('dialog')).toContainText('Soup was not changed');
  await expect(chef.getByText('Soup was not changed')).toHaveCount(1);
});

test('the chef pauses ordering with a message, and resumes it', async ({
  restaurant,
  staffPage,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const guest = await guestPage();
  await fillCart(guest, 'Soup');
  const chef = await staffPage('chef');
  await press(chef, 'Pause ordering');
  await chef.getByLabel('Message for guests').fill('Back at eight');
  await press(chef, 'Pause');
  await expectText(guest, 'Back at eight');
  await expect(sendButton(guest)).toBeDisabled();

  await press(chef, 'Resume');
  await expect(sendButton(guest)).toBeEnabled();
});
