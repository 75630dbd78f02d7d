import { readFileSync } from 'node:fs';
import { ImportSettings, type ImportReport } from '@tableside/core/api';
import { currencyDigits } from '@tableside/core/currency';
import { unzipSync, zipSync } from 'fflate';
import writeXlsx from 'write-excel-file/node';
import type { ApiClient } from '../testing/api-client';
import { planImport } from './plan/plan-import';
import type { StoredMenu } from './stored-menu';

type File = string | Uint8Array;

export const fixture = (name: string): string =>
  readFileSync(new URL(`./fixtures/${name}`, import.meta.url), 'utf8');

export const workbook = (
  sheets: Record<string, (string | number | Date | null)[][]>,
): Promise<Buffer> =>
  writeXlsx(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy',
    })),
  ).toBuffer();

/** A valid workbook around a sheet that no spreadsheet would write. */
export async function forgedWorkbook(sheet: File): Promise<Buffer> {
  const parts = unzipSync(await workbook({ Menu: [['name', 'price']] }));
  return Buffer.from(
    zipSync(
      { ...parts, 'xl/worksheets/sheet1.xml': Buffer.from(sheet) },
      { level: 1 },
    ),
  );
}

export const sheetXml = (rows: string): string =>
  `<worksheet><sheetData>${rows}</sheetData></worksheet>`;

export const FAR_CELL_ROW =
  '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

export function sendFile(
  client: ApiClient,
  file: File,
  {
    dryRun = false,
    fields = {},
  }: { dryRun?: boolean; fields?: Record<string, string> } = {},
) {
  const body = new FormData();
  body.set('file', new Blob([Buffer.from(file)]), 'menu');
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  return client.attempt('POST /menu/import', {
    body,
    query: { dryRun: String(dryRun) },
  });
}

export function emptyMenu(currency = 'EUR', defaultLang = 'en'): StoredMenu {
  const restaurantId = 'restaurant';
  return {
    restaurant: {
      id: restaurantId,
      name: 'Olive Yard',
      currency,
      currencyDigits: currencyDigits(currency) ?? 2,
      defaultLang,
      taxPct: 0,
      pricesIncludeTax: false,
      timeZone: 'UTC',
      orderingPaused: false,
      pauseMessage: '',
      createdAt: '2027-01-01T00:00:00Z',
    },
    languages: [
      {
        restaurantId,
        code: defaultLang,
        name: defaultLang,
        enabled: true,
        uiTexts: {},
      },
    ],
    categories: [],
    timeSlots: [],
    dishes: new Map(),
    stock: new Map(),
  };
}

/** How a file reads for a new restaurant, without the cost of a server and a worker process. */
export async function previewOf(
  file: File,
  {
    currency,
    lang,
    ...settings
  }: Partial<Record<'currency' | 'lang' | keyof ImportSettings, string>> = {},
): Promise<ImportReport> {
  const job = {
    bytes: Buffer.from(file),
    settings: ImportSettings.parse(settings),
    menu: emptyMenu(currency, lang),
    dryRun: true,
  };
  return (await planImport(job)).report;
}

/** Each dish as "Mains/Pizza 900 [Size: Small +0, Large +300]". */
export const outline = ({ dishes }: ImportReport): string[] =>
  dishes.map(({ category, name, priceMinor, optionGroups }) =>
    [
      `${category}/${name} ${priceMinor}`,
      ...optionGroups.map(
        (group) =>
          `[${group.name}: ${group.choices.map((choice) => `${choice.name} +${choice.priceDeltaMinor}`).join(', ')}]`,
      ),
    ].join(' '),
  );

export const problemLines = ({ problems }: ImportReport): string =>
  problems
    .map(
      ({ row, skipped, message }) =>
        `${row} ${skipped ? 'skipped' : 'noted'}: ${message}`,
    )
    .join('\n');
