import { LRUCache } from 'lru-cache';
import type { Role } from '@tableside/core/roles';
import type { Db } from '../db/schema';
import type { AccessChange, EventBus } from '../live/event-bus';
import { hashSecret } from './tokens';

interface TokenHolder {
  tokenId: string;
  expiresAt: number;
}

export interface GuestCaller extends TokenHolder {
  kind: 'guest';
  restaurantId: string;
  sessionId: string;
  /** The language that the Session was opened in. */
  lang: string | undefined;
  /** The Session has closed. */
  ended: boolean;
}

export interface AccountCaller extends TokenHolder {
  kind: 'account';
  userId: string;
  restaurantId: string | null;
  roles: Role[];
  pinned: boolean;
}

export type StaffCaller = AccountCaller & { restaurantId: string };
export type RestaurantCaller = GuestCaller | StaffCaller;
export type Caller = GuestCaller | AccountCaller;

export interface Callers {
  /** Who holds a token, or null if it is unknown, expired or withdrawn. */
  find: (token: string) => Promise<Caller | null>;
}

/** Access events evict at once; this only bounds the harm of one that another process failed to relay. */
const TRUSTED_FOR_MS = 30_000;

export function isAffected(caller: Caller, { by, id }: AccessChange): boolean {
  if (by === 'tokenId') return caller.tokenId === id;
  return caller.kind === 'guest'
    ? by === 'sessionId' && caller.sessionId === id
    : by === 'userId' && caller.userId === id;
}

async function loadCaller(db: Db, token: string): Promise<Caller | null> {
  const row = await db
    .selectFrom('tokens')
    .leftJoin('sessions', 'sessions.id', 'tokens.sessionId')
    .selectAll('tokens')
    .select(['sessions.status', 'sessions.lang'])
    .where('hash', '=', hashSecret(token))
    .executeTakeFirst();
  if (!row) return null;
  const { id: tokenId, expiresAt, userId, sessionId, restaurantId } = row;
  if (sessionId && restaurantId)
    return {
      kind: 'guest',
      tokenId,
      expiresAt,
      restaurantId,
      sessionId,
      lang: row.lang ?? undefined,
      ended: row.status === 'closed',
    };
  if (!userId) return null;

  const held = await db
    .selectFrom('staff')
    .select('role')
    .where((eb) =>
      eb.and({
        userId,
        restaurantId: restaurantId ?? '',
        active: 1,
        accepted: 1,
      }),
    )
    .execute();
  if (restaurantId && held.length === 0) return null;
  return {
    kind: 'account',
    tokenId,
    expiresAt,
    userId,
    restaurantId,
    roles: held.map(({ role }) => role),
    pinned: row.pinned === 1,
  };
}

export function createCallers(
  db: Db,
  events: EventBus,
  clock: () => number,
): Callers {
  const known = new LRUCache<string, Caller>({
    max: 10_000,
    ttl: TRUSTED_FOR_MS,
    ttlResolution: 1000,
  });
  let accessChanges = 0;

  events.subscribe((event) => {
    if (event.kind === 'frame') return;
    accessChanges += 1;
    for (const [token, caller] of [...known.entries()]) {
      if (event.kind === 'resync' || isAffected(caller, event))
        known.delete(token);
    }
  });

  async function load(token: string): Promise<Caller | null> {
    const changesBefore = accessChanges;
    const caller = await loadCaller(db, token);
    // What was read while access changed may already be out of date.
    if (caller && changesBefore === accessChanges) known.set(token, caller);
    return caller;
  }

  return {
    async find(token) {
      const caller = known.get(token) ?? (await load(token));
      return caller && caller.expiresAt > clock() ? caller : null;
    },
  };
}
