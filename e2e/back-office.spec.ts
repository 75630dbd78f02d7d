import { order } from '../server/src/testing/restaurant';
import { expect, expectAccessible, test } from './support/fixtures';
import { press } from './support/steps';

async function soupOnLeeks(restaurant) {
  const leeks = await restaurant.owner.call('POST /stock-items', {
    body: { name: 'Leeks', unit: 'kg', qty: 5, reorderLevel: 1 },
  });
  return restaurant.addDish('Soup', 600, {
    stockLinks: [{ stockItemId: leeks.id, qtyPerServing: 0.25 }],
  });
}

test('neither a count nor a rename undoes a serving made meanwhile', async ({
  restaurant,
  staffPage,
}) => {
  const soup = await soupOnLeeks(restaurant);
  const guest = await restaurant.seatGuest();
  const serve = async () =>
    restaurant.advance((await order(guest, soup)).items[0], 'served');
  const office = await staffPage('backoffice');

  await press(office, 'Edit Leeks');
  await serve();
  await office.getByLabel('Name').fill('Baby leeks');
  await press(office, 'Save');
  await expect(office.getByTestId('stock-item')).toHaveText(
    /Baby leeks4.75 kg in stock/,
  );

  await press(office, 'Edit Baby leeks');
  await office.getByLabel('In stock').fill('1,2');
  await serve();
  await press(office, 'Save');
  await expect(
    office.getByText('went from 4.75 to 4.5 kg while you were counting'),
  ).toBeVisible();
  await expectAccessible(office);
  await office.getByLabel('In stock').fill('0,95');
  await press(office, 'Save');
  await expect(office.getByTestId('stock-item')).toHaveText(
    /0.95 kg in stock.*Low/,
  );
  await expectAccessible(office);
});

test('a purchase explains each missing value, and adds stock once when its reply is lost', async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  await soupOnLeeks(restaurant);
  const office = await staffPage('backoffice', { via: wifi });
  await press(office, 'Record purchase');
  await office.getByLabel('Date').fill('15/1');
  await press(office, 'Save');
  await expect(office.getByRole('dialog').getByRole('alert')).toHaveText([
    'This is required.',
    'Write the date as 2027-01-31.',
    'Choose one.',
    'Enter an amount.',
    'Enter an amount.',
  ]);
  await expectAccessible(office);

  await office.getByLabel('Supplier').fill('Green Farm');
  await office.getByLabel('Date').fill('2027-01-15');
  await press(office, 'Item: Choose');
  await office.getByRole('radio', { name: 'Leeks (kg)' }).click();
  await office.getByLabel('Quantity').fill('2');
  await office.getByLabel('Total cost').fill('7,50');
  const lost = wifi.loseReplyTo(/^POST \/purchases /);
  await press(office, 'Save');
  await lost;
  await expect(
    office.getByRole('dialog').getByText('No connection'),
  ).toBeVisible();
  wifi.restore();
  await press(office, 'Save');

  await expect(office.getByTestId('stock-item')).toContainText('7 kg in stock');
  await press(office, 'Purchases');
  await expect(office.getByTestId('purchase')).toHaveText([
    /Green Farm · 15 Jan 2027.*2 kg Leeks.*€7.50/,
  ]);
});

test('a rush of orders does not fetch the dashboard for each, and its figures end up true', async ({
  restaurant,
  staffPage,
}) => {
  const tea = await restaurant.addDish('Tea', 300);
  const guest = await restaurant.seatGuest();
  const dashboard = await staffPage('manager');
  await expect(dashboard.getByTestId('Average prep')).toContainText('0 items');
  let fetches = 0;
  dashboard.on(
    'request',
    (request) => (fetches += Number(request.url().includes('/reports/'))),
  );

  for (let sent = 0; sent < 25; sent++)
    await restaurant.advance((await order(guest, tea)).items[0], 'served');
  await expect(dashboard.getByTestId('Average prep')).toContainText(
    '25 items',
    { timeout: 10_000 },
  );
  // Each order was four frames.
  expect(fetches).toBeGreaterThan(0);
  expect(fetches).toBeLessThan(10);
});
