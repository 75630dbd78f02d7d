import { sendCart } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, fill, openTab, press } from './support/steps';

test.use({
  serverTime: '2027-01-15T08:00:00Z',
  restaurantSettings: { taxPct: 8.2, timeZone: 'Europe/Berlin' },
});

async function save(page) {
  await press(page, 'Save');
  await expect(button(page, 'Save')).toHaveCount(0);
}

async function sendOrder(page) {
  await sendCart(page);
  await expect(page.getByText(/is with the kitchen/).first()).toBeVisible();
}

async function requestBill(phone) {
  await openTab(phone, 'My table');
  await press(phone, 'Request bill');
  await press(phone.getByRole('dialog'), 'Request bill');
  await press(phone, 'View bill');
}

async function rate(phone, dish, stars, comment = '') {
  await press(phone, 'Rate');
  await phone
    .getByRole('radiogroup', { name: dish })
    .getByRole('radio')
    .nth(stars - 1)
    .click();
  await fill(phone, { 'Comment (optional)': comment });
  await expectAccessible(phone);
  await press(phone, 'Send rating');
  await expect(phone.getByText('Thank you for rating this')).toBeVisible();
  await press(phone, 'Done');
}

test('every role plays a whole day, and the dashboard agrees with sums worked out apart from it', async ({
  server,
  restaurant,
  staffPage,
  guestPage,
}) => {
  test.slow();
  const [one, two] = [
    await restaurant.addTable('1'),
    await restaurant.addTable('2'),
  ];
  await restaurant.addDish('Tea', 350, { avgCookMin: 15 });
  const manager = await staffPage('manager');
  const office = await staffPage('backoffice');
  const chef = await staffPage('chef');
  const waiter = await staffPage('waiter');
  const till = await staffPage('cashier');

  async function cookAndServe(minutes, ...lines) {
    await press(chef, ...lines.map((line) => `Start ${line}`));
    await server.passTime(minutes * 60_000);
    await press(chef, ...lines.map((line) => `Ready ${line}`));
    await openTab(waiter, 'Service');
    await press(waiter, ...lines.map((line) => `Served ${line}`));
  }

  await test.step('the admin adds a dish, and the back office links it to stock that has run out', async () => {
    const admin = await staffPage('admin');
    await press(admin, 'Add dish');
    await fill(admin, { Name: 'Soup', 'Price (EUR)': '7,50' });
    await save(admin);

    await press(office, 'Add item');
    await fill(office, { Name: 'Leeks', Unit: 'kg', 'Reorder level': '1,5' });
    await save(office);
    await press(office, 'Dishes', 'Link stock to Soup', 'Link a stock item');
    await office.getByRole('radio', { name: 'Leeks' }).click();
    await fill(office, { 'Leeks, kg per serving': '0,25' });
    await save(office);
    await press(office, 'Stock');
  });

  await server.setTime('2027-01-15T11:05:00Z');
  const lunch = await guestPage(one);

  await test.step('a purchase brings the dish onto an open menu', async () => {
    await expect(button(lunch, 'Add Tea')).toBeVisible();
    await expect(button(lunch, 'Add Soup')).toHaveCount(0);
    await press(office, 'Record purchase', 'Item: Choose');
    await office.getByRole('radio', { name: 'Leeks (kg)' }).click();
    await fill(office, {
      Supplier: 'Green Farm',
      Quantity: '2',
      'Total cost': '6',
    });
    await save(office);
    await expect(button(lunch, 'Add Soup')).toBeVisible();
  });

  await test.step('lunch is ordered, served, discounted and paid in cash', async () => {
    await press(lunch, 'Add Soup', 'One more Soup', 'Add Tea');
    await sendOrder(lunch);
    await expect(manager.getByTestId('Open tables')).toHaveText(/tables1/);
    await cookAndServe(8, '2 × Soup', '1 × Tea');
    await requestBill(lunch);
    await press(waiter, /^Acknowledge/);

    await press(till, 'Wants the bill', 'Discount');
    await fill(till, { 'Amount off': '1' });
    await save(till);
    // 2 × 7.50 + 3.50 − 1.00 = 17.50, and 8.2% of that is 1.435, which rounds to 1.44.
    await expect(lunch.getByTestId('bill-total')).toContainText('€18.94');
    await press(till, 'Cash');
    await fill(till, { 'Cash received': '20' });
    await press(till, 'Take cash');
    await expect(till.getByText('Change €1.06')).toBeVisible();
    await press(till, 'Close table');
  });

  await test.step('the closed table reads its bill, complains and is answered', async () => {
    await expect(lunch.getByText('Your visit has ended')).toBeVisible();
    await press(lunch, 'View bill');
    await expect(lunch.getByTestId('bill-total')).toContainText('€18.94');
    await press(lunch, 'Close');
    await rate(lunch, 'Soup', 2, 'It was cold');
    await expect(manager.getByTestId('Complaints')).toContainText(
      'It was cold',
    );
    await expect(manager.getByTestId('Open complaints')).toHaveText(
      /complaints1/,
    );
    await press(manager, 'Answer about Soup');
    await fill(manager, { 'Your answer': 'Sorry. The next one is on us.' });
    await manager.getByRole('switch', { name: 'Resolved' }).click();
    await expectAccessible(manager);
    await save(manager);
    await expect(
      lunch.getByText('Sorry. The next one is on us.'),
    ).toBeVisible();
  });

  await test.step('dinner is ordered by the waiter, and paid by card on the phone', async () => {
    await server.setTime('2027-01-15T18:05:00Z');
    await openTab(waiter, 'Floor');
    await press(waiter, 'Order for Table 2', 'Add Soup');
    await sendOrder(waiter);
    await cookAndServe(20, '1 × Soup');

    const dinner = await guestPage(two);
    await openTab(dinner, 'My table');
    await rate(dinner, 'Soup', 5);
    await requestBill(dinner);
    // 8.2% of 7.50 is 0.615, which rounds to 0.62.
    await press(dinner, 'Pay €8.12');
    await press(dinner.getByRole('dialog'), 'Pay €8.12');
    await press(till, 'Paid', 'Close table');
    await expect(till.getByText('No open tables')).toBeVisible();
  });

  await test.step('the figures add up', async () => {
    // 18.94 + 8.12, at noon and at seven on the restaurant's clock.
    await expect(manager.getByTestId('Sales today')).toHaveText(
      /€27.062 paid bills/,
    );
    for (const name of ['12:00, €18.94', '13:00, €0.00', '19:00, €8.12'])
      await expect(manager.getByRole('img', { name })).toBeVisible();
    await expect(manager.getByTestId('Open tables')).toHaveText(/tables0/);
    await expect(manager.getByTestId('Open complaints')).toHaveText(
      /complaints0/,
    );
    // (8 + 8 + 20) / 3 minutes, and for the soup (8 + 20) / 2, each plus the seconds that the taps took.
    await expect(manager.getByTestId('Average prep')).toHaveText(
      /prep12(\.\d)? min3 items/,
    );
    await expect(manager.getByTestId('Slow dishes')).toHaveText(
      /^Slow dishesSoup\D+14(\.\d)? min$/,
    );
    await expect(manager.getByTestId('Lowest-rated dishes')).toHaveText(
      /Soup2 ratings3.5 of 5$/,
    );
    await expectAccessible(manager);
    // 2 kg less three servings of 0.25.
    await expect(office.getByTestId('stock-item')).toHaveText(
      /1.25 kg in stock.*Low/,
    );
  });
});
