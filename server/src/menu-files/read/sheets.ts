import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { unguarded } from '../formula-guard';
import { invalid, tooLarge } from '../../http/api-error';
import { isFilled, type Cell, type Sheet } from './cell';
import {
  findHeader,
  looksLikeDish,
  ROWS_SEARCHED_FOR_HEADER,
} from './find-header';
import { isWorkbook, readWorkbook } from './workbook';

const MOST_ROWS = 60_000;
const MOST_COLUMNS = 300;
const LINE_FEED = 0x0a;
/** The comma comes last, since it also splits "7,50". */
const SEPARATORS = ['\t', ';', '|', ','];

function assertFewRows(count: number): void {
  if (count > MOST_ROWS)
    throw tooLarge(
      `The file has more than ${MOST_ROWS.toLocaleString('en')} rows.`,
    );
}

/** The separator that brings out a menu's header, or else its dishes. Counting separators is misled by titles and by "7,50". */
function separatorOf(text: string): string | undefined {
  const readings = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: ROWS_SEARCHED_FOR_HEADER,
    });
    const dishes = data.filter(looksLikeDish).length;
    return { delimiter, known: findHeader(data).known, dishes };
  });
  return readings.sort((a, b) => b.known - a.known || b.dishes - a.dishes)[0]
    ?.delimiter;
}

function readText(bytes: Buffer, encoding: string): Cell[][] {
  if (!iconv.encodingExists(encoding))
    throw invalid(
      'encoding',
      `Text in ${String(encoding)} cannot be read. Save the file as “CSV UTF-8” or .xlsx.`,
    );
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.includes('\0') || text.startsWith('%PDF'))
    throw invalid(
      'file',
      'This is not a CSV, TSV or XLSX file. Save it from your spreadsheet as .xlsx or “CSV UTF-8”.',
    );
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    preview: MOST_ROWS + 1,
  });
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken)
    throw invalid(
      'file',
      `Row ${(broken.row ?? 0) + 1} has a quotation mark that is misplaced or never closed, so the rows after it cannot be told apart.`,
    );
  return data.map((row) => row.map((cell) => unguarded(cell.trim())));
}

/** The sheets that hold anything, and the encoding of a text file. */
export async function readSheets(
  bytes: Buffer,
  chosenEncoding?: string,
): Promise<{ sheets: Sheet[]; encoding: string | null }> {
  const isText = !isWorkbook(bytes);
  // Counted first, since working out the encoding of a long file takes seconds.
  if (isText)
    assertFewRows(
      bytes.reduce((lines, byte) => lines + Number(byte === LINE_FEED), 0),
    );
  const encoding = isText ? chosenEncoding || (detect(bytes) ?? 'UTF-8') : null;
  const all = encoding
    ? [{ name: '', rows: readText(bytes, encoding) }]
    : await readWorkbook(bytes);
  const rows = all.flatMap((sheet) => sheet.rows);
  assertFewRows(rows.length);
  if (rows.some((row) => row.findLastIndex(isFilled) >= MOST_COLUMNS))
    throw tooLarge(`The file has more than ${MOST_COLUMNS} columns.`);
  const sheets = all.filter((sheet) =>
    sheet.rows.some((row) => row.some(isFilled)),
  );
  if (sheets.length === 0) throw invalid('file', 'The file is empty.');
  return { sheets, encoding };
}
