import type { Texts } from '@tableside/core/translation';
import { splitList } from '../cell-lists';
import { firstName } from '../drafts';
import { listed, type Problems } from '../problems';
import { isFilled, type Cell } from './cell';
import { readHeader } from './header';
import { isHeader, movesColumns, PRICES } from './later-headers';
import { Row, type ColumnsByField } from './row';
import { placeOf, type Table } from './tables';

export interface SectionRow {
  row: Row;
  category: Texts;
  /** The header above it, which names this section's sizes. */
  header: Cell[];
}

/** Square writes "Drinks > Hot (2I7RGOAKS7B3EZAWQDGIRNHS)". */
const plainCategory = (text: string): string =>
  text.replace(/ \([A-Z0-9]{24}\)$/, '').replace(/^.* > /, '');

function ownCategory(row: Row, lang: string): Texts {
  const named = Object.entries(row.texts('category'));
  const [listedFirst] = splitList(row.text('categoryList') ?? '');
  if (named.length === 0 && listedFirst) named.push([lang, listedFirst]);
  return Object.fromEntries(
    named.map(([code, text]) => [code, plainCategory(text)]),
  );
}

/** The words of a row that holds nothing but a title, in one cell or in one per language. */
function titleIn(row: Row, lang: string): Texts | undefined {
  const filled = row.cells.filter(isFilled);
  const names = row.texts(row.has('category') ? 'category' : 'name');
  if (filled.length === 0) return undefined;
  if (Object.keys(names).length === filled.length) return names;
  const [text] = filled;
  const leads =
    row.cells.findIndex(isFilled) < (row.columns('name')[0]?.index ?? 0);
  return filled.length === 1 &&
    leads &&
    !row.has('handle') &&
    /\p{L}/u.test(String(text))
    ? { [lang]: String(text) }
    : undefined;
}

/** A header such as "Curries | Half | Full" is its section's title too. */
function nameCellTitle(header: Row, lang: string): Texts | undefined {
  const title = header.text('name');
  return title && readHeader(title)?.field !== 'name'
    ? { [lang]: title }
    : undefined;
}

/** Where the header repeats, the first section's title is just above it or in it, like the others'. */
function openingTitle(
  table: Table,
  rows: Row[],
  headers: Set<Row>,
  lang: string,
): Texts | undefined {
  const [later] = headers;
  if (!later) return undefined;
  const asRow = (cells: Cell[] = []) =>
    new Row(table.place, cells, later.columns);
  if (
    rows.some(
      (row, index) => headers.has(rows[index + 1] ?? row) && titleIn(row, lang),
    )
  )
    return titleIn(
      asRow(table.above.findLast((cells) => cells.some(isFilled))),
      lang,
    );
  return nameCellTitle(later, lang) && nameCellTitle(asRow(table.header), lang);
}

/** Merged cells leave a category on the first row of its run only. */
function isWrittenOncePerRun(rows: Row[], lang: string): boolean {
  const names = rows
    .filter((row) => row.has('name'))
    .map((row) => firstName(ownCategory(row, lang)));
  const written = names.filter(Boolean);
  const runs = names.filter((name, index) => name && names[index + 1] === '');
  return (
    !!names[0] && runs.length > 1 && new Set(written).size === written.length
  );
}

/** A table's dish rows, each with its category: from its own cell, a heading above it, or the sheet's name. */
export function readSections(
  table: Table,
  columns: ColumnsByField,
  problems: Problems,
): SectionRow[] {
  const lang = columns('name')[0]?.lang ?? '';
  const rows = table.rows.map(
    (cells, index) => new Row(placeOf(table, index), cells, columns),
  );
  const filled = rows.filter(({ cells }) => cells.some(isFilled));
  const headers = new Set(filled.filter((row) => isHeader(row, table.header)));
  const hasCategories = filled.some((row) =>
    row.has('category', 'categoryList'),
  );
  const hasPrices = PRICES.flatMap(columns).length > 0;
  const fillsDown = isWrittenOncePerRun(filled, lang);
  if (fillsDown)
    problems.note(
      table.place,
      'Each category is written once, so it is applied to the rows beneath it.',
    );

  const titleInHeader = (row: Row) =>
    hasCategories ? undefined : nameCellTitle(row, lang);
  let heading = hasCategories
    ? undefined
    : openingTitle(table, filled, headers, lang);

  const found: SectionRow[] = [];
  const headings: string[] = heading ? [firstName(heading)] : [];
  let header = table.header;
  let moved = false;
  filled.forEach((row, index) => {
    if (headers.has(row)) {
      header = row.cells;
      heading = titleInHeader(row) ?? heading;
      moved = movesColumns(row);
      return;
    }
    const title = titleIn(row, lang);
    const next = filled[index + 1];
    // A name alone could as well be a dish that lacks its price: it heads a section only in a file that has them.
    const opens =
      index === 0 ||
      !!heading ||
      row.place.row - 1 !== filled[index - 1]?.place.row ||
      headers.has(next ?? row);
    if (
      title &&
      (!row.has('name') ||
        (hasPrices && !hasCategories && opens && next && !titleIn(next, lang)))
    ) {
      heading = title;
      headings.push(firstName(title));
      return;
    }
    if (moved)
      return problems.skip(
        row.place,
        'This section orders its columns differently from the first.',
      );
    const own = ownCategory(row, lang);
    if (fillsDown && firstName(own)) heading = own;
    const sheet =
      table.place.sheet && !hasCategories ? { [lang]: table.name } : {};
    found.push({
      row,
      header,
      category: firstName(own) ? own : (heading ?? sheet),
    });
  });
  if (headings.length > 0)
    problems.note(
      table.place,
      `Rows with nothing but a title are read as categories: ${listed(headings, 30)}.`,
    );
  return found;
}
