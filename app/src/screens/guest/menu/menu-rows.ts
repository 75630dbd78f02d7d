import type { MenuCategory, MenuDish } from '@tableside/core/api';
import type { PlacedRow } from './list-place';

export type MenuView = 'list' | 'grid';

export type MenuRow = PlacedRow & { sectionId?: string } & (
    | { kind: 'lead' }
    | { kind: 'heading'; name: string }
    | { kind: 'dishes'; dishes: MenuDish[] }
  );

/** What a row usually measures; the real height replaces it once the row has been drawn. */
const USUAL_HEIGHTS = {
  heading: 42,
  list: 133,
  nameOnly: 93,
  line: 20,
  grid: 250,
};

function usualListHeight(dish: MenuDish): number {
  if (dish.photoUrl) return USUAL_HEIGHTS.list;
  const hasFacts = dish.avgCookMin || dish.ratingCount || dish.dietTags.length;
  const lines = [dish.description, hasFacts].filter(Boolean).length;
  return USUAL_HEIGHTS.nameOnly + lines * USUAL_HEIGHTS.line;
}

const LEAD: MenuRow = { kind: 'lead', key: 'lead', ids: [], usualHeight: 0 };

/** The sections as one flat list: what leads it, then each heading with its dishes, `columns` to a row. */
export function menuRows(
  sections: readonly MenuCategory[],
  view: MenuView,
  columns: number,
): MenuRow[] {
  const rows: MenuRow[] = [LEAD];
  for (const { id: sectionId, name, dishes: all } of sections) {
    rows.push({
      kind: 'heading',
      key: sectionId,
      ids: [sectionId],
      usualHeight: USUAL_HEIGHTS.heading,
      sectionId,
      name,
    });
    for (let start = 0; start < all.length; start += columns) {
      const dishes = all.slice(start, start + columns);
      const ids = dishes.map((dish) => dish.id);
      rows.push({
        kind: 'dishes',
        key: `${view}:${ids[0]}`,
        ids,
        usualHeight:
          view === 'grid'
            ? USUAL_HEIGHTS.grid
            : Math.max(...dishes.map(usualListHeight)),
        sectionId,
        dishes,
      });
    }
  }
  return rows;
}
