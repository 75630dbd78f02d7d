import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** A body that many requests share, compressed once. */
export interface Compressed {
  etag: string;
  plain: Buffer;
  gzip: Buffer;
  br: Buffer;
}

export async function compress(text: string): Promise<Compressed> {
  const plain = Buffer.from(text);
  const [gzipped, br] = await Promise.all([
    promisify(gzip)(plain),
    promisify(brotliCompress)(plain, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 5 },
    }),
  ]);
  return {
    etag: `W/"${hash('sha1', plain, 'base64url')}"`,
    plain,
    gzip: gzipped,
    br,
  };
}

const NO_BODY = Buffer.alloc(0);

/** Sets the headers and returns the bytes that suit the request: none if its copy is current. */
export function negotiate(
  body: Compressed,
  { headers }: FastifyRequest,
  reply: FastifyReply,
): Buffer {
  reply.headers({
    etag: body.etag,
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding, authorization',
  });
  if (headers['if-none-match'] === body.etag) {
    reply.code(304);
    return NO_BODY;
  }
  const accepted = headers['accept-encoding'] ?? '';
  const encoding = (['br', 'gzip'] as const).find((name) =>
    accepted.includes(name),
  );
  if (!encoding) return body.plain;
  reply.header('content-encoding', encoding);
  return body[encoding];
}
