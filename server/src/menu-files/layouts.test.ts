import { expect, test } from 'vitest';
import { fixture, outline, previewOf, problemLines } from './test-files';

test('a Square export', async () => {
  const report = await previewOf(fixture('square.csv'));
  expect(outline(report)).toEqual([
    'SWEETS/Lemon tart 425',
    'SIDES/Dip 100 [Flavour: Garlic +0, Harissa +50]',
    'WRAPS/Halloumi wrap 900',
    'Other/Gift mug 1200',
  ]);
  expect(report.dishes.map(({ available }) => available)).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect(problemLines(report)).toBe(
    '7 noted: “Gift mug” repeats row 6 and is merged with it.',
  );
});

test('a Loyverse export', async () => {
  const report = await previewOf(fixture('loyverse.csv'), {
    currency: 'COP',
    lang: 'es',
  });
  expect(outline(report)).toEqual([
    'Comidas/Arepa rellena 600000 [Tamaño: Mediana +300000, Pequeña +0, Grande +600000]',
    'Bebidas/Tinto 250000',
  ]);
  expect(report.problems).toEqual([]);
});

test('heading rows, a header per section, and Half and Full prices', async () => {
  expect(outline(await previewOf(fixture('hand-kept.csv')))).toEqual([
    'Curries/Dal tadka 12000 [Size: Half +0, Full +8000]',
    'Curries/Paneer masala 16000 [Size: Half +0, Full +12000]',
    'Breads/Naan 4000',
    'Breads/Roti 2500',
  ]);
});

test.each([
  [
    'headings under one header',
    'Item,Price\nSoups,\nLeek,5\nCakes,\nPlum,4',
    ['Soups/Leek 500', 'Cakes/Plum 400'],
  ],
  [
    'titles inside the headers, and sizes in one section',
    'SOUPS,Price,\nLeek,5,\nPIZZA,Small (8"),Large (12")\nPlain,7,9',
    [
      'SOUPS/Leek 500',
      'PIZZA/Plain 700 [Size: Small (8") +0, Large (12") +200]',
    ],
  ],
  [
    'remarks between headings and their headers',
    'Our menu\n\nSoups\nWith bread\nItem,Price\nLeek,5\n\nCakes\nBaked daily\n\nItem,Price\nPlum,4',
    ['Soups/Leek 500', 'Cakes/Plum 400'],
  ],
  [
    'remarks beneath headings, under one header',
    'Item,Price\nSoups\nWith bread\nLeek,5\n\nCakes\nBaked daily\nPlum,4',
    ['Soups/Leek 500', 'Cakes/Plum 400'],
  ],
  [
    'the file’s title, or a dish with no price, just above a heading',
    'Our menu\nSoups\nItem,Price\nLeek,5\nPea\nCakes\nItem,Price\nPlum,4',
    ['Soups/Leek 500', 'Cakes/Plum 400'],
  ],
  [
    'a dash for no category',
    'Category,Name,Price\n-,Water,1',
    ['Other/Water 100'],
  ],
  [
    'merged category cells',
    'Category,Name,Price\nSoups,Leek,5\n,Pea,6\nCakes,Plum,4\n,Fig,3',
    ['Soups/Leek 500', 'Soups/Pea 600', 'Cakes/Plum 400', 'Cakes/Fig 300'],
  ],
  [
    'a row with no category',
    'Category,Name,Price\nSoups,Leek,5\n,Water,1',
    ['Soups/Leek 500', 'Other/Water 100'],
  ],
  [
    'one name in two categories',
    'Section,Item,Price\nJuices,Mango,4\nShakes,Mango,5',
    ['Juices/Mango 400', 'Shakes/Mango 500'],
  ],
  [
    'no header',
    'Leek soup;5,50\nPlum cake;4,00\n',
    ['Other/Leek soup 550', 'Other/Plum cake 400'],
  ],
  [
    'a cost beside the price',
    'Name,Cost,Purchase price,Price (EUR)\nLeek,1,2,5',
    ['Other/Leek 500'],
  ],
  [
    'prices in cents',
    'id,name,category_id,priceCents\n1,Leek,7,550',
    ['Other/Leek 550'],
  ],
  [
    'names that differ by an accent',
    'Tên món,Giá\nBò,5\nBơ,4',
    ['Other/Bò 500', 'Other/Bơ 400'],
  ],
])('%s', async (_, file, dishes) => {
  expect(outline(await previewOf(file))).toEqual(dishes);
});

test.each([
  [
    'name,price\nTea,2\nCola,39/49',
    /3 skipped: Cola: The price “39\/49” .*ambiguous/,
  ],
  ['name,price\nTea,2\nCola,\nSoda,ask', /3 skipped: Cola: There is no price/],
  ['name,price\nTea,2\nCola,from 3', /3 skipped: .*says more than an amount/],
  ['name,price\nTea,2\nCola,3+', /3 skipped: .*says more than an amount/],
  ['name,price\nTea,2\nCola,300円〜', /3 skipped: .*says more than an amount/],
  ['name,price\nCola,n/a\nTea,2', /2 skipped: Cola: There is no price/],
  ['name,price\nTea,2\nCola,-3', /3 skipped: .*cannot be negative/],
  ['name,price\nTea,2\nCola,7,50', /3 skipped: .*do not line up/],
  [
    'name,price,description\nTea,2,Hot\nCola,7,50',
    /3 skipped: .*do not line up/,
  ],
  ['name,price\nTea,2\nCola,1.250', /3 skipped: .*thousands or decimals/],
  ['name,price\nTea,2\n,3', /3 skipped: There is no dish name/],
  ['name,price\nTea,2\nTotal,2', /3 skipped: .*a sum/],
  [
    `name,price\nTea,2\n${'x'.repeat(121)},3`,
    /3 skipped: .*Name: Use at most 120/,
  ],
  [
    'name,price,time slots\nTea,2,\nEggs,3,Breakfast',
    /3 skipped: .*no time slot “Breakfast”/,
  ],
  [
    'name,price\nTea,2\nPrice,Name\n3,Cola',
    /4 skipped: .*orders its columns differently/,
  ],
  [
    'name,price,vegan,spicy\nTea,2,yes,no\nName,Price,Spicy,Vegan\nWings,3,yes,no',
    /4 skipped: .*orders its columns differently/,
  ],
  [
    'name,price\nDrinks\nServed hot\nTea,2',
    /2 noted: Several titles .*“Drinks” is read as its category/,
  ],
  ['name,price\nTea,2\n tea ,3', /3 noted: .*repeats row 2.* 2\.00 is kept/],
  ['name,price\nTea,$2', /2 noted: .*read as 2\.00 EUR.*Nothing is converted/],
  [
    'name,price,price_with_tax\nTea,2,2.2',
    /1 noted: Prices are taken from “price”, not from “price_with_tax”/,
  ],
])('%j gives one dish and says why', async (file, problem) => {
  const report = await previewOf(file);
  expect(report.dishes).toMatchObject([{ name: 'Tea', priceMinor: 200 }]);
  expect(problemLines(report)).toMatch(problem);
});

test.each([
  'Category,Name,Price\nSoups,Leek,5\n,Pea,6\nCakes,Plum,4',
  'Soups\nName,Price\nPea,6\n\nCakes\nPlum,4',
])(
  'in %j a dish may belong to the category above, and is reported',
  async (file) => {
    expect(problemLines(await previewOf(file))).toMatch(
      /3 noted: No category is given for “Pea”/,
    );
  },
);

test('the admin’s columns overrule the headers', async () => {
  const file = 'name,price,price_with_tax,Kurz,Lang\nTea,2,2.2,3,4';
  expect(
    outline(await previewOf(file, { columns: '{"price_with_tax":"price"}' })),
  ).toEqual(['Other/Tea 220']);
  expect(
    outline(
      await previewOf(file, {
        columns:
          '{"price":"ignore","price_with_tax":"ignore","Kurz":"size","Lang":"size"}',
      }),
    ),
  ).toEqual(['Other/Tea 300 [Size: Kurz +0, Lang +100]']);
  await expect(
    previewOf(file, { columns: '{"cost":"price"}' }),
  ).rejects.toThrow(/no column “cost”/);
});

test('language columns are recognised, and a missing default name borrows another', async () => {
  const report = await previewOf(
    'name,Name (English),name_zh,name_id,price\nうどん,Udon,乌冬面,17,600\nそば,,,18,650',
    { currency: 'JPY' },
  );
  expect(report.columns.map(({ use }) => use)).toEqual([
    'name:ja',
    'name:en',
    'name:zh',
    'ignore',
    'price',
  ]);
  expect(outline(report)).toEqual(['Other/Udon 600', 'Other/そば 650']);
  expect(problemLines(report)).toMatch(/3 noted: With no name in English/);
});
