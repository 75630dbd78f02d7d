import { colors, surfaces, type SurfaceName } from '@tableside/design';
import { createContext, use, type ReactNode } from 'react';
import { configureFonts, ThemeProvider, useTheme } from 'react-native-paper';
import { font } from '../platform/fonts';

const overrides = {
  fonts: configureFonts({
    config: { fontFamily: font('regular').fontFamily, letterSpacing: 0 },
  }),
  colors: {
    primary: colors.green,
    primaryContainer: colors.brand,
    onPrimaryContainer: colors.ink,
    background: surfaces.guest.page,
    surface: colors.card,
    surfaceVariant: colors.panel,
    onSurface: colors.ink,
    onSurfaceVariant: colors.secondary,
    outline: colors.controlEdge,
    outlineVariant: colors.hairline,
    error: colors.error,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.white,
    inversePrimary: colors.brand,
  },
};

export function Theme({ children }: { children: ReactNode }) {
  // Not `MD3LightTheme`: Paper's Babel plugin cannot map that name, and would bundle all of Paper.
  const theme = useTheme(overrides);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

/** Names the ground that fields and chips stand on, so that they pick a tint that shows on it. */
export const SurfaceContext = createContext<SurfaceName>('guest');

export const useSurface = () => surfaces[use(SurfaceContext)];
