import { keepPreviousData } from '@tanstack/react-query';
import { useConnection } from '../live/hooks';
import { useRead } from './api-hooks';
import { keys } from './query-keys';

const SOONEST_REFETCH_MS = 1000;
const LATEST_REFETCH_MS = 60 * 60_000;

/** The guest menu in the first language of `lang` that is offered; `at` previews another instant. */
export function useMenu(query: { lang?: string; at?: string }, enabled = true) {
  const { now } = useConnection();
  return useRead(
    query.at ? keys.menuEditor : keys.menu,
    'GET /menu',
    { query },
    {
      enabled,
      placeholderData: keepPreviousData,
      refetchInterval: ({ state }) => {
        if (query.at || !state.data || state.error) return false;
        const left = Date.parse(state.data.validUntil) - now();
        return Math.min(Math.max(left, SOONEST_REFETCH_MS), LATEST_REFETCH_MS);
      },
    },
  );
}
