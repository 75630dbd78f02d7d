import { isFilled, looksLikeAmount, type Cell } from './cell';
import { readHeader } from './header';
import type { Row } from './row';

export const PRICES = ['price', 'priceCents', 'size'] as const;

/** Whether a row among the dishes is a header again, as hand-kept sheets have for each section. */
export function isHeader({ cells, columns }: Row, first: Cell[]): boolean {
  const filled = cells.filter(isFilled);
  if (filled.length < 2) return false;
  const keyColumns = (['name', ...PRICES] as const).flatMap(columns);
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

/** Whether a later header puts something else where the first had names or prices. */
export function movesColumns({ cells, columns }: Row): boolean {
  const priced = PRICES.flatMap(columns).map(({ index }) => index);
  return cells.some((cell, index) => {
    const field = readHeader(cell)?.field;
    if (field === 'name')
      return !columns('name').some((column) => column.index === index);
    return (
      field !== undefined &&
      priced.includes(index) &&
      !PRICES.some((price) => price === field)
    );
  });
}
