import { sql, type Updateable } from 'kysely';
import type { LiveSession, Session } from '@tableside/core/api';
import { ROLES } from '@tableside/core/roles';
import type { RestaurantCaller } from '../accounts/callers';
import { toIso } from '../db/columns';
import type { SessionRow } from '../db/migrations/004-tables';
import { ownedRow, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { visitEnded } from '../http/access';
import { conflict, invalid, notFound, type ApiError } from '../http/api-error';
import { announce } from '../live/announce';

export function toSession({
  id,
  tableId,
  tableLabel,
  lang,
  status,
  openedAt,
  rev,
}: SessionRow): Session {
  return {
    id,
    tableId,
    tableLabel,
    lang,
    status,
    openedAt: toIso(openedAt),
    rev,
  };
}

export const findSession = (scope: Scope, id: string): Promise<SessionRow> =>
  ownedRow(scope, 'sessions', id, 'Session');

/** The Session that a request is about: a guest's own, or the one that staff name. */
export function sessionIdFor(
  caller: RestaurantCaller,
  named: string | undefined,
): string {
  if (caller.kind === 'account') {
    if (!named) throw invalid('sessionId', "Name the table's Session.");
    return named;
  }
  if (named && named !== caller.sessionId) throw notFound('Session');
  return caller.sessionId;
}

/** Why a Session's bill can no longer change, if it cannot. */
export function settledRefusal(status: Session['status']): ApiError | null {
  if (status === 'closed') return visitEnded();
  return status === 'paid'
    ? conflict('session_paid', "This table's bill has been paid.")
    : null;
}

export function assertUnsettled({ status }: SessionRow): void {
  const refusal = settledRefusal(status);
  if (refusal) throw refusal;
}

export function liveSessionAt(
  { db }: Scope,
  tableId: string,
): Promise<SessionRow | undefined> {
  // A literal, which the partial index needs.
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('tableId', '=', tableId)
    .where('status', '!=', sql.lit('closed'))
    .executeTakeFirst();
}

export function announceSession(tx: Tx, session: SessionRow): void {
  announce(
    tx,
    { roles: ROLES, sessionId: session.id },
    { type: 'session.updated', session: toSession(session) },
  );
}

export async function updateSession(
  tx: Tx,
  { id, rev }: SessionRow,
  change: Updateable<SessionRow>,
): Promise<SessionRow> {
  const session = await tx.db
    .updateTable('sessions')
    .set({ ...change, rev: rev + 1 })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  announceSession(tx, session);
  return session;
}

export async function listLiveSessions(
  { db, restaurantId }: Scope,
  now: number,
): Promise<LiveSession[]> {
  const live = db
    .selectFrom('sessions')
    .where('restaurantId', '=', restaurantId)
    .where('status', 'in', ['open', 'billRequested', 'paid']);
  const rows = await live
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('order_items')
        .select((eb) =>
          eb.fn.sum<number>(eb('qty', '*', eb.ref('unitPriceMinor'))).as('sum'),
        )
        .whereRef('order_items.sessionId', '=', 'sessions.id')
        .where('order_items.status', '!=', 'cancelled')
        .as('subtotalMinor'),
    )
    .orderBy('openedAt')
    .execute();
  const sessions = new Map<string | null, LiveSession>(
    rows.map((row) => [
      row.id,
      {
        ...toSession(row),
        guestUserId: row.guestUserId,
        subtotalMinor: row.subtotalMinor ?? 0,
        phones: [],
      },
    ]),
  );
  const phones = await db
    .selectFrom('tokens')
    .selectAll()
    .where('sessionId', 'in', live.select('id'))
    .where('expiresAt', '>', now)
    .orderBy('id')
    .execute();
  for (const { id, sessionId, createdAt } of phones)
    sessions.get(sessionId)?.phones.push({ id, joinedAt: toIso(createdAt) });
  return [...sessions.values()];
}
