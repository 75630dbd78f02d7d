import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import fastify from 'fastify';
import { expect, test } from 'vitest';
import { API } from '@tableside/core/api';
import { guardRoutes } from '../http/access';
import { handleError } from '../http/error-handler';
import { openRestaurant } from '../testing/restaurant';
import { startServer } from '../testing/test-server';

test('the server has no route outside the contract but the socket and its description', async () => {
  const routes = [];
  const record = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) =>
      routes.push(`${method} ${url}`),
    );
  subscribe('fastify.initialization', record);
  await startServer();
  unsubscribe('fastify.initialization', record);
  expect(
    routes
      .filter((route) => !(route in API) && !route.startsWith('HEAD'))
      .sort(),
  ).toEqual(['GET /live', 'GET /openapi.json']);
});

test('a route that does not say who may call it is open to nobody', async () => {
  const { services, anyone, ...server } = await startServer();
  const { owner } = await openRestaurant(server);
  const app = fastify().setErrorHandler(handleError);
  guardRoutes(app, services.callers);
  app.get('/forgotten', () => 'secret');
  const statusFor = async ({ token }) =>
    (
      await app.inject({
        url: '/forgotten',
        headers: { authorization: `Bearer ${token}` },
      })
    ).statusCode;
  expect([await statusFor(anyone), await statusFor(owner)]).toEqual([401, 403]);
});
