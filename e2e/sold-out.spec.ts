import type { ApiClient } from '../server/src/testing/api-client';
import { order } from '../server/src/testing/restaurant';
import { expectLive } from './support/board';
import { expectText, fillCart, sendButton } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/steps';

const path = '/app/sold-out';

/** Each dish on the guest's menu, with its choices. */
async function menuOf(guest: ApiClient): Promise<string[]> {
  const { categories } = await guest.call('GET /menu');
  return categories
    .flatMap(({ dishes }) => dishes)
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
  const guest = await restaurant.seatGuest();
  await order(guest, await restaurant.addDish('Soup', 500));
  await restaurant.addDish('Stew', 500);
  const chef = await staffPage('chef');
  await button(chef, 'Options for order 1').click();
  await chef.getByRole('switch', { name: 'Soup available' }).click();
  await expect.poll(() => menuOf(guest)).toEqual(['Stew']);
  await expectAccessible(chef);

  await chef.goto(path);
  await button(chef, 'Sold out (1)').click();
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
  const choices = ['Jalapeño', 'Bacon'].map((en) => ({ names: { en } }));
  await restaurant.addDish('Burger', 900, {
    optionGroups: [{ names: { en: 'Extras' }, min: 0, max: 2, choices }],
  });
  const guest = await restaurant.seatGuest();
  const chef = await staffPage('chef', { path });
  await chef.getByLabel('Search dishes and choices').fill('JALAPENO');
  await expect(chef.getByText('Soup')).toHaveCount(0);
  await button(chef, 'Choices of Burger').click();
  await chef.getByRole('switch', { name: 'Jalapeño available' }).click();
  await expect.poll(() => menuOf(guest)).toEqual(['Soup', 'Burger', 'Bacon']);
  await expectText(chef, 'Out of Jalapeño');
});

test('a switch that could not be saved flips back and says so', async ({
  restaurant,
  staffPage,
  network,
}) => {
  await restaurant.addDish('Soup', 500);
  const wifi = await network();
  const chef = await staffPage('chef', { path, via: wifi });
  await expectLive(chef);
  wifi.drop();
  const soup = chef.getByRole('switch', { name: 'Soup available' });
  await soup.click();
  await expectText(chef, 'Soup was not changed. No connection');
  await expect(soup).toBeChecked();
});

test('the chef pauses ordering with a message, and resumes it', async ({
  restaurant,
  staffPage,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const guest = await guestPage(await restaurant.addTable());
  await fillCart(guest, 'Soup');
  const chef = await staffPage('chef');
  await button(chef, 'Pause ordering').click();
  await chef.getByLabel('Message for guests').fill('Back at eight');
  await button(chef, 'Pause').click();
  await expectText(guest, 'Back at eight');
  await expect(sendButton(guest)).toBeDisabled();

  await button(chef, 'Resume').click();
  await expect(sendButton(guest)).toBeEnabled();
});
