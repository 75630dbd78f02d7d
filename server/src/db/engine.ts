import { CompiledQuery } from 'kysely';
import type { ServerEvent } from '../live/event-bus';
import type { Db } from './schema';

/** A query with hints that spare PostgreSQL work and round trips. SQLite needs neither. */
export interface Statement<Row = unknown> extends CompiledQuery<Row> {
  /** Lets a connection plan it once. */
  name?: string;
  /** Its answer is not waited for. If it fails, so does the whole transaction. */
  sendAhead?: boolean;
}

export const sentAhead = (sql: string): Statement => ({
  ...CompiledQuery.raw(sql),
  sendAhead: true,
});

/** What differs between SQLite and PostgreSQL; queries and migrations do not. */
export interface Engine {
  /** Sees committed data only. */
  db: Db;
  /** Writes in one lane run one after another. */
  laneOf: (scope: string) => string;
  /** Runs with the lane to itself, across processes too, and resolves once the commit is durable. */
  transaction: (lane: string, run: (db: Db) => Promise<void>) => Promise<void>;
  /** Tells the other processes on this database of committed events. */
  relay?: (events: ServerEvent[]) => void;
  close: () => Promise<void>;
}
