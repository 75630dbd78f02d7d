import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currencyDigits } from './currency';
import { LIMITS } from './limits';
import { moneyFormat, plainAmount } from './money';

test('minor units follow ISO 4217, also where Intl does not', () => {
  expect(
    ['EUR', 'JPY', 'KWD', 'HUF', 'COP', 'IQD', 'ABC'].map(currencyDigits),
  ).toEqual([2, 0, 3, 2, 2, 3, undefined]);
});

test('a shown price keeps every digit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: LIMITS.priceMinor }),
      fc.constantFrom('EUR', 'JPY', 'KWD', 'HUF'),
      (minor, currency) => {
        const digits = currencyDigits(currency);
        const shown = moneyFormat(
          { currency, currencyDigits: digits },
          'en',
        )(minor);
        expect(shown.replace(/[^\d.]/g, '')).toBe(plainAmount(minor, digits));
        expect(Number(shown.replace(/\D/g, ''))).toBe(minor);
      },
    ),
    { seed: 20270106 },
  );
});
