import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, PHONE, test } from './support/fixtures';
import { button, chooseFile, press } from './support/steps';

test('an owner goes from a spreadsheet to a live menu, seeing each problem first', async ({
  restaurant,
  staffPage,
  guestPage,
}) => {
  const guest = await guestPage();
  const page = await staffPage(restaurant.owner, { path: '/app/menu' });
  await press(page, 'Import');
  await expect(button(page, 'Choose a file')).toBeVisible();
  await expectAccessible(page);

  await chooseFile(
    page,
    'Choose a file',
    'carte.csv',
    'Catégorie;Nom;Prix;Allergènes\nDesserts;Crème brûlée;7,50 €;lait, œufs\nBoissons;Cidre;4/7 €;\n',
  );
  await expect(page.getByTestId('imported-dish')).toHaveText(
    /Crème brûlée€7\.50Allergens: Milk, Eggs/,
  );
  await expect(
    page.getByText(/Row 3\s+Cidre: The price “4\/7 €”.*ambiguous/),
  ).toBeVisible();
  await expectAccessible(page);
  expect(await restaurant.owner.call('GET /dishes')).toEqual([]);

  await press(page, 'Import 1 dish');
  await expect(page.getByText('Your menu is live')).toBeVisible();
  await expect(page.getByText(/Row 3\s+Cidre/)).toBeVisible();
  await expectAccessible(page);
  await expect(guest.getByText('Crème brûlée').first()).toBeVisible();
  await press(page, 'Open the menu');
  await expect(page.getByText('Crème brûlée').first()).toBeVisible();
});

test('on a phone, the admin marks unknown columns as sizes', async ({
  restaurant,
  staffPage,
}) => {
  const page = await staffPage(restaurant.owner, {
    path: '/app/menu/import',
    viewport: PHONE,
  });
  await chooseFile(
    page,
    'Choose a file',
    'coffee.csv',
    'Item,Short,Long\nFlat white,3.20,3.90\n',
  );
  await expect(page.getByText(/No column holds prices/)).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  for (const column of ['Short', 'Long']) {
    await press(page, `Column “${column}”: Not imported`);
    await page.getByRole('radio', { name: 'Price of one size' }).click();
  }
  await expectAccessible(page);
  await press(page, 'Dishes');
  await expect(page.getByTestId('imported-dish')).toContainText(
    'SizeShort€3.20Long€3.90',
  );
  await press(page, 'Import 1 dish');
  await expect(page.getByText('1 dish added')).toBeVisible();
  expect(await restaurant.owner.call('GET /dishes')).toMatchObject([
    {
      priceMinor: 320,
      optionGroups: [
        {
          min: 1,
          max: 1,
          choices: [{ priceDeltaMinor: 0 }, { priceDeltaMinor: 70 }],
        },
      ],
    },
  ]);
});

test('an export with a new price previews as that one change', async ({
  restaurant,
  staffPage,
}) => {
  await restaurant.addDish('Soup', 500);
  await restaurant.addDish('Stew', 900);
  const page = await staffPage(restaurant.owner, { path: '/app/menu' });
  async function download(label: string) {
    await press(page, 'Export');
    await expectAccessible(page);
    const saved = page.waitForEvent('download');
    await press(page, label);
    return readFile(await (await saved).path());
  }
  const workbook = await download('Excel workbook (.xlsx)');
  const csv = await download('CSV file');

  await press(page, 'Import');
  await chooseFile(page, 'Choose a file', 'menu.xlsx', workbook);
  await expect(page.getByText('2 unchanged')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  await chooseFile(
    page,
    'Change file',
    'menu.csv',
    csv.toString().replace(',5.00,', ',5.50,'),
  );
  await expect(page.getByText('Price: €5.00 → €5.50')).toBeVisible();
  await press(page, 'Import 1 dish');
  await expect(page.getByText('0 dishes added, 1 changed.')).toBeVisible();
});

test('a wrong file and a lost connection are explained, and the preview is kept', async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  const page = await staffPage(restaurant.owner, {
    path: '/app/menu/import',
    via: wifi,
  });
  await chooseFile(page, 'Choose a file', 'menu.pdf', '%PDF-1.7\nstream');
  await expect(
    page.getByText('This is not a CSV, TSV or .xlsx file'),
  ).toBeVisible();

  await chooseFile(
    page,
    'Choose another file',
    'menu.csv',
    'name,price\nTea,2\n',
  );
  await expect(button(page, 'Import 1 dish')).toBeEnabled();
  wifi.drop();
  await press(page, 'Import 1 dish');
  await expect(page.getByText('It is safe to try again')).toBeVisible();
  wifi.restore();
  await press(page, 'Import 1 dish');
  await expect(page.getByText('1 dish added')).toBeVisible();
});
