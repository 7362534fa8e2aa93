import { firstName, type Me, type Wallet, type Ward } from '@school-wallet/contract';
import { useQuery } from '@tanstack/react-query';
import { accountCalls } from '@/api/account';
import { queryKeys } from '@/api/query-keys';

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

/** The wallets the user may see, for naming them. It reads what Home fetched and asks nothing itself. */
export function useKnownWallets() {
  const me = useQuery({ queryKey: queryKeys.me, queryFn: accountCalls.me, enabled: false }).data;
  const wards = useQuery({ queryKey: queryKeys.wards, queryFn: accountCalls.wards, enabled: false }).data;
  const all = [...(me ? [ownWallet(me)] : []), ...wardWallets(wards ?? [])];
  return { all, find: (id: string) => all.find(({ wallet }) => wallet.id === id) };
}
