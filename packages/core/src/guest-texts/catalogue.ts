import { matchLang } from '../translation';
import type { en } from './en';

/** Keys are flat. A text names its values as `%{name}` and has no plural forms, so that an owner can reword it. */
export type TextKey = keyof typeof en;
export type Catalogue = Record<TextKey, string>;

/** A translation of one of the English files. */
export type Area<English> = Record<keyof English, string>;

export const SHIPPED_LANGS = [
  'en',
  'es',
  'fr',
  'de',
  'ar',
  'zh',
  'ja',
] as const;
export type ShippedLang = (typeof SHIPPED_LANGS)[number];

export function shippedLangFor(wishes: readonly string[]): ShippedLang {
  const match = matchLang(wishes, SHIPPED_LANGS);
  return SHIPPED_LANGS.find((lang) => lang === match) ?? 'en';
}
