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
  const asText = ([name, value]: [string, string | number]) => [
    name,
    typeof value === 'number' ? numbers.format(value) : value,
  ];
  return {
    lang,
    rtl: isRightToLeft(lang),
    t: (key, values = {}) =>
      i18n.t(key, Object.fromEntries(Object.entries(values).map(asText))),
  };
}

/** Staff screens have no provider above them, and so read English. */
export const TextsContext = createContext(createTexts('en', en));

export const useTexts = (): Texts => use(TextsContext);
