import { randomUUID } from 'node:crypto';
import type {
  Dish,
  OrderItem,
  OrderLine,
  Sent,
  Table,
} from '@tableside/core/api';
import type { TargetStatus } from '@tableside/core/item-status';
import type { Role } from '@tableside/core/roles';
import { apiClient, type ApiClient } from './api-client';
import { move, stepsUpTo } from './shortcuts';

/** Any running server whose sign-in codes can be read. */
export interface Reachable {
  url: string;
  codeFor: (email: string) => string | Promise<string>;
}

const someEmail = (name: string): string =>
  `${name}-${randomUUID().slice(0, 8)}@example.com`;

export async function signIn(
  server: Reachable,
  email: string,
): Promise<ApiClient> {
  const anyone = apiClient(server.url);
  await anyone.call('POST /auth/email-code', { body: { email } });
  const { token } = await anyone.call('POST /auth/verify', {
    body: { email, code: await server.codeFor(email) },
  });
  return apiClient(server.url, token);
}

/** Sets a restaurant up through the API, with shortcuts for furnishing it. `owner` is admin and manager. */
export async function openRestaurant(
  server: Reachable,
  settings: Partial<Sent<'POST /restaurants', 'body'>> = {},
) {
  const owner = await signIn(server, someEmail('owner'));
  const restaurant = await owner.call('POST /restaurants', {
    body: {
      name: 'Olive Yard',
      currency: 'EUR',
      defaultLang: 'en',
      taxPct: 10,
      timeZone: 'UTC',
      ...settings,
    },
  });
  const named = (name: string) => ({ [restaurant.defaultLang]: name });
  let mains: Promise<{ id: string }> | undefined;
  let tableCount = 0;

  const addTable = (label = `T${++tableCount}`): Promise<Table> =>
    owner.call('POST /tables', { body: { label, seats: 4 } });

  return {
    owner,
    restaurant,
    addTable,

    async hire(...roles: Role[]): Promise<ApiClient> {
      const email = someEmail(roles.join('-'));
      for (const role of roles)
        await owner.call('POST /staff', { body: { email, role } });
      return signIn(server, email);
    },

    /** In a category called Mains, unless `fields` names another. */
    async addDish(
      name: string,
      priceMinor: number,
      fields: Partial<Sent<'POST /dishes', 'body'>> = {},
    ): Promise<Dish> {
      const categoryId =
        fields.categoryId ??
        (
          await (mains ??= owner.call('POST /categories', {
            body: { names: named('Mains') },
          }))
        ).id;
      return owner.call('POST /dishes', {
        body: { categoryId, names: named(name), priceMinor, ...fields },
      });
    },

    /** A phone that has joined the table, or a new table if none is given. */
    async seatGuest(at?: Table, lang?: string) {
      const table = at ?? (await addTable());
      const { token, session } = await apiClient(server.url).call(
        'POST /sessions',
        { body: { code: table.code, lang } },
      );
      return { ...apiClient(server.url, token), token, session, table };
    },

    /** Moves a new item through each step up to `status`. */
    async advance(
      item: Pick<OrderItem, 'id'>,
      status: Exclude<TargetStatus, 'cancelled'>,
    ): Promise<void> {
      for (const step of stepsUpTo(status)) await move(owner, item, step);
    },
  };
}

export type TestRestaurant = Awaited<ReturnType<typeof openRestaurant>>;

/** An order's line for one serving. */
export const one = (
  { id }: Pick<Dish, 'id'>,
  more: Partial<OrderLine> = {},
) => ({ dishId: id, qty: 1, ...more });

export const send = (
  guest: ApiClient,
  lines: ReturnType<typeof one>[],
  key?: string,
) => guest.attempt('POST /orders', { body: { lines }, key });

/** Sends one serving of each dish. */
export function order(guest: ApiClient, ...dishes: Pick<Dish, 'id'>[]) {
  return guest.call('POST /orders', {
    body: { lines: dishes.map((dish) => one(dish)) },
  });
}
