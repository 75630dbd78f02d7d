export interface Choice {
  id: string;
  priceDeltaMinor: number;
  /** Absent on the guest menu, which lists only the choices that can be had. */
  available?: boolean;
}

export interface ChoiceGroup<C extends Choice = Choice> {
  id: string;
  min: number;
  max: number;
  choices: readonly C[];
}

export interface Customisable<C extends Choice = Choice> {
  priceMinor: number;
  optionGroups: readonly ChoiceGroup<C>[];
}

export type ChoiceProblem =
  | { kind: 'unavailable' | 'repeated' }
  | { kind: 'tooFew' | 'tooMany'; groupId: string };

const canBeHad = (choice: Choice): boolean => choice.available !== false;

/** The chosen choices that the dish offers, in the dish's own order. */
export function chosenOf<C extends Choice>(
  dish: Customisable<C>,
  choiceIds: readonly string[],
): C[] {
  return dish.optionGroups.flatMap((group) =>
    group.choices.filter((choice) => choiceIds.includes(choice.id)),
  );
}

/** The first thing wrong with a selection, or null when the dish can be ordered that way. */
export function checkChoices(
  dish: Customisable,
  choiceIds: readonly string[],
): ChoiceProblem | null {
  if (new Set(choiceIds).size < choiceIds.length) return { kind: 'repeated' };
  if (chosenOf(dish, choiceIds).filter(canBeHad).length < choiceIds.length)
    return { kind: 'unavailable' };
  for (const group of dish.optionGroups) {
    const count = group.choices.filter((choice) =>
      choiceIds.includes(choice.id),
    ).length;
    if (count < group.min) return { kind: 'tooFew', groupId: group.id };
    if (count > group.max) return { kind: 'tooMany', groupId: group.id };
  }
  return null;
}

export function unitPrice(
  dish: Customisable,
  choiceIds: readonly string[],
): number {
  return chosenOf(dish, choiceIds).reduce(
    (sum, choice) => sum + choice.priceDeltaMinor,
    dish.priceMinor,
  );
}

export function canBeMet(group: ChoiceGroup): boolean {
  return group.choices.filter(canBeHad).length >= group.min;
}

/** The price of the cheapest valid selection, counting sold-out choices since they can come back. */
export function lowestUnitPrice(dish: {
  priceMinor: number;
  optionGroups: readonly {
    min: number;
    max: number;
    choices: readonly { priceDeltaMinor: number }[];
  }[];
}): number {
  return dish.optionGroups
    .flatMap(({ min, max, choices }) =>
      choices
        .map((choice) => choice.priceDeltaMinor)
        .sort((a, b) => a - b)
        .filter((delta, rank) => rank < min || (rank < max && delta < 0)),
    )
    .reduce((sum, delta) => sum + delta, dish.priceMinor);
}
