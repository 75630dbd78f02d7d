import { ownedRow } from '../db/owned';
import { notFound } from '../http/api-error';
import type { Routes } from '../http/router';
import { topicChanged } from '../live/announce';
import { complaints, rateDish, toComplaint, toRating } from './ratings';

const COMPLAINTS_SHOWN = 100;

export const ratingRoutes: Routes = (route, { db, write }) => {
  route('POST /ratings', ({ caller, body }) =>
    write(caller.restaurantId, (tx) => rateDish(tx, caller.sessionId, body)),
  );

  route('GET /ratings', async ({ caller }) => {
    const rows = await db
      .selectFrom('ratings')
      .selectAll()
      .where('sessionId', '=', caller.sessionId)
      .orderBy('createdAt')
      .execute();
    return rows.map(toRating);
  });

  route('GET /complaints', async ({ caller: { restaurantId }, query }) => {
    const rows = await complaints({ db, restaurantId }, query.status)
      .selectAll()
      .orderBy('createdAt', 'desc')
      .limit(COMPLAINTS_SHOWN)
      .execute();
    return rows.map(toComplaint);
  });

  route('PATCH /complaints/:id', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) => {
      const row = await ownedRow(tx, 'ratings', params.id, 'complaint');
      if (!row.complaint) throw notFound('complaint');
      const { answer = row.answer, resolved = row.complaint === 'resolved' } =
        body;
      const change = {
        answer,
        complaint: resolved ? 'resolved' : 'open',
      } as const;
      await tx.db
        .updateTable('ratings')
        .set(change)
        .where('id', '=', row.id)
        .execute();
      topicChanged(tx, 'ratings', row.sessionId);
      return toComplaint({ ...row, ...change });
    }),
  );
};
