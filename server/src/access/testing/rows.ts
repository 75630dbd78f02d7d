import type { furnishedServer } from '../../testing/furnished';

type Records = Awaited<ReturnType<typeof furnishedServer>>['records'];

export type ValidRequest = (records: Records) => object;

/**
 * Written apart from the routes: who may call each, a valid request to try, and the status that it
 * gets if that is not a success. Words after the route tell two rows of one route apart.
 */
export type Rows = Record<
  string,
  [who: string, request?: ValidRequest, status?: number]
>;

export const STAFF = 'admin manager chef waiter cashier backoffice';
export const ACCOUNTS = `${STAFF} unemployed`;
export const ANYONE = `${ACCOUNTS} guest pastGuest nobody`;

export const on =
  (record: keyof Records, body?: object): ValidRequest =>
  (records) => ({ params: records[record], body });

export const withBody =
  (body: object): ValidRequest =>
  () => ({ body });
