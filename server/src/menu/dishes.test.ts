import { expect, test } from 'vitest';
import type { Dish, DishInput } from '@tableside/core/api';
import { addCategory, group, listed } from '../testing/menu';
import { order } from '../testing/restaurant';
import { listen } from '../testing/socket';
import { startRestaurant } from '../testing/test-server';

const SIZES = [group('Size', 1, 1, 'Small', 'Large')];

const withChoices = ({ optionGroups }: Dish, change: object) =>
  optionGroups.map((one) => ({
    ...one,
    choices: one.choices.map((choice) => ({ ...choice, ...change })),
  }));

test('an edit changes only its fields, keeps the ids of groups and choices, and reaches guests at once', async () => {
  const { owner, addDish, seatGuest } = await startRestaurant();
  const dish = await addDish('Tea', 300, {
    optionGroups: SIZES,
    avgCookMin: 4,
  });
  const socket = await listen(await seatGuest());
  const edited = await owner.call('PATCH /dishes/:id', {
    params: dish,
    body: {
      priceMinor: 350,
      optionGroups: [...dish.optionGroups, group('Milk', 0, 1, 'Oat')],
    },
  });
  expect(edited).toMatchObject({
    priceMinor: 350,
    avgCookMin: 4,
    rev: dish.rev + 1,
  });
  expect(edited.optionGroups[0]).toEqual(dish.optionGroups[0]);
  expect(await owner.call('GET /dishes')).toEqual([edited]);
  expect(await socket.received('menu.changed')).toHaveLength(1);
});

test('a copy shares no ids with its source and follows it', async () => {
  const { owner, addDish } = await startRestaurant();
  const tea = await addDish('Tea', 300, { optionGroups: SIZES });
  await addDish('Coffee', 300);
  const copy = await owner.call('POST /dishes', {
    body: { ...tea, names: { en: 'Chai' } },
  });
  expect(JSON.stringify(copy)).not.toContain(tea.id);
  expect(copy.optionGroups[0]?.choices[0]?.id).not.toBe(
    tea.optionGroups[0]?.choices[0]?.id,
  );
  expect(await listed(owner)).toEqual(['Tea', 'Chai', 'Coffee']);
});

test('a dish that changes category goes to its end', async () => {
  const { owner, addDish } = await startRestaurant();
  const tea = await addDish('Tea', 300);
  const { id: categoryId } = await addCategory(owner, 'Drinks');
  for (const name of ['Cola', 'Water'])
    await addDish(name, 200, { categoryId });
  await owner.call('PATCH /dishes/:id', { params: tea, body: { categoryId } });
  expect(await listed(owner)).toEqual(['Cola', 'Water', 'Tea']);
});

test.each<[string, Partial<DishInput>]>([
  ['names.en', { names: { es: 'Té' } }],
  ['names.en', { names: { en: '  ' } }],
  ['priceMinor', { priceMinor: -1 }],
  ['optionGroups.0.min', { optionGroups: [group('Size', 2, 1, 'S', 'L')] }],
  ['optionGroups.0.max', { optionGroups: [group('Size', 1, 3, 'S', 'L')] }],
  [
    'optionGroups.0.choices.1.names.en',
    { optionGroups: [group('Size', 1, 1, 'S', '')] },
  ],
  [
    'priceMinor',
    {
      optionGroups: [
        {
          ...group('Size', 0, 1),
          choices: [{ names: { en: 'Half' }, priceDeltaMinor: -301 }],
        },
      ],
    },
  ],
  [
    'optionGroups',
    {
      optionGroups: Array.from({ length: 31 }, () => group('Size', 0, 1, 'S')),
    },
  ],
])(
  'a fault in %s is refused by its field, and the dish is left alone',
  async (field, body) => {
    const { owner, addDish } = await startRestaurant();
    const dish = await addDish('Tea', 300);
    const refusal = await owner.attempt('PATCH /dishes/:id', {
      params: dish,
      body,
    });
    expect([refusal.status, Object.keys(refusal.body.fields ?? {})]).toEqual([
      400,
      [field],
    ]);
    expect(await owner.call('GET /dishes')).toEqual([dish]);
  },
);

test('a chef selling out and an admin editing at the same moment lose neither change', async () => {
  const { owner, hire, addDish } = await startRestaurant();
  const chef = await hire('chef');
  const dish = await addDish('Tea', 300, { optionGroups: SIZES });
  const choiceId = dish.optionGroups[0]?.choices[0]?.id ?? '';
  await Promise.all([
    chef.call('PATCH /dishes/:id', {
      params: dish,
      body: { available: false },
    }),
    chef.call('PATCH /dishes/:id/choices/:choiceId', {
      params: { id: dish.id, choiceId },
      body: { available: false },
    }),
    owner.call('PATCH /dishes/:id', {
      params: dish,
      body: {
        optionGroups: withChoices(dish, {
          available: undefined,
          priceDeltaMinor: 50,
        }),
      },
    }),
  ]);
  expect(await owner.call('GET /dishes')).toMatchObject([
    {
      available: false,
      optionGroups: [
        {
          choices: [
            { available: false, priceDeltaMinor: 50 },
            { available: true },
          ],
        },
      ],
    },
  ]);
});

test('an edit from an old revision is refused with the dish as it now is', async () => {
  const { owner, addDish } = await startRestaurant();
  const dish = await addDish('Tea', 300);
  const setPrice = (priceMinor: number) =>
    owner.attempt('PATCH /dishes/:id', {
      params: dish,
      body: { priceMinor, seenRev: dish.rev },
    });
  expect((await setPrice(350)).status).toBe(200);
  expect(await setPrice(400)).toMatchObject({
    status: 409,
    body: { code: 'edit_conflict', dish: { priceMinor: 350 } },
  });
});

test('other roles may set their own fields and nothing else', async () => {
  const { hire, addDish } = await startRestaurant();
  const dish = await addDish('Tea', 300, { optionGroups: SIZES });
  const edits = {
    available: { available: false },
    choices: { optionGroups: withChoices(dish, { available: false }) },
    stock: { stockLinks: [] },
    price: { priceMinor: 1 },
    choicePrice: {
      optionGroups: withChoices(dish, { available: false, priceDeltaMinor: 1 }),
    },
    noOptions: { optionGroups: [] },
  };
  for (const [role, expected] of [
    ['chef', ['available', 'choices']],
    ['manager', ['available', 'choices', 'stock']],
    ['backoffice', ['stock']],
    ['waiter', []],
  ] as const) {
    const client = await hire(role);
    for (const [name, body] of Object.entries(edits)) {
      const { status } = await client.attempt('PATCH /dishes/:id', {
        params: dish,
        body,
      });
      expect(status, `${role}: ${name}`).toBe(
        expected.some((one) => one === name) ? 200 : 403,
      );
    }
    expect(
      (await client.attempt('DELETE /dishes/:id', { params: dish })).status,
    ).toBe(403);
  }
});

test('deleting a dish leaves its orders as they were', async () => {
  const { owner, addDish, seatGuest } = await startRestaurant();
  const dish = await addDish('Tea', 300);
  await order(await seatGuest(), dish);
  await owner.call('DELETE /dishes/:id', { params: dish });
  expect(await listed(owner)).toEqual([]);
  expect(await owner.call('GET /order-items')).toMatchObject([
    { name: 'Tea', unitPriceMinor: 300 },
  ]);
});
