// A "read" is one cached answer from the server. Reads are saved on the phone, so that screens open offline.
import { dehydrate, type DehydratedState, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { createQueryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { saved } from './saved/saved';

/** With one page of each list, this stays under the 2 MB that Android can read back as one value. */
export const MAX_READS = 60;
const HOME_READS: readonly unknown[] = [queryKeys.me[0], queryKeys.wards[0]];

interface Reads {
  client: QueryClient;
  stopSaving?: () => void;
}

/** Each sign-in gets a new query client, so nothing read for one account can show under the next. */
export const useReads = create<Reads>(() => ({ client: createQueryClient() }));

function switchTo(next: Reads): void {
  useReads.getState().stopSaving?.();
  useReads.setState(next, true);
}

/** Starts this account's client from its saved reads, and keeps saving them. Another account's are erased. */
export async function openReads(userId: string): Promise<void> {
  const client = createQueryClient();
  // "1:" is the version of the saved format.
  const owner = `1:${userId}`;
  const found = await saved.reads.read();
  if (found?.buster === owner) {
    for (const read of found.clientState.queries)
      if (read) client.setQueryData(read.queryKey, read.state.data, { updatedAt: read.state.dataUpdatedAt });
  } else {
    await saved.reads.remove();
  }
  switchTo({ client, stopSaving: keepSaving(client, owner) });
}

/** Lets go of the account's client. What was saved stays for the same account's next login. */
export const closeReads = () => switchTo({ client: createQueryClient() });

function keepSaving(client: QueryClient, owner: string): () => void {
  const writer = saved.reads.openWriter();
  const unsubscribe = client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    dropOldestReads(client);
    if (event.query.meta?.saved === false) return;
    void writer.write({ buster: owner, timestamp: Date.now(), clientState: snapshot(client) });
  });
  return () => {
    writer.close();
    unsubscribe();
  };
}

/** Spares Home's reads and any that a screen is showing. */
function dropOldestReads(client: QueryClient): void {
  const cache = client.getQueryCache();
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

function snapshot(client: QueryClient): DehydratedState {
  return dehydrate(client, {
    // The default leaves out a read whose last refresh failed, which is just when the saved one is needed.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.saved !== false,
    // A write's input may hold a password.
    shouldDehydrateMutation: () => false,
    serializeData: firstPageOf,
  });
}

function firstPageOf(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}
