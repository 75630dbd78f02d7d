import type { Catalogue, TextKey } from '@tableside/core/guest-texts/catalogue';
import { en } from '@tableside/core/guest-texts/en';
import { isRightToLeft } from '@tableside/core/translation';
import { I18n } from 'i18n-js';
import { createContext, use } from 'react';

export type Translate = (
  key: TextKey,
  values?: Record<string, string | number>,
) => string;

interface Texts {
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
): Texts {
  // Keys are flat and hold dots, so the separator is one that never occurs.
  const i18n = new I18n(
    { en: { ...shipped, ...own } },
    { defaultSeparator: '|' },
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

/** Staff screens have no provider above them, and so read English. */
export const TextsContext = createContext(createTexts('en', en));

export const useTexts = (): Texts => use(TextsContext);
