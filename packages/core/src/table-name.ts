const HAS_WORD = /[^\d\s-]{3}/;

/** "7" and "T12" need the word "Table" in front; "Terrace 2" is a name already. */
export function tableName(label: string): string {
  return HAS_WORD.test(label) ? label : `Table ${label}`;
}
