export type AmountProblem =
  | 'empty'
  | 'notANumber'
  | 'severalNumbers'
  | 'ambiguousSeparator'
  | 'tooPrecise'
  | 'tooLarge';

export type DecimalMark = '.' | ',';

export type TypedAmount =
  | { ok: true; minor: number }
  | { ok: false; problem: AmountProblem; message: string };

const MESSAGES: Record<AmountProblem, string> = {
  empty: 'Enter an amount.',
  notANumber: 'This is not an amount.',
  severalNumbers: 'This holds more than one number, so it is ambiguous.',
  ambiguousSeparator:
    'This is ambiguous: the separator could mark thousands or decimals. Leave out thousands separators.',
  tooPrecise: 'This has too many decimal places.',
  tooLarge: 'This amount is too large.',
};

const refuse = (problem: AmountProblem): TypedAmount => ({
  ok: false,
  problem,
  message: MESSAGES[problem],
});

/** The zeros of the Arabic, Persian, Devanagari, Bengali and Thai figures all end in 0 or 6. */
const OTHER_FIGURES =
  /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]|([\u0966-\u096f\u09e6-\u09ef])/g;

function withAsciiFigures(text: string): string {
  return text
    .normalize('NFKC')
    .replace(OTHER_FIGURES, (figure, indic?: string) =>
      String((figure.charCodeAt(0) % 16) - (indic ? 6 : 0)),
    )
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[\u200b-\u200f\u061c]/g, '')
    .trim()
    .replace(/^(\d+) ?€ ?(\d\d)$/, '$1,$2');
}

/** A leading separator counts only when it is not the full stop of "Rs.50". */
const NUMBER = /(?:(?<!\p{L})[.,])?\d+(?:[.,' ]\d+)*/gu;
/** 1,250,000 and the Indian 12,50,000, with one kind of separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
/** "25k", "50p" and "10%" would change meaning if their suffix were dropped like a currency sign. */
const SCALED =
  /\d ?(?:k|m|rb|ribu|mil|mila|тыс|万|萬|千|만|천|角|%|¢|p|c|ct|cents?)(?!\p{L}|\.\p{L})/iu;

/** The mark that a text shows to be its decimal one, as "8,90" and "1.250.000" both do a comma. */
export function decimalMarkIn(typed: string): DecimalMark | undefined {
  const [number = ''] = withAsciiFigures(typed).match(NUMBER) ?? [];
  if (/,\d\d?$|\.\d{3}[.,]/.test(number)) return ',';
  return /\.\d\d?$|,\d{3}[.,]/.test(number) ? '.' : undefined;
}

/**
 * Reads an amount as people type it ("12,50", "$1,250.00", "55 Kč") into whole units of
 * 10^-digits, without passing through a float. `decimalMark` matters only to the likes of "1.250".
 */
export function parseAmount(
  typed: string,
  digits: number,
  decimalMark?: DecimalMark,
): TypedAmount {
  const text = withAsciiFigures(typed);
  if (text === '') return refuse('empty');
  const [match, another] = text.matchAll(NUMBER);
  if (!match || SCALED.test(text)) return refuse('notANumber');
  if (another) return refuse('severalNumbers');

  const number = match[0];
  let whole = number;
  let fraction = '';
  if (GROUPED.test(number)) {
    const loneMark = /^\d+([.,])\d{3}$/.exec(number)?.[1];
    // With three decimals a point is the decimal mark, as we write it ourselves.
    const mark =
      decimalMark ?? (digits >= 3 && loneMark === '.' ? '.' : undefined);
    if (loneMark && !mark && digits > 0) return refuse('ambiguousSeparator');
    if (mark && loneMark === mark)
      [whole = '', fraction = ''] = number.split(mark);
  } else {
    const parts = /^(.*)([.,])(\d+)$/.exec(number);
    if (parts) [, whole = '', , fraction = ''] = parts;
    const mixesMarks = parts?.[2] !== undefined && whole.includes(parts[2]);
    if (mixesMarks || !(/^\d*$/.test(whole) || GROUPED.test(whole)))
      return refuse('severalNumbers');
  }

  if (/[1-9]/.test(fraction.slice(digits))) return refuse('tooPrecise');
  const minor = Number(
    whole.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'),
  );
  if (!Number.isSafeInteger(minor)) return refuse('tooLarge');
  const negative = text.slice(0, match.index).includes('-');
  return { ok: true, minor: negative && minor > 0 ? -minor : minor };
}
