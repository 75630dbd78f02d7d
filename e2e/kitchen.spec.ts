import { addCategory } from '../server/src/testing/menu';
import { order } from '../server/src/testing/restaurant';
import {
  column,
  countChimes,
  expectLive,
  expectQueue,
  queueOf,
  tickets,
} from './support/board';
import { fillCart, orderCard, sendButton } from './support/cart';
import { expect, expectAccessible, PHONE, test } from './support/fixtures';
import { addLanguage, addTicket } from './support/seeding';
import { button, expectText, openTab, press } from './support/steps';

test('acceptance check 4: a sent order shows under New within 3 s, and the chef is alerted', async ({
  restaurant,
  guestPage,
  staffPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const chef = await staffPage('chef');
  await expectText(chef, 'Queue clear');
  const guest = await guestPage(await restaurant.addTable('7'));
  await fillCart(guest, 'Soup');

  await sendButton(guest).click();
  await expect(tickets(column(chef, 'New'))).toContainText(
    /Table 7 #1.*1 × Soup/,
    { timeout: 3000 },
  );
  await press(chef, 'Alerts, 1 unread');
  await expect(chef.getByRole('dialog')).toContainText(
    /New order.*Table 7 · #1/,
  );
});

test('acceptance check 5: an item marked Ready reaches the waiter board and the guest', async ({
  restaurant,
  guestPage,
  staffPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const chef = await staffPage('chef');
  const waiter = await staffPage('waiter', { viewport: PHONE });
  const guest = await guestPage(await restaurant.addTable('7'));
  await fillCart(guest, 'Soup');
  await sendButton(guest).click();
  await press(chef, 'Start 1 × Soup');
  await expect(orderCard(guest, 1)).toContainText('Preparing');
  await expect(tickets(waiter)).toHaveCount(0);

  await press(chef, 'Ready 1 × Soup');
  await expect(tickets(waiter)).toContainText(/Table 7.*1 × Soup.*Waiting 0:/);
  await expect(orderCard(guest, 1)).toContainText('Ready');

  await press(waiter, 'Served 1 × Soup');
  await expect(orderCard(guest, 1)).toContainText('Served');
  await expectText(chef, 'Queue clear');
  await openTab(chef, 'History');
  await expect(tickets(chef)).toContainText(/Table 7.*1 × Soup.*Served/);
  await expectAccessible(chef);
});

test('an order in Japanese reads in English, or in the language the chef picks, with its note untouched', async ({
  restaurant,
  staffPage,
}) => {
  await addLanguage(restaurant.owner, 'ja');
  const ramen = await restaurant.addDish('Ramen', 900, {
    names: { en: 'Ramen', ja: 'ラーメン' },
    optionGroups: [
      {
        names: { en: 'Extras' },
        min: 0,
        max: 1,
        choices: [{ names: { en: 'Egg', ja: '卵' } }],
      },
    ],
  });
  const guest = await restaurant.seatGuest(undefined, 'ja');
  const note = 'ネギ抜きでお願いします <b>';
  await guest.call('POST /orders', {
    body: {
      allergies: ['peanuts', 'nuts'],
      lines: [
        {
          dishId: ramen.id,
          qty: 2,
          note,
          choiceIds: [ramen.optionGroups[0].choices[0].id],
        },
      ],
    },
  });
  const chef = await staffPage('chef');
  await expect(tickets(chef)).toContainText(
    `Allergy: peanuts, tree nuts2 × RamenEgg${note}`,
  );

  await press(chef, 'Read dishes in another language');
  await chef.getByRole('radio', { name: '日本語' }).click();
  await expect(tickets(chef)).toContainText(`2 × ラーメン卵${note}`);
});

for (const gapMs of [0, 150]) {
  test(`a double tap ${gapMs} ms apart moves one item one step, and spares the ticket that slid up`, async ({
    restaurant,
    staffPage,
  }) => {
    for (const name of ['Soup', 'Stew']) await addTicket(restaurant, name);
    const chef = await staffPage('chef', { viewport: PHONE });
    await expectLive(chef);
    await button(chef, 'Start 1 × Soup').click({ clickCount: 2, delay: gapMs });

    await expectQueue(restaurant.owner, 'Soup preparing', 'Stew new');
    await expect(button(chef, 'Start 1 × Stew')).toBeEnabled();
    expect(await queueOf(restaurant.owner)).toEqual([
      'Soup preparing',
      'Stew new',
    ]);
  });
}

test('two screens that tap the same ticket at once agree, and neither complains', async ({
  restaurant,
  staffPage,
  wifi,
}) => {
  await addTicket(restaurant, 'Soup', 'Stew');
  const slow = await staffPage('chef', { via: wifi });
  const quick = await staffPage('chef');
  await expectLive(slow);

  wifi.blackhole();
  await press(slow, 'Start all, Table T1');
  await press(quick, 'Start 1 × Soup', 'Ready 1 × Soup');
  await expectQueue(restaurant.owner, 'Soup ready', 'Stew new');
  wifi.restore();

  await expectQueue(restaurant.owner, 'Soup ready', 'Stew preparing');
  for (const screen of [slow, quick]) {
    await expect(column(screen, 'Ready')).toContainText('1 × Soup');
    await expect(column(screen, 'Preparing')).toContainText('1 × Stew');
    await expect(tickets(screen)).toHaveCount(2);
    await expect(screen.getByText('did not go through')).toHaveCount(0);
  }
});

test.describe('on a server whose clock is not the tablet’s', () => {
  test.use({ serverTime: '2031-03-04T12:00:00Z' });

  test('timers run on server time and say Late past the cook time', async ({
    server,
    restaurant,
    staffPage,
  }) => {
    await order(
      await restaurant.seatGuest(),
      await restaurant.addDish('Soup', 500, { avgCookMin: 10 }),
    );
    const chef = await staffPage('chef');
    await expect(tickets(chef)).toContainText(/Soup0:\d\d of 10 minStart/);
    await server.passTime(11 * 60_000);
    await expect(tickets(chef)).toContainText(/11:\d\d of 10 min · Late/);
    await expectAccessible(chef);
    await chef.setViewportSize(PHONE);
    await expect(
      chef.getByRole('tab', { name: 'New, 1, running late' }),
    ).toBeVisible();
  });
});

test('a station is remembered, chimes only for its own food, and never calls the queue clear', async ({
  restaurant,
  staffPage,
}) => {
  async function dishAt(station: string, name: string) {
    const { id } = await addCategory(restaurant.owner, station, station);
    return restaurant.addDish(name, 500, { categoryId: id });
  }
  const [steak, tea] = [
    await dishAt('Grill', 'Steak'),
    await dishAt('Bar', 'Tea'),
  ];
  const guest = await restaurant.seatGuest();
  const chef = await staffPage('chef');
  await press(chef, 'Grill');
  await chef.reload();
  await expectText(chef, 'Queue clear');
  const chimes = await countChimes(chef);

  await order(guest, tea);
  await expectText(chef, 'Nothing for Grill');
  expect(await chimes()).toBe(0);

  await order(guest, steak, steak, tea);
  await expect(chef.getByRole('group', { name: 'All day' })).toHaveText(
    'All day2 × Steak',
  );
  await expect(tickets(chef)).not.toContainText('Tea');
  expect(await chimes()).toBe(1);
});

test('a phone shows one column at a time, changed by tab or by swipe', async ({
  restaurant,
  staffPage,
}) => {
  const { items } = await addTicket(restaurant, 'Soup', 'Stew');
  await restaurant.advance(items[1], 'preparing');
  const chef = await staffPage('chef', { viewport: PHONE });
  await expect(column(chef, 'New')).toContainText('Soup');
  await expectAccessible(chef);

  await chef.mouse.move(300, 600);
  await chef.mouse.down();
  await chef.mouse.move(100, 600, { steps: 10 });
  await chef.mouse.up();
  await expect(column(chef, 'Preparing')).toContainText('Stew');
  await openTab(chef, 'Ready, 0');
  await expectText(chef, 'Nothing waiting');
});
