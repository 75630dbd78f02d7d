import { sizes, space } from '@tableside/design';
import { StyleSheet } from 'react-native';

/** Narrower than this, a dish's facts go beneath its name. */
export const TABLE_WIDTH = 640;

export const columns = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingEnd: space.md,
  },
  dish: { flex: 5.4, paddingStart: space.md },
  served: { flex: 1.7 },
  texts: { flex: 1.2 },
  visibility: { flex: 4, alignItems: 'flex-start' },
  available: { minWidth: sizes.row + space.sm, alignItems: 'flex-end' },
});
