import { isDeepStrictEqual } from 'node:util';
import type { Dish, DishPatch, OptionGroup } from '@tableside/core/api';
import { dishProblems } from '@tableside/core/dish-problems';
import { newId } from '../db/columns';
import { notFound } from '../http/api-error';
import type { Outline } from './catalog';
import { assertNoProblem } from './edit-rules';

export function blankDish(categoryId: string, sort: number): Dish {
  return {
    id: newId(),
    categoryId,
    sort,
    names: {},
    descriptions: {},
    ingredients: {},
    priceMinor: 0,
    photoUrl: null,
    avgCookMin: null,
    servings: null,
    weightG: null,
    dietTags: [],
    allergens: null,
    timeSlotIds: [],
    available: true,
    stockLinks: [],
    optionGroups: [],
    ratingAvg: 0,
    ratingCount: 0,
    rev: 0,
  };
}

/** A group or choice keeps its id only if the dish already had it, so that a copy never shares ids with its source. */
function replaceGroups(
  dish: Dish,
  groups: NonNullable<DishPatch['optionGroups']>,
): OptionGroup[] {
  const oldGroupIds = new Set(dish.optionGroups.map((group) => group.id));
  const oldChoices = new Map(
    dish.optionGroups
      .flatMap((group) => group.choices)
      .map((choice) => [choice.id, choice]),
  );
  return groups.map(({ id, choices, ...group }) => ({
    ...group,
    id: id && oldGroupIds.delete(id) ? id : newId(),
    dishId: dish.id,
    choices: choices.map(({ id = '', ...given }) => {
      const before = oldChoices.get(id) ?? {
        id: newId(),
        priceDeltaMinor: 0,
        available: true,
        isDefault: false,
        allergens: null,
      };
      oldChoices.delete(id);
      return { ...before, ...given };
    }),
  }));
}

/** The dish with the given fields replaced; the rest stay as they were. */
export function patchedDish(
  dish: Dish,
  { optionGroups, seenRev: _, ...fields }: DishPatch,
): Dish {
  const next = { ...dish, ...fields, rev: dish.rev + 1 };
  return {
    ...next,
    photoUrl: next.photoUrl || null,
    avgCookMin: next.avgCookMin || null,
    servings: next.servings || null,
    weightG: next.weightG || null,
    optionGroups: optionGroups
      ? replaceGroups(dish, optionGroups)
      : dish.optionGroups,
  };
}

/** A dish of its own, with new ids and no ratings. */
export function copiedDish(dish: Dish, categoryId: string): Dish {
  const { id, ratingAvg, ratingCount, rev } = blankDish(categoryId, dish.sort);
  const copy = { ...dish, id, categoryId, ratingAvg, ratingCount, rev };
  return patchedDish(
    { ...copy, optionGroups: [] },
    { optionGroups: dish.optionGroups },
  );
}

export function differOnlyInAvailability(
  before: OptionGroup[],
  after: OptionGroup[],
): boolean {
  const allAvailable = (groups: OptionGroup[]) =>
    groups.map((group) => ({
      ...group,
      choices: group.choices.map((choice) => ({ ...choice, available: true })),
    }));
  return isDeepStrictEqual(allAvailable(before), allAvailable(after));
}

/** The rules that need the rest of the restaurant's menu. */
export function assertValidDish(dish: Dish, catalog: Outline): void {
  if (!catalog.categories.some(({ id }) => id === dish.categoryId))
    throw notFound('category');
  if (
    !dish.timeSlotIds.every((slotId) =>
      catalog.timeSlots.some(({ id }) => id === slotId),
    )
  )
    throw notFound('time slot');
  if (!dish.stockLinks.every((link) => catalog.stock.has(link.stockItemId)))
    throw notFound('stock item');
  assertNoProblem(dishProblems(dish, catalog.restaurant.defaultLang));
}
