import { ar } from './ar';
import type { Catalogue, ShippedLang } from './catalogue';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { zh } from './zh';

/** Every catalogue at once, for the server. The app loads them one by one. */
export const SHIPPED_TEXTS: Record<ShippedLang, Catalogue> = {
  en,
  es,
  fr,
  de,
  ar,
  zh,
  ja,
};
