import type { Category, Dish } from '@tableside/core/api';
import { nameKey } from '@tableside/core/search-text';
import {
  firstName,
  type CategoryDraft,
  type DishDraft,
  type Named,
} from '../drafts';
import type { StoredMenu } from '../stored-menu';
import { byId, byName, pairUp, type Key } from './pair-up';

type Placed = Named & { categoryId: string | undefined };

export interface DishMatch {
  draft: DishDraft;
  stored: Dish | undefined;
  /** Undefined if the draft's category was refused. */
  categoryId: string | undefined;
  /** With no category to go by, it could be any of several stored dishes. */
  ambiguous: boolean;
}

/** A dish is known by its exported id, else by its name in its category, else, having none, by its name alone. */
export function matchDishes(
  drafts: DishDraft[],
  categories: Map<CategoryDraft | undefined, Category>,
  { dishes, restaurant: { defaultLang } }: StoredMenu,
): DishMatch[] {
  const placed = drafts.map((draft) => ({
    draft,
    id: draft.id,
    names: draft.names,
    categoryId: categories.get(draft.category)?.id,
  }));
  const nameKeys = byName(drafts, defaultLang);
  const pairs = pairUp<Placed, (typeof placed)[number], Dish>(
    placed,
    [...dishes.values()],
    [
      ...byId(defaultLang),
      ...nameKeys.map(
        (keyOf): Key<Placed> =>
          (dish) =>
            keyOf(dish) && `${dish.categoryId} ${keyOf(dish)}`,
      ),
    ],
  );

  const taken = new Set(pairs.values());
  const loose = placed.filter(
    (each) => !each.draft.category && !pairs.has(each),
  );
  const free = [...dishes.values()].filter((dish) => !taken.has(dish));
  const loosePairs = pairUp<Named, (typeof placed)[number], Dish>(
    loose,
    free,
    nameKeys,
  );
  const found = new Set(loosePairs.values());
  const namesakes = new Set(
    free
      .filter((dish) => !found.has(dish))
      .flatMap(({ names }) => Object.values(names).map(nameKey)),
  );

  return placed.map((each) => {
    const stored = pairs.get(each) ?? loosePairs.get(each);
    return {
      draft: each.draft,
      stored,
      categoryId:
        !each.draft.category && stored ? stored.categoryId : each.categoryId,
      ambiguous:
        loosePairs.has(each) && namesakes.has(nameKey(firstName(each.names))),
    };
  });
}
