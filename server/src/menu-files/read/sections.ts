import { mapTranslated } from '@tableside/core/menu-texts';
import type { Texts } from '@tableside/core/translation';
import { splitList } from '../cell-lists';
import { firstName } from '../drafts';
import { listed, type Problems } from '../problems';
import type { Cell } from './cell';
import type { Column } from './columns';
import { holdsPrices } from './header';
import { findHeadings, titleInHeader } from './headings';
import { isHeader, movesColumns } from './later-headers';
import { Row, rowsOf } from './row';
import type { Table } from './tables';

export interface SectionRow {
  row: Row;
  category: Texts;
  /** The header above it, which names this section's sizes. */
  header: Cell[];
}

/** Square writes "Drinks > Hot (2I7RGOAKS7B3EZAWQDGIRNHS)". */
const plainCategory = (text: string): string =>
  text.replace(/ \([A-Z0-9]{24}\)$/, '').replace(/^.* > /, '');

function ownCategory(row: Row): Texts | undefined {
  if (row.has('category'))
    return mapTranslated(row.texts('category'), plainCategory);
  const [listedFirst] = splitList(row.text('categoryList') ?? '');
  return listedFirst ? { [row.lang]: plainCategory(listedFirst) } : undefined;
}

/** Merged cells leave a category on the first row of its run only. Counts such runs. */
function countMergedRuns(rows: Row[]): number {
  const names = rows
    .filter((row) => row.has('name'))
    .map((row) => firstName(ownCategory(row) ?? {}));
  const written = names.filter(Boolean);
  if (!names[0] || new Set(written).size < written.length) return 0;
  return names.filter((name, index) => name && names[index + 1] === '').length;
}

function noteUncategorised(found: SectionRow[], problems: Problems): void {
  const rows = found
    .filter(({ row, category }) => row.has('name') && !firstName(category))
    .map(({ row }) => row);
  if (rows[0])
    problems.note(
      rows[0].place,
      `No category is given for ${listed(rows.map((row) => row.text('name') ?? ''))}. If one higher up is meant, write it on each row, or as a title beneath the header.`,
    );
}

/** A table's dish rows, each with its category: from its own cell, a heading above it, or the sheet's name. */
export function readSections(
  table: Table,
  columns: Column[],
  problems: Problems,
): SectionRow[] {
  const rows = rowsOf(table.rows, table.place, columns);
  const hasCategories = rows.some((row) => row.has('category', 'categoryList'));
  const namesCanHead =
    !hasCategories && columns.some(({ field }) => holdsPrices(field));
  const layout = {
    above: rowsOf(table.above, { ...table.place, row: 0 }, columns),
    header: new Row(table.place, table.header, columns),
    rows,
    laterHeaders: new Set(rows.filter((row) => isHeader(row, table.header))),
    namesCanHead,
  };
  const headings = findHeadings(layout, problems);
  // One run alone could as well be a few dishes with no category.
  const mergedRuns = countMergedRuns(rows);
  const fillsDown = mergedRuns > 1;
  const sheetName =
    table.place.sheet && !hasCategories
      ? { [layout.header.lang]: table.name }
      : {};

  const found: SectionRow[] = [];
  let heading = headings.get(layout.header);
  let header = table.header;
  let moved = false;
  for (const row of rows) {
    if (layout.laterHeaders.has(row)) {
      header = row.cells;
      heading = (namesCanHead && titleInHeader(row)) || heading;
      moved = movesColumns(row);
    } else if (headings.has(row)) {
      heading = headings.get(row);
    } else if (moved) {
      problems.skip(
        row.place,
        'This section orders its columns differently from the first.',
      );
    } else {
      const own = ownCategory(row);
      if (fillsDown) heading = own ?? heading;
      found.push({ row, header, category: own ?? heading ?? sheetName });
    }
  }

  if (fillsDown)
    problems.note(
      table.place,
      'Each category is written once, so it is applied to the rows beneath it.',
    );
  if (headings.size > 0)
    problems.note(
      table.place,
      `Rows with nothing but a title are read as categories: ${listed([...headings.values()].map(firstName), 30)}.`,
    );
  if (headings.size > 0 || mergedRuns > 0) noteUncategorised(found, problems);
  return found;
}
