import type { Route } from '@tableside/core/api';
import {
  useMutation,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useConnection } from '../live/hooks';
import type { Answer, Input } from './client';
import type { KeyRoot } from './query-keys';

type ReadOptions<R extends Route> = Omit<
  UseQueryOptions<Answer<R>>,
  'queryKey' | 'queryFn'
>;

/** A query for an endpoint. Its key is the root, then the route and the input if there is one. */
export function useRead<R extends Route>(
  root: KeyRoot,
  route: R,
  input?: Input<R>,
  options?: ReadOptions<R>,
) {
  const { send } = useConnection();
  return useQuery<Answer<R>>({
    queryKey: readKey(root, route, input),
    queryFn: () => send(route, input),
    ...options,
  });
}

export function readKey<R extends Route>(
  root: KeyRoot,
  route: R,
  input?: Input<R>,
) {
  return input ? [...root, route, input] : [...root, route];
}

/** A mutation for an endpoint. It stays pending until the roots that it changes have been refetched. */
export function useWrite<R extends Route>(
  route: R,
  changes: readonly KeyRoot[] = [],
) {
  const { send, queryClient } = useConnection();
  return useMutation<Answer<R>, Error, Input<R>>({
    mutationFn: (input) => send(route, input),
    onSuccess: () =>
      Promise.all(
        changes.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ),
  });
}
