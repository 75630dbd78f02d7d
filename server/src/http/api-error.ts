import type { ApiErrorBody } from '@tableside/core/api';

/** A refusal that the caller is meant to read. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(
    status: number,
    code: string,
    message: string,
    details: object = {},
  ) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

/** `field` is the input's path, such as "names.en", so that a form can show the message beside it. */
export const invalid = (field: string, message: string): ApiError =>
  new ApiError(400, 'invalid', message, { fields: { [field]: message } });

export const unauthorised = (message = 'Sign in again.'): ApiError =>
  new ApiError(401, 'unauthorised', message);

export const forbidden = (
  message = 'Your role does not allow this.',
): ApiError => new ApiError(403, 'forbidden', message);

export const notFound = (noun: string): ApiError =>
  new ApiError(404, 'not_found', `There is no such ${noun}.`);

export const conflict = (
  code: string,
  message: string,
  details?: object,
): ApiError => new ApiError(409, code, message, details);

export const tooLarge = (message: string): ApiError =>
  new ApiError(413, 'too_large', message);

export const tooOften = (message: string, waitMs: number): ApiError =>
  new ApiError(429, 'too_often', message, {
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
