import type { AppText } from '@tableside/core/api';
import {
  shippedLangFor,
  SHIPPED_LANGS,
} from '@tableside/core/guest-texts/catalogue';
import {
  rewriteCategory,
  rewriteDish,
  rewriteTimeSlot,
  textsIn,
  type MenuText,
  type TextKind,
} from '@tableside/core/menu-texts';
import {
  fallbackChain,
  matchLang,
  pickText,
} from '@tableside/core/translation';
import type { EditableMenu } from '../../../../services/menu-editor';
import { counted } from '../../../counted';
import { dishesByCategory } from '../menu-order';

/** A text in the default language, with the name of the record that it belongs to. */
interface SourceText extends MenuText {
  source: string;
  owner: string;
  /** For an app text, its wording in the languages that the app ships. */
  shipped?: AppText['shipped'];
}

export interface TranslationRow {
  key: string;
  kind: TextKind;
  /** Options that read the same on several dishes share a row. */
  ids: string[];
  owner: string;
  source: string;
  text: string;
  /** What guests read in this language without a translation of its own: its parent's or the app's. */
  inherited: string;
}

/** Every text that guests can meet, in the order in which they meet it. */
export function sourceTexts(
  menu: EditableMenu,
  appTexts: AppText[],
): SourceText[] {
  const { defaultLang } = menu.restaurant;
  const ownedBy = (owner: string | undefined, texts: MenuText[]) =>
    texts.map((text) => ({
      ...text,
      owner: owner ?? '',
      source: text.texts[defaultLang] ?? '',
    }));
  const shippedLang = shippedLangFor([defaultLang]);
  return [
    ...dishesByCategory(menu).flatMap(({ category, dishes }) => [
      ...ownedBy(
        '',
        textsIn((see) => rewriteCategory(category, see)),
      ),
      ...dishes.flatMap((dish) =>
        ownedBy(
          dish.names[defaultLang],
          textsIn((see) => rewriteDish(dish, see)),
        ),
      ),
    ]),
    ...menu.timeSlots.flatMap((slot) =>
      ownedBy(
        '',
        textsIn((see) => rewriteTimeSlot(slot, see, defaultLang)),
      ),
    ),
    ...appTexts.map(({ key, texts, shipped }): SourceText => ({
      kind: 'app',
      id: key,
      texts,
      shipped,
      owner: key,
      source: shipped[shippedLang] ?? '',
    })),
  ].filter(({ source }) => source);
}

export const isMissing = (row: TranslationRow): boolean =>
  !row.text && !row.inherited;

/** The menu's own texts are written in the dish form, so the default language lists only the app's. */
export function translationTable(
  texts: SourceText[],
  lang: string,
  defaultLang: string,
): TranslationRow[] {
  const parents = fallbackChain(lang, lang).slice(1);
  const shippedLang = matchLang([lang], SHIPPED_LANGS) ?? '';
  const rows = new Map<string, TranslationRow>();
  for (const { kind, id, owner, source, shipped, texts: own } of texts) {
    if (lang === defaultLang && kind !== 'app') continue;
    const text = own[lang] ?? '';
    const inherited = pickText(own, parents) || (shipped?.[shippedLang] ?? '');
    const key = `${kind} ${id}`;
    const shared = kind === 'group' || kind === 'choice';
    const identity = shared ? [kind, source, text, inherited].join('\n') : key;
    const row = rows.get(identity);
    if (row) row.ids.push(id);
    else
      rows.set(identity, {
        key,
        kind,
        ids: [id],
        owner,
        source,
        text,
        inherited,
      });
  }
  return [...rows.values()];
}

export function progressText(table: TranslationRow[]): string {
  const missing = table.filter(isMissing).length;
  return missing > 0
    ? `${counted(missing, 'text')} missing`
    : 'Fully translated';
}
