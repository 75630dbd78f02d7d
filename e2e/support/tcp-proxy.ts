import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { listenOnLoopback } from '../../scripts/free-port';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** A faulty network between a client and a loopback port. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let delayMs = 0;
  let refusing = false;
  let silence: { over: Promise<void>; end: () => void } | undefined;
  let doomed: { request: RegExp; lost: () => void } | undefined;

  /** Passes data on in order; `passes` may hold a chunk back for good. */
  function relay(from: Socket, to: Socket, passes: (chunk: Buffer) => boolean) {
    let queue = Promise.resolve();
    const later = (step: () => void) => {
      const due = delayMs > 0 ? sleep(delayMs) : undefined;
      queue = queue
        .then(() => due)
        .then(() => silence?.over)
        .then(step);
    };
    sockets.add(from);
    from.on('data', (chunk) => passes(chunk) && later(() => to.write(chunk)));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      later(() => to.destroySoon());
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (refusing) return void client.resetAndDestroy();
    const upstream = connect({
      port: targetPort,
      host: '127.0.0.1',
      noDelay: true,
    });
    let onReply: (() => void) | undefined;
    relay(client, upstream, (chunk) => {
      if (doomed?.request.test(chunk.toString('latin1'))) onReply = doomed.lost;
      return true;
    });
    relay(upstream, client, () => {
      onReply?.();
      return !onReply;
    });
  });

  function cut(): void {
    for (const socket of sockets) socket.destroy();
  }

  function drop(): void {
    refusing = true;
    cut();
  }

  return {
    port: await listenOnLoopback(server),
    /** Closes every open connection; new ones work. */
    cut,
    /** Closes every connection and refuses new ones, until `restore`. */
    drop,
    /** Adds this many milliseconds in each direction. */
    delay(ms: number): void {
      delayMs = ms;
    },
    /** Connections stay open but nothing passes. As with TCP, what was sent arrives after `restore`. */
    blackhole(): void {
      let end = () => {};
      silence ??= { over: new Promise((resolve) => (end = resolve)), end };
    },
    /**
     * Lets the next matching request, such as /^POST \/orders /, reach the server, and drops the
     * network in place of its reply. It stays down, since browsers silently retry a cut request.
     */
    loseReplyTo: (request: RegExp) =>
      new Promise<void>((resolve) => {
        const lost = () => {
          doomed = undefined;
          drop();
          resolve();
        };
        doomed = { request, lost };
      }),
    restore(): void {
      silence?.end();
      silence = doomed = undefined;
      refusing = false;
      delayMs = 0;
    },
    async close(): Promise<void> {
      drop();
      await once(server.close(), 'close');
    },
  };
}
