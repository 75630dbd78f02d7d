import { LIMITS } from '@tableside/core/limits';
import { invalid, tooLarge } from '../http/api-error';

const LIST_PX = 400;
const DETAIL_PX = 1200;
/** Not SVG, which is a program more than a picture. `heif` is how sharp names AVIF. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

export type PhotoSizes = Record<'list' | 'detail', Buffer>;

function refuse(): never {
  throw invalid(
    'file',
    'This file is not a picture that can be read. Use JPEG, PNG or WebP.',
  );
}

/** Upright WebP copies of an upload. sharp writes no metadata, so place and camera are left behind. */
export async function photoSizes(bytes: Buffer): Promise<PhotoSizes> {
  if (bytes.length === 0) refuse();
  const { default: sharp } = await import('sharp');
  // This reads only the header; the limit is checked here to refuse in our own words.
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > LIMITS.photoPixels)
    throw tooLarge(
      `The picture is larger than the limit of ${LIMITS.photoPixels / 1e6} megapixels.`,
    );

  const scaled = (px: number, fit: 'cover' | 'inside') =>
    sharp(bytes, { autoOrient: true, failOn: 'truncated' })
      .resize(px, px, { fit, withoutEnlargement: true })
      .webp()
      .toBuffer()
      .catch(refuse);
  return {
    list: await scaled(LIST_PX, 'cover'),
    detail: await scaled(DETAIL_PX, 'inside'),
  };
}
