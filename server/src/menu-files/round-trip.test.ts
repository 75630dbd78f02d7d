import type { Category, Dish, TimeSlot } from '@tableside/core/api';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import type { ApiClient } from '../testing/api-client';
import { openRestaurant } from '../testing/restaurant';
import { startRestaurant } from '../testing/test-server';
import { writeMenu } from './export/write-menu';
import { planImport } from './plan/plan-import';
import { emptyMenu, fixture, sendFile } from './test-files';
import { anyMenu } from './test-menus';

/** A menu with each id replaced by the order in which it first appears. */
function withoutIds(menu: {
  categories: Category[];
  slots: TimeSlot[];
  dishes: Dish[];
}): unknown {
  const ids: string[] = [];
  const places = new Map(menu.categories.map(({ id }, place) => [id, place]));
  const dishes = menu.dishes.toSorted(
    (a, b) => (places.get(a.categoryId) ?? 0) - (places.get(b.categoryId) ?? 0),
  );
  const json = JSON.stringify(
    [menu.categories, menu.slots, dishes],
    (key, value: unknown) => (key === 'restaurantId' ? undefined : value),
  );
  return JSON.parse(
    json.replace(/[0-9a-f-]{36}/g, (id) =>
      String(ids.includes(id) ? ids.indexOf(id) : ids.push(id) - 1),
    ),
  );
}

test.each(['csv', 'xlsx'] as const)(
  'any menu exported as %s imports back without loss',
  async (format) => {
    await fc.assert(
      fc.asyncProperty(anyMenu, async (menu) => {
        const job = {
          bytes: await writeMenu({ format, menu }),
          settings: {},
          dryRun: false,
        };
        const again = await planImport({ ...job, menu });
        expect(again.report.problems).toEqual([]);
        expect(again.writes).toEqual({
          dishes: [],
          categories: [],
          slots: [],
          languages: [],
        });

        const { writes } = await planImport({
          ...job,
          menu: emptyMenu(menu.restaurant.currency),
        });
        if (!writes) throw new Error('A real import has writes.');
        expect(withoutIds(writes)).toEqual(
          withoutIds({
            categories: menu.categories,
            slots: menu.timeSlots,
            dishes: [...menu.dishes.values()],
          }),
        );
        expect(menu.languages.slice(1)).toMatchObject(writes.languages);

        const copy = {
          ...menu,
          categories: writes.categories,
          timeSlots: writes.slots,
          dishes: new Map(writes.dishes.map((dish) => [dish.id, dish])),
        };
        expect((await planImport({ ...job, menu: copy })).writes).toEqual(
          again.writes,
        );
      }),
      { seed: 6, numRuns: 60 },
    );
  },
);

async function exported(
  owner: ApiClient,
  format: 'csv' | 'xlsx',
): Promise<Buffer> {
  const { body } = await owner.attempt('GET /menu/export', {
    query: { format },
  });
  if (!Buffer.isBuffer(body)) throw new Error('The export is not a file.');
  return body;
}

test('an export carries the menu to another restaurant, and formulas stay text', async () => {
  const { server, owner, addDish } = await startRestaurant();
  await sendFile(owner, fixture('bistro.csv'));
  const slot = await owner.call('POST /time-slots', {
    body: { name: 'Late', days: [5], start: '22:00', end: '02:00' },
  });
  const categoryId = (await owner.call('GET /categories'))[0]?.id;
  await addDish('=SUM(A1)', 500, {
    categoryId,
    descriptions: { en: '@home' },
    timeSlotIds: [slot.id],
  });

  expect((await exported(owner, 'csv')).toString()).toMatch(
    /,'=SUM\(A1\),.*,'@home,/,
  );
  const workbook = await exported(owner, 'xlsx');
  expect(
    Object.values(unzipSync(workbook))
      .map((part) => strFromU8(part))
      .join(),
  ).not.toMatch(/<f[ >]/);

  const other = (await openRestaurant(server)).owner;
  expect((await sendFile(other, workbook)).body).toMatchObject({
    created: 6,
    problems: [],
  });
  const menuOf = async (client: ApiClient) =>
    withoutIds({
      categories: await client.call('GET /categories'),
      slots: await client.call('GET /time-slots'),
      dishes: await client.call('GET /dishes'),
    });
  expect(await menuOf(other)).toEqual(await menuOf(owner));
});

test('an edited export renames, clears and copies, and a misplaced option is refused', async () => {
  const { owner, addDish } = await startRestaurant();
  const soup = await addDish('Soup', 500, { descriptions: { en: 'Hot' } });
  await addDish('Stew', 900, {
    optionGroups: [
      {
        names: { en: 'Side' },
        min: 1,
        max: 1,
        choices: [{ names: { en: 'Rice' } }],
      },
    ],
  });
  const [header, category, soupRow = '', stewRow, ...options] = (
    await exported(owner, 'csv')
  )
    .toString()
    .split('\r\n');

  const sorted = [header, category, stewRow, soupRow, ...options].join('\n');
  expect((await sendFile(owner, sorted)).body).toMatchObject({
    updated: 0,
    problems: expect.arrayContaining([
      expect.objectContaining({
        row: 5,
        message: expect.stringContaining('not beneath'),
      }),
    ]),
  });

  const edited = [
    header,
    category?.replace('Mains', 'Hot dishes'),
    soupRow.replace('Soup', 'Broth').replace('Hot', ''),
    soupRow.replace('Soup', 'Bisque'),
  ];
  expect((await sendFile(owner, edited.join('\n'))).body).toMatchObject({
    created: 1,
    updated: 1,
  });
  const dishes = await owner.call('GET /dishes');
  expect(
    dishes.map(({ names, descriptions }) => [names.en, descriptions.en]),
  ).toEqual([
    ['Broth', undefined],
    ['Stew', undefined],
    ['Bisque', 'Hot'],
  ]);
  expect(dishes[0]?.id).toBe(soup.id);
  expect(await owner.call('GET /categories')).toMatchObject([
    { names: { en: 'Hot dishes' } },
  ]);
});
