import type { BillLine, OrderItem } from './api';

export interface TaxRule {
  /** The rate in thousandths of a percent: 8.2% is 8200. */
  taxThousandths: number;
  pricesIncludeTax: boolean;
}

export interface BillAmounts {
  subtotalMinor: number;
  discountMinor: number;
  taxMinor: number;
  totalMinor: number;
}

const WHOLE = 100_000n;

/** The one rounding of money: half up, in exact integers. */
function divideRounded(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

/** A discount larger than the subtotal is capped to it. */
export function billAmounts(
  subtotalMinor: number,
  wantedDiscountMinor: number,
  tax: TaxRule,
): BillAmounts {
  const discountMinor = Math.min(wantedDiscountMinor, subtotalMinor);
  const net = subtotalMinor - discountMinor;
  const rate = BigInt(tax.taxThousandths);
  const taxMinor = divideRounded(
    BigInt(net) * rate,
    tax.pricesIncludeTax ? WHOLE + rate : WHOLE,
  );
  return {
    subtotalMinor,
    discountMinor,
    taxMinor,
    totalMinor: tax.pricesIncludeTax ? net : net + taxMinor,
  };
}

/** One line for each dish, set of options and price, in the order first sent. Cancelled items have none. */
export function billLines(items: readonly OrderItem[]): BillLine[] {
  const lines = new Map<string, BillLine>();
  for (const item of items) {
    if (item.status === 'cancelled') continue;
    const { id, name, names, choices, qty, unitPriceMinor } = item;
    const key = [item.dishId, name, unitPriceMinor, ...item.choiceIds].join();
    const alike = lines.get(key);
    if (alike) alike.qty += qty;
    else lines.set(key, { id, name, names, choices, qty, unitPriceMinor });
  }
  return [...lines.values()];
}

/** The cards that `CARD_GATEWAY=test` knows. */
export const TEST_CARDS = {
  approved: 'test-approved',
  declined: 'test-declined',
} as const;
