import { column, tickets } from './support/board';
import { expect, test } from './support/fixtures';
import { addTicket } from './support/seeding';
import { openTab, press } from './support/steps';

test('a long word leaves its dish’s price on a small phone’s screen', async ({
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Schweinshaxenbratenspezialitätenplatte', 12450);
  const guest = await guestPage(undefined, {
    viewport: { width: 320, height: 640 },
  });
  const price = guest
    .getByText('€124.50', { exact: true })
    .filter({ visible: true })
    .first();
  await press(guest, /^Schweinshaxen/);
  await expect(guest.getByLabel('Special request')).toBeVisible();
  await expect(price).toBeInViewport({ ratio: 1 });
  await press(guest, /^Add ·/);
  await openTab(guest, 'Cart');
  await expect(price).toBeInViewport({ ratio: 1 });
});

test('an upright tablet shows the kitchen’s three columns with room for a ticket', async ({
  restaurant,
  staffPage,
}) => {
  await addTicket(restaurant, 'Soup', 'Stew');
  const chef = await staffPage('chef', {
    viewport: { width: 768, height: 1024 },
  });
  await expect(column(chef, 'Ready')).toBeInViewport();
  expect((await tickets(chef).boundingBox())?.width).toBeGreaterThan(220);
});
