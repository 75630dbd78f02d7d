import { expect, expectAccessible, test } from './support/fixtures';
import { button, fill, openTab, press, signInByCode } from './support/steps';

const email = 'sam@example.com';

test('a mistyped address and a wrong code are explained, and staff land on their role’s home', async ({
  server,
  restaurant,
  openPage,
}) => {
  await restaurant.owner.call('POST /staff', {
    body: { email, role: 'cashier' },
  });
  const page = await openPage('/app');
  await fill(page, { 'Email address': 'sam' });
  await press(page, 'Send code');
  await expect(page.getByText('Enter an email address.')).toBeVisible();
  await expectAccessible(page);

  await fill(page, { 'Email address': ' Sam@Example.com' });
  await press(page, 'Send code');
  const code = await server.codeFor(email);
  await expect(page.getByText(/server’s console/)).toBeVisible();
  await fill(page, {
    'Six-digit code': code === '000000' ? '111111' : '000000',
  });
  await expect(
    page.getByText('That code is wrong or has expired.'),
  ).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Six-digit code': code });
  await expect(page.getByRole('heading', { name: 'Cashier' })).toBeVisible();

  await press(page, 'Account SA', 'Sign out');
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Continue with|^Admin$/ }),
  ).toHaveCount(0);
});

test('someone who is invited while signed in can open that restaurant', async ({
  server,
  restaurant,
  openPage,
}) => {
  const page = await openPage('/app');
  await signInByCode(page, server, email);
  await expect(page.getByText('Set up your restaurant')).toBeVisible();
  await expectAccessible(page);
  await restaurant.owner.call('POST /staff', { body: { email, role: 'chef' } });
  await page.reload();
  await press(page, 'Account SA', 'Open');
  await expect(page.getByText('Queue clear')).toBeVisible();
});

test('a guest can sign in without leaving the table', async ({
  server,
  restaurant,
  guestPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const page = await guestPage();
  await openTab(page, 'My table');
  await press(page, 'Sign in');
  await signInByCode(page, server, email);
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  expect(await restaurant.owner.call('GET /sessions')).toMatchObject([
    { guestUserId: expect.any(String) },
  ]);
  await press(page, 'Sign out');
  await expect(button(page, 'Call waiter')).toBeVisible();
});

test.describe('with providers', () => {
  test.use({
    serverEnv: {
      GOOGLE_WEB_CLIENT_ID: 'web-id',
      FACEBOOK_APP_ID: '77',
      FACEBOOK_APP_SECRET: 'secret',
    },
  });

  for (const [name, provider, host, clientId, param] of [
    ['Google', 'google', 'accounts.google.com', 'web-id', 'id_token'],
    ['Facebook', 'facebook', 'www.facebook.com', '77', 'access_token'],
  ]) {
    test(`${name}’s popup hands its token to the server`, async ({
      restaurant,
      openPage,
    }) => {
      const page = await openPage('/app/sign-in', { secure: true });
      // The provider's page is stood in for here, and so is the server's check of the token, which has tests of its own.
      await page.context().route(`https://${host}/**`, (route) => {
        const asked = new URL(route.request().url()).searchParams;
        const back = `${asked.get('redirect_uri')}#${param}=for-${asked.get('client_id')}&state=${asked.get('state')}`;
        return route.fulfill({
          contentType: 'text/html',
          body: `<script>location.replace(${JSON.stringify(back)})</script>`,
        });
      });
      const { token } = await restaurant.hire('chef');
      await page.route('**/auth/social', (route) =>
        route.fulfill({ json: { token } }),
      );

      const sent = page.waitForRequest('**/auth/social');
      await press(page, `Continue with ${name}`);
      expect((await sent).postDataJSON()).toEqual({
        provider,
        token: `for-${clientId}`,
      });
      await expect(page.getByText('Queue clear')).toBeVisible();
    });
  }
});
