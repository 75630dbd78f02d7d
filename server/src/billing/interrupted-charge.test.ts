import { expect, test, vi } from 'vitest';
import { order } from '../testing/restaurant';
import { createTestGateway } from './card-gateway';
import { pay, tableOwing } from '../testing/table-owing';

vi.mock('./card-gateway', { spy: true });

const CARD = { method: 'card', cardToken: 'test-approved' };

/** A table whose payment got no answer from the gateway, which may or may not have charged the card. */
async function interrupted({ charged }) {
  const actual = await vi.importActual('./card-gateway');
  const gateway = actual.createTestGateway();
  const charge = vi.fn(gateway.charge).mockImplementationOnce(async (first) => {
    if (charged) await gateway.charge(first);
    throw new Error('The line went dead.');
  });
  vi.mocked(createTestGateway).mockReturnValueOnce({ ...gateway, charge });
  const table = await tableOwing([2000], {
    env: { CARD_GATEWAY: 'test', LOG_LEVEL: 'silent' },
  });
  expect((await pay(table.guest, table.bill, CARD, 'first')).status).toBe(500);
  return { ...table, charge };
}

test('while a charge is unanswered, nobody can pay, order, cancel, discount or reopen', async () => {
  const { owner, guest, dishes, items, bill, currentBill } = await interrupted({
    charged: true,
  });
  await expect(order(guest, dishes[0])).rejects.toThrow('payment_pending');
  await guest.call('POST /requests', { body: { type: 'bill' } });
  const refusals = await Promise.all([
    pay(owner, bill),
    pay(guest, bill, CARD),
    owner.attempt('PATCH /bills/:id', {
      params: { id: bill.id },
      body: { discountMinor: 1 },
    }),
    owner.attempt('PATCH /order-items/:id', {
      params: { id: items[0].id },
      body: { status: 'cancelled' },
    }),
    owner.attempt('POST /sessions/:id/reopen', {
      params: { id: bill.sessionId },
    }),
  ]);
  expect(refusals.map(({ body }) => body.code)).toEqual(
    Array(5).fill('payment_pending'),
  );

  await owner.call('PATCH /restaurant', { body: { taxPct: 25 } });
  expect(await currentBill()).toMatchObject({
    totalMinor: 2200,
    payment: { status: 'pending' },
  });
});

test('trying again repeats the same charge, and pays the bill', async () => {
  const { guest, bill, charge } = await interrupted({ charged: true });
  expect((await pay(guest, bill, CARD, 'first')).body.status).toBe('succeeded');
  expect(charge.mock.calls[1]).toEqual(charge.mock.calls[0]);
});

test.each([
  [true, 'paid', 'succeeded'],
  [false, 'draft', 'failed'],
])(
  'left alone, the server asks the gateway (charged: %s)',
  async (charged, status, outcome) => {
    const { server, currentBill } = await interrupted({ charged });
    server.passTime(2 * 60_000);
    await expect
      .poll(currentBill, { timeout: 5000 })
      .toMatchObject({ status, payment: { status: outcome } });
  },
);
