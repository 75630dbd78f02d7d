import { I18n } from 'i18n-js';
import { isRightToLeft } from '../translation';
import type { Catalogue, TextKey } from './catalogue';

export type Translate = (
  key: TextKey,
  values?: Record<string, string | number>,
) => string;

export interface Translator {
  t: Translate;
  lang: string;
  rtl: boolean;
}

/** Keeps a name's letters and figures in their own order inside text that runs the other way. */
const isolated = (text: string): string => `\u2068${text}\u2069`;

/** `own` is the restaurant's wording, which wins over the shipped one. */
export function createTexts(
  lang: string,
  shipped: Catalogue,
  own: Record<string, string> = {},
): Translator {
  // Keys are flat and hold dots, so the separator is one that never occurs. A placeholder is a
  // plain word, because i18n-js makes a regular expression of whatever an owner types into one.
  const i18n = new I18n(
    { en: { ...shipped, ...own } },
    { defaultSeparator: '|', placeholder: /%\{(\w+)\}/g },
  );
  const numbers = new Intl.NumberFormat(lang);
  const rtl = isRightToLeft(lang);
  const asText = ([name, value]: [string, string | number]) => [
    name,
    typeof value === 'number'
      ? numbers.format(value)
      : rtl
        ? isolated(value)
        : value,
  ];
  return {
    lang,
    rtl,
    t: (key, values = {}) =>
      i18n.t(key, Object.fromEntries(Object.entries(values).map(asText))),
  };
}
