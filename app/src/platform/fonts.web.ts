import { fontWeights, webFontFamily, type FontWeight } from '@tableside/design';
import type { TextStyle } from 'react-native';

/** index.html declares them. */
export async function loadFonts(): Promise<void> {}

export function font(
  weight: FontWeight,
): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  return { fontFamily: webFontFamily, fontWeight: fontWeights[weight] };
}
