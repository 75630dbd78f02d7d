import { isDeepStrictEqual } from 'node:util';
import {
  rewriteCategory,
  rewriteDish,
  rewriteTimeSlot,
  type Rewrite,
} from '@tableside/core/menu-texts';
import type { Tx } from '../db/writer';
import { menuChanged } from '../live/announce';
import type { Catalog } from './catalog';
import { storeCategories } from './categories';
import { storeDishes } from './dishes';
import { storeTimeSlots } from './time-slots';

function changed<T>(records: Iterable<T>, change: (record: T) => T): T[] {
  return [...records].flatMap((record) => {
    const next = change(record);
    return isDeepStrictEqual(next, record) ? [] : [next];
  });
}

/** Passes every text of the categories, slots and dishes through `rewrite`, and stores what it changes. */
export async function rewriteMenuTexts(
  tx: Tx,
  { restaurant, categories, timeSlots, dishes }: Catalog,
  rewrite: Rewrite,
  nextDefaultLang?: string,
): Promise<void> {
  await storeCategories(
    tx,
    changed(categories, (category) => rewriteCategory(category, rewrite)),
  );
  await storeTimeSlots(
    tx,
    changed(timeSlots, (slot) =>
      rewriteTimeSlot(slot, rewrite, restaurant.defaultLang, nextDefaultLang),
    ),
  );
  await storeDishes(
    tx,
    changed(dishes.values(), (dish) => rewriteDish(dish, rewrite)).map(
      (dish) => ({ ...dish, rev: dish.rev + 1 }),
    ),
  );
  await menuChanged(tx);
}
