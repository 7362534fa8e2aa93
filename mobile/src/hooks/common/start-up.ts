import { useEffect } from 'react';
import { keepSavingClock, restoreClock } from '@/services/clock';
import { watchConnection } from '@/services/connection';
import { keepRememberingProfile } from '@/services/known-accounts';
import { useReads } from '@/services/reads';
import { restoreSession } from '@/services/session';
import { useSession } from '@/store/session';

let restoring = false;

/** Android can rebuild the root while JavaScript lives on. The session in memory is then the one to keep. */
function restoreOnce(): void {
  if (restoring || useSession.getState().restored) return;
  restoring = true;
  void restoreClock()
    .then(restoreSession)
    .finally(() => (restoring = false));
}

/** Starts what runs for as long as the app does. `restored` turns true once the saved session has been read. */
export function useStartUp() {
  const queryClient = useReads((reads) => reads.client);
  useEffect(restoreOnce, []);
  useEffect(() => keepSavingClock(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => keepRememberingProfile(queryClient), [queryClient]);

  return { restored: useSession((session) => session.restored), queryClient };
}
