import { CategoryInput, distinct, type Category } from '@tableside/core/api';
import { nameProblems } from '@tableside/core/dish-problems';
import { nameKey } from '@tableside/core/search-text';
import { newId } from '../../db/columns';
import { assertNoProblem } from '../../menu/edit-rules';
import { firstName, type CategoryDraft, type MenuDraft } from '../drafts';
import type { Problems } from '../problems';
import type { StoredMenu } from '../stored-menu';
import { mergeNames, pairNamed } from './pair-up';

const CATCH_ALL = 'Other';

/** The category that each draft will be. Dishes with none find theirs under `undefined`. */
export function planCategories(
  draft: MenuDraft,
  { categories: stored, restaurant }: StoredMenu,
  problems: Problems,
): Map<CategoryDraft | undefined, Category> {
  const { defaultLang } = restaurant;
  const drafts = distinct([
    ...draft.categories,
    ...draft.dishes.flatMap(({ category }) => category ?? []),
  ]);
  const pairs = pairNamed(drafts, stored, defaultLang);
  const planned = new Map<CategoryDraft | undefined, Category>();
  const called = (name: string) =>
    [...planned.values(), ...stored].find(
      ({ names }) => nameKey(names[defaultLang]) === nameKey(name),
    );
  let sort = stored.at(-1)?.sort ?? -1;
  const blank = (): Category => ({
    id: newId(),
    restaurantId: restaurant.id,
    names: {},
    sort: ++sort,
    station: null,
  });

  for (const category of drafts) {
    const before = pairs.get(category);
    const hasOwnRow = draft.categories.includes(category);
    const name = firstName(category.names);
    // A dish row may name a category that the sheet lists further down, or renames.
    const meant =
      !hasOwnRow && !before && draft.categories.length > 0
        ? called(name)
        : undefined;
    if (meant) {
      planned.set(
        category,
        [...planned.values()].find(({ id }) => id === meant.id) ?? meant,
      );
      continue;
    }
    problems.attempt(category.place, name, () => {
      // "DRINKS" in a till's export does not rename "Drinks".
      const given = Object.entries(category.names).filter(
        ([lang, text]) =>
          hasOwnRow || nameKey(text) !== nameKey(before?.names[lang]),
      );
      const { names, station } = CategoryInput.parse({
        names: mergeNames(
          before?.names,
          Object.fromEntries(given),
          defaultLang,
        ),
        station: category.station ?? before?.station,
      });
      assertNoProblem(nameProblems(names, defaultLang));
      planned.set(category, {
        ...(before ?? blank()),
        names,
        station: station || null,
      });
    });
  }
  return planned.set(
    undefined,
    called(CATCH_ALL) ?? { ...blank(), names: { [defaultLang]: CATCH_ALL } },
  );
}
