import type { Compilable } from 'kysely';
import type { Statement } from './engine';
import type { Db } from './schema';

// For the path of an order, where building a query costs as much as running it. Each is built once
// and then only given its values, so `build` must use each value as it is, with no branching on it.

type Build<Values, Row> = (db: Db, values: Values) => Compilable<Row>;

/** No stored text holds NUL, so a value that starts with it can only be a placeholder. */
const PLACEHOLDER = '\0';

let preparedCount = 0;

function prepare<Values extends object, Row>(
  build: Build<Values, Row>,
  sendAhead: boolean,
): (db: Db, values: Values) => Promise<{ rows: Row[] }> {
  const name = `prepared_${++preparedCount}`;
  const templates = new WeakMap<Db, (values: Values) => Statement<Row>>();

  function compile(db: Db, example: Values) {
    const keys = Object.keys(example) as (keyof Values & string)[];
    const { sql, query, queryId, parameters } = build(
      db,
      Object.fromEntries(keys.map((key) => [key, PLACEHOLDER + key])) as Values,
    ).compile();
    const slots = parameters.map((value) =>
      keys.find((key) => value === PLACEHOLDER + key),
    );
    const template = (values: Values) => ({
      name,
      sendAhead,
      sql,
      query,
      queryId,
      parameters: slots.map((key, at) => (key ? values[key] : parameters[at])),
    });
    templates.set(db, template);
    return template;
  }

  return (db, values) =>
    db.executeQuery((templates.get(db) ?? compile(db, values))(values));
}

/** Resolves to the first row. */
export function preparedRead<Values extends object, Row>(
  build: Build<Values, Row>,
): (db: Db, values: Values) => Promise<Row | undefined> {
  const run = prepare(build, false);
  return async (db, values) => (await run(db, values)).rows[0];
}

/** For a write that only the database's own trouble can fail, since it is sent ahead. */
export function preparedWrite<Values extends object>(
  build: Build<Values, unknown>,
): (db: Db, values: Values) => Promise<unknown> {
  return prepare(build, true);
}
