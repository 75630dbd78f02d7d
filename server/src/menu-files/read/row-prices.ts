import { distinct } from '@tableside/core/api';
import { RowError } from '../problems';
import { isFilled, type Cell } from './cell';
import type { Column } from './columns';
import { isPriceWord, readHeader } from './header';
import type { Prices } from './prices';
import type { SectionRow } from './sections';
import { saysNothing } from './value-words';

/** A price, and the size or variation that it is for; `label` is empty for a plain one. */
export interface Offer {
  label: string;
  priceMinor: number;
}

export const PLAIN_SIZE = 'Regular';

/** "Price (Large)" is the size "Large". */
function sizeLabel(header: Cell[], { index, key }: Column): string {
  const words = String(header[index] || key).split(/[\s_]+/);
  const label = words
    .filter((word) => !isPriceWord(word) && !/^[-–:]?$/.test(word))
    .join(' ')
    .replace(/^[([](.*)[)\]]$/, '$1');
  return label.charAt(0).toUpperCase() + label.slice(1) || PLAIN_SIZE;
}

const sectionSizes = new WeakMap<Cell[], Column[]>();

/** A section's own header can name sizes where the first had one price, or nothing. */
function sizesOf({ row, header }: SectionRow): Column[] {
  const sizes = sectionSizes.get(header) ?? [
    ...[
      ...row.columns('price'),
      ...row.columns('ignore').filter(({ chosen }) => !chosen),
    ].filter(
      (column) =>
        header[column.index] !== column.header &&
        readHeader(header[column.index] ?? '')?.field === 'size',
    ),
    ...row.columns('size'),
  ];
  sectionSizes.set(header, sizes);
  return sizes;
}

/** An unquoted "7,50" in a comma-separated file becomes two cells and pushes the rest along. */
function assertAligned({ row, header }: SectionRow, priced: Column[]): void {
  const spills =
    header.length > 0 && row.cells.findLastIndex(isFilled) >= header.length;
  const splits = priced.some(({ index }) => {
    const inText = row
      .columns('description', 'category')
      .some((column) => column.index === index + 1);
    const [price, next] = row.cells.slice(index);
    return (
      (inText || !header[index + 1]) &&
      header.length > 0 &&
      typeof next === 'string' &&
      /^\D*\d+$/.test(String(price)) &&
      /^\d{1,3}(\.\d\d)?\s?\p{Sc}?$/u.test(next)
    );
  });
  if (spills || splits)
    throw new RowError(
      'The cells do not line up with the header. A value with a comma in it, such as 7,50, needs quotation marks.',
    );
}

/** What a row offers. Empty only if the file has no prices at all. */
export function readOffers(section: SectionRow, prices: Prices): Offer[] {
  const { row, header } = section;
  const sizes = sizesOf(section);
  const plain = row.columns('price', 'priceCents').slice(0, 1);
  const priced = distinct([...plain, ...sizes]);
  assertAligned(section, priced);
  // Square spells a variation out both whole ("Small, Red") and by option.
  const parts = distinct(
    row.columns('variation').map((column) => row.textAt(column)),
  ).filter(Boolean);
  const variation = parts.filter(
    (part) =>
      !parts.some(
        (other) => other !== part && other.split(', ').includes(part),
      ),
  );
  const offers = priced
    .filter((column) => !saysNothing(row.textAt(column)))
    .map((column) => ({
      label: [
        ...variation,
        ...(sizes.length > 0 ? [sizeLabel(header, column)] : []),
      ].join(' / '),
      priceMinor: prices.read(row, column),
    }));
  if (priced.length > 0 && offers.length === 0)
    throw new RowError('There is no price.');
  if (offers.some(({ priceMinor }) => priceMinor < 0))
    throw new RowError('A price cannot be negative.');
  // Beside priced sizes, a zero marks one that is not sold.
  const sold = offers.filter(({ priceMinor }) => priceMinor > 0);
  return sold.length > 0 ? sold : offers.slice(0, 1);
}
