import { LIMITS } from '@tableside/core/limits';
import { conflict, tooLarge } from '../../http/api-error';
import type { MenuDraft } from '../drafts';
import type { StoredMenu } from '../stored-menu';
import { newIn, type MenuWrites } from './writes';

const KINDS = [
  ['dishes', 'dishes'],
  ['categories', 'categories'],
  ['timeSlots', 'time slots'],
  ['languages', 'languages'],
] as const;

function excessIn(
  counts: Record<(typeof KINDS)[number][0], number>,
): string | undefined {
  const [kind, plural] =
    KINDS.find(([each]) => counts[each] > LIMITS[each]) ?? [];
  return (
    kind &&
    `${counts[kind].toLocaleString('en')} ${plural}, and a restaurant can have at most ${LIMITS[kind].toLocaleString('en')}.`
  );
}

export function assertNotTooLong({
  dishes,
  categories,
  slots,
  languages,
}: MenuDraft): void {
  const excess = excessIn({
    dishes: dishes.length,
    categories: new Set([
      ...categories,
      ...dishes.flatMap(({ category }) => category ?? []),
    ]).size,
    timeSlots: slots.length,
    languages: languages.length,
  });
  if (excess) throw tooLarge(`The file has ${excess}`);
}

export function assertFits(writes: MenuWrites, menu: StoredMenu): void {
  const excess = excessIn({
    dishes:
      menu.dishes.size + newIn(writes.dishes, menu.dishes.values()).length,
    categories:
      menu.categories.length + newIn(writes.categories, menu.categories).length,
    timeSlots:
      menu.timeSlots.length + newIn(writes.slots, menu.timeSlots).length,
    languages: menu.languages.length + writes.languages.length,
  });
  if (excess)
    throw conflict(
      'limit_reached',
      `With this file the menu would have ${excess}`,
    );
}
