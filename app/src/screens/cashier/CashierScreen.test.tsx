import { expect, jest, test } from '@jest/globals';
import type { Bill, LiveSession } from '@tableside/core/api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import { CashDialog } from './CashDialog';
import { CashierScreen } from './CashierScreen';

const session = (
  tableLabel: string,
  status: LiveSession['status'],
): LiveSession => ({
  id: `s${tableLabel}`,
  tableId: `t${tableLabel}`,
  tableLabel,
  lang: 'en',
  status,
  openedAt: '2027-01-15T12:00:00.000Z',
  rev: 0,
  guestUserId: null,
  phones: [],
  subtotalMinor: 2000,
});

const bill: Bill = {
  id: 'b1',
  sessionId: 's1',
  tableLabel: '1',
  status: 'draft',
  lines: [],
  subtotalMinor: 2000,
  discountMinor: 0,
  taxMinor: 200,
  totalMinor: 2200,
  taxPct: 10,
  pricesIncludeTax: false,
  payment: null,
  paidAt: null,
};

test('tables that want the bill come first, then those to close', async () => {
  renderScreen(<CashierScreen />, {
    'GET /sessions': [
      session('1', 'open'),
      session('2', 'paid'),
      session('3', 'billRequested'),
    ],
  });
  const titles = await screen.findAllByText(/^Table \d/);
  expect(titles.map((title) => title.children.join(''))).toEqual([
    'Table 3',
    'Table 2',
    'Table 1',
  ]);
  expect(
    await screen.findAllByText('€20.00 ordered · since 12:00'),
  ).toHaveLength(3);
});

test('an empty restaurant says so', async () => {
  renderScreen(<CashierScreen />, { 'GET /sessions': [] });
  expect(await screen.findByText('No open tables')).toBeTruthy();
});

test('cash shows its change, and a failed try is repeated under the same key', async () => {
  const onClose = jest.fn();
  const tries: unknown[] = [];
  renderScreen(<CashDialog bill={bill} onClose={onClose} />, {
    'POST /bills/:id/payments': (input) => {
      tries.push(input);
      throw new Error('No answer');
    },
  });
  await screen.findByText('€22.00');
  fireEvent.changeText(screen.getByLabelText('Cash received'), '30,50');
  expect(screen.getByText('€8.50')).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Take cash' }));
  await screen.findByText('Something went wrong');
  fireEvent.press(screen.getByRole('button', { name: 'Take cash' }));
  await waitFor(() => expect(tries).toHaveLength(2));
  await screen.findByText('Something went wrong');
  expect(tries[0]).toMatchObject({
    body: { amountMinor: 3050, totalMinor: 2200 },
  });
  expect(tries[1]).toEqual(tries[0]);
  expect(onClose).not.toHaveBeenCalled();
});
