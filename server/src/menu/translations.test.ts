import { expect, test } from 'vitest';
import type { TranslationEdit } from '@tableside/core/api';
import { addLanguages, addSlot, group, listed } from '../testing/menu';
import { startRestaurant } from '../testing/test-server';

async function startTranslating() {
  const cafe = await startRestaurant();
  await addLanguages(cafe.owner, 'it');
  const tea = await cafe.addDish('Tea', 300, {
    optionGroups: [group('Size', 1, 1, 'Large')],
  });
  const save = (edits: TranslationEdit[], code = 'it') =>
    cafe.owner.attempt('PATCH /languages/:code/texts', {
      params: { code },
      body: { edits },
    });
  return { ...cafe, tea, save };
}

test("every kind of text is translated in one save, the app's own included", async () => {
  const { owner, addDish, tea, save } = await startTranslating();
  const slot = await addSlot(owner, 'All day', '00:00', '24:00');
  const coffee = await addDish('Coffee', 300, {
    optionGroups: tea.optionGroups,
  });
  const groups = [tea, coffee].flatMap(({ optionGroups }) => optionGroups);

  await save([
    { kind: 'category', ids: [tea.categoryId], text: 'Piatti' },
    { kind: 'timeSlot', ids: [slot.id], text: 'Sempre' },
    { kind: 'dish', ids: [tea.id], text: ' Tè ', was: '' },
    { kind: 'description', ids: [tea.id], text: 'In foglie' },
    { kind: 'ingredients', ids: [tea.id], text: 'tè, acqua' },
    { kind: 'group', ids: groups.map(({ id }) => id), text: 'Formato' },
    {
      kind: 'choice',
      ids: groups.flatMap(({ choices }) => choices.map(({ id }) => id)),
      text: 'Grande',
    },
    { kind: 'app', ids: ['allergen.milk'], text: 'Latte' },
  ]);

  const optionGroups = [{ name: 'Formato', choices: [{ name: 'Grande' }] }];
  expect(
    await owner.call('GET /menu', { query: { lang: 'it' } }),
  ).toMatchObject({
    uiTexts: { 'allergen.milk': 'Latte' },
    openSlots: [{ name: 'Sempre' }],
    categories: [
      {
        name: 'Piatti',
        dishes: [
          {
            name: 'Tè',
            description: 'In foglie',
            ingredients: ['tè', 'acqua'],
            optionGroups,
          },
          { name: 'Coffee', optionGroups },
        ],
      },
    ],
  });
  expect(await owner.call('GET /app-texts')).toContainEqual({
    key: 'allergen.milk',
    texts: { it: 'Latte' },
    shipped: expect.objectContaining({ en: 'Milk' }),
  });

  await save([{ kind: 'dish', ids: [tea.id], text: '' }]);
  expect(await listed(owner, { lang: 'it' })).toEqual(['Tea', 'Coffee']);
});

test('a save that meets a changed, faulty or unknown text changes nothing', async () => {
  const { owner, tea, save } = await startTranslating();
  await save([{ kind: 'category', ids: [tea.categoryId], text: 'Piatti' }]);
  for (const [status, edit] of [
    [
      409,
      { kind: 'category', ids: [tea.categoryId], text: 'Secondi', was: '' },
    ],
    [400, { kind: 'category', ids: [tea.categoryId], text: 'x'.repeat(121) }],
    [400, { kind: 'app', ids: ['common.table'], text: 'Tavolo' }],
    [400, { kind: 'app', ids: ['common.back'], text: 'Indietro %{name}' }],
    [404, { kind: 'app', ids: ['no.such'], text: 'Ciao' }],
    [404, { kind: 'choice', ids: [tea.id], text: 'Grande' }],
  ] satisfies [number, TranslationEdit][])
    expect(
      (await save([{ kind: 'dish', ids: [tea.id], text: 'Tè' }, edit])).status,
      edit.text,
    ).toBe(status);
  expect(
    (await save([{ kind: 'dish', ids: [tea.id], text: ' ' }], 'en')).status,
  ).toBe(400);
  expect(await owner.call('GET /dishes')).toEqual([tea]);
});

test('repeating a save whose answer was lost is no conflict', async () => {
  const { tea, save } = await startTranslating();
  const edits: TranslationEdit[] = [
    { kind: 'dish', ids: [tea.id], text: 'Tè', was: '' },
    { kind: 'ingredients', ids: [tea.id], text: 'tè, acqua', was: '' },
  ];
  expect([(await save(edits)).status, (await save(edits)).status]).toEqual([
    204, 204,
  ]);
});

test("the default's wording stands in only where the app ships none", async () => {
  const { owner, save } = await startTranslating();
  await addLanguages(owner, 'es', 'it-CH');
  await save([{ kind: 'app', ids: ['tab.cart'], text: 'Basket' }], 'en');
  await save([{ kind: 'app', ids: ['tab.menu'], text: 'Menù' }]);
  const wording = async (lang: string) =>
    (await owner.call('GET /menu', { query: { lang } })).uiTexts;
  expect(await wording('it-CH')).toEqual({
    'tab.cart': 'Basket',
    'tab.menu': 'Menù',
  });
  expect(await wording('es')).toEqual({});
});
