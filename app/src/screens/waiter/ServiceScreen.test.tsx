import { expect, test } from '@jest/globals';
import type { ServiceRequest } from '@tableside/core/api';
import { screen, waitFor } from '@testing-library/react-native';
import { TapQueueProvider } from '../../services/TapQueueProvider';
import { accountOf, pressSteady } from '../../testing/board';
import { orderItem } from '../../testing/records';
import { renderScreen } from '../../testing/render';
import { ServiceScreen } from './ServiceScreen';

const call: ServiceRequest = {
  id: 'c1',
  sessionId: 's2',
  tableLabel: '3',
  type: 'callWaiter',
  status: 'open',
  createdAt: '2027-01-15T12:00:00.000Z',
};

test('acknowledging a call and serving a dish clear the board', async () => {
  const open = [call];
  const { request } = renderScreen(
    <TapQueueProvider>
      <ServiceScreen />
    </TapQueueProvider>,
    {
      'GET /auth/me': accountOf('waiter'),
      'GET /languages': [],
      'GET /requests': () => [...open],
      'GET /order-items': [orderItem({ status: 'ready' })],
      'PATCH /requests/:id': ({ body }) => ({
        ...(open.pop() ?? call),
        ...body,
      }),
      'PATCH /order-items/:id': orderItem({
        status: 'served',
        onBoard: false,
        rev: 1,
      }),
    },
  );

  await pressSteady('Acknowledge: Waiter called, Table 3');
  expect(screen.getByText('Nobody is waiting.')).toBeTruthy();
  await pressSteady('Served 1 × Tea');
  await waitFor(() =>
    expect(request).toHaveBeenCalledWith('PATCH /order-items/:id', {
      params: { id: 'i1' },
      body: { status: 'served' },
    }),
  );
  expect(open).toEqual([]);
  expect(screen.queryByText('1 × Tea')).toBeNull();
});
