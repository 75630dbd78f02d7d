import type { TimeSlot } from '@tableside/core/api';
import { DAY_NAMES, type WeeklyHours } from '@tableside/core/slots';
import { RowError } from './problems';

const HOURS = /^([a-z, ]+?) +(\d\d?:\d\d) ?[-–] ?(\d\d?:\d\d)$/i;

/** One cell, since a spreadsheet would turn a bare "07:00" into a date. */
export const hoursText = ({ days, start, end }: WeeklyHours): string =>
  `${days.map((day) => DAY_NAMES[day]).join(' ')} ${start}-${end}`;

export function parseHours(text: string): Pick<TimeSlot, keyof WeeklyHours> {
  const [, names = '', start = '', end = ''] = HOURS.exec(text) ?? [];
  const days = names
    .split(/[, ]+/)
    .map((name) =>
      DAY_NAMES.findIndex((day) =>
        name.toLowerCase().startsWith(day.toLowerCase()),
      ),
    );
  if (days.includes(-1))
    throw new RowError('Write the hours like “Mon Tue Wed 07:00-11:00”.');
  return { days, start: start.padStart(5, '0'), end: end.padStart(5, '0') };
}

/** What dishes call each slot: its name, numbered if an earlier one has it too. */
export function slotLabels<S extends { name: string }>(
  slots: readonly S[],
): Map<string, S> {
  const labels = new Map<string, S>();
  for (const slot of slots) {
    let label = slot.name;
    for (let count = 2; labels.has(label); count++)
      label = `${slot.name} #${count}`;
    labels.set(label, slot);
  }
  return labels;
}
