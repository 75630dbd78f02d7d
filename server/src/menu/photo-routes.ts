import { HOUR_MS } from '@tableside/core/durations';
import { LIMITS } from '@tableside/core/limits';
import { notFound } from '../http/api-error';
import type { Routes } from '../http/router';
import { readUpload } from '../http/upload';
import { everyMinute } from '../every-minute';
import { photoSizes } from './photo-sizes';
import { addPhoto, sweepPhotos } from './photos';

export const photoRoutes: Routes = (route, services, app) => {
  const { db, write } = services;

  route('POST /photos', async ({ caller: { restaurantId }, request }) => {
    const { bytes } = await readUpload(request, LIMITS.photoBytes);
    const sizes = await photoSizes(bytes);
    return { photoUrl: await write(restaurantId, (tx) => addPhoto(tx, sizes)) };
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
