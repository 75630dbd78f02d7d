export const TABLE_CODE_LENGTH = 6;

/** No 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B or U/V pairs, which people misread from a card. */
export const TABLE_CODE_ALPHABET = 'ACDEFGHJKMNPRTVWXY234679';

export function normaliseTableCode(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

export function tablePath(code: string): string {
  return `/t/${code}`;
}

/** The code in a scanned link or a typed text. The link's host is never used. */
export function tableCodeIn(text: string): string | null {
  const code = normaliseTableCode(/\/t\/([^/?#]+)/i.exec(text)?.[1] ?? text);
  return code.length === TABLE_CODE_LENGTH && /^[A-Z0-9]+$/.test(code)
    ? code
    : null;
}
