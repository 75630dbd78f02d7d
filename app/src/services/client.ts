import type { Api, ParamName, Reply, Route, Sent } from '@tableside/core/api';
import axios, { isAxiosError } from 'axios';
import { ApiError, unreachable } from './api-error';
import { REQUEST_TIMEOUT_MS } from './request-timeout';

const FILE_TIMEOUT_MS = 120_000;

type Params<R extends Route> = [ParamName<R>] extends [never]
  ? unknown
  : { params: Record<ParamName<R>, string> };
type Query<R extends Route> = Api[R] extends { query: unknown }
  ? { query?: Sent<R, 'query'> }
  : unknown;
type Body<R extends Route> = Api[R] extends { upload: true }
  ? { form: FormData }
  : Api[R] extends { body: unknown }
    ? { body: Sent<R, 'body'> }
    : unknown;
type Key<R extends Route> = Api[R] extends { idempotent: true }
  ? { key: string }
  : unknown;
type Download<R extends Route> = Api[R] extends { file: string }
  ? { download: true }
  : unknown;

interface Transfer {
  signal?: AbortSignal;
  /** How much of an upload has left, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type Input<R extends Route> = Params<R> &
  Query<R> &
  Body<R> &
  Key<R> &
  Download<R> &
  Transfer;
export type Answer<R extends Route> = Api[R] extends { file: string }
  ? ArrayBuffer
  : Reply<R>;

export type Request = <R extends Route>(
  route: R,
  ...input: object extends Input<R> ? [Input<R>?] : [Input<R>]
) => Promise<Answer<R>>;

interface AnyInput extends Transfer {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  form?: FormData;
  key?: string;
  download?: true;
}

export interface ClientOptions {
  serverUrl: string;
  token?: string;
  isOnline: () => boolean;
  onSignedOut?: () => void;
  timeoutMs?: number;
}

export function createClient({
  serverUrl,
  token,
  isOnline,
  onSignedOut,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ClientOptions) {
  const http = axios.create({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return async function request<R extends Route>(
    route: R,
    input: AnyInput = {},
  ): Promise<Answer<R>> {
    const [method, path = ''] = route.split(' ');
    const wasOnline = isOnline();
    try {
      const response = await http.request<Answer<R>>({
        method,
        url: path.replace(/:(\w+)/g, (_, name: string) =>
          encodeURIComponent(input.params?.[name] ?? ''),
        ),
        params: input.query,
        data: input.form ?? input.body,
        headers: {
          'Idempotency-Key': input.key,
          // Left alone, axios calls an empty POST a form, which the server does not read.
          'Content-Type': input.form
            ? 'multipart/form-data'
            : input.body
              ? 'application/json'
              : false,
        },
        responseType: input.download ? 'arraybuffer' : 'json',
        timeout: input.form || input.download ? FILE_TIMEOUT_MS : timeoutMs,
        signal: input.signal,
        onUploadProgress:
          input.onProgress &&
          ((event) => input.onProgress?.(event.progress ?? 0)),
      });
      return response.data;
    } catch (error) {
      const failure = toApiError(error, wasOnline);
      if (failure.status === 401) onSignedOut?.();
      throw failure;
    }
  };
}

function toApiError(error: unknown, wasOnline: boolean): ApiError {
  if (!isAxiosError(error)) throw error;
  if (error.response) {
    const { status, data } = error.response;
    // A proxy's error page, or an error read as a download, has no body of ours.
    const body = data?.code
      ? data
      : {
          code: 'failed',
          message: `The server answered ${status}. Try again.`,
        };
    return new ApiError('refused', body, status);
  }
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT')
    return new ApiError('noAnswer', {
      code: 'timeout',
      message: 'The server is taking too long',
    });
  return unreachable(wasOnline ? 'noAnswer' : 'offline');
}
