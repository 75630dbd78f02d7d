import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import { ApiError, tooLarge } from '../../http/api-error';
import { unreadableFile } from '../problems';
import type { Cell, Sheet } from './cell';

const MOST_UNPACKED_MB = 60;
const BYTES_PER_STEP = 4096;
/** A filled cell past column ZZ or row 99,999. The library would make every empty cell up to it. */
const FAR_CELL = /<c r="(?:[A-Z]{3}\d+|[A-Z]+\d{6,})"[^<>/]*>/;
/** What a spreadsheet shows of a number; beyond it lies the noise of 8.9000000000000004. */
const SHOWN_FIGURES = 15;

export const isWorkbook = (bytes: Buffer): boolean =>
  bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

function sizeCounter(): (bytes: number) => void {
  let total = 0;
  return (bytes) => {
    total += bytes;
    if (total > MOST_UNPACKED_MB * 1024 * 1024)
      throw tooLarge(
        `The workbook unpacks to more than ${MOST_UNPACKED_MB} MB. Copy the menu into a new workbook, or save it as CSV.`,
      );
  };
}

/** Checks the sizes that the archive declares, then the real ones, since it may lie. */
function assertModestSize(bytes: Buffer): void {
  const declared = sizeCounter();
  unzipSync(bytes, {
    filter({ originalSize }) {
      declared(originalSize);
      return false;
    },
  });

  const unpacked = sizeCounter();
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked(chunk.length);
      if (FAR_CELL.test(Buffer.from(chunk).toString('latin1')))
        throw tooLarge(
          'The workbook has a value far below or beside its table. Copy the menu into a new workbook.',
        );
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += BYTES_PER_STEP)
    archive.push(bytes.subarray(at, at + BYTES_PER_STEP));
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number')
    return Number(value.toPrecision(SHOWN_FIGURES));
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'string' || typeof value === 'boolean'
    ? String(value)
    : '';
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertModestSize(bytes);
    const sheets = await readXlsx(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(toCell)),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : unreadableFile();
  }
}
