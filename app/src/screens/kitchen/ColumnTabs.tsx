import { QUEUE_STATUSES, type QueueStatus } from '@tableside/core/item-status';
import { colors, radius, sizes, space, tones } from '@tableside/design';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { COLUMNS } from './columns';

const SWIPE_STARTS = 24;
const SWIPE_COUNTS = 64;

interface Props {
  countOf: (column: QueueStatus) => number;
  children: (column: QueueStatus) => ReactNode;
}

/** One column at a time, changed by its tab or by a swipe. */
export function ColumnTabs({ countOf, children }: Props) {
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
        {QUEUE_STATUSES.map((column) => {
          const { title } = COLUMNS[column];
          const selected = column === shown;
          const color = selected ? colors.white : tones[column].text;
          return (
            <Touchable
              key={column}
              role="tab"
              aria-selected={selected}
              aria-label={`${title}, ${countOf(column)}`}
              onPress={() => setShown(column)}
              style={[
                styles.tab,
                selected && { backgroundColor: tones[column].text },
              ]}
            >
              <Text weight="semibold" color={color} style={layout.shrink}>
                {title}
              </Text>
              <Text weight="bold" color={color}>
                {countOf(column)}
              </Text>
            </Touchable>
          );
        })}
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

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.panel,
  },
  tab: {
    ...layout.row,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.kitchenTouch,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
