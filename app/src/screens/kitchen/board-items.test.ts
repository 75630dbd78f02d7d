import { ITEM_STATUSES, QUEUE_STATUSES } from '@tableside/core/item-status';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ticketsOf } from '../../ordering/ticket';
import { orderItem } from '../../testing/records';
import { allDayCounts, atStation, inColumn, stationsOf } from './board-items';

test('every item on the board is on exactly one ticket, and at some station', () => {
  const fields = fc.record({
    orderId: fc.constantFrom('a', 'b', 'c'),
    status: fc.constantFrom(...ITEM_STATUSES.filter((one) => one !== 'served')),
    station: fc.constantFrom('Grill', 'Bar', null),
  });
  fc.assert(
    fc.property(fc.array(fields), (list) => {
      const items = list.map((one, at) => orderItem({ ...one, id: `${at}` }));
      const tickets = QUEUE_STATUSES.flatMap((column) =>
        ticketsOf(inColumn(items, column)),
      );
      expect(tickets.flat().sort((a, b) => +a.id - +b.id)).toEqual(items);
      for (const ticket of tickets)
        expect(new Set(ticket.map((item) => item.orderId)).size).toBe(1);
      const staffed = ['Grill', 'Bar'].flatMap((one) => atStation(items, one));
      expect(new Set(staffed).size).toBe(items.length);
    }),
    { seed: 20270106 },
  );
});

test('stations are listed once each, by name', () => {
  const named = (...names: (string | null)[]) =>
    names.map((station) => ({ station }));
  expect(stationsOf(named('Grill', null), named('Bar', 'Grill'))).toEqual([
    'Bar',
    'Grill',
  ]);
});

test('all-day counts add up only what is still to cook, most first', () => {
  const counts = allDayCounts([
    orderItem({ dishId: 'tea' }),
    orderItem({ dishId: 'soup', qty: 2 }),
    orderItem({ dishId: 'soup', qty: 3, status: 'preparing' }),
    orderItem({ dishId: 'tea', qty: 9, status: 'ready' }),
    orderItem({ dishId: 'stew', status: 'cancelled' }),
  ]);
  expect(counts).toMatchObject([
    { dishId: 'soup', qty: 5 },
    { dishId: 'tea', qty: 1 },
  ]);
});
