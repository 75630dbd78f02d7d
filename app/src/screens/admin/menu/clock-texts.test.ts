import { expect, test } from 'vitest';
import { hoursText, readTime, untilText } from './clock-texts';

test.each([
  ['7', '07:00'],
  ['730', '07:30'],
  ['1130', '11:30'],
  [' 7.30 PM', '19:30'],
  ['12am', '00:00'],
  ['12 p.m.', '12:00'],
  ['19h30', '19:30'],
  ['24', '24:00'],
  ['13pm', '13pm'],
  ['7:5', '7:5'],
  ['noon', 'noon'],
])('the typed time %j is read as %j', (typed, read) => {
  expect(readTime(typed)).toBe(read);
});

test('a later time names its day only when that differs', () => {
  const friday = '2027-01-15T12:30';
  expect(untilText('2027-01-15T18:00', friday)).toBe('18:00');
  expect(untilText('2027-01-16T07:00', friday)).toBe('Sat 07:00');
  expect(untilText('2027-01-22T07:00', friday)).toBe('next Fri 07:00');
});

test('hours are worded by runs of days, and say when they end the next day', () => {
  expect(
    hoursText({ days: [1, 2, 3, 4, 5], start: '07:00', end: '11:00' }),
  ).toBe('Mon–Fri · 07:00–11:00');
  expect(hoursText({ days: [0, 5], start: '22:00', end: '02:00' })).toBe(
    'Fri, Sun · 22:00–02:00 next day',
  );
});
