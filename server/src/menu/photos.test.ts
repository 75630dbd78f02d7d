import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LIMITS } from '@tableside/core/limits';
import { DAY_MS, HOUR_MS } from '@tableside/core/durations';
import type { ApiClient } from '../testing/api-client';
import { openRestaurant } from '../testing/restaurant';
import { startRestaurant } from '../testing/test-server';

const canvas = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });

function upload(client: ApiClient, bytes: Buffer) {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return client.attempt('POST /photos', { body });
}

const somePhoto = async (client: ApiClient) =>
  (await upload(client, await canvas(8, 8).png().toBuffer())).body.photoUrl;

test('a photo is turned upright, stripped, and served to anyone in two sizes for good', async () => {
  const { server, owner } = await startRestaurant();
  // Stored on its side: the blue left half is the top.
  const sideways = await canvas(2400, 1600)
    .composite([
      {
        input: await canvas(1200, 1600, 'blue').png().toBuffer(),
        gravity: 'west',
      },
    ])
    .withExif({ IFD0: { Make: 'Pocket camera' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('Pocket camera')).toBe(true);
  const { photoUrl } = (await upload(owner, sideways)).body;

  for (const [query, width, height] of [
    ['', 800, 1200],
    ['?size=list', 400, 400],
  ] as const) {
    const response = await fetch(server.url + photoUrl + query);
    expect(response.headers.get('content-type')).toBe('image/webp');
    expect(response.headers.get('cache-control')).toContain('immutable');
    const picture = sharp(await response.arrayBuffer());
    const metadata = await picture.metadata();
    expect(metadata).toMatchObject({ format: 'webp', width, height });
    expect(metadata.exif ?? metadata.icc ?? metadata.xmp).toBeUndefined();
    const topRight = { left: width - 1, top: 0, width: 1, height: 1 };
    const [, , blue] = await picture.extract(topRight).raw().toBuffer();
    expect(blue).toBeGreaterThan(200);
  }
});

test('a file that is no picture is refused in plain words', async () => {
  const { owner } = await startRestaurant();
  const jpeg = await canvas(900, 900).jpeg().toBuffer();
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('Soup;4.50'),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    jpeg.subarray(0, jpeg.length / 2),
  ]) {
    const { status, body } = await upload(owner, bytes);
    expect(status).toBe(400);
    expect(body.message).toContain('not a picture');
  }
});

test('too many bytes or pixels are refused with the limit', async () => {
  const { owner } = await startRestaurant();
  expect(
    await upload(owner, Buffer.alloc(LIMITS.photoBytes + 1)),
  ).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('20 MB') },
  });
  // A JPEG's frame header holds its height and width.
  const vast = await canvas(8, 8).jpeg().toBuffer();
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(10_001, frame + 5);
  vast.writeUInt16BE(10_000, frame + 7);
  expect(await upload(owner, vast)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('100 megapixels') },
  });
});

test("a dish may hold only its own restaurant's photo", async () => {
  const { server, owner, addDish } = await startRestaurant();
  const { id } = await addDish('Soup', 450);
  const theirs = await somePhoto((await openRestaurant(server)).owner);
  for (const photoUrl of [
    theirs,
    'https://example.com/soup.jpg',
    '/photos/x',
  ]) {
    const { status, body } = await owner.attempt('PATCH /dishes/:id', {
      params: { id },
      body: { photoUrl },
    });
    expect([status, Object.keys(body.fields ?? {})]).toEqual([
      400,
      ['photoUrl'],
    ]);
  }
});

test('photos that no dish uses are swept after a day', async () => {
  const { server, owner, addDish } = await startRestaurant();
  const [used, unused] = [await somePhoto(owner), await somePhoto(owner)];
  await addDish('Soup', 450, { photoUrl: used });
  server.passTime(DAY_MS - 2 * HOUR_MS);
  const recent = await somePhoto(owner);
  server.passTime(3 * HOUR_MS);

  const status = async (path: string) =>
    (await fetch(server.url + path)).status;
  await expect.poll(() => status(unused), { timeout: 5000 }).toBe(404);
  expect([await status(used), await status(recent)]).toEqual([200, 200]);
});
