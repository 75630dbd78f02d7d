import { fileForm, pictureForm } from '../../testing/furnished';
import { ANYONE, on, STAFF, withBody, type Rows } from './rows';

const names = { en: 'New' };
const hours = { name: 'Late', days: [5], start: '22:00', end: '02:00' };

export const MENU_ROWS: Rows = {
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
      params: { id: dish.id, choiceId: choice?.id },
      body: { available: false },
    }),
  ],
  'DELETE /dishes/:id': ['admin', on('dish')],
};
