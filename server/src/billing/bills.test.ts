import fc from 'fast-check';
import { expect, test } from 'vitest';
import { order } from '../testing/restaurant';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';
import { pay, tableOwing } from '../testing/table-owing';

const discount = (client, { id }, discountMinor) =>
  client.attempt('PATCH /bills/:id', {
    params: { id },
    body: { discountMinor },
  });
const cancel = (client, { id }) =>
  client.attempt('PATCH /order-items/:id', {
    params: { id },
    body: { status: 'cancelled' },
  });

test.each([
  ['7.50 at 8.2% has tax 0.62', 'USD', 750, 8.2, 62, 812],
  ['10.05 at 10% has tax 1.01', 'USD', 1005, 10, 101, 1106],
  ['JPY 985 at 10% has tax 99', 'JPY', 985, 10, 99, 1084],
])('%s', async (_, currency, price, taxPct, taxMinor, totalMinor) => {
  const { bill } = await tableOwing([price], { currency, taxPct });
  expect(bill).toMatchObject({ taxPct, taxMinor, totalMinor });
});

test('a bill shows the tax inside prices that include it', async () => {
  const { bill } = await tableOwing([1190], {
    taxPct: 19,
    pricesIncludeTax: true,
  });
  expect(bill).toMatchObject({ taxMinor: 190, totalMinor: 1190 });
});

test('a discount comes off before tax, reaches the table live, and is for the till alone', async () => {
  const { cashier, guest, hire, bill } = await tableOwing([1200, 800]);
  const phone = await listen(guest);
  for (const client of [guest, await hire('waiter'), await hire('admin')])
    expect((await discount(client, bill, 200)).status).toBe(403);
  for (const amount of [2001, -1, 0.5])
    expect((await discount(cashier, bill, amount)).status).toBe(400);

  await discount(cashier, bill, 200);
  expect(await phone.received('topic.changed')).toMatchObject([
    { topic: 'bills' },
  ]);
  expect(await guest.call('POST /bills')).toMatchObject({
    id: bill.id,
    subtotalMinor: 2000,
    taxMinor: 180,
    totalMinor: 1980,
  });
});

test('a cancellation caps the discount, and a later order does not bring it back', async () => {
  const { owner, guest, dishes, items, bill, currentBill } = await tableOwing([
    1500, 500,
  ]);
  await discount(owner, bill, 1000);
  await cancel(owner, items[0]);
  await order(guest, dishes[0]);
  expect(await currentBill()).toMatchObject({
    subtotalMinor: 2000,
    discountMinor: 500,
  });
});

test('reopening voids the bill and its discount', async () => {
  const { cashier, guest, bill, currentBill } = await tableOwing([2000]);
  await guest.call('POST /requests', { body: { type: 'bill' } });
  await discount(cashier, bill, 200);
  await cashier.call('POST /sessions/:id/reopen', {
    params: { id: bill.sessionId },
  });

  expect((await pay(cashier, { ...bill, totalMinor: 1980 })).body.code).toBe(
    'bill_void',
  );
  expect((await discount(cashier, bill, 0)).body.code).toBe('bill_void');
  const fresh = await currentBill();
  expect(fresh.id).not.toBe(bill.id);
  expect(fresh.discountMinor).toBe(0);
});

test('a paid bill never changes, and its food stays in the queue', async () => {
  const { owner, guest, dishes, items, bill, currentBill } = await tableOwing([
    2000,
  ]);
  await pay(owner, bill);
  const paid = await currentBill();

  expect((await discount(owner, bill, 100)).status).toBe(409);
  expect((await cancel(owner, items[0])).status).toBe(409);
  await expect(order(guest, dishes[0])).rejects.toThrow('session_paid');
  await owner.call('PATCH /restaurant', {
    body: { taxPct: 25, pricesIncludeTax: true },
  });
  await owner.call('DELETE /dishes/:id', { params: { id: dishes[0].id } });
  await owner.call('POST /sessions/:id/close', {
    params: { id: bill.sessionId },
  });

  expect(await guest.call('POST /bills')).toEqual(paid);
  expect(await owner.call('GET /order-items')).toHaveLength(1);
});

test('a closed table reads its bill for two hours, and never another', async () => {
  const { server, owner, guest, seatGuest, bill } = await tableOwing([2000]);
  await pay(owner, bill);
  await owner.call('POST /sessions/:id/close', {
    params: { id: bill.sessionId },
  });
  const next = await seatGuest(guest.table);
  expect(
    (
      await guest.attempt('POST /bills', {
        body: { sessionId: next.session.id },
      })
    ).status,
  ).toBe(404);

  server.passTime(119 * 60_000);
  expect((await guest.call('POST /bills')).id).toBe(bill.id);
  server.passTime(2 * 60_000);
  expect((await guest.attempt('POST /bills')).status).toBe(401);
});

test('any orders, cancellations and discount give lines and sums that agree with decimal arithmetic', async () => {
  const { owner, addDish, seatGuest } = await startRestaurant({
    taxPct: 8.875,
  });
  const prices = [0, 1, 333, 1005, 9_999_999_999];
  const dishes = await Promise.all(
    prices.map((price) => addDish(`At ${price}`, price)),
  );
  const line = fc.record({
    dish: fc.nat(4),
    qty: fc.integer({ min: 1, max: 50 }),
    cancelled: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(line, { minLength: 1, maxLength: 8 }),
      fc.nat(100),
      async (lines, percentOff) => {
        const guest = await seatGuest();
        const { items } = await guest.call('POST /orders', {
          body: {
            lines: lines.map(({ dish, qty }) => ({
              dishId: dishes[dish].id,
              qty,
            })),
          },
        });
        let subtotal = 0n;
        for (const [index, { dish, qty, cancelled }] of lines.entries()) {
          if (cancelled) await cancel(owner, items[index]);
          else subtotal += BigInt(prices[dish] * qty);
        }
        const off = (subtotal * BigInt(percentOff)) / 100n;
        // 8.875% is 0.08875: multiply, move the point five places, and read the first decimal.
        const figures = String((subtotal - off) * 8875n).padStart(6, '0');
        const tax =
          BigInt(figures.slice(0, -5)) + (figures.at(-5) >= '5' ? 1n : 0n);

        const { body: bill } = await discount(
          owner,
          await guest.call('POST /bills'),
          Number(off),
        );
        expect(
          [bill.subtotalMinor, bill.taxMinor, bill.totalMinor].map(BigInt),
        ).toEqual([subtotal, tax, subtotal - off + tax]);
        expect(
          bill.lines.reduce((sum, l) => sum + l.qty * l.unitPriceMinor, 0),
        ).toBe(bill.subtotalMinor);
        expect(new Set(bill.lines.map(({ name }) => name)).size).toBe(
          bill.lines.length,
        );
      },
    ),
    { seed: 16, numRuns: 25 },
  );
});
