// Time-zone arithmetic runs on the server only: phones' engines disagree about zones.
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

dayjs.extend(utc);

const DAY_STARTS_AT_HOUR = 4;

interface Zone {
  format: Intl.DateTimeFormat;
  /** The last answer, since every order in a minute asks the same question. */
  minute: number;
  offsetMs: number;
}
const zones = new Map<string, Zone>();

function offsetAt(at: number, timeZone: string): number {
  let zone = zones.get(timeZone);
  if (!zone) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    zone = { format, minute: NaN, offsetMs: 0 };
    zones.set(timeZone, zone);
  }
  const minute = Math.floor(at / MINUTE_MS);
  if (zone.minute !== minute) {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(zone.format.format(at)) ?? [];
    zone.minute = minute;
    zone.offsetMs =
      (sign === '-' ? -1 : 1) *
      (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
  }
  return zone.offsetMs;
}

/** What a clock on the restaurant's wall shows at an instant. */
export function wallClock(at: number, timeZone: string): Dayjs {
  return dayjs.utc(at + offsetAt(at, timeZone));
}

/** The instant when the wall clock has moved on by `wallMs`, or when the clocks change if that is sooner. */
export function advanceUntilClockChange(
  from: number,
  wallMs: number,
  timeZone: string,
): number {
  const offset = offsetAt(from, timeZone);
  let [before, after] = [from, from + wallMs];
  if (offsetAt(after, timeZone) === offset) return after;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (offsetAt(middle, timeZone) === offset) before = middle;
    else after = middle;
  }
  return after;
}

/** The first instant at which the wall clock shows `local` ("2027-01-15T12:30") or later. */
export function instantOf(local: string, timeZone: string): number {
  const wall = dayjs.utc(local).valueOf();
  let at = wall - DAY_MS;
  for (;;) {
    const behindMs = wall - wallClock(at, timeZone).valueOf();
    if (behindMs <= 0) return at;
    at = advanceUntilClockChange(at, behindMs, timeZone);
  }
}

/** The trading day ("2027-01-15") of an instant. It rolls over at 04:00, after late service. */
export function tradingDay(at: number, timeZone: string): string {
  return new Date(at + offsetAt(at, timeZone) - DAY_STARTS_AT_HOUR * HOUR_MS)
    .toISOString()
    .slice(0, 10);
}

export function tradingDayStart(at: number, timeZone: string): number {
  return instantOf(
    `${tradingDay(at, timeZone)}T0${DAY_STARTS_AT_HOUR}:00`,
    timeZone,
  );
}
