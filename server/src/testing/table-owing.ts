import type { Bill, Sent } from '@tableside/core/api';
import type { ApiClient } from './api-client';
import { order } from './restaurant';
import { startRestaurant } from './test-server';

/** A restaurant with a cashier, and a table that has ordered one dish at each price. */
export async function tableOwing(
  prices: number[],
  settings?: Parameters<typeof startRestaurant>[0],
) {
  const place = await startRestaurant(settings);
  const cashier = await place.hire('cashier');
  const guest = await place.seatGuest();
  const dishes = [];
  for (const price of prices)
    dishes.push(await place.addDish(`Dish at ${price}`, price));
  const items = dishes.length > 0 ? (await order(guest, ...dishes)).items : [];
  const currentBill = () =>
    cashier.call('POST /bills', { body: { sessionId: guest.session.id } });
  const bill = await currentBill();
  return { ...place, cashier, guest, dishes, items, bill, currentBill };
}

/** Pays the exact total in cash, unless `fields` says otherwise. */
export function pay(
  payer: ApiClient,
  { id, totalMinor }: Bill,
  fields: Partial<Sent<'POST /bills/:id/payments', 'body'>> = {},
  key?: string,
) {
  return payer.attempt('POST /bills/:id/payments', {
    params: { id },
    body: { method: 'cash', amountMinor: totalMinor, totalMinor, ...fields },
    key,
  });
}
