import type { Texts } from '@tableside/core/translation';
import { toFlag, toJson } from '../db/columns';
import type { Tx } from '../db/writer';
import { menuChanged } from '../live/announce';
import { storeCategories } from '../menu/categories';
import { storeDishes } from '../menu/dishes';
import { storeTimeSlots } from '../menu/time-slots';
import type { MenuWrites } from './plan/writes';

export async function storeWrites(
  tx: Tx,
  { languages, categories, slots, dishes }: MenuWrites,
): Promise<void> {
  if ([languages, categories, slots, dishes].every((list) => list.length === 0))
    return;
  for (const [position, { code, name, enabled }] of languages.entries()) {
    await tx.db
      .insertInto('languages')
      // Languages are listed by age, and these keep the file's order.
      .values({
        restaurantId: tx.restaurantId,
        code,
        name,
        enabled: toFlag(enabled),
        uiTexts: toJson<Texts>({}),
        createdAt: tx.now + position,
      })
      .execute();
  }
  await storeCategories(tx, categories);
  await storeTimeSlots(tx, slots);
  await storeDishes(tx, dishes);
  await menuChanged(tx);
}
