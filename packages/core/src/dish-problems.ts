import { lowestUnitPrice } from './options';
import type { Texts } from './translation';

export interface Problem {
  /** The input's path, such as "optionGroups.0.names.en". */
  path: string;
  message: string;
}

interface Checked {
  names: Texts;
  priceMinor: number;
  optionGroups: readonly {
    names: Texts;
    min: number;
    max: number;
    choices: readonly { names: Texts; priceDeltaMinor: number }[];
  }[];
}

export function nameProblems(
  names: Texts,
  defaultLang: string,
  path = 'names',
): Problem[] {
  if (names[defaultLang]?.trim()) return [];
  const message = `A name in the default language (${defaultLang}) is required.`;
  return [{ path: `${path}.${defaultLang}`, message }];
}

/** What a dish's schema cannot see: rules across its fields, and those that need the default language. */
export function dishProblems(dish: Checked, defaultLang: string): Problem[] {
  const problems = [
    ...nameProblems(dish.names, defaultLang),
    ...dish.optionGroups.flatMap(({ names, choices }, g) => [
      ...nameProblems(names, defaultLang, `optionGroups.${g}.names`),
      ...choices.flatMap(({ names }, c) =>
        nameProblems(
          names,
          defaultLang,
          `optionGroups.${g}.choices.${c}.names`,
        ),
      ),
    ]),
  ];
  if (lowestUnitPrice(dish) < 0)
    problems.push({
      path: 'priceMinor',
      message:
        'With its cheapest options this dish would cost less than nothing.',
    });
  return problems;
}
