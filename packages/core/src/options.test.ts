import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canBeMet, checkChoices, lowestUnitPrice, unitPrice } from './options';
import { lineMismatch } from './order-line';

const SEEDED = { seed: 20270106, numRuns: 150 };

const group = fc
  .array(
    fc.record({
      priceDeltaMinor: fc.integer({ min: -300, max: 500 }),
      available: fc.boolean(),
    }),
    { minLength: 1, maxLength: 3 },
  )
  .chain((choices) =>
    fc
      .tuple(fc.nat(choices.length), fc.nat(choices.length))
      .map(([a, b]) => ({ choices, min: Math.min(a, b), max: Math.max(a, b) })),
  );

const dishes = fc
  .record({
    priceMinor: fc.nat(5000),
    groups: fc.array(group, { maxLength: 2 }),
  })
  .map(({ priceMinor, groups }) => ({
    priceMinor,
    optionGroups: groups.map((each, g) => ({
      ...each,
      id: `g${g}`,
      choices: each.choices.map((choice, c) => ({
        ...choice,
        id: `g${g}c${c}`,
      })),
    })),
  }));

const choicesOf = (dish) => dish.optionGroups.flatMap((each) => each.choices);
const everySelection = (dish) =>
  choicesOf(dish).reduce(
    (all, choice) => all.flatMap((some) => [some, [...some, choice]]),
    [[]],
  );
const idsOf = (selection) => selection.map((choice) => choice.id);
const withinBounds = (dish, selection) =>
  dish.optionGroups.every(({ id, min, max }) => {
    const count = selection.filter((choice) => choice.id.startsWith(id)).length;
    return min <= count && count <= max;
  });
const priceOf = (dish, selection) =>
  selection.reduce(
    (sum, choice) => sum + choice.priceDeltaMinor,
    dish.priceMinor,
  );

test('a selection passes exactly when it is in stock and within every group’s bounds', () => {
  fc.assert(
    fc.property(dishes, (dish) => {
      for (const selection of everySelection(dish)) {
        const valid =
          withinBounds(dish, selection) &&
          selection.every((choice) => choice.available);
        expect(checkChoices(dish, idsOf(selection)) === null).toBe(valid);
        expect(
          checkChoices(dish, [...idsOf(selection), 'foreign']),
        ).not.toBeNull();
        if (selection.length > 0)
          expect(
            checkChoices(dish, [...idsOf(selection), selection[0].id]),
          ).not.toBeNull();
      }
    }),
    SEEDED,
  );
});

test('every group can be met exactly when some selection passes', () => {
  fc.assert(
    fc.property(dishes, (dish) => {
      const orderable = everySelection(dish).some(
        (selection) => checkChoices(dish, idsOf(selection)) === null,
      );
      expect(dish.optionGroups.every(canBeMet)).toBe(orderable);
    }),
    SEEDED,
  );
});

test('the price is the base plus the deltas, and the lowest is that of the cheapest selection', () => {
  fc.assert(
    fc.property(dishes, (dish) => {
      const selections = everySelection(dish).filter((selection) =>
        withinBounds(dish, selection),
      );
      for (const selection of selections)
        expect(unitPrice(dish, idsOf(selection).reverse())).toBe(
          priceOf(dish, selection),
        );
      expect(lowestUnitPrice(dish)).toBe(
        Math.min(...selections.map((selection) => priceOf(dish, selection))),
      );
    }),
    SEEDED,
  );
});

test('a line is held to the price that the guest saw', () => {
  const dish = { priceMinor: 500, optionGroups: [] };
  expect(lineMismatch(dish, { choiceIds: [], unitPriceMinor: 500 })).toBeNull();
  expect(lineMismatch(dish, { choiceIds: [], unitPriceMinor: 501 })).toBe(
    'priceChanged',
  );
});
