import type { MenuCategory, MenuDish } from './api';

const QUICK_PICKS = ['popular', 'rated', 'fastest'] as const;
export type QuickPick = (typeof QUICK_PICKS)[number];

const PICK_LENGTH = 10;
/** A menu shorter than this is read at a glance. */
const SHORTEST_MENU = 5;
const GOOD_STARS = 3.5;
/** Imagined middling votes, so that one five-star rating does not outrank a hundred good ones. */
const PRIOR = { votes: 3, stars: 3 };

/** Higher is better; null keeps a dish out of the pick. */
const SCORES: Record<QuickPick, (dish: MenuDish) => number | null> = {
  popular: ({ recentOrders }) => recentOrders || null,
  rated: ({ ratingAvg, ratingCount }) =>
    ratingAvg < GOOD_STARS
      ? null
      : (ratingAvg * ratingCount + PRIOR.stars * PRIOR.votes) /
        (ratingCount + PRIOR.votes),
  fastest: ({ avgCookMin }) => (avgCookMin === null ? null : -avgCookMin),
};

const orderable = (categories: readonly MenuCategory[]) =>
  categories.flatMap(({ dishes }) => dishes).filter((dish) => !dish.spokenFor);

export function pickedDishes(
  categories: readonly MenuCategory[],
  pick: QuickPick,
): MenuDish[] {
  return orderable(categories)
    .flatMap((dish) => {
      const score = SCORES[pick](dish);
      return score === null ? [] : { dish, score };
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, PICK_LENGTH)
    .map(({ dish }) => dish);
}

/** The picks that this menu has the figures for. */
export function offeredPicks(categories: readonly MenuCategory[]): QuickPick[] {
  const dishes = orderable(categories);
  if (dishes.length < SHORTEST_MENU) return [];
  return QUICK_PICKS.filter((pick) =>
    dishes.some((dish) => SCORES[pick](dish) !== null),
  );
}
