import { useEffect } from 'react';
import { keepSavingClock, restoreClock } from '@/services/clock';
import { watchConnection } from '@/services/connection';
import { keepRememberingProfile } from '@/services/known-accounts';
import { useReads } from '@/services/reads';
import { restoreSession } from '@/services/session';
import { useSession } from '@/store/session';

/** Starts what runs for as long as the app does. `restored` turns true once the saved session has been read. */
export function useStartUp() {
  const queryClient = useReads((reads) => reads.client);
  useEffect(() => void restoreClock().then(restoreSession), []);
  useEffect(() => keepSavingClock(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => keepRememberingProfile(queryClient), [queryClient]);

  return { restored: useSession((session) => session.restored), queryClient };
}
