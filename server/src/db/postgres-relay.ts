import pg from 'pg';
import type { Logger } from 'pino';
import type { EventBus, ServerEvent } from '../live/event-bus';
import { newId } from './columns';

const CHANNEL = 'tableside';
const PULSE_MS = 1000;
const SILENCE_MS = 4000;
/** A NOTIFY payload stops at 8,000 bytes, and base64 adds a third. */
const PIECE_BYTES = 5700;

interface Peer {
  sequence: number;
  heardAt: number;
  pieces: Buffer[];
}

interface Relay {
  send: (events: ServerEvent[]) => void;
  close: () => Promise<void>;
}

/**
 * Carries events between processes by LISTEN/NOTIFY, after the commit. A process can die between
 * the two, so each numbers its messages and keeps a pulse; a gap or a silence causes a resync.
 */
export async function openRelay(
  settings: pg.ClientConfig,
  events: EventBus,
  log: Logger,
): Promise<Relay> {
  const self = newId();
  const peers = new Map<string, Peer>();
  const resync = () => events.dispatch({ kind: 'resync' });
  let client: pg.Client | null = null;
  let sequence = 0;
  let outbox: ServerEvent[] = [];
  let flushing: Promise<void> | null = null;

  function receive({ payload = '' }: pg.Notification): void {
    const [sender = '', number, last, data = ''] = payload.split(' ');
    if (sender === self) return;
    const peer = peers.get(sender) ?? { sequence: 0, heardAt: 0, pieces: [] };
    const missedSome = Number(number) !== peer.sequence + 1;
    peers.set(
      sender,
      Object.assign(peer, {
        sequence: Number(number),
        heardAt: performance.now(),
      }),
    );
    if (missedSome) {
      peer.pieces = [];
      return resync();
    }
    peer.pieces.push(Buffer.from(data, 'base64'));
    if (last !== 'true') return;
    for (const event of JSON.parse(
      Buffer.concat(peer.pieces.splice(0)).toString(),
    ) as ServerEvent[]) {
      events.dispatch(
        event.kind === 'frame' ? { ...event, relayed: true } : event,
      );
    }
  }

  function drop(broken: pg.Client): void {
    if (client === broken) client = null;
    broken.end().catch(() => undefined);
  }

  async function connect(): Promise<pg.Client> {
    const fresh = new pg.Client({ ...settings, query_timeout: SILENCE_MS });
    fresh.on('error', () => drop(fresh)).on('notification', receive);
    await fresh.connect();
    await fresh.query(`listen ${CHANNEL}`);
    return fresh;
  }

  /** One statement, so that a listener gets all of a message's pieces or none. */
  function notify(
    connection: pg.Client,
    batch: ServerEvent[],
  ): Promise<unknown> {
    const bytes = Buffer.from(JSON.stringify(batch));
    const payloads: string[] = [];
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      const end = at + PIECE_BYTES;
      payloads.push(
        `${self} ${++sequence} ${end >= bytes.length} ${bytes.toString('base64', at, end)}`,
      );
    }
    return connection.query(
      'select pg_notify($1, piece) from unnest($2::text[]) as piece',
      [CHANNEL, payloads],
    );
  }

  async function flush(): Promise<void> {
    try {
      if (!client) {
        client = await connect();
        resync();
      }
      do await notify(client, outbox.splice(0));
      while (outbox.length > 0);
    } catch (error) {
      log.warn(
        { reason: (error as Error).message },
        'events could not be relayed to other processes',
      );
      // The skipped number tells the peers that they have missed something.
      sequence += 1;
      outbox = [];
      if (client) drop(client);
    }
    flushing = null;
  }

  client = await connect();
  const pulse = setInterval(() => {
    flushing ??= flush();
    for (const [id, peer] of peers) {
      if (performance.now() - peer.heardAt > SILENCE_MS && peers.delete(id))
        resync();
    }
  }, PULSE_MS);

  return {
    send(committed) {
      for (const event of committed) outbox.push(event);
      flushing ??= flush();
    },
    async close() {
      clearInterval(pulse);
      await flushing;
      await client?.end();
    },
  };
}
