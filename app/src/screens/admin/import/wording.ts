import type { ImportReport } from '@tableside/core/api';
import { dishCount } from '../../counted';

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
