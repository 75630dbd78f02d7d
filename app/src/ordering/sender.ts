import type { Order, SendOutcome } from '@tableside/core/api';
import type { Allergen } from '@tableside/core/diet';
import type { Connection } from '../live/connection';
import { observable } from '../live/observable';
import { hasCode, isFinalRefusal } from '../services/api-error';
import { carts, EMPTY_CART, nextSendKey, type CartLine } from '../store/carts';
import type { Persistence } from '../store/persistence';
import type { AppStore } from '../store/store';

/** How long a send that another tab started may still be under way. */
const OTHER_TAB_MS = 10_000;

export type SendResult =
  /** Lines that the kitchen did not take are still in the cart. */
  | { kind: 'sent'; order: Order }
  | { kind: 'allExcluded' }
  /** Nothing left the device. */
  | { kind: 'offline' }
  /** The request left and no answer came, so the cart is locked until its key is settled. */
  | { kind: 'unconfirmed' }
  /** The key has been retired unused, so this send can never arrive late. */
  | { kind: 'neverArrived' }
  | { kind: 'failed'; error: unknown };

export interface SenderState {
  sending: boolean;
  result: SendResult | null;
}

interface SenderOptions {
  connection: Connection;
  store: Pick<AppStore, 'getState' | 'dispatch'>;
  persistence: Persistence;
  cartId: string;
  /** Staff name the Session; a guest's token does. */
  sessionId?: string;
}

interface SendOptions {
  allergies?: Allergen[];
  /** Picks the lines to send; the others stay in the cart. */
  only?: (line: CartLine) => boolean;
}

const NOTHING: SendOutcome = { order: null, excluded: [] };

/** Sends one cart, exactly once. Only `send`, which is the guest's tap, ever places an order. */
export function createSender({
  connection,
  store,
  persistence,
  cartId,
  sessionId,
}: SenderOptions) {
  const { request } = connection;
  const state = observable<SenderState>({ sending: false, result: null });
  const cart = () => store.getState().carts[cartId] ?? EMPTY_CART;
  let sending: Promise<SendResult | null> | undefined;
  let settling: Promise<SendResult> | undefined;
  let ownKey: string | undefined;

  function finish(key: string, { order, excluded }: SendOutcome): SendResult {
    store.dispatch(
      carts.actions.sendEnded({
        cartId,
        key,
        ordered: order !== null,
        excluded,
      }),
    );
    if (!order)
      return { kind: excluded.length > 0 ? 'allExcluded' : 'neverArrived' };
    connection.items.accept(...order.items);
    return { kind: 'sent', order };
  }

  function settleKey(key: string): Promise<SendResult> {
    // The cart outlives its token, if the phone joins the Session again.
    settling ??= request('POST /orders/settle', {
      body: { key, anyToken: true },
    })
      .then(
        (outcome) => finish(key, outcome),
        (): SendResult => ({ kind: 'unconfirmed' }),
      )
      .finally(() => (settling = undefined));
    return settling;
  }

  /** A refusal may answer a repeat of a request that had already gone through, so the key is settled too. */
  async function afterRefusal(
    key: string,
    error: unknown,
  ): Promise<SendResult> {
    const settled = await settleKey(key);
    if (settled.kind === 'unconfirmed' && isFinalRefusal(error))
      finish(key, NOTHING);
    else if (settled.kind !== 'neverArrived' || hasCode(error, 'key_retired'))
      return settled;
    return { kind: 'failed', error };
  }

  async function post(
    key: string,
    lines: CartLine[],
    allergies: Allergen[],
  ): Promise<SendResult> {
    const body = {
      sessionId,
      allergies,
      lines: lines.map(({ dishId, qty, choiceIds, note, unitPriceMinor }) => ({
        dishId,
        qty,
        choiceIds,
        note,
        unitPriceMinor,
      })),
    };
    try {
      return finish(key, {
        order: await request('POST /orders', { key, body }),
        excluded: [],
      });
    } catch (error) {
      if (hasCode(error, 'lines_excluded'))
        return finish(key, { ...NOTHING, ...error.body });
      if (hasCode(error, 'timeout') || hasCode(error, 'unreachable'))
        return { kind: 'unconfirmed' };
      return afterRefusal(key, error);
    }
  }

  async function attempt({
    allergies = [],
    only = () => true,
  }: SendOptions): Promise<SendResult | null> {
    await persistence.reload();
    const earlier = cart().pending;
    if (earlier) {
      const settled = await settleKey(earlier.key);
      if (settled.kind !== 'neverArrived') return settled;
    }
    // Asked first, since once a request has left nobody can say that it was not sent.
    if (!(await connection.isReachable())) return { kind: 'offline' };

    const lines = cart().lines.filter(only);
    if (cart().pending || lines.length === 0) return null;
    const key = (ownKey = nextSendKey(cart()));
    const pending = {
      key,
      lineIds: lines.map((line) => line.id),
      startedAt: Date.now(),
    };
    store.dispatch(carts.actions.sendStarted({ cartId, pending }));
    try {
      await persistence.saveCarts();
    } catch (error) {
      finish(key, NOTHING);
      throw error;
    }
    return post(key, lines, allergies);
  }

  /** A second tap while one is under way joins it. Null means that there was nothing to send. */
  function send(options: SendOptions = {}): Promise<SendResult | null> {
    if (sending) return sending;
    state.set({ sending: true, result: null });
    sending = attempt(options)
      .catch((error: unknown): SendResult => ({ kind: 'failed', error }))
      .then((result) => {
        sending = undefined;
        state.set({ sending: false, result });
        return result;
      });
    return sending;
  }

  /** Learns what became of an unconfirmed send. Resolves to whether the cart is free to change. */
  async function settle(): Promise<boolean> {
    await sending;
    const { pending } = cart();
    if (pending) {
      const result = await settleKey(pending.key);
      if (!sending) state.set({ sending: false, result });
    }
    return cart().pending === null;
  }

  /** Settles by itself whenever a heartbeat shows that the server is there. */
  function watch(): () => void {
    return connection.onFrame((frame) => {
      const { pending } = cart();
      if (frame.type !== 'heartbeat' || !pending || sending) return;
      if (
        pending.key === ownKey ||
        Math.abs(Date.now() - pending.startedAt) > OTHER_TAB_MS
      )
        void settle();
    });
  }

  function clearResult(): void {
    if (!sending) state.set({ sending: false, result: null });
  }

  return { state, send, settle, watch, clearResult };
}
export type Sender = ReturnType<typeof createSender>;
