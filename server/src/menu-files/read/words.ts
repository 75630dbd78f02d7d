import { foldText } from '@tableside/core/search-text';

/** The form in which headers and cell values are looked up: folded words, without punctuation. */
export const wordsOf = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];

export const phraseOf = (text: string): string => wordsOf(text).join(' ');

/** The phrases of a comma-separated list. */
export const phrases = (list: string): string[] =>
  list.split(',').map(phraseOf);

/** Looks a text up in a table of meanings and the phrases for each. */
export function lookupIn<Meaning>(
  table: readonly (readonly [Meaning, string])[],
): (text: string) => Meaning | undefined {
  const meanings = new Map(
    table.flatMap(([meaning, list]) =>
      phrases(list).map((phrase) => [phrase, meaning] as const),
    ),
  );
  // Most cells are already in that form, and folding is slow.
  return (text) => meanings.get(text) ?? meanings.get(phraseOf(text));
}
