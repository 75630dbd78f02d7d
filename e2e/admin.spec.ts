import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { expect, expectAccessible, PHONE, test } from './support/fixtures';
import { button, fill, press } from './support/steps';

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    ),
  },
});
const scan = async (locator) =>
  (await readBarcodes(await locator.screenshot()))[0]?.text;

test.describe('with a public address', () => {
  test.use({ serverEnv: { PUBLIC_URL: 'https://menu.example.com' } });

  test('a table’s QR scans to its link, on screen and on paper, and follows a new code', async ({
    restaurant,
    staffPage,
    page: paper,
  }) => {
    const [table, odd] = [
      await restaurant.addTable('7'),
      await restaurant.addTable('<i>Bar</i>'),
    ];
    const page = await staffPage(restaurant.owner, {
      path: '/app/tables',
      secure: true,
    });
    await press(page, 'Print all');
    await paper.setContent(await page.locator('iframe').getAttribute('srcdoc'));
    await expect(
      paper.getByRole('heading', { name: '<i>Bar</i>' }),
    ).toBeVisible();
    for (const { code } of [table, odd]) {
      expect(await scan(paper.locator('article', { hasText: code }))).toBe(
        `https://menu.example.com/t/${code}`,
      );
    }

    await press(page, 'QR code of Table 7');
    await expectAccessible(page);
    await press(page, 'Replace code', 'Replace');
    await expect(page.getByTestId('table-code')).not.toHaveText(table.code);
    const code = await page.getByTestId('table-code').innerText();
    await expect
      .poll(() => scan(page.getByRole('img', { name: /QR code/ })))
      .toBe(`https://menu.example.com/t/${code}`);
  });
});

test('a server that phones cannot reach prints no QR', async ({
  restaurant,
  staffPage,
}) => {
  await restaurant.addTable('7');
  const page = await staffPage(restaurant.owner, {
    path: '/app/tables',
    secure: true,
  });
  await expect(page.getByText('Phones cannot reach this server')).toBeVisible();
  await expect(button(page, 'Print all')).toHaveCount(0);
});

test('a table is edited and deleted, with a taken label named at its field', async ({
  restaurant,
  staffPage,
}) => {
  await Promise.all(['7', '8'].map((label) => restaurant.addTable(label)));
  const page = await staffPage(restaurant.owner, {
    path: '/app/tables',
    viewport: PHONE,
  });
  await press(page, 'Edit Table 7');
  await fill(page, { Label: '8' });
  await press(page, 'Save');
  await expect(
    page.getByText('There is already a table called 8.'),
  ).toBeVisible();
  await fill(page, { Label: 'Window', Seats: '2' });
  await press(page, 'Save', 'Edit Table 8', 'Delete', 'Delete table');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);
  expect(await restaurant.owner.call('GET /tables')).toMatchObject([
    { label: 'Window', seats: 2 },
  ]);
});

test('a device link signs a tablet in, a new role moves it, and deactivation signs it out', async ({
  restaurant,
  staffPage,
  openPage,
}) => {
  await restaurant.owner.call('POST /staff', {
    body: { email: 'sam@example.com', role: 'chef' },
  });
  const admin = await staffPage(restaurant.owner, { path: '/app/staff' });
  await press(admin, 'Sign in a device as sam@example.com');
  const tablet = await openPage(
    await scan(admin.getByRole('img', { name: /QR code/ })),
  );
  await press(tablet, 'Sign in');
  await expect(tablet.getByText('Queue clear')).toBeVisible();

  await press(admin, 'Close', 'Edit sam@example.com');
  await expectAccessible(admin);
  for (const name of [/^Chef/, /^Cashier/])
    await admin.getByRole('checkbox', { name }).click();
  await press(admin, 'Save');
  await expect(tablet.getByRole('heading', { name: 'Cashier' })).toBeVisible();

  await press(admin, 'Edit sam@example.com');
  await admin.getByRole('switch', { name: 'Active' }).click();
  await press(admin, 'Save');
  await expect(button(tablet, 'Send code')).toBeVisible();
  await expect(admin.getByText('Deactivated')).toBeVisible();
});

test('settings are saved, and a guest’s cart follows them', async ({
  restaurant,
  staffPage,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const guest = await guestPage();
  await press(guest, 'Add Soup', /^View cart/);
  const admin = await staffPage(restaurant.owner, { path: '/app/settings' });
  await fill(admin, { 'Time zone': 'Paris', 'Tax %': '5,5' });
  await admin.getByRole('switch', { name: 'Menu prices include tax' }).click();
  await press(admin, 'Save');
  await expect(
    admin.getByText('Use a time zone such as Europe/Paris.'),
  ).toBeVisible();
  await expectAccessible(admin);
  await fill(admin, { 'Time zone': 'Europe/Paris' });
  await press(admin, 'Save');
  await expect(guest.getByText(/5\.5%.*includ|includ.*5\.5%/i)).toBeVisible();
});
