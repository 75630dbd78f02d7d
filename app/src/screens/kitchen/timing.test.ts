import { expect, test } from 'vitest';
import { orderItem } from '../../testing/records';
import { timerText } from './timing';

const SENT = Date.parse(orderItem().sentAt);

test.each([
  [{ avgCookMin: 12 }, 108, '1:48 of 12 min'],
  [{ avgCookMin: 12 }, 720, '12:00 of 12 min'],
  [{ avgCookMin: 12 }, 721, '12:01 of 12 min · Late'],
  [{}, 3965, '1:06:05'],
  [{}, 26 * 3600, '26:00:00'],
  [{}, -3, '0:00'],
  [
    { avgCookMin: 1, status: 'ready', statusAt: '2027-01-15T12:10:00Z' },
    620,
    'Waiting 0:20',
  ],
] as const)('the timer of %j after %i s reads %s', (fields, seconds, text) => {
  expect(timerText(orderItem(fields), SENT + seconds * 1000)).toBe(text);
});
