import { ar } from '@tableside/core/guest-texts/ar';
import { de } from '@tableside/core/guest-texts/de';
import { order } from '../server/src/testing/restaurant';
import { payInCash } from '../server/src/testing/shortcuts';
import { expect, test } from './support/fixtures';
import { addLanguage } from './support/seeding';
import { expectText, openTab, press } from './support/steps';

test('a guest reads in German why a table cannot be joined', async ({
  restaurant,
  guestPage,
}) => {
  const { table, session } = await restaurant.seatGuest();
  await payInCash(restaurant.owner, session.id);
  const guest = await guestPage(table, { locale: 'de' });
  await expect(guest.getByRole('alert')).toHaveText(de['refused.paid']);
});

test.describe('with one order a minute', () => {
  test.use({ serverEnv: { ORDER_RATE_LIMIT: '1' } });

  test('a guest reads in Arabic how long to wait', async ({
    restaurant,
    guestPage,
  }) => {
    await addLanguage(restaurant.owner, 'ar');
    const soup = await restaurant.addDish('Soup', 500);
    const first = await restaurant.seatGuest();
    const guest = await guestPage(first.table, { locale: 'ar' });
    await press(guest, new RegExp(`^${ar['menu.add']}`));
    await openTab(guest, ar['tab.cart']);
    await order(first, soup);
    await press(guest, new RegExp(ar['cart.send']));
    await expectText(guest, ar['common.tooOften'].replace('%{minutes}', '1'));
  });
});
