import type { Language } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import type { Texts } from '@tableside/core/translation';
import { fromJson, toJson } from '../db/columns';
import { assertRoom, type Scope } from '../db/owned';
import type { Tx } from '../db/writer';
import { conflict } from '../http/api-error';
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
