import { useWrite } from './api-hooks';
import { keys } from './query-keys';

export const useCreateRestaurant = () =>
  useWrite('POST /restaurants', [keys.account]);
export const useSaveSettings = () =>
  useWrite('PATCH /restaurant', [keys.restaurant]);
export const useSetOrdering = () =>
  useWrite('PUT /restaurant/ordering', [keys.restaurant]);
