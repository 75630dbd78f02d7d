import type { Texts } from '@tableside/core/translation';
import { firstName } from '../drafts';
import { listed, quoted, type Problems } from '../problems';
import { isFilled } from './cell';
import { readHeader } from './header';
import type { Row } from './row';

/** A table's rows that hold anything. */
interface Layout {
  above: Row[];
  header: Row;
  rows: Row[];
  /** Those of `rows` that are a header again. */
  laterHeaders: ReadonlySet<Row>;
  /** False where a column gives the categories, or where no dish has a price either. */
  namesCanHead: boolean;
}

interface Title {
  row: Row;
  names: Texts;
}

/** The words of a row that holds nothing but a title, in one cell or in one per language. */
function titleIn(row: Row): Texts | undefined {
  const filled = row.cells.filter(isFilled);
  const names = row.texts(row.has('category') ? 'category' : 'name');
  if (Object.keys(names).length === filled.length) return names;
  const text = String(filled[0]);
  const leads =
    row.cells.findIndex(isFilled) < (row.columns('name')[0]?.index ?? 0);
  return filled.length === 1 &&
    leads &&
    !row.has('handle') &&
    /\p{L}/u.test(text)
    ? { [row.lang]: text }
    : undefined;
}

/** A header such as "Curries | Half | Full" is its section's title too. */
export function titleInHeader(header: Row): Texts | undefined {
  const title = header.text('name');
  return title && readHeader(title)?.field !== 'name'
    ? { [header.lang]: title }
    : undefined;
}

const adjoins = (upper: Row, lower: Row): boolean =>
  upper.place.row + 1 === lower.place.row;

/** The titles nearest above a place in `rows` with no blank row among them, and the row above those. */
function titlesAbove(rows: Row[], place: number, titleOf: typeof titleIn) {
  const titles: Title[] = [];
  for (let at = place - 1; ; at--) {
    const row = rows[at];
    const names = row && titleOf(row);
    if (!names || (titles[0] && !adjoins(row, titles[0].row)))
      return { titles, before: row };
    titles.unshift({ row, names });
  }
}

/**
 * The rows that name a section, in order. Where a blank row sets several titles apart, the first is
 * the heading and the rest are remarks on it; otherwise the upper ones belong to what is above.
 */
export function findHeadings(
  { above, header, rows, laterHeaders, namesCanHead }: Layout,
  problems: Problems,
): Map<Row, Texts> {
  const titleOf = (row: Row) =>
    namesCanHead || !row.has('name') ? titleIn(row) : undefined;
  const headings = new Map<Row, Texts>();
  /** How far above its header a later section's heading is. */
  let height = 0;

  function choose(titles: Title[], heading: Title | undefined) {
    if (heading && titles.length > 1)
      problems.note(
        heading.row.place,
        `Several titles stand above one section: ${listed(titles.map(({ names }) => firstName(names)))}. ${quoted(firstName(heading.names))} is read as its category. If that is wrong, keep only the right one.`,
      );
    return heading;
  }

  rows.forEach((row, place) => {
    if (titleOf(row)) return;
    const { titles, before } = titlesAbove(rows, place, titleOf);
    const [first] = titles;
    if (!first) return;
    const isApart =
      !before || laterHeaders.has(before) || !adjoins(before, first.row);
    // A name alone could as well be a dish that lacks its price.
    const opens =
      isApart ||
      headings.size > 0 ||
      laterHeaders.has(row) ||
      !first.row.has('name');
    const heading = opens && choose(titles, titles.at(isApart ? 0 : -1));
    if (!heading) return;
    headings.set(heading.row, heading.names);
    if (laterHeaders.has(row)) height ||= isApart ? titles.length : 1;
  });

  // Where the header repeats, the first section's title is above it or in it, like the others'.
  const { titles, before } = titlesAbove(above, above.length, titleOf);
  const opening =
    height > 0
      ? choose(titles, (before ? undefined : titles.at(-height)) ?? titles[0])
          ?.names
      : namesCanHead &&
        [...laterHeaders].some(titleInHeader) &&
        titleInHeader(header);
  return opening ? new Map([[header, opening], ...headings]) : headings;
}
