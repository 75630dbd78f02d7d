import type { z } from 'zod';
import type { Role } from '../roles';

/**
 * Who may call an endpoint, besides staff roles: a phone at a live Session (`guest`), one whose
 * Session has closed (`pastGuest`), any signed-in person (`account`), or `anyone`.
 */
export type Audience = Role | 'guest' | 'pastGuest' | 'account' | 'anyone';

export interface Endpoint {
  summary: string;
  allow: readonly Audience[];
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with a `file` part. */
  upload?: true;
  /** The request carries an `Idempotency-Key` header. */
  idempotent?: true;
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. With neither this nor `reply`, the answer is 204. */
  file?: string;
  status?: 201;
}

export const successStatus = ({ status, reply, file }: Endpoint): number =>
  status ?? (reply || file ? 200 : 204);

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export function endpoints<
  const T extends Record<`${Method} /${string}`, Endpoint>,
>(table: T): T {
  return table;
}
