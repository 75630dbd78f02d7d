import { isDeepStrictEqual } from 'node:util';
import type { Catalog } from '../menu/catalog';

/** The part of a catalog that a file is compared with or made from. */
export type StoredMenu = Omit<Catalog, 'version' | 'recentOrders'>;

const basisOf = ({
  restaurant,
  languages,
  categories,
  timeSlots,
  dishes,
}: StoredMenu) => [
  restaurant.currency,
  restaurant.defaultLang,
  languages,
  categories,
  timeSlots,
  [...dishes.values()].map(({ id, rev, sort }) => `${id} ${rev} ${sort}`),
];

/** Whether a plan made from one holds for the other. Stock and ratings may have moved. */
export const isSameMenu = (a: StoredMenu, b: StoredMenu): boolean =>
  a === b || isDeepStrictEqual(basisOf(a), basisOf(b));
