import { expect, test } from './support/fixtures';
import { expectText } from './support/steps';

test('the app loads over plain http, within its content policy', async ({
  staffPage,
}) => {
  const page = await staffPage('chef');
  await expect(page).toHaveURL(/\/app\/kitchen/);
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);

  await expectText(page, 'Queue clear');

  await page.evaluate(() => {
    window.blocked = [];
    new ReportingObserver(
      (reports) =>
        window.blocked.push(...reports.map(({ body }) => body.blockedURL)),
      { types: ['csp-violation'], buffered: true },
    ).observe();
    // Reports come in order, so once this one is in, so are all of the app's.
    document.head.append(
      Object.assign(document.createElement('script'), { src: 'data:,' }),
    );
  });
  // zod tries `eval` once, and does without it when refused.
  const blocked = () =>
    page.evaluate(() => window.blocked.filter((url) => url !== 'eval'));
  await expect.poll(blocked).toEqual(['data']);
});

test('a restart keeps the data, the port and the clock', async ({
  server,
  restaurant,
}) => {
  await server.passTime(3_600_000);
  await restaurant.addTable('Patio');
  await server.kill();
  await server.restart();

  expect(await restaurant.owner.call('GET /tables')).toMatchObject([
    { label: 'Patio' },
  ]);
  const { session } = await restaurant.seatGuest();
  expect(Date.parse(session.openedAt)).toBeGreaterThan(Date.now() + 3_500_000);
});
