import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeEdits } from './merge-edits';

const choice = (id: string, name = id, available = true) => ({
  id,
  name,
  available,
});
const base = {
  price: 500,
  names: { en: 'Tea', es: '' },
  choices: [choice('milk'), choice('lemon')],
};
type Version = typeof base;

const merge = (
  mine: Partial<Version>,
  theirs: Partial<Version>,
  winner: 'mine' | 'theirs' = 'mine',
) =>
  mergeEdits(
    { base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } },
    winner,
  );

test('changes to different fields, languages and parts of a choice are all kept', () => {
  expect(
    merge(
      {
        price: 550,
        names: { en: 'Black tea', es: '' },
        choices: [choice('lemon'), choice('milk', 'Oat milk')],
      },
      {
        names: { en: 'Tea', es: 'Té' },
        choices: [
          choice('milk', 'milk', false),
          choice('lemon'),
          choice('honey'),
        ],
      },
    ),
  ).toEqual({
    clashes: [],
    merged: {
      price: 550,
      names: { en: 'Black tea', es: 'Té' },
      choices: [
        choice('lemon'),
        choice('milk', 'Oat milk', false),
        choice('honey'),
      ],
    },
  });
});

test('two values for one field clash, and the winner decides only that field', () => {
  const [mine, theirs] = [{ price: 550, choices: [] }, { price: 600 }];
  expect(merge(mine, theirs).clashes).toEqual([
    { path: ['price'], mine: 550, theirs: 600 },
  ]);
  expect(merge(mine, theirs, 'theirs').merged).toMatchObject({
    price: 600,
    choices: [],
  });
});

test('removing a choice that the other has edited is a clash', () => {
  const { clashes } = merge(
    { choices: [choice('lemon')] },
    { choices: [choice('milk', 'Cream'), choice('lemon')] },
  );
  expect(clashes.map(({ path }) => path)).toEqual([['choices', 'milk']]);
});

test('saving again after a lost answer does not add a choice twice', () => {
  const adding = (...ids: string[]) => ({
    choices: [...base.choices, ...ids.map((id) => choice(id, 'Honey'))],
  });
  const { merged } = merge(
    { choices: [...adding('draft').choices, choice('mint')] },
    adding('stored'),
  );
  expect(merged.choices.map(({ id }) => id)).toEqual([
    'milk',
    'lemon',
    'stored',
    'mint',
  ]);
});

test('an edit that meets no other comes through whole, from either side', () => {
  const edits = fc.record({
    price: fc.nat(),
    choices: fc
      .shuffledSubarray(['milk', 'lemon', 'honey', 'mint'])
      .map((ids) => ids.map((id) => choice(id))),
  });
  fc.assert(
    fc.property(edits, (edit) => {
      const expected = { merged: { ...base, ...edit }, clashes: [] };
      expect(merge(edit, {})).toEqual(expected);
      expect(merge({}, edit)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
