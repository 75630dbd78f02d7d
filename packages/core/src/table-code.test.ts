import { expect, test } from 'vitest';
import { tableCodeIn } from './table-code';

test.each([
  [' acd 4 6k ', 'ACD46K'],
  ['ACD-46K', 'ACD46K'],
  ['https://elsewhere.example/t/acd46k?utm=card', 'ACD46K'],
  ['https://example.com/menu', null],
  ['ACD46', null],
])('%j holds the code %s', (text, code) => {
  expect(tableCodeIn(text)).toBe(code);
});
