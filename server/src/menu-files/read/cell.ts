/** A workbook's numbers stay numbers, so that 1.25 is never taken for typed text. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  rows: Cell[][];
}

export const isFilled = (cell: Cell | undefined): boolean =>
  cell !== undefined && cell !== '';

/** Figures with at most a currency beside them. */
export const looksLikeAmount = (cell: Cell | undefined): boolean =>
  /^\P{Nd}{0,4}\p{Nd}[\p{Nd}.,'\s]*\P{Nd}{0,5}$/u.test(String(cell ?? ''));
