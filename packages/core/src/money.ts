export interface Currency {
  currency: string;
  currencyDigits: number;
}

export type MoneyFormat = (minor: number) => string;

export function moneyFormat(
  { currency, currencyDigits }: Currency,
  lang: string,
): MoneyFormat {
  const format = new Intl.NumberFormat(lang, {
    style: 'currency',
    currency,
    minimumFractionDigits: currencyDigits,
    maximumFractionDigits: currencyDigits,
  });
  return (minor) => format.format(minor / 10 ** currencyDigits);
}

/** Plain digits with a decimal point, for a form field or a spreadsheet cell. */
export function plainAmount(minor: number, digits: number): string {
  const figures = String(Math.abs(minor)).padStart(digits + 1, '0');
  const point = figures.length - digits;
  const fraction = digits > 0 ? `.${figures.slice(point)}` : '';
  return `${minor < 0 ? '-' : ''}${figures.slice(0, point)}${fraction}`;
}

interface PricedItem {
  qty: number;
  unitPriceMinor: number;
  status?: string;
}

/** The price of cart lines or order items; cancelled items cost nothing. */
export function subtotalOf(items: readonly PricedItem[]): number {
  return items.reduce(
    (sum, item) =>
      item.status === 'cancelled' ? sum : sum + item.qty * item.unitPriceMinor,
    0,
  );
}
