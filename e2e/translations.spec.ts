import { group } from '../server/src/testing/menu';
import { expect, test } from './support/fixtures';
import { field, openTab, pick } from './support/menu-editor';
import { button } from './support/steps';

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
  await button(page, 'Add language').click();
  await pick(page, 'Common languages', 'Italian · Italiano');
  await button(page, 'Add').click();
  await button(page, 'Translate Italiano').click();

  await button(page, 'Menu').click();
  await page.getByRole('button', { name: /^Missing/ }).click();
  await expect(page.getByText('Choice · Tea and 1 other')).toBeVisible();
  await field(page, 'Dish: Tea').fill('Tè');
  await field(page, 'Choice: Large').fill('Grande');
  await button(page, 'Buttons and allergens').click();
  await page
    .getByRole('searchbox', { name: 'Search texts' })
    .fill('common.table');
  await field(page, 'App text: Table %{label}').fill('Tavolo');
  await expect(page.getByText('Keep %{label} as it is')).toBeVisible();
  await field(page, 'App text: Table %{label}').fill('Tavolo %{label}');

  await openTab(page, 'Categories');
  await expect(page.getByText('3 unsaved translations')).toBeVisible();
  await button(page, 'Save').click();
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
  await owner.call('POST /languages', {
    body: { code: 'es', name: 'Español' },
  });
  const { id } = await addDish('Juice', 300);
  const page = await staffPage(owner, { path: '/app/menu?tab=translations' });
  await expect(button(page, 'Missing · 2')).toBeVisible();
  await field(page, 'Dish: Juice').fill('Zumo');
  await owner.call('PATCH /dishes/:id', {
    params: { id },
    body: { names: { en: 'Juice', es: 'Jugo' } },
  });
  await expect(page.getByText('Someone else has saved “Jugo”')).toBeVisible();

  await button(page, 'Save').click();
  await button(page, 'Replace theirs').click();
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

  await button(page, 'Add language').click();
  await field(page, 'Code').fill('ES');
  await field(page, 'Name').fill('Castellano');
  await button(page, 'Add').click();
  await expect(
    page.getByText('The language es has already been added.'),
  ).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();

  await button(page, 'Edit Spanish').click();
  await field(page, 'Name').fill('Español');
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: 'Offer Español to guests' }).click();
  await expect(rows.last()).toContainText(
    '2 texts missing · Hidden from guests',
  );

  await button(page, 'Edit Español').click();
  await button(page, 'Make default').click();
  await button(page, 'Make it the default').click();
  await button(page, 'Edit English').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete language').click();
  await expect(rows).toHaveText([/Español.*Default/]);
  expect((await owner.call('GET /dishes'))[0]?.names).toEqual({ es: 'Juice' });
});
