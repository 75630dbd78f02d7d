import type { Visibility } from '@tableside/core/api';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../../../components/layout';
import { useAppNavigation } from '../../../../navigation/hooks';
import { useMoney, useNameIn } from '../../../../services/formats';
import { useOrderDishes } from '../../../../services/menu-editor';
import { LongList } from '../LongList';
import { ReorderDialog } from '../ReorderDialog';
import { TABLE_WIDTH } from './dish-columns';
import type { ListRow } from './dish-listing';
import { DishRow } from './DishRow';
import { CategoryHeading, ColumnHeadings } from './ListHeadings';

const HEADINGS: ListRow = { kind: 'headings', key: 'headings' };

interface Props {
  rows: ListRow[];
  visibility: Visibility | undefined;
  previewing: boolean;
  header: ReactElement;
  empty: ReactElement;
}

export function DishList({
  rows,
  visibility,
  previewing,
  header,
  empty,
}: Props) {
  const navigation = useAppNavigation();
  const nameOf = useNameIn(null);
  const money = useMoney();
  const order = useOrderDishes();
  const [asTable, setAsTable] = useState(false);
  const [reorderingId, setReorderingId] = useState<string>();
  const reordering = rows.find(({ key }) => key === reorderingId);
  const open = useCallback(
    (dishId: string) => navigation.navigate('DishEditor', { dishId }),
    [navigation],
  );

  function renderRow(row: ListRow) {
    if (row.kind === 'headings')
      return <ColumnHeadings previewing={previewing} />;
    if (row.kind === 'category')
      return (
        <CategoryHeading
          name={nameOf(row.section.category.names)}
          count={row.section.dishes.length}
          onReorder={() => setReorderingId(row.key)}
          onAdd={() =>
            navigation.navigate('DishEditor', { categoryId: row.key })
          }
        />
      );
    const { dish } = row.listed;
    return (
      <DishRow
        {...row.listed}
        name={nameOf(dish.names)}
        price={money(dish.priceMinor)}
        hidden={visibility?.hidden[dish.id]}
        local={visibility?.local}
        asTable={asTable}
        onOpen={open}
      />
    );
  }

  return (
    <View
      style={layout.fill}
      // A screen that is out of sight measures zero.
      onLayout={({
        nativeEvent: {
          layout: { width },
        },
      }) => width > 0 && setAsTable(width >= TABLE_WIDTH)}
    >
      <LongList
        rows={asTable && rows.length > 0 ? [HEADINGS, ...rows] : rows}
        keyOf={({ key }) => key}
        {...{ renderRow, header, empty }}
      />
      {reordering?.kind === 'category' && (
        <ReorderDialog
          title={`Order of ${nameOf(reordering.section.category.names)}`}
          entries={reordering.section.dishes.map(({ dish }) => ({
            value: dish.id,
            label: nameOf(dish.names),
          }))}
          onSave={(ids) =>
            order.mutateAsync({ params: { id: reordering.key }, body: { ids } })
          }
          onClose={() => setReorderingId(undefined)}
        />
      )}
    </View>
  );
}
