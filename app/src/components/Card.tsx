import { colors, radius, sizes, space } from '@tableside/design';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SurfaceContext } from './Theme';

interface Props extends ViewProps {
  /** The colour of a stripe down its leading edge. */
  stripe?: string;
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
}

export function Card({ stripe, flush, style, children, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        styles.card,
        !flush && styles.padded,
        stripe !== undefined && {
          borderStartWidth: sizes.stripe,
          borderStartColor: stripe,
        },
        style,
      ]}
    >
      <SurfaceContext value="card">{children}</SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.sm },
});
