import { DAY_MS, MINUTE_MS } from './durations';
import { advanceUntilClockChange, wallClock } from './local-time';
import { DAY_MINUTES, spansOf, type WeeklyHours } from './slots';

/** A slot inside an hour that the clocks skip next opens a week later. */
const LOOK_AHEAD_MS = 15 * DAY_MS;

function weekPosition(
  at: number,
  timeZone: string,
): { day: number; minute: number } {
  const wall = wallClock(at, timeZone);
  return { day: wall.day(), minute: wall.hour() * 60 + wall.minute() };
}

export function openSlots<S extends WeeklyHours>(
  slots: readonly S[],
  at: number,
  timeZone: string,
): S[] {
  const { day, minute } = weekPosition(at, timeZone);
  return slots.filter((slot) =>
    spansOf(slot).some(
      (span) =>
        span.day === day && span.fromMinute <= minute && minute < span.toMinute,
    ),
  );
}

/** The next instant at which one of the slots opens or closes, or null if none ever does. */
export function nextSlotChange(
  slots: readonly WeeklyHours[],
  from: number,
  timeZone: string,
): number | null {
  const edges = slots
    .flatMap(spansOf)
    .flatMap((span) => [span.fromMinute, span.toMinute]);
  const openAtFirst = openSlots(slots, from, timeZone);
  let at = from - (from % MINUTE_MS);
  while (at < from + LOOK_AHEAD_MS) {
    const { minute } = weekPosition(at, timeZone);
    const nextEdge = Math.min(
      DAY_MINUTES,
      ...edges.filter((edge) => edge > minute),
    );
    at = advanceUntilClockChange(at, (nextEdge - minute) * MINUTE_MS, timeZone);
    const open = openSlots(slots, at, timeZone);
    if (
      open.length !== openAtFirst.length ||
      open.some((slot) => !openAtFirst.includes(slot))
    )
      return at;
  }
  return null;
}
