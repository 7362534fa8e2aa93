import { SECOND_MS, type TopUp } from '@school-wallet/contract';
import { queryKeys } from '@/api/query-keys';
import { topUpCalls } from '@/api/topups';
import { walletCalls } from '@/api/wallets';
import { useRead } from '@/hooks/common/reads';
import { useCountdown } from '@/hooks/common/time';
import { useOnline } from '@/store/connection';
import { useIsGuardian } from '@/store/session';

const POLL_MS = 5 * SECOND_MS;

export const useOpenTopUps = () => useRead({ queryKey: queryKeys.openTopUps, queryFn: topUpCalls.open });

export const useNetworks = () => useRead({ queryKey: queryKeys.networks, queryFn: topUpCalls.networks });

/** Never asks for a student, who has none. */
export const useSavedNumbers = () =>
  useRead({ queryKey: queryKeys.savedNumbers, queryFn: topUpCalls.savedNumbers, enabled: useIsGuardian() });

export const usePolicy = (wardId?: string) =>
  useRead({ queryKey: queryKeys.policy(wardId), queryFn: () => walletCalls.policy(wardId) });

/** When the prompt lapses, on the phone's clock; undefined once it has an answer. */
export function approvalDeadline(topUp: TopUp | undefined, readAt: number): number | undefined {
  const waiting = topUp?.status === 'initiated' || topUp?.status === 'awaiting_approval';
  return waiting ? readAt + topUp.expires_in_s * SECOND_MS : undefined;
}

/** `pending` is a request that is no longer waiting for approval, and whose outcome the app does not know. */
export type TopUpStage = 'waiting' | 'pending' | 'success' | 'failed' | 'expired';

/** Follows a top-up, asking every five seconds until it has an outcome or its three minutes are up. */
export function useTopUpProgress(id: string) {
  const online = useOnline();
  const query = useRead<TopUp>({
    queryKey: queryKeys.topUp(id),
    queryFn: () => topUpCalls.get(id),
    refetchInterval: ({ state }) => {
      const deadline = approvalDeadline(state.data, state.dataUpdatedAt);
      return deadline !== undefined && state.errorUpdatedAt < deadline && POLL_MS;
    },
  });
  const deadline = approvalDeadline(query.data, query.dataUpdatedAt);
  const secondsLeft = useCountdown(deadline);
  const unheard = secondsLeft === 0 && (!online || query.failureCount > 0 || query.isError);

  const status = query.data?.status;
  const answered = status === 'success' || status === 'failed' || status === 'expired';
  // Neither answered nor waiting: a status that a newer server has added.
  const unrecognised = status !== undefined && deadline === undefined;
  const stage: TopUpStage = answered ? status : unheard || unrecognised ? 'pending' : 'waiting';
  return { query, stage, secondsLeft };
}
