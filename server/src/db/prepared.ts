import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './schema';

/** No stored text holds NUL, so a value that starts with it can only be a placeholder. */
const PLACEHOLDER = '\0';

/**
 * A query that is built once and then only given its values, for the path of an order, where
 * building costs as much as running. `build` must use each value as it is, with no branching on it.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const templates = new WeakMap<
    Db,
    { query: CompiledQuery<Row>; names: (keyof Values | undefined)[] }
  >();

  function compile(db: Db, example: Values) {
    const keys = Object.keys(example) as (keyof Values & string)[];
    const query = build(
      db,
      Object.fromEntries(keys.map((key) => [key, PLACEHOLDER + key])) as Values,
    ).compile();
    const template = {
      query,
      names: query.parameters.map((value) =>
        keys.find((key) => value === PLACEHOLDER + key),
      ),
    };
    templates.set(db, template);
    return template;
  }

  return async (db, values) => {
    const { query, names } = templates.get(db) ?? compile(db, values);
    const parameters = names.map((name, index) =>
      name ? values[name] : query.parameters[index],
    );
    const { sql, query: node, queryId } = query;
    return (
      await db.executeQuery<Row>({ sql, query: node, queryId, parameters })
    ).rows;
  };
}
