import { addCategory, addSlot, listed } from '../server/src/testing/menu';
import { expect, test } from './support/fixtures';
import { dishRow, dishRows, field, openTab, pick } from './support/menu-editor';
import { button, fill, press, signInByCode, tab } from './support/steps';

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
    await tab(page, 'Menu');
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
    await owner.call('POST /languages', {
      body: { code: 'es', name: 'Español' },
    });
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

    await button(page, 'Preview time: Now').click();
    await button(page, 'Sat').click();
    await field(page, 'Time at the restaurant').fill('9.30');
    await button(page, 'Show this time').click();
    await expect(dishRow(page, 'Waffles')).toContainText('Shown');
    await pick(page, 'Preview language', 'Español');
    await expect(preview).toContainText('Gofres');

    await button(page, 'Hidden then · 1').click();
    await expect(dishRows(page)).toHaveText([/Cake/]);
    await page
      .getByRole('searchbox', { name: 'Search dishes' })
      .first()
      .fill('GOFRES');
    await expect(page.getByText('No dish matches')).toBeVisible();
    await button(page, 'Show all').click();
    await button(page, 'Untranslated · 1').click();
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

  await button(page, 'Reorder Mains').click();
  await page.getByRole('radio', { name: /^Stew/ }).click();
  await button(page, 'Move to the top').click();
  await button(page, 'Save order').click();
  await expect(dishRows(page)).toHaveText([/Stew/, /Soup/, /Pie/, /Tea/]);

  await openTab(page, 'Categories');
  await button(page, 'Reorder').click();
  await button(page, 'Move down').click();
  await button(page, 'Save order').click();
  await button(page, 'Edit Drinks').click();
  await field(page, 'Kitchen station').fill('Bar');
  await button(dialog, 'Save').click();
  await button(page, 'Duplicate Drinks').click();
  await button(dialog, 'Save').click();
  await expect(page.getByText('1 dish · Bar')).toHaveCount(2);

  await button(page, 'Delete Drinks').click();
  await pick(page, 'Its dishes', 'Move to Mains');
  await button(page, 'Delete category').click();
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

  await button(page, 'Duplicate Late').click();
  await button(page, 'Save').click();
  await button(page, 'Delete Late (copy)').click();
  await button(page, 'Delete time slot').click();
  await expect(page.getByText('Late (copy)')).toHaveCount(0);

  await button(page, 'Delete Late').click();
  await button(page, 'Delete time slot').click();
  await expect(page.getByText('Late is still used by Kebab')).toBeVisible();
});
