import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Tx } from '../db/writer';
import { conflict, type ApiError } from './api-error';

export interface Answer {
  status: number;
  /** JSON. */
  body: string;
}

interface Key {
  tokenId: string;
  key: string;
}

export const created = (record: object): Answer => ({
  status: 201,
  body: JSON.stringify(record),
});

export const refused = ({ status, body }: ApiError): Answer => ({
  status,
  body: JSON.stringify(body),
});

function findAnswer(tx: Tx, { tokenId, key }: Key) {
  return tx.db
    .selectFrom('answers')
    .selectAll()
    .where('tokenId', '=', tokenId)
    .where('key', '=', key)
    .executeTakeFirst();
}

/**
 * Does the work once per key, and stores its answer in the same commit. A repeat gets the first
 * answer. An error that is thrown stores nothing, so that request can be tried again.
 */
export async function answerOnce(
  tx: Tx,
  key: Key,
  request: object,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const requestHash = hash('sha256', JSON.stringify(request), 'base64url');
  const first = await findAnswer(tx, key);
  if (first) {
    if (first.requestHash === null || first.requestHash === requestHash)
      return first;
    throw conflict(
      'key_reused',
      'This Idempotency-Key was already used for a different request.',
    );
  }
  const answer = await work();
  await tx.db
    .insertInto('answers')
    .values({ ...key, requestHash, ...answer })
    .execute();
  return answer;
}

/** The key's answer. If no request has used it, none ever will. */
export async function settleKey(tx: Tx, key: Key): Promise<Answer> {
  const first = await findAnswer(tx, key);
  if (first) return first;
  const answer = refused(
    conflict(
      'key_retired',
      'This request was settled as not sent. Send it with a new key.',
    ),
  );
  await tx.db
    .insertInto('answers')
    .values({ ...key, requestHash: null, ...answer })
    .execute();
  return answer;
}

export function replyWith(reply: FastifyReply, answer: Answer): Buffer {
  reply.code(answer.status);
  return Buffer.from(answer.body);
}
