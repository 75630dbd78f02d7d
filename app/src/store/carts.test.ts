import { LIMITS } from '@tableside/core/limits';
import { expect, test } from 'vitest';
import { lineFor } from '../ordering/cart-lines';
import { menuDish } from '../testing/records';
import { withLine } from './carts';

const tea = (id: string, selection = {}) => lineFor(id, menuDish(), selection);

test('the same dish joins its line whatever the order of its choices', () => {
  const lines = [tea('a', { choiceIds: ['milk', 'honey'] })];
  expect(
    withLine(lines, tea('b', { choiceIds: ['honey', 'milk'], qty: 2 })),
  ).toMatchObject([{ id: 'a', qty: 3 }]);
});

test('another note or choice makes another line', () => {
  expect(withLine([tea('a')], tea('b', { note: 'no sugar' }))).toHaveLength(2);
  expect(withLine([tea('a')], tea('b', { choiceIds: ['milk'] }))).toHaveLength(
    2,
  );
});

test('an edit keeps its place, or joins a line that it now equals', () => {
  const lines = [tea('a', { note: 'hot' }), tea('b')];
  expect(
    withLine(lines, tea('a', { note: 'cold' }))?.map((line) => line.note),
  ).toEqual(['cold', '']);
  expect(withLine(lines, tea('a'))).toMatchObject([{ id: 'b', qty: 2 }]);
});

test('a cart stays within what one order can hold', () => {
  expect(withLine([tea('a', { qty: LIMITS.lineQty })], tea('b'))).toBeNull();
  const full = Array.from({ length: LIMITS.orderLines }, (_, n) =>
    tea(`${n}`, { note: `${n}` }),
  );
  expect(withLine(full, tea('more'))).toBeNull();
});
