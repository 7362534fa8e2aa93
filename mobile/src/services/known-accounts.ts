import type { Me } from '@school-wallet/contract';
import { hashKey, type QueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/api/query-keys';
import { useKnownAccounts, type KnownAccount } from '@/store/known-accounts';
import { saved } from './saved/saved';

const MOST_ACCOUNTS = 10;

const allBut = (userId: string) => useKnownAccounts.getState().filter((known) => known.userId !== userId);

async function keep(accounts: KnownAccount[]): Promise<void> {
  if (JSON.stringify(accounts) === JSON.stringify(useKnownAccounts.getState())) return;
  useKnownAccounts.setState(accounts, true);
  // If this cannot be saved, the ID only has to be typed again.
  await saved.knownAccounts.write(accounts).catch(() => {});
}

export const knownAccounts = {
  load: async () => useKnownAccounts.setState((await saved.knownAccounts.read()) ?? [], true),

  /** Puts the account first. What `news` leaves out keeps its earlier value. */
  remember(news: KnownAccount): Promise<void> {
    const before = useKnownAccounts.getState().find(({ userId }) => userId === news.userId);
    return keep([{ ...before, ...news }, ...allBut(news.userId)].slice(0, MOST_ACCOUNTS));
  },

  remove: (userId: string) => keep(allBut(userId)),
};

/** Keeps the name and school on Login as the server last gave them. Returns a way to stop. */
export const keepRememberingProfile = (client: QueryClient) =>
  client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    // Only when the profile itself is answered: a saved one may hold an ID that the school has replaced since.
    if (event.query.queryHash !== hashKey(queryKeys.me)) return;
    const me = client.getQueryData<Me>(queryKeys.me);
    if (!me) return;
    const { id: userId, account_id: accountId, full_name: name, school } = me;
    void knownAccounts.remember({ userId, accountId, name, school });
  });
