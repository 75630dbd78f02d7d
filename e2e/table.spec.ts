import { order } from '../server/src/testing/restaurant';
import { payAndClose } from '../server/src/testing/shortcuts';
import { cartLines, fillCart, orderCard, sendButton } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { addTicket } from './support/seeding';
import { button, expectText, openTab, press } from './support/steps';

test('acceptance check 7: calling the waiter twice leaves one open request', async ({
  restaurant,
  guestPage,
}) => {
  const guest = await guestPage();
  await openTab(guest, 'My table');
  for (let tap = 0; tap < 2; tap++) {
    const answered = guest.waitForResponse(
      (reply) =>
        reply.request().method() === 'POST' &&
        reply.url().endsWith('/requests'),
    );
    await press(guest, 'Call waiter');
    expect((await answered).ok()).toBe(true);
  }
  await expectText(guest, 'A waiter has been called');
  expect(await restaurant.owner.call('GET /requests')).toMatchObject([
    { type: 'callWaiter', status: 'open' },
  ]);
  await expectAccessible(guest);
});

test("a phone follows another phone's order live, and can order it again", async ({
  restaurant,
  guestPage,
}) => {
  const soup = await restaurant.addDish('Soup', 500, { avgCookMin: 12 });
  const friend = await restaurant.seatGuest();
  const guest = await guestPage(friend.table);
  await openTab(guest, 'My table');
  await expectText(guest, 'Nothing ordered yet');

  const { items } = await order(friend, soup);
  const card = orderCard(guest, 1);
  await expect(card).toContainText(/at least 12 min.*Sent/);
  for (const [status, words] of [
    ['preparing', /about 12 min left.*Preparing/],
    ['ready', /Ready/],
    ['served', /Served/],
  ] as const) {
    await restaurant.owner.call('PATCH /order-items/:id', {
      params: { id: items[0].id },
      body: { status },
    });
    await expect(card).toContainText(words);
  }
  await expectAccessible(guest);

  await press(guest, 'Rate');
  await expect(guest.getByRole('dialog')).toBeVisible();
  await guest.keyboard.press('Escape');
  await press(guest, 'Order again');
  await expect(cartLines(guest, 'Soup')).toBeVisible();
});

test('asking for the bill is confirmed first, and stops ordering until the table is reopened', async ({
  restaurant,
  guestPage,
}) => {
  const { guest: friend } = await addTicket(restaurant, 'Soup');
  const guest = await guestPage(friend.table);
  await fillCart(guest, 'Soup');
  await openTab(guest, 'My table');
  await press(guest, 'Request bill');
  await expectText(guest, /Your cart has not been sent/);
  expect(await restaurant.owner.call('GET /requests')).toEqual([]);
  await guest
    .getByRole('dialog')
    .getByRole('button', { name: 'Request bill' })
    .click();
  await expect(button(guest, 'View bill')).toBeVisible();

  await openTab(guest, 'Cart');
  await expect(sendButton(guest)).toBeDisabled();
  await restaurant.owner.call('POST /sessions/:id/reopen', {
    params: { id: friend.session.id },
  });
  await expect(sendButton(guest)).toBeEnabled();
});

test('a phone whose Session has closed sends nothing, sees nothing of the next party, and rejoins only by a tap', async ({
  restaurant,
  guestPage,
}) => {
  const { owner } = restaurant;
  const soup = await restaurant.addDish('Soup', 500);
  const table = await restaurant.addTable();
  const guest = await guestPage(table);
  await fillCart(guest, 'Soup');

  const [{ id }] = await owner.call('GET /sessions');
  await payAndClose(owner, id);
  await expectText(guest, 'Your visit has ended');
  await expectText(guest, 'What was left in your cart was not ordered');
  await expectAccessible(guest);

  await order(await restaurant.seatGuest(table), soup);
  for (const path of ['/guest/cart', '/guest/table', `/t/${table.code}`]) {
    await guest.goto(path);
    await expectText(guest, 'Your visit has ended');
    await expect(guest.getByText('Soup')).toHaveCount(0);
  }
  expect((await owner.call('GET /sessions'))[0].phones).toHaveLength(1);

  await press(guest, 'Join this table again');
  await openTab(guest, 'Cart');
  await expectText(guest, 'Your cart is empty');
});

test('a removed phone is told, and a reload does not bring it back', async ({
  restaurant,
  guestPage,
}) => {
  const table = await restaurant.addTable();
  const guest = await guestPage(table);
  await openTab(guest, 'My table');
  const [{ id, phones }] = await restaurant.owner.call('GET /sessions');
  await restaurant.owner.call('DELETE /sessions/:id/phones/:phoneId', {
    params: { id, phoneId: phones[0].id },
  });
  await expectText(guest, 'Your visit has ended');
  await guest.goto(`/t/${table.code}`);
  await expectText(guest, 'Your visit has ended');
  expect((await restaurant.owner.call('GET /sessions'))[0].phones).toEqual([]);
});
