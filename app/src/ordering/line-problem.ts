import type { MenuDish } from '@tableside/core/api';
import { lineMismatch, type ExclusionReason } from '@tableside/core/order-line';
import type { CartLine } from '../store/carts';

/** Why a line would be left out of an order now. `dish` is undefined when the menu no longer lists it. */
export function lineProblem(
  line: Pick<CartLine, 'choiceIds' | 'excluded'> & { unitPriceMinor?: number },
  dish: MenuDish | undefined,
): ExclusionReason | null {
  if (!dish) return line.excluded === 'outOfSlot' ? 'outOfSlot' : 'unavailable';
  if (dish.spokenFor) return 'unavailable';
  return lineMismatch(dish, line) ?? line.excluded ?? null;
}
