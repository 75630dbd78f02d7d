import type { OrderItem } from '@tableside/core/api';
import { showToast } from '../../../components/Toast';
import { useTexts } from '../../../locales/texts';
import { useMenuName } from '../../../ordering/item-names';
import { lineProblem } from '../../../ordering/line-problem';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCartActions } from '../../../ordering/use-cart';

/** Puts items back in the cart at today's prices, and names those that can no longer be had. */
export function useOrderAgain(): (items: OrderItem[]) => Promise<void> {
  const { t } = useTexts();
  const nameOf = useMenuName();
  const { dishes, openCart } = useOrdering();
  const { put } = useCartActions();

  return async (items) => {
    const gone: string[] = [];
    for (const { dishId, names, qty, choiceIds, note } of items) {
      const dish = dishes.get(dishId);
      if (!dish || lineProblem({ choiceIds }, dish)) gone.push(nameOf(names));
      else if (!(await put(dish, { qty, choiceIds, note }))) return;
    }
    if (gone.length > 0)
      showToast(t('table.gone', { list: gone.join(' · ') }), 'error');
    if (gone.length < items.length) openCart();
  };
}
