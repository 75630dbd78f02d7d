import type { Page } from '@playwright/test';
import { fillCart } from './support/cart';
import { expect, test } from './support/fixtures';
import { field, press } from './support/steps';

/** The browser's own button. `page.goBack` would wait for a navigation that never comes. */
async function pressBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send(
    'Page.getNavigationHistory',
  );
  await browser.send('Page.navigateToHistoryEntry', {
    entryId: entries[currentIndex - 1].id,
  });
}

/** Desktop Chromium has no Android Back, but takes Escape, on its way down, as the same close request. */
async function requestClose(page: Page, whileDown: () => Promise<void>) {
  await page.keyboard.down('Escape');
  await whileDown();
  await page.keyboard.up('Escape');
}

test('the browser’s Back closes a dialog, and only then leaves the screen', async ({
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const guest = await guestPage();
  await fillCart(guest, 'Soup');
  await press(guest, /^Allergies/, 'Done', /^Allergies/);
  await pressBack(guest);
  await expect(guest.getByRole('dialog')).toHaveCount(0);
  await expect(guest).toHaveURL(/guest\/cart/);
  await pressBack(guest);
  await expect(guest).toHaveURL(/guest\/menu/);
});

test('a phone’s Back closes one dialog at a time, and asks before it drops typed text', async ({
  staffPage,
}) => {
  const page = await staffPage('backoffice');
  const dialogs = page.locator('[aria-modal]');
  await press(page, 'Add item');
  await field(page, 'Name').fill('Rice');
  await requestClose(page, () =>
    expect(page.getByText('Discard your changes?')).toBeVisible(),
  );
  await expect(dialogs).toHaveCount(2);
  await requestClose(page, () => expect(dialogs).toHaveCount(1));
  await field(page, 'Name').clear();
  await requestClose(page, () => expect(dialogs).toHaveCount(0));
});
