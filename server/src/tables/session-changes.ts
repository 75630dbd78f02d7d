import { HOUR_MS } from '@tableside/core/durations';
import { currentBill, markBillPaid, voidDraftBill } from '../billing/bills';
import type { SessionRow, TableRow } from '../db/migrations/004-tables';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { visitEnded } from '../http/access';
import { conflict } from '../http/api-error';
import { relabelItems } from '../orders/items';
import { announceOpenRequests, finishRequests } from '../requests/requests';
import type { Services } from '../services';
import { assertUnsettled, liveSessionAt, updateSession } from './sessions';

const READABLE_AFTER_CLOSING_MS = 2 * HOUR_MS;
const IDLE_MS = 2 * HOUR_MS;

/** Puts the Session at a table, or under its table's new label. Its tickets and requests follow. */
export async function seatAt(
  tx: Tx,
  session: SessionRow,
  table: TableRow,
): Promise<SessionRow> {
  const seated = await updateSession(tx, session, {
    tableId: table.id,
    tableLabel: table.label,
  });
  await relabelItems(tx, session.id);
  await announceOpenRequests(tx, seated);
  return seated;
}

export async function moveSession(
  tx: Tx,
  session: SessionRow,
  table: TableRow,
): Promise<SessionRow> {
  if (session.status === 'closed') throw visitEnded();
  if (session.tableId === table.id) return session;
  if (await liveSessionAt(tx, table.id))
    throw conflict(
      'table_in_use',
      `Guests are already seated at ${table.label}.`,
    );
  return seatAt(tx, session, table);
}

export async function reopenSession(
  tx: Tx,
  session: SessionRow,
): Promise<SessionRow> {
  assertUnsettled(session);
  if (session.status !== 'billRequested')
    throw conflict('session_open', 'This table is already open for orders.');
  await voidDraftBill(tx, session.id);
  await finishRequests(tx, session, ['bill']);
  return updateSession(tx, session, { status: 'open', activeAt: tx.now });
}

export async function closeSession(
  tx: Tx,
  session: SessionRow,
): Promise<SessionRow> {
  if (session.status === 'closed') return session;
  if (session.status !== 'paid')
    throw conflict(
      'bill_unpaid',
      'The bill must be paid before the table is closed.',
    );
  await finishRequests(tx, session, ['bill', 'callWaiter']);
  const closed = await updateSession(tx, session, { status: 'closed' });
  await tx.db
    .updateTable('tokens')
    .set({ expiresAt: tx.now + READABLE_AFTER_CLOSING_MS })
    .where('sessionId', '=', session.id)
    .where('expiresAt', '>', tx.now)
    .execute();
  tx.emit({ kind: 'access', by: 'sessionId', id: session.id });
  return closed;
}

function idleSessions(db: Db, now: number) {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('status', 'in', ['open', 'billRequested'])
    .where('activeAt', '<=', now - IDLE_MS)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('order_items')
            .select('id')
            .whereRef('sessionId', '=', 'sessions.id'),
        ),
      ),
    );
}

/** Frees the tables of people who scanned, ordered nothing and left. */
export async function closeIdleSessions(
  { db, write }: Services,
  now: number,
): Promise<void> {
  for (const { id, restaurantId } of await idleSessions(db, now).execute()) {
    await write(restaurantId, async (tx) => {
      const stillIdle = await idleSessions(tx.db, now)
        .where('id', '=', id)
        .executeTakeFirst();
      if (!stillIdle) return;
      await markBillPaid(tx, await currentBill(tx, id));
      await closeSession(tx, { ...stillIdle, status: 'paid' });
    });
  }
}
