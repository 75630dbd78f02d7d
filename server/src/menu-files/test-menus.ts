import type { Dish } from '@tableside/core/api';
import { ALLERGENS, DIET_TAGS } from '@tableside/core/diet';
import fc from 'fast-check';
import { newId } from '../db/columns';
import { blankDish, patchedDish } from '../menu/dish-rules';
import type { StoredMenu } from './stored-menu';
import { emptyMenu } from './test-files';

/** Few enough pieces that names repeat, and each awkward for a spreadsheet. */
const PIECES = [
  'Soup',
  'soup',
  'Price',
  'none',
  '=1+1',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\n',
  '\t',
  ' ',
  '(',
  ')',
  '007',
  '1.250',
  'é',
  'شاي',
  '茶',
  '🍜',
  '<b>&amp;',
  '_x0041_',
  '#2',
];

const text = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 })
  .map((pieces) => pieces.join('').trim() || 'Soup');
const translated = <T>(value: fc.Arbitrary<T>, requiredKeys: 'en'[] = []) =>
  fc.record(
    { en: value, 'pt-BR': value, id: value, no: value },
    { requiredKeys, noNullPrototype: true },
  );
const names = translated(text, ['en']);
const few = <T>(item: fc.Arbitrary<T>, minLength = 0) =>
  fc.array(item, { minLength, maxLength: 3 });
const allergens = fc.option(fc.subarray([...ALLERGENS]));
const count = fc.option(fc.integer({ min: 1, max: 999 }));

const group = fc
  .record({
    names,
    min: fc.nat(1),
    choices: few(
      fc.record({
        names,
        priceDeltaMinor: fc.integer({ min: -100, max: 5000 }),
        available: fc.boolean(),
        isDefault: fc.boolean(),
        allergens,
      }),
      1,
    ),
  })
  .map((fields) => ({ ...fields, max: fields.choices.length }));

const dish = fc.record({
  names,
  descriptions: translated(text),
  ingredients: translated(few(text, 1)),
  priceMinor: fc.integer({ min: 900, max: 2_000_000 }),
  available: fc.boolean(),
  allergens,
  dietTags: fc.subarray([...DIET_TAGS]),
  avgCookMin: count,
  servings: count,
  weightG: count,
  optionGroups: few(group),
  slotIndexes: fc.subarray([0, 1, 2]),
});

const slot = fc.record({
  name: text,
  names: fc.record({ id: text }, { requiredKeys: [], noNullPrototype: true }),
  days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  start: fc.constantFrom('07:00', '22:30'),
  end: fc.constantFrom('02:00', '24:00'),
});

export const anyMenu: fc.Arbitrary<StoredMenu> = fc
  .record({
    currency: fc.constantFrom('EUR', 'JPY', 'KWD', 'IQD', 'COP'),
    slots: few(slot),
    categories: few(
      fc.record({ names, station: fc.option(text), dishes: few(dish) }),
    ),
    enabled: fc.boolean(),
  })
  .map(({ currency, slots, categories: sections, enabled }) => {
    const menu = emptyMenu(currency);
    const restaurantId = menu.restaurant.id;
    const timeSlots = slots.map((fields) => ({
      ...fields,
      id: newId(),
      restaurantId,
    }));
    const dishes = new Map<string, Dish>();
    const categories = sections.map(({ dishes: inputs, ...fields }, sort) => {
      const id = newId();
      inputs.forEach(({ slotIndexes, ...input }, position) => {
        const timeSlotIds = slotIndexes.flatMap(
          (index) => timeSlots[index]?.id ?? [],
        );
        const made = patchedDish(blankDish(id, position), {
          ...input,
          timeSlotIds,
        });
        dishes.set(made.id, made);
      });
      return { ...fields, id, restaurantId, sort };
    });
    const added = ['pt-BR', 'id', 'no'].map((code) => ({
      restaurantId,
      code,
      name: `Language ${code}`,
      enabled,
      uiTexts: {},
    }));
    return {
      ...menu,
      languages: [...menu.languages, ...added],
      timeSlots,
      categories,
      dishes,
    };
  });
