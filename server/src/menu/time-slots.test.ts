import { expect, test } from 'vitest';
import { addSlot, listed } from '../testing/menu';
import { startRestaurant } from '../testing/test-server';

test('editing a slot changes the menu at once, and is checked as a whole', async () => {
  const { owner, addDish } = await startRestaurant({
    at: '2027-01-15T12:00:00Z',
  });
  const { id } = await addSlot(owner, 'Breakfast', '07:00', '11:00');
  await addDish('Eggs', 600, { timeSlotIds: [id] });
  const edit = (body: object) =>
    owner.attempt('PATCH /time-slots/:id', { params: { id }, body });
  expect(await listed(owner)).toEqual([]);

  expect((await edit({ end: '24:00' })).body).toMatchObject({
    name: 'Breakfast',
    start: '07:00',
    end: '24:00',
  });
  expect(await listed(owner)).toEqual(['Eggs']);

  for (const body of [
    { end: '07:00' },
    { days: [] },
    { start: '24:00' },
    { name: ' ' },
  ])
    expect(Object.keys((await edit(body)).body.fields ?? {})).toEqual(
      Object.keys(body),
    );
  expect((await edit({ end: '10:00', was: { end: '11:00' } })).status).toBe(
    409,
  );
});

test('deleting a slot in use is refused, naming its dishes', async () => {
  const { owner, addDish } = await startRestaurant();
  const { id } = await addSlot(owner, 'Breakfast', '07:00', '11:00');
  const dishes = [
    await addDish('Eggs', 600, { timeSlotIds: [id] }),
    await addDish('Toast', 300, { timeSlotIds: [id] }),
  ];
  expect(
    await owner.attempt('DELETE /time-slots/:id', { params: { id } }),
  ).toMatchObject({
    status: 409,
    body: {
      code: 'slot_in_use',
      message: expect.stringContaining('Eggs and Toast'),
      dishes: [{ name: 'Eggs' }, { name: 'Toast' }],
    },
  });

  for (const dish of dishes)
    await owner.call('PATCH /dishes/:id', {
      params: dish,
      body: { timeSlotIds: [] },
    });
  await owner.call('DELETE /time-slots/:id', { params: { id } });
  expect(await owner.call('GET /time-slots')).toEqual([]);
});
