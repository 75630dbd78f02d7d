import type { MenuFileFormat } from '@tableside/core/api';
import { plainAmount } from '@tableside/core/money';
import Papa from 'papaparse';
import writeXlsx, { type Cell } from 'write-excel-file/node';
import { guarded } from '../formula-guard';
import type { StoredMenu } from '../stored-menu';
import { menuRows, type ExportCell } from './menu-rows';

export interface ExportJob {
  format: MenuFileFormat;
  menu: StoredMenu;
}

/** Without it, Excel reads UTF-8 as the computer's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const TEXT_FORMAT = '@';

function csvCell(cell: ExportCell, digits: number): string {
  if (typeof cell === 'string') return guarded(cell);
  return cell && typeof cell === 'object'
    ? plainAmount(cell.minor, digits)
    : String(cell ?? '');
}

function xlsxCell(cell: ExportCell, digits: number): Cell {
  if (typeof cell === 'string') {
    // The format reads "_x0041_" as a character code, and the library does not escape it.
    const value = cell.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');
    // Formatted as text, "=…" is no formula even after someone edits the cell.
    return guarded(cell) === cell
      ? value || null
      : { value, type: String, format: TEXT_FORMAT };
  }
  if (!cell || typeof cell === 'number') return cell;
  return {
    value: Number(plainAmount(cell.minor, digits)),
    type: Number,
    format: plainAmount(0, digits),
  };
}

export async function writeMenu({ format, menu }: ExportJob): Promise<Buffer> {
  const { headers, rows } = menuRows(menu);
  const digits = menu.restaurant.currencyDigits;
  if (format === 'csv')
    return Buffer.from(
      BYTE_ORDER_MARK +
        Papa.unparse([
          headers,
          ...rows.map((row) => row.map((cell) => csvCell(cell, digits))),
        ]),
    );
  return writeXlsx(
    [
      headers.map((value): Cell => ({ value, fontWeight: 'bold' })),
      ...rows.map((row) => row.map((cell) => xlsxCell(cell, digits))),
    ],
    {
      sheet: 'Menu',
      stickyRowsCount: 1,
      columns: headers.map((header) => ({
        width: /^(name|description|ingredients)_/.test(header) ? 32 : 15,
      })),
    },
  ).toBuffer();
}
