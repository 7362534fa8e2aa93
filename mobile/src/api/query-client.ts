import { SECOND_MS } from '@school-wallet/contract';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { isTemporary } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { saved?: false };
    mutationMeta: { refreshes?: false };
  }
}

const READ_RETRIES = 2;

export function createQueryClient(): QueryClient {
  const client: QueryClient = new QueryClient({
    // Balances, limits and history depend on one another, so any write refreshes what is on screen.
    // That includes a failed write, since it may be only the reply that was lost.
    mutationCache: new MutationCache({
      onSettled: (_data, _error, _variables, _context, mutation) => {
        if (mutation.meta?.refreshes !== false) void client.invalidateQueries();
      },
    }),
    defaultOptions: {
      queries: {
        // Reads are dropped by count, not by age. A clean-up timer would also keep them in memory after logout.
        gcTime: Infinity,
        retry: (failures, error) => failures < READ_RETRIES && isTemporary(error),
      },
      // A write fails at once when offline. It is forgotten quickly, because its input may hold a password.
      mutations: { networkMode: 'always', gcTime: SECOND_MS },
    },
  });
  return client;
}
