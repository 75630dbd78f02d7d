import { expect, jest, test } from '@jest/globals';
import type { OrderItem } from '@tableside/core/api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { speaker } from '../../platform/speaker';
import { TapQueueProvider } from '../../services/TapQueueProvider';
import { accountOf, isGuarded, pressSteady } from '../../testing/board';
import { orderItem } from '../../testing/records';
import { renderScreen } from '../../testing/render';
import { QueueScreen } from './QueueScreen';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(),
}));

const open = (items: OrderItem[], role: 'chef' | 'manager' = 'chef') =>
  renderScreen(
    <TapQueueProvider>
      <QueueScreen />
    </TapQueueProvider>,
    {
      'GET /auth/me': accountOf(role),
      'GET /categories': [],
      'GET /languages': [],
      'GET /order-items': items,
      'PATCH /order-items/:id': ({ body }) => orderItem({ ...body, rev: 1 }),
    },
  );

test('a ticket shows its allergy and note, and Start moves it on with a haptic', async () => {
  const { request } = open([
    orderItem({ allergies: ['milk'], note: 'Not too hot' }),
  ]);
  await screen.findByText('Allergy: milk');
  expect(screen.getByText('Not too hot')).toBeTruthy();

  await pressSteady('Start 1 × Tea');
  expect(impactAsync).toHaveBeenCalled();
  fireEvent.press(screen.getByRole('tab', { name: 'Preparing, 1' }));
  expect(isGuarded(screen.getByRole('button', { name: 'Ready 1 × Tea' }))).toBe(
    true,
  );
  await waitFor(() =>
    expect(request).toHaveBeenCalledWith('PATCH /order-items/:id', {
      params: { id: 'i1' },
      body: { status: 'preparing' },
    }),
  );
});

test('the queue is called clear only while it is live', async () => {
  const { connection } = open([]);
  await screen.findByText('Queue clear');
  for (const status of ['offline', 'connecting'] as const) {
    act(() => connection.status.set(status));
    expect(screen.queryByText('Queue clear')).toBeNull();
  }
});

test('a manager at the queue hears an order once, and its cancellation differently', async () => {
  const play = jest.spyOn(speaker, 'play').mockImplementation(() => {});
  const { items } = open([], 'manager').connection;
  await screen.findByText('Queue clear');
  act(() => items.accept(orderItem()));
  await screen.findByLabelText('Start 1 × Tea');
  act(() => items.accept(orderItem({ id: 'i2', qty: 2 })));
  await screen.findByLabelText('Start 2 × Tea');
  act(() => items.accept(orderItem({ status: 'cancelled', rev: 1 })));
  await screen.findByText('Cancelled · Do not make');
  expect(play.mock.calls).toEqual([['order'], ['trouble']]);
});
