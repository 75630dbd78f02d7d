import { useOrderItems } from '../../services/reads';
import { useArrivals } from '../alerts/use-arrivals';
import { useChime } from '../alerts/use-chime';
import { atStation } from './board-items';
import { useStation } from './use-station';

/** Chimes when this station gains an item or has one cancelled. */
export function KitchenChimes() {
  const items = useOrderItems('board').data;
  const { station } = useStation(items);
  const chime = useChime();
  useArrivals(
    items,
    ({ id, status }) => (status === 'cancelled' ? `${id} cancelled` : id),
    (arrived) => {
      const here = atStation(arrived, station).map(({ status }) => status);
      if (here.includes('cancelled')) chime('trouble');
      else if (here.includes('new')) chime('order');
    },
  );
  return null;
}
