import type { LiveFrame, Topic } from '@tableside/core/live';
import { ROLES } from '@tableside/core/roles';
import type { Tx } from '../db/writer';
import type { Recipients } from './event-bus';

export function announce(tx: Tx, to: Recipients, frame: LiveFrame): void {
  tx.emit({ kind: 'frame', restaurantId: tx.restaurantId, to, frame });
}

/** Tells the staff's screens, and a Session's phones if one is named, to fetch a topic again. */
export function topicChanged(tx: Tx, topic: Topic, sessionId?: string): void {
  announce(tx, { roles: ROLES, sessionId }, { type: 'topic.changed', topic });
}

/** Call after any write that guests could see on the menu: it drops the caches and refreshes every screen. */
export async function menuChanged(
  tx: Tx,
  to: Recipients = { roles: ROLES, allGuests: true },
): Promise<void> {
  await tx.db
    .updateTable('restaurants')
    .set((eb) => ({ menuVersion: eb('menuVersion', '+', 1) }))
    .where('id', '=', tx.restaurantId)
    .execute();
  announce(tx, to, { type: 'menu.changed' });
}
