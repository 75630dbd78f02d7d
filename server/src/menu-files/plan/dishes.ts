import { DishInput, type Dish } from '@tableside/core/api';
import { DIET_TAGS } from '@tableside/core/diet';
import { assertValidDish, blankDish, patchedDish } from '../../menu/dish-rules';
import { RowError } from '../problems';
import type { StoredMenu } from '../stored-menu';
import type { DishMatch } from './match-dishes';
import { planOptions } from './options';
import { mergeNames, mergeTexts } from './pair-up';
import type { SlotPlan } from './slots';

/** The stored list if it has the same members, so that a mere reordering is no change. */
const sameOr = <T>(stored: T[] | null, given: T[]): T[] =>
  stored?.length === given.length &&
  given.every((each) => stored.includes(each))
    ? stored
    : given;

const givenOr = <T>(given: T | undefined, stored: T): T =>
  given === undefined ? stored : given;

/** The dish as it will be, held to the rules of a typed one. `menu` has the planned categories and slots. */
export function planDish(
  { draft, stored, categoryId, ambiguous }: DishMatch,
  menu: StoredMenu,
  slots: SlotPlan,
  nextSort: (categoryId: string) => number,
): Dish {
  if (!categoryId) throw new RowError('Its category cannot be imported.');
  if (ambiguous)
    throw new RowError(
      'Several dishes on the menu have this name. Add a category column to say which is meant.',
    );
  const { defaultLang } = menu.restaurant;
  const { facts } = draft;
  const before = stored ?? blankDish(categoryId, 0);
  const input = DishInput.parse({
    categoryId,
    sort:
      stored?.categoryId === categoryId ? stored.sort : nextSort(categoryId),
    names: mergeNames(before.names, draft.names, defaultLang),
    descriptions: mergeTexts(before.descriptions, facts.descriptions),
    ingredients: mergeTexts(before.ingredients, facts.ingredients),
    available: facts.available ?? before.available,
    allergens: facts.allergens
      ? sameOr(before.allergens, facts.allergens)
      : givenOr(facts.allergens, before.allergens),
    dietTags: sameOr(
      before.dietTags,
      DIET_TAGS.filter(
        (tag) => facts.diet?.[tag] ?? before.dietTags.includes(tag),
      ),
    ),
    timeSlotIds: sameOr(
      before.timeSlotIds,
      facts.slotLabels?.map(slots.idOf) ?? before.timeSlotIds,
    ),
    avgCookMin: givenOr(facts.avgCookMin, before.avgCookMin),
    servings: givenOr(facts.servings, before.servings),
    weightG: givenOr(facts.weightG, before.weightG),
    ...planOptions(draft, stored, defaultLang),
  });
  const dish = patchedDish(before, input);
  assertValidDish(dish, menu);
  return dish;
}
