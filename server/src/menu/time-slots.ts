import type { Received, TimeSlot } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import type { Texts } from '@tableside/core/translation';
import { fromJson, newId, toJson } from '../db/columns';
import { assertRoom, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { menuChanged } from '../live/announce';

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
  return rows.map((row) => ({
    ...row,
    names: fromJson(row.names),
    days: fromJson(row.days),
  }));
}

export async function addTimeSlot(
  tx: Tx,
  { names = {}, ...input }: Received<'POST /time-slots', 'body'>,
): Promise<TimeSlot> {
  await assertRoom(tx, 'time_slots', LIMITS.timeSlots, 'time slots');
  const slot: TimeSlot = {
    id: newId(),
    restaurantId: tx.restaurantId,
    names,
    ...input,
  };
  await tx.db
    .insertInto('time_slots')
    .values({ ...slot, names: toJson<Texts>(names), days: toJson(slot.days) })
    .execute();
  await menuChanged(tx);
  return slot;
}
