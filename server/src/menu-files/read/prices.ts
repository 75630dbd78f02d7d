import type { Restaurant } from '@tableside/core/api';
import { currencyDigits } from '@tableside/core/currency';
import { plainAmount } from '@tableside/core/money';
import {
  decimalMarkIn,
  parseAmount,
  type AmountProblem,
  type DecimalMark,
} from '@tableside/core/typed-amount';
import { quoted, RowError, type Problems } from '../problems';
import { columnsOf, type Column } from './columns';
import type { Row } from './row';
import { phraseOf, phrases } from './words';

/** Currencies with decimals on paper whose menus count in thousands: there "13.000" is never 13. */
const COUNTED_IN_THOUSANDS =
  'AMD ARS COP CRC HUF IDR IQD IRR KHR KZT LAK LBP MMK MNT NGN PKR TZS UZS'.split(
    ' ',
  );

const CURRENCY_WORDS = new Set(
  phrases(
    'kč, zł, kr, ft, lei, лв, руб, р, грн, tl, rs, rp, rm, r, fr, s, q, bs, dh, le, us, ksh, euro, euros, dollars, pesos, đ, ج م, جنيه, ر س, ريال, د إ, درهم, 円, 元, 원, บาท',
  ),
);

const ADVICE: Partial<Record<AmountProblem, string>> = {
  severalNumbers:
    'It is ambiguous: give each size a row or a column of its own.',
  ambiguousSeparator:
    'It is ambiguous: the separator could mark thousands or decimals. Choose the file’s decimal mark.',
};

/** "5+" and "500円〜" mean "from". */
const OPEN_ENDED = /[~〜～<>≈]|\p{Nd}.*\+/u;

/** How a spreadsheet may save a negative: "(0.50)" or "0.50-". Only an export has such prices. */
const ACCOUNTING_NEGATIVE = /\(.*\)|\d-$/;

const opposite = (mark: string): DecimalMark => (mark === ',' ? '.' : ',');

const saysMore = (text: string) =>
  new RowError(
    `The price ${quoted(text)} says more than an amount. Leave only the amount.`,
  );

const wordsBeside = (text: string): string =>
  phraseOf(text.replace(/\p{Nd}/gu, ''));

const signOf = (currency: string): string | undefined =>
  new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .formatToParts(0)
    .find(({ type }) => type === 'currency')?.value;

/** Reads a file's prices, letting the plain ones settle what "1.250" means. */
export class Prices {
  /** Whether some price depended on the decimal mark. */
  markMattered = false;
  private readonly restaurant: Restaurant;
  private readonly problems: Problems;
  private readonly chosenMark: DecimalMark | undefined;
  private readonly marksSeen: Set<DecimalMark | undefined>;
  private readonly hasHundreds: boolean;
  private readonly usualWords: string;
  private readonly noted = new Set(['']);

  constructor(
    columns: Column[],
    restaurant: Restaurant,
    problems: Problems,
    chosenMark?: DecimalMark,
  ) {
    const values = columnsOf(columns, 'price', 'size').flatMap(
      (column) => column.values,
    );
    this.restaurant = restaurant;
    this.problems = problems;
    this.chosenMark = chosenMark;
    const words = values.map(wordsBeside).sort();
    const middle = words[Math.floor(words.length / 2)] ?? '';
    this.usualWords =
      words.filter((each) => each === middle).length >
      Math.max(1, words.length / 2)
        ? middle
        : '';
    this.marksSeen = new Set(values.map(decimalMarkIn));
    this.hasHundreds = values.some((value) => /^\D*[1-9]\d\d\D*$/.test(value));
  }

  read(row: Row, column: Column): number {
    const cell = row.cells[column.index] ?? '';
    const text = String(cell);
    if (!text) throw new RowError('There is no price.');
    if (row.exact && ACCOUNTING_NEGATIVE.test(text))
      throw new RowError(
        `The price ${quoted(text)} is ambiguous. Write a negative one with a minus in front.`,
      );
    const digits =
      column.field === 'priceCents' ? 0 : this.restaurant.currencyDigits;
    const amount = parseAmount(
      text,
      digits,
      typeof cell === 'number' ? '.' : this.markFor(text, row.exact),
    );
    if (!amount.ok)
      throw new RowError(
        `The price ${quoted(text)} cannot be used. ${ADVICE[amount.problem] ?? amount.message}`,
      );
    this.checkWords(row, text, amount.minor);
    return amount.minor;
  }

  private markFor(text: string, exported: boolean): DecimalMark | undefined {
    const mark = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/.exec(text)?.[1];
    if (!mark) return undefined;
    this.markMattered = true;
    if (this.chosenMark || exported) return this.chosenMark;
    const { currency, currencyDigits: digits } = this.restaurant;
    const inThousands =
      COUNTED_IN_THOUSANDS.includes(currency) ||
      (digits < 3 &&
        !this.marksSeen.has(mark === ',' ? ',' : '.') &&
        (this.marksSeen.has(opposite(mark)) || this.hasHundreds));
    return inThousands ? opposite(mark) : undefined;
  }

  /** A word beside the figures must be a currency: "from 5" and "5 per kg" are not prices. */
  private checkWords(row: Row, text: string, minor: number): void {
    const sign = /\p{Sc}/u.exec(text.normalize('NFKC'))?.[0] ?? '';
    const words = wordsBeside(text);
    if (OPEN_ENDED.test(text)) throw saysMore(text);
    if (this.noted.has(sign + words)) return;
    const { currency, currencyDigits: digits } = this.restaurant;
    const code = words.toUpperCase();
    const isKnown = !words || code === currency || CURRENCY_WORDS.has(words);
    if (
      !isKnown &&
      words !== this.usualWords &&
      currencyDigits(code) === undefined
    )
      throw saysMore(text);
    this.noted.add(sign + words);
    if (!isKnown || (sign && !signOf(currency)?.includes(sign)))
      this.problems.note(
        row.place,
        `${quoted(text)} is read as ${plainAmount(minor, digits)} ${currency}, and likewise other prices written that way. Nothing is converted.`,
      );
  }
}
