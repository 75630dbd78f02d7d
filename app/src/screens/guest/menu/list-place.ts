export interface PlacedRow {
  key: string;
  /** What the row shows. A place is kept by these, so it outlives a change of language or layout. */
  ids: readonly string[];
  usualHeight: number;
}

interface Anchor {
  id: string;
  /** How far below the top of the view it stands. */
  top: number;
}

/** Enough rows that one of them survives when the ones in view sell out. */
const ANCHOR_ROWS = 40;

/** Knows where every row of a windowed list lies, drawn or not, and which of them the guest is looking at. */
export function createListPlace() {
  const heights = new Map<string, number>();
  let cache: { rows: ArrayLike<PlacedRow>; offsets: number[] } | undefined;
  let anchors: Anchor[] = [];

  const heightOf = (row: PlacedRow) => heights.get(row.key) ?? row.usualHeight;

  function offsetsOf(rows: ArrayLike<PlacedRow>): number[] {
    if (cache?.rows !== rows) {
      let end = 0;
      const ends = Array.from(rows, (row) => (end += heightOf(row)));
      cache = { rows, offsets: [0, ...ends] };
    }
    return cache.offsets;
  }

  function layoutOf(rows: ArrayLike<PlacedRow>, index: number) {
    const offsets = offsetsOf(rows);
    const offset = offsets[index] ?? 0;
    return { index, offset, length: (offsets[index + 1] ?? offset) - offset };
  }

  return {
    layoutOf,
    /** Takes a drawn row's height, and says whether that moved the rows after it. */
    measured(row: PlacedRow, height: number): boolean {
      if (height === heightOf(row)) return false;
      heights.set(row.key, height);
      cache = undefined;
      return true;
    },
    /** Notes what is in view at this scroll offset, and returns the index of the top row. */
    scrolled(rows: readonly PlacedRow[], y: number): number {
      const after = offsetsOf(rows).findIndex((offset) => offset > y + 1);
      const first = Math.max(0, (after < 0 ? rows.length : after) - 1);
      const inView = y > 0 ? rows.slice(first, first + ANCHOR_ROWS) : [];
      anchors = inView.flatMap(({ ids }, index) => {
        const top = layoutOf(rows, first + index).offset - y;
        return ids.map((id) => ({ id, top }));
      });
      return first;
    },
    /** Asks for this id `top` below the top of the view; without one, for the start of the list. */
    moveTo(id?: string, top = 0): void {
      anchors = id ? [{ id, top }] : [];
    },
    /** The scroll offset that puts the noted place back, unless all of it has gone. */
    offsetIn(rows: readonly PlacedRow[]): number | undefined {
      if (anchors.length === 0) return 0;
      for (const { id, top } of anchors) {
        const index = rows.findIndex(({ ids }) => ids.includes(id));
        if (index >= 0) return Math.max(0, layoutOf(rows, index).offset - top);
      }
      return undefined;
    },
  };
}
