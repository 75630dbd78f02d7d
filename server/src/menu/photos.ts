import { LIMITS } from '@tableside/core/limits';
import { DAY_MS } from '@tableside/core/durations';
import { newId } from '../db/columns';
import { assertRoom, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { invalid } from '../http/api-error';
import { listDishes } from './dishes';
import type { PhotoSizes } from './photo-sizes';

/** One for each dish, and one to replace it. */
const MOST_PHOTOS = 2 * LIMITS.dishes;
/** How long an upload may wait in a form that has not been saved. */
const GRACE_MS = DAY_MS;
const IDS_PER_DELETE = 500;
const PATH = '/photos/';

/** Resolves to the photo's URL. */
export async function addPhoto(tx: Tx, sizes: PhotoSizes): Promise<string> {
  await assertRoom(tx, 'photos', MOST_PHOTOS, 'photos');
  const id = newId();
  await tx.db
    .insertInto('photos')
    .values({ id, restaurantId: tx.restaurantId, createdAt: tx.now, ...sizes })
    .execute();
  return PATH + id;
}

export async function assertOwnPhoto(
  { db, restaurantId }: Scope,
  photoUrl: string,
): Promise<void> {
  const photo =
    photoUrl.startsWith(PATH) &&
    (await db
      .selectFrom('photos')
      .select('id')
      .where('id', '=', photoUrl.slice(PATH.length))
      .where('restaurantId', '=', restaurantId)
      .executeTakeFirst());
  if (!photo)
    throw invalid(
      'photoUrl',
      "This is not one of the restaurant's photos. Upload it again.",
    );
}

/** Deletes the photos that no dish uses. */
export async function sweepPhotos(tx: Tx): Promise<void> {
  const used = new Set((await listDishes(tx)).map((dish) => dish.photoUrl));
  const old = await tx.db
    .selectFrom('photos')
    .select('id')
    .where('restaurantId', '=', tx.restaurantId)
    .where('createdAt', '<', tx.now - GRACE_MS)
    .execute();
  const unused = old.map(({ id }) => id).filter((id) => !used.has(PATH + id));
  while (unused.length > 0)
    await tx.db
      .deleteFrom('photos')
      .where('id', 'in', unused.splice(0, IDS_PER_DELETE))
      .execute();
}
