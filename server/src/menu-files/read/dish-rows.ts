import { distinct, type Restaurant } from '@tableside/core/api';
import { plainAmount } from '@tableside/core/money';
import type { Texts } from '@tableside/core/translation';
import {
  firstName,
  nameKey,
  type CategoryDraft,
  type DishDraft,
  type DishFacts,
} from '../drafts';
import { quoted, RowError, type Place, type Problems } from '../problems';
import { readFacts } from './facts';
import { sizeTitle } from './header';
import type { Prices } from './prices';
import type { Row } from './row';
import { PLAIN_SIZE, readOffers, type Offer } from './row-prices';
import type { SectionRow } from './sections';

interface Reading {
  row: Row;
  facts: DishFacts;
  offers: Offer[];
}

/** The rows that make one dish: its variations, and any repeats. */
interface Gathered {
  category: CategoryDraft | undefined;
  first: Row;
  readings: Reading[];
}

const oneLine = (names: Texts): Texts =>
  Object.fromEntries(
    Object.entries(names).map(([lang, name]) => [
      lang,
      name.replace(/\s*\n\s*/g, ' '),
    ]),
  );

function gather(
  sections: SectionRow[],
  prices: Prices,
  problems: Problems,
): Gathered[] {
  const categories = new Map<string, CategoryDraft>();
  const dishes = new Map<string, Gathered>();
  let previous: Gathered | undefined;

  function dishOf({ row, category: names }: SectionRow): Gathered {
    if (!row.has('name')) {
      const continues = row.has('handle')
        ? nameKey(row.text('handle')) ===
          nameKey(previous?.first.text('handle'))
        : row.has('variation');
      if (previous && continues) return previous;
      previous = undefined;
      throw new RowError('There is no dish name.');
    }
    if (/^(sub|grand )?total:?$/i.test(row.text('name') ?? ''))
      throw new RowError('This is a sum, not a dish.');
    const categoryKey = nameKey(firstName(names));
    const category =
      categories.get(categoryKey) ??
      (categoryKey ? { place: row.place, names: {} } : undefined);
    if (category)
      categories.set(
        categoryKey,
        Object.assign(category, {
          names: { ...oneLine(names), ...category.names },
        }),
      );
    const key = `${categoryKey}\n${nameKey(row.text('name'))}`;
    previous = dishes.get(key) ?? { category, first: row, readings: [] };
    dishes.set(key, previous);
    return previous;
  }

  for (const section of sections) {
    const { row } = section;
    if (
      !row.has(
        'name',
        'price',
        'priceCents',
        'size',
        'description',
        'variation',
      )
    )
      continue;
    problems.attempt(row.place, row.text('name') ?? '', () => {
      const dish = dishOf(section);
      row.assertReadable();
      dish.first.assertReadable();
      dish.readings.push({
        row,
        offers: readOffers(section, prices),
        facts: readFacts(row, problems),
      });
    });
  }
  return [...dishes.values()].filter(({ readings }) => readings.length > 0);
}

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

function toDraft(
  { category, first, readings }: Gathered,
  restaurant: Restaurant,
  problems: Problems,
): DishDraft {
  const { defaultLang, currencyDigits } = restaurant;
  const kept = new Map<
    string,
    { place: Place; offer?: Offer; available?: boolean }
  >();
  for (const { row, offers, facts } of readings) {
    const notes = new Set<string>();
    for (const offer of offers.length > 0 ? offers : [undefined]) {
      const key = nameKey(offer?.label || PLAIN_SIZE);
      const earlier = kept.get(key);
      if (!earlier)
        kept.set(key, { place: row.place, offer, available: facts.available });
      if (!earlier) continue;
      const price =
        earlier.offer && earlier.offer.priceMinor !== offer?.priceMinor
          ? ` Their prices differ: ${plainAmount(earlier.offer.priceMinor, currencyDigits)} is kept.`
          : '';
      notes.add(
        `${quoted(first.text('name') ?? '')} repeats row ${earlier.place.row} and is merged with it.${price}`,
      );
    }
    for (const note of notes) problems.note(row.place, note);
  }

  const lang = first.columns('name')[0]?.lang ?? defaultLang;
  const choices = [...kept.values()].flatMap(({ offer, available }) =>
    offer
      ? [
          {
            names: { [lang]: offer.label || PLAIN_SIZE },
            priceMinor: offer.priceMinor,
            available,
          },
        ]
      : [],
  );
  const facts = mergeFacts(readings.map((reading) => reading.facts));
  if (
    facts.allergens === null &&
    readings.every((reading) => reading.facts.allergens !== null)
  )
    problems.note(
      first.place,
      'Only some of this dish’s rows list allergens, so they are “not declared”.',
    );
  const title = distinct(
    first.columns('variationGroup').map((column) => first.textAt(column)),
  )
    .filter(Boolean)
    .join(' / ');
  const isPlain = [...kept.values()].every(({ offer }) => !offer?.label);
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
      priceMinor: choices[0]?.priceMinor,
      available:
        choices.length > 1 && facts.available === false
          ? choices.some(({ available }) => available !== false)
          : facts.available,
    },
    groups: [],
    variations: isPlain
      ? undefined
      : {
          names: title
            ? { [lang]: title }
            : { [defaultLang]: sizeTitle(defaultLang) ?? 'Size' },
          choices,
        },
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
