import type { Logger } from 'pino';
import type { LiveFrame } from '@tableside/core/live';
import type { Role } from '@tableside/core/roles';

export interface Recipients {
  roles: readonly Role[];
  /** The phones at this one Session. */
  sessionId?: string;
  /** Every phone at a live Session. */
  allGuests?: true;
}

export interface AccessChange {
  kind: 'access';
  by: 'tokenId' | 'userId' | 'sessionId';
  id: string;
}

interface FrameEvent {
  kind: 'frame';
  restaurantId: string;
  to: Recipients;
  frame: LiveFrame;
  /** It came from another process. */
  relayed?: true;
}

export type ServerEvent =
  | FrameEvent
  /** What these tokens may do has changed. */
  | AccessChange
  /** Events may have been missed: caches are dropped and screens fetch again. */
  | { kind: 'resync' };

export interface EventBus {
  dispatch: (event: ServerEvent) => void;
  subscribe: (listener: (event: ServerEvent) => void) => void;
}

/** Delivers events within this process. One listener's failure stops neither the others nor the reply. */
export function createEventBus(log: Logger): EventBus {
  const listeners: ((event: ServerEvent) => void)[] = [];
  return {
    subscribe: (listener) => listeners.push(listener),
    dispatch(event) {
      for (const listener of listeners) {
        try {
          listener(event);
        } catch (error) {
          log.error({ err: error }, 'an event listener failed');
        }
      }
    },
  };
}
