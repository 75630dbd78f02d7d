import { payInCash } from '../server/src/testing/shortcuts';
import { sendButton, sendCart } from './support/cart';
import { expect, test } from './support/fixtures';
import { button, openTab, press } from './support/steps';

test('the browser’s Back and a reload on any page keep a guest at their table', async ({
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const guest = await guestPage();
  await expect(guest).toHaveURL(/guest\/menu/);
  await press(guest, /^Soup/);
  await expect(guest.getByLabel('Special request')).toBeVisible();
  await guest.goBack();
  await press(guest, /^Soup/);
  await guest.reload();
  await press(guest, /^Add ·/);
  await openTab(guest, 'Cart');
  await guest.reload();
  await sendButton(guest).click();
  await expect(guest.getByText('1 × Soup')).toBeVisible();
  await expect(guest).toHaveURL(/guest\/table/);
  await guest.reload();
  await expect(guest.getByText('1 × Soup')).toBeVisible();
  expect(await restaurant.owner.call('GET /sessions')).toMatchObject([
    { phones: [expect.anything()] },
  ]);
});

test('scanning another table’s code orders for that table, and the first cart is still there on return', async ({
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const [first, second] = [
    await restaurant.addTable('1'),
    await restaurant.addTable('2'),
  ];
  const guest = await guestPage(first);
  await expect(guest).toHaveURL(/guest\/menu/);
  await press(guest, 'Add Soup');
  await expect(guest.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
  await guest.goto(`/t/${second.code}`);
  await expect(guest).toHaveURL(/guest\/menu/);
  await press(guest, 'Add Soup');
  await sendCart(guest);
  await expect(guest.getByText('1 × Soup')).toBeVisible();
  expect(await restaurant.owner.call('GET /order-items')).toMatchObject([
    { tableLabel: '2', qty: 1 },
  ]);

  await press(guest, 'Join another table');
  await guest.getByLabel('Table code').fill(first.code);
  await press(guest, 'See the menu');
  await expect(guest.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
});

test('a guest who arrives before a paid table is closed can join once it is', async ({
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const { table, session } = await restaurant.seatGuest();
  await payInCash(restaurant.owner, session.id);
  const guest = await guestPage(table);
  await expect(guest.getByRole('alert')).toContainText('ask a waiter');
  await restaurant.owner.call('POST /sessions/:id/close', { params: session });
  await guest.reload();
  await expect(button(guest, 'Add Soup')).toBeVisible();
  await expect(guest).toHaveURL(/guest\/menu/);
});
