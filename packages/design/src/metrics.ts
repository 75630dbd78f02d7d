export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  row: 8,
  photo: 12,
  field: 12,
  card: 16,
  pill: 999,
} as const;

export const sizes = {
  touch: 44,
  kitchenTouch: 48,
  mainAction: 52,
  row: 56,
  icon: 24,
  smallIcon: 20,
  tinyIcon: 14,
  stripe: 6,
  topBar: 60,
  sidebar: 200,
} as const;

export const widths = {
  /** From here up, screens take their tablet layout and staff tabs become a sidebar. */
  wide: 768,
  /** The kitchen's sidebar starts later: on an upright tablet its columns need the room. */
  kitchenWithSidebar: 1024,
  page: 1200,
  cart: 800,
  dialog: 520,
  form: 400,
} as const;

export const motion = { quickMs: 150, longestMs: 300 } as const;
