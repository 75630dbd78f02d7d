import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { useRestaurant } from '../../../services/reads';

/** Why the table cannot order just now, if it cannot. */
export function useOrderingStop(): { title: string; message: string } | null {
  const { t } = useTexts();
  const { mode, status } = useOrdering();
  const restaurant = useRestaurant().data;
  if (mode === 'guest' && status === 'billRequested')
    return { title: t('table.billRequested'), message: t('cart.askToReopen') };
  if (status === 'paid')
    return { title: t('table.paid'), message: t('cart.noMoreOrders') };
  if (mode === 'guest' && restaurant?.orderingPaused)
    return {
      title: t('cart.paused'),
      message: restaurant.pauseMessage || t('cart.kept'),
    };
  return null;
}
