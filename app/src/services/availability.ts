import { useMutation } from '@tanstack/react-query';
import { useConnection } from '../live/hooks';
import { keys } from './query-keys';

/** Switches a dish, or one of its choices, on or off. */
export function useSetAvailable(
  dishId: string,
  choiceId: string | undefined,
  onError: (error: unknown) => void,
) {
  const { request, queryClient } = useConnection();
  return useMutation({
    mutationFn: (available: boolean) =>
      choiceId
        ? request('PATCH /dishes/:id/choices/:choiceId', {
            params: { id: dishId, choiceId },
            body: { available },
          })
        : request('PATCH /dishes/:id', {
            params: { id: dishId },
            body: { available },
          }),
    // Two quick flips must reach the server in the order they were made.
    scope: { id: choiceId ?? dishId },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: keys.dishes }),
    onError,
  });
}
