import { sql, type Updateable } from 'kysely';
import type { Session } from '@tableside/core/api';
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
