import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { ApiError, tooLarge } from './api-error';

const MOST_FIELDS_REPORTED = 50;
const DISK_FULL = new Set(['SQLITE_FULL', 'ENOSPC', '53100']);
/** Socket errors, SQLite's I/O errors, and PostgreSQL's classes 08 (connection) and 57P (shutting down). */
const DATABASE_DOWN = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|SQLITE_IOERR|08|57P)/;
/** pg gives these no code. */
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function invalidInput({ issues }: ZodError): ApiError {
  const problems = issues.slice(0, MOST_FIELDS_REPORTED).map((issue) => {
    const message =
      issue.code === 'invalid_key'
        ? (issue.issues[0] ?? issue).message
        : issue.message;
    return [issue.path.join('.'), message] as const;
  });
  const summary = problems
    .slice(0, 3)
    .map(([path, message]) => (path ? `${path}: ${message}` : message));
  return new ApiError(400, 'invalid', summary.join(' '), {
    fields: Object.fromEntries(problems.reverse()),
  });
}

function explain(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return invalidInput(error);
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return tooLarge('A request body can be at most 1 MB.');
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(
      error.statusCode,
      error.statusCode === 413 ? 'too_large' : 'invalid',
      error.message,
    );
  }
  if (DISK_FULL.has(error.code))
    return new ApiError(
      507,
      'disk_full',
      "The server's disk is full, so nothing was saved.",
    );
  if (DATABASE_DOWN.test(error.code) || CONNECTION_LOST.test(error.message)) {
    return new ApiError(
      503,
      'database_unavailable',
      'The database cannot be read or written just now. Try again.',
    );
  }
  return new ApiError(
    500,
    'server_error',
    'Something went wrong on the server.',
  );
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = explain(error);
  if (status >= 500) {
    // Only the route's pattern and the stack: a URL or a database error's details can hold secrets.
    request.log.error(
      {
        method: request.method,
        route: request.routeOptions.url,
        stack: error.stack,
      },
      body.code,
    );
  }
  // Closing while the client is still sending would cut off the refusal, so the rest is read and
  // dropped, even for a client that asked to close.
  if (status === 413) reply.header('connection', 'keep-alive');
  if (status === 429) reply.header('retry-after', body.retryAfterSeconds);
  reply.code(status).type('application/json').send(JSON.stringify(body));
}
