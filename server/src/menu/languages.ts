import type { Language } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import { canonicalLang, type Texts } from '@tableside/core/translation';
import { fromJson, toFlag, toJson } from '../db/columns';
import { assertRoom, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { conflict, notFound } from '../http/api-error';
import { menuChanged } from '../live/announce';

export type LanguageWithTexts = Language & { uiTexts: Texts };

/** A language's name in its own script. */
export function nativeName(code: string): string {
  const name =
    new Intl.DisplayNames([code], { type: 'language' }).of(code) ?? code;
  return name.charAt(0).toLocaleUpperCase(code) + name.slice(1);
}

export async function listLanguages({
  db,
  restaurantId,
}: Scope): Promise<LanguageWithTexts[]> {
  const rows = await db
    .selectFrom('languages')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .orderBy('createdAt')
    .orderBy('code')
    .execute();
  return rows.map(({ code, name, enabled, uiTexts }) => ({
    restaurantId,
    code,
    name,
    enabled: enabled === 1,
    uiTexts: fromJson(uiTexts),
  }));
}

export async function addLanguage(
  tx: Tx,
  { code, name }: Pick<Language, 'code' | 'name'>,
): Promise<Language> {
  const { restaurantId } = tx;
  await assertRoom(tx, 'languages', LIMITS.languages, 'languages');
  const added = await tx.db
    .insertInto('languages')
    .values({
      restaurantId,
      code,
      name,
      enabled: 1,
      uiTexts: toJson<Texts>({}),
      createdAt: tx.now,
    })
    .onConflict((on) => on.doNothing())
    .returning('code')
    .executeTakeFirst();
  if (!added) {
    const message = `The language ${code} has already been added.`;
    throw conflict('language_exists', message, { fields: { code: message } });
  }
  await menuChanged(tx);
  return { restaurantId, code, name, enabled: true };
}

export async function findLanguage(
  scope: Scope,
  typedCode: string,
): Promise<LanguageWithTexts> {
  const languages = await listLanguages(scope);
  const wanted = canonicalLang(typedCode);
  const language = languages.find(({ code }) => code === wanted);
  if (!language) throw notFound('language');
  return language;
}

/** Sets the fields that are given. Follow it with `menuChanged`. */
export async function updateLanguage(
  tx: Tx,
  code: string,
  { name, enabled, uiTexts }: Partial<LanguageWithTexts>,
): Promise<void> {
  await tx.db
    .updateTable('languages')
    .set({
      name,
      enabled: enabled === undefined ? undefined : toFlag(enabled),
      uiTexts: uiTexts && toJson(uiTexts),
    })
    .where('restaurantId', '=', tx.restaurantId)
    .where('code', '=', code)
    .execute();
}
