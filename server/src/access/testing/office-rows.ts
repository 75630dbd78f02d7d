import { ACCOUNTS, ANYONE, on, STAFF, withBody, type Rows } from './rows';

export const OFFICE_ROWS: Rows = {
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
