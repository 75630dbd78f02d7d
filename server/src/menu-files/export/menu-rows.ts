import { distinct, type Dish } from '@tableside/core/api';
import type { Allergen } from '@tableside/core/diet';
import { mapTranslated } from '@tableside/core/menu-texts';
import type { Texts } from '@tableside/core/translation';
import { joinList } from '../cell-lists';
import { hoursText, slotLabels } from '../slot-text';
import type { StoredMenu } from '../stored-menu';

export type ExportCell = string | number | { minor: number } | null | undefined;
type Entry = Record<string, ExportCell>;

const yesNo = (flag: boolean): string => (flag ? 'yes' : 'no');
const allergenCell = (list: Allergen[] | null) =>
  list && (joinList(list) || 'none');

const perLanguage = (header: string, texts: Texts): Entry =>
  Object.fromEntries(
    Object.entries(texts).map(([lang, text]) => [`${header}_${lang}`, text]),
  );

const entry = (
  type: string,
  { id, names }: { id: string; names: Texts },
  cells: Entry,
): Entry => ({
  tableside_row: type,
  tableside_id: id,
  ...perLanguage('name', names),
  ...cells,
});

function dishEntries(
  dish: Dish,
  category: string | undefined,
  slotLabel: Map<string, string>,
): Entry[] {
  return [
    entry('dish', dish, {
      category,
      price: { minor: dish.priceMinor },
      ...perLanguage('description', dish.descriptions),
      ...perLanguage('ingredients', mapTranslated(dish.ingredients, joinList)),
      available: yesNo(dish.available),
      allergens: allergenCell(dish.allergens),
      diet: joinList(dish.dietTags),
      time_slots: joinList(
        dish.timeSlotIds.flatMap((id) => slotLabel.get(id) ?? []),
      ),
      cook_minutes: dish.avgCookMin,
      servings: dish.servings,
      weight_g: dish.weightG,
    }),
    ...dish.optionGroups.flatMap((group) => [
      entry('group', group, {
        option_of: dish.id,
        choose_min: group.min,
        choose_max: group.max,
      }),
      ...group.choices.map((choice) =>
        entry('choice', choice, {
          option_of: group.id,
          price: { minor: choice.priceDeltaMinor },
          available: yesNo(choice.available),
          allergens: allergenCell(choice.allergens),
          preselected: yesNo(choice.isDefault),
        }),
      ),
    ]),
  ];
}

/** The whole menu as one table. Every name shares the name columns, so a translator fills in just those. */
export function menuRows({
  restaurant: { defaultLang },
  languages,
  categories,
  timeSlots,
  dishes,
}: StoredMenu): {
  headers: string[];
  rows: ExportCell[][];
} {
  const slotLabel = new Map(
    [...slotLabels(timeSlots)].map(([label, { id }]) => [id, label]),
  );
  const all = [...dishes.values()];
  const entries = [
    ...categories.flatMap((category) => [
      entry('category', category, { kitchen_station: category.station }),
      ...all
        .filter(({ categoryId }) => categoryId === category.id)
        .flatMap((dish) =>
          dishEntries(dish, category.names[defaultLang], slotLabel),
        ),
    ]),
    ...timeSlots.map((slot) =>
      entry(
        'slot',
        { id: slot.id, names: { ...slot.names, [defaultLang]: slot.name } },
        { slot_hours: hoursText(slot) },
      ),
    ),
    ...languages.map(({ code, name, enabled }) =>
      entry(
        'language',
        { id: code, names: { [defaultLang]: name } },
        { available: yesNo(enabled) },
      ),
    ),
  ];
  const used = distinct(entries.flatMap((each) => Object.keys(each)));
  const translated = (header: string) =>
    distinct([
      ...[defaultLang, ...languages.map(({ code }) => code)].map(
        (lang) => `${header}_${lang}`,
      ),
      ...used.filter((key) => key.startsWith(`${header}_`)),
    ]);
  const headers = [
    'tableside_row',
    'category',
    ...translated('name'),
    'price',
    ...translated('description'),
    ...translated('ingredients'),
    'available',
    'allergens',
    'diet',
    'time_slots',
    'cook_minutes',
    'servings',
    'weight_g',
    'choose_min',
    'choose_max',
    'preselected',
    'kitchen_station',
    'slot_hours',
    'tableside_id',
    'option_of',
  ];
  return {
    headers,
    rows: entries.map((each) => headers.map((header) => each[header])),
  };
}
