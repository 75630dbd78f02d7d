import { isFilled, looksLikeAmount, type Cell } from './cell';
import { readHeader } from './header';

export const ROWS_SEARCHED_FOR_HEADER = 30;

interface Header {
  /** -1 for a sheet that starts straight with its dishes. */
  index: number;
  /** How many different fields it names. */
  known: number;
}

/** Whether a row has an amount with something beside it, as a dish's does. */
export const looksLikeDish = (row: Cell[]): boolean =>
  row.filter(isFilled).length > 1 && row.some(looksLikeAmount);

function countKnown(row: Cell[]): number {
  const fields = row.flatMap((cell) => readHeader(cell)?.field ?? []);
  const isDish = row.some((cell) => looksLikeAmount(cell) && !readHeader(cell));
  return row.filter(isFilled).length < 2 || (isDish && fields.length < 3)
    ? 0
    : new Set(fields).size;
}

/** The row that names the most fields, which passes over titles. */
export function findHeader(rows: Cell[][]): Header {
  const counts = rows.slice(0, ROWS_SEARCHED_FOR_HEADER).map(countKnown);
  const known = Math.max(0, ...counts);
  // A later section may have a fuller header than the first; dishes between the two tell.
  const firstDish = rows.findIndex(
    (row, index) =>
      !counts[index] &&
      counts.slice(0, index).some((count) => count > 1) &&
      row.some(looksLikeAmount),
  );
  const candidates = firstDish < 0 ? counts : counts.slice(0, firstDish);
  if (known > 0)
    return { index: candidates.indexOf(Math.max(...candidates)), known };
  // In words that we do not know, it is the fullest row above the first amounts.
  const start = rows.findIndex(looksLikeDish);
  const widths = rows
    .slice(0, start < 0 ? 1 : start)
    .map((row) => row.filter(isFilled).length);
  return {
    index: widths.lastIndexOf(
      Math.max(2, ...widths.slice(-ROWS_SEARCHED_FOR_HEADER)),
    ),
    known,
  };
}
