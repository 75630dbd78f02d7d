import { addSlot, group } from '../server/src/testing/menu';
import { expect, test } from './support/fixtures';
import { dishRow, editDish, openPart } from './support/menu-editor';
import { field, press } from './support/steps';

test('a chef selling out while an admin edits loses neither change', async ({
  restaurant: { owner, hire, addDish },
  staffPage,
}) => {
  const { id, optionGroups } = await addDish('Tea', 300, {
    optionGroups: [group('Milk', 0, 1, 'Oat')],
  });
  const page = await staffPage(owner);
  await editDish(page, 'Tea');
  await field(page, 'Price (EUR)').fill('3,40');
  await field(page, 'Choice 1').fill('Oat milk');

  const chef = await hire('chef');
  const [choiceId, body] = [
    optionGroups[0]?.choices[0]?.id ?? '',
    { available: false },
  ];
  await chef.call('PATCH /dishes/:id', { params: { id }, body });
  await chef.call('PATCH /dishes/:id/choices/:choiceId', {
    params: { id, choiceId },
    body,
  });

  await press(page, 'Save');
  await expect(dishRow(page, 'Tea')).toContainText(/€3\.40.*Sold out/);
  expect(await owner.call('GET /dishes')).toMatchObject([
    {
      optionGroups: [
        {
          choices: [
            { id: choiceId, names: { en: 'Oat milk' }, available: false },
          ],
        },
      ],
    },
  ]);
});

for (const [answer, priceMinor] of [
  ['Keep mine', 340],
  ['Keep theirs', 360],
] as const)
  test(`two editors who change one price are asked: ${answer}`, async ({
    restaurant: { owner, addDish },
    staffPage,
  }) => {
    const { id } = await addDish('Tea', 300);
    const page = await staffPage(owner);
    await editDish(page, 'Tea');
    await field(page, 'Price (EUR)').fill('3.40');
    await field(page, 'Description').fill('Loose leaf');
    await owner.call('PATCH /dishes/:id', {
      params: { id },
      body: { priceMinor: 360, avgCookMin: 4 },
    });

    await press(page, 'Save');
    await expect(page.getByRole('dialog')).toContainText(
      /Price.*Theirs: €3\.60.*Mine: €3\.40/,
    );
    await press(page, answer);
    await expect(dishRow(page, 'Tea')).toBeVisible();
    await expect(page).toHaveURL(/\/app\/menu$/);
    expect(await owner.call('GET /dishes')).toMatchObject([
      { priceMinor, avgCookMin: 4, descriptions: { en: 'Loose leaf' } },
    ]);
  });

test('a dish deleted while it is being edited can be saved as a new one', async ({
  restaurant: { owner, addDish },
  staffPage,
}) => {
  const { id } = await addDish('Tea', 300);
  const page = await staffPage(owner);
  await editDish(page, 'Tea');
  await field(page, 'Name').fill('Green tea');
  await owner.call('DELETE /dishes/:id', { params: { id } });
  await expect(page.getByText('This dish has been deleted')).toBeVisible();
  await press(page, 'Save');
  await expect(dishRow(page, 'Green tea')).toBeVisible();
});

test('a slot that someone else has changed is replaced only after a warning', async ({
  restaurant: { owner },
  staffPage,
}) => {
  const { id } = await addSlot(owner, 'Lunch', '12:00', '15:00');
  const page = await staffPage(owner);
  await openPart(page, 'Time slots');
  await press(page, 'Edit Lunch');
  await field(page, 'Until').fill('14');
  await owner.call('PATCH /time-slots/:id', {
    params: { id },
    body: { end: '16:00' },
  });

  await press(page, 'Save');
  await expect(
    page.getByText('Someone else changed this time slot'),
  ).toBeVisible();
  expect(await owner.call('GET /time-slots')).toMatchObject([{ end: '16:00' }]);
  await press(page, 'Save');
  await expect(page.getByText('12:00–14:00')).toBeVisible();
});

test("unsaved work outlasts Back, the browser's Back, a reload and a failed save", async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  await restaurant.addDish('Tea', 300);
  const page = await staffPage(restaurant.owner, { via: wifi });
  await editDish(page, 'Tea');
  await field(page, 'Name').fill('Green tea');

  await press(page, 'Back', 'Keep editing');
  await page.evaluate('history.back()');
  await press(page, 'Keep editing');

  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  wifi.drop();
  await press(page, 'Save');
  await expect(
    page.getByText('No connection', { exact: true }).last(),
  ).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Green tea');

  wifi.restore();
  await press(page, 'Save');
  await editDish(page, 'Green tea');
  await field(page, 'Name').fill('Mistake');
  await press(page, 'Back', 'Discard');
  await expect(dishRow(page, 'Green tea')).toBeVisible();
});
