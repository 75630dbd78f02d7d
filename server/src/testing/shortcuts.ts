import type { OrderItem, Sent } from '@tableside/core/api';
import type { ItemStatus } from '@tableside/core/item-status';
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

export async function menuDishes(
  client: ApiClient,
  query?: Sent<'GET /menu', 'query'>,
) {
  const { categories } = await client.call('GET /menu', { query });
  return categories.flatMap(({ dishes }) => dishes);
}

const STEPS = ['preparing', 'ready', 'served'] as const;

/** The moves that take a new item to `status`. */
export const stepsUpTo = (status: ItemStatus) =>
  STEPS.slice(0, STEPS.findIndex((step) => step === status) + 1);

export const move = (
  staff: ApiClient,
  { id }: Pick<OrderItem, 'id'>,
  status: ItemStatus,
) => staff.call('PATCH /order-items/:id', { params: { id }, body: { status } });
