import type { Tx } from '../db/writer';
import { menuChanged } from '../live/announce';
import { storeCategories } from '../menu/categories';
import { storeDishes } from '../menu/dishes';
import { insertLanguages } from '../menu/languages';
import { storeTimeSlots } from '../menu/time-slots';
import type { MenuWrites } from './plan/writes';

export async function storeWrites(
  tx: Tx,
  { languages, categories, slots, dishes }: MenuWrites,
): Promise<void> {
  if ([languages, categories, slots, dishes].every((list) => list.length === 0))
    return;
  await insertLanguages(tx, languages);
  await storeCategories(tx, categories);
  await storeTimeSlots(tx, slots);
  await storeDishes(tx, dishes);
  await menuChanged(tx);
}
