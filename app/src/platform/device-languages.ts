import { getLocales } from 'expo-localization';

/** Best first. */
export const deviceLanguages: readonly string[] = getLocales().map(
  (locale) => locale.languageTag,
);
