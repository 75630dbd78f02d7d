import { space, typeScale } from '@tableside/design';
import { StyleSheet } from 'react-native';

export const formLayout = StyleSheet.create({
  /** Fields side by side, aligned by their labels so that an error moves nothing. */
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.sm,
  },
  wideField: { flexGrow: 3, flexShrink: 1, flexBasis: 180 },
  narrowField: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  /** Level with a field's box, below its label. */
  besideField: { marginTop: typeScale.secondary.lineHeight + space.xs + 2 },
  hug: { alignSelf: 'flex-start' },
});
