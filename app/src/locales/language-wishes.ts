import { deviceLanguages } from '../platform/device-languages';

const PHONE_LANGS = deviceLanguages.slice(0, 10).join(',');

/** The guest's pick, or else the phone's languages in order of preference, separated by commas. */
export const languageWishes = (picked?: string | null): string =>
  picked ?? PHONE_LANGS;
