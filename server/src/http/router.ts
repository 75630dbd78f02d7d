import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  API,
  Id,
  IdempotencyKey,
  successStatus,
  type Api,
  type Endpoint,
  type ParamName,
  type Received,
  type Reply,
  type Route,
} from '@tableside/core/api';
import type { Role } from '@tableside/core/roles';
import type {
  AccountCaller,
  Caller,
  GuestCaller,
  StaffCaller,
} from '../accounts/callers';
import type { Services } from '../services';
import { notFound } from './api-error';

type CallerFor<A> = A extends Role
  ? StaffCaller
  : A extends 'account'
    ? AccountCaller
    : A extends 'anyone'
      ? Caller | null
      : GuestCaller;

interface Call<R extends Route> {
  caller: CallerFor<Api[R]['allow'][number]>;
  params: Record<ParamName<R>, string>;
  query: Received<R, 'query'>;
  body: Received<R, 'body'>;
  key: Api[R] extends { idempotent: true } ? string : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Returns the reply's record, or bytes that are ready to send. */
type Handler<R extends Route> = (
  call: Call<R>,
) => Promise<(Reply<R> extends undefined ? void : Reply<R>) | Buffer>;

export type Router = <R extends Route>(route: R, handler: Handler<R>) => void;

/** A domain's routes. `app` is for what is not an API endpoint: pages, sockets and timers. */
export type Routes = (
  route: Router,
  services: Services,
  app: FastifyInstance,
) => void;

const isId = (param: string): boolean => Id.safeParse(param).success;

const KeyHeader = z.object({ 'idempotency-key': IdempotencyKey });

/** Drops undeclared fields. A mismatch is our fault, so it must not pass for a validation error. */
function checkedReply(schema: z.ZodType, result: unknown): unknown {
  const { data, error } = z.safeEncode(schema, result);
  if (error) throw new Error(`The reply breaks the contract: ${error.message}`);
  return data;
}

/** Registers a handler with the access, input and reply schemas that the contract gives its route. */
export function createRouter(app: FastifyInstance): Router {
  return <R extends Route>(route: R, handler: Handler<R>) => {
    const endpoint: Endpoint = API[route];
    const [method = '', url = ''] = route.split(' ');
    app.route<{ Params: Record<string, string> }>({
      method,
      url,
      config: { allow: endpoint.allow },
      async handler(request, reply) {
        const { caller, params } = request;
        if (!Object.values(params).every(isId)) throw notFound('record');
        const key =
          endpoint.idempotent &&
          KeyHeader.parse(request.headers)['idempotency-key'];
        const query = endpoint.query?.parse(request.query);
        const body = endpoint.body?.parse(request.body ?? {});
        reply.code(successStatus(endpoint));
        const result = await handler({
          caller,
          params,
          query,
          body,
          key,
          request,
          reply,
        } as Call<R>);
        if (!Buffer.isBuffer(result))
          return endpoint.reply
            ? checkedReply(endpoint.reply, result)
            : reply.send();
        if (!reply.hasHeader('content-type'))
          reply.type(endpoint.file ?? 'application/json; charset=utf-8');
        return result;
      },
    });
  };
}
