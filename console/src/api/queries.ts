import type { Endpoint, InputOf, Page, ResponseOf } from '@school-wallet/contract';
import { staffSessionApi } from '@school-wallet/contract/staff';
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call, Failure, isUncertain } from './client';
import { payOnceAs, savedInMemory } from './paying';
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

function changesOfThisSession() {
  const token = staffToken.get() ?? '';
  return { token, once: payOnceAs(staffSessionApi.settle, { token }, savedInMemory<string>()) };
}

let changes = changesOfThisSession();
staffToken.subscribe(() => (changes = changesOfThisSession()));

/**
 * Makes a staff change that moves no money, then refreshes what is on screen. A lost answer is fetched, passwords
 * and keys included, and nothing is done twice.
 */
export async function change<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  const { token, once } = changes;
  let sent: Promise<ResponseOf<E>> | undefined;
  try {
    const asked = JSON.stringify([endpoint.method, endpoint.path, input]);
    const send = (key: string) => (sent = call(endpoint, input, { key, token }));
    return (await once.submit(asked, send)) as ResponseOf<E>;
  } catch (error) {
    // A cancelled key's answer speaks of a payment. The request's own error says what went wrong.
    if (sent && error instanceof Failure && error.code === 'payment_cancelled') return await sent;
    throw error;
  } finally {
    void queryClient.invalidateQueries();
  }
}
