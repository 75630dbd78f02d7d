import { checkChoices, unitPrice, type Customisable } from './options';

export const EXCLUSION_REASONS = [
  'unavailable',
  'outOfSlot',
  'outOfStock',
  'choiceUnavailable',
  'choicesInvalid',
  'priceChanged',
] as const;
export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

interface SeenLine {
  choiceIds: readonly string[];
  unitPriceMinor?: number;
}

/** Why a listed dish can no longer be served with the choices and at the price that the guest saw. */
export function lineMismatch(
  dish: Customisable,
  line: SeenLine,
): ExclusionReason | null {
  const problem = checkChoices(dish, line.choiceIds);
  if (problem)
    return problem.kind === 'unavailable'
      ? 'choiceUnavailable'
      : 'choicesInvalid';
  const seen = line.unitPriceMinor;
  return seen === undefined || seen === unitPrice(dish, line.choiceIds)
    ? null
    : 'priceChanged';
}
