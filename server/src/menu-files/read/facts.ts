import { distinct } from '@tableside/core/api';
import { ALLERGENS, DIET_TAGS, type Allergen } from '@tableside/core/diet';
import { parseIngredients } from '@tableside/core/ingredient-list';
import { COLUMN_FIELDS, type ColumnField } from '@tableside/core/menu-columns';
import { mapTranslated } from '@tableside/core/menu-texts';
import { splitList } from '../cell-lists';
import type { DishFacts } from '../drafts';
import { listed, quoted, type Problems } from '../problems';
import type { Column } from './columns';
import type { Row } from './row';
import {
  readAllergen,
  readDiet,
  readFlag,
  readOnSale,
  saysNothing,
} from './value-words';

/** Tags are also parted by slashes, brackets and "and", which ingredients are not. */
const splitTags = (text: string): string[] =>
  text
    .split(/[,;|/&+()\n、，،・]|\s(?:and|y|et|und|e|a)\s/i)
    .map((tag) => tag.replace(/^[\s["']+|[\s\]"'.]+$/g, ''))
    .filter(Boolean);

const numberedAllergen = (text: string): Allergen[] | undefined => {
  const allergen =
    /^\d+[a-h]?$/.test(text) && ALLERGENS[parseInt(text, 10) - 1];
  return allergen ? [allergen] : readAllergen(text);
};

/** A list with a word that we do not know is not declared at all: half a list would pass allergy filters. */
export function readAllergens(
  row: Row,
  problems: Problems,
): Allergen[] | null | undefined {
  const [named, numbered] = [
    row.text('allergens'),
    row.text('allergenNumbers'),
  ];
  const text = [named, numbered].filter(Boolean).join(', ');
  if (saysNothing(text))
    return row.exact && named !== undefined ? null : undefined;
  const read = numbered ? numberedAllergen : readAllergen;
  // A spreadsheet turns "1,7" into the number 1.7.
  const tags = splitTags(text.replace(/(?<=\d)[. ](?=\d)/g, ','));
  const unknown = tags.filter((tag) => !read(tag));
  if (tags.length > 0 && unknown.length === 0)
    return distinct(tags.flatMap((tag) => read(tag) ?? []));
  const hint = unknown.some((tag) => numberedAllergen(tag))
    ? ` If the numbers follow the EU list, set the column to “${COLUMN_FIELDS.allergenNumbers}”.`
    : '';
  problems.note(
    row.place,
    `Unknown allergen ${listed(unknown.length > 0 ? unknown : [text])}, so this row’s allergens are “not declared”.${hint}`,
  );
  return null;
}

function readDietTags(row: Row, problems: Problems): DishFacts['diet'] {
  const diet: DishFacts['diet'] = {};
  const text = row.text('diet');
  if (text !== undefined && (row.exact || !saysNothing(text))) {
    const tags = splitTags(text);
    const unknown = tags.filter((tag) => !readDiet(tag));
    if (unknown.length > 0)
      problems.note(
        row.place,
        `Left out ${listed(unknown)}: the diet tags are ${DIET_TAGS.join(', ')}.`,
      );
    const known = tags.flatMap((tag) => readDiet(tag) ?? []);
    if (known.length > 0 || unknown.length === 0)
      for (const tag of DIET_TAGS) diet[tag] = known.includes(tag);
  }
  for (const tag of DIET_TAGS)
    diet[tag] = readYesNo(row, tag, problems) ?? diet[tag];
  return diet;
}

/** "Vegan" under a "Vegan" header means yes. */
const flagUnder = (column: Column | undefined, text: string) =>
  text.toLowerCase() === column?.header.toLowerCase() || readFlag(text);

export function readYesNo(
  row: Row,
  field: ColumnField,
  problems: Problems,
): boolean | undefined {
  const text = row.text(field) ?? '';
  if (saysNothing(text)) return undefined;
  const flag = flagUnder(row.columns(field)[0], text);
  if (flag === undefined)
    problems.note(
      row.place,
      `${quoted(text)} under “${COLUMN_FIELDS[field]}” is neither yes nor no, and was left out.`,
    );
  return flag;
}

/** Any column can hide a dish, and so does a value that we cannot read. */
export function readAvailable(
  row: Row,
  problems: Problems,
): boolean | undefined {
  const votes = row.columns('available', 'hidden').flatMap((column) => {
    const text = row.textAt(column);
    if (saysNothing(text)) return [];
    const onSale = readOnSale(text);
    if (onSale !== undefined) return [onSale];
    const flag = flagUnder(column, text);
    if (flag === undefined)
      problems.note(
        row.place,
        `${quoted(text)} under ${quoted(column.key)} is neither yes nor no, so this comes in as unavailable.`,
      );
    return [flag === (column.field === 'available')];
  });
  return votes.length > 0 ? votes.every(Boolean) : undefined;
}

export function readCount(
  row: Row,
  field: ColumnField,
  problems: Problems,
): number | null | undefined {
  const text = row.text(field);
  if (text === undefined || saysNothing(text))
    return text === '' ? null : undefined;
  const count = /^(\d+)(?:[.,]0{1,2})? ?(?:g|min\w*\.?)?$/i.exec(text)?.[1];
  if (count) return Number(count);
  problems.note(
    row.place,
    `${quoted(text)} under “${COLUMN_FIELDS[field]}” is not a whole number, and was left out.`,
  );
  return undefined;
}

/** Everything that a dish's row says besides its name, category and price. */
export function readFacts(row: Row, problems: Problems): DishFacts {
  const slots = row.text('timeSlots');
  return {
    descriptions: row.texts('description'),
    ingredients: mapTranslated(
      row.texts('ingredients'),
      row.exact ? splitList : parseIngredients,
    ),
    available: readAvailable(row, problems),
    allergens: readAllergens(row, problems),
    diet: readDietTags(row, problems),
    slotLabels: slots === undefined ? undefined : splitList(slots),
    avgCookMin: readCount(row, 'avgCookMin', problems),
    servings: readCount(row, 'servings', problems),
    weightG: readCount(row, 'weightG', problems),
  };
}
