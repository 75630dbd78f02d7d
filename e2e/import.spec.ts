import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, PHONE, test } from './support/fixtures';
import { button } from './support/steps';

async function pick(
  page: Page,
  label: string,
  name: string,
  content: string | Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

test('an owner goes from a spreadsheet to a live menu, seeing each problem first', async ({
  restaurant,
  staffPage,
  guestPage,
}) => {
  const guest = await guestPage(await restaurant.addTable());
  const page = await staffPage(restaurant.owner, { path: '/app/menu' });
  await button(page, 'Import').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await expectAccessible(page);

  await pick(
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

  await button(page, 'Import 1 dish').click();
  await expect(page.getByText('Your menu is live')).toBeVisible();
  await expect(page.getByText(/Row 3\s+Cidre/)).toBeVisible();
  await expectAccessible(page);
  await expect(guest.getByText('Crème brûlée').first()).toBeVisible();
  await button(page, 'Open the menu').click();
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
  await pick(
    page,
    'Choose a file',
    'coffee.csv',
    'Item,Short,Long\nFlat white,3.20,3.90\n',
  );
  await expect(page.getByText(/No column holds prices/)).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  for (const column of ['Short', 'Long']) {
    await button(page, `Column “${column}”: Not imported`).click();
    await page.getByRole('radio', { name: 'Price of one size' }).click();
  }
  await expectAccessible(page);
  await button(page, 'Dishes').click();
  await expect(page.getByTestId('imported-dish')).toContainText(
    'SizeShort€3.20Long€3.90',
  );
  await button(page, 'Import 1 dish').click();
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
    await button(page, 'Export').click();
    await expectAccessible(page);
    const saved = page.waitForEvent('download');
    await button(page, label).click();
    return readFile(await (await saved).path());
  }
  const workbook = await download('Excel workbook (.xlsx)');
  const csv = await download('CSV file');

  await button(page, 'Import').click();
  await pick(page, 'Choose a file', 'menu.xlsx', workbook);
  await expect(page.getByText('2 unchanged')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  await pick(
    page,
    'Change file',
    'menu.csv',
    csv.toString().replace(',5.00,', ',5.50,'),
  );
  await expect(page.getByText('Price: €5.00 → €5.50')).toBeVisible();
  await button(page, 'Import 1 dish').click();
  await expect(page.getByText('0 dishes added, 1 changed.')).toBeVisible();
});

test('a wrong file and a lost connection are explained, and the preview is kept', async ({
  restaurant,
  staffPage,
  network,
}) => {
  const wifi = await network();
  const page = await staffPage(restaurant.owner, {
    path: '/app/menu/import',
    via: wifi,
  });
  await pick(page, 'Choose a file', 'menu.pdf', '%PDF-1.7\nstream');
  await expect(
    page.getByText('This is not a CSV, TSV or XLSX file'),
  ).toBeVisible();

  await pick(page, 'Choose another file', 'menu.csv', 'name,price\nTea,2\n');
  await expect(button(page, 'Import 1 dish')).toBeEnabled();
  wifi.drop();
  await button(page, 'Import 1 dish').click();
  await expect(page.getByText('It is safe to try again')).toBeVisible();
  wifi.restore();
  await button(page, 'Import 1 dish').click();
  await expect(page.getByText('1 dish added')).toBeVisible();
});
