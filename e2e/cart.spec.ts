import type { Page } from '@playwright/test';
import { addSlot } from '../server/src/testing/menu';
import type { TestRestaurant } from '../server/src/testing/restaurant';
import { cartLines, fillCart, orderCard, sendButton } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { addStockedDish } from './support/seeding';
import { expectText, openTab, press } from './support/steps';

const total = (page: Page) =>
  page.getByTestId('total').filter({ visible: true });

test('the same dish with other options or a note is its own line, in the cart and the kitchen', async ({
  restaurant,
  guestPage,
  staffPage,
}) => {
  const milk = { names: { en: 'With milk' }, priceDeltaMinor: 100 };
  await restaurant.addDish('Tea', 500, {
    optionGroups: [
      { names: { en: 'Extras' }, min: 0, max: 1, choices: [milk] },
    ],
  });
  const guest = await guestPage();
  const customisings = [
    () => guest.getByText('With milk').click(),
    async () => {},
    () =>
      guest.getByRole('textbox', { name: 'Special request' }).fill('no sugar'),
  ];
  for (const customise of customisings) {
    await guest
      .getByText('Tea', { exact: true })
      .filter({ visible: true })
      .first()
      .click();
    await customise();
    await press(guest, /^Add · /);
  }

  await openTab(guest, 'Cart');
  await expect(cartLines(guest)).toHaveText([
    /€6\.00With milk/,
    /€5\.00/,
    /€5\.00“no sugar”/,
  ]);
  await expect(total(guest)).toHaveText('€16.00');
  await expectAccessible(guest);

  await sendButton(guest).click();
  await expect(orderCard(guest, 1)).toBeVisible();
  await expect(total(guest)).toHaveText('€16.00');
  expect(await restaurant.owner.call('GET /order-items')).toMatchObject([
    { qty: 1, unitPriceMinor: 600, choices: [{ name: 'With milk' }], note: '' },
    { qty: 1, unitPriceMinor: 500, choices: [], note: '' },
    { qty: 1, unitPriceMinor: 500, choices: [], note: 'no sugar' },
  ]);
  const chef = await staffPage('chef');
  await expect(chef.getByText('1 × Tea')).toHaveCount(3);
});

test.describe('when breakfast ends between adding and sending', () => {
  test.use({ serverTime: '2027-01-15T10:58:00Z' });

  async function addBreakfast({ owner, addDish }: TestRestaurant) {
    const slot = await addSlot(owner, 'Breakfast', '07:00', '11:00');
    await addDish('Eggs', 700, { timeSlotIds: [slot.id] });
    await addDish('Coffee', 300);
  }

  for (const noticedBy of ['the menu', 'the server']) {
    test(`the coffee goes once and the eggs stay, flagged by ${noticedBy}`, async ({
      server,
      restaurant,
      guestPage,
    }) => {
      await addBreakfast(restaurant);
      const guest = await guestPage();
      await fillCart(guest, 'Eggs', 'Coffee');
      if (noticedBy === 'the server')
        await guest.route('**/menu?*', (route) => route.abort());
      await server.setTime('2027-01-15T11:01:00Z');
      if (noticedBy === 'the menu') {
        await expectText(guest, 'This will be left out of your order');
        await expect(total(guest)).toHaveText('€3.00');
      }

      await sendButton(guest).click();
      await expect(
        guest
          .getByRole('status')
          .filter({ hasText: 'Order 1 is with the kitchen' }),
      ).toContainText('1 × Coffee');
      await expectText(guest, 'This was not ordered');
      await expect(cartLines(guest)).toHaveText([
        /Eggs.*Not served at this time/,
      ]);
      await expect(sendButton(guest)).toBeDisabled();
      await expectAccessible(guest);
      expect(await restaurant.owner.call('GET /order-items')).toMatchObject([
        { name: 'Coffee', qty: 1 },
      ]);
    });
  }
});

test('a changed price is flagged until the guest accepts it', async ({
  restaurant,
  guestPage,
}) => {
  const { id } = await restaurant.addDish('Soup', 500);
  const guest = await guestPage();
  await fillCart(guest, 'Soup');
  await restaurant.owner.call('PATCH /dishes/:id', {
    params: { id },
    body: { priceMinor: 650 },
  });
  await expectText(guest, 'The price has changed');
  await expect(sendButton(guest)).toBeDisabled();
  await press(guest, 'Keep at €6.50: Soup');
  await sendButton(guest).click();
  await expect(orderCard(guest, 1)).toBeVisible();
  await expect(total(guest)).toHaveText('€6.50');
});

test('a quantity beyond the stock can be lowered and sent', async ({
  restaurant,
  guestPage,
}) => {
  await addStockedDish(restaurant, 'Trout', 1);
  const guest = await guestPage();
  await fillCart(guest, 'Trout');
  await press(guest, 'One more Trout');
  await sendButton(guest).click();
  await expectText(guest, 'Not enough left');
  await press(guest, 'One less Trout');
  await sendButton(guest).click();
  await expect(orderCard(guest, 1)).toContainText('1 × Trout');
});

test('a line is edited in place', async ({ restaurant, guestPage }) => {
  await restaurant.addDish('Soup', 500);
  const guest = await guestPage();
  await fillCart(guest, 'Soup');
  await press(guest, 'Edit: Soup');
  await guest
    .getByRole('textbox', { name: 'Special request' })
    .fill('very hot');
  await press(guest, /^Update/);
  await expect(cartLines(guest)).toHaveText([/very hot/]);
  await expect(guest).toHaveURL(/\/guest\/cart$/);
});

test("allergies start from the menu's filter and reach the kitchen", async ({
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500, { allergens: ['celery'] });
  const guest = await guestPage();
  await press(guest, /^Filters/);
  await guest.getByRole('dialog').getByText('Peanuts').click();
  await press(guest, /^Show dishes/);
  await fillCart(guest, 'Soup');

  await press(guest, /Allergies.*Peanuts/);
  await guest.getByRole('dialog').getByText('Celery').click();
  await expectAccessible(guest);
  await press(guest, 'Done');
  await expectText(guest, 'Contains: Celery');
  await sendButton(guest).click();
  await expect(orderCard(guest, 1)).toContainText(
    'Allergies: Peanuts · Celery',
  );
  expect(await restaurant.owner.call('GET /order-items')).toMatchObject([
    { allergies: ['peanuts', 'celery'] },
  ]);
});
