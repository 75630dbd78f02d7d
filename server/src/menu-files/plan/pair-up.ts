import { distinct } from '@tableside/core/api';
import type { Texts, Translated } from '@tableside/core/translation';
import { nameKey } from '@tableside/core/search-text';
import { firstName, type Named } from '../drafts';

/** What two records must share to be the same one; undefined never matches. */
export type Key<T> = (record: T) => string | undefined;

/** Two dishes can share a translation, so the file's leading language has the last word, unless its stored name only stands in. */
function isNamedOtherwise({ id, names }: Named, draft: Named): boolean {
  const [lang = '', name] =
    Object.entries(draft.names).find(([, text]) => text) ?? [];
  const { [lang]: stored, ...others } = names;
  if (!stored || id === draft.id || Object.values(others).includes(stored))
    return false;
  return nameKey(stored) !== nameKey(name);
}

/** Gives each draft the stored record that it stands for, trying the keys in turn. No record is given twice. */
export function pairUp<T extends Named, Draft extends T, Stored extends T>(
  drafts: readonly Draft[],
  stored: readonly Stored[],
  keys: Key<T>[],
): Map<Draft, Stored> {
  const pairs = new Map<Draft, Stored>();
  const free = new Set(stored);
  for (const keyOf of keys) {
    if (free.size === 0 || pairs.size === drafts.length) break;
    const waiting = new Map<string, Stored[]>();
    for (const record of free) {
      const key = keyOf(record);
      if (key && !waiting.get(key)?.push(record)) waiting.set(key, [record]);
    }
    for (const draft of drafts) {
      if (pairs.has(draft)) continue;
      const record = waiting
        .get(keyOf(draft) ?? '')
        ?.find((each) => free.has(each) && !isNamedOtherwise(each, draft));
      if (!record) continue;
      pairs.set(draft, record);
      free.delete(record);
    }
  }
  return pairs;
}

/** A key per language in the file's column order, then the default one, which a name may have been copied into. */
export function byName(
  drafts: readonly Named[],
  defaultLang: string,
): Key<Named>[] {
  const langs = distinct(drafts.flatMap(({ names }) => Object.keys(names)));
  return [
    ...langs.map(
      (lang): Key<Named> =>
        ({ names }) =>
          nameKey(names[lang]),
    ),
    ({ names }) => nameKey(names[defaultLang] || firstName(names)),
  ];
}

/** Of a row and its copy, which share an id, the one that kept the name keeps the record. */
export const byId = (defaultLang: string): Key<Named>[] => [
  ({ id, names }) => id && `${id} ${nameKey(names[defaultLang])}`,
  ({ id }) => id,
];

export const pairNamed = <Draft extends Named, Stored extends Named>(
  drafts: readonly Draft[],
  stored: readonly Stored[],
  defaultLang: string,
): Map<Draft, Stored> =>
  pairUp<Named, Draft, Stored>(drafts, stored, [
    ...byId(defaultLang),
    ...byName(drafts, defaultLang),
  ]);

export const mergeTexts = <T extends string | string[]>(
  stored: Translated<T> = {},
  given: Translated<T> = {},
): Record<string, T> =>
  Object.fromEntries(
    Object.entries({ ...stored, ...given }).filter(
      ([, text]) => text.length > 0,
    ),
  );

/** A name is required in the default language, so where there is none another stands in. */
export function mergeNames(
  stored: Texts | undefined,
  given: Texts,
  defaultLang: string,
): Texts {
  const names = mergeTexts(stored, given);
  return {
    ...names,
    [defaultLang]:
      names[defaultLang] ?? stored?.[defaultLang] ?? firstName(names),
  };
}
