import type { Endpoint, InputOf, Page, ResponseOf } from '@school-wallet/contract';
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call, isUncertain, newKey } from './client';
import { staffToken, tillKey } from './stored';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 2 && isUncertain(error),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

// What one person or till has read must not be shown to the next.
for (const credential of [staffToken, tillKey]) credential.subscribe(() => queryClient.clear());

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
  gcTime?: number;
}

export function useRead<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: ReadOptions = {}) {
  return useQuery({ queryKey: [endpoint.path, input], queryFn: () => call(endpoint, input), ...options });
}

export function usePages<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: ReadOptions = {}) {
  const { query } = input as { query?: object };
  return useInfiniteQuery({
    queryKey: [endpoint.path, input, 'pages'],
    queryFn: ({ pageParam }): Promise<ResponseOf<E>> =>
      call(endpoint, { ...input, query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (last) => (last as Page<unknown>).next_cursor,
    ...options,
  });
}

const unansweredKeys = new Map<string, string>();

/**
 * Makes a change, then refreshes what is on screen. A change whose answer was lost keeps its Idempotency-Key, so
 * asking again fetches that answer, passwords and keys included, and does nothing twice.
 */
export async function change<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ResponseOf<E>> {
  const asked = JSON.stringify([endpoint.method, endpoint.path, input]);
  const key = unansweredKeys.get(asked) ?? newKey();
  unansweredKeys.set(asked, key);
  try {
    const answer = await call(endpoint, input, { key });
    unansweredKeys.delete(asked);
    return answer;
  } catch (error) {
    // A session that ended in between says nothing about the first try.
    if (!isUncertain(error) && staffToken.get() !== null) unansweredKeys.delete(asked);
    throw error;
  } finally {
    void queryClient.invalidateQueries();
  }
}
