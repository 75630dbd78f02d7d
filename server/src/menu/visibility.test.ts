import { expect, test } from 'vitest';
import { addSlot, group, listed } from '../testing/menu';
import { menuDishes } from '../testing/shortcuts';
import { order } from '../testing/restaurant';
import { startRestaurant } from '../testing/test-server';

test("slots follow the restaurant's zone, not the server's or the phone's", async () => {
  const { server, owner, addDish, seatGuest } = await startRestaurant({
    timeZone: 'America/Los_Angeles',
    at: '2027-01-15T16:00:00Z',
  });
  const { id } = await addSlot(owner, 'Breakfast', '07:00', '11:00');
  await addDish('Eggs', 600, { timeSlotIds: [id] });
  expect(await (await seatGuest()).call('GET /menu')).toMatchObject({
    validUntil: '2027-01-15T19:00:00.000Z',
    openSlots: [{ name: 'Breakfast', end: '11:00' }],
    categories: [{ dishes: [{ name: 'Eggs' }] }],
  });
  expect(await listed(owner, { at: '2027-01-16T01:00+09:00' })).toEqual([
    'Eggs',
  ]);

  server.setTime('2027-01-15T20:00:00Z');
  expect(await listed(await seatGuest())).toEqual([]);
});

test('an overnight slot belongs to the day on which it starts, in the menu and in its reasons', async () => {
  const { owner, addDish } = await startRestaurant({
    timeZone: 'Europe/Berlin',
  });
  const slot = await addSlot(owner, 'Late', '22:00', '02:00', [5]);
  const { id } = await addDish('Kebab', 700, { timeSlotIds: [slot.id] });

  for (const [local, until] of [
    ['2027-01-15T01:00', '2027-01-15T22:00'],
    ['2027-01-15T22:00', null],
    ['2027-01-16T00:00', null],
    ['2027-01-16T01:59', null],
    ['2027-01-16T02:00', '2027-01-22T22:00'],
    ['2027-01-16T23:00', '2027-01-22T22:00'],
  ] as const) {
    const { at, hidden } = await owner.call('GET /menu/visibility', {
      query: { local },
    });
    expect(Date.parse(at)).toBe(Date.parse(`${local}+01:00`));
    expect(hidden, local).toEqual(
      until ? { [id]: { kind: 'outOfSlot', until } } : {},
    );
    expect(await listed(owner, { at }), local).toEqual(until ? [] : ['Kebab']);
  }
});

test('of the open slots, the one that ends soonest comes first', async () => {
  const { owner } = await startRestaurant({ at: '2027-01-15T19:00:00Z' });
  await addSlot(owner, 'Bar', '12:00', '01:00');
  await addSlot(owner, 'Kitchen', '12:30', '22:00');
  await addSlot(owner, 'Happy hour', '18:00', '20:00');
  const { openSlots } = await owner.call('GET /menu');
  expect(openSlots.map(({ end }) => end)).toEqual(['20:00', '22:00', '01:00']);
});

test('a sold-out topping goes alone; a required group with nothing left hides its dish', async () => {
  const { hire, addDish, seatGuest, owner } = await startRestaurant();
  const [chef, guest] = [await hire('chef'), await seatGuest()];
  const { id, optionGroups } = await addDish('Pizza', 900, {
    optionGroups: [
      group('Base', 1, 1, 'Thin', 'Deep'),
      group('Toppings', 0, 2, 'Olives', 'Ham'),
    ],
  });
  async function sellOut(name: string) {
    const choice = optionGroups
      .flatMap(({ choices }) => choices)
      .find(({ names }) => names.en === name);
    await chef.call('PATCH /dishes/:id/choices/:choiceId', {
      params: { id, choiceId: choice?.id ?? '' },
      body: { available: false },
    });
  }

  await sellOut('Olives');
  await sellOut('Thin');
  expect(await menuDishes(guest)).toMatchObject([
    {
      optionGroups: [
        { choices: [{ name: 'Deep' }] },
        { choices: [{ name: 'Ham' }] },
      ],
    },
  ]);

  await sellOut('Deep');
  expect(await listed(guest)).toEqual([]);
  expect((await owner.call('GET /menu/visibility')).hidden).toEqual({
    [id]: { kind: 'choiceUnavailable', groupName: 'Base' },
  });
});

test('each hidden dish says why, and a time is promised only if it will then appear', async () => {
  const { owner, addDish, seatGuest, advance } = await startRestaurant({
    at: '2027-01-15T12:30:00Z',
  });
  const breakfast = await addSlot(owner, 'Breakfast', '07:00', '11:00');
  const dinner = await addSlot(owner, 'Dinner', '18:00', '22:00');
  const eggs = await owner.call('POST /stock-items', {
    body: { name: 'Eggs', unit: 'pcs', qty: 1, reorderLevel: 0 },
  });
  const soup = await addDish('Soup', 500);
  const ramen = await addDish('Ramen', 900, {
    timeSlotIds: [breakfast.id, dinner.id],
  });
  const cake = await addDish('Cake', 400, {
    available: false,
    timeSlotIds: [dinner.id],
  });
  const omelette = await addDish('Omelette', 700, {
    stockLinks: [{ stockItemId: eggs.id, qtyPerServing: 1 }],
  });
  const guest = await seatGuest();
  for (const item of (await order(guest, omelette)).items)
    await advance(item, 'served');

  const visibility = await owner.call('GET /menu/visibility');
  expect(visibility).toMatchObject({
    local: '2027-01-15T12:30',
    today: '2027-01-15',
  });
  expect(visibility.hidden).toEqual({
    [ramen.id]: { kind: 'outOfSlot', until: '2027-01-15T18:00' },
    [cake.id]: { kind: 'unavailable' },
    [omelette.id]: { kind: 'outOfStock', stockItemName: 'Eggs' },
  });
  expect(await listed(guest)).toEqual(['Soup']);
  const absence = ({ id }: { id: string }) =>
    guest.call('GET /menu/dishes/:id/absence', { params: { id } });
  expect([await absence(soup), await absence(ramen)]).toEqual([
    { reason: null },
    { reason: 'outOfSlot' },
  ]);
});

test('a preview time that the clocks skip becomes the moment they jump', async () => {
  const { owner } = await startRestaurant({ timeZone: 'Europe/Berlin' });
  expect(
    await owner.call('GET /menu/visibility', {
      query: { local: '2027-03-28T02:30' },
    }),
  ).toMatchObject({
    at: '2027-03-28T01:00:00.000Z',
    local: '2027-03-28T03:00',
  });
});

test('only admins and managers preview, and only at real local times', async () => {
  const { owner, hire, seatGuest } = await startRestaurant();
  for (const client of [await hire('waiter'), await seatGuest()]) {
    expect(
      (
        await client.attempt('GET /menu', {
          query: { at: '2027-01-15T12:00Z' },
        })
      ).status,
    ).toBe(403);
    expect((await client.attempt('GET /menu/visibility')).status).toBe(403);
  }
  for (const local of [
    '2027-02-30T12:00',
    '2027-01-15T12:00Z',
    '0001-01-01T00:00',
    'noon',
  ])
    expect(
      (await owner.attempt('GET /menu/visibility', { query: { local } }))
        .status,
      local,
    ).toBe(400);
});
