import { expect, test } from 'vitest';
import { previewOf, problemLines } from './test-files';

test.each([
  ['1.250;8,90', {}, 125000],
  ['1,250;950', { currency: 'INR' }, 125000],
  ['13.000;9.000', { currency: 'COP' }, 1300000],
  ['1.250;0.750', { currency: 'KWD' }, 1250],
  ['1.250;2.500', { decimalMark: '.' }, 125],
])(
  'among %s with %j the first price is %i',
  async (prices, settings, minor) => {
    const file = [
      'name;price',
      ...prices.split(';').map((price, index) => `Dish ${index};${price}`),
    ].join('\n');
    expect((await previewOf(file, settings)).dishes[0]).toMatchObject({
      name: 'Dish 0',
      priceMinor: minor,
    });
  },
);

test.each([
  ['Available', [true, false, true, false]],
  ['Sold out', [true, false, false, true]],
])(
  'under %s, yes and no follow the header while “in stock” does not',
  async (header, available) => {
    const { dishes } = await previewOf(
      `name,price,${header}\nA,1,In stock\nB,1,Out of stock\nC,1,yes\nD,1,no`,
    );
    expect(dishes.map((dish) => dish.available)).toEqual(available);
  },
);

test('a list with an unknown allergen is not declared, never half declared', async () => {
  const file =
    'name;price;allergens\nA;1;milk, kiwi\nB;1;gluten-free\nC;1;1,7\nD;1;Contains Dairy and shellfish\nE;1;-';
  const report = await previewOf(file);
  expect(report.dishes.map(({ allergens }) => allergens)).toEqual([
    null,
    null,
    null,
    ['milk', 'crustaceans', 'molluscs'],
    null,
  ]);
  expect(problemLines(report)).toMatch(
    /2 noted: Unknown allergen “kiwi”.*\n3 noted.*\n4 noted.*EU list/,
  );
  const numbered = await previewOf(file, {
    columns: '{"allergens":"allergenNumbers"}',
  });
  expect(numbered.dishes[2]?.allergens).toEqual(['gluten', 'milk']);
});

test('variations pool their allergens and share only the diets that all of them suit', async () => {
  const file =
    'name,variation,price,allergens,vegan\nLatte,Oat,4,gluten,yes\nLatte,Dairy,4,milk,no';
  expect((await previewOf(file)).dishes).toMatchObject([
    { allergens: ['gluten', 'milk'], dietTags: [] },
  ]);
  const partly = await previewOf(
    'name,variation,price,allergens\nLatte,Oat,4,gluten\nLatte,Dairy,4,',
  );
  expect(partly.dishes).toMatchObject([{ allergens: null }]);
});

test.each(['(0.50)', '0.50-'])(
  'an exported choice priced %s never becomes a surcharge',
  async (price) => {
    const report = await previewOf(
      `tableside_row,name,price\ndish,Stew,9\ngroup,Side,\nchoice,No rice,${price}`,
    );
    expect(report.dishes).toEqual([]);
    expect(problemLines(report)).toMatch(/4 skipped: .*minus in front/);
  },
);
