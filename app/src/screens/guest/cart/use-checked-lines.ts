import type { MenuDish } from '@tableside/core/api';
import type { ExclusionReason } from '@tableside/core/order-line';
import { lineProblem } from '../../../ordering/line-problem';
import {
  useOrdering,
  useOrderingMenu,
} from '../../../ordering/ordering-context';
import { useCart } from '../../../ordering/use-cart';
import type { CartLine } from '../../../store/carts';

export interface CheckedLine {
  line: CartLine;
  dish: MenuDish | undefined;
  /** In the menu's present language, while the dish is listed. */
  name: string;
  problem: ExclusionReason | null;
}

/** The cart's lines, held against the menu as it is now. */
export function useCheckedLines(): CheckedLine[] {
  const { dishes } = useOrdering();
  const hasMenu = useOrderingMenu().data !== undefined;
  const { lines, pending } = useCart((cart) => cart);
  return lines.map((line) => {
    const dish = dishes.get(line.dishId);
    // A line under way may itself have taken the last portion.
    const unchecked = !hasMenu || pending?.lineIds.includes(line.id);
    return {
      line,
      dish,
      name: dish?.name ?? line.name,
      problem: unchecked ? null : lineProblem(line, dish),
    };
  });
}

/** The lines that can be sent as they are. */
export const orderableOf = (checked: CheckedLine[]) =>
  checked.filter(({ problem }) => !problem).map(({ line }) => line);
