import { pino, destination, type Logger } from 'pino';
import { createCallers, type Callers } from './accounts/callers';
import {
  createRecordingGateway,
  type PushGateway,
} from './alerts/push-gateway';
import type { Config } from './config';
import type { Engine } from './db/engine';
import { migrate } from './db/migrate';
import type { Db } from './db/schema';
import { openSqlite } from './db/sqlite';
import { createWriter, type Writer } from './db/writer';
import { createEventBus, type EventBus } from './live/event-bus';
import { createCatalogs, type Catalogs } from './menu/catalogs';
import { createTableFinder, type TableFinder } from './tables/table-codes';

/** The outside world, which tests and the demo replace. */
export interface Surroundings {
  /** Epoch milliseconds. */
  clock: () => number;
  /** Writes a line for the person at the server's console. */
  print: (line: string) => void;
  log: Logger;
  push: PushGateway;
  /** Where the social sign-in providers answer, when not at their own addresses. */
  providers?: { googleKeysUrl: string; facebookGraphUrl: string };
  /** Runs before an existing database is migrated. */
  beforeMigration?: () => Promise<void>;
}

export interface Services extends Surroundings, Writer {
  config: Config;
  /** For reading only. Inside a write, use the transaction's own handle. */
  db: Db;
  events: EventBus;
  callers: Callers;
  catalogs: Catalogs;
  findTable: TableFinder;
  close: () => Promise<void>;
}

async function openEngine(
  config: Config,
  events: EventBus,
  log: Logger,
): Promise<Engine> {
  if (!config.DATABASE_URL) return openSqlite(config.DATA_DIR);
  const { openPostgres } = await import('./db/postgres');
  return openPostgres(config.DATABASE_URL, events, log);
}

export async function openServices(
  config: Config,
  overrides: Partial<Surroundings> = {},
): Promise<Services> {
  const surroundings: Surroundings = {
    clock: Date.now,
    print: console.log,
    log:
      overrides.log ??
      pino({ level: config.LOG_LEVEL }, destination(process.stderr.fd)),
    push: createRecordingGateway(),
    ...overrides,
  };
  const { clock, log } = surroundings;
  const events = createEventBus(log);
  const engine = await openEngine(config, events, log);
  try {
    await migrate(engine, surroundings.beforeMigration);
  } catch (error) {
    await engine.close();
    throw error;
  }
  const writer = createWriter(engine, clock, (committed) => {
    committed.forEach(events.dispatch);
    engine.relay?.(committed);
  });
  return {
    ...surroundings,
    ...writer,
    config,
    db: engine.db,
    events,
    callers: createCallers(engine.db, events, clock),
    catalogs: createCatalogs(engine.db, events, clock),
    findTable: createTableFinder(engine.db, clock),
    async close() {
      await writer.drained();
      await engine.close();
    },
  };
}
