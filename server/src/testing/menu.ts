import type { Sent } from '@tableside/core/api';
import type { ApiClient } from './api-client';
import { menuDishes } from './shortcuts';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const group = (
  name: string,
  min: number,
  max: number,
  ...choices: string[]
) => ({
  names: { en: name },
  min,
  max,
  choices: choices.map((choice) => ({ names: { en: choice } })),
});

export const addSlot = (
  admin: ApiClient,
  name: string,
  start: string,
  end: string,
  days = EVERY_DAY,
) => admin.call('POST /time-slots', { body: { name, start, end, days } });

export const addCategory = (admin: ApiClient, name: string, station?: string) =>
  admin.call('POST /categories', { body: { names: { en: name }, station } });

export async function addLanguages(admin: ApiClient, ...codes: string[]) {
  for (const code of codes)
    await admin.call('POST /languages', { body: { code, name: code } });
}

export const listed = async (
  client: ApiClient,
  query?: Sent<'GET /menu', 'query'>,
) => (await menuDishes(client, query)).map(({ name }) => name);
