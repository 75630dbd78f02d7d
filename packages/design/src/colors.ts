export const colors = {
  /** Always carries an ink label: white on it has a contrast of only 2.3. */
  brand: '#96B76E',
  brandTint: '#DDEBD0',
  green: '#587038',
  deepGreen: '#3F522E',
  ink: '#22281B',
  secondary: '#666666',
  secondaryOnPanel: '#4A4A4A',
  placeholder: '#656D5E',
  white: '#FFFFFF',
  card: '#FFFFFF',
  highlight: '#F3FAE6',
  panel: '#E1E8DB',
  panelDeep: '#D7E0CF',
  line: '#D2D9CB',
  hairline: '#E7E9E0',
  controlEdge: '#789469',
  /** Behind an icon. */
  call: '#E65C2D',
  /** Behind white text. */
  callDeep: '#D14819',
  star: '#B45309',
  error: '#E00000',
  pressed: 'rgba(34, 40, 27, 0.12)',
  scrim: 'rgba(34, 40, 27, 0.5)',
} as const;

/** Guests get warm cream pages and staff pale sage ones; `card` is for dialogs. */
export const surfaces = {
  guest: { page: '#FFFCF5', field: '#EEF0EA', chip: '#FAF3E9' },
  staff: { page: '#EFF4EB', field: '#E7EEE0', chip: '#FFFFFF' },
  card: { page: '#FFFFFF', field: '#EEF0EA', chip: '#EEF0EA' },
} as const;
export type SurfaceName = keyof typeof surfaces;

export const tones = {
  new: { text: '#305535', fill: '#E9F5E6', edge: '#91B275' },
  preparing: { text: '#114A9F', fill: '#E4F0FF', edge: '#3F8AE0' },
  ready: { text: '#5A2E7A', fill: '#F2E8FB', edge: '#AA68C7' },
  served: { text: '#1E5F1E', fill: '#E5F6E5', edge: '#5CB85C' },
  cancelled: { text: '#8A1C1C', fill: '#FBE9E9', edge: '#E55353' },
  warning: { text: '#8A5C0A', fill: '#FFF7E6', edge: '#F6C343' },
  neutral: { text: '#4A4A4A', fill: '#EEF0EA', edge: '#D2D9CB' },
} as const;
export type Tone = keyof typeof tones;

export const signInArt = ['#C4532F', '#F8951D', '#657231', '#96B76E'] as const;

const PHOTO_TINTS = ['#F5E3C3', '#F7DCCB', '#E1E8DB', '#F1E6D8'] as const;

/** The ground behind a dish's picture, the same wherever that dish appears. */
export function photoTint(dishId: string): string {
  const sum = [...dishId].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return PHOTO_TINTS[sum % PHOTO_TINTS.length] ?? PHOTO_TINTS[0];
}
