import {
  distinct,
  type ImportReport,
  type ImportSettings,
  type Restaurant,
} from '@tableside/core/api';
import { columnUseText } from '@tableside/core/menu-columns';
import type { MenuDraft } from '../drafts';
import { invalid } from '../../http/api-error';
import {
  listed,
  quoted,
  shortened,
  type Place,
  type Problems,
} from '../problems';
import type { StoredMenu } from '../stored-menu';
import { assignColumns, columnsOf, isExport, type Column } from './columns';
import { readDishRows } from './dish-rows';
import { readExportedRows } from './exported-rows';
import { columnNotes, noteOddPrices } from './file-notes';
import { languageChoices } from './header-language';
import { Prices } from './prices';
import { rowsOf } from './row';
import { readSections } from './sections';
import { readSheets } from './sheets';
import { pickTables, type Table } from './tables';

export interface Reading {
  draft: MenuDraft;
  /** Where to report what concerns the whole file. */
  header: Place;
  /** How the file was read, for the admin to check. */
  method: Pick<
    ImportReport,
    'columns' | 'languages' | 'sheets' | 'encoding' | 'decimalMarkMatters'
  >;
}

const describe = (column: Column) => ({
  key: column.key,
  header: column.header,
  samples: [...new Set(column.values)].slice(0, 3).map(shortened),
  use: columnUseText(column),
});

interface Assigned {
  table: Table;
  columns: Column[];
}

const headerPlace = ({ place }: Table): Place => ({
  ...place,
  row: Math.max(place.row, 1),
});

/** The columns of all sheets, each key once. */
function listColumns(
  assigned: Assigned[],
  { columns: choices = {} }: ImportSettings,
): Column[] {
  const all = assigned
    .flatMap(({ columns }) => columns)
    .filter((column) => column.header || column.values.length > 0);
  const keys = distinct(all.map(({ key }) => key));
  const unknown = Object.keys(choices).find((key) => !keys.includes(key));
  if (unknown !== undefined)
    throw invalid(
      'columns',
      `The file has no column ${quoted(unknown)}. It has ${listed(keys, 20)}.`,
    );
  return keys.flatMap((key) => all.find((column) => column.key === key) ?? []);
}

function readDraft(
  assigned: Assigned[],
  prices: Prices,
  restaurant: Restaurant,
  problems: Problems,
): MenuDraft {
  if (assigned.every(({ columns }) => isExport(columns))) {
    const rows = assigned.flatMap(({ table, columns }) =>
      rowsOf(table.rows, table.place, columns),
    );
    return readExportedRows(rows, prices, restaurant.defaultLang, problems);
  }
  const sections = assigned.flatMap(({ table, columns }) => {
    if (isExport(columns))
      problems.skip(
        headerPlace(table),
        'An exported sheet is imported by itself. Choose it.',
      );
    else if (columnsOf(columns, 'name').length > 0)
      return readSections(table, columns, problems);
    else
      problems.skip(
        headerPlace(table),
        'No column holds the names of dishes. Choose which one does.',
      );
    return [];
  });
  const dishes = readDishRows(sections, prices, restaurant, problems);
  noteOddPrices(dishes, problems);
  return { dishes, categories: [], slots: [], languages: [] };
}

export async function readMenu(
  bytes: Buffer,
  settings: ImportSettings,
  menu: StoredMenu,
  problems: Problems,
): Promise<Reading> {
  const { restaurant } = menu;
  const { sheets, encoding } = await readSheets(bytes, settings.encoding);
  const tables = pickTables(sheets, settings.sheet);
  const header = tables.map(headerPlace)[0] ?? { row: 1 };
  const assigned = tables.map((table) => ({
    table,
    columns: assignColumns(table.header, table.rows, menu, settings.columns),
  }));
  const columns = listColumns(assigned, settings);

  const sheetNames = sheets.map(({ name }) => name).filter(Boolean);
  const read = tables.map(({ name }) => name);
  if (sheetNames.length > 1 && !settings.sheet)
    problems.note(
      header,
      `Of the workbook’s ${sheetNames.length} sheets, these are read: ${listed(read, 30)}.`,
    );
  if (encoding && !settings.encoding)
    problems.note(
      header,
      `The file does not state its encoding and is read as ${encoding}. If letters look wrong, choose another.`,
    );
  for (const { table, columns: own } of assigned)
    for (const note of columnNotes(own, restaurant.defaultLang))
      problems.note(headerPlace(table), note);

  const prices = new Prices(
    assigned.flatMap((each) => each.columns),
    restaurant,
    problems,
    settings.decimalMark,
  );
  const draft = readDraft(assigned, prices, restaurant, problems);
  return {
    draft,
    header,
    method: {
      columns: columns.map(describe),
      languages: languageChoices([
        ...menu.languages.map(({ code }) => code),
        ...columns.flatMap(({ lang }) => lang ?? []),
      ]),
      sheets: sheetNames,
      encoding,
      decimalMarkMatters: prices.markMattered,
    },
  };
}
