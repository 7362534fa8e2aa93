import { DAY_MS, SECOND_MS } from '@school-wallet/contract';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { hasCode } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { saved?: false };
    mutationMeta: { refreshes?: false };
  }
}

const CACHE_LIFE_MS = 14 * DAY_MS;
const READ_RETRIES = 2;

export const queryClient: QueryClient = new QueryClient({
  // Balances, limits and history depend on one another, so any write refreshes what is on screen.
  // A write whose reply was lost may have changed them too.
  mutationCache: new MutationCache({
    onSettled: (_data, _error, _variables, _context, mutation) => {
      if (mutation.meta?.refreshes !== false) void queryClient.invalidateQueries();
    },
  }),
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFE_MS,
      retry: (failures, error) =>
        failures < READ_RETRIES && hasCode(error, 'unreachable', 'internal', 'unavailable'),
    },
    // A write fails at once rather than wait for a connection, and its input, maybe a password, is not kept.
    mutations: { networkMode: 'always', gcTime: SECOND_MS },
  },
});
