import type { OrderItem } from '@tableside/core/api';
import { useCategories } from '../../services/reads';
import { usePreference } from '../../store/hooks';
import { stationsOf } from './board-items';

/** This device's station. One that has been renamed or removed falls back to all, so that no ticket is hidden. */
export function useStation(items: OrderItem[] = []) {
  const [remembered, setStation] = usePreference('station');
  const categories = useCategories().data;
  const known = stationsOf(categories ?? [], items);
  const stands =
    remembered !== null && (!categories || known.includes(remembered));
  const station = stands ? remembered : null;
  const stations = stationsOf(categories ?? [], items, [{ station }]);
  return { station, stations, setStation };
}
