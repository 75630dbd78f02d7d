import { expect, test } from 'vitest';
import { order } from '../testing/restaurant';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';

test('an order goes from the menu to the kitchen, and its progress back to the table', async () => {
  const { addDish, hire, seatGuest, advance } = await startRestaurant();
  const soup = await addDish('Soup', 650);
  const chef = await hire('chef');
  const guest = await seatGuest();
  const [kitchen, table] = [await listen(chef), await listen(guest)];

  const menu = await guest.call('GET /menu');
  expect(menu.categories[0].dishes).toMatchObject([
    { name: 'Soup', priceMinor: 650 },
  ]);

  const sent = await order(guest, soup);
  expect(await chef.call('GET /order-items')).toMatchObject([
    { name: 'Soup', tableLabel: 'T1', status: 'new' },
  ]);
  expect(await kitchen.received('alert')).toMatchObject([
    { alert: { kind: 'orderPlaced', refId: sent.id } },
  ]);

  await advance(sent.items[0], 'ready');
  const seen = await table.received('item.updated');
  expect(seen.map(({ item }) => item.status)).toEqual([
    'new',
    'preparing',
    'ready',
  ]);
});
