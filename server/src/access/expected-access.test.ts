import { describe, expect, test } from 'vitest';
import { API } from '@tableside/core/api';
import { furnishedServer, MARK } from '../testing/furnished';
import { MENU_ROWS } from './testing/menu-rows';
import { OFFICE_ROWS } from './testing/office-rows';
import { ANYONE } from './testing/rows';
import { SERVICE_ROWS } from './testing/service-rows';

const EXPECTED = { ...OFFICE_ROWS, ...MENU_ROWS, ...SERVICE_ROWS };

const routeOf = (row) => row.split(' ').slice(0, 2).join(' ');

test('every endpoint has a row', () => {
  expect([...new Set(Object.keys(EXPECTED).map(routeOf))].sort()).toEqual(
    Object.keys(API).sort(),
  );
});

/** Every stored row of one restaurant. */
async function storedRows({ db }, restaurantId) {
  const tables = (await db.introspection.getTables()).filter(
    ({ name, columns }) =>
      name === 'restaurants' ||
      columns.some((column) => column.name === 'restaurantId'),
  );
  return Promise.all(
    tables.map(({ name }) =>
      db
        .selectFrom(name)
        .selectAll()
        .where(
          name === 'restaurants' ? 'id' : 'restaurantId',
          '=',
          restaurantId,
        )
        .execute(),
    ),
  );
}

describe.each(Object.entries(EXPECTED))(
  '%s',
  (row, [who, requestFor = () => ({}), otherwise]) => {
    const allowed = who.split(' ');

    test(`is for ${who === ANYONE ? 'anyone' : who}`, async () => {
      const { server, callers, outsiders, records } = await furnishedServer();
      const attemptAs = async (client) =>
        client.attempt(routeOf(row), await requestFor(records));
      const before = await storedRows(server.services, records.restaurant.id);

      for (const [name, client] of Object.entries(callers).filter(
        ([name]) => !allowed.includes(name),
      )) {
        const refusals = { nobody: [401], pastGuest: [403, 404, 409] }[
          name
        ] ?? [403];
        expect(refusals, name).toContain((await attemptAs(client)).status);
      }
      for (const [name, client] of who === ANYONE
        ? []
        : Object.entries(outsiders)) {
        const { status, body } = await attemptAs(client);
        expect(status, `${name} of another restaurant`).toBeLessThan(500);
        expect(
          Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body),
        ).not.toMatch(
          new RegExp(`\\b${MARK}\\b|${records.restaurant.id}`, 'i'),
        );
      }
      expect(await storedRows(server.services, records.restaurant.id)).toEqual(
        before,
      );

      const [first, ...later] = allowed;
      const { status, body } = await attemptAs(callers[first]);
      expect(
        status < 300 ? undefined : status,
        `${first}: ${body.message}`,
      ).toBe(otherwise);
      // The first call may have used the record up, so the others only have to get past the door.
      for (const name of later)
        expect([401, 403, 500], name).not.toContain(
          (await attemptAs(callers[name])).status,
        );
    });
  },
);
