import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS, SECOND_MS, type Page } from '@school-wallet/contract';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { hasCode, isTemporary } from '@/api/errors';

/** What the kit needs of a query to show its state. */
export type Read<Data = unknown> = Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'isFetching'> & {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
};

export const RETRY_MS = 10 * SECOND_MS;

/** A read that failed is tried again by itself, so that its error does not outlast the cause. */
function intervalAfter(error: Error | null, usual: number | false = false): number | false {
  return isTemporary(error) || hasCode(error, 'rate_limited') ? Math.min(usual || RETRY_MS, RETRY_MS) : usual;
}

/** useQuery for a screen: it rests while the screen is hidden and refreshes when the screen is shown again. */
export function useRead<Answer, Data = Answer>(options: UseQueryOptions<Answer, Error, Data>) {
  const usual = options.refetchInterval;
  return useQuery({
    ...options,
    subscribed: useIsFocused(),
    refetchInterval: (query) =>
      intervalAfter(query.state.error, typeof usual === 'function' ? usual(query) : usual),
  });
}

/** For figures that a till changes, since a small purchase sends no notification. It rests in the background. */
export function useLiveRead<Answer, Data = Answer>(options: UseQueryOptions<Answer, Error, Data>) {
  return useRead({ ...options, refetchInterval: MINUTE_MS });
}

const PAGES_IN_MEMORY = 10;

export interface PagedRead<Item> extends Read<Item[]> {
  loadingMore: boolean;
  /** Present while scrolling can add another page. */
  loadMore?: () => void;
  /** Move to the stretch before or after this one, where there is one. */
  showOlder?: () => void;
  showNewer?: () => void;
  /** 0 for the newest stretch. */
  stretch: number;
}

/**
 * A list read page by page. It holds one stretch of at most ten pages, so that memory and the cost of a
 * refresh are bounded however long the list is. Only the newest stretch is kept for offline use.
 */
export function usePagedRead<Item>(
  key: QueryKey,
  readPage: (cursor?: string) => Promise<Page<Item>>,
): PagedRead<Item> {
  const list = JSON.stringify(key);
  const [trail, setTrail] = useState({ list, starts: [] as string[] });
  if (trail.list !== list) setTrail({ list, starts: [] });
  const starts = trail.list === list ? trail.starts : [];
  const start = starts.at(-1);

  const query = useInfiniteQuery({
    queryKey: start ? [...key, start] : key,
    queryFn: ({ pageParam }) => readPage(pageParam ?? undefined),
    initialPageParam: start ?? null,
    getNextPageParam: (page, pages) => (pages.length < PAGES_IN_MEMORY ? page.next_cursor : null),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => intervalAfter(state.error),
    ...(start && { gcTime: 0, meta: { saved: false } }),
  });
  const pages = query.data?.pages;
  const beyond = query.hasNextPage ? null : pages?.at(-1)?.next_cursor;

  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    error: query.error,
    dataUpdatedAt: query.dataUpdatedAt,
    isFetching: query.isFetching,
    refetch: query.refetch,
    loadingMore: query.isFetchingNextPage,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage({ cancelRefetch: false }) : undefined,
    showOlder: beyond ? () => setTrail({ list, starts: [...starts, beyond] }) : undefined,
    showNewer: start ? () => setTrail({ list, starts: starts.slice(0, -1) }) : undefined,
    stretch: starts.length,
  };
}
