import { expect, jest, test } from '@jest/globals';
import type { Menu, Session } from '@tableside/core/api';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from './App';
import { menuDish, orderItem, restaurant } from './testing/records';
import { fakeRequests, SilentSocket } from './testing/render';

const session: Session = {
  id: 's1',
  tableId: 't1',
  tableLabel: '7',
  lang: 'en',
  status: 'open',
  openedAt: '2027-01-15T12:00:00.000Z',
  rev: 0,
};

const menu: Menu = {
  lang: 'en',
  currency: 'EUR',
  validUntil: '2099-01-01T00:00:00.000Z',
  restaurant,
  languages: [{ code: 'en', name: 'English' }],
  uiTexts: { 'cart.send': 'Order now' },
  openSlots: [],
  categories: [{ id: 'c1', name: 'Drinks', dishes: [menuDish()] }],
};

test('the whole app takes a guest from a table’s code to their order, in the restaurant’s own words', async () => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: SilentSocket });
  const items = [orderItem()];
  const request = fakeRequests({
    'GET /health': { status: 'ok' },
    'POST /sessions': { token: 'token', session, restaurant },
    'GET /menu': menu,
    'GET /requests': [],
    'GET /order-items': items,
    'POST /orders': {
      id: 'o1',
      sessionId: 's1',
      number: 1,
      placedBy: '',
      sentAt: session.openedAt,
      items,
    },
  });
  render(<App />);

  fireEvent.changeText(await screen.findByLabelText('Table code'), 'acd efg');
  fireEvent.press(screen.getByRole('button', { name: 'See the menu' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Add Tea' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Cart, 1' }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Order now · €5.00' }),
  );
  await screen.findByText('Order 1');

  expect(request).toHaveBeenCalledWith(
    'POST /orders',
    expect.objectContaining({
      body: {
        allergies: [],
        lines: [
          {
            dishId: 'tea',
            qty: 1,
            choiceIds: [],
            note: '',
            unitPriceMinor: 500,
          },
        ],
      },
    }),
  );
});
