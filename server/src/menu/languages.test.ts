import { expect, test } from 'vitest';
import { addLanguages, addSlot, group, listed } from '../testing/menu';
import { menuDishes } from '../testing/shortcuts';
import { startRestaurant } from '../testing/test-server';

test('codes are unique whatever their case, and must be language codes', async () => {
  const { owner } = await startRestaurant();
  const add = (code: string) =>
    owner.attempt('POST /languages', { body: { code, name: 'Português' } });
  expect(await add(' PT_br')).toMatchObject({
    status: 201,
    body: { code: 'pt-BR' },
  });
  expect((await add('pt-br')).status).toBe(409);
  expect((await add('portuguese')).status).toBe(400);
});

test('each field falls back on its own: the region, the language, then the default', async () => {
  const { owner, addDish } = await startRestaurant();
  await addLanguages(owner, 'pt', 'pt-BR');
  await addDish('Juice', 300, {
    names: { en: 'Juice', pt: 'Sumo', 'pt-BR': 'Suco' },
    descriptions: { en: 'Fresh', pt: 'Fresco', 'pt-BR': ' ' },
    ingredients: { en: ['orange'] },
  });
  expect(await menuDishes(owner, { lang: 'pt-BR' })).toMatchObject([
    { name: 'Suco', description: 'Fresco', ingredients: ['orange'] },
  ]);
});

test('a disabled language keeps its texts but is not offered; the default stays', async () => {
  const { owner, addDish } = await startRestaurant();
  await addLanguages(owner, 'es');
  await addDish('Tea', 300, { names: { en: 'Tea', es: 'Té' } });
  const edit = (code: string, body: object) =>
    owner.attempt('PATCH /languages/:code', { params: { code }, body });

  await edit('ES', { name: 'Español', enabled: false });
  expect(
    await owner.call('GET /menu', { query: { lang: 'es' } }),
  ).toMatchObject({ lang: 'en', languages: [{ code: 'en' }] });
  expect((await edit('es', { enabled: true })).body.name).toBe('Español');
  expect(await listed(owner, { lang: 'es' })).toEqual(['Té']);

  expect((await edit('en', { enabled: false })).status).toBe(409);
  expect(
    (await owner.attempt('DELETE /languages/:code', { params: { code: 'en' } }))
      .status,
  ).toBe(409);
  expect((await edit('fr', { enabled: true })).status).toBe(404);
});

test('changing the default leaves no text without a name, even once the old one is deleted', async () => {
  const { owner, addDish } = await startRestaurant();
  await addLanguages(owner, 'es', 'de');
  const slot = await addSlot(owner, 'All day', '00:00', '24:00');
  await owner.call('PATCH /time-slots/:id', {
    params: { id: slot.id },
    body: { names: { es: 'Todo el día' } },
  });
  await addDish('Tea', 300, {
    names: { en: 'Tea', es: 'Té' },
    descriptions: { en: 'Loose leaf' },
    ingredients: { en: ['tea, black'] },
    optionGroups: [group('Size', 1, 1, 'Pot')],
  });
  const read = async (lang: string) => {
    const { categories, openSlots } = await owner.call('GET /menu', {
      query: { lang },
    });
    return { categories, openSlots };
  };
  const [english, spanish] = [await read('en'), await read('es')];

  await owner.call('PATCH /languages/:code', {
    params: { code: 'es' },
    body: { enabled: false },
  });
  await owner.call('POST /languages/:code/default', { params: { code: 'es' } });
  expect((await owner.call('GET /restaurant')).defaultLang).toBe('es');
  expect([await read('en'), await read('es'), await read('de')]).toEqual([
    english,
    spanish,
    spanish,
  ]);

  await owner.call('DELETE /languages/:code', { params: { code: 'en' } });
  expect(await read('en')).toEqual(spanish);
  expect((await owner.call('GET /dishes'))[0]?.names).toEqual({ es: 'Té' });
  expect(
    (await owner.call('GET /languages')).map(({ code }) => code).sort(),
  ).toEqual(['de', 'es']);
});
