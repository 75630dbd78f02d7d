import type { OrderItem } from '@tableside/core/api';
import { colors, radius, space } from '@tableside/design';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useStaffName } from '../../services/formats';
import { allDayCounts } from './board-items';

/** Always one line high, so that the tickets below never shift. */
export function AllDay({ items }: { items: OrderItem[] }) {
  const nameOf = useStaffName();
  const counts = allDayCounts(items);
  const pills = counts.map(({ dishId, names, qty }) => ({
    key: dishId,
    words: `${qty} × ${nameOf(names)}`,
  }));
  if (pills.length === 0) pills.push({ key: '', words: 'All cooked' });
  return (
    <View role="group" aria-label="All day" style={layout.row}>
      <Text weight="semibold">All day</Text>
      <ScrollView
        horizontal
        style={layout.fill}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={layout.row}
      >
        {pills.map(({ key, words }) => (
          <View key={key} style={styles.pill}>
            <Text variant="secondary" weight="semibold" color={colors.ink}>
              {words}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs - 1,
    borderRadius: radius.pill,
    backgroundColor: colors.panelDeep,
  },
});
