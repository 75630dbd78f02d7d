import type { Dish, ExcludedLine, OrderLine } from '@tableside/core/api';
import { lineMismatch, type ExclusionReason } from '@tableside/core/order-line';
import {
  servingsLeft,
  whyHidden,
  type ServiceMoment,
  type StockLevels,
} from '@tableside/core/visibility';
import { afterServings } from '../inventory/stock-levels';

export interface AcceptedLine {
  line: OrderLine;
  dish: Dish;
}

interface CheckedCart {
  accepted: AcceptedLine[];
  excluded: ExcludedLine[];
  /** With the accepted lines reserved. */
  stock: StockLevels;
}

function whyExcluded(
  dish: Dish,
  line: OrderLine,
  moment: ServiceMoment,
): ExclusionReason | null {
  return (
    whyHidden(dish, moment)?.kind ??
    lineMismatch(dish, line) ??
    (servingsLeft(dish.stockLinks, moment.stock) < line.qty
      ? 'outOfStock'
      : null)
  );
}

/** Goes through the lines in order, so that two of them cannot both take the last portion. */
export function checkCart(
  lines: OrderLine[],
  dishes: ReadonlyMap<string, Dish>,
  { openSlotIds, stock }: ServiceMoment,
): CheckedCart {
  const cart: CheckedCart = { accepted: [], excluded: [], stock };
  lines.forEach((line, index) => {
    const dish = dishes.get(line.dishId);
    if (!dish) return cart.excluded.push({ index, reason: 'unavailable' });
    const reason = whyExcluded(dish, line, { openSlotIds, stock: cart.stock });
    if (reason) return cart.excluded.push({ index, reason });
    cart.accepted.push({ line, dish });
    cart.stock = afterServings(
      cart.stock,
      'reserve',
      dish.stockLinks,
      line.qty,
    );
  });
  return cart;
}
