import { LIMITS } from '@tableside/core/limits';
import type { GuestCaller } from '../accounts/callers';
import { endToken, issueToken } from '../accounts/tokens';
import { newId } from '../db/columns';
import type { SessionRow, TableRow } from '../db/migrations/004-tables';
import type { Tx } from '../db/writer';
import { conflict, notFound } from '../http/api-error';
import {
  announceSession,
  assertUnsettled,
  liveSessionAt,
  updateSession,
} from './sessions';

/** The table's live Session, opened if there is none. */
export async function openSession(
  tx: Tx,
  table: TableRow,
  lang: string,
): Promise<SessionRow> {
  const live = await liveSessionAt(tx, table.id);
  if (live) return live;
  const session: SessionRow = {
    id: newId(),
    restaurantId: tx.restaurantId,
    tableId: table.id,
    tableLabel: table.label,
    guestUserId: null,
    lang,
    status: 'open',
    openedAt: tx.now,
    activeAt: tx.now,
    rev: 0,
  };
  await tx.db.insertInto('sessions').values(session).execute();
  announceSession(tx, session);
  return session;
}

function phonesAt(tx: Tx, sessionId: string): Promise<{ id: string }[]> {
  return tx.db
    .selectFrom('tokens')
    .select('id')
    .where('sessionId', '=', sessionId)
    .where('expiresAt', '>', tx.now)
    .execute();
}

/** Those of removed phones too. */
export async function otherTokensOfSession(
  tx: Tx,
  { sessionId, tokenId }: GuestCaller,
): Promise<string[]> {
  const others = await tx.db
    .selectFrom('tokens')
    .select('id')
    .where('sessionId', '=', sessionId)
    .where('id', '!=', tokenId)
    .execute();
  return others.map(({ id }) => id);
}

/** Gives a phone its own token for the Session. `userId` is the guest's account, if they are signed in. */
export async function addPhone(
  tx: Tx,
  session: SessionRow,
  userId: string | null,
): Promise<{ token: string; session: SessionRow }> {
  assertUnsettled(session);
  if ((await phonesAt(tx, session.id)).length >= LIMITS.phonesPerSession) {
    throw conflict(
      'session_full',
      `A table can have at most ${LIMITS.phonesPerSession} phones. Ask a waiter to remove one.`,
    );
  }
  return {
    token: await issueToken(tx, {
      sessionId: session.id,
      restaurantId: tx.restaurantId,
    }),
    session: await updateSession(tx, session, {
      activeAt: tx.now,
      guestUserId: session.guestUserId ?? userId,
    }),
  };
}

export async function removePhone(
  tx: Tx,
  session: SessionRow,
  phoneId: string,
): Promise<void> {
  if (!(await phonesAt(tx, session.id)).some(({ id }) => id === phoneId))
    throw notFound('phone');
  await endToken(tx, phoneId);
  await updateSession(tx, session, {});
}
