export interface WeeklyHours {
  /** 0 is Sunday. An overnight slot belongs to the day on which it starts. */
  days: readonly number[];
  start: string;
  end: string;
}

export const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
export const DAY_MINUTES = 24 * 60;

export interface DaySpan {
  day: number;
  fromMinute: number;
  /** Excluded. */
  toMinute: number;
}

const minuteOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The stretches of the week that a slot covers, cut at midnight. */
export function spansOf({ days, start, end }: WeeklyHours): DaySpan[] {
  const [fromMinute, toMinute] = [minuteOfDay(start), minuteOfDay(end)];
  return days
    .flatMap((day) =>
      fromMinute < toMinute
        ? [{ day, fromMinute, toMinute }]
        : [
            { day, fromMinute, toMinute: DAY_MINUTES },
            { day: (day + 1) % 7, fromMinute: 0, toMinute },
          ],
    )
    .filter((span) => span.fromMinute < span.toMinute);
}
