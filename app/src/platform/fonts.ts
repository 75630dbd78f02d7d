import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import type { FontWeight } from '@tableside/design';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

export function loadFonts(): Promise<void> {
  return loadAsync({
    'Outfit-regular': Outfit_400Regular,
    'Outfit-medium': Outfit_500Medium,
    'Outfit-semibold': Outfit_600SemiBold,
    'Outfit-bold': Outfit_700Bold,
  });
}

export function font(
  weight: FontWeight,
): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  return { fontFamily: `Outfit-${weight}` };
}
