import { invalid, tooLarge } from '../../http/api-error';
import { isFilled, type Sheet } from './cell';
import { encodingOf, readTextFile } from './text-file';
import { isWorkbook, readWorkbook } from './workbook';

const MOST_ROWS = 60_000;
const MOST_COLUMNS = 300;

/** The sheets that hold anything, and the encoding of a text file unless it is plainly Unicode. */
export async function readSheets(
  bytes: Buffer,
  chosenEncoding?: string,
): Promise<{ sheets: Sheet[]; encoding: string | null }> {
  const encoding = isWorkbook(bytes)
    ? null
    : chosenEncoding || encodingOf(bytes);
  const all = encoding
    ? [{ name: '', rows: readTextFile(bytes, encoding, MOST_ROWS + 1) }]
    : await readWorkbook(bytes);
  const rows = all.flatMap((sheet) => sheet.rows);
  if (rows.length > MOST_ROWS)
    throw tooLarge(
      `The file has more than ${MOST_ROWS.toLocaleString('en')} rows.`,
    );
  if (rows.some((row) => row.findLastIndex(isFilled) >= MOST_COLUMNS))
    throw tooLarge(`The file has more than ${MOST_COLUMNS} columns.`);
  const sheets = all.filter((sheet) =>
    sheet.rows.some((row) => row.some(isFilled)),
  );
  if (sheets.length === 0) throw invalid('file', 'The file is empty.');
  const isSure = !chosenEncoding && /^(utf|ascii)/i.test(encoding ?? '');
  return { sheets, encoding: isSure ? null : encoding };
}
