import { z } from 'zod';
import { ALLERGENS } from '../diet';
import { LIMITS } from '../limits';
import { fromThousandths, toThousandths } from '../thousandths';
import { canonicalLang } from '../translation';

export const Id = z.string().regex(/^[\w-]{1,64}$/, 'This is not an id.');

/** An ISO 8601 instant in a reply. */
export const Instant = z.string().meta({ format: 'date-time' });

/** PostgreSQL cannot store NUL, and neither database keeps half a surrogate pair. */
const isStorable = (text: string): boolean =>
  !text.includes('\0') && !/\p{Surrogate}/u.test(text);

export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine(isStorable, 'This holds a character that cannot be stored.');

export const requiredText = (max: number = LIMITS.nameLength) =>
  text(max).min(1, 'This is required.');

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address.'));

export const LangCode = z
  .string()
  .max(35)
  .refine(
    (code) => canonicalLang(code) !== undefined,
    'Use a language code such as "es" or "pt-BR".',
  )
  .overwrite((code) => canonicalLang(code) ?? code);

/** A value per language code. Codes get their standard spelling and blank values are dropped. */
export const perLanguage = <
  T extends z.ZodType<string | string[], string | string[]>,
>(
  value: T,
) =>
  z
    .record(LangCode, value)
    .refine(
      (map) => Object.keys(map).length <= LIMITS.languages,
      `Use at most ${LIMITS.languages} languages.`,
    )
    .overwrite((map) =>
      Object.fromEntries(
        Object.entries(map).filter(([, entry]) => entry.length > 0),
      ),
    );

export const NamesInput = perLanguage(text(LIMITS.nameLength));

export const Texts = z.record(z.string(), z.string());

export const PriceMinor = z
  .int()
  .min(0, 'A price cannot be negative.')
  .max(LIMITS.priceMinor, 'This price is too large.');

export const threeDecimals = (max: number) =>
  z
    .number()
    .min(0, 'This cannot be negative.')
    .max(max, `Use at most ${max}.`)
    .refine(
      (value) => fromThousandths(toThousandths(value)) === value,
      'Use at most three decimals.',
    );

export const Quantity = threeDecimals(1_000_000_000);

/** Leaves room in a 32-bit column for the records added after it. */
export const SortKey = z.int().min(-1e9).max(1e9);

export const Allergens = z.array(z.enum(ALLERGENS));

export const distinct = <T>(list: T[]): T[] => [...new Set(list)];

export const ApiErrorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** What is wrong with each input, by its path ("names.en"). */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiErrorBody = z.infer<typeof ApiErrorBody>;
