export type AmountProblem =
  | 'empty'
  | 'notANumber'
  | 'severalNumbers'
  | 'ambiguousSeparator'
  | 'tooPrecise'
  | 'tooLarge';

export type TypedAmount =
  | { ok: true; minor: number }
  | { ok: false; problem: AmountProblem; message: string };

const MESSAGES: Record<AmountProblem, string> = {
  empty: 'Enter an amount.',
  notANumber: 'This is not an amount.',
  severalNumbers: 'This holds more than one number, so it is ambiguous.',
  ambiguousSeparator:
    'This is ambiguous: the separator could mark thousands or decimals.',
  tooPrecise: 'This has too many decimal places.',
  tooLarge: 'This amount is too large.',
};

const refuse = (problem: AmountProblem): TypedAmount => ({
  ok: false,
  problem,
  message: MESSAGES[problem],
});

function withAsciiFigures(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (figure) =>
      String(figure.charCodeAt(0) % 16),
    )
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim();
}

/** A leading separator counts only when it is not the full stop of "Rs.50". */
const NUMBER = /(?:(?<!\p{L})[.,])?\d+(?:[.,' ]\d+)*/gu;
/** 1,250,000 and the Indian 12,50,000, with one kind of separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
/** "25k" and "10%" would change meaning if their suffix were dropped like a currency sign. */
const SCALED = /\d ?(?:k|m|rb|mil|万|千|%)(?![\p{L}.])/iu;

/**
 * Reads an amount as people type it ("12,50", "$1,250.00", "55 Kč") into whole units of
 * 10^-digits, without passing through a float.
 */
export function parseAmount(typed: string, digits: number): TypedAmount {
  const text = withAsciiFigures(typed);
  if (text === '') return refuse('empty');
  const [match, another] = text.matchAll(NUMBER);
  if (!match || SCALED.test(text)) return refuse('notANumber');
  if (another) return refuse('severalNumbers');

  const number = match[0];
  let whole = number;
  let fraction = '';
  if (GROUPED.test(number)) {
    if (digits >= 3 && /^\d+[.,]\d{3}$/.test(number)) {
      // With three decimals a point is the decimal mark, as we write it ourselves; a comma could be either.
      if (number.includes(',')) return refuse('ambiguousSeparator');
      [whole = '', fraction = ''] = number.split('.');
    }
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
