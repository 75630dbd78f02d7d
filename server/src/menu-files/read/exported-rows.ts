import { nameKey } from '@tableside/core/search-text';
import {
  firstName,
  type CategoryDraft,
  type DishDraft,
  type MenuDraft,
  type Named,
} from '../drafts';
import { quoted, RowError, type Problems } from '../problems';
import { parseHours } from '../slot-text';
import {
  readAllergens,
  readAvailable,
  readCount,
  readFacts,
  readYesNo,
} from './facts';
import type { Prices } from './prices';
import type { Row } from './row';

const isCalled = ({ names }: Named, name: string): boolean =>
  Object.values(names).some((each) => nameKey(each) === nameKey(name));

/** Reads a sheet that Export wrote, in which every row says what it is and options follow their dish. */
export function readExportedRows(
  rows: Row[],
  prices: Prices,
  defaultLang: string,
  problems: Problems,
): MenuDraft {
  const draft: MenuDraft = {
    dishes: [],
    categories: [],
    slots: [],
    languages: [],
  };
  const unlisted: CategoryDraft[] = [];
  const named = (row: Row): Named => ({
    id: row.text('id') || undefined,
    names: row.texts('name'),
  });
  const priceOf = (row: Row) =>
    row.columns('price').map((column) => prices.read(row, column))[0];
  let dish: DishDraft | undefined;

  function categoryOf(row: Row): CategoryDraft | undefined {
    const name = row.text('category');
    const above = draft.categories.at(-1);
    if (!name || (above && isCalled(above, name))) return above;
    const isKnown = (category: Named) => isCalled(category, name);
    const known = draft.categories.find(isKnown) ?? unlisted.find(isKnown);
    if (known) return known;
    const category = { place: row.place, names: row.texts('category') };
    unlisted.push(category);
    return category;
  }

  function ownerOf<T extends Named>(row: Row, above: T | undefined): T {
    const id = row.text('parent');
    if (above && (!id || !above.id || id === above.id)) return above;
    throw new RowError(
      'This is not beneath the dish or group that it belongs to, or that row was left out.',
    );
  }

  const readers: Record<string, (row: Row) => unknown> = {
    category: (row) =>
      draft.categories.push({
        ...named(row),
        place: row.place,
        station: row.text('station'),
      }),
    dish(row) {
      const facts = { ...readFacts(row, problems), priceMinor: priceOf(row) };
      dish = {
        ...named(row),
        place: row.place,
        category: categoryOf(row),
        facts,
        groups: [],
      };
      draft.dishes.push(dish);
    },
    group: (row) =>
      ownerOf(row, dish).groups.push({
        ...named(row),
        min: readCount(row, 'min', problems) ?? undefined,
        max: readCount(row, 'max', problems) ?? undefined,
        choices: [],
      }),
    choice: (row) =>
      ownerOf(row, dish?.groups.at(-1)).choices.push({
        ...named(row),
        priceDeltaMinor: row.text('price') === '' ? 0 : priceOf(row),
        available: readAvailable(row, problems),
        allergens: readAllergens(row, problems),
        isDefault:
          row.text('preselected') === ''
            ? false
            : readYesNo(row, 'preselected', problems),
      }),
    slot(row) {
      const { id, names } = named(row);
      draft.slots.push({
        id,
        names,
        place: row.place,
        name: names[defaultLang] || firstName(names),
        ...parseHours(row.text('hours') ?? ''),
      });
    },
    language: (row) =>
      draft.languages.push({
        place: row.place,
        code: row.text('id') ?? '',
        name: row.text('name') ?? '',
        enabled: readAvailable(row, problems) ?? true,
      }),
  };

  for (const row of rows) {
    const type = row.text('rowType')?.toLowerCase() || 'dish';
    const isOption = type === 'group' || type === 'choice';
    if (!isOption) dish = undefined;
    const wasRead = problems.attempt(row.place, row.text('name') ?? '', () => {
      if (!Object.hasOwn(readers, type))
        throw new RowError(
          `${quoted(type)} is not one of ${Object.keys(readers).join(', ')}.`,
        );
      row.assertReadable();
      readers[type]?.(row);
      return true;
    });
    // With part of its options missing, a dish would be sold wrongly.
    if (!wasRead && dish) {
      problems.skip(
        dish.place,
        `${firstName(dish.names)}: One of its options, in row ${row.place.row}, cannot be read.`,
      );
      draft.dishes.pop();
      dish = undefined;
    }
  }
  return draft;
}
