import { isDeepStrictEqual } from 'node:util';
import type { Category, Dish, TimeSlot } from '@tableside/core/api';
import type { NewLanguage } from '../../menu/languages';
import { listed } from '../problems';
import type { StoredMenu } from '../stored-menu';

/** The records that are new or changed, ready to store. */
export interface MenuWrites {
  languages: NewLanguage[];
  categories: Category[];
  slots: TimeSlot[];
  dishes: Dish[];
}

interface Identified {
  id: string;
}

export function changedIn<T extends Identified>(
  planned: T[],
  stored: T[],
): T[] {
  const before = new Map(stored.map((record) => [record.id, record]));
  return planned.filter(
    (record) => !isDeepStrictEqual(record, before.get(record.id)),
  );
}

export function newIn<T extends Identified>(
  planned: T[],
  stored: Iterable<T>,
): T[] {
  const ids = new Set([...stored].map(({ id }) => id));
  return planned.filter(({ id }) => !ids.has(id));
}

export function otherChanges(
  { languages, categories, slots }: MenuWrites,
  menu: StoredMenu,
): string[] {
  const newCategories = newIn(categories, menu.categories);
  const newSlots = newIn(slots, menu.timeSlots);
  const categoryName = ({ names }: Category) =>
    names[menu.restaurant.defaultLang] ?? '';
  const lists = {
    'New languages': languages.map(({ name }) => name),
    'New categories': newCategories.map(categoryName),
    'Changed categories': newIn(categories, newCategories).map(categoryName),
    'New time slots': newSlots.map(({ name }) => name),
    'Changed time slots': newIn(slots, newSlots).map(({ name }) => name),
  };
  return Object.entries(lists)
    .filter(([, names]) => names.length > 0)
    .map(([label, names]) => `${label}: ${listed(names)}`);
}
