import type { LiveFrame } from '@tableside/core/live';
import { isFinalRefusal } from '../services/api-error';
import {
  createClient,
  type ClientOptions,
  type Request,
} from '../services/client';
import { createQueryClient } from '../services/query-client';
import { keys } from '../services/query-keys';
import { applyFrame, type FrameTargets } from './frame-effects';
import { createItemCache } from './item-cache';
import { createRefresher } from './refresher';
import { createSessionCache } from './session-cache';
import { createSocket, type SocketTiming, type WireClass } from './socket';

/** Covers an event that was lost although the socket stayed open. */
const BACKGROUND_REFETCH_MS = 45_000;

type Subscribe = (listener: () => void) => () => void;

export interface Device {
  isOnline: () => boolean;
  onNetworkChange: Subscribe;
  onWake: Subscribe;
}

interface ConnectionOptions extends Omit<ClientOptions, 'isOnline'> {
  device: Device;
  WebSocket: WireClass;
  timing?: SocketTiming;
  backgroundRefetchMs?: number;
}

/** One token's link to the server: requests, a cache, and the socket that keeps the cache true. */
export function createConnection(options: ConnectionOptions) {
  const {
    serverUrl,
    token = '',
    device,
    backgroundRefetchMs = BACKGROUND_REFETCH_MS,
  } = options;
  const send = createClient({ ...options, isOnline: device.isOnline });
  const request: Request = send;
  const queryClient = createQueryClient();
  const refresher = createRefresher(queryClient);
  const items = createItemCache(queryClient, request);
  const sessions = createSessionCache(queryClient, request);
  const listeners = new Set<(frame: LiveFrame) => void>();
  let clockOffsetMs = 0;

  const targets: FrameTargets = {
    ...refresher,
    acceptItem: items.accept,
    acceptSession: sessions.accept,
    setServerTime: (now) => (clockOffsetMs = now - Date.now()),
  };

  const socket = createSocket({
    url: `${serverUrl.replace(/^http/, 'ws')}/live?token=${encodeURIComponent(token)}`,
    WebSocket: options.WebSocket,
    timing: options.timing,
    async catchUp() {
      await refresher.refreshAll();
      // A queue that could not be fetched must not pass for a live one.
      return queryClient
        .getQueryCache()
        .findAll({ queryKey: keys.orderItems, type: 'active' })
        .every(({ state }) => !state.error || isFinalRefusal(state.error));
    },
    // A request decides whether the token is dead: its 401 signs out.
    onRefused: () => void request('GET /restaurant').catch(() => {}),
    onFrame(frame) {
      applyFrame(frame, targets);
      listeners.forEach((listener) => listener(frame));
    },
  });

  return {
    request,
    /** `request` without its per-route input check, for code that is generic over routes. */
    send,
    queryClient,
    items,
    sessions,
    status: socket.status,
    /** The server's clock, in epoch milliseconds. */
    now: () => Date.now() + clockOffsetMs,
    /** With no live socket to vouch for the server, asks it. */
    async isReachable(): Promise<boolean> {
      if (device.isOnline() && socket.status.get() === 'live') return true;
      return request('GET /health').then(
        () => true,
        () => false,
      );
    },
    onFrame(listener: (frame: LiveFrame) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Stays live until the returned function is called. */
    start(): () => void {
      socket.reopen();
      const timer = setInterval(refresher.refreshAll, backgroundRefetchMs);
      const stops = [
        device.onWake(socket.reopen),
        device.onNetworkChange(socket.reopen),
      ];
      return () => {
        clearInterval(timer);
        stops.forEach((stop) => stop());
        socket.close();
      };
    },
  };
}
export type Connection = ReturnType<typeof createConnection>;
