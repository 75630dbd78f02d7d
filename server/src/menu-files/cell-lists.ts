const ITEM =
  /\s*"((?:[^"]|"")*)"(?=\s*(?:[,;|\n、，،]|$))|((?:\([^()]*\)|[^,;|\n、，،])+)/g;

/** The items of a cell such as `tomato, cheese (feta, goat), "salt, smoked"`. */
export function splitList(cell: string): string[] {
  return [...cell.matchAll(ITEM)]
    .map(([, inQuotes, plain = '']) =>
      (inQuotes?.replaceAll('""', '"') ?? plain).trim(),
    )
    .filter(Boolean);
}

export function joinList(items: readonly string[]): string {
  return items
    .map((item) =>
      /[,;|\n、，،"()]/.test(item) ? `"${item.replaceAll('"', '""')}"` : item,
    )
    .join(', ');
}
