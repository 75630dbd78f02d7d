import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import fastify from 'fastify';
import { describe, expect, test } from 'vitest';
import { API } from '@tableside/core/api';
import { guardRoutes } from '../http/access';
import { handleError } from '../http/error-handler';
import { openRestaurant } from '../testing/restaurant';
import { startServer } from '../testing/test-server';
import {
  fileForm,
  furnishedServer,
  MARK,
  pictureForm,
} from '../testing/furnished';

const STAFF = 'admin manager chef waiter cashier backoffice';
const FLOOR = 'manager waiter cashier';
const ACCOUNTS = `${STAFF} unemployed`;
const ANYONE = `${ACCOUNTS} guest pastGuest nobody`;
const names = { en: 'New' };
const hours = { name: 'Late', days: [5], start: '22:00', end: '02:00' };
const on = (record, body) => (records) => ({ params: records[record], body });
const withBody = (body) => () => ({ body });

/**
 * Written apart from the routes: who may call each, a valid request to try, and the status that it
 * gets if that is not a success. Words after the route tell two rows of one route apart.
 */
const EXPECTED = {
  'GET /health': [ANYONE],
  'GET /server-info': [ANYONE],
  'POST /demo/sign-in': [ANYONE, withBody({ role: 'admin' }), 404],

  'POST /auth/email-code': [ANYONE, withBody({ email: 'someone@example.com' })],
  'POST /auth/verify': [ANYONE, withBody({}), 400],
  'POST /auth/social': [
    ANYONE,
    withBody({ provider: 'google', token: 'none' }),
    400,
  ],
  'POST /auth/device-link': [ANYONE, withBody({}), 400],
  'POST /auth/switch': [
    ACCOUNTS,
    ({ restaurant }) => ({ body: { restaurantId: restaurant.id } }),
  ],
  'POST /auth/decline': [
    ACCOUNTS,
    ({ restaurant }) => ({ body: { restaurantId: restaurant.id } }),
    404,
  ],
  'POST /sessions/current/account': [
    'guest',
    withBody({ accountToken: 'none' }),
    400,
  ],
  'PUT /staff/:userId': [
    'admin',
    on('colleague', { roles: ['chef'], active: false }),
  ],
  'POST /staff/:userId/device-link': ['admin', on('colleague')],
  'PATCH /restaurant': ['admin', withBody({ taxPct: 5 })],
  'GET /auth/me': [ACCOUNTS],
  'POST /auth/sign-out': [ACCOUNTS],
  'GET /staff': ['admin'],
  'POST /staff': [
    'admin',
    withBody({ email: 'new@example.com', role: 'chef' }),
  ],

  'POST /restaurants': [
    ACCOUNTS,
    withBody({
      name: 'New',
      currency: 'EUR',
      defaultLang: 'en',
      taxPct: 0,
      timeZone: 'UTC',
    }),
  ],
  'GET /restaurant': [`${STAFF} guest pastGuest`],
  'PUT /restaurant/ordering': ['manager chef', withBody({ paused: true })],

  'GET /menu': [`${STAFF} guest`],
  'GET /menu preview': [
    'admin manager',
    () => ({ query: { at: '2027-01-15T12:00:00Z' } }),
  ],
  'GET /menu/dishes/:id/absence': [`${STAFF} guest`, on('dish')],
  'GET /menu/visibility': ['admin manager'],
  'GET /menu/export': ['admin'],
  'POST /menu/import': [
    'admin',
    () => ({ body: fileForm('menu.csv', 'Name,Price\nSoup,5') }),
  ],
  'GET /app-texts': ['admin'],
  'POST /photos': ['admin', async () => ({ body: await pictureForm() })],
  'GET /photos/:id': [ANYONE, on('photo')],

  'GET /languages': [STAFF],
  'POST /languages': ['admin', withBody({ code: 'de', name: 'Deutsch' })],
  'PATCH /languages/:code': [
    'admin',
    () => ({ params: { code: 'fr' }, body: { enabled: false } }),
  ],
  'DELETE /languages/:code': ['admin', () => ({ params: { code: 'fr' } })],
  'POST /languages/:code/default': [
    'admin',
    () => ({ params: { code: 'fr' } }),
  ],
  'PATCH /languages/:code/texts': [
    'admin',
    ({ dish }) => ({
      params: { code: 'fr' },
      body: { edits: [{ kind: 'dish', ids: [dish.id], text: 'Soupe' }] },
    }),
  ],

  'GET /categories': [STAFF],
  'POST /categories': ['admin', withBody({ names })],
  'PATCH /categories/:id': ['admin', on('category', { names })],
  'DELETE /categories/:id': ['admin', on('category')],
  'POST /categories/:id/copy': ['admin', on('category', { names })],
  'PUT /categories/order': [
    'admin',
    ({ category }) => ({ body: { ids: [category.id] } }),
  ],
  'PUT /categories/:id/order': [
    'admin',
    ({ dish }) => ({
      params: { id: dish.categoryId },
      body: { ids: [dish.id] },
    }),
  ],

  'GET /time-slots': [STAFF],
  'POST /time-slots': ['admin', withBody(hours)],
  'PATCH /time-slots/:id': ['admin', on('slot', hours)],
  'DELETE /time-slots/:id': ['admin', on('slot')],

  'GET /dishes': [STAFF],
  'POST /dishes': [
    'admin',
    ({ category }) => ({
      body: { categoryId: category.id, names, priceMinor: 100 },
    }),
  ],
  'PATCH /dishes/:id': ['admin', on('dish', { priceMinor: 1 })],
  'PATCH /dishes/:id available': [
    'admin manager chef',
    on('dish', { available: false }),
  ],
  'PATCH /dishes/:id stockLinks': [
    'admin manager backoffice',
    on('dish', { stockLinks: [] }),
  ],
  'PATCH /dishes/:id/choices/:choiceId': [
    'admin manager chef',
    ({ dish, choice }) => ({
      params: { id: dish.id, choiceId: choice.id },
      body: { available: false },
    }),
  ],
  'DELETE /dishes/:id': ['admin', on('dish')],

  'GET /tables': [STAFF],
  'POST /tables': ['admin', withBody({ label: 'New', seats: 2 })],
  'PATCH /tables/:id': ['admin', on('freeTable', { seats: 6 })],
  'DELETE /tables/:id': ['admin', on('freeTable')],
  'POST /tables/:id/replace-code': ['admin', on('freeTable')],
  'POST /tables/:id/session': ['manager waiter', on('freeTable')],

  'POST /sessions': [
    ANYONE,
    ({ freeTable }) => ({ body: { code: freeTable.code } }),
  ],
  'GET /sessions': [FLOOR],
  'GET /sessions/current': ['guest pastGuest'],
  'POST /sessions/:id/move': [
    FLOOR,
    ({ session, freeTable }) => ({
      params: session,
      body: { tableId: freeTable.id },
    }),
  ],
  'POST /sessions/:id/reopen': [FLOOR, on('billedSession')],
  'POST /sessions/:id/close': ['manager cashier', on('paidSession')],
  'DELETE /sessions/:id/phones/:phoneId': [
    FLOOR,
    ({ billedSession, phone }) => ({
      params: { id: billedSession.id, phoneId: phone.id },
    }),
  ],

  'POST /orders': [
    'manager waiter guest',
    ({ session, dish }) => ({
      body: { sessionId: session.id, lines: [{ dishId: dish.id, qty: 1 }] },
    }),
  ],
  'POST /orders/settle': [
    'manager waiter guest pastGuest',
    withBody({ key: 'unused' }),
  ],
  'GET /order-items': [`${STAFF} guest pastGuest`],
  'GET /order-items ofSession': [
    `${STAFF} guest`,
    ({ session }) => ({ query: { sessionId: session.id } }),
  ],
  'PATCH /order-items/:id preparing': [
    'manager chef',
    on('newItem', { status: 'preparing' }),
  ],
  'PATCH /order-items/:id served': [
    'manager chef waiter',
    on('readyItem', { status: 'served' }),
  ],
  'PATCH /order-items/:id cancelled': [
    'manager waiter',
    on('newItem', { status: 'cancelled' }),
  ],
  'POST /order-items/:id/dismiss': ['manager chef', on('cancelledItem')],

  'POST /requests': [
    `${FLOOR} guest`,
    ({ session }) => ({ body: { sessionId: session.id, type: 'callWaiter' } }),
  ],
  'GET /requests': [`${FLOOR} guest`],
  'PATCH /requests/:id': [FLOOR, on('request', { status: 'acknowledged' })],
  'GET /alerts': [STAFF],
  'POST /alerts/read': [STAFF, withBody({ ids: ['any'] })],
  'POST /push-tokens': [STAFF, withBody({ token: 'device' })],

  'POST /bills': [
    'manager cashier guest',
    ({ session }) => ({ body: { sessionId: session.id } }),
  ],
  'PATCH /bills/:id': ['manager cashier', on('bill', { discountMinor: 100 })],
  'POST /bills/:id/payments cash': [
    'manager cashier',
    ({ bill }) => ({
      params: bill,
      body: {
        method: 'cash',
        amountMinor: bill.totalMinor,
        totalMinor: bill.totalMinor,
      },
    }),
  ],
  'POST /bills/:id/payments terminal': [
    'manager cashier',
    ({ bill }) => ({
      params: bill,
      body: {
        method: 'card',
        amountMinor: bill.totalMinor,
        totalMinor: bill.totalMinor,
        terminal: { approved: true },
      },
    }),
  ],
  'POST /bills/:id/payments gateway': [
    'manager cashier guest',
    ({ bill }) => ({
      params: bill,
      body: {
        method: 'card',
        amountMinor: bill.totalMinor,
        totalMinor: bill.totalMinor,
        cardToken: 'test-declined',
      },
    }),
  ],

  'POST /ratings': [
    'guest',
    ({ dish }) => ({ body: { dishId: dish.id, stars: 5 } }),
  ],
  'GET /ratings': ['guest pastGuest'],
  'GET /complaints': ['manager'],
  'PATCH /complaints/:id': ['manager', on('complaint', { resolved: true })],
  'GET /reports/today': ['manager'],

  'GET /stock-items': ['admin manager backoffice'],
  'POST /stock-items': [
    'manager backoffice',
    withBody({ name: 'Flour', unit: 'kg', qty: 1, reorderLevel: 0 }),
  ],
  'PATCH /stock-items/:id': [
    'manager backoffice',
    on('stockItem', { reorderLevel: 2 }),
  ],
  'DELETE /stock-items/:id': ['manager backoffice', on('stockItem')],
  'GET /purchases': ['manager backoffice'],
  'POST /purchases': [
    'manager backoffice',
    ({ stockItem }) => ({
      body: {
        supplier: 'Mill',
        lines: [{ stockItemId: stockItem.id, qty: 1, costMinor: 100 }],
      },
    }),
  ],
};

const routeOf = (row) => row.split(' ').slice(0, 2).join(' ');

test('every endpoint has a row', () => {
  expect([...new Set(Object.keys(EXPECTED).map(routeOf))].sort()).toEqual(
    Object.keys(API).sort(),
  );
});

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

/** Every stored row of one restaurant. */
async function storedRows({ db }, restaurantId) {
  const tables = (await db.introspection.getTables()).filter(
    ({ name, columns }) =>
      name === 'restaurants' ||
      columns.some((column) => column.name === 'restaurantId'),
  );
  return Promise.all(
    tables.map(({ name }) =>
      db
        .selectFrom(name)
        .selectAll()
        .where(
          name === 'restaurants' ? 'id' : 'restaurantId',
          '=',
          restaurantId,
        )
        .execute(),
    ),
  );
}

describe.each(Object.entries(EXPECTED))(
  '%s',
  (row, [who, requestFor = () => ({}), otherwise]) => {
    const allowed = who.split(' ');

    test(`is for ${who === ANYONE ? 'anyone' : who}`, async () => {
      const { server, callers, outsiders, records } = await furnishedServer();
      const attemptAs = async (client) =>
        client.attempt(routeOf(row), await requestFor(records));
      const before = await storedRows(server.services, records.restaurant.id);

      for (const [name, client] of Object.entries(callers).filter(
        ([name]) => !allowed.includes(name),
      )) {
        const refusals = { nobody: [401], pastGuest: [403, 404, 409] }[
          name
        ] ?? [403];
        expect(refusals, name).toContain((await attemptAs(client)).status);
      }
      for (const [name, client] of who === ANYONE
        ? []
        : Object.entries(outsiders)) {
        const { status, body } = await attemptAs(client);
        expect(status, `${name} of another restaurant`).toBeLessThan(500);
        expect(
          Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body),
        ).not.toMatch(
          new RegExp(`\\b${MARK}\\b|${records.restaurant.id}`, 'i'),
        );
      }
      expect(await storedRows(server.services, records.restaurant.id)).toEqual(
        before,
      );

      const [first, ...later] = allowed;
      const { status, body } = await attemptAs(callers[first]);
      expect(
        status < 300 ? undefined : status,
        `${first}: ${body.message}`,
      ).toBe(otherwise);
      // The first call may have used the record up, so the others only have to get past the door.
      for (const name of later)
        expect([401, 403, 500], name).not.toContain(
          (await attemptAs(callers[name])).status,
        );
    });
  },
);
