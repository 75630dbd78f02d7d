import { isDeepStrictEqual } from 'node:util';
import type { Dish, ImportReport, ImportSettings } from '@tableside/core/api';
import { languageName } from '../../menu/language-names';
import { firstName } from '../drafts';
import { listed, Problems, type Place } from '../problems';
import { readMenu } from '../read/read-menu';
import type { StoredMenu } from '../stored-menu';
import { planCategories } from './categories';
import { planDish } from './dishes';
import { planLanguages } from './languages';
import { matchDishes, type DishMatch } from './match-dishes';
import { previewer } from './preview';
import { planSlots } from './slots';
import { assertFits, assertNotTooLong } from './room';
import { changedIn, otherChanges, type MenuWrites } from './writes';

export interface ImportJob {
  bytes: Buffer;
  settings: ImportSettings;
  menu: StoredMenu;
  dryRun: boolean;
}

function sortCounter(dishes: Iterable<Dish>): (categoryId: string) => number {
  const last = new Map<string, number>();
  for (const { categoryId, sort } of dishes)
    last.set(categoryId, Math.max(sort, last.get(categoryId) ?? sort));
  return (categoryId) => {
    const sort = (last.get(categoryId) ?? -1) + 1;
    last.set(categoryId, sort);
    return sort;
  };
}

/** A file with no prices can still translate stored dishes, but adds none. */
function withPrices(
  matches: DishMatch[],
  header: Place,
  problems: Problems,
): DishMatch[] {
  const isPriced = ({ stored, draft }: DishMatch) =>
    stored !== undefined || draft.facts.priceMinor !== undefined;
  const names = matches
    .filter((match) => !isPriced(match))
    .map(({ draft }) => firstName(draft.names));
  if (names.length > 0)
    problems.skip(
      header,
      `No column holds prices, so these cannot be added: ${listed(names, 3)}. Choose the column of prices, or one for each size.`,
    );
  return matches.filter(isPriced);
}

function noteUnnamed(
  matches: DishMatch[],
  defaultLang: string,
  problems: Problems,
): void {
  const unnamed = matches
    .filter(({ stored, draft }) => !stored && !draft.names[defaultLang])
    .map(({ draft }) => draft);
  if (unnamed[0])
    problems.note(
      unnamed[0].place,
      `With no name in ${languageName(defaultLang)}, these show their other name there too: ${listed(
        unnamed.map(({ names }) => firstName(names)),
        3,
      )}.`,
    );
}

/** Works out everything that importing a file would do, and touches nothing. */
export async function planImport({
  bytes,
  settings,
  menu,
  dryRun,
}: ImportJob): Promise<{ report: ImportReport; writes?: MenuWrites }> {
  const problems = new Problems();
  const { draft, header, method } = await readMenu(
    bytes,
    settings,
    menu,
    problems,
  );
  assertNotTooLong(draft);

  const categories = planCategories(draft, menu, problems);
  const slots = planSlots(draft.slots, menu, problems);
  const withPlanned = <T extends { id: string }>(stored: T[], planned: T[]) => [
    ...new Map([...stored, ...planned].map((each) => [each.id, each])).values(),
  ];
  const planned = {
    ...menu,
    categories: withPlanned(menu.categories, [...categories.values()]),
    timeSlots: withPlanned(menu.timeSlots, slots.slots),
  };

  const nextSort = sortCounter(menu.dishes.values());
  const matches = withPrices(
    matchDishes(draft.dishes, categories, menu),
    header,
    problems,
  );
  noteUnnamed(matches, menu.restaurant.defaultLang, problems);
  const outcomes = matches.flatMap((match) => {
    const {
      stored,
      draft: { place, names },
    } = match;
    const dish = problems.attempt(place, firstName(names), () =>
      planDish(match, planned, slots, nextSort),
    );
    if (!dish) return [];
    const status = !stored
      ? 'new'
      : isDeepStrictEqual({ ...dish, rev: stored.rev }, stored)
        ? 'same'
        : 'changed';
    return [{ dish, stored, status } as const];
  });

  // A category is made only for a dish that comes in, or for a row of its own.
  const wanted = new Set([
    ...outcomes.map(({ dish }) => dish.categoryId),
    ...draft.categories.map((each) => categories.get(each)?.id),
  ]);
  const records = {
    dishes: outcomes
      .filter(({ status }) => status !== 'same')
      .map(({ dish }) => dish),
    categories: changedIn(planned.categories, menu.categories).filter(
      ({ id }) => wanted.has(id),
    ),
    slots: changedIn(slots.slots, menu.timeSlots),
  };
  const writes = {
    ...records,
    languages: planLanguages(
      draft.languages,
      records,
      menu.languages,
      problems,
    ),
  };
  assertFits(writes, menu);

  const count = (status: string) =>
    outcomes.filter((outcome) => outcome.status === status).length;
  const preview = previewer(planned);
  if (
    outcomes.length === 0 &&
    !problems.list.some(({ skipped }) => skipped) &&
    draft.languages.length === 0
  )
    problems.skip(header, 'There are no dishes beneath the header.');
  return {
    writes: dryRun ? undefined : writes,
    report: {
      created: count('new'),
      updated: count('changed'),
      unchanged: count('same'),
      problems: problems.inOrder(),
      otherChanges: otherChanges(writes, menu),
      ...method,
      dishes: dryRun
        ? outcomes.map(({ dish, stored, status }) =>
            preview(dish, stored, status),
          )
        : [],
    },
  };
}
