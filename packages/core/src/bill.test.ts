import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billAmounts } from './bill';

const SEEDED = { seed: 20270115, numRuns: 3000 };

const amount = fc.oneof(
  fc.nat(5000),
  fc.maxSafeNat().map((n) => n % 1e15),
);
const rate = fc.oneof(
  fc.nat(100_000),
  fc.nat(200).map((halves) => halves * 500),
);

/** Checks by multiplying back: `rounded` is within half of top / bottom, and a tie went up. */
function expectHalfUp(rounded: number, top: bigint, bottom: bigint): void {
  const twiceTheError = 2n * (BigInt(rounded) * bottom - top);
  expect(twiceTheError).toBeGreaterThan(-bottom);
  expect(twiceTheError).toBeLessThanOrEqual(bottom);
}

test('added tax is the exact share of the discounted subtotal, rounded half up', () => {
  fc.assert(
    fc.property(amount, amount, rate, (net, discount, taxThousandths) => {
      const bill = billAmounts(net + discount, discount, {
        taxThousandths,
        pricesIncludeTax: false,
      });
      expectHalfUp(
        bill.taxMinor,
        BigInt(net) * BigInt(taxThousandths),
        100_000n,
      );
      expect(BigInt(bill.totalMinor)).toBe(BigInt(net) + BigInt(bill.taxMinor));
    }),
    SEEDED,
  );
});

test('included tax is the exact share inside the total, and adds nothing', () => {
  fc.assert(
    fc.property(amount, amount, rate, (net, discount, taxThousandths) => {
      const bill = billAmounts(net + discount, discount, {
        taxThousandths,
        pricesIncludeTax: true,
      });
      expectHalfUp(
        bill.taxMinor,
        BigInt(net) * BigInt(taxThousandths),
        BigInt(100_000 + taxThousandths),
      );
      expect(bill.totalMinor).toBe(net);
    }),
    SEEDED,
  );
});

test('a discount past the subtotal is capped, and leaves nothing to pay', () => {
  fc.assert(
    fc.property(
      amount,
      amount,
      rate,
      fc.boolean(),
      (subtotal, extra, taxThousandths, pricesIncludeTax) => {
        expect(
          billAmounts(subtotal, subtotal + extra, {
            taxThousandths,
            pricesIncludeTax,
          }),
        ).toEqual({
          subtotalMinor: subtotal,
          discountMinor: subtotal,
          taxMinor: 0,
          totalMinor: 0,
        });
      },
    ),
    SEEDED,
  );
});
