import type { Menu, MenuDish } from './api';
import { DIET_TAGS, type DietTag } from './diet';
import type { TextKey } from './guest-texts/catalogue';
import type { Translate } from './guest-texts/translator';
import { tableName } from './table-name';

type ListKind = 'rating' | 'time' | DietTag;
type Kind = ListKind | 'servings' | 'weight';

export interface DishFact<K extends Kind = Kind> {
  kind: K;
  text: string;
  /** For a screen reader, where the icon carries half of the meaning. */
  spoken?: string;
}
export type ListFact = DishFact<ListKind>;

/** A dish that cannot go into the cart by one tap, at the price that the list shows. */
export function needsChoice({ optionGroups }: MenuDish): boolean {
  return optionGroups.some(
    ({ min, choices }) => min > 0 || choices.some((choice) => choice.isDefault),
  );
}

/** "Table 7 · Lunch until 15:00". An all-day slot has no end worth telling. */
export function menuSubtitle(
  { openSlots }: Pick<Menu, 'openSlots'>,
  tableLabel: string,
  t: Translate,
): string {
  const slot = openSlots.find(({ end }) => end !== '24:00');
  const isNamed = tableLabel === '' || tableName(tableLabel) === tableLabel;
  return [
    isNamed ? tableLabel : t('common.table', { label: tableLabel }),
    slot && t('menu.until', { name: slot.name, time: slot.end }),
  ]
    .filter(Boolean)
    .join(' · ');
}

function measure<K extends Kind>(
  kind: K,
  key: TextKey,
  count: number | null,
  t: Translate,
): DishFact<K>[] {
  return count ? [{ kind, text: t(key, { count }) }] : [];
}

function rating(dish: MenuDish, key: TextKey, t: Translate): ListFact[] {
  if (dish.ratingCount === 0) return [];
  const values = {
    stars: Math.round(dish.ratingAvg * 10) / 10,
    count: dish.ratingCount,
  };
  return [
    { kind: 'rating', text: t(key, values), spoken: t('dish.rating', values) },
  ];
}

export function dietFacts({ dietTags }: MenuDish, t: Translate): ListFact[] {
  return DIET_TAGS.filter((tag) => dietTags.includes(tag))
    .filter((tag) => tag !== 'vegetarian' || !dietTags.includes('vegan'))
    .map((tag) => ({ kind: tag, text: t(`diet.${tag}`) }));
}

/** What a row or tile says under the name. A figure that was left empty says nothing. */
export function listFacts(dish: MenuDish, t: Translate): ListFact[] {
  return [
    ...rating(dish, 'dish.stars', t),
    ...measure('time', 'dish.minutes', dish.avgCookMin, t),
    ...dietFacts(dish, t),
  ];
}

export function detailFacts(dish: MenuDish, t: Translate): DishFact[] {
  return [
    ...measure('time', 'dish.minutes', dish.avgCookMin, t),
    ...measure('servings', 'dish.serves', dish.servings, t),
    ...measure('weight', 'dish.grams', dish.weightG, t),
    ...rating(dish, 'dish.starsCounted', t),
  ];
}
