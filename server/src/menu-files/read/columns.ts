import type { ImportSettings } from '@tableside/core/api';
import {
  isTranslated,
  usesClash,
  type ColumnField,
  type ColumnUse,
} from '@tableside/core/menu-columns';
import { invalid } from '../../http/api-error';
import { quoted } from '../problems';
import type { StoredMenu } from '../stored-menu';
import { isFilled, looksLikeAmount, type Cell } from './cell';
import { readHeader, type HeaderMeaning } from './header';
import { languageOfScript } from './header-language';
import { readFlag, readOnSale, saysNothing } from './value-words';

export interface Column extends ColumnUse {
  index: number;
  key: string;
  header: string;
  /** Its filled cells, repeated headers aside. */
  values: string[];
  /** What its header says, whether or not it is used that way. */
  meaning: HeaderMeaning | undefined;
  /** Whether the admin set its use. */
  chosen: boolean;
}

export const columnsOf = (
  columns: Column[],
  ...fields: ColumnField[]
): Column[] => columns.filter(({ field }) => fields.includes(field));

/** Whether Export wrote the sheet. */
export const isExport = (columns: Column[]): boolean =>
  columns.some(({ field }) => field === 'rowType');

const FLAGS: ColumnField[] = [
  'available',
  'hidden',
  'vegetarian',
  'vegan',
  'halal',
  'spicy',
];

const shareOf = (
  { values }: Column,
  test: (value: string) => boolean,
): number => values.filter(test).length / (values.length || 1);

/** Whether the cells bear the header out: a "Category" of ids, or a "Status" of dates, does not. */
function suits(column: Column, field: ColumnField): boolean {
  if (FLAGS.includes(field))
    return (
      shareOf(
        column,
        (value) => (readFlag(value) ?? readOnSale(value)) === undefined,
      ) <= 0.5
    );
  if (field === 'size') return shareOf(column, looksLikeAmount) >= 0.5;
  if (field === 'name' || field === 'category')
    return shareOf(column, (value) => /^\d+$/.test(value)) < 0.6;
  return true;
}

function describeColumns(
  header: Cell[],
  rows: Cell[][],
  languages: string[],
): Column[] {
  const width = rows.reduce(
    (most, row) => Math.max(most, row.findLastIndex(isFilled) + 1),
    header.length,
  );
  const headers = Array.from({ length: width }, (_, index) =>
    String(header[index] ?? ''),
  );
  const exported = headers.some(
    (text) => readHeader(text)?.field === 'rowType',
  );
  return headers.map((text, index) => ({
    index,
    key:
      text && headers.indexOf(text) === headers.lastIndexOf(text)
        ? text
        : `#${index + 1}`,
    header: text,
    values: rows
      .map((row) => String(row[index] ?? ''))
      .filter(
        (value) =>
          !saysNothing(value) && value.toLowerCase() !== text.toLowerCase(),
      ),
    meaning: readHeader(
      text,
      (code) => exported || (languages.includes(code) && code !== 'id'),
    ),
    field: 'ignore',
    chosen: false,
  }));
}

/** Gives a column a use unless another has it. */
function claim(columns: Column[], column: Column, use: ColumnUse): void {
  if (!columns.some((other) => other !== column && usesClash(other, use)))
    Object.assign(column, { field: use.field, lang: use.lang });
}

/** The language of a text column whose header gives none, such as `name` beside `name_en`. */
function languageOf(
  column: Column,
  field: ColumnField,
  columns: Column[],
  defaultLang: string,
): string | undefined {
  const taken = columnsOf(columns, field).map(({ lang }) => lang);
  const bareName = columns.find(
    (other) => other.field === 'name' && !other.meaning?.lang && !other.chosen,
  );
  if (field !== 'name' && bareName) return bareName.lang;
  if (!taken.includes(defaultLang)) return defaultLang;
  // Beside another bare column it is a different thing, as "Genre" is beside "Category".
  if (columns.some((other) => other.field === field && !other.meaning?.lang))
    return undefined;
  return languageOfScript(column.values) ?? column.meaning?.writtenIn;
}

function applyChoices(
  columns: Column[],
  choices: ImportSettings['columns'] = {},
  defaultLang: string,
): void {
  for (const [
    key,
    { field, lang = isTranslated(field) ? defaultLang : undefined },
  ] of Object.entries(choices)) {
    const column = columns.find((each) => each.key === key);
    if (!column) continue;
    claim(columns, column, { field, lang });
    if (column.field !== field)
      throw invalid(
        'columns',
        `The column ${quoted(key)} has the same use as another.`,
      );
    column.chosen = true;
  }
}

function applyHeaders(
  columns: Column[],
  languages: string[],
  defaultLang: string,
): void {
  const exported = columns.some(({ meaning }) => meaning?.field === 'rowType');
  // Filled columns go first, then those that state their language, then the surest.
  const order = ({ values, meaning }: Column) =>
    (values.length > 0 ? 0 : 2e6) +
    (meaning?.lang ? 0 : 1e6) +
    (meaning?.rank ?? 0);
  for (const column of columns.toSorted((a, b) => order(a) - order(b))) {
    const { meaning } = column;
    if (
      column.chosen ||
      !meaning ||
      !(exported || suits(column, meaning.field))
    )
      continue;
    const { field, lang: stated } = meaning;
    // Each shop of a chain has such a column, and only the first is this restaurant's.
    if (
      column.header.includes('[') &&
      columns.some((other) => other.field === field)
    )
      continue;
    // `name_pt` fills the pt-BR that the restaurant has.
    const offered =
      stated &&
      !exported &&
      !languages.includes(stated) &&
      languages.find((code) => code.startsWith(`${stated}-`));
    const lang = isTranslated(field)
      ? offered || stated || languageOf(column, field, columns, defaultLang)
      : undefined;
    if (lang || !isTranslated(field)) claim(columns, column, { field, lang });
  }
}

/** With no header to go by, the names are the most varied text, and a lone column of amounts is the price. */
function applyContents(columns: Column[], defaultLang: string): void {
  const unknown = columns.filter(
    ({ meaning, chosen, values }) => !meaning && !chosen && values.length > 0,
  );
  const [amounts, otherAmounts] = unknown.filter(
    (column) => shareOf(column, looksLikeAmount) > 0.8,
  );
  if (amounts && !otherAmounts && columns.every(({ header }) => !header))
    claim(columns, amounts, { field: 'price' });
  if (columns.some(({ field }) => field === 'name')) return;
  const texts = unknown.filter(
    (column) => shareOf(column, looksLikeAmount) < 0.5,
  );
  const variety = ({ values }: Column) => new Set(values).size;
  const names = texts.find(
    (column) => variety(column) >= 0.8 * Math.max(...texts.map(variety)),
  );
  if (names) claim(columns, names, { field: 'name', lang: defaultLang });
}

/** What each column holds: as the admin chose, else as its header says, else as its cells suggest. */
export function assignColumns(
  header: Cell[],
  rows: Cell[][],
  menu: StoredMenu,
  choices: ImportSettings['columns'],
): Column[] {
  const { defaultLang } = menu.restaurant;
  const languages = [defaultLang, ...menu.languages.map(({ code }) => code)];
  const columns = describeColumns(header, rows, languages);
  applyChoices(columns, choices, defaultLang);
  applyHeaders(columns, languages, defaultLang);
  applyContents(columns, defaultLang);
  return columns;
}
