import { isFilled, looksLikeAmount, type Cell } from './cell';
import { holdsPrices, PRICE_FIELDS, readHeader } from './header';
import type { Row } from './row';

/** Whether a row among the dishes is a header again, as hand-kept sheets have for each section. */
export function isHeader(row: Row, first: Cell[]): boolean {
  const { cells } = row;
  const filled = cells.filter(isFilled);
  if (filled.length < 2) return false;
  const keyColumns = row.columns('name', ...PRICE_FIELDS);
  if (
    first.length > 0 &&
    keyColumns.every(({ index }) => cells[index] === first[index])
  )
    return true;
  if (
    filled.some(
      (cell) => looksLikeAmount(cell) && readHeader(cell)?.field !== 'size',
    )
  )
    return false;
  const fields = filled.map((cell) => readHeader(cell)?.field);
  return (
    fields.includes('price') ||
    fields.filter((field) => field === 'size').length > 1
  );
}

/** Whether a later header gives a column another use than the first did. A section may name its own sizes. */
export function movesColumns(header: Row): boolean {
  return header.cells.some((cell, index) => {
    const field = readHeader(cell)?.field;
    const column = header.columnAt(index);
    if (!field || field === column?.meaning?.field) return false;
    if (field === 'name') return column?.field !== 'name';
    // Above the names stands the section's title, which may be any word.
    if (!column || column.field === 'ignore' || column.field === 'name')
      return false;
    return (
      field !== column.field &&
      !(holdsPrices(field) && holdsPrices(column.field))
    );
  });
}
