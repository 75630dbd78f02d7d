import { code, data } from 'currency-codes';

export const CURRENCIES = data.map((entry) => ({
  code: entry.code,
  name: entry.currency,
}));

/** Decimal places by the ISO 4217 table, which `Intl` departs from; undefined for an unknown code. */
export function currencyDigits(currency: string): number | undefined {
  return code(currency)?.digits;
}
