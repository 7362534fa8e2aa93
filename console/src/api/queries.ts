import {
  withRetryKeys,
  type Endpoint,
  type InputOf,
  type Page,
  type ResponseOf,
  type UnansweredWrite,
} from '@school-wallet/contract';
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call, isUncertain, newKey } from './client';
import { staffToken, tillKey, unansweredPayout } from './stored';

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
staffToken.subscribe(() => unansweredPayout.set(null));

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

function changeThrough(slot?: { write?: UnansweredWrite }) {
  const submit = withRetryKeys({
    newKey,
    now: () => Date.now(),
    isRefusal: (error) => !isUncertain(error),
    slot,
  });
  return <E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ResponseOf<E>> =>
    submit([endpoint.method, endpoint.path, input], staffToken.get(), (key) =>
      call(endpoint, input, { key }),
    ).finally(() => void queryClient.invalidateQueries());
}

/**
 * Makes a change, then refreshes what is on screen. Asking again after a lost answer fetches that answer,
 * passwords and keys included, and does nothing twice.
 */
export const change = changeThrough();

/** For a payout, which nothing else stops from being recorded twice: its key also outlives a reload. */
export const changeAcrossReloads = changeThrough({
  get write() {
    const saved = unansweredPayout.get();
    return saved ? (JSON.parse(saved) as UnansweredWrite) : undefined;
  },
  set write(write) {
    unansweredPayout.set(write ? JSON.stringify(write) : null);
  },
});
