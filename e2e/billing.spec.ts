import { order } from '../server/src/testing/restaurant';
import { expect, expectAccessible, PHONE, test } from './support/fixtures';
import { button, openTab, press } from './support/steps';

/** A table that has ordered 20.00 and asked for the bill. */
async function askingForTheBill(restaurant, names = ['Burger', 'Salad']) {
  const guest = await restaurant.seatGuest();
  await order(
    guest,
    await restaurant.addDish(names[0], 1200),
    await restaurant.addDish(names[1], 800),
  );
  await guest.call('POST /requests', { body: { type: 'bill' } });
  return { guest, path: `/app/cashier/${guest.session.id}` };
}

async function openBill(phone) {
  await openTab(phone, 'My table');
  await press(phone, 'View bill');
}

async function payByTestCard(phone, card) {
  await press(phone, 'Pay €22.00');
  await phone.getByRole('radio', { name: `Test card that is ${card}` }).click();
  await press(phone.getByRole('dialog'), 'Pay €22.00');
}

test('acceptance check 8: 20.00 with 10% tax and a 2.00 discount has tax 1.80 and a total of 19.80', async ({
  restaurant,
  staffPage,
  guestPage,
}) => {
  await restaurant.seatGuest(await restaurant.addTable('Terrace'));
  const { guest } = await askingForTheBill(restaurant);
  const phone = await guestPage(guest.table);
  await openBill(phone);

  const till = await staffPage('cashier');
  await expect(till.getByTestId('open-table')).toHaveText([
    /Table T1.*Wants the bill/,
    /Terrace/,
  ]);
  await expectAccessible(till);
  await press(till, 'Wants the bill', 'Discount');
  await till.getByLabel('Amount off').fill('20.01');
  await press(till, 'Save');
  await expect(
    till.getByText('The discount cannot be more than the subtotal.'),
  ).toBeVisible();
  await till.getByLabel('Amount off').fill('2,00');
  await press(till, 'Save');

  for (const page of [till, phone]) {
    await expect(page.getByTestId(/^bill-/)).toHaveText([
      'Subtotal€20.00',
      'Discount-€2.00',
      'Tax (10%)€1.80',
      'Total€19.80',
    ]);
    await expectAccessible(page);
  }
});

test('acceptance check 11: a declined test card leaves the bill unpaid and the session open', async ({
  restaurant,
  guestPage,
}) => {
  const guest = await restaurant.seatGuest();
  await order(guest, await restaurant.addDish('Burger', 2000));
  const phone = await guestPage(guest.table);
  await expect(button(phone, 'Add Burger')).toBeVisible();
  await phone.goto('/guest/bill');

  await payByTestCard(phone, 'declined');
  await expect(phone.getByRole('alert')).toHaveText(
    /The bill is still unpaid.*Insufficient funds/,
  );
  expect((await guest.call('POST /bills')).status).toBe('draft');
  expect((await guest.call('GET /sessions/current')).status).toBe('open');

  await payByTestCard(phone, 'approved');
  await expect(phone.getByText('The bill is paid').last()).toBeVisible();
  await expect(button(phone, 'Pay €22.00')).toHaveCount(0);
});

test('cash shows its change, the receipt keeps names as text, and closing frees the table, with the receipt still to hand', async ({
  restaurant,
  staffPage,
}) => {
  const { path } = await askingForTheBill(restaurant, [
    'Fish & <b>chips</b>',
    'Salad',
  ]);
  const till = await staffPage('cashier', { path, viewport: PHONE });
  await press(till, 'Cash');
  await till.getByLabel('Cash received').fill('20');
  await expect(till.getByTestId('Short by')).toContainText('€2.00');
  await press(till, 'Take cash');
  await expect(till.getByText('This is less than the total.')).toBeVisible();
  await till.getByLabel('Cash received').fill('50');
  await expect(till.getByTestId('Change')).toContainText('€28.00');
  await expectAccessible(till);
  await press(till, 'Take cash');
  await expect(till.getByText('Cash €50.00 · Change €28.00')).toBeVisible();

  await press(till, 'Print receipt');
  await expect(till.frameLocator('#print-frame').locator('tr')).toHaveText([
    '1 × Fish & <b>chips</b> €12.00',
    '1 × Salad €8.00',
    'Subtotal €20.00',
    'Tax (10%) €2.00',
    'Total €22.00',
    'Cash €50.00',
    'Change €28.00',
  ]);
  await press(till, 'Close table');
  await expect(till.getByText('No open tables')).toBeVisible();

  await till.reload();
  await press(till, 'Print its receipt');
  await expect(till.frameLocator('#print-frame').locator('body')).toContainText(
    /Receipt · Table T1.*Change\s+€28.00/s,
  );
});

test('a cashier is told when the total moves, and when another has taken the bill', async ({
  restaurant,
  staffPage,
}) => {
  const { guest, path } = await askingForTheBill(restaurant);
  const [first, second] = [
    await staffPage('cashier', { path }),
    await staffPage('cashier', { path }),
  ];
  await press(first, 'Cash');
  await press(second, 'Card');
  const { id } = await guest.call('POST /bills');
  await restaurant.owner.call('PATCH /bills/:id', {
    params: { id },
    body: { discountMinor: 1000 },
  });

  await expect(second.getByText('The total is now €11.00')).toBeVisible();
  await press(second, 'Record payment');
  await expect(second.getByText('The bill has changed.')).toBeVisible();
  await expectAccessible(second);
  await press(second, 'Use the new total');
  await second.getByLabel('Reference').fill('A-17');
  await press(second, 'Record payment');
  await expect(second.getByText('Card (A-17) €11.00')).toBeVisible();

  await press(first, 'Take cash');
  await expect(
    first.getByText('This bill has already been paid.'),
  ).toBeVisible();
});

test('a payment whose reply is lost is taken once when tried again', async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  const { path } = await askingForTheBill(restaurant);
  const till = await staffPage('cashier', { path, via: wifi });
  await press(till, 'Cash');
  const lost = wifi.loseReplyTo(/^POST \/bills\/.+\/payments /);
  await press(till, 'Take cash');
  await lost;
  await expect(
    till.getByRole('dialog').getByText('No connection'),
  ).toBeVisible();

  wifi.restore();
  await press(till, 'Take cash');
  await expect(till.getByRole('dialog')).toHaveCount(0);
  await expect(button(till, 'Close table')).toBeVisible();
  expect(await restaurant.owner.call('GET /reports/today')).toMatchObject({
    salesMinor: 2200,
  });
});

test('a walkout is discounted in full, settled at zero and closed', async ({
  restaurant,
  staffPage,
}) => {
  const till = await staffPage('cashier', {
    path: (await askingForTheBill(restaurant)).path,
  });
  await press(till, 'Discount');
  await till.getByLabel('Amount off').fill('20');
  await press(till, 'Save', 'Settle at zero', 'Settle', 'Close table');
  await expect(till.getByText('No open tables')).toBeVisible();
});

test.describe('in yen, with no card gateway', () => {
  test.use({
    restaurantSettings: { currency: 'JPY' },
    serverEnv: { CARD_GATEWAY: '' },
  });

  test('985 at 10% shows tax 99 and total 1084 with no decimals, and the guest cannot pay', async ({
    restaurant,
    guestPage,
  }) => {
    const guest = await restaurant.seatGuest();
    await order(guest, await restaurant.addDish('Ramen', 985));
    await guest.call('POST /requests', { body: { type: 'bill' } });
    const phone = await guestPage(guest.table);
    await openBill(phone);
    await expect(phone.getByTestId(/^bill-/)).toHaveText([
      'Subtotal¥985',
      'Tax (10%)¥99',
      'Total¥1,084',
    ]);
    await expect(phone.getByText('Please pay a member of staff')).toBeVisible();
    await expect(phone.getByRole('button', { name: /^Pay/ })).toHaveCount(0);
  });
});
