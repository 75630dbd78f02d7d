import sharp from 'sharp';
import { group } from '../server/src/testing/menu';
import { expect, PHONE, test } from './support/fixtures';
import {
  dishRow,
  dishRows,
  field,
  openDish,
  pick,
} from './support/menu-editor';
import { button } from './support/steps';

test('the first dish needs no detour: its category, options and slot are made on the way', async ({
  restaurant,
  staffPage,
}) => {
  const page = await staffPage(restaurant.owner, { viewport: PHONE });
  await button(page, 'Add your first dish').click();
  await field(page, 'Name').fill('Flat white');
  await field(page, 'Price (EUR)').fill('€3,50');
  await field(page, 'Category').fill('Drinks');
  await field(page, 'Ingredients').fill('espresso, 3,5% milk');
  await button(page, 'Milk').click();

  await button(page, 'Add option group').click();
  await page.keyboard.type('Size');
  await field(page, 'Choice 1').fill('Large');
  await field(page, 'Extra price of choice 1').fill('0.8');
  await button(page, 'Add choice').click();
  await page.keyboard.type('Small');
  await button(page, 'More about choice 2').click();
  await page.getByRole('switch', { name: 'Preselected' }).click();
  await button(page, 'Move choice 2 up').click();

  await button(page, 'New time slot').click();
  await field(page, 'Slot name').fill('Morning');
  await field(page, 'From').fill('7');
  await field(page, 'Until').fill('11.30am');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(
    page.getByRole('checkbox', { name: /Morning.*07:00–11:30/ }),
  ).toBeChecked();

  await button(page, 'Save and add another').click();
  await expect(button(page, 'Category: Drinks')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('');
  await button(page, 'Back').click();
  await expect(dishRow(page, 'Flat white')).toContainText('€3.50 · Morning');
  expect(await restaurant.owner.call('GET /dishes')).toMatchObject([
    {
      priceMinor: 350,
      ingredients: { en: ['espresso', '3,5% milk'] },
      optionGroups: [
        {
          names: { en: 'Size' },
          choices: [
            {
              names: { en: 'Small' },
              priceDeltaMinor: 0,
              isDefault: true,
              allergens: [],
            },
            { names: { en: 'Large' }, priceDeltaMinor: 80 },
          ],
        },
      ],
      allergens: ['milk'],
    },
  ]);
});

test('errors sit by their fields, in the language that has them, and go once mended', async ({
  restaurant,
  staffPage,
}) => {
  await restaurant.owner.call('POST /languages', {
    body: { code: 'pt-BR', name: 'Português' },
  });
  await restaurant.addDish('Tea', 300);
  const page = await staffPage(restaurant.owner, { path: '/app/menu/dish' });
  await button(page, 'Português').click();
  await field(page, 'Name in Português').fill('Suco');
  await field(page, 'Price (EUR)').fill('3.505');
  await button(page, 'Add option group').click();
  await field(page, 'At most').fill('2');
  await button(page, 'Save').click();

  await expect(field(page, 'Name')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Price (EUR)')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  const tooFewChoices = page.getByText(
    'The maximum cannot be above the number of choices.',
  );
  await expect(tooFewChoices).toBeVisible();
  await button(page, 'Add choice').click();
  await expect(tooFewChoices).toBeHidden();

  await button(page, 'Remove group 1').click();
  await field(page, 'Name').fill('Juice');
  await field(page, 'Price (EUR)').fill('$3.5');
  await button(page, 'Save').click();
  await expect(dishRow(page, 'Juice')).toContainText('2 of 2');
});

test('a dish is duplicated, borrows options, ingredients and stock, and is deleted', async ({
  restaurant: { owner, addDish },
  staffPage,
}) => {
  const flour = await owner.call('POST /stock-items', {
    body: { name: 'Flour', unit: 'kg', qty: 0.1, reorderLevel: 0 },
  });
  await addDish('Pie', 700);
  await addDish('Pizza', 900, {
    optionGroups: [group('Side', 1, 1, 'Salad')],
    ingredients: { en: ['flour'] },
  });
  const page = await staffPage(owner);
  await openDish(page, 'Pie');
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Name')).toHaveValue('Pie (copy)');
  await field(page, 'Name').fill('Tart');
  await pick(page, 'Copy options', 'Pizza');
  await pick(page, 'Copy ingredients', 'Pizza');
  await pick(page, 'Link a stock item', 'Flour');
  await field(page, 'Flour, kg per serving').fill('0,25');
  await button(page, 'Save').click();

  await expect(dishRows(page)).toHaveText([
    /Pie/,
    /Tart.*Out of stock: Flour/,
    /Pizza/,
  ]);
  expect((await owner.call('GET /dishes'))[1]).toMatchObject({
    ingredients: { en: ['flour'] },
    optionGroups: [{ names: { en: 'Side' } }],
    stockLinks: [{ stockItemId: flour.id, qtyPerServing: 0.25 }],
  });

  await openDish(page, 'Tart');
  await button(page, 'Delete').click();
  await button(page, 'Delete dish').click();
  await expect(dishRows(page)).toHaveText([/Pie/, /Pizza/]);
});

test('a photo is picked and saved, and a file that is no picture is refused', async ({
  restaurant,
  staffPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const page = await staffPage(restaurant.owner);
  await openDish(page, 'Soup');
  async function choose(mimeType: string, buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add photo').click();
    await (await chooser).setFiles({ name: 'soup', mimeType, buffer });
  }

  await choose('text/plain', Buffer.from('Soup'));
  await expect(
    page.getByText('could not be opened as a picture'),
  ).toBeVisible();
  await choose('image/png', Buffer.from('Soup'));
  await expect(page.getByText('This file is not a picture')).toBeVisible();

  const create = {
    width: 60,
    height: 40,
    channels: 3,
    background: 'orange',
  } as const;
  await choose('image/png', await sharp({ create }).png().toBuffer());
  await expect(button(page, 'Replace photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(dishRow(page, 'Soup').locator('img')).toHaveJSProperty(
    'naturalWidth',
    60,
  );
});
