import type { MenuDish, MenuGroup } from '@tableside/core/api';
import { ALLERGENS } from '@tableside/core/diet';
import { chosenOf } from '@tableside/core/options';

export function defaultChoiceIds({ optionGroups }: MenuDish): string[] {
  return optionGroups
    .flatMap(({ choices }) => choices)
    .filter((choice) => choice.isDefault)
    .map((choice) => choice.id);
}

export const isOneOf = ({ min, max }: MenuGroup): boolean =>
  min === 1 && max === 1;

export const countIn = (group: MenuGroup, choiceIds: readonly string[]) =>
  group.choices.filter(({ id }) => choiceIds.includes(id)).length;

/** The selection after a tap on a choice. Where a group takes one, the new choice replaces the old. */
export function afterTap(
  choiceIds: readonly string[],
  group: MenuGroup,
  tapped: string,
): string[] {
  if (choiceIds.includes(tapped) && !isOneOf(group))
    return choiceIds.filter((id) => id !== tapped);
  const replaced = group.max === 1 ? group.choices.map(({ id }) => id) : [];
  return [...choiceIds.filter((id) => !replaced.includes(id)), tapped];
}

/** What the dish holds with these choices, and which of the choices declare nothing. */
export function allergensWith(dish: MenuDish, choiceIds: readonly string[]) {
  const chosen = chosenOf(dish, choiceIds);
  const declared = [dish, ...chosen].flatMap((part) => part.allergens ?? []);
  return {
    allergens: ALLERGENS.filter((name) => declared.includes(name)),
    undeclaredChoices: chosen.filter((choice) => choice.allergens === null),
  };
}
