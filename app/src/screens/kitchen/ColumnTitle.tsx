import type { QueueStatus } from '@tableside/core/item-status';
import { colors, radius, sizes, space, tones } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { STATUS_ICONS } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { COLUMNS } from './columns';

export function ColumnTitle({
  column,
  count,
}: {
  column: QueueStatus;
  count: number;
}) {
  const Icon = STATUS_ICONS[column];
  const color = tones[column].text;
  return (
    <View style={styles.title}>
      <Icon size={sizes.icon} color={color} />
      <Text variant="section" heading={2} color={color} style={layout.shrink}>
        {COLUMNS[column].title}
      </Text>
      <View style={styles.count}>
        <Text variant="secondary" weight="bold" color={color}>
          {count}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    ...layout.row,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  count: {
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
