import { useQuery } from '@tanstack/react-query';
import { useConnection } from '../live/hooks';
import type { ItemView } from '../live/item-cache';
import { useRead } from './api-hooks';
import { keys } from './query-keys';

export const useServerInfo = () => useRead(keys.serverInfo, 'GET /server-info');
/** Never trusted from the cache alone: with no role there is no socket to say that it has changed. */
export const useAccount = () =>
  useRead(keys.account, 'GET /auth/me', undefined, { staleTime: 0 });
export const useRestaurant = () => useRead(keys.restaurant, 'GET /restaurant');
export const useDishes = () => useRead(keys.dishes, 'GET /dishes');
export const useDishAbsence = (id: string, enabled: boolean) =>
  useRead(
    keys.dishes,
    'GET /menu/dishes/:id/absence',
    { params: { id } },
    { enabled, staleTime: 0 },
  );
export const useCategories = () => useRead(keys.categories, 'GET /categories');
export const useTimeSlots = () => useRead(keys.timeSlots, 'GET /time-slots');
export const useLanguages = () => useRead(keys.languages, 'GET /languages');
export const useTables = () => useRead(keys.tables, 'GET /tables');
export const useStockItems = () => useRead(keys.stock, 'GET /stock-items');
export const useRequests = () => useRead(keys.requests, 'GET /requests');

export const useSessions = () => useQuery(useConnection().sessions.listQuery);
export const useCurrentSession = () =>
  useQuery(useConnection().sessions.currentQuery);

export function useOrderItems(view: ItemView) {
  return useQuery(useConnection().items.query(view));
}
