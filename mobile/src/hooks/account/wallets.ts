import { firstName, type Me, type Wallet, type Ward } from '@school-wallet/contract';
import { useQuery } from '@tanstack/react-query';
import { accountCalls } from '@/api/account';
import { queryKeys } from '@/api/query-keys';
import { useIsGuardian } from '@/store/session';

export interface NamedWallet {
  wallet: Wallet;
  /** As the user would pick it from a list. */
  name: string;
  shortName: string;
  ownerName: string;
  wardId?: string;
}

export function wardWallets(wards: readonly Ward[]): NamedWallet[] {
  return wards.map(({ id, wallet, full_name }) => {
    const namesakes = wards.filter((other) => firstName(other.full_name) === firstName(full_name));
    return {
      wallet,
      wardId: id,
      name: full_name,
      ownerName: full_name,
      shortName: namesakes.length > 1 ? full_name : firstName(full_name),
    };
  });
}

export const ownWallet = ({ wallet, full_name }: Me): NamedWallet => ({
  wallet,
  name: 'My wallet',
  shortName: 'My wallet',
  ownerName: full_name,
});

/** The wallets the user may see, for naming them. It asks the server only if Home has not done so yet. */
export function useKnownWallets() {
  const isGuardian = useIsGuardian();
  const me = useQuery({
    queryKey: queryKeys.me,
    queryFn: accountCalls.me,
    enabled: ({ state }) => !state.data,
  }).data;
  const wards = useQuery({
    queryKey: queryKeys.wards,
    queryFn: accountCalls.wards,
    enabled: ({ state }) => isGuardian && !state.data,
  }).data;
  const all = [...(me ? [ownWallet(me)] : []), ...wardWallets(wards ?? [])];
  return { all, find: (id: string) => all.find(({ wallet }) => wallet.id === id) };
}
