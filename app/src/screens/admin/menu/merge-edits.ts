type Fields = Record<string, unknown>;
type Entry = Fields & { id: string };
export type Side = 'mine' | 'theirs';

/** A value that both sides changed, each in its own way. */
export interface Clash {
  /** Field names, and ids for the entries of a list. */
  path: string[];
  mine: unknown;
  theirs: unknown;
}

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isEntries = (value: unknown): value is Entry[] =>
  Array.isArray(value) &&
  value.every((entry) => isFields(entry) && 'id' in entry);

const keysOf = (...records: Fields[]) => [
  ...new Set(records.flatMap(Object.keys)),
];

/** Whether two values read the same. Ids are left out: the server gives new entries its own. */
export function same(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((entry, at) => same(entry, b[at]));
  if (isFields(a) && isFields(b))
    return keysOf(a, b).every((key) => key === 'id' || same(a[key], b[key]));
  return Object.is(a, b);
}

/** Joins two people's edits of `base`. Where they clash, `winner` has its way. */
export function mergeEdits<T>(
  versions: Record<'base' | Side, T>,
  winner: Side,
): { merged: T; clashes: Clash[] } {
  const clashes: Clash[] = [];

  function mergeEntries(
    base: Entry[],
    mine: Entry[],
    theirs: Entry[],
    path: string[],
  ) {
    const find = (list: Entry[], id: string) =>
      list.find((entry) => entry.id === id);
    const idsOf = (list: Entry[]) => list.map(({ id }) => id);
    // After a save whose answer was lost, what I added is there already under another id.
    const added = theirs.filter(({ id }) => !find(base, id));
    const stillMine = mine.filter(
      (entry) =>
        find(base, entry.id) || !added.some((other) => same(entry, other)),
    );
    const iReordered = !same(
      idsOf(mine).filter((id) => find(base, id)),
      idsOf(base).filter((id) => find(mine, id)),
    );
    const myOrder = iReordered || same(idsOf(theirs), idsOf(base));
    const order = myOrder
      ? [...stillMine, ...theirs]
      : [...theirs, ...stillMine];
    return [...new Set(idsOf(order))]
      .map((id) =>
        merge(find(base, id), find(mine, id), find(theirs, id), [...path, id]),
      )
      .filter((entry) => entry !== undefined);
  }

  function merge(
    base: unknown,
    mine: unknown,
    theirs: unknown,
    path: string[],
  ): unknown {
    if (same(mine, base) || same(mine, theirs)) return theirs;
    if (isFields(base) && isFields(mine) && isFields(theirs))
      return Object.fromEntries(
        keysOf(mine, theirs).map((key) => [
          key,
          merge(base[key], mine[key], theirs[key], [...path, key]),
        ]),
      );
    if (isEntries(base) && isEntries(mine) && isEntries(theirs))
      return mergeEntries(base, mine, theirs, path);
    if (same(theirs, base)) return mine;
    clashes.push({ path, mine, theirs });
    return winner === 'mine' ? mine : theirs;
  }

  // Every part of the result is that same part of one of the versions.
  const merged = merge(versions.base, versions.mine, versions.theirs, []) as T;
  return { merged, clashes };
}
