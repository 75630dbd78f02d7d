import { canonicalLang } from './translation';

/** What a column of a menu spreadsheet can hold, with its label. */
export const COLUMN_FIELDS = {
  ignore: 'Not imported',
  name: 'Dish name',
  price: 'Price',
  size: 'Price of one size',
  category: 'Category',
  description: 'Description',
  ingredients: 'Ingredients',
  allergens: 'Allergens',
  allergenNumbers: 'Allergens, numbered 1–14 as in the EU list',
  diet: 'Diet tags',
  vegetarian: 'Vegetarian (yes or no)',
  vegan: 'Vegan (yes or no)',
  halal: 'Halal (yes or no)',
  spicy: 'Spicy (yes or no)',
  available: 'Available (yes or no)',
  hidden: 'Hidden or sold out (yes or no)',
  variation: 'Size or variation',
  variationGroup: 'Title of the variations',
  handle: 'Code shared by a dish’s rows',
  categoryList: 'List of categories',
  priceCents: 'Price in cents',
  timeSlots: 'Time slots',
  avgCookMin: 'Cook time in minutes',
  servings: 'Servings',
  weightG: 'Weight in grams',
  rowType: 'Exported row type',
  id: 'Exported id',
  parent: 'Exported option’s owner',
  min: 'Fewest choices',
  max: 'Most choices',
  preselected: 'Preselected choice',
  station: 'Kitchen station',
  hours: 'Hours of a time slot',
} as const;
export type ColumnField = keyof typeof COLUMN_FIELDS;

export const isColumnField = (text: string): text is ColumnField =>
  Object.hasOwn(COLUMN_FIELDS, text);

const TRANSLATED: readonly ColumnField[] = [
  'name',
  'category',
  'description',
  'ingredients',
];

export const isTranslated = (field: ColumnField): boolean =>
  TRANSLATED.includes(field);

/** Fields that several columns can hold at once. */
const REPEATABLE: readonly ColumnField[] = [
  'ignore',
  'size',
  'available',
  'hidden',
  'variation',
  'variationGroup',
];

export interface ColumnUse {
  field: ColumnField;
  lang?: string;
}

/** Reads "price" or "name:pt-BR". */
export function parseColumnUse(text: string): ColumnUse | undefined {
  const [field = '', code] = text.split(':');
  if (!isColumnField(field)) return undefined;
  if (code === undefined) return { field };
  const lang = canonicalLang(code);
  return lang && isTranslated(field) ? { field, lang } : undefined;
}

export const columnUseText = ({ field, lang }: ColumnUse): string =>
  lang ? `${field}:${lang}` : field;

/** Whether two columns would compete for the same value. */
export const usesClash = (a: ColumnUse, b: ColumnUse): boolean =>
  a.field === b.field && a.lang === b.lang && !REPEATABLE.includes(a.field);
