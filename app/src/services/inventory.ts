import { PURCHASES_PER_PAGE, type Purchase } from '@tableside/core/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useConnection } from '../live/hooks';
import { readKey, useWrite } from './api-hooks';
import { keys } from './query-keys';

export const useAddStockItem = () =>
  useWrite('POST /stock-items', [keys.stock]);
export const useEditStockItem = () =>
  useWrite('PATCH /stock-items/:id', [keys.stock]);
export const useDeleteStockItem = () =>
  useWrite('DELETE /stock-items/:id', [keys.stock]);
export const useRecordPurchase = () =>
  useWrite('POST /purchases', [keys.stock]);

export function usePurchases() {
  const { request } = useConnection();
  return useInfiniteQuery({
    queryKey: readKey(keys.stock, 'GET /purchases'),
    queryFn: ({ pageParam }) =>
      request('GET /purchases', { query: { before: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page: Purchase[]) => page[PURCHASES_PER_PAGE - 1]?.id,
    select: ({ pages }) => pages.flat(),
  });
}
