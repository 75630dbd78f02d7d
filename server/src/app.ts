import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { LIMITS } from '@tableside/core/limits';
import { MINUTE_MS } from '@tableside/core/durations';
import { accountRoutes } from './accounts/routes';
import { alertRoutes } from './alerts/routes';
import { billingRoutes } from './billing/routes';
import { guardRoutes } from './http/access';
import { notFound } from './http/api-error';
import { handleError } from './http/error-handler';
import { createRouter, type Routes } from './http/router';
import { inventoryRoutes } from './inventory/routes';
import { liveRoutes } from './live/routes';
import { menuFileRoutes } from './menu-files/routes';
import { menuRoutes } from './menu/routes';
import { orderRoutes } from './orders/routes';
import { ratingRoutes } from './ratings/routes';
import { reportRoutes } from './reports/routes';
import { requestRoutes } from './requests/routes';
import { restaurantRoutes } from './restaurant/routes';
import type { Services } from './services';
import { registerSystem, type SystemOptions } from './system/register';
import { sessionRoutes } from './tables/session-routes';
import { tableRoutes } from './tables/table-routes';

const DOMAINS: Routes[] = [
  accountRoutes,
  restaurantRoutes,
  menuRoutes,
  menuFileRoutes,
  tableRoutes,
  sessionRoutes,
  orderRoutes,
  requestRoutes,
  alertRoutes,
  billingRoutes,
  inventoryRoutes,
  ratingRoutes,
  reportRoutes,
  liveRoutes,
];

/** The whole server, not yet listening. Closing it closes the services. */
export async function buildApp(
  services: Services,
  options: SystemOptions = {},
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // Fastify's own request lines hold the URL, and `/live?token=` is a secret.
    logController: new LogController({ disableRequestLogging: true }),
    // With no request lines to tie together, a logger per request would be pure cost.
    childLoggerFactory: (logger) => logger,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 5 * MINUTE_MS,
    trustProxy: services.config.TRUST_PROXY,
    frameworkErrors: handleError,
  });
  app.addHook('onClose', services.close);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });

  // Many clients label a request as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );

  guardRoutes(app, services.callers);
  await app.register(websocket, {
    options: { maxPayload: 1024 },
    // A client's bad frame ends its own socket, and is nothing for the log.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await app.register(multipart);
  await registerSystem(app, services, options);
  const route = createRouter(app);
  for (const register of DOMAINS) register(route, services, app);
  return app;
}
