import { LIMITS } from '@tableside/core/limits';
import { DAY_MS, HOUR_MS } from '@tableside/core/local-time';
import { newId } from '../db/columns';
import { assertRoom, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { invalid, notFound } from '../http/api-error';
import type { Routes } from '../http/router';
import { readUpload } from '../http/upload';
import { everyMinute } from '../live/every-minute';
import { listDishes } from './dishes';
import { photoSizes } from './photo-sizes';

/** One for each dish, and one to replace it. */
const MOST_PHOTOS = 2 * LIMITS.dishes;
/** How long an upload may wait in a form that has not been saved. */
const GRACE_MS = DAY_MS;
const IDS_PER_DELETE = 500;
const PATH = '/photos/';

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

async function sweepPhotos(tx: Tx): Promise<void> {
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

export const photoRoutes: Routes = (route, services, app) => {
  const { db, write } = services;

  route('POST /photos', async ({ caller: { restaurantId }, request }) => {
    const { bytes } = await readUpload(request, LIMITS.photoBytes);
    const sizes = await photoSizes(bytes);
    return write(restaurantId, async (tx) => {
      await assertRoom(tx, 'photos', MOST_PHOTOS, 'photos');
      const id = newId();
      await tx.db
        .insertInto('photos')
        .values({ id, restaurantId, createdAt: tx.now, ...sizes })
        .execute();
      return { photoUrl: PATH + id };
    });
  });

  route('GET /photos/:id', async ({ params, query: { size }, reply }) => {
    const photo = await db
      .selectFrom('photos')
      .select(size)
      .where('id', '=', params.id)
      .executeTakeFirst();
    if (!photo) throw notFound('photo');
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    return photo[size];
  });

  everyMinute(app, services, async (now, lastRunAt) => {
    if (Math.floor(now / HOUR_MS) === Math.floor(lastRunAt / HOUR_MS)) return;
    const owners = await db
      .selectFrom('photos')
      .select('restaurantId')
      .distinct()
      .execute();
    for (const { restaurantId } of owners)
      await write(restaurantId, sweepPhotos);
  });
};
