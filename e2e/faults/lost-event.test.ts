import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { order } from '../../server/src/testing/restaurant';
import { startRestaurant } from '../../server/src/testing/test-server';
import { openList } from './devices';

const SOON = { timeout: 20_000 };

/** Stays open, but loses every frame except the heartbeat. */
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
  ['the background refetch', 500, () => {}],
  ['waking', 3_600_000, (board) => board.wake()],
])(
  'an order whose event was lost appears through %s',
  async (_, backgroundRefetchMs, nudge) => {
    const { server, hire, addDish, seatGuest } = await startRestaurant();
    const [tea, guest] = [await addDish('Tea', 300), await seatGuest()];
    const board = openList('board', {
      serverUrl: server.url,
      token: (await hire('chef')).token,
      WebSocket: ForgetfulSocket,
      backgroundRefetchMs,
    });
    onTestFinished(board.quit);
    await expect.poll(board.connection.status.get, SOON).toBe('live');

    const { items } = await order(guest, tea);
    nudge(board);
    await expect.poll(board.shown, SOON).toEqual(items);
  },
);
