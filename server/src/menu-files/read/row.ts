import type { ColumnField } from '@tableside/core/menu-columns';
import type { Texts } from '@tableside/core/translation';
import { quoted, RowError, type Place } from '../problems';
import { isFilled, type Cell } from './cell';
import type { Column } from './columns';

/** Replacement marks, control codes, UTF-8 or another script read as Latin-1, and the "???" that saving in a narrow encoding leaves. */
const GARBLED =
  /[\ufffd\u0080-\u009f]|[ÂÃ][\u00a1-\u00bf]|â€|[À-ÿ]{5}|(?:[ÐÑØÙ][\u00a1-\u00bf]){2}|(?:^|\s)\?{2,}/;

export type ColumnsByField = (field: ColumnField) => Column[];

export function byField(columns: Column[]): ColumnsByField {
  const found = new Map<ColumnField, Column[]>();
  for (const column of columns)
    found.set(column.field, [...(found.get(column.field) ?? []), column]);
  return (field) => found.get(field) ?? [];
}

export class Row {
  readonly place: Place;
  readonly cells: Cell[];
  readonly columns: ColumnsByField;
  /** In an exported sheet text is taken exactly, and an emptied cell clears what is stored. */
  readonly exact: boolean;

  constructor(place: Place, cells: Cell[], columns: ColumnsByField) {
    this.place = place;
    this.cells = cells;
    this.columns = columns;
    this.exact = columns('rowType').length > 0;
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
    return fields.some((field) =>
      this.columns(field).some(({ index }) => isFilled(this.cells[index])),
    );
  }

  assertReadable(): void {
    const ignored = this.columns('ignore');
    const garbled = this.cells.find(
      (cell, index) =>
        GARBLED.test(String(cell)) &&
        !ignored.some((column) => column.index === index),
    );
    if (garbled !== undefined)
      throw new RowError(
        `The text ${quoted(String(garbled))} is unreadable. Choose another encoding, or save the file as .xlsx or “CSV UTF-8”.`,
      );
  }
}
