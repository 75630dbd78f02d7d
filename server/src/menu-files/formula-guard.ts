// A spreadsheet runs a CSV cell that starts like a formula, unless an apostrophe comes first.
// Text that already has one gets another, so that removing it is exact.

export const guarded = (text: string): string =>
  text.replace(/^(?='*[=+\-@])/, "'");

export const unguarded = (text: string): string =>
  text.replace(/^'(?='*[=+\-@])/, '');
