import sharp from 'sharp';
import { group } from '../server/src/testing/menu';
import { expect, PHONE, test } from './support/fixtures';
import { dishRow, dishRows, editDish } from './support/menu-editor';
import { addLanguage } from './support/seeding';
import { button, chooseFile, field, pick, press } from './support/steps';

test('the first dish needs no detour: its category, options and slot are made on the way', async ({
  restaurant,
  staffPage,
}) => {
  const page = await staffPage(restaurant.owner, { viewport: PHONE });
  await press(page, 'Add your first dish');
  await field(page, 'Name').fill('Flat white');
  await field(page, 'Price (EUR)').fill('€3,50');
  await field(page, 'Category').fill('Drinks');
  await field(page, 'Ingredients').fill('espresso, 3,5% milk');
  await press(page, 'Milk');

  await press(page, 'Add option group');
  await page.keyboard.type('Size');
  await field(page, 'Choice 1').fill('Large');
  await field(page, 'Extra price of choice 1').fill('0.8');
  await press(page, 'Add choice');
  await page.keyboard.type('Small');
  await press(page, 'More about choice 2');
  await page.getByRole('switch', { name: 'Preselected' }).click();
  await press(page, 'Move choice 2 up');

  await press(page, 'New time slot');
  await field(page, 'Slot name').fill('Morning');
  await field(page, 'From').fill('7');
  await field(page, 'Until').fill('11.30am');
  await press(page.getByRole('dialog'), 'Save');
  await expect(
    page.getByRole('checkbox', { name: /Morning.*07:00–11:30/ }),
  ).toBeChecked();

  await press(page, 'Save and add another');
  await expect(button(page, 'Category: Drinks')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('');
  await press(page, 'Back');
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
  await addLanguage(restaurant.owner, 'pt-BR');
  await restaurant.addDish('Tea', 300);
  const page = await staffPage(restaurant.owner, { path: '/app/menu/dish' });
  await press(page, 'Português');
  await field(page, 'Name in Português').fill('Suco');
  await field(page, 'Price (EUR)').fill('3.505');
  await press(page, 'Add option group');
  await field(page, 'At most').fill('2');
  await press(page, 'Save');

  await expect(field(page, 'Name')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Price (EUR)')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  const tooFewChoices = page.getByText(
    'The maximum cannot be above the number of choices.',
  );
  await expect(tooFewChoices).toBeVisible();
  await press(page, 'Add choice');
  await expect(tooFewChoices).toBeHidden();

  await press(page, 'Remove group 1');
  await field(page, 'Name').fill('Juice');
  await field(page, 'Price (EUR)').fill('$3.5');
  await press(page, 'Save');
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
  await editDish(page, 'Pie');
  await press(page, 'Duplicate');
  await expect(field(page, 'Name')).toHaveValue('Pie (copy)');
  await field(page, 'Name').fill('Tart');
  await pick(page, 'Copy options', 'Pizza');
  await pick(page, 'Copy ingredients', 'Pizza');
  await pick(page, 'Link a stock item', 'Flour');
  await field(page, 'Flour, kg per serving').fill('0,25');
  await press(page, 'Save');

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

  await editDish(page, 'Tart');
  await press(page, 'Delete', 'Delete dish');
  await expect(dishRows(page)).toHaveText([/Pie/, /Pizza/]);
});

test('a photo is picked and saved, and a file that is no picture is refused', async ({
  restaurant,
  staffPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const page = await staffPage(restaurant.owner);
  await editDish(page, 'Soup');
  const choose = (mimeType: string, content: string | Buffer) =>
    chooseFile(page, 'Add photo', 'soup', content, mimeType);

  await choose('text/plain', 'Soup');
  await expect(
    page.getByText('could not be opened as a picture'),
  ).toBeVisible();
  await choose('image/png', 'Soup');
  await expect(page.getByText('This file is not a picture')).toBeVisible();

  const create = {
    width: 60,
    height: 40,
    channels: 3,
    background: 'orange',
  } as const;
  await choose('image/png', await sharp({ create }).png().toBuffer());
  await expect(button(page, 'Replace photo')).toBeVisible();
  await press(page, 'Save');
  await expect(dishRow(page, 'Soup').locator('img')).toHaveJSProperty(
    'naturalWidth',
    60,
  );
});

test('a new category is an existing one in another letter case, but not with another accent', async ({
  restaurant,
  staffPage,
}) => {
  const { owner } = restaurant;
  await owner.call('POST /categories', { body: { names: { en: 'Bò' } } });
  const page = await staffPage(owner);
  await press(page, 'Add your first dish');
  for (const category of ['BÒ', 'Bơ']) {
    await field(page, 'Name').fill(`Dish of ${category}`);
    await field(page, 'Price (EUR)').fill('5');
    await pick(page, 'Category', 'New category…');
    await field(page, 'Name of the new category').fill(category);
    await press(page, 'Save and add another');
    await expect(field(page, 'Name')).toHaveValue('');
  }
  expect(await owner.call('GET /categories')).toMatchObject([
    { names: { en: 'Bò' } },
    { names: { en: 'Bơ' } },
  ]);
});
