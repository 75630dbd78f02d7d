import type { AppText, TranslationEdit } from '@tableside/core/api';
import { SHIPPED_TEXTS } from '@tableside/core/guest-texts/shipped';
import {
  ingredientsText,
  parseIngredients,
} from '@tableside/core/ingredient-list';
import { withText, type Rewrite } from '@tableside/core/menu-texts';
import type { Texts } from '@tableside/core/translation';
import { translationProblem } from '@tableside/core/translation-rules';
import type { Tx } from '../db/writer';
import { conflict, invalid, notFound } from '../http/api-error';
import type { Catalog } from './catalog';
import { updateLanguage, type LanguageWithTexts } from './languages';
import { rewriteMenuTexts } from './text-rewriting';

const APP_KEYS = Object.keys(SHIPPED_TEXTS.en);

/** Turns catalogues by language into one key's wording by language. */
const wordingOf = (key: string, catalogues: [string, Texts][]): Texts =>
  Object.fromEntries(
    catalogues.flatMap(([lang, { [key]: text }]) =>
      text ? [[lang, text]] : [],
    ),
  );

export function listAppTexts(languages: LanguageWithTexts[]): AppText[] {
  const own = languages.map(({ code, uiTexts }): [string, Texts] => [
    code,
    uiTexts,
  ]);
  return APP_KEYS.map((key) => ({
    key,
    texts: wordingOf(key, own),
    shipped: wordingOf(key, Object.entries(SHIPPED_TEXTS)),
  }));
}

/** Each edit under the kind and id of every text that it names. */
function checkedEdits(edits: TranslationEdit[], intoDefault: boolean) {
  const byText = new Map<string, TranslationEdit>();
  edits.forEach((edit, index) => {
    const { kind, text } = edit;
    const path = `edits.${index}.text`;
    const optional = ['description', 'ingredients', 'app'].includes(kind);
    if (intoDefault && !optional && !text.trim())
      throw invalid(path, 'A name in the default language is required.');
    // Only an app text's rules depend on which one it is.
    for (const id of kind === 'app' ? edit.ids : ['']) {
      const problem = translationProblem({ kind, id }, text);
      if (problem) throw invalid(path, problem);
    }
    for (const id of edit.ids) byText.set(`${kind} ${id}`, edit);
  });
  return byText;
}

export async function saveTranslations(
  tx: Tx,
  catalog: Catalog,
  { code, uiTexts }: LanguageWithTexts,
  edits: TranslationEdit[],
): Promise<void> {
  const pending = checkedEdits(edits, code === catalog.restaurant.defaultLang);
  const apply: Rewrite = ({ kind, id, texts }) => {
    const edit = pending.get(`${kind} ${id}`);
    if (!edit) return texts;
    pending.delete(`${kind} ${id}`);
    const text =
      kind === 'ingredients'
        ? ingredientsText(parseIngredients(edit.text))
        : edit.text.trim();
    const current = texts[code] ?? '';
    if (edit.was !== undefined && current !== edit.was && current !== text)
      throw conflict(
        'edit_conflict',
        'Someone else has changed one of these translations, so none was saved.',
      );
    return withText(texts, code, text);
  };

  await rewriteMenuTexts(tx, catalog, apply);
  const wording = APP_KEYS.reduce((all, id) => {
    const texts = { [code]: uiTexts[id] ?? '' };
    return withText(all, id, apply({ kind: 'app', id, texts })[code] ?? '');
  }, uiTexts);
  await updateLanguage(tx, code, { uiTexts: wording });
  if (pending.size > 0) throw notFound('text');
}
