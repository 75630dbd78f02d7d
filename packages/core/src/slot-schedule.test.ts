import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from './durations';
import { instantOf, tradingDay, tradingDayStart } from './local-time';
import { nextSlotChange, openSlots } from './slot-schedule';

const CLOCK_CHANGES = [
  ['America/Los_Angeles', '2027-03-14T10:00Z'],
  ['America/Los_Angeles', '2027-11-07T09:00Z'],
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  // Half an hour, and a change at midnight.
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['America/Havana', '2027-03-14T05:00Z'],
  ['Asia/Kathmandu', '2027-06-01T00:00Z'],
];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Each minute of the two days around a clock change, as the system's own formatter reads it. */
function minutesAround(timeZone, change) {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return Array.from({ length: 2 * 24 * 60 }, (_, minute) => {
    const at = Date.parse(change) - DAY_MS + minute * MINUTE_MS;
    const text = format.format(at);
    return {
      at,
      day: WEEKDAYS.indexOf(text.slice(0, 3)),
      time: text.slice(-5),
    };
  });
}

function oracleSaysOpen({ days, start, end }, { day, time }) {
  if (start < end) return days.includes(day) && start <= time && time < end;
  return (
    (days.includes(day) && time >= start) ||
    (days.includes((day + 6) % 7) && time < end)
  );
}

const twoDigits = (n) => String(n).padStart(2, '0');
const time = fc
  .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.constantFrom(0, 0, 15, 30, 59))
  .map(([hour, minute]) => `${twoDigits(hour)}:${twoDigits(minute)}`);
const slot = fc
  .record({
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    start: time,
    end: fc.oneof(
      { arbitrary: time, weight: 6 },
      { arbitrary: fc.constant('24:00'), weight: 1 },
    ),
  })
  .filter(({ start, end }) => start !== end);

describe.each(CLOCK_CHANGES)('%s around %s', (timeZone, change) => {
  const minutes = minutesAround(timeZone, change);

  test('slots open and close as a minute-by-minute oracle says', () => {
    fc.assert(
      fc.property(
        fc.array(slot, { minLength: 1, maxLength: 3 }),
        fc.nat(minutes.length - 1),
        fc.nat(59_999),
        (slots, index, ms) => {
          const openAt = (minute) =>
            slots.filter((each) => oracleSaysOpen(each, minute));
          const state = (minute) =>
            slots.map((each) => oracleSaysOpen(each, minute)).join();
          const now = minutes[index];
          expect(openSlots(slots, now.at + ms, timeZone)).toEqual(openAt(now));

          const next = minutes
            .slice(index)
            .find((minute) => state(minute) !== state(now));
          const found = nextSlotChange(slots, now.at + ms, timeZone);
          if (next) expect(found).toBe(next.at);
          else expect(found ?? Infinity).toBeGreaterThan(minutes.at(-1).at);
        },
      ),
      { seed: 20270106, numRuns: 60 },
    );
  });

  test('the trading day starts when the wall clock shows 04:00', () => {
    const starts = minutes.filter((minute) => minute.time === '04:00');
    expect(starts.length).toBeGreaterThan(0);
    for (const { at } of starts) {
      expect(tradingDay(at, timeZone)).not.toBe(tradingDay(at - 1, timeZone));
      expect(tradingDayStart(at + 22 * 60 * MINUTE_MS, timeZone)).toBe(at);
    }
  });
});

test('a slot that never closes has no next change', () => {
  const always = { days: [0, 1, 2, 3, 4, 5, 6], start: '00:00', end: '24:00' };
  expect(
    nextSlotChange([always], Date.parse('2027-01-15T12:00Z'), 'UTC'),
  ).toBeNull();
});

test.each([
  ['an ordinary time', '2027-01-15T12:30', '2027-01-15T11:30Z'],
  ['a skipped time', '2027-03-28T02:30', '2027-03-28T01:00Z'],
  ['a repeated time', '2027-10-31T02:30', '2027-10-31T00:30Z'],
])('%s in Berlin has one instant', (_, local, instant) => {
  expect(instantOf(local, 'Europe/Berlin')).toBe(Date.parse(instant));
});
