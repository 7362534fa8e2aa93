import { shortName, type Me, type Wallet, type Ward } from '@school-wallet/contract';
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
  const names = wards.map(({ full_name }) => full_name);
  return wards.map(({ id, wallet, full_name }) => ({
    wallet,
    wardId: id,
    name: full_name,
    ownerName: full_name,
    shortName: shortName(full_name, names),
  }));
}

export const ownWallet = ({ wallet, full_name }: Me): NamedWallet => ({
  wallet,
  name: 'My wallet',
  shortName: 'My wallet',
  ownerName: full_name,
});

function useKnownWards() {
  const isGuardian = useIsGuardian();
  return useQuery({
    queryKey: queryKeys.wards,
    queryFn: accountCalls.wards,
    enabled: ({ state }) => isGuardian && !state.data,
  }).data;
}

/** What to call a ward, so that the guardian cannot take them for another of theirs. */
export function useWardName({ full_name }: Ward): string {
  const names = useKnownWards()?.map((ward) => ward.full_name);
  return names ? shortName(full_name, names) : full_name;
}

/** The wallets the user may see, for naming them. It asks the server only if Home has not done so yet. */
export function useKnownWallets() {
  const me = useQuery({
    queryKey: queryKeys.me,
    queryFn: accountCalls.me,
    enabled: ({ state }) => !state.data,
  }).data;
  const all = [...(me ? [ownWallet(me)] : []), ...wardWallets(useKnownWards() ?? [])];
  return { all, find: (id: string) => all.find(({ wallet }) => wallet.id === id) };
}
