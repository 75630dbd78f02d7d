import { DAY_MS } from '@tableside/core/durations';
import { DAY_NAMES, type WeeklyHours } from '@tableside/core/slots';

// Local times ("2027-01-15T12:30") are what the restaurant's clock shows. Only their calendar is read here.

/** Day numbers in the order in which a week is shown. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

export const dayName = (day: number): string => DAY_NAMES[day] ?? '';
export const dateOf = (local: string): string => local.slice(0, 10);
export const timeOf = (local: string): string => local.slice(11);
export const weekdayOf = (local: string): string =>
  dayName(new Date(dateOf(local)).getUTCDay());

export const daysAfter = (date: string, days: number): string =>
  dateOf(new Date(Date.parse(date) + days * DAY_MS).toISOString());

/** "18:00" later on the same day, "Sat 07:00" otherwise. */
export function untilText(until: string, from: string): string {
  if (dateOf(until) === dateOf(from)) return timeOf(until);
  const next = weekdayOf(until) === weekdayOf(from) ? 'next ' : '';
  return `${next}${weekdayOf(until)} ${timeOf(until)}`;
}

function daysText(days: readonly number[]): string {
  const shown = WEEK.filter((day) => days.includes(day));
  if (shown.length === WEEK.length) return 'Every day';
  const names = shown.map(dayName);
  const inARow = shown.length > 2 && WEEK.join().includes(shown.join());
  return inARow ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export function hoursText({ days, start, end }: WeeklyHours): string {
  const overnight = end < start && end !== '00:00' ? ' next day' : '';
  return `${daysText(days)} · ${start}–${end}${overnight}`;
}

/** Turns "7", "730", "7.30 pm" or "19h30" into "HH:mm"; anything else comes back as it is. */
export function readTime(typed: string): string {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})[:.,h ]?(\d\d)?\s*(?:([ap])\.?m?\.?)?$/.exec(
      typed.normalize('NFKC').trim().toLowerCase(),
    ) ?? [];
  if (!hours || (half && Number(hours) > 12)) return typed;
  const hour = half
    ? (Number(hours) % 12) + (half === 'p' ? 12 : 0)
    : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export const previewTimeText = (local: string | undefined): string =>
  local ? `${weekdayOf(local)} ${timeOf(local)}` : 'Now';
