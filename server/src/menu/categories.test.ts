import { expect, test } from 'vitest';
import { addCategory, group, listed } from '../testing/menu';
import { startRestaurant } from '../testing/test-server';

async function startCafe() {
  const cafe = await startRestaurant();
  const food = await addCategory(cafe.owner, 'Food');
  const drinks = await addCategory(cafe.owner, 'Drinks', 'Bar');
  const soup = await cafe.addDish('Soup', 500, {
    categoryId: food.id,
    optionGroups: [group('Bread', 0, 1, 'Rye')],
  });
  const pie = await cafe.addDish('Pie', 700, { categoryId: food.id });
  const tea = await cafe.addDish('Tea', 300, { categoryId: drinks.id });
  return { ...cafe, food, drinks, soup, pie, tea };
}

test('a category is renamed, given a station and cleared of it, but never left nameless', async () => {
  const { owner, drinks } = await startCafe();
  const edit = (body: object) =>
    owner.attempt('PATCH /categories/:id', { params: { id: drinks.id }, body });
  expect((await edit({ names: { en: ' Hot drinks ' } })).body).toMatchObject({
    names: { en: 'Hot drinks' },
    station: 'Bar',
  });
  expect((await edit({ station: ' ' })).body.station).toBeNull();
  expect((await edit({ names: { es: 'Bebidas' } })).status).toBe(400);
  expect(
    await edit({ station: 'Till', was: { station: 'Bar' } }),
  ).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
  expect((await edit({ station: 'Till', was: { station: null } })).status).toBe(
    200,
  );
});

test('categories and dishes are put in order, and those not named follow', async () => {
  const { owner, food, drinks, pie, tea } = await startCafe();
  await owner.call('PUT /categories/order', { body: { ids: [drinks.id] } });
  const orderFood = (id: string) =>
    owner.attempt('PUT /categories/:id/order', {
      params: { id: food.id },
      body: { ids: [id] },
    });
  await orderFood(pie.id);
  expect((await orderFood(tea.id)).status).toBe(404);
  expect(await listed(owner)).toEqual(['Tea', 'Pie', 'Soup']);
  // Moving a dish is no edit of it, so it troubles nobody who has it open.
  expect(await owner.call('GET /dishes')).toContainEqual({ ...pie, sort: 0 });
});

test('a duplicated category follows its source, with dishes of its own', async () => {
  const { owner, food, soup } = await startCafe();
  const copy = await owner.call('POST /categories/:id/copy', {
    params: { id: food.id },
    body: { names: { en: 'Takeaway' } },
  });
  const { categories } = await owner.call('GET /menu');
  expect(categories.map(({ name }) => name)).toEqual([
    'Food',
    'Takeaway',
    'Drinks',
  ]);
  expect(categories[1]).toMatchObject({
    id: copy.id,
    dishes: [
      { name: 'Soup', optionGroups: [{ choices: [{ name: 'Rye' }] }] },
      { name: 'Pie' },
    ],
  });
  for (const id of [
    soup.id,
    soup.optionGroups[0]?.id,
    soup.optionGroups[0]?.choices[0]?.id,
  ])
    expect(JSON.stringify(categories[1])).not.toContain(id);
});

test('a category with dishes is deleted only when told what becomes of them', async () => {
  const { owner, food, drinks } = await startCafe();
  const remove = ({ id }: { id: string }, query = {}) =>
    owner.attempt('DELETE /categories/:id', { params: { id }, query });
  expect(await remove(food)).toMatchObject({
    status: 409,
    body: { code: 'category_in_use' },
  });
  expect((await remove(food, { moveTo: food.id })).status).toBe(400);

  await remove(food, { moveTo: drinks.id });
  expect(await listed(owner)).toEqual(['Tea', 'Soup', 'Pie']);

  await remove(drinks, { deleteDishes: 'true' });
  expect([
    await owner.call('GET /categories'),
    await owner.call('GET /dishes'),
  ]).toEqual([[], []]);
});
