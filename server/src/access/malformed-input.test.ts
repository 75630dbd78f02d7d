import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { API } from '@tableside/core/api';
import { fileForm, furnishedServer } from '../testing/furnished';

const SEED = Number(process.env.FUZZ_SEED ?? 20270106);
const TRIES = Number(process.env.FUZZ_TRIES ?? 40);

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '__proto__',
    'constructor',
    "'; drop table dishes; --",
    '%',
    '../..',
    '<script>',
    'x'.repeat(5000),
  ),
  fc.constantFrom(
    'en',
    'fr',
    'EUR',
    'UTC',
    '07:00',
    '24:00',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2999-12-31T23:59',
    'a@example.com',
  ),
  fc.string({ unit: 'binary', maxLength: 12 }),
);
const oddNumber = fc.constantFrom(
  -1,
  0,
  1,
  1,
  2,
  0.0005,
  2 ** 31 - 1,
  2 ** 31,
  1e10,
  Number.MAX_SAFE_INTEGER,
  1e308,
);
const anything = fc.oneof(oddText, oddNumber, fc.jsonValue({ maxDepth: 2 }));

/** Values of the schema's shape with real ids in them, so that many get past validation and into the handler. */
function nearlyValid(schema, records, field = '') {
  const inside = (part, name) => nearlyValid(part, records, name);
  const named =
    {
      sessionId: records.session,
      tableId: records.freeTable,
      timeSlotIds: records.slot,
    }[field] ?? records[field.replace(/Ids?$/, '')];
  const shaped = () => {
    if (schema.enum ?? schema.const)
      return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (schema.anyOf)
      return fc.oneof(...schema.anyOf.map((part) => inside(part, field)));
    if (schema.properties) {
      const fields = Object.entries(schema.properties).map(([name, part]) => [
        name,
        inside(part, name),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    if (schema.type === 'object')
      return fc.dictionary(
        fc.constantFrom('en', 'en', 'fr', 'EN', 'x'),
        inside(schema.additionalProperties ?? {}),
        { minKeys: 1, maxKeys: 2 },
      );
    if (schema.type === 'array')
      return fc.array(inside(schema.items, field), { maxLength: 2 });
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'string')
      return /Ids?$/.test(field) && named ? fc.constant(named.id) : oddText;
    return schema.type === 'integer' || schema.type === 'number'
      ? oddNumber
      : anything;
  };
  return fc.oneof(
    { arbitrary: shaped(), weight: 15 },
    { arbitrary: anything, weight: 1 },
  );
}

const RECORD_AT = {
  categories: 'category',
  'time-slots': 'slot',
  dishes: 'dish',
  tables: 'freeTable',
  sessions: 'session',
  'order-items': 'newItem',
  requests: 'request',
  bills: 'bill',
  complaints: 'complaint',
  'stock-items': 'stockItem',
  staff: 'colleague',
};

function requestsFor(route, records) {
  const { query, body, upload } = API[route];
  const valuesOf = (schema) =>
    schema
      ? nearlyValid(
          z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
          records,
        )
      : fc.constant(undefined);
  const param = (real) =>
    fc.oneof(
      { arbitrary: fc.constant(real ?? 'none'), weight: 6 },
      {
        arbitrary: oddText.map((text) => text.toWellFormed() || '-'),
        weight: 1,
      },
    );
  return fc.record({
    params: fc.record({
      id: param(records[RECORD_AT[route.split('/')[1]]]?.id),
      code: param('fr'),
      choiceId: param(records.choice.id),
      phoneId: param(),
      userId: param(records.colleague.userId),
    }),
    query: valuesOf(query).map(
      (given) =>
        given &&
        Object.fromEntries(
          Object.entries(given).map(([name, value]) => [
            name,
            typeof value === 'string' ? value : JSON.stringify(value),
          ]),
        ),
    ),
    body: upload
      ? fc
          .oneof(fc.uint8Array(), oddText)
          .map((content) => fileForm('file', content))
      : valuesOf(body),
  });
}

function expectCleanAnswer({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400)
    expect(body).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
}

test.each(Object.keys(API))('%s answers odd input cleanly', async (route) => {
  const { callers, records } = await furnishedServer();
  const caller =
    callers[API[route].allow.find((audience) => audience in callers)] ??
    callers.admin;
  const { body, query, file } = API[route];
  await fc.assert(
    fc.asyncProperty(requestsFor(route, records), async (request) =>
      expectCleanAnswer(await caller.attempt(route, request)),
    ),
    {
      seed: SEED,
      numRuns: (body || query) && !file ? TRIES : 5,
      endOnFailure: true,
    },
  );
  // Whatever was accepted must still make a menu.
  expectCleanAnswer(await callers.manager.attempt('GET /menu'));
});

test.each([
  ['broken JSON', '/orders', 'application/json', '{"lines":', 400],
  [
    'a poisoned prototype',
    '/orders',
    'application/json',
    '{"__proto__":{"a":1}}',
    400,
  ],
  [
    'deep nesting',
    '/orders',
    'application/json',
    '['.repeat(100_000) + ']'.repeat(100_000),
    400,
  ],
  ['another media type', '/orders', 'application/xml', '<order/>', 415],
  ['JSON in place of a file', '/photos', 'application/json', '{}', 400],
  ['multipart with no boundary', '/photos', 'multipart/form-data', 'x', 400],
  [
    'multipart cut short',
    '/photos',
    'multipart/form-data; boundary=b',
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    400,
  ],
  [
    'a broken escape in the path',
    '/tables/%E0%A4%A/session',
    'application/json',
    '{}',
    400,
  ],
])('%s is refused', async (_, path, type, body, expected) => {
  const { server, callers } = await furnishedServer();
  const { token } = path === '/photos' ? callers.admin : callers.manager;
  const response = await fetch(server.url + path, {
    method: 'POST',
    body,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': type,
      'idempotency-key': 'k',
    },
  });
  expectCleanAnswer({ status: response.status, body: await response.json() });
  expect(response.status).toBe(expected);
});
