import type { ImportReport } from '@tableside/core/api';

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const dishCount = (count: number): string =>
  countOf(count, 'dish', 'dishes');

export const hasChanges = ({
  created,
  updated,
  otherChanges,
}: ImportReport): boolean => created + updated + otherChanges.length > 0;

export function confirmLabel(report: ImportReport): string {
  const dishes = report.created + report.updated;
  if (dishes > 0) return `Import ${dishCount(dishes)}`;
  return hasChanges(report) ? 'Apply the changes' : 'Nothing to import';
}
