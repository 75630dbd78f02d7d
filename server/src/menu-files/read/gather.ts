import { mapTranslated } from '@tableside/core/menu-texts';
import type { Texts } from '@tableside/core/translation';
import { nameKey } from '@tableside/core/search-text';
import { firstName, type CategoryDraft, type DishFacts } from '../drafts';
import { RowError, type Problems } from '../problems';
import { readFacts } from './facts';
import type { Prices } from './prices';
import type { Row } from './row';
import { readOffers, type Offer } from './row-prices';
import type { SectionRow } from './sections';

interface Reading {
  row: Row;
  facts: DishFacts;
  offers: Offer[];
}

/** The rows that make one dish: its variations, and any repeats. */
export interface Gathered {
  category: CategoryDraft | undefined;
  first: Row;
  readings: Reading[];
}

export const oneLine = (names: Texts): Texts =>
  mapTranslated(names, (name) => name.replace(/\s*\n\s*/g, ' '));

export function gather(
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
