import { LIMITS } from '@tableside/core/limits';
import { foldText } from '@tableside/core/search-text';
import { newId } from '../db/columns';
import type { TableRow } from '../db/migrations/004-tables';
import { assertRoom, ownedRow, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { conflict } from '../http/api-error';
import type { Routes } from '../http/router';
import { topicChanged } from '../live/announce';
import { seatAt } from './session-changes';
import { liveSessionAt } from './sessions';
import { unusedTableCode } from './table-codes';

const labelOrder = new Intl.Collator('en', { numeric: true });

function listTables({ db, restaurantId }: Scope): Promise<TableRow[]> {
  return db
    .selectFrom('dining_tables')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .execute();
}

async function storeTable(tx: Tx, table: TableRow): Promise<TableRow> {
  const label = foldText(table.label);
  // Two tables with one label would send food to the wrong guests.
  if (
    (await listTables(tx)).some(
      (other) => other.id !== table.id && foldText(other.label) === label,
    )
  ) {
    const message = `There is already a table called ${table.label}.`;
    throw conflict('label_taken', message, { fields: { label: message } });
  }
  await tx.db
    .insertInto('dining_tables')
    .values(table)
    .onConflict((on) => on.column('id').doUpdateSet(table))
    .execute();
  topicChanged(tx, 'tables');
  return table;
}

export const tableRoutes: Routes = (route, { db, write }) => {
  route('GET /tables', async ({ caller: { restaurantId } }) =>
    (await listTables({ db, restaurantId })).sort((a, b) =>
      labelOrder.compare(a.label, b.label),
    ),
  );

  route('POST /tables', ({ caller: { restaurantId }, body }) =>
    write(restaurantId, async (tx) => {
      await assertRoom(tx, 'dining_tables', LIMITS.tables, 'tables');
      return storeTable(tx, {
        id: newId(),
        restaurantId,
        code: await unusedTableCode(tx.db),
        ...body,
      });
    }),
  );

  route('PATCH /tables/:id', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) => {
      const table = await storeTable(tx, {
        ...(await ownedRow(tx, 'dining_tables', params.id, 'table')),
        ...body,
      });
      const session = await liveSessionAt(tx, table.id);
      if (session && session.tableLabel !== table.label)
        await seatAt(tx, session, table);
      return table;
    }),
  );

  route('POST /tables/:id/replace-code', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) =>
      storeTable(tx, {
        ...(await ownedRow(tx, 'dining_tables', params.id, 'table')),
        code: await unusedTableCode(tx.db),
      }),
    ),
  );

  route('DELETE /tables/:id', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) => {
      const { id, label } = await ownedRow(
        tx,
        'dining_tables',
        params.id,
        'table',
      );
      if (await liveSessionAt(tx, id))
        throw conflict(
          'table_in_use',
          `Guests are seated at ${label}. Close or move their bill first.`,
        );
      await tx.db.deleteFrom('dining_tables').where('id', '=', id).execute();
      topicChanged(tx, 'tables');
    }),
  );
};
