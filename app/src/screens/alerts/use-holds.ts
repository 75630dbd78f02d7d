import { ALERT_TARGETS } from '@tableside/core/alert-targets';
import { holdsAny, type Role } from '@tableside/core/roles';
import { useAccount } from '../../services/reads';

export const ALERTED_ROLES = Object.values(ALERT_TARGETS).flat();

export function useHolds(...wanted: Role[]): boolean {
  return holdsAny(useAccount().data?.roles ?? [], wanted);
}
