import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { LiveFrame } from '@tableside/core/live';
import type { ApiClient } from './api-client';

type Frame<T extends LiveFrame['type']> = Extract<LiveFrame, { type: T }>;

/** Opens `/live` as the client and records what arrives. Rejects if the server refuses. */
export async function listen({ url, token }: Pick<ApiClient, 'url' | 'token'>) {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}/live?token=${token ?? ''}`,
  );
  const frames: LiveFrame[] = [];
  socket.on('message', (data: Buffer) =>
    frames.push(JSON.parse(data.toString()) as LiveFrame),
  );
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => undefined);

  return {
    socket,
    frames,
    /** Resolves to the close code. */
    closed,
    /** The frames of one type, once everything that the server has sent so far has arrived. */
    async received<T extends LiveFrame['type']>(type: T): Promise<Frame<T>[]> {
      socket.ping();
      await Promise.race([once(socket, 'pong'), closed]);
      return frames.filter((frame): frame is Frame<T> => frame.type === type);
    },
  };
}
