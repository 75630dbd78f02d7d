import { LIMITS } from '@tableside/core/limits';
import { TEXT_ENCODINGS } from '@tableside/core/text-encodings';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { invalid } from '../../http/api-error';
import { unguarded } from '../formula-guard';
import { quoted, unreadableFile } from '../problems';
import type { Cell } from './cell';
import {
  findHeader,
  looksLikeDish,
  ROWS_SEARCHED_FOR_HEADER,
} from './find-header';

/** The comma comes last, since it also splits "7,50". */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 50_000;

export function encodingOf(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['ascii', ...Object.keys(TEXT_ENCODINGS)],
    maxBytes: LIMITS.menuFileBytes,
  });
  if (!encoding) throw unreadableFile();
  return encoding;
}

/** The separator that brings out a menu's header, or else its dishes. Counting separators is misled by titles and by "7,50". */
function separatorOf(text: string): string | undefined {
  const readings = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: ROWS_SEARCHED_FOR_HEADER,
    });
    return {
      delimiter,
      known: findHeader(data).known,
      dishes: data.filter(looksLikeDish).length,
      split: data.filter((row) => row.length > 1).length,
    };
  });
  const [best] = readings.sort(
    (a, b) => b.known - a.known || b.dishes - a.dishes || b.split - a.split,
  );
  return best?.delimiter;
}

export function readTextFile(
  bytes: Buffer,
  encoding: string,
  mostRows: number,
): Cell[][] {
  if (!iconv.encodingExists(encoding))
    throw invalid('encoding', `There is no encoding ${quoted(encoding)}.`);
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    preview: mostRows,
  });
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken)
    throw invalid(
      'file',
      `Row ${(broken.row ?? 0) + 1} has a quotation mark that is misplaced or never closed, so the rows after it cannot be told apart.`,
    );
  return data.map((row) => row.map((cell) => unguarded(cell.trim())));
}
