import { expect, test } from 'vitest';
import type { MenuDish, MenuGroup } from './api';
import { filterMenu, type MenuFilter } from './menu-filter';
import { menuCategory, menuDish } from './testing/menu-dish';

const NO_FILTER: MenuFilter = { search: '', diets: [], avoided: [] };

const passing = (filter: Partial<MenuFilter>, ...dishes: MenuDish[]) =>
  filterMenu([menuCategory('Mains', ...dishes)], {
    ...NO_FILTER,
    ...filter,
  }).flatMap(({ dishes }) => dishes.map(({ name }) => name));

const groupOf = (
  min: number,
  ...allergens: MenuDish['allergens'][]
): MenuGroup => ({
  id: 'sauce',
  name: 'Sauce',
  min,
  max: allergens.length,
  soldOutChoices: [],
  choices: allergens.map((declared, index) => ({
    id: String(index),
    name: String(index),
    priceDeltaMinor: 0,
    isDefault: false,
    allergens: declared,
  })),
});

test('search reads names, descriptions and ingredients', () => {
  expect(
    passing(
      { search: 'creme' },
      menuDish('Crème brûlée'),
      menuDish('Tart', { description: 'With CRÈME fraîche' }),
      menuDish('Soup', { ingredients: ['Leek', 'Crème'] }),
      menuDish('Tea'),
    ),
  ).toEqual(['Crème brûlée', 'Tart', 'Soup']);
});

test('a category left empty is dropped', () => {
  const drinks = menuCategory('Drinks', menuDish('Tea'));
  expect(
    filterMenu([menuCategory('Mains', menuDish('Soup')), drinks], {
      ...NO_FILTER,
      search: 'tea',
    }),
  ).toEqual([drinks]);
});

test('a dish must suit every diet, and vegan counts as vegetarian', () => {
  const dishes = [
    menuDish('Dal', { dietTags: ['vegan', 'spicy'] }),
    menuDish('Gratin', { dietTags: ['vegetarian'] }),
    menuDish('Wings', { dietTags: ['spicy'] }),
  ];
  expect(passing({ diets: ['vegetarian'] }, ...dishes)).toEqual([
    'Dal',
    'Gratin',
  ]);
  expect(passing({ diets: ['vegan'] }, ...dishes)).toEqual(['Dal']);
  expect(passing({ diets: ['vegetarian', 'spicy'] }, ...dishes)).toEqual([
    'Dal',
  ]);
});

test('undeclared allergens pass only while nothing is left out', () => {
  const dishes = [
    menuDish('Undeclared'),
    menuDish('None', { allergens: [] }),
    menuDish('Bread', { allergens: ['gluten'] }),
    menuDish('Pizza', { allergens: ['gluten', 'milk'] }),
  ];
  expect(passing({}, ...dishes)).toHaveLength(4);
  expect(passing({ avoided: ['milk', 'fish'] }, ...dishes)).toEqual([
    'None',
    'Bread',
  ]);
});

test.each([
  ['an optional choice has it', groupOf(0, ['milk']), true],
  ['one required choice is free of it', groupOf(1, ['milk'], []), true],
  ['every required choice has it', groupOf(1, ['milk'], ['milk']), false],
  [
    'the other required choice is undeclared',
    groupOf(1, ['milk'], null),
    false,
  ],
  ['too few choices are free of it', groupOf(2, ['milk'], []), false],
])('leaving out an allergen when %s', (_case, group, passes) => {
  const dish = menuDish('Fries', { allergens: [], optionGroups: [group] });
  expect(passing({ avoided: ['milk'] }, dish)).toEqual(passes ? ['Fries'] : []);
});
