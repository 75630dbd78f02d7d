import { distinct, type Restaurant } from '@tableside/core/api';
import { plainAmount } from '@tableside/core/money';
import type { Texts } from '@tableside/core/translation';
import { nameKey } from '@tableside/core/search-text';
import { type DishDraft, type DishFacts } from '../drafts';
import { quoted, type Problems } from '../problems';
import { gather, oneLine, type Gathered } from './gather';
import { sizeTitle } from './header';
import type { Prices } from './prices';
import type { Row } from './row';
import { PLAIN_SIZE, type Offer } from './row-prices';
import type { SectionRow } from './sections';

/** One variation's allergens say nothing of another's, so a dish declares them only if every row does. */
function pooled(
  a: DishFacts['allergens'],
  b: DishFacts['allergens'],
): DishFacts['allergens'] {
  if (a && b) return distinct([...a, ...b]);
  return a === b ? a : null;
}

/** Earlier rows win, except that allergens add up and a diet must hold for every row. */
function mergeFacts(all: DishFacts[]): DishFacts {
  return all.reduce((merged, later) => {
    const diet = { ...merged.diet };
    for (const tag of ['vegetarian', 'vegan', 'halal'] as const)
      if (later.diet?.[tag] === false) diet[tag] = false;
    return {
      ...merged,
      diet,
      descriptions: { ...later.descriptions, ...merged.descriptions },
      ingredients: { ...later.ingredients, ...merged.ingredients },
      allergens: pooled(merged.allergens, later.allergens),
    };
  });
}

interface KeptOffer extends Partial<Offer> {
  row: number;
  available: boolean | undefined;
}

/** Each size or variation once, with its repeats reported. A row with no price counts as one. */
function keptOffers(
  { first, readings }: Gathered,
  digits: number,
  problems: Problems,
): KeptOffer[] {
  const kept = new Map<string, KeptOffer>();
  for (const { row, offers, facts } of readings) {
    const notes = new Set<string>();
    for (const offer of offers.length > 0 ? offers : [undefined]) {
      const key = nameKey(offer?.label || PLAIN_SIZE);
      const earlier = kept.get(key);
      if (!earlier) {
        kept.set(key, {
          ...offer,
          row: row.place.row,
          available: facts.available,
        });
        continue;
      }
      const { priceMinor } = earlier;
      const prices =
        priceMinor === undefined || priceMinor === offer?.priceMinor
          ? ''
          : ` Their prices differ: ${plainAmount(priceMinor, digits)} is kept.`;
      notes.add(
        `${quoted(first.text('name') ?? '')} repeats row ${earlier.row} and is merged with it.${prices}`,
      );
    }
    for (const note of notes) problems.note(row.place, note);
  }
  return [...kept.values()];
}

/** The file's own title for a dish's variations, or "Size" in each of its languages. */
function variationsTitle(row: Row, defaultLang: string): Texts {
  const titles = distinct(
    row.columns('variationGroup').map((column) => row.textAt(column)),
  ).filter(Boolean);
  if (titles.length > 0) return { [row.lang]: titles.join(' / ') };
  const translations = Object.keys(row.texts('name')).map(
    (code) => [code, sizeTitle(code) ?? ''] as const,
  );
  return {
    ...Object.fromEntries(translations),
    [defaultLang]: sizeTitle(defaultLang) ?? 'Size',
  };
}

function toDraft(
  dish: Gathered,
  { defaultLang, currencyDigits }: Restaurant,
  problems: Problems,
): DishDraft {
  const { category, first, readings } = dish;
  const offers = keptOffers(dish, currencyDigits, problems);
  const facts = mergeFacts(readings.map((reading) => reading.facts));
  if (
    facts.allergens === null &&
    readings.every((reading) => reading.facts.allergens !== null)
  )
    problems.note(
      first.place,
      'Only some of this dish’s rows list allergens, so they are “not declared”.',
    );

  // A dish hidden whole keeps its choices on sale, so that one switch brings it back.
  const isHidden = offers.every(({ available }) => available === false);
  const choices = offers.flatMap(({ label, priceMinor, available }) =>
    priceMinor === undefined
      ? []
      : [
          {
            names: { [first.lang]: label || PLAIN_SIZE },
            priceMinor,
            available: isHidden ? undefined : available,
          },
        ],
  );
  return {
    place: first.place,
    category,
    names: oneLine(
      readings.reduce(
        (names, { row }) => ({ ...row.texts('name'), ...names }),
        first.texts('name'),
      ),
    ),
    facts: {
      ...facts,
      priceMinor: offers[0]?.priceMinor,
      available: facts.available === undefined ? undefined : !isHidden,
    },
    groups: [],
    variations: offers.some(({ label }) => label)
      ? { names: variationsTitle(first, defaultLang), choices }
      : undefined,
  };
}

/** The dishes of a file that has a row per dish, or per variation. */
export function readDishRows(
  sections: SectionRow[],
  prices: Prices,
  restaurant: Restaurant,
  problems: Problems,
): DishDraft[] {
  return gather(sections, prices, problems).map((dish) =>
    toDraft(dish, restaurant, problems),
  );
}
