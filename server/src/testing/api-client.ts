import { randomUUID } from 'node:crypto';
import type {
  ApiErrorBody,
  ParamName,
  Reply,
  Route,
  Sent,
} from '@tableside/core/api';

export interface CallOptions<R extends Route> {
  params?: Record<ParamName<R>, string>;
  query?: Sent<R, 'query'>;
  body?: Sent<R, 'body'> | FormData;
  /** The Idempotency-Key; a fresh one by default. */
  key?: string;
  headers?: Record<string, string>;
}

export interface Outcome<R extends Route> {
  status: number;
  headers: Headers;
  /** JSON replies are parsed; others are bytes. */
  body: Reply<R> & ApiErrorBody;
}

export interface ApiClient {
  url: string;
  token: string | undefined;
  /** The reply's body. Throws if the server refuses. */
  call: <R extends Route>(
    route: R,
    options?: CallOptions<R>,
  ) => Promise<Reply<R>>;
  /** The whole outcome, refusals included. */
  attempt: <R extends Route>(
    route: R,
    options?: CallOptions<R>,
  ) => Promise<Outcome<R>>;
}

/** Calls a running server over HTTP, as any outside program would. */
export function apiClient(url: string, token?: string): ApiClient {
  async function attempt<R extends Route>(
    route: R,
    { params, query, body, key, headers }: CallOptions<R> = {},
  ): Promise<Outcome<R>> {
    const [method, pattern = ''] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name: ParamName<R>) =>
      encodeURIComponent(params?.[name] ?? ''),
    );
    const search = query
      ? `?${new URLSearchParams(query as Record<string, string>).toString()}`
      : '';
    const isForm = body instanceof FormData;
    const response = await fetch(url + path + search, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        'idempotency-key': key ?? randomUUID(),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined &&
          !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      bytes.length > 0 &&
      response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (isJson
        ? JSON.parse(bytes.toString())
        : bytes) as Outcome<R>['body'],
    };
  }

  return {
    url,
    token,
    attempt,
    async call(route, options) {
      const { status, body } = await attempt(route, options);
      if (status >= 400)
        throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    },
  };
}
