import { isDeepStrictEqual } from 'node:util';
import type { Dish, ImportedDish } from '@tableside/core/api';
import { moneyFormat } from '@tableside/core/money';
import type { Texts } from '@tableside/core/translation';
import type { StoredMenu } from '../stored-menu';

const allergenText = ({ allergens }: Dish): string =>
  allergens ? allergens.join(', ') || 'none' : 'not declared';

/** Describes planned dishes for the admin. `menu` has the planned categories and slots. */
export function previewer({ restaurant, categories, timeSlots }: StoredMenu) {
  const money = moneyFormat(restaurant, 'en');
  const own = (texts: Texts = {}) => texts[restaurant.defaultLang] ?? '';
  const categoryNames = new Map(
    categories.map(({ id, names }) => [id, own(names)]),
  );
  const slotText = ({ timeSlotIds }: Dish) =>
    timeSlots
      .filter(({ id }) => timeSlotIds.includes(id))
      .map(({ name }) => name)
      .join(', ') || 'all day';
  const translated = (dish: Dish) => [
    { ...dish.names, [restaurant.defaultLang]: '' },
    { ...dish.descriptions, [restaurant.defaultLang]: '' },
  ];

  /** Short values are shown before and after; of the rest only the fact. */
  const SPELLED_OUT: [string, (dish: Dish) => string | undefined][] = [
    ['Price', (dish) => money(dish.priceMinor)],
    ['Name', (dish) => own(dish.names)],
    ['Category', (dish) => categoryNames.get(dish.categoryId)],
    ['Available', (dish) => (dish.available ? 'yes' : 'no')],
    ['Allergens', allergenText],
    ['Diet', (dish) => dish.dietTags.join(', ') || 'none'],
    ['Served', slotText],
  ];
  const NAMED_ONLY: [string, (dish: Dish) => unknown][] = [
    ['Description changes', (dish) => own(dish.descriptions)],
    ['Translations change', translated],
    ['Ingredients change', (dish) => dish.ingredients],
    ['Options change', (dish) => dish.optionGroups],
    [
      'Cook time, servings or weight changes',
      (dish) => [dish.avgCookMin, dish.servings, dish.weightG],
    ],
  ];

  const changesBetween = (before: Dish, after: Dish): string[] => [
    ...SPELLED_OUT.filter(([, read]) => read(before) !== read(after)).map(
      ([label, read]) => `${label}: ${read(before)} → ${read(after)}`,
    ),
    ...NAMED_ONLY.filter(
      ([, read]) => !isDeepStrictEqual(read(before), read(after)),
    ).map(([label]) => label),
  ];

  return (
    dish: Dish,
    before: Dish | undefined,
    status: ImportedDish['status'],
  ): ImportedDish => ({
    status,
    category: categoryNames.get(dish.categoryId) ?? '',
    name: own(dish.names),
    translations: Object.values(dish.names).filter(
      (name) => name !== own(dish.names),
    ),
    description: own(dish.descriptions),
    priceMinor: dish.priceMinor,
    available: dish.available,
    dietTags: dish.dietTags,
    allergens: dish.allergens,
    optionGroups: dish.optionGroups.map(({ names, min, max, choices }) => ({
      name: own(names),
      pickOne: min === 1 && max === 1,
      choices: choices.map((choice) => ({
        name: own(choice.names),
        priceDeltaMinor: choice.priceDeltaMinor,
      })),
    })),
    changes: before && status === 'changed' ? changesBetween(before, dish) : [],
  });
}
