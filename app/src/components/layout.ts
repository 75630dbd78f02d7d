import { space, widths } from '@tableside/design';
import { StyleSheet, useWindowDimensions } from 'react-native';

export const layout = StyleSheet.create({
  // Without `minWidth`, a browser keeps a text as wide as its longest word and pushes its neighbour off the screen.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  /** An input is not mirrored with its surroundings, and an empty one has no letters to go by. */
  rightToLeftInput: { textAlign: 'right' },
  stack: { gap: space.md },
});

export function useIsWide(): boolean {
  return useWindowDimensions().width >= widths.wide;
}
