import type { OrderItem } from '@tableside/core/api';
import { QUEUE_STATUSES, type QueueStatus } from '@tableside/core/item-status';
import { colors, radius, sizes, space, tones } from '@tableside/design';
import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useClock } from '../../live/use-clock';
import { inColumn } from './board-items';
import { COLUMNS } from './columns';
import { isLate } from './timing';

const SWIPE_STARTS = 24;
const SWIPE_COUNTS = 64;

interface Props {
  items: OrderItem[];
  children: (column: QueueStatus) => ReactNode;
}

/** One column at a time, changed by its tab or by a swipe. */
export function ColumnTabs({ items, children }: Props) {
  const [shown, setShown] = useState<QueueStatus>('new');
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS, SWIPE_STARTS])
    .failOffsetY([-SWIPE_STARTS, SWIPE_STARTS])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < SWIPE_COUNTS) return;
      const index = QUEUE_STATUSES.indexOf(shown) - Math.sign(translationX);
      setShown(QUEUE_STATUSES[index] ?? shown);
    });

  return (
    <>
      <View role="tablist" aria-label="Columns" style={styles.tabs}>
        {QUEUE_STATUSES.map((column) => (
          <ColumnTab
            key={column}
            column={column}
            items={inColumn(items, column)}
            selected={column === shown}
            onPress={() => setShown(column)}
          />
        ))}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          role="region"
          aria-label={COLUMNS[shown].title}
          collapsable={false}
          style={layout.fill}
        >
          {children(shown)}
        </View>
      </GestureDetector>
    </>
  );
}

interface TabProps {
  column: QueueStatus;
  items: OrderItem[];
  selected: boolean;
  onPress: () => void;
}

/** The flame tells of a late item in a column that is out of sight. */
function ColumnTab({ column, items, selected, onPress }: TabProps) {
  const late = useClock((now) => items.some((item) => isLate(item, now)));
  const { title } = COLUMNS[column];
  const { text } = tones[column];
  const color = selected ? colors.white : text;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={`${title}, ${items.length}${late ? ', running late' : ''}`}
      onPress={onPress}
      style={[styles.tab, selected && { backgroundColor: text }]}
    >
      {late && (
        <Flame size={sizes.tinyIcon} color={selected ? color : colors.error} />
      )}
      <Text weight="semibold" color={color} style={layout.shrink}>
        {title}
      </Text>
      <Text weight="bold" color={color}>
        {items.length}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.panel,
  },
  tab: {
    ...layout.row,
    gap: space.xs,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.kitchenTouch,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
