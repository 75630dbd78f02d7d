import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { EventBus } from '../live/event-bus';
import { StartupError } from '../startup-error';
import { sentAhead, type Engine } from './engine';
import { openRelay } from './postgres-relay';
import { writingOn } from './postgres-writing';
import type { Db } from './schema';

// Every bigint that we store is within the range of exact JavaScript integers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export async function openPostgres(
  connectionString: string,
  events: EventBus,
  log: Logger,
): Promise<Engine> {
  const settings: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // A frozen process must not hold a restaurant's write lock for ever.
    idle_in_transaction_session_timeout: 30_000,
  };
  const relay = await openRelay(settings, events, log).catch(
    (error: Error & { code?: string }) => {
      throw new StartupError(
        `The database in DATABASE_URL cannot be reached: ${error.message || error.code}`,
      );
    },
  );

  const pool = new pg.Pool({ ...settings, pipeline: true });
  // Without listeners, a connection that breaks between queries would end the process.
  pool.on('error', (error) =>
    log.warn({ reason: error.message }, 'a database connection was lost'),
  );
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  return {
    db,
    laneOf: (scope) => scope,
    async transaction(lane, run) {
      const client = await pool.connect();
      const writing = writingOn(client);
      try {
        await writing.executeQuery(sentAhead('begin'));
        await sql`select pg_advisory_xact_lock(hashtextextended(${lane}, 0))`.execute(
          writing,
        );
        await run(writing);
        await sql`commit`.execute(writing);
      } catch (error) {
        // Closing the connection rolls back.
        client.release(true);
        throw error;
      }
      client.release();
    },
    relay: relay.send,
    async close() {
      await relay.close();
      await pool.end();
    },
  };
}
