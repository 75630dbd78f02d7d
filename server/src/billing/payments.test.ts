import { expect, test } from 'vitest';
import { order } from '../testing/restaurant';
import { pay, tableOwing } from '../testing/table-owing';

const WITH_GATEWAY = { env: { CARD_GATEWAY: 'test' } };
const card = (cardToken) => ({ method: 'card', cardToken });

test('cash gives change, keeps it out of the amount, and lets the table close', async () => {
  const { cashier, guest, bill, currentBill, seatGuest } = await tableOwing([
    2000,
  ]);
  const params = { id: guest.session.id };
  await guest.call('POST /requests', { body: { type: 'bill' } });
  expect(
    (await cashier.attempt('POST /sessions/:id/close', { params })).status,
  ).toBe(409);

  const short = await pay(cashier, bill, { amountMinor: 2199 });
  expect(short).toMatchObject({
    status: 400,
    body: { fields: { amountMinor: 'This is less than the total.' } },
  });
  const paid = await pay(cashier, bill, { amountMinor: 5000 });
  expect(paid).toMatchObject({
    status: 201,
    body: {
      status: 'succeeded',
      amountMinor: 2200,
      tenderedMinor: 5000,
      changeMinor: 2800,
    },
  });
  expect(await currentBill()).toMatchObject({
    status: 'paid',
    payment: paid.body,
  });
  expect(await cashier.call('GET /requests')).toEqual([]);

  await cashier.call('POST /sessions/:id/close', { params });
  expect((await seatGuest(guest.table)).session.id).not.toBe(params.id);
});

test("the terminal's refusal keeps its reason and leaves the bill unpaid", async () => {
  const { cashier, guest, bill, currentBill } = await tableOwing([2000]);
  const declined = await pay(cashier, bill, {
    method: 'card',
    terminal: { approved: false, reason: 'Card expired' },
  });
  expect(declined.body).toMatchObject({
    status: 'failed',
    reason: 'Card expired',
  });
  expect(await currentBill()).toMatchObject({
    status: 'draft',
    payment: { reason: 'Card expired' },
  });
  expect((await guest.call('GET /sessions/current')).status).toBe('open');

  const approved = await pay(cashier, bill, {
    method: 'card',
    terminal: { approved: true, reference: 'A-17' },
  });
  expect(approved.body).toMatchObject({
    status: 'succeeded',
    providerRef: 'A-17',
    changeMinor: 0,
  });
});

test.each([
  [
    'a card for more than the total',
    { method: 'card', amountMinor: 2300, terminal: { approved: true } },
  ],
  ['a card with no result', { method: 'card' }],
  [
    'a card with two results',
    { ...card('test-approved'), terminal: { approved: true } },
  ],
  ['cash with a card token', { cardToken: 'test-approved' }],
  ['a fraction of a minor unit', { amountMinor: 2200.5 }],
])('%s is refused', async (_, fields) => {
  const { cashier, bill, currentBill } = await tableOwing([2000], WITH_GATEWAY);
  expect((await pay(cashier, bill, fields)).status).toBe(400);
  expect(await currentBill()).toMatchObject({ status: 'draft', payment: null });
});

test('a payment for a total that has since changed is refused', async () => {
  const { cashier, guest, dishes, bill } = await tableOwing([2000]);
  await order(guest, dishes[0]);
  expect(await pay(cashier, bill, { amountMinor: 10_000 })).toMatchObject({
    status: 409,
    body: { code: 'bill_changed', totalMinor: 4400 },
  });
});

test('of cashiers and guests who pay at the same moment, exactly one does', async () => {
  const { cashier, owner, guest, seatGuest, bill } = await tableOwing(
    [2000],
    WITH_GATEWAY,
  );
  const friend = await seatGuest(guest.table);
  const outcomes = await Promise.all([
    pay(guest, bill, card('test-approved')),
    pay(friend, bill, card('test-approved')),
    pay(cashier, bill),
    pay(owner, bill, { method: 'card', terminal: { approved: true } }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([
    201, 409, 409, 409,
  ]);
  expect(await owner.call('GET /reports/today')).toMatchObject({
    salesMinor: 2200,
    paidBills: 1,
  });
});

test('a repeated key gets the first payment, at once or after the table has closed', async () => {
  const { cashier, guest, bill } = await tableOwing([2000], WITH_GATEWAY);
  const again = () => pay(guest, bill, card('test-approved'), 'one-tap');
  const [first, second] = await Promise.all([again(), again()]);
  expect(first.body.status).toBe('succeeded');
  expect(second.body).toEqual(first.body);

  await cashier.call('POST /sessions/:id/close', {
    params: { id: bill.sessionId },
  });
  expect((await again()).body).toEqual(first.body);
  expect(
    (await pay(guest, bill, card('test-declined'), 'one-tap')).body.code,
  ).toBe('key_reused');
  expect((await pay(guest, bill, card('test-approved'))).body.code).toBe(
    'bill_paid',
  );
});

test('a declined test card leaves the bill unpaid and the table ordering', async () => {
  const { guest, dishes, bill, currentBill } = await tableOwing(
    [2000],
    WITH_GATEWAY,
  );
  expect((await pay(guest, bill, card('test-declined'))).body).toMatchObject({
    status: 'failed',
    reason: 'Insufficient funds.',
  });
  expect((await pay(guest, bill, card('4242'))).body.status).toBe('failed');
  await order(guest, dishes[0]);
  expect(await currentBill()).toMatchObject({
    status: 'draft',
    totalMinor: 4400,
  });
});

test("a guest pays only by gateway, and only their own table's bill", async () => {
  const { guest, seatGuest, bill } = await tableOwing([2000], WITH_GATEWAY);
  expect((await pay(guest, bill)).status).toBe(403);
  expect(
    (await pay(guest, bill, { method: 'card', terminal: { approved: true } }))
      .status,
  ).toBe(403);
  expect(
    (await pay(await seatGuest(), bill, card('test-approved'))).status,
  ).toBe(404);
});

test('with no gateway, a test card pays nothing', async () => {
  const { cashier, guest, bill } = await tableOwing([2000]);
  expect((await pay(guest, bill, card('test-approved'))).status).toBe(403);
  expect((await pay(cashier, bill, card('test-approved'))).body.code).toBe(
    'no_gateway',
  );
});

test('a bill of zero is settled without money, by staff only', async () => {
  const { cashier, guest, bill } = await tableOwing([], WITH_GATEWAY);
  expect((await pay(guest, bill, card('test-approved'))).body.code).toBe(
    'nothing_to_pay',
  );
  expect((await pay(cashier, bill)).body).toMatchObject({
    status: 'succeeded',
    amountMinor: 0,
  });
});
