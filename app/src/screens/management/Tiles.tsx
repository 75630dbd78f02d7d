import type { Dashboard } from '@tableside/core/api';
import { colors, radius, space } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../components/layout';
import { Text } from '../../components/Text';
import { useMoney } from '../../services/formats';
import { counted } from '../counted';
import { duration } from './duration';

const SHORT_FIGURE = 9;

export function Tiles({ today }: { today: Dashboard }) {
  const money = useMoney();
  const { salesMinor, paidBills, avgPrepSeconds, preparedItems } = today;
  // Two pairs, so that the four wrap evenly.
  return (
    <View style={styles.tiles}>
      <View style={[styles.tiles, styles.pair]}>
        <Tile
          label="Sales today"
          figure={money(salesMinor)}
          detail={counted(paidBills, 'paid bill')}
        />
        <Tile
          label="Open tables"
          figure={String(today.openTables)}
          detail="Right now"
        />
      </View>
      <View style={[styles.tiles, styles.pair]}>
        <Tile
          label="Average prep"
          figure={avgPrepSeconds === null ? '–' : duration(avgPrepSeconds)}
          detail={`${counted(preparedItems, 'item')}, sent to ready`}
        />
        <Tile
          label="Open complaints"
          figure={String(today.openComplaints)}
          detail="1 or 2 stars"
        />
      </View>
    </View>
  );
}

function Tile({
  label,
  figure,
  detail,
}: Record<'label' | 'figure' | 'detail', string>) {
  const wide = useIsWide();
  // A long sum must not break in the middle, so it gets smaller type or a whole row.
  const long = figure.length > SHORT_FIGURE;
  return (
    <View
      testID={label}
      style={[styles.tile, long && !wide && styles.wholeRow]}
    >
      <Text weight="medium">{label}</Text>
      <Text variant={wide && !long ? 'metric' : 'title'}>{figure}</Text>
      <Text variant="caption" color={colors.secondaryOnPanel}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: 440 },
  wholeRow: { flexBasis: '100%' },
  tile: {
    flexGrow: 1,
    flexBasis: 130,
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.panelDeep,
  },
});
