import { withText } from '@tableside/core/menu-texts';
import { fallbackChain, pickText } from '@tableside/core/translation';
import type { Tx } from '../db/writer';
import { conflict } from '../http/api-error';
import type { Routes } from '../http/router';
import { menuChanged } from '../live/announce';
import { restaurantRow } from '../restaurant/restaurants';
import type { Catalog } from './catalog';
import {
  addLanguage,
  findLanguage,
  listLanguages,
  updateLanguage,
} from './languages';
import { rewriteMenuTexts } from './text-rewriting';
import { listAppTexts, saveTranslations } from './translations';

async function assertNotDefault(tx: Tx, code: string, done: string) {
  if ((await restaurantRow(tx)).defaultLang === code)
    throw conflict(
      'default_language',
      `The default language cannot be ${done}. Make another the default first.`,
    );
}

/** Everything falls back to the default, so it first gets whatever its guests were already reading. */
async function makeDefault(tx: Tx, catalog: Catalog, code: string) {
  const chain = fallbackChain(code, catalog.restaurant.defaultLang);
  await rewriteMenuTexts(
    tx,
    catalog,
    ({ texts }) => withText(texts, code, pickText(texts, chain)),
    code,
  );
  await updateLanguage(tx, code, { enabled: true });
  await tx.db
    .updateTable('restaurants')
    .set({ defaultLang: code })
    .where('id', '=', tx.restaurantId)
    .execute();
}

export const languageRoutes: Routes = (route, { db, write, catalogs }) => {
  route('GET /languages', ({ caller: { restaurantId } }) =>
    listLanguages({ db, restaurantId }),
  );

  route('POST /languages', ({ caller, body }) =>
    write(caller.restaurantId, (tx) => addLanguage(tx, body)),
  );

  route('PATCH /languages/:code', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) => {
      const language = { ...(await findLanguage(tx, params.code)), ...body };
      if (!language.enabled)
        await assertNotDefault(tx, language.code, 'disabled');
      await updateLanguage(tx, language.code, language);
      await menuChanged(tx);
      return language;
    }),
  );

  route('POST /languages/:code/default', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) => {
      const { code } = await findLanguage(tx, params.code);
      await makeDefault(tx, await catalogs.within(tx), code);
    }),
  );

  route('DELETE /languages/:code', ({ caller, params }) =>
    write(caller.restaurantId, async (tx) => {
      const { code } = await findLanguage(tx, params.code);
      await assertNotDefault(tx, code, 'deleted');
      await rewriteMenuTexts(tx, await catalogs.within(tx), ({ texts }) =>
        withText(texts, code, ''),
      );
      await tx.db
        .deleteFrom('languages')
        .where('restaurantId', '=', tx.restaurantId)
        .where('code', '=', code)
        .execute();
    }),
  );

  route('GET /app-texts', async ({ caller: { restaurantId } }) =>
    listAppTexts(await listLanguages({ db, restaurantId })),
  );

  route('PATCH /languages/:code/texts', ({ caller, params, body }) =>
    write(caller.restaurantId, async (tx) => {
      const language = await findLanguage(tx, params.code);
      const catalog = await catalogs.within(tx);
      await saveTranslations(tx, catalog, language, body.edits);
    }),
  );
};
