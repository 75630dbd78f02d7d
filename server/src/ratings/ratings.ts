import type { Complaint, Rating, RatingInput } from '@tableside/core/api';
import { fromJson, newId, toIso, toJson } from '../db/columns';
import type { RatingRow } from '../db/migrations/008-ratings';
import type { Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { conflict } from '../http/api-error';
import { menuChanged, topicChanged } from '../live/announce';
import { sessionItems } from '../orders/items';

const MOST_STARS_IN_A_COMPLAINT = 2;

export function toRating(row: RatingRow): Rating {
  const { id, dishId, sessionId, stars, comment, answer } = row;
  return {
    id,
    dishId,
    dishNames: fromJson(row.dishNames),
    sessionId,
    stars,
    comment,
    answer,
    createdAt: toIso(row.createdAt),
  };
}

export const toComplaint = (row: RatingRow): Complaint => ({
  ...toRating(row),
  tableLabel: row.tableLabel,
  resolved: row.complaint === 'resolved',
});

export function complaints(
  { db, restaurantId }: Scope,
  status: 'open' | 'resolved',
) {
  return db
    .selectFrom('ratings')
    .where('restaurantId', '=', restaurantId)
    .where('complaint', '=', status);
}

export async function rateDish(
  tx: Tx,
  sessionId: string,
  { dishId, stars, comment }: RatingInput,
): Promise<Rating> {
  const served = (await sessionItems(tx.db, sessionId)).find(
    (item) => item.dishId === dishId && item.status === 'served',
  );
  if (!served)
    throw conflict(
      'not_served',
      'A dish can be rated once it has been served.',
    );
  const row = await tx.db
    .insertInto('ratings')
    .values({
      id: newId(),
      restaurantId: tx.restaurantId,
      sessionId,
      dishId,
      dishNames: toJson(served.names),
      tableLabel: served.tableLabel,
      stars,
      comment,
      complaint: stars <= MOST_STARS_IN_A_COMPLAINT ? 'open' : null,
      answer: '',
      createdAt: tx.now,
    })
    .onConflict((on) => on.columns(['sessionId', 'dishId']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row)
    throw conflict('already_rated', 'Your table has already rated this dish.');

  await tx.db
    .updateTable('dishes')
    .set((eb) => ({
      ratingSum: eb('ratingSum', '+', stars),
      ratingCount: eb('ratingCount', '+', 1),
    }))
    .where('id', '=', dishId)
    .execute();
  topicChanged(tx, 'ratings', sessionId);
  // An average is not worth a refetch by every phone; open menus catch up in the background.
  await menuChanged(tx, { roles: [] });
  return toRating(row);
}
