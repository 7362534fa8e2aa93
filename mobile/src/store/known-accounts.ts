import type { School } from '@school-wallet/contract';
import { create } from 'zustand';

/** An account that has logged in on this phone. It outlives logout, so it never holds a password or a figure. */
export interface KnownAccount {
  userId: string;
  accountId: string;
  /** Opens nothing. It gives this phone its own login lock and reset code, which a stranger cannot use up. */
  deviceToken?: string;
  /** These two are absent until the account's profile has been read. */
  name?: string;
  school?: School;
}

/** The one used last comes first. */
export const useKnownAccounts = create<KnownAccount[]>(() => []);

/** How login and recovery name an account to the server. */
export const onThisDevice = (accountId: string) => ({
  account_id: accountId,
  known_device_token: useKnownAccounts.getState().find((known) => known.accountId === accountId)?.deviceToken,
});
