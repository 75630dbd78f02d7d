import { group } from '../server/src/testing/menu';
import { expect, test } from './support/fixtures';
import { openPart } from './support/menu-editor';
import { addLanguage } from './support/seeding';
import { button, field, pick, press } from './support/steps';

test('a language that the app does not ship is added and translated, buttons included', async ({
  restaurant,
  staffPage,
  guestPage,
}) => {
  for (const name of ['Tea', 'Coffee'])
    await restaurant.addDish(name, 300, {
      optionGroups: [group('Size', 0, 1, 'Large')],
    });
  const page = await staffPage(restaurant.owner, { path: '/app/languages' });
  await press(page, 'Add language');
  await pick(page, 'Common languages', 'Italian · Italiano');
  await press(page, 'Add', 'Translate Italiano');

  await press(page, 'Menu', /^Missing/);
  await expect(page.getByText('Choice · Tea and 1 other')).toBeVisible();
  await field(page, 'Dish: Tea').fill('Tè');
  await field(page, 'Choice: Large').fill('Grande');
  await press(page, 'Buttons and allergens');
  await page
    .getByRole('searchbox', { name: 'Search texts' })
    .fill('common.table');
  await field(page, 'App text: Table %{label}').fill('Tavolo');
  await expect(page.getByText('Keep %{label} as it is')).toBeVisible();
  await field(page, 'App text: Table %{label}').fill('Tavolo %{label}');

  await openPart(page, 'Categories');
  await expect(page.getByText('3 unsaved translations')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByText('Translations saved')).toBeVisible();

  const guest = await guestPage(await restaurant.addTable('7'), {
    locale: 'it',
  });
  for (const text of ['Tè', 'Coffee', 'Tavolo 7'])
    await expect(guest.getByText(text).first()).toBeVisible();
  const dishes = await restaurant.owner.call('GET /dishes');
  expect(
    dishes.map((dish) => dish.optionGroups[0]?.choices[0]?.names.it),
  ).toEqual(['Grande', 'Grande']);
});

test('two translators do not overwrite each other unawares', async ({
  restaurant: { owner, addDish },
  staffPage,
}) => {
  await addLanguage(owner, 'es');
  const { id } = await addDish('Juice', 300);
  const page = await staffPage(owner, { path: '/app/menu?tab=translations' });
  await expect(button(page, 'Missing · 2')).toBeVisible();
  await field(page, 'Dish: Juice').fill('Zumo');
  await owner.call('PATCH /dishes/:id', {
    params: { id },
    body: { names: { en: 'Juice', es: 'Jugo' } },
  });
  await expect(page.getByText('Someone else has saved “Jugo”')).toBeVisible();

  await press(page, 'Save', 'Replace theirs');
  await expect(page.getByText('Translations saved')).toBeVisible();
  await expect(button(page, 'Missing · 1')).toBeVisible();
  expect(await owner.call('GET /dishes')).toMatchObject([
    { names: { es: 'Zumo' } },
  ]);
});

test('a language is renamed, switched off, made the default, and the old one deleted', async ({
  restaurant: { owner, addDish },
  staffPage,
}) => {
  await owner.call('POST /languages', {
    body: { code: 'es', name: 'Spanish' },
  });
  await addDish('Juice', 300);
  const page = await staffPage(owner, { path: '/app/languages' });
  const rows = page.getByTestId('language-row');

  await press(page, 'Add language');
  await field(page, 'Code').fill('ES');
  await field(page, 'Name').fill('Castellano');
  await press(page, 'Add');
  await expect(
    page.getByText('The language es has already been added.'),
  ).toBeVisible();
  await press(page, 'Cancel', 'Discard');

  await press(page, 'Edit Spanish');
  await field(page, 'Name').fill('Español');
  await press(page, 'Save');
  await page.getByRole('switch', { name: 'Offer Español to guests' }).click();
  await expect(rows.last()).toContainText(
    '2 texts missing · Hidden from guests',
  );

  await press(
    page,
    'Edit Español',
    'Make default',
    'Make it the default',
    'Edit English',
    'Delete',
    'Delete language',
  );
  await expect(rows).toHaveText([/Español.*Default/]);
  expect((await owner.call('GET /dishes'))[0]?.names).toEqual({ es: 'Juice' });
});
