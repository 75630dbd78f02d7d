import type { MenuDish, OrderItem, Restaurant } from '@tableside/core/api';
import { menuDish as namedDish } from '@tableside/core/testing/menu-dish';

export const restaurant: Restaurant = {
  id: 'r1',
  name: 'Fern Kitchen',
  currency: 'EUR',
  currencyDigits: 2,
  defaultLang: 'en',
  taxPct: 10,
  pricesIncludeTax: false,
  timeZone: 'Europe/London',
  orderingPaused: false,
  pauseMessage: '',
  createdAt: '2027-01-01T00:00:00.000Z',
};

export const menuDish = (fields: Partial<MenuDish> = {}): MenuDish =>
  namedDish('Tea', { id: 'tea', ...fields });

export const orderItem = (fields: Partial<OrderItem> = {}): OrderItem => ({
  id: 'i1',
  orderId: 'o1',
  orderNumber: 1,
  position: 0,
  sessionId: 's1',
  tableLabel: '7',
  sentAt: '2027-01-15T12:00:00.000Z',
  allergies: [],
  dishId: 'tea',
  name: 'Tea',
  names: { en: 'Tea' },
  qty: 1,
  choiceIds: [],
  choices: [],
  note: '',
  unitPriceMinor: 500,
  avgCookMin: null,
  station: null,
  status: 'new',
  statusAt: '2027-01-15T12:00:00.000Z',
  startedAt: null,
  onBoard: true,
  rev: 0,
  ...fields,
});
