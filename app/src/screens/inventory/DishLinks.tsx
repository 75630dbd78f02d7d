import type { Dish, StockItem } from '@tableside/core/api';
import Pencil from 'lucide-react-native/icons/pencil';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SearchedRows } from '../../components/SearchedRows';
import { Empty, QueryState } from '../../components/States';
import { useStaffName } from '../../services/formats';
import { useDishes } from '../../services/reads';
import { StockLinksDialog } from '../admin/menu/StockLinksDialog';
import { quantity } from './quantity';

export function DishLinks({ items }: { items: StockItem[] }) {
  const nameOf = useStaffName();
  const [linking, setLinking] = useState<Dish>();
  const byId = new Map(items.map((item) => [item.id, item]));
  const usesOf = ({ stockLinks }: Dish): string =>
    stockLinks
      .flatMap(({ stockItemId, qtyPerServing }) => {
        const item = byId.get(stockItemId);
        return item ? `${quantity(qtyPerServing, item.unit)} ${item.name}` : [];
      })
      .join(' · ');

  return (
    <QueryState query={useDishes()}>
      {(dishes) =>
        dishes.length === 0 ? (
          <Empty
            icon={Utensils}
            title="No dishes to link"
            message="Dishes appear here once an admin adds them to the menu."
          />
        ) : (
          <>
            <SearchedRows
              label="Search dishes or stock"
              records={dishes}
              textOf={(dish) => `${nameOf(dish.names)} ${usesOf(dish)}`}
            >
              {(dish) => (
                <Row
                  key={dish.id}
                  title={nameOf(dish.names)}
                  detail={usesOf(dish) || 'Uses no stock'}
                >
                  <IconButton
                    icon={Pencil}
                    label={`Link stock to ${nameOf(dish.names)}`}
                    onPress={() => setLinking(dish)}
                  />
                </Row>
              )}
            </SearchedRows>
            {linking && (
              <StockLinksDialog
                dish={linking}
                onClose={() => setLinking(undefined)}
              />
            )}
          </>
        )
      }
    </QueryState>
  );
}
