import type { ImportProblem } from '@tableside/core/api';
import { FIELD_LABELS } from '@tableside/core/menu-field-labels';
import { ZodError } from 'zod';
import { ApiError, invalid } from '../http/api-error';
import { someOf } from '../menu/some-of';

export type Place = Pick<ImportProblem, 'row' | 'sheet'>;

/** Why a row cannot be imported. */
export class RowError extends Error {}

export const unreadableFile = (): ApiError =>
  invalid(
    'file',
    'This is not a CSV, TSV or .xlsx file, or it is damaged. Other kinds, such as .xls, .ods, .numbers, PDF or a workbook with a password, cannot be read. Open it in your spreadsheet and save it as .xlsx or “CSV UTF-8”.',
  );

const LONGEST_QUOTE = 60;
const MOST_LISTED = 5000;

export const shortened = (text: string): string =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

export const quoted = (text: string): string => `“${shortened(text)}”`;

export const listed = (texts: readonly string[], most?: number): string =>
  someOf(texts.map(quoted), most);

/** The menu's own rules refuse with a ZodError or an ApiError. Anything else is a fault. */
function causeOf(error: unknown): string {
  if (error instanceof RowError || error instanceof ApiError)
    return error.message;
  const issue = error instanceof ZodError && error.issues[0];
  if (!issue) throw error;
  const part = FIELD_LABELS[String(issue.path[0])];
  return part ? `${part}: ${issue.message}` : issue.message;
}

export class Problems {
  readonly list: ImportProblem[] = [];

  /** Something to check in a row that is imported all the same. */
  note({ row, sheet }: Place, message: string): void {
    this.list.push({ row, sheet, message, skipped: false });
  }

  skip({ row, sheet }: Place, message: string): void {
    this.list.push({ row, sheet, message, skipped: true });
  }

  /** Left-out rows first, each kind in the file's order. */
  inOrder(): ImportProblem[] {
    const sorted = this.list.toSorted(
      (a, b) =>
        Number(b.skipped) - Number(a.skipped) ||
        (a.sheet ?? '').localeCompare(b.sheet ?? '') ||
        a.row - b.row,
    );
    const firstUnlisted = sorted[MOST_LISTED];
    if (!firstUnlisted) return sorted;
    const message = `There are ${sorted.length - MOST_LISTED} more problems, from this row on.`;
    return [...sorted.slice(0, MOST_LISTED), { ...firstUnlisted, message }];
  }

  /** The work's result, or undefined once the reason for its refusal is listed. */
  attempt<T>(place: Place, name: string, work: () => T): T | undefined {
    try {
      return work();
    } catch (error) {
      this.skip(place, (name && `${shortened(name)}: `) + causeOf(error));
      return undefined;
    }
  }
}
