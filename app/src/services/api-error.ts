import type { ApiErrorBody } from '@tableside/core/api';

/**
 * - `offline`: the device had no network when the request was made.
 * - `noAnswer`: the request may have left, so the server may have acted on it.
 * - `refused`: the server answered with an error status.
 */
type FailureKind = 'offline' | 'noAnswer' | 'refused';

export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly kind: FailureKind,
    readonly body: ApiErrorBody,
    readonly status?: number,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

export const unreachable = (kind: FailureKind): ApiError =>
  new ApiError(kind, { code: 'unreachable', message: 'No connection' });

/** The server understood the request and declined it, so repeating it will not help. */
export function isFinalRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return error.status < 500 && error.status !== 429 && error.status !== 408;
}

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
