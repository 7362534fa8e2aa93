import { onlineManager } from '@tanstack/react-query';
import { Credentials } from '@/api/credentials';
import { queryClient } from '@/api/query-client';
import { closeSavedReads } from '@/services/saved-reads';
import { useClock } from '@/store/clock';
import { useConnection } from '@/store/connection';
import { useDialog } from '@/store/dialog';
import { useEarlierPaymentStore } from '@/store/earlier-payment';
import { useAwaitedCode } from '@/store/recovery';
import { useSession } from '@/store/session';

// Retries wait no time, and no clean-up timer outlives a test.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaults,
  queries: { ...defaults.queries, retryDelay: 0, gcTime: Infinity },
});

/** Forgets what the app holds in memory, and nothing it has stored. */
export function killApp() {
  Credentials.current = null;
  closeSavedReads();
  onlineManager.setOnline(true);
  for (const store of [
    useSession,
    useConnection,
    useDialog,
    useClock,
    useAwaitedCode,
    useEarlierPaymentStore,
  ])
    store.setState(store.getInitialState());
}
