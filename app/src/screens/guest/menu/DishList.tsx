import { menuSizes, space } from '@tableside/design';
import {
  memo,
  useCallback,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  FlatList,
  Platform,
  StyleSheet,
  View,
  type ListRenderItem,
} from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useMoney } from '../../../services/formats';
import { DishRow, DishTile } from './DishCard';
import type { MenuRow, MenuView } from './menu-rows';
import type { MenuScroll } from './use-menu-scroll';

interface Props {
  list: Ref<FlatList<MenuRow>>;
  scroll: MenuScroll;
  rows: MenuRow[];
  view: MenuView;
  columns: number;
  narrow: boolean;
  lead: ReactNode;
  footer?: ReactElement;
}

/** Draws only the rows near the view, in reading order, so that a keyboard and a screen reader can follow it. */
export const DishList = memo(function DishList({
  list,
  scroll,
  rows,
  view,
  columns,
  narrow,
  lead,
  footer,
}: Props) {
  const money = useMoney();

  const renderRow = useCallback<ListRenderItem<MenuRow>>(
    ({ item: row }) => {
      const Card = view === 'grid' ? DishTile : DishRow;
      return (
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && scroll.onRowHeight(row, layout.height)
          }
          style={row.kind === 'dishes' && [styles.dishes, styles[view]]}
        >
          {row.kind === 'lead' && lead}
          {row.kind === 'heading' && (
            <Text variant="section" heading={2} style={styles.heading}>
              {row.name}
            </Text>
          )}
          {row.kind === 'dishes' &&
            Array.from({ length: columns }, (_, column) => {
              const dish = row.dishes[column];
              return dish ? (
                <Card key={dish.id} {...{ dish, money, narrow }} />
              ) : (
                <View key={column} style={layout.fill} />
              );
            })}
        </View>
      );
    },
    [view, columns, narrow, lead, money, scroll],
  );

  return (
    <FlatList
      ref={list}
      testID="dish-list"
      data={rows}
      renderItem={renderRow}
      getItemLayout={scroll.getItemLayout}
      onScroll={scroll.onScroll}
      scrollEventThrottle={16}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={4}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      style={[layout.fill, ownAnchoring]}
    />
  );
});

/** The place is held by `useMenuScroll`; a browser that also held it would move the list twice. */
const ownAnchoring: object = Platform.select({
  web: { overflowAnchor: 'none' },
  default: {},
});

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  heading: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  dishes: { flexDirection: 'row', paddingHorizontal: space.lg },
  list: { gap: menuSizes.list.gap },
  grid: { gap: menuSizes.grid.gap },
});
