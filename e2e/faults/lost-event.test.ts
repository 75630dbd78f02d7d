import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { createConnection } from '../../app/src/live/connection';
import { order } from '../../server/src/testing/restaurant';
import { startRestaurant } from '../../server/src/testing/test-server';

/** Stays open and keeps its heartbeat, but loses every other frame. */
class ForgetfulSocket extends WebSocket {
  addEventListener(type, listener) {
    super.addEventListener(
      type,
      (event) =>
        (type !== 'message' || event.data.includes('"heartbeat"')) &&
        listener(event),
    );
  }
}

test.each([
  ['the background refetch', { backgroundRefetchMs: 500 }, () => {}],
  ['waking', { backgroundRefetchMs: 3_600_000 }, (wake) => wake()],
])(
  'an order whose event was lost appears through %s',
  async (_, timing, nudge) => {
    const { server, hire, addDish, seatGuest } = await startRestaurant();
    const [tea, guest] = [await addDish('Tea', 300), await seatGuest()];
    let wake;
    const device = {
      isOnline: () => true,
      onNetworkChange: () => () => {},
      onWake: (listener) => ((wake = listener), () => {}),
    };
    const connection = createConnection({
      serverUrl: server.url,
      token: (await hire('chef')).token,
      WebSocket: ForgetfulSocket,
      device,
      ...timing,
    });
    const board = new QueryObserver(
      connection.queryClient,
      connection.items.query('board'),
    );
    onTestFinished(board.subscribe(() => {}));
    onTestFinished(connection.start());
    await expect.poll(connection.status.get, { timeout: 20_000 }).toBe('live');

    const { items } = await order(guest, tea);
    nudge(wake);
    await expect
      .poll(() => board.getCurrentResult().data, { timeout: 20_000 })
      .toEqual(items);
  },
);
