import { invalid } from '../../http/api-error';
import { listed, quoted, type Place } from '../problems';
import type { Cell, Sheet } from './cell';
import { findHeader } from './find-header';
import { holdsPrices, readHeader } from './header';

/** A sheet, split at its header. */
export interface Table {
  name: string;
  header: Cell[];
  /** The header's. */
  place: Place;
  above: Cell[][];
  rows: Cell[][];
}

const hasPrices = (header: Cell[]): boolean =>
  header.some((cell) => holdsPrices(readHeader(cell)?.field));

/** The chosen sheet, or else every one whose header has prices, or else the one most like a menu. */
export function pickTables(sheets: Sheet[], chosen?: string): Table[] {
  const candidates = sheets
    .filter(({ name }) => !chosen || name === chosen)
    .map(({ name, rows }) => {
      const { index, known } = findHeader(rows);
      return {
        name,
        known,
        index,
        header: rows[index] ?? [],
        above: rows.slice(0, Math.max(index, 0)),
        rows: rows.slice(index + 1),
      };
    });
  const [best] = candidates.toSorted((a, b) => b.known - a.known);
  if (!best)
    throw invalid(
      'sheet',
      `The file has no sheet ${quoted(chosen ?? '')}. It has ${listed(sheets.map(({ name }) => name))}.`,
    );
  const priced = candidates.filter(({ header }) => hasPrices(header));
  return (priced.length > 0 ? priced : [best]).map(
    ({ name, index, header, above, rows }) => ({
      name,
      header,
      above,
      rows,
      place: { row: index + 1, sheet: priced.length > 1 ? name : undefined },
    }),
  );
}
