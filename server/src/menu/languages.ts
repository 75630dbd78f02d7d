import type { Language } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import { canonicalLang, type Texts } from '@tableside/core/translation';
import { fromJson, toFlag, toJson } from '../db/columns';
import { assertRoom, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { conflict, notFound } from '../http/api-error';
import { menuChanged } from '../live/announce';

export type LanguageWithTexts = Language & { uiTexts: Texts };
export type NewLanguage = Omit<Language, 'restaurantId'>;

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

/** Follow it with `menuChanged`. */
export async function insertLanguages(
  tx: Tx,
  languages: readonly NewLanguage[],
): Promise<void> {
  for (const [place, { code, name, enabled }] of languages.entries())
    await tx.db
      .insertInto('languages')
      .values({
        restaurantId: tx.restaurantId,
        code,
        name,
        enabled: toFlag(enabled),
        uiTexts: toJson<Texts>({}),
        // They are listed by age, and so keep this order.
        createdAt: tx.now + place,
      })
      .execute();
}

export async function addLanguage(
  tx: Tx,
  { code, name }: Pick<Language, 'code' | 'name'>,
): Promise<Language> {
  await assertRoom(tx, 'languages', LIMITS.languages, 'languages');
  if ((await listLanguages(tx)).some((other) => other.code === code)) {
    const message = `The language ${code} has already been added.`;
    throw conflict('language_exists', message, { fields: { code: message } });
  }
  const language = { restaurantId: tx.restaurantId, code, name, enabled: true };
  await insertLanguages(tx, [language]);
  await menuChanged(tx);
  return language;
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
