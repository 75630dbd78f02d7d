import { fillCart, sendButton } from './support/cart';
import { expect, test } from './support/fixtures';
import { expectText, openTab, press } from './support/steps';

test('a phone that joins again with an unconfirmed order is told that it went', async ({
  restaurant,
  guestPage,
  wifi,
}) => {
  const { owner } = restaurant;
  await restaurant.addDish('Soup', 500);
  const guest = await guestPage(await restaurant.addTable(), { via: wifi });
  await fillCart(guest, 'Soup');
  void wifi.loseReplyTo(/^POST \/orders /);
  await sendButton(guest).click();
  await expectText(guest, 'Your order is not confirmed yet');

  const [{ id, phones }] = await owner.call('GET /sessions');
  await owner.call('DELETE /sessions/:id/phones/:phoneId', {
    params: { id, phoneId: phones[0].id },
  });
  wifi.restore();
  await press(guest, 'Try again');
  await expectText(guest, 'Your visit has ended');
  await press(guest, 'Join this table again');

  await openTab(guest, 'Cart');
  await expectText(guest, 'Your cart is empty');
  expect(await owner.call('GET /order-items')).toHaveLength(1);
});

test('a phone that was removed while offline learns it as soon as it is back', async ({
  restaurant: { owner, addDish },
  guestPage,
  wifi,
}) => {
  await addDish('Soup', 500);
  const guest = await guestPage(undefined, { via: wifi });
  await openTab(guest, 'My table');
  await expectText(guest, 'Nothing ordered yet');
  wifi.drop();
  await expectText(guest, 'No connection');

  const [{ id, phones }] = await owner.call('GET /sessions');
  await owner.call('DELETE /sessions/:id/phones/:phoneId', {
    params: { id, phoneId: phones[0].id },
  });
  wifi.restore();
  await expectText(guest, 'Your visit has ended');
});
