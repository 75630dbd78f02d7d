import type { LiveSession } from '@tableside/core/api';
import { subtotalOf } from '@tableside/core/money';
import { toIso } from '../db/columns';
import type { Scope } from '../db/owned';
import { toSession } from './sessions';

export function liveSessions({ db, restaurantId }: Scope) {
  // Named rather than "not closed", which would read the whole history.
  return db
    .selectFrom('sessions')
    .where('restaurantId', '=', restaurantId)
    .where('status', 'in', ['open', 'billRequested', 'paid']);
}

function bySession<Row extends { sessionId: string | null }>(
  rows: Row[],
): (sessionId: string) => Row[] {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.sessionId);
    if (group) group.push(row);
    else groups.set(row.sessionId, [row]);
  }
  return (sessionId) => groups.get(sessionId) ?? [];
}

export async function listLiveSessions(
  scope: Scope,
  now: number,
): Promise<LiveSession[]> {
  const sessions = await liveSessions(scope)
    .selectAll()
    .orderBy('openedAt')
    .execute();
  const ids = sessions.map(({ id }) => id);
  if (ids.length === 0) return [];
  const items = await scope.db
    .selectFrom('order_items')
    .select(['sessionId', 'qty', 'unitPriceMinor', 'status'])
    .where('sessionId', 'in', ids)
    .execute();
  const phones = await scope.db
    .selectFrom('tokens')
    .select(['sessionId', 'id', 'createdAt'])
    .where('sessionId', 'in', ids)
    .where('expiresAt', '>', now)
    .orderBy('id')
    .execute();
  const [itemsOf, phonesOf] = [bySession(items), bySession(phones)];
  return sessions.map((session) => ({
    ...toSession(session),
    guestUserId: session.guestUserId,
    subtotalMinor: subtotalOf(itemsOf(session.id)),
    phones: phonesOf(session.id).map(({ id, createdAt }) => ({
      id,
      joinedAt: toIso(createdAt),
    })),
  }));
}
