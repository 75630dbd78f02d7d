import type { StockItem } from '@tableside/core/api';
import { tones } from '@tableside/design';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SearchedRows } from '../../components/SearchedRows';
import { Empty } from '../../components/States';
import { quantity } from './quantity';
import { StockItemDialog } from './StockItemDialog';

const isLow = ({ qty, reorderLevel }: StockItem) => qty <= reorderLevel;

function levelsOf({ qty, unit, reservedQty, reorderLevel }: StockItem): string {
  return [
    `${quantity(qty, unit)} in stock`,
    reservedQty > 0 && `${quantity(reservedQty)} ordered by guests`,
    `reorder at ${quantity(reorderLevel)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function StockList({ items }: { items: StockItem[] }) {
  const [editing, setEditing] = useState<StockItem>();
  if (items.length === 0)
    return (
      <Empty
        icon={Package}
        title="No stock items yet"
        message="Add what you want to count, then link it to the dishes that use it."
      />
    );
  const lowFirst = [...items].sort(
    (a, b) => Number(isLow(b)) - Number(isLow(a)),
  );
  return (
    <>
      <SearchedRows
        label="Search stock"
        records={lowFirst}
        textOf={({ name }) => name}
      >
        {(item) => (
          <Row
            key={item.id}
            testID="stock-item"
            title={item.name}
            detail={levelsOf(item)}
            fill={isLow(item) ? tones.warning.fill : undefined}
          >
            {isLow(item) && (
              <Badge
                tone={item.qty === 0 ? 'cancelled' : 'warning'}
                icon={TriangleAlert}
                label={item.qty === 0 ? 'Out' : 'Low'}
              />
            )}
            <IconButton
              icon={Pencil}
              label={`Edit ${item.name}`}
              onPress={() => setEditing(item)}
            />
          </Row>
        )}
      </SearchedRows>
      {editing && (
        <StockItemDialog item={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
