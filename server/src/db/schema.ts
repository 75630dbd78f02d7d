import type { Kysely } from 'kysely';
import * as restaurants from './migrations/001-restaurants';
import * as accounts from './migrations/002-accounts';
import * as menu from './migrations/003-menu';
import * as tables from './migrations/004-tables';
import * as orders from './migrations/005-orders';
import * as inventory from './migrations/006-inventory';
import * as billing from './migrations/007-billing';
import * as ratings from './migrations/008-ratings';

/** Append only: a database records how many of these it has had. */
export const MIGRATIONS = [
  restaurants,
  accounts,
  menu,
  tables,
  orders,
  inventory,
  billing,
  ratings,
].map((migration) => migration.up);

export type Database = restaurants.RestaurantTables &
  accounts.AccountTables &
  menu.MenuTables &
  tables.TableTables &
  orders.OrderTables &
  inventory.InventoryTables &
  billing.BillingTables &
  ratings.RatingTables & { schema_version: { version: number } };

export type Db = Kysely<Database>;
