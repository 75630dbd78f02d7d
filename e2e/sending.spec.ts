import { cartLines, fillCart, orderCard, sendButton } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { expectText, openTab, press } from './support/steps';

const SEND = /^POST \/orders /;

test.beforeEach(async ({ restaurant }) => {
  await restaurant.addDish('Soup', 500);
  await restaurant.addDish('Bread', 200);
});

test('acceptance check 10: in airplane mode the order is not sent and the cart is kept', async ({
  restaurant,
  guestPage,
}) => {
  const guest = await guestPage();
  await fillCart(guest, 'Soup');
  await guest.context().setOffline(true);
  await sendButton(guest).click();
  await expectText(guest, 'No connection – order not sent');
  await expect(cartLines(guest, 'Soup')).toBeVisible();
  await expectAccessible(guest);

  await guest.context().setOffline(false);
  await guest.reload();
  await expect(cartLines(guest, 'Soup')).toBeVisible();
  expect(await restaurant.owner.call('GET /order-items')).toEqual([]);

  await sendButton(guest).click();
  await expect(orderCard(guest, 1)).toContainText('1 × Soup');
});

test('a double tap and a lost reply each make one ticket, and ordering again makes another', async ({
  restaurant,
  guestPage,
  wifi,
}) => {
  const tickets = async () =>
    (await restaurant.owner.call('GET /order-items')).map(
      (item) => item.orderNumber,
    );
  const guest = await guestPage(await restaurant.addTable(), { via: wifi });

  await fillCart(guest, 'Soup');
  await sendButton(guest).dblclick({ delay: 80, position: { x: 60, y: 26 } });
  await expect(orderCard(guest, 1)).toBeVisible();
  expect(await tickets()).toEqual([1]);
  expect(await restaurant.owner.call('GET /requests')).toEqual([]);

  await fillCart(guest, 'Soup');
  const lost = wifi.loseReplyTo(SEND);
  await sendButton(guest).click();
  await lost;
  await expectText(guest, 'Your order is not confirmed yet');
  await expect(
    guest.getByRole('button', { name: 'One more Soup' }),
  ).toBeDisabled();
  await expectAccessible(guest);

  await guest.goto('about:blank');
  wifi.restore();
  // Without a socket nothing settles by itself, so the retry is the guest's own.
  await guest.routeWebSocket(/\/live/, (socket) => socket.close());
  await guest.goto('/guest/cart');
  await press(guest, 'Try again');
  await expect(orderCard(guest, 2)).toBeVisible();
  expect(await tickets()).toEqual([1, 2]);

  await fillCart(guest, 'Soup');
  await sendButton(guest).click();
  await expect(orderCard(guest, 3)).toBeVisible();
  expect(await tickets()).toEqual([1, 2, 3]);
});

test('an unconfirmed order is confirmed by itself when the network returns', async ({
  restaurant,
  guestPage,
  wifi,
}) => {
  const guest = await guestPage(await restaurant.addTable(), { via: wifi });
  await fillCart(guest, 'Soup');
  void wifi.loseReplyTo(SEND);
  await sendButton(guest).click();
  await expectText(guest, 'Your order is not confirmed yet');
  wifi.restore();
  await expectText(guest, 'Order 1 is with the kitchen');
  await expectText(guest, 'Your cart is empty');
  expect(await restaurant.owner.call('GET /order-items')).toHaveLength(1);
});

test('a request that never arrived is reported, and cannot arrive late', async ({
  restaurant,
  guestPage,
  server,
}) => {
  const guest = await guestPage();
  await fillCart(guest, 'Soup');
  await guest.route('**/orders', (route) => route.abort());
  const held = guest.waitForRequest('**/orders');
  await sendButton(guest).click();
  await expectText(guest, /never reached the kitchen/);

  const request = await held;
  const late = await fetch(`${server.url}/orders`, {
    method: 'POST',
    headers: request.headers(),
    body: request.postData(),
  });
  expect(late.status).toBe(409);
  expect(await restaurant.owner.call('GET /order-items')).toEqual([]);
  await expect(sendButton(guest)).toBeEnabled();
});

test('two tabs share one cart and send it once', async ({ guestPage }) => {
  const first = await guestPage();
  await fillCart(first, 'Soup');
  const second = await first.context().newPage();
  await second.goto('/guest/menu');
  await fillCart(second, 'Bread');
  await expect(cartLines(first)).toHaveCount(2);

  await sendButton(second).click();
  await expectText(first, 'Your cart is empty');
  await openTab(first, 'My table');
  await expect(orderCard(first, 1).getByRole('listitem')).toHaveCount(2);
});

test('while ordering is paused the cart shows the message and waits', async ({
  restaurant,
  guestPage,
}) => {
  const guest = await guestPage();
  await fillCart(guest, 'Soup');
  const pause = (paused: boolean) =>
    restaurant.owner.call('PUT /restaurant/ordering', {
      body: { paused, message: 'Back in ten minutes' },
    });
  await pause(true);
  await expectText(guest, 'Back in ten minutes');
  await expect(sendButton(guest)).toBeDisabled();
  await pause(false);
  await sendButton(guest).click();
  await expect(orderCard(guest, 1)).toBeVisible();
});
