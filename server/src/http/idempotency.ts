import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { AnswerRow } from '../db/migrations/005-orders';
import { preparedRead, preparedWrite } from '../db/prepared';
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

export const refused = (
  { status, body }: ApiError,
  details: object,
): Answer => ({ status, body: JSON.stringify({ ...body, ...details }) });

const findAnswer = preparedRead((db, key: Key) =>
  db
    .selectFrom('answers')
    .selectAll()
    .where((eb) => eb.and(key)),
);

const insertAnswer = preparedWrite((db, row: AnswerRow) =>
  db.insertInto('answers').values(row),
);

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
  const first = await findAnswer(tx.db, key);
  if (first?.requestHash === requestHash) return first;
  if (first?.requestHash === null) {
    throw conflict(
      'key_retired',
      'This request was settled as not sent. Send it with a new key.',
      JSON.parse(first.body) as object,
    );
  }
  if (first) {
    throw conflict(
      'key_reused',
      'An earlier try of this request, with other details, has already been answered.',
    );
  }
  const answer = await work();
  await insertAnswer(tx.db, { ...key, requestHash, ...answer });
  return answer;
}

/** The key's answer under any of the tokens. If none has used it, none ever will, and `retire` gives the details of their refusal. */
export async function settleKey(
  tx: Tx,
  tokenIds: string[],
  key: string,
  retire: () => object,
): Promise<Answer | undefined> {
  const answers = await tx.db
    .selectFrom('answers')
    .selectAll()
    .where('tokenId', 'in', tokenIds)
    .where('key', '=', key)
    .execute();
  const first = answers.find(({ requestHash }) => requestHash !== null);
  if (first || answers.length === tokenIds.length) return first;
  const retired = {
    key,
    requestHash: null,
    status: 409,
    body: JSON.stringify(retire()),
  };
  await tx.db
    .insertInto('answers')
    .values(tokenIds.map((tokenId) => ({ tokenId, ...retired })))
    .onConflict((on) => on.doNothing())
    .execute();
}

export function replyWith(reply: FastifyReply, answer: Answer): Buffer {
  reply.code(answer.status);
  return Buffer.from(answer.body);
}
