import { z } from 'zod';
import { DIET_TAGS } from '../diet';
import { parseColumnUse } from '../menu-columns';
import { endpoints } from './endpoint';
import { Allergens } from './fields';

export const MENU_FILE_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;
export type MenuFileFormat = keyof typeof MENU_FILE_TYPES;

const COLUMNS_MESSAGE =
  'Send the columns as JSON, such as {"Dish": "name:en", "Half": "size"}.';

const ColumnChoices = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue(COLUMNS_MESSAGE);
      return z.NEVER;
    }
  })
  .pipe(
    z.record(
      z.string(),
      z.string(COLUMNS_MESSAGE).transform((text, context) => {
        const use = parseColumnUse(text);
        if (!use) context.addIssue(`A column cannot be used as "${text}".`);
        return use ?? z.NEVER;
      }),
      COLUMNS_MESSAGE,
    ),
  );

/** The text parts sent with the file. Each overrules a guess. */
export const ImportSettings = z.object({
  /** A use for any of the columns, by the `key` that the report gives it. */
  columns: ColumnChoices.optional(),
  sheet: z.string().optional(),
  encoding: z.string().max(40).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
});
export type ImportSettings = z.infer<typeof ImportSettings>;

export const ImportProblem = z.object({
  /** As a spreadsheet numbers it. A problem with the whole file has the header's row. */
  row: z.number(),
  /** Set when several sheets were read. */
  sheet: z.string().optional(),
  message: z.string(),
  /** False when the row is imported all the same. */
  skipped: z.boolean(),
});
export type ImportProblem = z.infer<typeof ImportProblem>;

export const ImportColumn = z.object({
  /** Its header, or "#3" for a third column whose header is blank or repeated. */
  key: z.string(),
  header: z.string(),
  samples: z.array(z.string()),
  use: z.string(),
});
export type ImportColumn = z.infer<typeof ImportColumn>;

export const ImportedDish = z.object({
  status: z.enum(['new', 'changed', 'same']),
  category: z.string(),
  name: z.string(),
  translations: z.array(z.string()),
  description: z.string(),
  priceMinor: z.number(),
  available: z.boolean(),
  dietTags: z.array(z.enum(DIET_TAGS)),
  allergens: Allergens.nullable(),
  optionGroups: z.array(
    z.object({
      name: z.string(),
      /** Exactly one is chosen, as of sizes. */
      pickOne: z.boolean(),
      choices: z.array(
        z.object({ name: z.string(), priceDeltaMinor: z.number() }),
      ),
    }),
  ),
  changes: z.array(z.string()),
});
export type ImportedDish = z.infer<typeof ImportedDish>;

export const ImportReport = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  problems: z.array(ImportProblem),
  /** What changes besides dishes: languages, categories and time slots. */
  otherChanges: z.array(z.string()),
  columns: z.array(ImportColumn),
  /** The languages that a column can be set to, named in English. */
  languages: z.array(z.object({ code: z.string(), name: z.string() })),
  /** The sheets of a workbook that hold anything. */
  sheets: z.array(z.string()),
  /** How a text file was read, if that was a guess or the admin's choice. */
  encoding: z.string().nullable(),
  /** Whether some price, such as 1.250, depends on the decimal mark. */
  decimalMarkMatters: z.boolean(),
  /** The dishes as they will be. Empty unless it is a dry run. */
  dishes: z.array(ImportedDish),
});
export type ImportReport = z.infer<typeof ImportReport>;

export const menuFileEndpoints = endpoints({
  'POST /menu/import': {
    summary:
      'Import a CSV, TSV or XLSX menu, with optional `columns`, `sheet`, `encoding` and `decimalMark` parts',
    allow: ['admin'],
    upload: true,
    query: z.object({ dryRun: z.stringbool().optional() }),
    reply: ImportReport,
  },
  'GET /menu/export': {
    summary: 'The whole menu as a CSV or XLSX file that imports back',
    allow: ['admin'],
    query: z.object({ format: z.enum(['csv', 'xlsx']).default('csv') }),
    file: 'application/octet-stream',
  },
});
