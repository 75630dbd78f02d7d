import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';
import { CLOSE_SIGNED_OUT, type LiveFrame } from '@tableside/core/live';
import { holdsAny } from '@tableside/core/roles';
import {
  isAffected,
  type Caller,
  type RestaurantCaller,
} from '../accounts/callers';
import type { Services } from '../services';
import type { Recipients } from './event-bus';

/** A socket this far behind is cut; it fetches everything again when it reconnects. */
const MOST_BUFFERED_BYTES = 2 * 1024 * 1024;
const MOST_SOCKETS_PER_TOKEN = 20;
const MOST_UNANSWERED_PINGS = 8;
const CLOSE_TRY_AGAIN = 1013;

interface Listener {
  socket: WebSocket;
  /** The connection under the socket. */
  wire: Socket;
  token: string;
  caller: RestaurantCaller;
  /** Checks of the token under way; nothing is delivered meanwhile. */
  rechecks: number;
  /** The latest of them. Each waits for the one before, so that an old answer never lands last. */
  asking?: Promise<Caller | null | undefined>;
  unansweredPings: number;
}

export interface Hub {
  join: (newcomer: Omit<Listener, 'rechecks' | 'unansweredPings'>) => void;
  deliver: (restaurantId: string, to: Recipients, frame: LiveFrame) => void;
  heartbeat: () => void;
  restaurantIds: () => string[];
}

function isRecipient(caller: Caller, to: Recipients): boolean {
  if (caller.kind === 'account') return holdsAny(caller.roles, to.roles);
  return (
    caller.sessionId === to.sessionId ||
    (to.allGuests === true && !caller.ended)
  );
}

function send({ socket, wire }: Listener, json: string): void {
  // The frames of one commit leave in one system call.
  if (wire.writableCorked === 0) {
    if (socket.bufferedAmount > MOST_BUFFERED_BYTES) return socket.terminate();
    wire.cork();
    process.nextTick(() => wire.uncork());
  }
  socket.send(json);
}

/** This process's open sockets, and who may hear what. */
export function createHub({ callers, clock, events }: Services): Hub {
  const byRestaurant = new Map<string, Set<Listener>>();
  const everyone = (): Listener[] =>
    [...byRestaurant.values()].flatMap((listeners) => [...listeners]);
  const heartbeatFrame = (): LiveFrame => ({ type: 'heartbeat', now: clock() });

  /** Asks again who holds the token, then resumes delivery with `frame`. */
  async function recheck(
    listener: Listener,
    frame: LiveFrame = { type: 'resync' },
  ): Promise<void> {
    listener.rechecks += 1;
    listener.asking = Promise.resolve(listener.asking).then(() =>
      callers.find(listener.token).catch(() => undefined),
    );
    const caller = await listener.asking;
    if (caller === null) return listener.socket.close(CLOSE_SIGNED_OUT);
    const { restaurantId } = listener.caller;
    if (caller?.restaurantId !== restaurantId)
      return listener.socket.close(CLOSE_TRY_AGAIN);
    listener.caller = { ...caller, restaurantId };
    listener.rechecks -= 1;
    send(listener, JSON.stringify(frame));
  }

  const deliver: Hub['deliver'] = (restaurantId, to, frame) => {
    let json: string | undefined;
    for (const listener of byRestaurant.get(restaurantId) ?? []) {
      if (listener.rechecks === 0 && isRecipient(listener.caller, to))
        send(listener, (json ??= JSON.stringify(frame)));
    }
  };

  events.subscribe((event) => {
    if (event.kind === 'frame')
      return deliver(event.restaurantId, event.to, event.frame);
    for (const listener of everyone()) {
      if (event.kind === 'resync' || isAffected(listener.caller, event))
        void recheck(listener);
    }
  });

  return {
    deliver,
    restaurantIds: () => [...byRestaurant.keys()],
    join(newcomer) {
      const { socket, caller } = newcomer;
      const listeners = byRestaurant.get(caller.restaurantId) ?? new Set();
      const sameToken = [...listeners].filter(
        (other) => other.caller.tokenId === caller.tokenId,
      );
      if (sameToken.length >= MOST_SOCKETS_PER_TOKEN)
        sameToken[0]?.socket.terminate();

      const listener = { ...newcomer, rechecks: 0, unansweredPings: 0 };
      byRestaurant.set(caller.restaurantId, listeners.add(listener));
      socket.on('pong', () => (listener.unansweredPings = 0));
      socket.on('close', () => {
        listeners.delete(listener);
        if (listeners.size === 0) byRestaurant.delete(caller.restaurantId);
      });
      // Access may have changed while the connection was being upgraded.
      void recheck(listener, heartbeatFrame());
    },
    heartbeat() {
      const json = JSON.stringify(heartbeatFrame());
      for (const listener of everyone()) {
        if (++listener.unansweredPings > MOST_UNANSWERED_PINGS)
          listener.socket.terminate();
        else if (listener.caller.expiresAt <= clock()) void recheck(listener);
        else {
          listener.socket.ping();
          send(listener, json);
        }
      }
    },
  };
}
