import { usePreference } from '../store/hooks';
import { languageWishes } from './language-wishes';

export const useWantedLang = () => languageWishes(usePreference('lang')[0]);
