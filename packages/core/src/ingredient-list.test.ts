import { expect, test } from 'vitest';
import { ingredientsText, parseIngredients } from './ingredient-list';

test.each([
  ['rice, egg; leek,', ['rice', 'egg', 'leek']],
  [
    'pesto (basil, pine nuts), 3,5% milk',
    ['pesto (basil, pine nuts)', '3,5% milk'],
  ],
  [
    '- rice\r\n• egg, beaten\n\n2. leek\n7UP',
    ['rice', 'egg, beaten', 'leek', '7UP'],
  ],
  ['أرز، بيض', ['أرز', 'بيض']],
  ['米、卵', ['米', '卵']],
  ['  ', []],
])('pasted ingredients %j', (pasted, list) => {
  expect(parseIngredients(pasted)).toEqual(list);
});

test('a list reads back as it was written, commas included', () => {
  for (const list of [[], ['rice'], ['egg, beaten'], ['egg, beaten', 'rice']])
    expect(parseIngredients(ingredientsText(list))).toEqual(list);
});
