import sharp from 'sharp';
import { ROLES, type Role } from '@tableside/core/roles';
import type { ApiClient } from './api-client';
import { openRestaurant, order, signIn } from './restaurant';
import { move, payAndClose, payInCash } from './shortcuts';
import { startServer } from './test-server';

export function fileForm(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
): FormData {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  return form;
}

export async function pictureForm(): Promise<FormData> {
  const picture = sharp({
    create: { width: 8, height: 8, channels: 3, background: 'green' },
  });
  return fileForm('dish.png', new Uint8Array(await picture.png().toBuffer()));
}

/** Marks every text of the restaurant, so that a leak to another shows in any reply. */
export const MARK = 'Ours';

/** A restaurant with one record of every kind, every kind of caller, and a second restaurant beside it. */
export async function furnishedServer() {
  const server = await startServer({
    CARD_GATEWAY: 'test',
    ORDER_RATE_LIMIT: '1000',
  });
  const { owner, restaurant, hire, addDish, addTable, seatGuest, advance } =
    await openRestaurant(server, { name: MARK });
  const names = { en: MARK };
  const seat = async (label: string) =>
    seatGuest(await addTable(`${MARK} ${label}`));

  await owner.call('POST /languages', { body: { code: 'fr', name: MARK } });
  const category = await owner.call('POST /categories', { body: { names } });
  const slot = await owner.call('POST /time-slots', {
    body: { name: MARK, days: [1], start: '07:00', end: '11:00' },
  });
  const stockItem = await owner.call('POST /stock-items', {
    body: { name: MARK, unit: 'kg', qty: 5, reorderLevel: 1 },
  });
  const { photoUrl } = await owner.call('POST /photos', {
    body: await pictureForm(),
  });
  const dish = await addDish(MARK, 500, {
    photoUrl,
    optionGroups: [{ names, min: 0, max: 1, choices: [{ names }] }],
  });

  const [guest, pastGuest, paid, billed] = [
    await seat('eating'),
    await seat('gone'),
    await seat('paid'),
    await seat('billed'),
  ];
  const [newItem, readyItem, servedItem, cancelledItem] = (
    await order(guest, dish, dish, dish, dish)
  ).items;
  const [ratedItem] = (await order(billed, dish)).items;
  if (!newItem || !readyItem || !servedItem || !cancelledItem || !ratedItem)
    throw new Error('An item is missing.');
  await advance(readyItem, 'ready');
  for (const item of [servedItem, ratedItem]) await advance(item, 'served');
  await move(owner, cancelledItem, 'cancelled');
  const complaint = await billed.call('POST /ratings', {
    body: { dishId: dish.id, stars: 1, comment: MARK },
  });
  const request = await billed.call('POST /requests', {
    body: { type: 'bill' },
  });
  const bill = await guest.call('POST /bills', { body: {} });
  await payAndClose(owner, pastGuest.session.id);
  await payInCash(owner, paid.session.id);

  const staff = {} as Record<Role, ApiClient>;
  for (const role of ROLES) staff[role] = await hire(role);
  const elsewhere = await openRestaurant(server);
  const phone = (await owner.call('GET /sessions')).find(
    ({ id }) => id === billed.session.id,
  )?.phones[0];

  return {
    server,
    callers: {
      ...staff,
      guest,
      pastGuest,
      unemployed: await signIn(server, 'nobody@example.com'),
      nobody: server.anyone,
    },
    outsiders: {
      staff: await elsewhere.hire(...ROLES),
      guest: await elsewhere.seatGuest(),
    },
    records: {
      restaurant,
      category,
      slot,
      stockItem,
      dish,
      newItem,
      readyItem,
      cancelledItem,
      complaint,
      request,
      bill,
      phone,
      choice: dish.optionGroups[0]?.choices[0],
      photo: { id: photoUrl.split('/').at(-1) },
      colleague: await owner.call('POST /staff', {
        body: { email: `${MARK}@example.com`, role: 'waiter' },
      }),
      freeTable: await addTable(`${MARK} free`),
      session: guest.session,
      paidSession: paid.session,
      billedSession: billed.session,
    },
  };
}
