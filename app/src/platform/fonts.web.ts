import latinExtended from '@fontsource-variable/outfit/files/outfit-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/outfit/files/outfit-latin-wght-normal.woff2';
import { fontWeights, webFontFamily, type FontWeight } from '@tableside/design';
import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';

const SUBSETS = [
  [latinExtended, 'U+0100-02FF, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0'],
  [
    latin,
    'U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212',
  ],
] as const;

/** Only declares the faces: the browser fetches a subset when text needs it, and paints meanwhile. */
export async function loadFonts(): Promise<void> {
  for (const [file, unicodeRange] of SUBSETS) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(
      new FontFace('Outfit', source, {
        weight: '100 900',
        display: 'swap',
        unicodeRange,
      }),
    );
  }
}

export function font(
  weight: FontWeight,
): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  return { fontFamily: webFontFamily, fontWeight: fontWeights[weight] };
}
