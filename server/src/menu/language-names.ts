export const languageName = (code: string, inLang = 'en'): string =>
  new Intl.DisplayNames([inLang], { type: 'language' }).of(code) ?? code;

/** A language's name in its own script. */
export function nativeName(code: string): string {
  const name = languageName(code, code);
  return name.charAt(0).toLocaleUpperCase(code) + name.slice(1);
}
