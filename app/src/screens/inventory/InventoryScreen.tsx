import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chip';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/States';
import { useStockItems } from '../../services/reads';
import { DishLinks } from './DishLinks';
import { PurchaseDialog } from './PurchaseDialog';
import { Purchases } from './Purchases';
import { StockItemDialog } from './StockItemDialog';
import { StockList } from './StockList';

const VIEWS = ['Stock', 'Dishes', 'Purchases'] as const;

export function InventoryScreen() {
  const stock = useStockItems();
  const [view, setView] = useState<(typeof VIEWS)[number]>('Stock');
  const [adding, setAdding] = useState<'item' | 'purchase'>();
  const close = () => setAdding(undefined);

  return (
    <Page
      title="Inventory"
      actions={
        <>
          <Button
            look="outlined"
            icon={Truck}
            label="Record purchase"
            disabled={!stock.data?.length}
            onPress={() => setAdding('purchase')}
          />
          <Button
            icon={Plus}
            label="Add item"
            onPress={() => setAdding('item')}
          />
        </>
      }
    >
      <Chips
        label="Show"
        options={VIEWS.map((value) => ({ value, label: value }))}
        selected={view}
        onPress={setView}
      />
      <QueryState query={stock}>
        {(items) => (
          <>
            {view === 'Stock' && <StockList items={items} />}
            {view === 'Dishes' && <DishLinks items={items} />}
            {view === 'Purchases' && <Purchases />}
            {adding === 'purchase' && (
              <PurchaseDialog items={items} onClose={close} />
            )}
          </>
        )}
      </QueryState>
      {adding === 'item' && <StockItemDialog onClose={close} />}
    </Page>
  );
}
