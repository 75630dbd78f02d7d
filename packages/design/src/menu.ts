import { space, widths } from './metrics';

/** The guest menu's measures, shared by the app and by the page that the server writes ahead of it. */
export const menuSizes = {
  rowPhoto: 100,
  narrowRowPhoto: 72,
  /** Below this width the list's photos shrink and the language pill loses its name. */
  narrow: 360,
  /** Below this height the title scrolls away with the dishes. */
  short: 400,
  tilePhotoRatio: 1.22,
  list: { least: 1, minWidth: 340, gap: space.xxl },
  grid: { least: 2, minWidth: 170, gap: space.lg },
} as const;

export function menuColumns(width: number, view: 'list' | 'grid'): number {
  const { least, minWidth, gap } = menuSizes[view];
  const room = Math.min(width, widths.page) - 2 * space.lg;
  return Math.max(least, Math.floor((room + gap) / (minWidth + gap)));
}
