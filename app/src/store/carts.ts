import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExcludedLine } from '@tableside/core/api';
import type { Allergen } from '@tableside/core/diet';
import { LIMITS } from '@tableside/core/limits';
import type { ExclusionReason } from '@tableside/core/order-line';

export interface CartLine {
  id: string;
  dishId: string;
  qty: number;
  choiceIds: string[];
  note: string;
  /** The price that the guest saw. */
  unitPriceMinor: number;
  /** Copies from the menu, to show the line by when its dish has gone. */
  name: string;
  choiceNames: string[];
  photoUrl: string | null;
  /** Why the server left this line out of the last send. */
  excluded?: ExclusionReason;
}

/** A send whose outcome is not known yet. While there is one, the cart cannot change. */
export interface PendingSend {
  key: string;
  lineIds: string[];
  startedAt: number;
}

export interface Cart {
  lines: CartLine[];
  /** Allergies switched on or off in the cart; the others follow the menu's filter. */
  allergyEdits: Partial<Record<Allergen, boolean>>;
  pending: PendingSend | null;
  /** How many sends have ended. */
  sends: number;
}

export const EMPTY_CART: Cart = {
  lines: [],
  allergyEdits: {},
  pending: null,
  sends: 0,
};

/** Made from the cart, whose line ids are random, so that two tabs sending it at once use one key. */
export const nextSendKey = (cart: Cart): string =>
  `${cart.lines[0]?.id}.${cart.sends}`;

type Carts = Record<string, Cart>;
type ForCart<T> = PayloadAction<T & { cartId: string }>;

const isSameOrder = (a: CartLine, b: CartLine) =>
  a.dishId === b.dishId &&
  a.note === b.note &&
  a.unitPriceMinor === b.unitPriceMinor &&
  a.choiceIds.length === b.choiceIds.length &&
  a.choiceIds.every((id) => b.choiceIds.includes(id));

/** The lines with this one added, or put in place of the one with its id; null past a limit. */
export function withLine(lines: CartLine[], line: CartLine): CartLine[] | null {
  const twin = lines.find(
    (other) => other.id !== line.id && isSameOrder(other, line),
  );
  const placed = twin
    ? { ...line, id: twin.id, qty: twin.qty + line.qty }
    : line;
  const others = twin ? lines.filter((other) => other.id !== line.id) : lines;
  const result = others.some((other) => other.id === placed.id)
    ? others.map((other) => (other.id === placed.id ? placed : other))
    : [...others, placed];
  return placed.qty > LIMITS.lineQty || result.length > LIMITS.orderLines
    ? null
    : result;
}

function edit(carts: Carts, cartId: string, change: Partial<Cart>): void {
  const cart = carts[cartId] ?? EMPTY_CART;
  if (!cart.pending) carts[cartId] = { ...cart, ...change };
}

const initialState: Carts = {};

/** One cart per Session, so that none carries into a later one. */
export const carts = createSlice({
  name: 'carts',
  initialState,
  reducers: {
    linesChanged(state, { payload }: ForCart<{ lines: CartLine[] }>) {
      edit(state, payload.cartId, { lines: payload.lines });
    },
    allergySet(
      state,
      {
        payload: { cartId, allergen, on },
      }: ForCart<{ allergen: Allergen; on: boolean }>,
    ) {
      edit(state, cartId, {
        allergyEdits: { ...state[cartId]?.allergyEdits, [allergen]: on },
      });
    },
    sendStarted(state, { payload }: ForCart<{ pending: PendingSend }>) {
      edit(state, payload.cartId, { pending: payload.pending });
    },
    /** Lines that the kitchen took leave the cart; those that it excluded stay, flagged. */
    sendEnded(
      state,
      {
        payload,
      }: ForCart<{ key: string; ordered: boolean; excluded: ExcludedLine[] }>,
    ) {
      const cart = state[payload.cartId];
      if (cart?.pending?.key !== payload.key) return;
      const { lineIds } = cart.pending;
      cart.pending = null;
      cart.sends += 1;
      cart.lines = cart.lines.flatMap((line) => {
        const index = lineIds.indexOf(line.id);
        const reason = payload.excluded.find(
          (entry) => entry.index === index,
        )?.reason;
        if (reason) return { ...line, excluded: reason };
        return payload.ordered && index >= 0 ? [] : line;
      });
    },
    /** Drops the carts whose id starts with `prefix`, except those listed. */
    pruned(
      state,
      { payload }: PayloadAction<{ prefix: string; keep: string[] }>,
    ) {
      for (const cartId of Object.keys(state))
        if (cartId.startsWith(payload.prefix) && !payload.keep.includes(cartId))
          delete state[cartId];
    },
  },
});
