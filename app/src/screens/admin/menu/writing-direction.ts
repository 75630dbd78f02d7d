import { isRightToLeft } from '@tableside/core/translation';
import type { TextStyle } from 'react-native';

const RIGHT_TO_LEFT: TextStyle = { textAlign: 'right' };

/** For a field that holds text in the language, on a screen that reads left to right. */
export const writingIn = (lang: string): TextStyle | undefined =>
  isRightToLeft(lang) ? RIGHT_TO_LEFT : undefined;
