import type { ColumnField } from '@tableside/core/menu-columns';
import type { Texts } from '@tableside/core/translation';
import { quoted, RowError, type Place } from '../problems';
import { isFilled, type Cell } from './cell';
import { columnsOf, isExport, type Column } from './columns';
import { holdsPrices } from './header';
import { saysNothing } from './value-words';

/** Replacement marks, control codes, UTF-8 or another script read as Latin-1, and the "???" that saving in a narrow encoding leaves. */
const GARBLED =
  /[\ufffd\u0080-\u009f]|[ÂÃ][\u00a1-\u00bf]|â€|[À-ÿ]{5}|(?:[ÐÑØÙ][\u00a1-\u00bf]){2}|(?:^|\s)\?{2,}/;

export class Row {
  readonly place: Place;
  readonly cells: Cell[];
  /** In an exported sheet text is taken exactly, and an emptied cell clears what is stored. */
  readonly exact: boolean;
  private readonly allColumns: Column[];

  constructor(place: Place, cells: Cell[], columns: Column[]) {
    this.place = place;
    this.allColumns = columns;
    this.exact = isExport(columns);
    // A dash for a price is kept, since it tells a dish from a heading.
    const isKept = (cell: Cell, index: number) =>
      this.exact ||
      holdsPrices(columns[index]?.field) ||
      !saysNothing(String(cell));
    this.cells = cells.map((cell, index) => (isKept(cell, index) ? cell : ''));
  }

  columns(...fields: ColumnField[]): Column[] {
    return columnsOf(this.allColumns, ...fields);
  }

  columnAt(index: number): Column | undefined {
    return this.allColumns[index];
  }

  /** The language of the leading name column, and so of any text that states none. */
  get lang(): string {
    return this.columns('name')[0]?.lang ?? '';
  }

  textAt({ index }: Column): string {
    const text = String(this.cells[index] ?? '');
    return this.exact
      ? text
      : text
          .normalize('NFC')
          .replace(/[\u200b\ufeff]/g, '')
          .replace(/[^\S\n\u3000]+/g, ' ')
          .trim();
  }

  /** The field's first filled cell; undefined if the row leaves what is stored alone. */
  text(field: ColumnField): string | undefined {
    const texts = this.columns(field).map((column) => this.textAt(column));
    return texts.find(Boolean) ?? (this.exact ? texts[0] : undefined);
  }

  texts(field: ColumnField): Texts {
    return Object.fromEntries(
      this.columns(field)
        .map((column) => [column.lang ?? '', this.textAt(column)] as const)
        .filter(([, text]) => text || this.exact),
    );
  }

  has(...fields: ColumnField[]): boolean {
    return this.columns(...fields).some(({ index }) =>
      isFilled(this.cells[index]),
    );
  }

  assertReadable(): void {
    const garbled = this.cells.find(
      (cell, index) =>
        GARBLED.test(String(cell)) && this.columnAt(index)?.field !== 'ignore',
    );
    if (garbled !== undefined)
      throw new RowError(
        `The text ${quoted(String(garbled))} is unreadable. Choose another encoding, or save the file as .xlsx or “CSV UTF-8”.`,
      );
  }
}

/** The rows that hold anything, numbered on from the place above them. */
export const rowsOf = (
  rows: Cell[][],
  above: Place,
  columns: Column[],
): Row[] =>
  rows
    .map(
      (cells, index) =>
        new Row({ ...above, row: above.row + index + 1 }, cells, columns),
    )
    .filter(({ cells }) => cells.some(isFilled));
