import type { ServiceRequest } from '@tableside/core/api';
import { FLOOR } from '@tableside/core/roles';
import { raiseAlert } from '../alerts/alerts';
import { newId, toIso } from '../db/columns';
import type { RequestRow, SessionRow } from '../db/migrations/004-tables';
import type { Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { visitEnded } from '../http/access';
import { announce } from '../live/announce';
import { assertUnsettled, updateSession } from '../tables/sessions';

const PROGRESS: ServiceRequest['status'][] = ['open', 'acknowledged', 'done'];

function toRequest(
  { id, sessionId, type, status, createdAt }: RequestRow,
  tableLabel: string,
): ServiceRequest {
  return {
    id,
    sessionId,
    tableLabel,
    type,
    status,
    createdAt: toIso(createdAt),
  };
}

function announceRequest(tx: Tx, request: ServiceRequest): ServiceRequest {
  announce(
    tx,
    { roles: FLOOR, sessionId: request.sessionId },
    { type: 'request.updated', request },
  );
  return request;
}

export async function openRequests(
  { db, restaurantId }: Scope,
  sessionId?: string,
): Promise<ServiceRequest[]> {
  const open = db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .selectAll('requests')
    .select('tableLabel')
    .where('requests.restaurantId', '=', restaurantId)
    .where('requests.status', '=', 'open')
    .orderBy('requests.id');
  const rows = await (
    sessionId ? open.where('sessionId', '=', sessionId) : open
  ).execute();
  return rows.map((row) => toRequest(row, row.tableLabel));
}

export async function announceOpenRequests(
  tx: Tx,
  session: SessionRow,
): Promise<void> {
  for (const request of await openRequests(tx, session.id))
    announceRequest(tx, request);
}

/** A request merges into an open one of its type, and then raises no second alert. */
export async function raiseRequest(
  tx: Tx,
  session: SessionRow,
  type: ServiceRequest['type'],
): Promise<{ request: ServiceRequest; merged: boolean }> {
  if (session.status === 'closed') throw visitEnded();
  if (type === 'bill') assertUnsettled(session);
  const open = (await openRequests(tx, session.id)).find(
    (request) => request.type === type,
  );
  if (open) return { request: open, merged: true };

  const row: RequestRow = {
    id: newId(),
    restaurantId: tx.restaurantId,
    sessionId: session.id,
    type,
    status: 'open',
    createdAt: tx.now,
  };
  await tx.db.insertInto('requests').values(row).execute();
  await updateSession(tx, session, {
    activeAt: tx.now,
    status: type === 'bill' ? 'billRequested' : session.status,
  });
  const request = announceRequest(tx, toRequest(row, session.tableLabel));
  await raiseAlert(tx, type === 'bill' ? 'billRequested' : 'waiterCalled', {
    refId: row.id,
    tableLabel: session.tableLabel,
    orderNumber: null,
  });
  return { request, merged: false };
}

/** A request only moves forward, so a late or repeated tap changes nothing. */
export async function advanceRequest(
  tx: Tx,
  row: RequestRow,
  session: SessionRow,
  status: ServiceRequest['status'],
): Promise<ServiceRequest> {
  if (PROGRESS.indexOf(status) <= PROGRESS.indexOf(row.status))
    return toRequest(row, session.tableLabel);
  await tx.db
    .updateTable('requests')
    .set({ status })
    .where('id', '=', row.id)
    .execute();
  return announceRequest(tx, toRequest({ ...row, status }, session.tableLabel));
}

export async function finishRequests(
  tx: Tx,
  session: SessionRow,
  types: ServiceRequest['type'][],
): Promise<void> {
  const rows = await tx.db
    .selectFrom('requests')
    .selectAll()
    .where('sessionId', '=', session.id)
    .where('type', 'in', types)
    .execute();
  for (const row of rows) await advanceRequest(tx, row, session, 'done');
}
