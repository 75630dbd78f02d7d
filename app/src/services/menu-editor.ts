import { useIsFocused } from '@react-navigation/native';
import type {
  Category,
  Dish,
  Language,
  Restaurant,
  TimeSlot,
} from '@tableside/core/api';
import { MINUTE_MS } from '@tableside/core/durations';
import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useConnection } from '../live/hooks';
import { readKey, useRead, useWrite } from './api-hooks';
import type { Input } from './client';
import { keys } from './query-keys';
import {
  useCategories,
  useLanguages,
  useRestaurant,
  useTimeSlots,
} from './reads';

export interface EditableMenu {
  restaurant: Restaurant;
  /** The default language first. */
  languages: Language[];
  categories: Category[];
  timeSlots: TimeSlot[];
  dishes: Dish[];
}

/** The whole menu in every language, in the shape that `QueryState` takes. */
export function useEditableMenu() {
  // Tabs stay mounted, and a large menu is too much to fetch again for one that is out of sight.
  const subscribed = useIsFocused();
  const queries = [
    useRestaurant(),
    useLanguages(),
    useCategories(),
    useTimeSlots(),
    useRead(keys.dishes, 'GET /dishes', undefined, { subscribed }),
  ] as const;
  const [
    { data: restaurant },
    { data: languages },
    { data: categories },
    { data: timeSlots },
    { data: dishes },
  ] = queries;

  const data = useMemo((): EditableMenu | undefined => {
    if (!restaurant || !languages || !categories || !timeSlots || !dishes)
      return undefined;
    const rank = ({ code }: Language) =>
      Number(code !== restaurant.defaultLang);
    const ordered = [...languages].sort((a, b) => rank(a) - rank(b));
    return { restaurant, languages: ordered, categories, timeSlots, dishes };
  }, [restaurant, languages, categories, timeSlots, dishes]);

  return {
    data,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}

/** Which dishes guests cannot see at a time on the restaurant's clock, or else now. */
export function useVisibility(local: string | undefined) {
  const { now } = useConnection();
  return useRead(
    keys.menuEditor,
    'GET /menu/visibility',
    { query: { local } },
    {
      subscribed: useIsFocused(),
      placeholderData: keepPreviousData,
      // Slots start and end on the minute.
      refetchInterval: () => !local && MINUTE_MS - (now() % MINUTE_MS) + 500,
    },
  );
}

export const useAppTexts = () => useRead(keys.menuEditor, 'GET /app-texts');

const DISHES = [keys.dishes, keys.menuEditor];
const CATEGORIES = [keys.categories, ...DISHES];
const SLOTS = [keys.timeSlots, keys.menuEditor];
export const WHOLE_MENU = [
  keys.restaurant,
  keys.languages,
  keys.timeSlots,
  ...CATEGORIES,
];

export const useUploadPhoto = () => useWrite('POST /photos');
export const useAddDish = () => useWrite('POST /dishes', DISHES);
export const useDeleteDish = () => useWrite('DELETE /dishes/:id', DISHES);
export const useOrderDishes = () =>
  useWrite('PUT /categories/:id/order', DISHES);

/** Shows the saved dish at once: fetching a large menu again takes too long to wait for. */
export function useEditDish() {
  const { send, queryClient } = useConnection();
  return useMutation<Dish, Error, Input<'PATCH /dishes/:id'>>({
    mutationFn: (input) => send('PATCH /dishes/:id', input),
    onSuccess(saved) {
      queryClient.setQueryData<Dish[]>(
        readKey(keys.dishes, 'GET /dishes'),
        (dishes) =>
          dishes?.map((dish) =>
            dish.id === saved.id && dish.rev < saved.rev ? saved : dish,
          ),
      );
      for (const queryKey of DISHES)
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export const useAddCategory = () =>
  useWrite('POST /categories', [keys.categories]);
export const useEditCategory = () =>
  useWrite('PATCH /categories/:id', [keys.categories]);
export const useCopyCategory = () =>
  useWrite('POST /categories/:id/copy', CATEGORIES);
export const useDeleteCategory = () =>
  useWrite('DELETE /categories/:id', CATEGORIES);
export const useOrderCategories = () =>
  useWrite('PUT /categories/order', [keys.categories]);

export const useAddTimeSlot = () => useWrite('POST /time-slots', SLOTS);
export const useEditTimeSlot = () => useWrite('PATCH /time-slots/:id', SLOTS);
export const useDeleteTimeSlot = () =>
  useWrite('DELETE /time-slots/:id', SLOTS);

export const useAddLanguage = () =>
  useWrite('POST /languages', [keys.languages]);
export const useEditLanguage = () =>
  useWrite('PATCH /languages/:code', [keys.languages]);
export const useMakeDefaultLanguage = () =>
  useWrite('POST /languages/:code/default', WHOLE_MENU);
export const useDeleteLanguage = () =>
  useWrite('DELETE /languages/:code', WHOLE_MENU);
export const useSaveTranslations = () =>
  useWrite('PATCH /languages/:code/texts', WHOLE_MENU);
