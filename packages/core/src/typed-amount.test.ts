import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plainAmount } from './money';
import { decimalMarkIn, parseAmount } from './typed-amount';

const SEEDED = { seed: 17, numRuns: 300 };

test.each([
  ['8,90 €', 2, 890],
  ['8€90', 2, 890],
  ['$1,250.00', 2, 125000],
  ['1.250,00', 2, 125000],
  ['1\u202f250,5', 2, 125050],
  ['55\u00a0KČ', 2, 5500],
  ['12,-', 2, 1200],
  ['Rs.50', 2, 5000],
  ['.5', 2, 50],
  ["CHF 1'250.50", 2, 125050],
  ['12,50,000', 2, 125000000],
  ['￥１，１００', 0, 1100],
  ['٦٠٫٥', 2, 6050],
  ['१२०', 2, 12000],
  ['๘๕ บาท', 2, 8500],
  ['1.250', 3, 1250],
  ['−0,50', 2, -50],
  ['300.00', 0, 300],
  ['1.005', 0, 1005],
  ['5 kr.', 2, 500],
])('%s with %i decimals is %i', (typed, digits, minor) => {
  expect(parseAmount(typed, digits)).toEqual({ ok: true, minor });
});

test.each([
  [' ', 2, 'empty'],
  ['market price', 2, 'notANumber'],
  ['25k', 2, 'notANumber'],
  ['50p', 2, 'notANumber'],
  ['10%', 2, 'notANumber'],
  ['39/49', 2, 'severalNumbers'],
  ['89-95', 2, 'severalNumbers'],
  ['1.2.3', 2, 'severalNumbers'],
  ['1.3E+04', 2, 'severalNumbers'],
  ['1.250', 2, 'ambiguousSeparator'],
  ['1,250', 3, 'ambiguousSeparator'],
  ['0.999', 2, 'tooPrecise'],
  ['9.5', 0, 'tooPrecise'],
  ['9'.repeat(20), 2, 'tooLarge'],
])('%s with %i decimals is refused as %s', (typed, digits, problem) => {
  expect(parseAmount(typed, digits)).toMatchObject({ ok: false, problem });
});

test('a known decimal mark settles an ambiguous amount', () => {
  expect(parseAmount('1.250', 2, '.')).toEqual({ ok: true, minor: 125 });
  expect(parseAmount('1.250', 2, ',')).toEqual({ ok: true, minor: 125000 });
  expect(
    ['8,90', '1.250.000', '$4.5', '1,250', '12'].map(decimalMarkIn),
  ).toEqual([',', ',', '.', undefined, undefined]);
});

test('a plain amount reads back exactly', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e12, max: 1e12 }),
      fc.constantFrom(0, 2, 3),
      (minor, digits) => {
        expect(parseAmount(plainAmount(minor, digits), digits)).toEqual({
          ok: true,
          minor,
        });
      },
    ),
    SEEDED,
  );
});

test('a price reads back as any locale writes it', () => {
  const locales = fc.constantFrom(
    'en',
    'de',
    'fr',
    'cs',
    'de-CH',
    'hi',
    'ar-EG',
    'fa',
    'pt-BR',
    'bn',
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e10 }), locales, (minor, locale) => {
      const typed = (minor / 100).toLocaleString(locale, {
        style: 'currency',
        currency: 'EUR',
      });
      expect(parseAmount(typed, 2)).toEqual({ ok: true, minor });
    }),
    SEEDED,
  );
});
