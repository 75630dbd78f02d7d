const BULLET = /^\s*(?:[•·▪]|[-*–]\s|\d+[.)]\s)/;
/** One ingredient on a line of several: brackets and decimal commas ("3,5% milk") do not end it. */
const LISTED = /(?:\([^)]*\)|（[^）]*）|\d,\d|[^,;،؛、，；•\t])+/g;

/** Reads ingredients as people paste them: one to a line, or on a single line with commas. */
export function parseIngredients(typed: string): string[] {
  const parts = typed.includes('\n')
    ? typed.split('\n').map((line) => line.replace(BULLET, ''))
    : (typed.match(LISTED) ?? []);
  return parts.map((part) => part.trim()).filter(Boolean);
}

/** One to a line. A lone ingredient with a comma in it keeps its line end, so that it reads back whole. */
export function ingredientsText(list: readonly string[]): string {
  const text = list.join('\n');
  return parseIngredients(text).length > list.length ? `${text}\n` : text;
}
