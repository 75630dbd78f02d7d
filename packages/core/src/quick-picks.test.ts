import { expect, test } from 'vitest';
import type { MenuDish } from './api';
import { offeredPicks, pickedDishes, type QuickPick } from './quick-picks';
import { menuCategory, menuDish } from './testing/menu-dish';

const picked = (pick: QuickPick, ...dishes: MenuDish[]) =>
  pickedDishes(
    dishes.map((dish) => menuCategory(dish.name, dish)),
    pick,
  ).map(({ name }) => name);

const many = (length: number, fields?: Partial<MenuDish>) =>
  Array.from({ length }, (_, index) => menuDish(`Dish ${index}`, fields));

test('most ordered ranks across categories, without the unordered or sold out', () => {
  expect(
    picked(
      'popular',
      menuDish('Soup', { recentOrders: 2 }),
      menuDish('Tea'),
      menuDish('Trout', { recentOrders: 50, spokenFor: true }),
      menuDish('Pie', { recentOrders: 9 }),
    ),
  ).toEqual(['Pie', 'Soup']);
});

test('one five-star rating does not outrank many good ones, and poor dishes stay out', () => {
  expect(
    picked(
      'rated',
      menuDish('New', { ratingAvg: 5, ratingCount: 1 }),
      menuDish('Loved', { ratingAvg: 4.6, ratingCount: 100 }),
      menuDish('Poor', { ratingAvg: 3, ratingCount: 100 }),
      menuDish('Unrated'),
    ),
  ).toEqual(['Loved', 'New']);
});

test('a dish with no cook time is not the fastest', () => {
  expect(
    picked(
      'fastest',
      menuDish('Stew', { avgCookMin: 20 }),
      menuDish('Unknown'),
      menuDish('Toast', { avgCookMin: 3 }),
    ),
  ).toEqual(['Toast', 'Stew']);
});

test('a pick holds at most ten dishes', () => {
  expect(picked('fastest', ...many(30, { avgCookMin: 5 }))).toHaveLength(10);
});

test('a pick is offered only with figures for it, on a menu long enough to need it', () => {
  const offered = (dishes: MenuDish[]) =>
    offeredPicks([menuCategory('Mains', ...dishes)]);
  expect(offered(many(5))).toEqual([]);
  expect(offered(many(5, { avgCookMin: 5 }))).toEqual(['fastest']);
  expect(offered(many(4, { avgCookMin: 5 }))).toEqual([]);
});
