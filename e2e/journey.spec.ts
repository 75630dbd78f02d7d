import { column, expectLive } from './support/board';
import { sendCart } from './support/cart';
import { expect, TABLET, test } from './support/fixtures';
import { button, fill, openTab, press, signInByCode } from './support/steps';

test.use({ serverEnv: { OWNER_EMAILS: '' } });

for (const [where, secure] of [
  ['on localhost', true],
  ['over plain http on the restaurant’s network', false],
]) {
  test(`from a new install to a ready dish ${where}, and it all outlives a restart`, async ({
    server,
    openPage,
  }) => {
    test.slow();
    async function staffSignIn(email) {
      const page = await openPage('/', { secure, viewport: TABLET });
      await press(page, 'Staff sign-in');
      await signInByCode(page, server, email);
      return page;
    }

    const owner = await staffSignIn('owner@example.com');
    expect(await owner.evaluate(() => isSecureContext)).toBe(secure);
    await fill(owner, { 'Restaurant name': 'Olive Yard', 'Tax %': '8,5' });
    await press(owner, /^Currency/);
    await fill(owner, { Search: 'euro' });
    // The list narrows after a pause, and a row must not move under the click.
    await expect(owner.getByRole('radio', { name: /^AED/ })).toHaveCount(0);
    await owner.getByRole('radio', { name: 'EUR · Euro' }).click();
    await press(owner, 'Create restaurant', 'Add table');
    await fill(owner, { Label: '7' });
    await press(owner, 'Save', 'QR code of Table 7');
    const code = await owner.getByTestId('table-code').innerText();
    await press(owner, 'Close');

    await openTab(owner, 'Staff');
    await press(owner, 'Invite');
    await fill(owner, { 'Email address': 'chef@example.com' });
    await owner.getByRole('radio', { name: /^Chef/ }).click();
    await press(owner.getByRole('dialog'), 'Invite');

    await openTab(owner, 'Menu');
    await expect(owner.getByText('No dishes yet')).toBeVisible();
    await button(owner, 'Add dish').first().click();
    await fill(owner, {
      Name: 'Burger',
      'Price (EUR)': '12,50',
      Category: 'Mains',
    });
    await press(owner, 'Add option group');
    await fill(owner, {
      'Group name': 'Cheese',
      'Choice 1': 'Cheddar',
      'Extra price of choice 1': '1.50',
    });
    await press(owner, 'Save');
    await expect(owner.getByText('€12.50').first()).toBeVisible();

    const kitchen = await staffSignIn('chef@example.com');
    await expect(kitchen.getByText('Queue clear')).toBeVisible();

    const guest = await openPage('/', { secure });
    await fill(guest, { 'Table code': code.toLowerCase() });
    await press(guest, 'See the menu', /^Burger/);
    await guest.getByText('Cheddar').click();
    await fill(guest, { 'Special request': 'No pickles' });
    await press(guest, 'Add · €14.00');
    await sendCart(guest);

    await expect(column(kitchen, 'New')).toContainText(
      /Table 7.*Burger.*Cheddar.*No pickles/s,
    );
    await press(kitchen, 'Start 1 × Burger', 'Ready 1 × Burger');
    await expect(guest.getByText('Ready', { exact: true })).toBeVisible();

    await server.restart();
    const later = await openPage(`/t/${code}`, { secure });
    await openTab(later, 'My table');
    await expect(later.getByText('Ready', { exact: true })).toBeVisible();
    await kitchen.reload();
    await expect(column(kitchen, 'Ready')).toContainText('Burger');
    await expectLive(kitchen);
  });
}
