import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
} from 'kysely';
import type pg from 'pg';
import type { Statement } from './engine';
import type { Db } from './schema';

const ignore = () => undefined;

function pipelined(client: pg.PoolClient): DatabaseConnection {
  /** Once rejected it stays so, and with it every later statement that is waited for. */
  let sentAhead: Promise<unknown> = Promise.resolve();
  return {
    async executeQuery<Row>({ name, sql, parameters, sendAhead }: Statement) {
      const answer = client.query<Row & pg.QueryResultRow>({
        name,
        text: sql,
        values: [...parameters],
      });
      answer.catch(ignore);
      if (sendAhead) {
        sentAhead = sentAhead.then(() => answer);
        sentAhead.catch(ignore);
        return { rows: [] };
      }
      await sentAhead;
      const { rows, rowCount } = await answer;
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
    },
    streamQuery() {
      throw new Error('A pipelined connection cannot stream.');
    },
  };
}

const handles = new WeakMap<pg.PoolClient, Db>();

/**
 * The handle for a transaction on this connection. Kysely's own driver neither names statements
 * nor sends one before the last is answered. After any failure, discard the connection.
 */
export function writingOn(client: pg.PoolClient): Db {
  let db = handles.get(client);
  if (db) return db;
  const connection = pipelined(client);
  db = new Kysely({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (of) => new PostgresIntrospector(of),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createDriver: () =>
        Object.assign(new DummyDriver(), {
          acquireConnection: () => Promise.resolve(connection),
        }),
    },
  });
  handles.set(client, db);
  return db;
}
