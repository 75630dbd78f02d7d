import { expect, test } from 'vitest';
import { LIMITS } from '@tableside/core/limits';
import {
  addCategory,
  addLanguages,
  addSlot,
  EVERY_DAY,
  group,
} from '../testing/menu';
import { openRestaurant } from '../testing/restaurant';
import { startRestaurant } from '../testing/test-server';
import { copiedDish } from './dish-rules';
import { storeDishes } from './dishes';

test("another restaurant's records are as missing as ones that never existed", async () => {
  const { server, owner, addDish } = await startRestaurant();
  const mine = await addDish('Tea', 300);
  const other = await openRestaurant(server);
  await addLanguages(other.owner, 'es');
  const dish = await other.addDish('Pie', 700, {
    optionGroups: [group('Side', 0, 1, 'Peas')],
  });
  const slot = {
    id: (await addSlot(other.owner, 'Lunch', '12:00', '15:00')).id,
  };
  const stock = await other.owner.call('POST /stock-items', {
    body: { name: 'Flour', unit: 'kg', qty: 1, reorderLevel: 0 },
  });
  const category = { id: dish.categoryId };
  const choiceId = dish.optionGroups[0]?.choices[0]?.id ?? '';
  const editMine = (body: object) =>
    owner.attempt('PATCH /dishes/:id', { params: mine, body });
  const theirMenu = await other.owner.call('GET /menu');

  const outcomes = await Promise.all([
    owner.attempt('PATCH /dishes/:id', {
      params: dish,
      body: { priceMinor: 1 },
    }),
    owner.attempt('PATCH /dishes/:id/choices/:choiceId', {
      params: { id: dish.id, choiceId },
      body: { available: false },
    }),
    owner.attempt('DELETE /dishes/:id', { params: dish }),
    owner.attempt('GET /menu/dishes/:id/absence', { params: dish }),
    owner.attempt('POST /dishes', {
      body: { ...mine, categoryId: category.id },
    }),
    editMine({ categoryId: category.id }),
    editMine({ timeSlotIds: [slot.id] }),
    editMine({ stockLinks: [{ stockItemId: stock.id, qtyPerServing: 1 }] }),
    owner.attempt('PATCH /categories/:id', {
      params: category,
      body: { station: 'Bar' },
    }),
    owner.attempt('POST /categories/:id/copy', { params: category }),
    owner.attempt('PUT /categories/order', { body: { ids: [category.id] } }),
    owner.attempt('PUT /categories/:id/order', {
      params: category,
      body: { ids: [dish.id] },
    }),
    owner.attempt('DELETE /categories/:id', {
      params: category,
      query: { deleteDishes: 'true' },
    }),
    owner.attempt('DELETE /categories/:id', {
      params: { id: mine.categoryId },
      query: { moveTo: category.id },
    }),
    owner.attempt('PATCH /time-slots/:id', {
      params: slot,
      body: { end: '16:00' },
    }),
    owner.attempt('DELETE /time-slots/:id', { params: slot }),
    owner.attempt('DELETE /languages/:code', { params: { code: 'es' } }),
    owner.attempt('PATCH /languages/:code/texts', {
      params: { code: 'en' },
      body: { edits: [{ kind: 'dish', ids: [dish.id], text: 'Tart' }] },
    }),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(outcomes.map(() => 404));
  expect(await other.owner.call('GET /menu')).toEqual(theirMenu);
  expect(await owner.call('GET /dishes')).toEqual([mine]);
});

const atLimit = (limit: string) => ({
  status: 409,
  body: { code: 'limit_reached', message: expect.stringContaining(limit) },
});

test('the limit on dishes holds for a new dish and for a copied category', async () => {
  const { server, owner, restaurant, addDish } = await startRestaurant();
  const dish = await addDish('Tea', 300);
  const copies = Array.from({ length: LIMITS.dishes - 2 }, () =>
    copiedDish(dish, dish.categoryId),
  );
  await server.services.write(restaurant.id, (tx) => storeDishes(tx, copies));

  expect(
    await owner.attempt('POST /categories/:id/copy', {
      params: { id: dish.categoryId },
    }),
  ).toMatchObject(atLimit('5,000 dishes'));
  expect((await owner.attempt('POST /dishes', { body: dish })).status).toBe(
    201,
  );
  expect(await owner.attempt('POST /dishes', { body: dish })).toMatchObject(
    atLimit('5,000 dishes'),
  );
});

test('languages, slots and categories stop at their limits', async () => {
  const { owner } = await startRestaurant();
  const upTo = (count: number, add: (index: number) => Promise<unknown>) =>
    Promise.all(Array.from({ length: count }, (_, index) => add(index)));

  await upTo(LIMITS.languages - 1, (index) =>
    addLanguages(owner, `es-x-v${index}`),
  );
  expect(
    await owner.attempt('POST /languages', {
      body: { code: 'fr', name: 'Français' },
    }),
  ).toMatchObject(atLimit('50 languages'));

  await upTo(LIMITS.timeSlots, () => addSlot(owner, 'Lunch', '12:00', '15:00'));
  const body = { name: 'Tea', days: EVERY_DAY, start: '15:00', end: '17:00' };
  expect(await owner.attempt('POST /time-slots', { body })).toMatchObject(
    atLimit('100 time slots'),
  );

  for (let batch = 0; batch < LIMITS.categories / 50; batch++)
    await upTo(50, () => addCategory(owner, 'Mains'));
  expect(
    await owner.attempt('POST /categories', {
      body: { names: { en: 'More' } },
    }),
  ).toMatchObject(atLimit('500 categories'));
});
