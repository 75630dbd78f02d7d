export type Translated<T> = Readonly<Record<string, T>>;
export type Texts = Translated<string>;

/** The standard spelling of a BCP 47 code ("PT_br" is "pt-BR"), or undefined if it is not one. */
export function canonicalLang(typed: string): string | undefined {
  const code = typed.trim().replaceAll('_', '-');
  if (!/^[a-z]{2,3}(-|$)/i.test(code)) return undefined;
  try {
    return Intl.getCanonicalLocales(code)[0];
  } catch {
    return undefined;
  }
}

/** Browsers name these regions without their script. */
const TRADITIONAL_CHINESE = /^zh-(TW|HK|MO)$/;

/** "zh-Hant-TW", then "zh-Hant", then "zh". */
function withParents(lang: string): string[] {
  return lang
    .split('-')
    .map((_, dropped, parts) =>
      parts.slice(0, parts.length - dropped).join('-'),
    )
    .flatMap((code) =>
      TRADITIONAL_CHINESE.test(code) ? [code, 'zh-Hant'] : code,
    );
}

export function fallbackChain(lang: string, defaultLang: string): string[] {
  return [...new Set([...withParents(lang), defaultLang])];
}

export function pickText(texts: Texts, chain: readonly string[]): string {
  return chain.map((lang) => texts[lang]).find((text) => text?.trim()) ?? '';
}

export function pickList(
  lists: Translated<string[]>,
  chain: readonly string[],
): string[] {
  return chain.map((lang) => lists[lang]).find((list) => list?.length) ?? [];
}

/** The offered language that best serves the first wish that can be met. */
export function matchLang(
  wishes: readonly string[],
  offered: readonly string[],
): string | undefined {
  for (const wish of wishes) {
    const chain = withParents(canonicalLang(wish) ?? '');
    const match =
      chain.find((lang) => offered.includes(lang)) ??
      offered.find((lang) => lang.startsWith(`${chain.at(-1)}-`));
    if (match) return match;
  }
  return undefined;
}

const RIGHT_TO_LEFT =
  /^(ar|ckb|dv|fa|he|ps|sd|ug|ur|yi)(-|$)|-(Arab|Hebr|Thaa)(-|$)/;

export function isRightToLeft(lang: string): boolean {
  return RIGHT_TO_LEFT.test(lang) && !/-(Latn|Cyrl|Deva)(-|$)/.test(lang);
}
