import type { Bill } from '@tableside/core/api';
import type { Texts } from '@tableside/core/translation';
import { useTexts } from '../../../locales/texts';
import { useMoney, usePercent } from '../../../services/formats';

export interface BillRow {
  id: string;
  label: string;
  detail?: string;
  amount: string;
}

/** A bill in words, the same on the guest's phone, at the till and on paper. */
export function useBillRows(
  bill: Bill,
  nameOf: (names: Texts) => string,
): Record<'lines' | 'sums', BillRow[]> {
  const { t } = useTexts();
  const money = useMoney();
  const rate = usePercent()(bill.taxPct);
  const sum = (id: string, label: string, minor: number): BillRow => ({
    id,
    label,
    amount: money(minor),
  });

  const sums = [sum('subtotal', t('bill.subtotal'), bill.subtotalMinor)];
  if (bill.discountMinor > 0)
    sums.push(sum('discount', t('bill.discount'), -bill.discountMinor));
  const total = sum('total', t('common.total'), bill.totalMinor);
  if (bill.pricesIncludeTax)
    sums.push(
      total,
      sum('tax', t('bill.taxIncluded', { rate }), bill.taxMinor),
    );
  else sums.push(sum('tax', t('bill.tax', { rate }), bill.taxMinor), total);

  const lines = bill.lines.map(
    ({ id, qty, names, choices, unitPriceMinor }) => ({
      id,
      label: t('table.item', { qty, name: nameOf(names) }),
      detail: choices.map((choice) => nameOf(choice.names)).join(' · '),
      amount: money(qty * unitPriceMinor),
    }),
  );
  return { lines, sums };
}
