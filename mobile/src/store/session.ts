import type { Role } from '@school-wallet/contract';
import { create } from 'zustand';

export interface Account {
  userId: string;
  accountId: string;
  role: Role;
  /** The step of setup that is still to do. */
  setup: 'password' | 'notifications' | null;
  hasDeviceKey: boolean;
}

export type Ending = 'logout' | 'idle' | 'refused';

interface Session {
  /** False until the saved session has been read and judged. Nothing is drawn before. */
  restored: boolean;
  account: Account | null;
  /** Held in memory between Login and setup, so that it is typed once. */
  temporaryPassword: string | null;
  /** Why the last session ended, unless by logging out. Login says so, until the app is closed. */
  ended: { reason: Exclude<Ending, 'logout'> | 'reset'; accountId: string } | null;
}

export const useSession = create<Session>(() => ({
  restored: false,
  account: null,
  temporaryPassword: null,
  ended: null,
}));

export const useAccount = () => useSession((session) => session.account);
export const useIsGuardian = () => useSession((session) => session.account?.role === 'guardian');
