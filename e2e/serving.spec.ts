import { expect, test } from './support/fixtures';

test('the app loads over plain http, within its content policy', async ({
  staffPage,
}) => {
  const page = await staffPage('chef');
  await expect(page).toHaveURL(/\/app\/kitchen/);
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);

  const blocked = await page.evaluate(
    () =>
      new Promise((resolve) => {
        new ReportingObserver(
          (reports) => resolve(reports.map(({ body }) => body.toJSON())),
          { types: ['csp-violation'], buffered: true },
        ).observe();
        setTimeout(() => resolve([]), 500);
      }),
  );
  // zod tries `eval` once, and does without it when refused.
  expect(blocked.filter(({ blockedURL }) => blockedURL !== 'eval')).toEqual([]);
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
