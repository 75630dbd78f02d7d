import type { Received, Restaurant } from '@tableside/core/api';
import { currencyDigits } from '@tableside/core/currency';
import { fromThousandths, toThousandths } from '@tableside/core/thousandths';
import { grantRole } from '../accounts/staff';
import type { AccountCaller } from '../accounts/callers';
import { makeTokenActFor } from '../accounts/tokens';
import { newId, toFlag, toIso } from '../db/columns';
import type { RestaurantRow } from '../db/migrations/001-restaurants';
import type { Scope } from '../db/owned';
import type { SharedTx } from '../db/writer';
import { nativeName } from '../menu/language-names';
import { addLanguage } from '../menu/languages';

export function toRestaurant(row: RestaurantRow): Restaurant {
  const { id, name, currency, defaultLang, timeZone, pauseMessage } = row;
  return {
    id,
    name,
    currency,
    defaultLang,
    timeZone,
    pauseMessage,
    currencyDigits: currencyDigits(currency) ?? 2,
    taxPct: fromThousandths(row.taxThousandths),
    pricesIncludeTax: row.pricesIncludeTax === 1,
    orderingPaused: row.orderingPaused === 1,
    createdAt: toIso(row.createdAt),
  };
}

export function restaurantRow({
  db,
  restaurantId,
}: Scope): Promise<RestaurantRow> {
  return db
    .selectFrom('restaurants')
    .selectAll()
    .where('id', '=', restaurantId)
    .executeTakeFirstOrThrow();
}

/** Whoever sets a restaurant up is its admin and manager, and their token now acts for it. */
export async function createRestaurant(
  shared: SharedTx,
  owner: AccountCaller,
  {
    taxPct,
    pricesIncludeTax = false,
    ...input
  }: Received<'POST /restaurants', 'body'>,
): Promise<Restaurant> {
  const tx = { ...shared, restaurantId: newId() };
  const row: RestaurantRow = {
    id: tx.restaurantId,
    ...input,
    taxThousandths: toThousandths(taxPct),
    pricesIncludeTax: toFlag(pricesIncludeTax),
    orderingPaused: 0,
    pauseMessage: '',
    menuVersion: 0,
    orderDay: null,
    orderNumber: 0,
    createdAt: tx.now,
  };
  await tx.db.insertInto('restaurants').values(row).execute();
  await addLanguage(tx, {
    code: row.defaultLang,
    name: nativeName(row.defaultLang),
  });
  await makeTokenActFor(tx, owner.tokenId);
  for (const role of ['admin', 'manager'] as const)
    await grantRole(tx, owner.userId, role, true);
  return toRestaurant(row);
}
