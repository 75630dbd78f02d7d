/** "Soup, Stew and 3 more". */
export function someOf(names: readonly string[], most = 5): string {
  const more = names.length - most;
  return new Intl.ListFormat('en-GB').format(
    more > 0 ? [...names.slice(0, most), `${more} more`] : names,
  );
}
