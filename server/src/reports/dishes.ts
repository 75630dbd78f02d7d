import { sql } from 'kysely';
import type { Dashboard, Dish } from '@tableside/core/api';
import { pickText } from '@tableside/core/translation';
import type { Scope } from '../db/owned';
import type { Catalog } from '../menu/catalog';

const DISHES_RANKED = 5;

const named = ({ id, names }: Dish, { restaurant }: Catalog) => ({
  dishId: id,
  name: pickText(names, [restaurant.defaultLang]),
});

const averageSeconds = (totalMs: number, count: number): number =>
  Math.round(totalMs / count / 1000);

export async function prepTimesSince(
  { db, restaurantId }: Scope,
  dayStart: number,
  catalog: Catalog,
): Promise<Pick<Dashboard, 'avgPrepSeconds' | 'preparedItems' | 'slowDishes'>> {
  const perDish = await db
    .selectFrom('order_items')
    .select(({ fn }) => [
      'dishId',
      fn.countAll<number>().as('items'),
      sql<number>`sum("readyAt" - "sentAt")`.as('totalMs'),
    ])
    .where('restaurantId', '=', restaurantId)
    .where('sentAt', '>=', dayStart)
    .where('readyAt', 'is not', null)
    .groupBy('dishId')
    .execute();
  const preparedItems = perDish.reduce((sum, { items }) => sum + items, 0);
  if (preparedItems === 0)
    return { avgPrepSeconds: null, preparedItems, slowDishes: [] };

  const allMs = perDish.reduce((sum, { totalMs }) => sum + totalMs, 0);
  const avgPrepSeconds = averageSeconds(allMs, preparedItems);
  const secondsOver = (dish: Dashboard['slowDishes'][number]): number =>
    dish.avgPrepSeconds -
    (dish.avgCookMin === null ? avgPrepSeconds : dish.avgCookMin * 60);
  const slowDishes = perDish
    .flatMap(({ dishId, items, totalMs }) => {
      const dish = catalog.dishes.get(dishId);
      if (!dish) return [];
      return {
        ...named(dish, catalog),
        avgCookMin: dish.avgCookMin,
        avgPrepSeconds: averageSeconds(totalMs, items),
      };
    })
    .filter((dish) => secondsOver(dish) > 0)
    .sort((a, b) => secondsOver(b) - secondsOver(a))
    .slice(0, DISHES_RANKED);
  return { avgPrepSeconds, preparedItems, slowDishes };
}

/** From each dish's running sum and count, so no rating is read. */
export function lowestRated(catalog: Catalog): Dashboard['lowestRated'] {
  return [...catalog.dishes.values()]
    .filter((dish) => dish.ratingCount > 0)
    .sort((a, b) => a.ratingAvg - b.ratingAvg || b.ratingCount - a.ratingCount)
    .slice(0, DISHES_RANKED)
    .map((dish) => ({
      ...named(dish, catalog),
      ratingAvg: dish.ratingAvg,
      ratingCount: dish.ratingCount,
    }));
}
