import {
  CLOSE_SIGNED_OUT,
  HEARTBEAT_MS,
  type LiveFrame,
} from '@tableside/core/live';
import { observable } from './observable';

/** `connecting` until the first attempt ends; `live` only once missed changes have been fetched. */
export type LiveStatus = 'connecting' | 'live' | 'offline';

export interface SocketTiming {
  silenceMs: number;
  firstRetryMs: number;
  longestRetryMs: number;
}

const TIMING: SocketTiming = {
  silenceMs: 2.5 * HEARTBEAT_MS,
  firstRetryMs: 500,
  longestRetryMs: 5000,
};

/** The part of the WebSocket API that browsers, React Native and `ws` share. */
interface Wire {
  addEventListener(
    type: 'message',
    listener: (event: { data: unknown }) => void,
  ): void;
  addEventListener(
    type: 'close',
    listener: (event: { code: number }) => void,
  ): void;
  addEventListener(type: 'error', listener: () => void): void;
  close(): void;
}
export type WireClass = new (url: string) => Wire;

interface SocketOptions {
  url: string;
  WebSocket: WireClass;
  onFrame: (frame: LiveFrame) => void;
  /** Fetches what happened while no socket was open, and tells whether it could. */
  catchUp: () => Promise<boolean>;
  /** The server may have turned the token down. */
  onRefused: () => void;
  timing?: SocketTiming;
}

export function createSocket({ timing = TIMING, ...options }: SocketOptions) {
  const status = observable<LiveStatus>('connecting');
  let wire: Wire | undefined;
  /** With a wire, the deadline for its next frame; without one, the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(ms: number, act: () => void) {
    clearTimeout(timer);
    timer = setTimeout(act, ms);
  }

  function close() {
    clearTimeout(timer);
    const old = wire;
    wire = undefined;
    old?.close();
  }

  function retryLater() {
    close();
    status.set('offline');
    const ceiling = Math.min(
      timing.firstRetryMs * 2 ** failures++,
      timing.longestRetryMs,
    );
    // The jitter keeps a restaurant's screens from all returning at once after a restart.
    after(ceiling * (0.5 + Math.random() / 2), open);
  }

  function open() {
    close();
    const mine = new options.WebSocket(options.url);
    let heard = false;
    wire = mine;
    after(timing.silenceMs, retryLater);

    mine.addEventListener('message', ({ data }) => {
      if (wire !== mine) return;
      after(timing.silenceMs, retryLater);
      options.onFrame(JSON.parse(String(data)));
      if (heard) return;
      // The first frame, not the upgrade, shows that the server has accepted the token.
      heard = true;
      void options.catchUp().then((caughtUp) => {
        if (wire !== mine) return;
        if (!caughtUp) return retryLater();
        failures = 0;
        status.set('live');
      });
    });
    mine.addEventListener('close', ({ code }) => {
      if (wire !== mine) return;
      retryLater();
      // A refused upgrade looks like any other failure to connect.
      if (code === CLOSE_SIGNED_OUT || !heard) options.onRefused();
    });
    // A close always follows, but `ws` throws an error that nobody listens for.
    mine.addEventListener('error', () => {});
  }

  return {
    status,
    close,
    /** Opens a new socket at once, in place of one that may have died unnoticed. */
    reopen() {
      failures = 0;
      if (status.get() === 'live') status.set('connecting');
      open();
    },
  };
}
