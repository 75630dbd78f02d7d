import {
  ANYONE,
  on,
  STAFF,
  withBody,
  type Rows,
  type ValidRequest,
} from './rows';

const FLOOR = 'manager waiter cashier';

const paying =
  (how: object): ValidRequest =>
  ({ bill: { id, totalMinor } }) => ({
    params: { id },
    body: { amountMinor: totalMinor, totalMinor, ...how },
  });

export const SERVICE_ROWS: Rows = {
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
      params: { id: billedSession.id, phoneId: phone?.id },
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
    paying({ method: 'cash' }),
  ],
  'POST /bills/:id/payments terminal': [
    'manager cashier',
    paying({ method: 'card', terminal: { approved: true } }),
  ],
  'POST /bills/:id/payments gateway': [
    'manager cashier guest',
    paying({ method: 'card', cardToken: 'test-declined' }),
  ],

  'POST /ratings': [
    'guest',
    ({ dish }) => ({ body: { dishId: dish.id, stars: 5 } }),
  ],
  'GET /ratings': ['guest pastGuest'],
  'GET /complaints': ['manager'],
  'PATCH /complaints/:id': ['manager', on('complaint', { resolved: true })],
  'GET /reports/today': ['manager'],
};
