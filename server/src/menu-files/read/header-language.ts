import { distinct } from '@tableside/core/api';
import { canonicalLang } from '@tableside/core/translation';
import { languageName } from '../../menu/language-names';
import { lookupIn } from './words';

/** Codes taken for a language on sight. "id" and "no" are left out: `item_id` is not Indonesian. */
const USUAL =
  'en es fr de it pt nl ca eu gl cs sk pl hu ro bg hr sr sl el tr ru uk sv da nb fi et lv lt sq ka hy ar he fa ur hi bn ta th vi ms km ja zh ko am sw'.split(
    ' ',
  );

const NICKNAMES: [string, string][] = [
  ['en', 'eng'],
  ['es', 'esp'],
  ['ja', 'jp'],
  ['zh', 'cn'],
  ['ko', 'kr'],
  ['cs', 'cz'],
  ['el', 'gr'],
  ['uk', 'ua'],
  ['vi', 'vn'],
  ['ar', 'عربي'],
];

/** The given languages, then the usual ones. */
export const languageChoices = (first: string[]) =>
  distinct([...first, ...USUAL, 'id']).map((code) => ({
    code,
    name: languageName(code),
  }));

const languageCalled = lookupIn([
  ...[...USUAL, 'id', 'no'].map(
    (code) =>
      [code, `${languageName(code)}, ${languageName(code, code)}`] as const,
  ),
  ...NICKNAMES,
]);

/** The language that part of a header stands for: "en", "pt br", "Español". */
export function languageIn(
  words: string[],
  isExpected: (code: string) => boolean,
): string | undefined {
  const [first = '', ...subtags] = words;
  const named = languageCalled(words.join(' '));
  const code = canonicalLang(words.join('-'));
  if (code && isExpected(code)) return code;
  const plausible =
    USUAL.includes(first) &&
    subtags.every((tag) => /^([a-z]{2}|\d{3}|han[st]|latn|cyrl)$/.test(tag));
  return named ?? (plausible ? code : undefined);
}

/** Kana comes before Han, which Japanese uses too. */
const SCRIPTS: [string, RegExp][] = [
  ['ja', /[\p{sc=Hiragana}\p{sc=Katakana}]/u],
  ['ko', /\p{sc=Hangul}/u],
  ['zh', /\p{sc=Han}/u],
  ['ar', /\p{sc=Arabic}/u],
  ['he', /\p{sc=Hebrew}/u],
  ['th', /\p{sc=Thai}/u],
  ['el', /\p{sc=Greek}/u],
  ['hi', /\p{sc=Devanagari}/u],
  ['ru', /\p{sc=Cyrillic}/u],
];

/** The likeliest language of texts that are not in Latin letters. */
export const languageOfScript = (texts: string[]): string | undefined =>
  SCRIPTS.find(
    ([, script]) =>
      texts.filter((text) => script.test(text)).length > texts.length / 3,
  )?.[0];
