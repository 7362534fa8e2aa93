import { focusManager, onlineManager } from '@tanstack/react-query';
import { Credentials } from '@/api/credentials';
import { closeReads, useReads } from '@/services/reads';
import { useClock } from '@/store/clock';
import { useConnection } from '@/store/connection';
import { useDialog } from '@/store/dialog';
import { useEarlierPaymentStore } from '@/store/earlier-payment';
import { useKnownAccounts } from '@/store/known-accounts';
import { useAwaitedCode, useIdText } from '@/store/recovery';
import { useSession } from '@/store/session';
import { useBanners } from '@/store/toast';

/** The query client that the app is using now. */
export const queryClient = () => useReads.getState().client;

// A failed read is tried again at once.
useReads.subscribe(({ client }) => client.setQueryDefaults([], { retryDelay: 0 }));

/** Forgets what the app holds in memory, and nothing it has stored. */
export function killApp() {
  Credentials.current = null;
  closeReads();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  for (const store of [
    useSession,
    useConnection,
    useDialog,
    useBanners,
    useClock,
    useAwaitedCode,
    useIdText,
    useKnownAccounts,
    useEarlierPaymentStore,
  ])
    store.setState(store.getInitialState(), true);
}
