import type { Dashboard } from '@tableside/core/api';
import { wallClock } from '@tableside/core/local-time';
import type { Scope } from '../db/owned';

const HOURS = 24;

/** Hours are the wall clock's, so the hour that repeats when clocks go back holds the sales of both. */
export async function salesSince(
  { db, restaurantId }: Scope,
  dayStart: number,
  timeZone: string,
): Promise<Pick<Dashboard, 'salesMinor' | 'paidBills' | 'salesByHour'>> {
  const bills = await db
    .selectFrom('bills')
    .select(['paidAt', 'totalMinor'])
    .where('restaurantId', '=', restaurantId)
    .where('paidAt', '>=', dayStart)
    .where('totalMinor', '>', 0)
    .orderBy('paidAt')
    .$narrowType<{ paidAt: number }>()
    .execute();
  const byHour = new Map<number, number>();
  for (const { paidAt, totalMinor } of bills) {
    const hour = wallClock(paidAt, timeZone).hour();
    byHour.set(hour, (byHour.get(hour) ?? 0) + totalMinor);
  }
  const firstHour = wallClock(dayStart, timeZone).hour();
  return {
    salesMinor: bills.reduce((sum, bill) => sum + bill.totalMinor, 0),
    paidBills: bills.length,
    salesByHour: Array.from({ length: HOURS }, (_, elapsed) => {
      const hour = (firstHour + elapsed) % HOURS;
      return { hour, salesMinor: byHour.get(hour) ?? 0 };
    }),
  };
}
