import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { ServerEvent } from '../live/event-bus';
import { sentAhead, type Engine } from './engine';
import type { Db } from './schema';

export interface SharedTx {
  db: Db;
  now: number;
  /** Published after the commit, and never if the job throws. */
  emit: (event: ServerEvent) => void;
}

export interface Tx extends SharedTx {
  restaurantId: string;
}

/**
 * Every write goes through here. A restaurant's jobs run one at a time, so they need no locks of
 * their own; each is all or nothing, and resolves once it is on disk. A job awaits only `tx.db`.
 */
export interface Writer {
  write: <T>(restaurantId: string, job: (tx: Tx) => Promise<T>) => Promise<T>;
  /** For records that belong to no one restaurant, such as sign-in codes. */
  writeShared: <T>(job: (tx: SharedTx) => Promise<T>) => Promise<T>;
  drained: () => Promise<unknown>;
}

interface Job {
  /** Resolves to the function that hands the result to the caller. */
  run: (tx: SharedTx) => Promise<() => void>;
  reject: (error: unknown) => void;
}

const MOST_JOBS_PER_COMMIT = 100;
const SAVEPOINT = sentAhead('savepoint job');
const RELEASE = sentAhead('release savepoint job');
const ROLL_BACK = CompiledQuery.raw('rollback to savepoint job');

export function createWriter(
  engine: Engine,
  clock: () => number,
  publish: (events: ServerEvent[]) => void,
): Writer {
  const lanes = new Map<string, { waiting: Job[]; drained: Promise<void> }>();

  /** Jobs that arrive together share one commit, since waiting for the disk is most of the cost. */
  async function commit(lane: string, jobs: Job[]): Promise<void> {
    const events: ServerEvent[] = [];
    const replies: (() => void)[] = [];
    try {
      await engine.transaction(lane, async (db) => {
        for (const job of jobs) {
          const eventsBefore = events.length;
          await db.executeQuery(SAVEPOINT);
          try {
            replies.push(
              await job.run({
                db,
                now: clock(),
                emit: (event) => events.push(event),
              }),
            );
          } catch (error) {
            events.length = eventsBefore;
            replies.push(() => job.reject(error));
            // If the whole transaction is gone, the job's error is the one that says why.
            await db.executeQuery(ROLL_BACK).catch(() => {
              throw error;
            });
          }
          await db.executeQuery(RELEASE);
        }
      });
    } catch (error) {
      for (const job of jobs) job.reject(error);
      // A commit whose answer was lost may still have happened.
      return publish([{ kind: 'resync' }]);
    }
    if (events.length > 0) publish(events);
    for (const reply of replies) reply();
  }

  async function drain(lane: string, waiting: Job[]): Promise<void> {
    while (waiting.length > 0) {
      await nextTurn();
      await commit(lane, waiting.splice(0, MOST_JOBS_PER_COMMIT));
    }
    lanes.delete(lane);
  }

  function enqueue<T>(
    scope: string,
    work: (tx: SharedTx) => Promise<T>,
  ): Promise<T> {
    return new Promise((resolve, reject) => {
      const job: Job = {
        run: (tx) => work(tx).then((result) => () => resolve(result)),
        reject,
      };
      const lane = engine.laneOf(scope);
      const busy = lanes.get(lane);
      if (busy) return void busy.waiting.push(job);
      const waiting = [job];
      lanes.set(lane, { waiting, drained: drain(lane, waiting) });
    });
  }

  return {
    write: (restaurantId, job) =>
      enqueue(restaurantId, ({ db, now, emit }) =>
        job({ db, now, emit, restaurantId }),
      ),
    writeShared: (job) => enqueue('shared', job),
    drained: () => Promise.all([...lanes.values()].map((lane) => lane.drained)),
  };
}
