import type { ImportReport, ImportSettings } from '@tableside/core/api';
import { columnUseText } from '@tableside/core/menu-columns';
import type { MenuDraft } from '../drafts';
import { listed, shortened, type Place, type Problems } from '../problems';
import type { StoredMenu } from '../stored-menu';
import { assignColumns, type Column } from './columns';
import { readDishRows } from './dish-rows';
import { readExportedRows } from './exported-rows';
import { columnNotes, noteOddPrices } from './file-notes';
import { Prices } from './prices';
import { byField, Row } from './row';
import { readSections } from './sections';
import { readSheets } from './sheets';
import { pickTables, placeOf } from './tables';

export interface Reading {
  draft: MenuDraft;
  /** Where to report what concerns the whole file. */
  header: Place;
  /** How the file was read, for the admin to check. */
  method: Pick<
    ImportReport,
    'columns' | 'sheets' | 'encoding' | 'decimalMarkMatters'
  >;
}

const describe = (column: Column) => ({
  key: column.key,
  header: column.header,
  samples: [...new Set(column.values)].slice(0, 3).map(shortened),
  use: columnUseText(column),
});

export async function readMenu(
  bytes: Buffer,
  settings: ImportSettings,
  menu: StoredMenu,
  problems: Problems,
): Promise<Reading> {
  const { restaurant } = menu;
  const { sheets, encoding } = await readSheets(bytes, settings.encoding);
  const tables = pickTables(sheets, settings.sheet);
  const header = { ...tables[0].place, row: Math.max(tables[0].place.row, 1) };
  const all = assignColumns(
    tables[0].header,
    tables.flatMap(({ rows }) => rows),
    menu,
    settings.columns,
  );
  const columns = byField(all);
  const prices = new Prices(all, restaurant, problems, settings.decimalMark);

  const sheetNames = encoding ? [] : sheets.map(({ name }) => name);
  const unread = sheetNames.filter(
    (name) => !tables.some((table) => table.name === name),
  );
  if (unread.length > 0 && !settings.sheet)
    problems.note(
      header,
      `Sheets with other columns are not read: ${listed(unread)}. Choose one to import it by itself.`,
    );
  if (encoding && !settings.encoding && !/^(UTF|ASCII)/.test(encoding))
    problems.note(
      header,
      `The file does not state its encoding and is read as ${encoding}. If letters look wrong, choose another.`,
    );
  for (const note of columnNotes(all, restaurant.defaultLang))
    problems.note(header, note);

  let draft: MenuDraft = {
    dishes: [],
    categories: [],
    slots: [],
    languages: [],
  };
  if (columns('rowType').length > 0) {
    const rows = tables.flatMap((table) =>
      table.rows.map(
        (cells, index) => new Row(placeOf(table, index), cells, columns),
      ),
    );
    draft = readExportedRows(rows, prices, restaurant.defaultLang, problems);
  } else if (columns('name').length > 0) {
    const sections = tables.flatMap((table) =>
      readSections(table, columns, problems),
    );
    draft.dishes = readDishRows(sections, prices, restaurant, problems);
    noteOddPrices(draft.dishes, problems);
  } else
    problems.skip(
      header,
      'No column holds the names of dishes. Choose which one does.',
    );

  return {
    draft,
    header,
    method: {
      columns: all
        .filter((column) => column.header || column.values.length > 0)
        .map(describe),
      sheets: sheetNames,
      encoding,
      decimalMarkMatters: prices.markMattered,
    },
  };
}
