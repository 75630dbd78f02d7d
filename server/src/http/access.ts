import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Audience } from '@tableside/core/api';
import { holdsAny, type Role } from '@tableside/core/roles';
import type { Caller, Callers } from '../accounts/callers';
import { conflict, forbidden, unauthorised, type ApiError } from './api-error';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say is open to nobody. */
    allow?: readonly Audience[];
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export const visitEnded = (): ApiError =>
  conflict('session_closed', 'This visit has ended.');

/** Browsers cannot set headers on a socket, so there alone the token may be in the query. */
export function tokenOf(request: FastifyRequest): string | undefined {
  const bearer = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (bearer || !request.url.startsWith('/live?')) return bearer;
  const { token } = request.query as { token?: unknown };
  return typeof token === 'string' ? token : undefined;
}

function assertAllowed(
  caller: Caller | null,
  allow: readonly Audience[],
): void {
  if (allow.includes('anyone')) return;
  if (!caller) throw unauthorised();
  if (caller.kind === 'account') {
    if (allow.includes('account') || holdsAny(caller.roles, allow)) return;
  } else {
    if (allow.includes(caller.ended ? 'pastGuest' : 'guest')) return;
    if (allow.includes('guest')) throw visitEnded();
  }
  throw forbidden();
}

/** For a route whose finer rules depend on what the request asks. */
export function assertRole(
  caller: Caller,
  roles: readonly Role[],
  message?: string,
): void {
  if (caller.kind !== 'account' || !holdsAny(caller.roles, roles))
    throw forbidden(message);
}

/** Guards every route added from now on, before its body is read. */
export function guardRoutes(app: FastifyInstance, callers: Callers): void {
  app.decorateRequest('caller', null);
  app.addHook('onRoute', (route) => {
    const allow = route.config?.allow ?? [];
    const guard = async (request: FastifyRequest): Promise<void> => {
      const token = tokenOf(request);
      request.caller = token ? await callers.find(token) : null;
      assertAllowed(request.caller, allow);
    };
    route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
  });
}
