import { addCategory, addSlot, listed } from '../server/src/testing/menu';
import { expect, test } from './support/fixtures';
import { dishRow, dishRows, openPart } from './support/menu-editor';
import { addLanguage } from './support/seeding';
import {
  field,
  fill,
  openTab,
  pick,
  press,
  signInByCode,
} from './support/steps';

test.describe('on a new install', () => {
  test.use({ serverEnv: { OWNER_EMAILS: '' } });

  test('acceptance check 1: after sign-in and Setup, the Menu editor shows "No dishes yet"', async ({
    server,
    openPage,
  }) => {
    const page = await openPage('/app/sign-in');
    await signInByCode(page, server, 'owner@example.com');
    await fill(page, { 'Restaurant name': 'Olive Yard', 'Tax %': '10' });
    await pick(page, 'Currency', 'AUD · Australian Dollar');
    await press(page, 'Create restaurant');
    await expect(page.getByRole('heading', { name: 'Tables' })).toBeVisible();
    await openTab(page, 'Menu');
    await expect(
      page.getByText('No dishes yet — add your first'),
    ).toBeVisible();
  });
});

test.describe('on a Friday at 12:30 in Los Angeles', () => {
  test.use({
    serverTime: '2027-01-15T20:30:00Z',
    restaurantSettings: { timeZone: 'America/Los_Angeles' },
  });

  test('each dish says why it is hidden, and the preview shows any time and language', async ({
    restaurant: { owner, addDish },
    staffPage,
  }) => {
    await addLanguage(owner, 'es');
    const { id } = await addSlot(owner, 'Brunch', '09:00', '12:00', [6]);
    await addDish('Waffles', 800, {
      names: { en: 'Waffles', es: 'Gofres' },
      timeSlotIds: [id],
    });
    await addDish('Cake', 400);
    const page = await staffPage(owner, { timezoneId: 'Asia/Tokyo' });
    const preview = page.getByTestId('guest-preview');
    await expect(dishRow(page, 'Waffles')).toContainText(
      'Hidden until Sat 09:00',
    );
    await expect(preview).toContainText('Cake');
    await expect(preview).not.toContainText('Waffles');

    await page.getByRole('switch', { name: 'Cake available' }).click();
    await expect(dishRow(page, 'Cake')).toContainText('Sold out');
    await expect(preview).toContainText('Nothing available right now');

    await press(page, 'Preview time: Now', 'Sat');
    await field(page, 'Time at the restaurant').fill('9.30');
    await press(page, 'Show this time');
    await expect(dishRow(page, 'Waffles')).toContainText('Shown');
    await pick(page, 'Preview language', 'Español');
    await expect(preview).toContainText('Gofres');

    await press(page, 'Hidden then · 1');
    await expect(dishRows(page)).toHaveText([/Cake/]);
    await page
      .getByRole('searchbox', { name: 'Search dishes' })
      .first()
      .fill('GOFRES');
    await expect(page.getByText('No dish matches')).toBeVisible();
    await press(page, 'Show all', 'Untranslated · 1');
    await expect(dishRows(page)).toHaveText([/Cake/]);
  });
});

test('categories and dishes are reordered, edited, duplicated and deleted', async ({
  restaurant: { owner, addDish },
  staffPage,
}) => {
  for (const name of ['Soup', 'Pie', 'Stew']) await addDish(name, 500);
  await addDish('Tea', 300, {
    categoryId: (await addCategory(owner, 'Drinks')).id,
  });
  const page = await staffPage(owner);
  const dialog = page.getByRole('dialog');

  await press(page, 'Reorder Mains');
  await page.getByRole('radio', { name: /^Stew/ }).click();
  await press(page, 'Move to the top', 'Save order');
  await expect(dishRows(page)).toHaveText([/Stew/, /Soup/, /Pie/, /Tea/]);

  await openPart(page, 'Categories');
  await press(page, 'Reorder', 'Move down', 'Save order', 'Edit Drinks');
  await field(page, 'Kitchen station').fill('Bar');
  await press(dialog, 'Save');
  await press(page, 'Duplicate Drinks');
  await press(dialog, 'Save');
  await expect(page.getByText('1 dish · Bar')).toHaveCount(2);

  await press(page, 'Delete Drinks');
  await pick(page, 'Its dishes', 'Move to Mains');
  await press(page, 'Delete category');
  await expect(dialog).toBeHidden();
  expect(await listed(owner)).toEqual(['Tea', 'Stew', 'Soup', 'Pie', 'Tea']);
});

test('a slot in use cannot be deleted, and the refusal names its dishes', async ({
  restaurant: { owner, addDish },
  staffPage,
}) => {
  const { id } = await addSlot(owner, 'Late', '22:00', '02:00', [5]);
  await addDish('Kebab', 700, { timeSlotIds: [id] });
  const page = await staffPage(owner, { path: '/app/menu?tab=slots' });
  await expect(
    page.getByRole('img', { name: 'Fri · 22:00–02:00 next day' }),
  ).toBeVisible();

  await press(
    page,
    'Duplicate Late',
    'Save',
    'Delete Late (copy)',
    'Delete time slot',
  );
  await expect(page.getByText('Late (copy)')).toHaveCount(0);

  await press(page, 'Delete Late', 'Delete time slot');
  await expect(page.getByText('Late is still used by Kebab')).toBeVisible();
});
