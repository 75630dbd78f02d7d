/** Outfit covers Latin; other scripts fall to the system's font. */
export const webFontFamily =
  'Outfit, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif';

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;
export type FontWeight = keyof typeof fontWeights;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  name: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  section: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  metric: { fontSize: 34, lineHeight: 40, weight: 'bold' },
} as const;
export type TextVariant = keyof typeof typeScale;
