import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';

const STORAGE_KEY = 'reads';
/** Raise it when an answer's shape changes, so that an updated app drops what the old one saved. */
const FORMAT = 1;
/** With one page of each list, this stays under the 2 MB that Android can read back as one value. */
export const MAX_READS = 60;
const HOME_READS: readonly unknown[] = [queryKeys.me[0], queryKeys.wards[0]];

let stopSaving: (() => void) | undefined;

/** Loads this account's saved reads and keeps saving them. Another account's are erased. */
export async function openSavedReads(userId: string): Promise<void> {
  closeSavedReads();
  let open = true;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Saves are throttled, so one can fall due after logout.
      setItem: (key, value) => (open ? AsyncStorage.setItem(key, value) : undefined),
    },
  });
  const buster = `${FORMAT}:${userId}`;
  // A cache that cannot be read is no loss: the server has everything.
  const saved = await Promise.resolve(persister.restoreClient()).catch(() => undefined);
  if (saved?.buster === buster) hydrate(queryClient, saved.clientState);
  else await eraseSavedReads();

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    dropOldestReads();
    if (event.query.meta?.saved === false) return;
    void persister.persistClient({ buster, timestamp: Date.now(), clientState: snapshot() });
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
}

/** Empties memory. What was saved stays for the same account's next login. */
export function closeSavedReads(): void {
  stopSaving?.();
  stopSaving = undefined;
  queryClient.clear();
}

export const eraseSavedReads = () => AsyncStorage.removeItem(STORAGE_KEY);

function dropOldestReads(): void {
  const cache = queryClient.getQueryCache();
  const excess = cache.getAll().length - MAX_READS;
  if (excess <= 0) return;
  cache
    .findAll({
      predicate: (query) => query.getObserversCount() === 0 && !HOME_READS.includes(query.queryKey[0]),
    })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .slice(0, excess)
    .forEach((query) => cache.remove(query));
}

function snapshot(): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    // The default would drop a read whose last refresh failed, which is when it is needed.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.saved !== false,
    serializeData: firstPageOf,
  });
  const settled = { status: 'success', error: null, fetchFailureReason: null, fetchMeta: null } as const;
  return {
    mutations: [],
    queries: queries.map((query) => ({ ...query, state: { ...query.state, ...settled } })),
  };
}

function firstPageOf(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}
