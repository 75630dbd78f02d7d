import type { Arrival, EarlyUse } from './first-screen-types';

// Only a browser is shown a page ahead of the app.

export async function takeArrival(): Promise<Arrival | undefined> {
  return undefined;
}

export function takeFirstScreen(): EarlyUse | undefined {
  return undefined;
}
