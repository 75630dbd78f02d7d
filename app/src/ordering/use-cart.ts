import { nanoid } from '@reduxjs/toolkit';
import type { MenuDish } from '@tableside/core/api';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { showToast } from '../components/Toast';
import { useTexts } from '../locales/texts';
import {
  carts,
  EMPTY_CART,
  withLine,
  type Cart,
  type CartLine,
} from '../store/carts';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';
import { lineFor, type Selection } from './cart-lines';
import { useOrdering } from './ordering-context';

/** Reads the cart. A row that selects only its own number is not redrawn when others change. */
export function useCart<T>(
  select: (cart: Cart) => T,
  isEqual?: (a: T, b: T) => boolean,
): T {
  const { cartId } = useOrdering();
  return useAppSelector(
    (state) => select(state.carts[cartId] ?? EMPTY_CART),
    isEqual,
  );
}

/** Each change resolves to whether it was made; when it was not, the guest has been told why. */
export function useCartActions() {
  const { cartId, sender } = useOrdering();
  const store = useStore<RootState>();
  const { t } = useTexts();

  return useMemo(() => {
    async function change(
      edit: (lines: CartLine[]) => CartLine[] | null,
    ): Promise<boolean> {
      const cart = () => store.getState().carts[cartId] ?? EMPTY_CART;
      if (cart().pending) {
        if (!(await sender.settle())) {
          showToast(t('cart.locked'), 'error');
          return false;
        }
        const { result } = sender.state.get();
        if (result?.kind === 'sent')
          showToast(t('cart.sent', { number: result.order.number }));
      }
      sender.clearResult();
      const lines = edit(cart().lines);
      if (lines) store.dispatch(carts.actions.linesChanged({ cartId, lines }));
      else showToast(t('cart.full'), 'error');
      return lines !== null;
    }

    return {
      /** Adds a dish whose choices have been checked, or with `lineId` replaces that line. */
      put: (dish: MenuDish, selection: Selection = {}, lineId = nanoid()) =>
        change((lines) => withLine(lines, lineFor(lineId, dish, selection))),
      /** Zero removes the line. */
      setQty: (lineId: string, qty: number) =>
        change((lines) =>
          lines
            .map((line) =>
              line.id === lineId ? { ...line, qty, excluded: undefined } : line,
            )
            .filter((line) => line.qty > 0),
        ),
    };
  }, [cartId, sender, store, t]);
}
