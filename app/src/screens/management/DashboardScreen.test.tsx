import { expect, test } from '@jest/globals';
import type { Complaint, Dashboard } from '@tableside/core/api';
import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import { DashboardScreen } from './DashboardScreen';

const today: Dashboard = {
  day: '2027-01-15',
  salesMinor: 4250,
  paidBills: 1,
  salesByHour: Array.from({ length: 24 }, (_, elapsed) => ({
    hour: (elapsed + 4) % 24,
    salesMinor: elapsed === 23 ? 4250 : 0,
  })),
  avgPrepSeconds: 510,
  preparedItems: 4,
  slowDishes: [
    { dishId: 'stew', name: 'Stew', avgPrepSeconds: 900, avgCookMin: 10 },
  ],
  openTables: 3,
  openComplaints: 1,
  lowestRated: [],
};

const complaint: Complaint = {
  id: 'c1',
  dishId: 'soup',
  dishNames: { en: 'Soup' },
  sessionId: 's1',
  tableLabel: '7',
  stars: 1,
  comment: 'Cold',
  answer: '',
  resolved: false,
  createdAt: '2027-01-15T12:00:00.000Z',
};

test("the day's figures show, with a sale in its last hour on the chart", async () => {
  renderScreen(<DashboardScreen />, {
    'GET /reports/today': today,
    'GET /complaints': [],
  });
  expect(await screen.findByLabelText('03:00, €42.50')).toBeTruthy();
  expect(screen.getByTestId('Sales today')).toHaveTextContent(
    /€42.501 paid bill$/,
  );
  expect(screen.getByTestId('Average prep')).toHaveTextContent(/8.5 min/);
  expect(screen.getByTestId('Slow dishes')).toHaveTextContent(
    /StewShould take 10 min15 min/,
  );
  await screen.findByText(/No open complaints/);
});

test('a complaint is answered', async () => {
  const { request } = renderScreen(<DashboardScreen />, {
    'GET /reports/today': today,
    'GET /complaints': [complaint],
    'PATCH /complaints/:id': complaint,
  });
  fireEvent.press(
    await screen.findByRole('button', { name: 'Answer about Soup' }),
  );
  fireEvent.changeText(screen.getByLabelText('Your answer'), ' Sorry! ');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitForElementToBeRemoved(() => screen.queryByLabelText('Your answer'));
  expect(request).toHaveBeenCalledWith('PATCH /complaints/:id', {
    params: { id: 'c1' },
    body: { answer: 'Sorry!', resolved: false },
  });
});

test('a failure offers to try again', async () => {
  renderScreen(<DashboardScreen />);
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeTruthy();
});
