import { getLocales } from 'expo-localization';
import { usePreference } from '../store/hooks';

const PHONE_LANGS = getLocales()
  .slice(0, 10)
  .map((locale) => locale.languageTag)
  .join(',');

/** The guest's pick, or else the phone's languages in order of preference, separated by commas. */
export function useWantedLang(): string {
  return usePreference('lang')[0] ?? PHONE_LANGS;
}
