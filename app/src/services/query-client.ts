import { QueryClient } from '@tanstack/react-query';
import { hasCode, isFinalRefusal } from './api-error';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always`: being offline is an error to show, never a request to hold back and send later.
      queries: {
        networkMode: 'always',
        // The live connection refetches on events, on reconnecting and on waking.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        staleTime: 30_000,
        retry: (failures, error) =>
          failures < 1 && !isFinalRefusal(error) && !hasCode(error, 'timeout'),
        retryDelay: 400,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
