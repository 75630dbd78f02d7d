import type {
  Catalogue,
  ShippedLang,
} from '@tableside/core/guest-texts/catalogue';
import { en } from '@tableside/core/guest-texts/en';

/** Each language but English is a chunk of its own on the web. */
export const loadCatalogue: Record<ShippedLang, () => Promise<Catalogue>> = {
  en: async () => en,
  es: async () => (await import('@tableside/core/guest-texts/es')).es,
  fr: async () => (await import('@tableside/core/guest-texts/fr')).fr,
  de: async () => (await import('@tableside/core/guest-texts/de')).de,
  ar: async () => (await import('@tableside/core/guest-texts/ar')).ar,
  zh: async () => (await import('@tableside/core/guest-texts/zh')).zh,
  ja: async () => (await import('@tableside/core/guest-texts/ja')).ja,
};
