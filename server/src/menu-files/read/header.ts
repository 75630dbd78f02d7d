import {
  isTranslated,
  type ColumnField,
  type ColumnUse,
} from '@tableside/core/menu-columns';
import type { Cell } from './cell';
import { languageIn } from './header-language';
import { HEADER_WORDS, NOT_A_SALE_PRICE, SIZE_WORDS } from './header-words';
import { phrases, wordsOf } from './words';

const LONGEST_HEADER = 80;

export const PRICE_FIELDS = ['price', 'priceCents', 'size'] as const;

export const holdsPrices = (field: ColumnField | undefined): boolean =>
  PRICE_FIELDS.some((each) => each === field);

export interface HeaderMeaning extends ColumnUse {
  /** The lower, the surer. */
  rank: number;
  /** The language of the header's own word. */
  writtenIn?: string;
}

const MEANINGS = new Map(
  HEADER_WORDS.flatMap(([field, byLang]) =>
    Object.entries(byLang).flatMap(([writtenIn, list]) =>
      phrases(list).map((phrase) => ({ phrase, field, writtenIn })),
    ),
  ).map(({ phrase, ...meaning }, rank): [string, HeaderMeaning] => [
    phrase,
    { ...meaning, rank },
  ]),
);
const UNSURE = MEANINGS.size;
const SIZES = new Set(phrases(SIZE_WORDS));
const NOT_SOLD_AT = new Set(phrases(NOT_A_SALE_PRICE));
const MEASURE = /(?:^| )\d+( \d+)? (cl|ml|l|oz|cm|in|inch|g|kg|pcs?|pieces)$/;

const meaningOf = (words: string[]) => MEANINGS.get(words.join(' '));

export const isPriceWord = (word: string): boolean =>
  meaningOf(wordsOf(word))?.field === 'price';

/** "name_en", "Description (Spanish)", "English name" */
function withLanguage(
  words: string[],
  isExpected: (code: string) => boolean,
): HeaderMeaning | undefined {
  for (let cut = 1; cut < words.length; cut++) {
    const [start, end] = [words.slice(0, cut), words.slice(cut)];
    for (const [what, language] of [
      [start, end],
      [end, start],
    ] as const) {
      const meaning = meaningOf(what);
      const lang =
        meaning &&
        isTranslated(meaning.field) &&
        languageIn(language, isExpected);
      if (lang) return { ...meaning, lang };
    }
  }
  return undefined;
}

/** "Half", "Price (large)", "price_with_tax" */
function asPrice(words: string[]): HeaderMeaning | undefined {
  const rest = words.filter((word) => !isPriceWord(word));
  const size = rest.join(' ');
  // 'Large', '50 cl' or 'Large (12")'
  const unmeasured = size.replace(MEASURE, '').replace(/ \d+$/, '');
  if (SIZES.has(unmeasured) || (size && !unmeasured))
    return { field: 'size', rank: UNSURE };
  if (rest.length < words.length && !rest.some((word) => NOT_SOLD_AT.has(word)))
    return { field: 'price', rank: UNSURE };
  return ['cost', 'amount'].includes(size)
    ? { field: 'price', rank: 2 * UNSURE }
    : undefined;
}

/** What a header says of its column. `isExpected` admits language codes that would be doubtful on sight. */
export function readHeader(
  header: Cell,
  isExpected: (code: string) => boolean = () => false,
): HeaderMeaning | undefined {
  if (typeof header === 'number' || header.length > LONGEST_HEADER)
    return undefined;
  if (/^\p{Sc}$/u.test(header)) return { field: 'price', rank: UNSURE };
  const spaced = header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  const words = wordsOf(spaced);
  const known = meaningOf(words) ?? withLanguage(words, isExpected);
  if (known) return known;
  const priced = asPrice(words);
  if (priced?.field === 'size') return priced;
  // "Available for sale [Main Street]", "Option 1 value"
  const bare = meaningOf(wordsOf(spaced.replace(/[([].*[)\]]|\d/g, ' ')));
  return bare ? { ...bare, rank: bare.rank + UNSURE } : priced;
}

const sizeHeaders =
  HEADER_WORDS.find(([field]) => field === 'variation')?.[1] ?? {};

/** A title for a group of sizes. */
export function sizeTitle(lang: string): string | undefined {
  const [word] = sizeHeaders[lang.replace(/-.*/, '')]?.split(',') ?? [];
  return word && word.charAt(0).toUpperCase() + word.slice(1);
}
