import type { ApiClient } from './api-client';

/** Pays a Session's bill in cash, as a cashier or manager. */
export async function payInCash(
  cashier: ApiClient,
  sessionId: string,
): Promise<void> {
  const { id, totalMinor } = await cashier.call('POST /bills', {
    body: { sessionId },
  });
  await cashier.call('POST /bills/:id/payments', {
    params: { id },
    body: { method: 'cash', amountMinor: totalMinor, totalMinor },
  });
}

export async function payAndClose(
  cashier: ApiClient,
  sessionId: string,
): Promise<void> {
  await payInCash(cashier, sessionId);
  await cashier.call('POST /sessions/:id/close', { params: { id: sessionId } });
}

export async function listedDishes(guest: ApiClient) {
  return (await guest.call('GET /menu')).categories.flatMap(
    (category) => category.dishes,
  );
}
