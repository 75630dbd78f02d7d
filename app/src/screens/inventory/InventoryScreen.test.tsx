import { expect, test } from '@jest/globals';
import type { StockItem } from '@tableside/core/api';
import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import { InventoryScreen } from './InventoryScreen';

const item = (name: string, qty: number): StockItem => ({
  id: name,
  restaurantId: 'r1',
  name,
  unit: 'kg',
  qty,
  reservedQty: 0,
  reorderLevel: 2,
});

test('items at or below their reorder level are marked and come first', async () => {
  renderScreen(<InventoryScreen />, {
    'GET /stock-items': [
      item('Beef', 2.001),
      item('Leeks', 2),
      item('Rice', 0),
    ],
  });
  const [first, second, third] = await screen.findAllByTestId('stock-item');
  expect(first).toHaveTextContent(/^Leeks.*Low$/);
  expect(second).toHaveTextContent(/^Rice.*Out$/);
  expect(third).toHaveTextContent('Beef2.001 kg in stock · reorder at 2');
});

test('a count names the quantity that it started from', async () => {
  const { request } = renderScreen(<InventoryScreen />, {
    'GET /stock-items': [item('Beef', 5)],
    'PATCH /stock-items/:id': item('Beef', 4.5),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Edit Beef' }));
  fireEvent.changeText(screen.getByLabelText('In stock'), '4,5');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitForElementToBeRemoved(() => screen.queryByLabelText('In stock'));
  expect(request).toHaveBeenCalledWith('PATCH /stock-items/:id', {
    params: { id: 'Beef' },
    body: { name: 'Beef', unit: 'kg', reorderLevel: 2, qty: 4.5, seenQty: 5 },
  });
});
