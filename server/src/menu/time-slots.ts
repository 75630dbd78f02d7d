import type { TimeSlot } from '@tableside/core/api';
import type { Texts } from '@tableside/core/translation';
import { fromJson, toJson } from '../db/columns';
import type { TimeSlotRow } from '../db/migrations/003-menu';
import { ownedRow, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';

const toTimeSlot = (row: TimeSlotRow): TimeSlot => ({
  ...row,
  names: fromJson(row.names),
  days: fromJson(row.days),
});

export async function listTimeSlots({
  db,
  restaurantId,
}: Scope): Promise<TimeSlot[]> {
  const rows = await db
    .selectFrom('time_slots')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .orderBy('start')
    .orderBy('id')
    .execute();
  return rows.map(toTimeSlot);
}

export async function findTimeSlot(
  scope: Scope,
  id: string,
): Promise<TimeSlot> {
  return toTimeSlot(await ownedRow(scope, 'time_slots', id, 'time slot'));
}

/** Inserts or updates slots. Follow it with `menuChanged`. */
export async function storeTimeSlots(
  tx: Tx,
  slots: readonly TimeSlot[],
): Promise<void> {
  for (const slot of slots) {
    const row = {
      ...slot,
      names: toJson<Texts>(slot.names),
      days: toJson(slot.days),
    };
    await tx.db
      .insertInto('time_slots')
      .values(row)
      .onConflict((on) => on.column('id').doUpdateSet(row))
      .execute();
  }
}
