import type { Me, Wallet, Ward } from '@school-wallet/contract';
import { useQuery } from '@tanstack/react-query';
import { accountCalls } from '@/api/account';
import { queryKeys } from '@/api/query-keys';
import { namesOf } from '@/services/ward-names';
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
  return wards.map((ward) => ({
    ...namesOf(ward, wards),
    wallet: ward.wallet,
    wardId: ward.id,
    ownerName: ward.full_name,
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

export const useWardName = (ward: Ward, form: 'name' | 'shortName' = 'shortName') =>
  namesOf(ward, useKnownWards() ?? [])[form];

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
