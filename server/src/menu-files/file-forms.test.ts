import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import {
  fixture,
  outline,
  previewOf,
  problemLines,
  workbook,
} from './test-files';

const bistro = fixture('bistro.csv');
const rows = Papa.parse<string[]>(bistro.trim()).data;
const withDecimalCommas = rows.map((row) =>
  row.map((cell) => cell.replace(/^(\d+)\.(\d\d)$/, '$1,$2 €')),
);

test('a tidy file gives every field', async () => {
  const report = await previewOf(bistro);
  expect(outline(report)).toEqual([
    'Starters/Onion soup 650',
    'Starters/Padrón peppers 590',
    'Mains/Steak frites 1800',
    'Mains/Whole lamb for twenty 125050',
    'Desserts/Crème brûlée 750',
  ]);
  expect(report.dishes).toMatchObject([
    {
      translations: ['Sopa de cebolla'],
      description: 'Slow-cooked onions, toast and gruyère',
      allergens: ['gluten', 'milk'],
      dietTags: ['vegetarian'],
    },
    { allergens: [], dietTags: ['vegan', 'spicy'] },
    { available: true },
    { allergens: null, available: false },
    { allergens: ['eggs', 'milk'] },
  ]);
});

test.each<[string, string | Buffer | Promise<Buffer>]>([
  [
    'semicolons and decimal commas',
    Papa.unparse(withDecimalCommas, { delimiter: ';' }),
  ],
  ['quoted decimal commas', Papa.unparse(withDecimalCommas, { quotes: true })],
  ['bars', Papa.unparse(rows, { delimiter: '|' })],
  ['old Mac line ends', bistro.replaceAll('\n', '\r')],
  [
    'a title, a separator hint and blank rows',
    `sep=;\nSpring menu, 2027\n\n${Papa.unparse(rows, { delimiter: ';', newline: '\n;;\n' })}`,
  ],
  [
    'decomposed accents and no-break spaces',
    bistro.normalize('NFD').replaceAll(' ', '\u00a0'),
  ],
  [
    'Excel’s Unicode text',
    iconv.encode(Papa.unparse(rows, { delimiter: '\t' }), 'utf16le', {
      addBOM: true,
    }),
  ],
  [
    'Windows-1252',
    iconv.encode(
      Papa.unparse(withDecimalCommas, { delimiter: ';' }),
      'windows-1252',
    ),
  ],
  [
    'a workbook with numbers, away from the corner',
    workbook({
      Menu: [
        ['Spring menu'],
        [],
        ...rows.map((row) => [
          null,
          ...row.map((cell) => Number(cell) || cell),
        ]),
      ],
    }),
  ],
])('the same menu comes from %s', async (_, file) => {
  expect((await previewOf(await file)).dishes).toEqual(
    (await previewOf(bistro)).dishes,
  );
});

test.each([
  ['cp932', '商品名,価格\nきつねうどん,680'],
  ['windows-1251', 'Название;Цена\nБорщ;350\nПельмени;420'],
  ['windows-1256', 'name,name_en,price\nشاي بالنعناع,Mint tea,30'],
  [
    'windows-1250',
    'name,price\nŻurek śląski,18\nGołąbki w sosie pomidorowym,24',
  ],
])('%s is read, and the guess is reported', async (encoding, text) => {
  const report = await previewOf(iconv.encode(text, encoding));
  expect(report.dishes).toEqual((await previewOf(text)).dishes);
  expect(problemLines(report).toLowerCase()).toContain(
    `is read as ${encoding}`,
  );
});

test('an accent far down a long UTF-8 file is read as one', async () => {
  const { dishes, encoding } = await previewOf(
    `name,price,notes\nTea,2,${'plain '.repeat(50_000)}\nCafé,3`,
  );
  expect([dishes[1]?.name, encoding]).toEqual(['Café', null]);
});

test('the admin can overrule the encoding', async () => {
  const file = iconv.encode('name;price\nŘízek;189', 'windows-1250');
  expect(outline(await previewOf(file, { encoding: 'windows-1250' }))).toEqual([
    'Other/Řízek 18900',
  ]);
});

test('text that was damaged before it reached us is reported', async () => {
  const report = await previewOf(
    '\ufeffname,price\nCrÃ¨me,5\n??? ??,6\nCaf\ufffd,7\nÇáÞåæÉ,9\nHungry???,8',
  );
  expect(outline(report)).toEqual(['Other/Hungry??? 800']);
  expect(problemLines(report).match(/skipped: .*is unreadable/g)).toHaveLength(
    4,
  );
});

test.each([
  ['an empty file', '', /is empty/],
  [
    'an open quotation',
    'name,price\nTea,2\n"Big soup,3\nStew,4',
    /Row 3 has a quotation mark/,
  ],
  [
    'an .xls file',
    Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
    /\.xls,.*save it as \.xlsx/,
  ],
  [
    'an .ods file',
    zipSync({ 'content.xml': Buffer.from('<office:document-content/>') }),
    /\.ods,.*save it as \.xlsx/,
  ],
  ['a PDF', '%PDF-1.7', /PDF/],
  ['a cut-off workbook', 'PK\x03\x04 and no more', /damaged/],
  ['too many rows', 'Tea,2\n'.repeat(60_001), /more than 60,000 rows/],
  ['too many columns', 'Tea,'.repeat(301), /more than 300 columns/],
])('%s is refused with its cause', async (_, file, cause) => {
  await expect(previewOf(file)).rejects.toThrow(cause);
});

test('a workbook’s numbers are not reread as typed text, and a price turned into a date is reported', async () => {
  const report = await previewOf(
    await workbook({
      Menu: [
        ['Name', 'Price'],
        ['Tea', 1.1 + 2.2],
        ['Soup', 1.234],
        ['Stew', new Date('2027-05-03')],
      ],
    }),
  );
  expect(outline(report)).toEqual(['Other/Tea 330']);
  expect(problemLines(report)).toMatch(
    /3 skipped: .*decimal places.*\n4 skipped: .*2027-05-03/,
  );
});

test('each sheet with prices is read by its own columns, as a category', async () => {
  const file = await workbook({
    Notes: [['Ask about', 'the terrace']],
    Soups: [
      ['Dish', 'Price'],
      ['Leek', 5],
      ['Pea', 'ask'],
    ],
    Wine: [
      ['Glass', 'Bottle', 'Name'],
      [4, 19, 'Rioja'],
    ],
  });
  const report = await previewOf(file);
  expect(outline(report)).toEqual([
    'Soups/Leek 500',
    'Wine/Rioja 400 [Size: Glass +0, Bottle +1500]',
  ]);
  expect(report.problems[0]).toMatchObject({
    sheet: 'Soups',
    row: 3,
    skipped: true,
  });
  expect(outline(await previewOf(file, { sheet: 'Soups' }))).toEqual([
    'Other/Leek 500',
  ]);
});
