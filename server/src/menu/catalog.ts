import type { Category, Dish, Restaurant, TimeSlot } from '@tableside/core/api';
import { openSlots } from '@tableside/core/slot-schedule';
import type { ServiceMoment, StockLevels } from '@tableside/core/visibility';
import type { Scope } from '../db/owned';
import { stockLevels } from '../inventory/stock-levels';
import { restaurantRow, toRestaurant } from '../restaurant/restaurants';
import { listCategories } from './categories';
import { listDishes } from './dishes';
import { listLanguages, type LanguageWithTexts } from './languages';
import { listTimeSlots } from './time-slots';

/** Enough to rank a menu, and a fixed cost however long the restaurant's history. */
const ITEMS_COUNTED_FOR_POPULARITY = 2000;

/** Everything that a restaurant's menu is made from. Shared between requests, so never changed. */
export interface Catalog {
  version: number;
  restaurant: Restaurant;
  languages: LanguageWithTexts[];
  categories: Category[];
  timeSlots: TimeSlot[];
  /** By id, in menu order within each category. */
  dishes: ReadonlyMap<string, Dish>;
  /** Exact only in which dishes it allows: stock that moves without changing that keeps the version. */
  stock: StockLevels;
  recentOrders: ReadonlyMap<string, number>;
}

/** What a dish may refer to. */
export type Outline = Pick<
  Catalog,
  'restaurant' | 'categories' | 'timeSlots' | 'stock'
>;

async function countRecentOrders({
  db,
  restaurantId,
}: Scope): Promise<Map<string, number>> {
  const latest = db
    .selectFrom('order_items')
    .select(['dishId', 'qty', 'status'])
    .where('restaurantId', '=', restaurantId)
    .orderBy('sentAt', 'desc')
    .limit(ITEMS_COUNTED_FOR_POPULARITY);
  const counts = await db
    .selectFrom(latest.as('latest'))
    .select(({ fn }) => ['dishId', fn.sum<number>('qty').as('servings')])
    .where('status', '!=', 'cancelled')
    .groupBy('dishId')
    .execute();
  return new Map(counts.map(({ dishId, servings }) => [dishId, servings]));
}

/** Reads no dishes, so that saving one costs the same on a menu of any size. */
export async function loadOutline(
  scope: Scope,
): Promise<Outline & Pick<Catalog, 'version'>> {
  // The version is read first: if a write lands meanwhile, this copy counts as the older one.
  const row = await restaurantRow(scope);
  return {
    version: row.menuVersion,
    restaurant: toRestaurant(row),
    categories: await listCategories(scope),
    timeSlots: await listTimeSlots(scope),
    stock: await stockLevels(scope),
  };
}

export async function loadCatalog(scope: Scope): Promise<Catalog> {
  return {
    ...(await loadOutline(scope)),
    languages: await listLanguages(scope),
    dishes: new Map((await listDishes(scope)).map((dish) => [dish.id, dish])),
    recentOrders: await countRecentOrders(scope),
  };
}

export function momentAt(
  { timeSlots, restaurant, stock: cachedStock }: Catalog,
  at: number,
  stock = cachedStock,
): ServiceMoment {
  return {
    openSlotIds: new Set(
      openSlots(timeSlots, at, restaurant.timeZone).map(({ id }) => id),
    ),
    stock,
  };
}
