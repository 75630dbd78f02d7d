/** Latin accents, Arabic and Hebrew vowel marks, and the Arabic stretch; kana voicing marks carry meaning and stay. */
const IGNORED =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640/g;

const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  '’': "'",
};
const HAS_EQUIVALENT = new RegExp(
  `[${Object.keys(EQUIVALENTS).join('')}]`,
  'g',
);
const KATAKANA_TO_HIRAGANA = -0x60;

/** The form in which texts are searched: no case, accents, width or kana kind. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(HAS_EQUIVALENT, (letter) => EQUIVALENTS[letter] ?? letter)
    .replace(/[\u30a1-\u30f6]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
    )
    .normalize('NFC');
}

/** Two names are the same if these are. Accents count: "bò" is beef and "bơ" butter. */
export const nameKey = (name = ''): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/** A test that a folded text holds every word of the query, in any order. */
export function searchFor(query: string): (folded: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (folded) => words.every((word) => folded.includes(word));
}
