import type { Received, Restaurant } from '@tableside/core/api';
import { currencyDigits } from '@tableside/core/currency';
import { toThousandths } from '@tableside/core/thousandths';
import { toFlag } from '../db/columns';
import type { RestaurantRow } from '../db/migrations/001-restaurants';
import type { Tx } from '../db/writer';
import { conflict } from '../http/api-error';
import { menuChanged, topicChanged } from '../live/announce';
import { restaurantRow, toRestaurant } from './restaurants';

async function holdsPrices(tx: Tx): Promise<boolean> {
  for (const table of ['dishes', 'purchases'] as const) {
    if (
      await tx.db
        .selectFrom(table)
        .select('id')
        .where('restaurantId', '=', tx.restaurantId)
        .limit(1)
        .executeTakeFirst()
    )
      return true;
  }
  return false;
}

async function whyCurrencyStays(
  tx: Tx,
  row: RestaurantRow,
  wanted: string,
): Promise<string | null> {
  if (wanted === row.currency) return null;
  if (row.orderDay !== null)
    return 'The currency cannot change once an order has been taken.';
  if (
    currencyDigits(wanted) === currencyDigits(row.currency) ||
    !(await holdsPrices(tx))
  )
    return null;
  return `${wanted} has other decimal places than ${row.currency}, so the prices already entered would change. Delete the dishes first.`;
}

export async function changeSettings(
  tx: Tx,
  change: Received<'PATCH /restaurant', 'body'>,
): Promise<Restaurant> {
  const row = await restaurantRow(tx);
  const { name, currency, timeZone, taxPct, pricesIncludeTax } = {
    ...toRestaurant(row),
    ...change,
  };
  const refusal = await whyCurrencyStays(tx, row, currency);
  if (refusal)
    throw conflict('currency_locked', refusal, {
      fields: { currency: refusal },
    });

  const settings = {
    name,
    currency,
    timeZone,
    taxThousandths: toThousandths(taxPct),
    pricesIncludeTax: toFlag(pricesIncludeTax),
  };
  await tx.db
    .updateTable('restaurants')
    .set(settings)
    .where('id', '=', row.id)
    .execute();
  await menuChanged(tx);
  topicChanged(tx, 'bills');
  return toRestaurant({ ...row, ...settings });
}
