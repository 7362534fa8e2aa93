import type { Role } from '@school-wallet/contract';
import { create } from 'zustand';

export interface Account {
  userId: string;
  accountId: string;
  role: Role;
  /** The step of first-login setup that is still to do. */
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
  /** Why the last session ended, when it was not the user's choice. */
  ended: { reason: Exclude<Ending, 'logout'>; accountId: string } | null;
}

export const useSession = create<Session>(() => ({
  restored: false,
  account: null,
  temporaryPassword: null,
  ended: null,
}));

export const useAccount = () => useSession((session) => session.account);
export const useIsGuardian = () => useSession((session) => session.account?.role === 'guardian');
