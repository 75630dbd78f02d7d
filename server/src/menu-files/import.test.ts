import { expect, test } from 'vitest';
import { order } from '../testing/restaurant';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';
import {
  FAR_CELL_ROW,
  fixture,
  forgedWorkbook,
  sendFile,
  sheetXml,
} from './test-files';

test('a BOM, CRLF, semicolons and a decimal comma, imported twice, give one dish', async () => {
  const { owner } = await startRestaurant();
  const file = '\ufeffname;price\r\nCrème brûlée;7,50\r\n';
  expect((await sendFile(owner, file)).body).toMatchObject({
    created: 1,
    updated: 0,
    problems: [],
  });
  const dishes = await owner.call('GET /dishes');
  expect(dishes).toMatchObject([
    { names: { en: 'Crème brûlée' }, priceMinor: 750 },
  ]);

  const live = await listen(owner);
  expect((await sendFile(owner, file)).body).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 1,
  });
  expect(await owner.call('GET /dishes')).toEqual(dishes);
  expect(await live.received('menu.changed')).toEqual([]);
});

test('a dry run stores nothing; confirming adds the good rows and their language, and guests hear of it', async () => {
  const { owner, seatGuest } = await startRestaurant();
  const guest = await seatGuest();
  const live = await listen(guest);
  const file = `${fixture('bistro.csv')}Specials,Catch of the day,,,ask,,,\n`;
  const expected = {
    created: 5,
    updated: 0,
    problems: [
      { row: 7, skipped: true },
      { row: 5, skipped: false },
    ],
  };
  expect((await sendFile(owner, file, { dryRun: true })).body).toMatchObject(
    expected,
  );
  expect(await owner.call('GET /languages')).toHaveLength(1);
  expect(await owner.call('GET /categories')).toEqual([]);

  expect((await sendFile(owner, file)).body).toMatchObject(expected);
  expect(await live.received('menu.changed')).toHaveLength(1);
  const menu = await guest.call('GET /menu', { query: { lang: 'es' } });
  expect(
    menu.categories.map(({ name, dishes }) => [
      name,
      dishes.map((dish) => dish.name),
    ]),
  ).toEqual([
    ['Starters', ['Sopa de cebolla', 'Pimientos de Padrón']],
    ['Mains', ['Filete con patatas']],
    ['Desserts', ['Crema quemada']],
  ]);
  expect(await owner.call('GET /categories')).toHaveLength(3);
});

test('an absent column or a blank cell never wipes what is stored', async () => {
  const { owner, addDish } = await startRestaurant();
  const slot = await owner.call('POST /time-slots', {
    body: { name: 'Lunch', days: [1], start: '11:00', end: '15:00' },
  });
  const soup = await addDish('Soup', 500, {
    descriptions: { en: 'Hot' },
    allergens: ['celery'],
    dietTags: ['vegan'],
    available: false,
    avgCookMin: 9,
    timeSlotIds: [slot.id],
    optionGroups: [
      {
        names: { en: 'Extras' },
        min: 0,
        max: 1,
        choices: [{ names: { en: 'Bread' } }],
      },
    ],
  });
  expect(
    (await sendFile(owner, 'name,price,description\nSoup,5.50,')).body,
  ).toMatchObject({ created: 0, updated: 1 });
  expect(
    (await sendFile(owner, 'name,name_fr\nSoup,Soupe')).body,
  ).toMatchObject({ created: 0, updated: 1 });
  expect(await owner.call('GET /dishes')).toEqual([
    {
      ...soup,
      priceMinor: 550,
      names: { en: 'Soup', fr: 'Soupe' },
      rev: soup.rev + 2,
    },
  ]);
});

test('new prices for some sizes keep the choices’ ids and the other sizes’ prices', async () => {
  const { owner, seatGuest } = await startRestaurant({
    currency: 'COP',
    defaultLang: 'es',
  });
  await sendFile(owner, fixture('loyverse.csv'));
  const choices = (await owner.call('GET /dishes'))
    .flatMap(({ optionGroups }) => optionGroups)
    .flatMap((group) => group.choices);
  expect(choices.map(({ available }) => available)).toEqual([
    true,
    true,
    false,
  ]);
  expect((await sendFile(owner, fixture('loyverse.csv'))).body).toMatchObject({
    created: 0,
    updated: 0,
  });

  await sendFile(owner, 'Nombre,Tamaño,Precio\nArepa rellena,Pequeña,7000');
  const dishId =
    (await owner.call('GET /dishes')).find(
      ({ optionGroups }) => optionGroups.length > 0,
    )?.id ?? '';
  const { items } = await (
    await seatGuest()
  ).call('POST /orders', {
    body: {
      lines: choices
        .slice(0, 2)
        .map(({ id }) => ({ dishId, qty: 1, choiceIds: [id] })),
    },
  });
  expect(items.map(({ unitPriceMinor }) => unitPriceMinor)).toEqual([
    900000, 700000,
  ]);
});

test('a hidden dish with sizes comes back with one switch', async () => {
  const { owner } = await startRestaurant();
  await sendFile(owner, 'name,small,large,available\nLatte,3,4,no');
  expect(await owner.call('GET /dishes')).toMatchObject([
    {
      available: false,
      optionGroups: [{ choices: [{ available: true }, { available: true }] }],
    },
  ]);
});

test('a row never takes over a dish that it only resembles', async () => {
  const { owner } = await startRestaurant();
  await sendFile(
    owner,
    'category,name,name_zh,price\nSides,Rice,米饭,2\nJuices,Mango,,4\nShakes,Mango,,5',
  );
  const { body } = await sendFile(
    owner,
    'category,name,name_zh,price\n,Mango,,9\nSides,Large rice,米饭,3',
  );
  expect(body).toMatchObject({
    created: 1,
    updated: 0,
    problems: [{ row: 2, message: expect.stringContaining('Several dishes') }],
  });
});

test('two imports of one file at the same moment add each dish once', async () => {
  const { owner } = await startRestaurant();
  const replies = await Promise.all(
    [1, 2].map(() => sendFile(owner, fixture('square.csv'))),
  );
  expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 4]);
  expect(await owner.call('GET /dishes')).toHaveLength(4);
});

test('only an admin imports or exports, and bad settings name their cause', async () => {
  const { owner, hire } = await startRestaurant();
  const manager = await hire('manager');
  expect((await sendFile(manager, 'name,price\nTea,2')).status).toBe(403);
  expect((await manager.attempt('GET /menu/export')).status).toBe(403);
  expect(
    await sendFile(owner, 'name,price\nTea,2', {
      fields: { columns: '{"name":"colour"}' },
    }),
  ).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('colour') },
  });
});

test('files past the limits are refused whole while orders go through', async () => {
  const { owner, addDish, seatGuest } = await startRestaurant();
  const [soup, guest] = [await addDish('Soup', 500), await seatGuest()];
  const dishes = (count: number) =>
    [
      'name,price',
      ...Array.from({ length: count }, (_, index) => `Dish ${index},5`),
    ].join('\n');
  const bomb = await forgedWorkbook(new Uint8Array(64 * 1024 * 1024));
  const size = Buffer.from(Uint32Array.of(64 * 1024 * 1024).buffer).toString(
    'latin1',
  );
  const understated = Buffer.from(
    bomb.toString('latin1').replaceAll(size, '\x10\0\0\0'),
    'latin1',
  );

  for (const [file, status, cause] of [
    ['x'.repeat(5 * 1024 * 1024 + 1), 413, /limit of 5 MB/],
    [dishes(5001), 413, /5,001 dishes/],
    [dishes(5000), 409, /would have 5,001 dishes/],
    [bomb, 413, /unpacks to more than/],
    [understated, 413, /unpacks to more than/],
    [await forgedWorkbook(sheetXml(FAR_CELL_ROW)), 413, /far below or beside/],
  ] as const) {
    const [refusal, sent] = await Promise.all([
      sendFile(owner, file),
      order(guest, soup),
    ]);
    expect(refusal).toMatchObject({
      status,
      body: { message: expect.stringMatching(cause) },
    });
    expect(sent.items).toHaveLength(1);
  }
  expect(await owner.call('GET /dishes')).toHaveLength(1);
});

test('a workbook that exhausts the reader’s memory is refused, and the next file is read', async () => {
  const { owner } = await startRestaurant();
  const file = await forgedWorkbook(sheetXml('<row r="900000000"></row>'));
  expect(await sendFile(owner, file)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('too much time or memory') },
  });
  expect((await sendFile(owner, 'name,price\nTea,2')).body.created).toBe(1);
});
