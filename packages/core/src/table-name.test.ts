import { expect, test } from 'vitest';
import { tableName } from './table-name';

test.each([
  ['7', 'Table 7'],
  ['T-12', 'Table T-12'],
  ['Table 7', 'Table 7'],
  ['Terrace 2', 'Terrace 2'],
  ['テラス', 'テラス'],
])('the label %s reads %s', (label, name) => {
  expect(tableName(label)).toBe(name);
});
