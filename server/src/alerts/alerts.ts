import type { Alert } from '@tableside/core/api';
import { ALERT_TARGETS } from '@tableside/core/alert-targets';
import type { StaffCaller } from '../accounts/callers';
import { fromJson, newId, toIso, toJson } from '../db/columns';
import type { AlertRow } from '../db/migrations/005-orders';
import { preparedWrite } from '../db/prepared';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { announce } from '../live/announce';

const INBOX_SIZE = 100;

const toAlert = (row: AlertRow): Alert => ({
  ...row,
  readBy: fromJson(row.readBy),
  createdAt: toIso(row.createdAt),
});

const insertAlert = preparedWrite((db, row: AlertRow) =>
  db.insertInto('alerts').values(row),
);

export async function raiseAlert(
  tx: Tx,
  kind: Alert['kind'],
  about: Pick<Alert, 'refId' | 'tableLabel' | 'orderNumber'>,
): Promise<void> {
  for (const targetRole of ALERT_TARGETS[kind]) {
    const row: AlertRow = {
      id: newId(),
      restaurantId: tx.restaurantId,
      targetRole,
      kind,
      ...about,
      readBy: toJson<string[]>([]),
      createdAt: tx.now,
    };
    await insertAlert(tx.db, row);
    announce(
      tx,
      { roles: [targetRole] },
      { type: 'alert', alert: toAlert(row) },
    );
  }
}

export async function inboxOf(
  db: Db,
  { restaurantId, roles }: StaffCaller,
): Promise<Alert[]> {
  // A query per role reads just the end of its index, however long the history.
  const perRole = await Promise.all(
    roles.map((targetRole) =>
      db
        .selectFrom('alerts')
        .selectAll()
        .where((eb) => eb.and({ restaurantId, targetRole }))
        .orderBy('createdAt', 'desc')
        .limit(INBOX_SIZE)
        .execute(),
    ),
  );
  return perRole
    .flat()
    .sort((a, b) => b.createdAt - a.createdAt || b.id.localeCompare(a.id))
    .slice(0, INBOX_SIZE)
    .map(toAlert);
}

export async function markRead(
  tx: Tx,
  { userId, roles }: StaffCaller,
  ids: string[],
): Promise<void> {
  const rows = await tx.db
    .selectFrom('alerts')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  for (const { id, restaurantId, targetRole, readBy } of rows.map(toAlert)) {
    if (
      restaurantId !== tx.restaurantId ||
      !roles.includes(targetRole) ||
      readBy.includes(userId)
    )
      continue;
    await tx.db
      .updateTable('alerts')
      .set({ readBy: toJson([...readBy, userId]) })
      .where('id', '=', id)
      .execute();
  }
  announce(tx, { roles }, { type: 'topic.changed', topic: 'alerts' });
}
