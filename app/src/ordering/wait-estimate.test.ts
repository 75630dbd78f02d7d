import { expect, test } from 'vitest';
import { waitEstimate } from './wait-estimate';

const NOW = Date.parse('2027-01-15T12:30:00Z');

const waiting = (avgCookMin: number | null) =>
  ({ status: 'new', avgCookMin, startedAt: null }) as const;
const cooking = (avgCookMin: number | null, forMin: number) =>
  ({
    status: 'preparing',
    avgCookMin,
    startedAt: new Date(NOW - forMin * 60_000).toISOString(),
  }) as const;

test.each([
  [
    'the slowest dish decides',
    [cooking(12, 6.5), cooking(5, 1)],
    { kind: 'about', minutes: 6 },
  ],
  [
    'a dish not yet started gives only a floor',
    [cooking(12, 6), waiting(10)],
    { kind: 'atLeast', minutes: 10 },
  ],
  [
    'so does one with no cook time',
    [cooking(12, 6), cooking(null, 1)],
    { kind: 'atLeast', minutes: 6 },
  ],
  ['an overdue order is called late', [cooking(12, 13)], { kind: 'late' }],
  ['without cook times nothing is said', [waiting(null)], null],
  [
    'nor when all is cooked',
    [{ ...cooking(12, 20), status: 'ready' } as const],
    null,
  ],
])('%s', (_, items, expected) => {
  expect(waitEstimate(items, NOW)).toEqual(expected);
});
