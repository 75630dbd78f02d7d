import { invalid } from '../../http/api-error';
import { listed, quoted, type Place } from '../problems';
import type { Cell, Sheet } from './cell';
import { findHeader, readHeader } from './header';
import { phraseOf } from './words';

/** A sheet, split at its header. */
export interface Table {
  name: string;
  header: Cell[];
  /** The header's. */
  place: Place;
  above: Cell[][];
  rows: Cell[][];
}

/** Equal for sheets whose columns mean the same, whatever they call the dishes' one. */
function layoutOf(header: Cell[]): string {
  const meanings = header.map((cell) => {
    const meaning = readHeader(cell);
    return meaning
      ? `${meaning.field}:${meaning.lang}`
      : phraseOf(String(cell));
  });
  return meanings.join().replace(/,+$/, '');
}

/** The chosen sheet, or else the one most like a menu together with those laid out the same way. */
export function pickTables(
  sheets: Sheet[],
  chosen?: string,
): [Table, ...Table[]] {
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
  const alike = candidates.filter(
    (other) =>
      other !== best &&
      best.known > 0 &&
      layoutOf(other.header) === layoutOf(best.header),
  );
  const toTable = ({
    name,
    index,
    header,
    above,
    rows,
  }: typeof best): Table => ({
    name,
    header,
    above,
    rows,
    place: { row: index + 1, sheet: alike.length > 0 ? name : undefined },
  });
  return [toTable(best), ...alike.map(toTable)];
}

export const placeOf = ({ place }: Table, index: number): Place => ({
  ...place,
  row: place.row + index + 1,
});
