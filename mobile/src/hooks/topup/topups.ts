import { SECOND_MS, type TopUp } from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { queryKeys } from '@/api/query-keys';
import { topUpCalls } from '@/api/topups';
import { walletCalls } from '@/api/wallets';
import { useRead } from '@/hooks/common/reads';
import { useCountdown } from '@/hooks/common/time';
import { useWrite } from '@/hooks/common/writes';
import {
  listedTopUp,
  listReadAt,
  readTopUp,
  readUndismissedTopUps,
  unlistTopUp,
} from '@/services/topup-cache';
import { useOnline } from '@/store/connection';

const POLL_MS = 5 * SECOND_MS;
const LIST_POLL_MS = 15 * SECOND_MS;

export const awaitsApproval = ({ status }: TopUp) => status === 'initiated' || status === 'awaiting_approval';

/** It has no ending yet, so the payer could still be charged for it. */
export const isOpen = ({ status, left_to_staff }: TopUp) =>
  status !== 'success' && status !== 'failed' && !left_to_staff;

export const useUndismissedTopUps = () =>
  useRead<TopUp[]>({
    queryKey: queryKeys.undismissedTopUps,
    queryFn: ({ client }) => readUndismissedTopUps(client),
    refetchInterval: ({ state }) => Boolean(state.data?.some(awaitsApproval)) && LIST_POLL_MS,
  });

export function useDismissTopUp() {
  const queryClient = useQueryClient();
  const refreshList = () => void queryClient.invalidateQueries({ queryKey: queryKeys.undismissedTopUps });
  return useWrite({
    meta: { refreshes: false },
    send: topUpCalls.dismiss,
    onSuccess: ({ id }) => {
      unlistTopUp(queryClient, id);
      // A list that was already on its way would bring the row back.
      refreshList();
    },
    onError: refreshList,
  });
}

export const useNetworks = () => useRead({ queryKey: queryKeys.networks, queryFn: topUpCalls.networks });

export const usePolicy = (wardId?: string) =>
  useRead({ queryKey: queryKeys.policy(wardId), queryFn: () => walletCalls.policy(wardId) });

/** When the prompt lapses, on the phone's clock; undefined once it has an answer. */
export function approvalDeadline(topUp: TopUp | undefined, readAt: number): number | undefined {
  return topUp && awaitsApproval(topUp) ? readAt + topUp.expires_in_s * SECOND_MS : undefined;
}

/**
 * `pending` is a request that is no longer waiting for approval, and whose outcome the app does not know.
 * `other_amount` and `unconfirmed` are left to the school.
 */
export type TopUpStage =
  'waiting' | 'pending' | 'success' | 'failed' | 'expired' | 'other_amount' | 'unconfirmed';

/** `unheard`: the prompt's time is up, and the server has not said what came of it. */
export function stageOf(topUp: TopUp, { unheard }: { unheard: boolean }): TopUpStage {
  const { status, left_to_staff, paid_minor } = topUp;
  if (left_to_staff) return paid_minor === null ? 'unconfirmed' : 'other_amount';
  if (status === 'success' || status === 'failed' || status === 'expired') return status;
  // A status that a newer server has added is pending too.
  return awaitsApproval(topUp) && !unheard ? 'waiting' : 'pending';
}

/** Follows a top-up, asking every five seconds until it has an outcome or its three minutes are up. */
export function useTopUpProgress(id: string) {
  const online = useOnline();
  const queryClient = useQueryClient();
  const query = useRead<TopUp>({
    queryKey: queryKeys.topUp(id),
    queryFn: ({ client }) => readTopUp(client, id),
    initialData: () => listedTopUp(queryClient, id),
    initialDataUpdatedAt: () => listReadAt(queryClient),
    refetchInterval: ({ state }) => {
      const deadline = approvalDeadline(state.data, state.dataUpdatedAt);
      return deadline !== undefined && state.errorUpdatedAt < deadline && POLL_MS;
    },
  });
  const deadline = approvalDeadline(query.data, query.dataUpdatedAt);
  const secondsLeft = useCountdown(deadline);
  const unheard = secondsLeft === 0 && (!online || query.failureCount > 0 || query.isError);
  const stage = query.data ? stageOf(query.data, { unheard }) : 'waiting';

  // A failure that has been seen leaves Home. A saved one does not count, since it may have had news since.
  const dismiss = useEffectEvent(useDismissTopUp().mutate);
  const sawFailure = stage === 'failed' && query.isFetchedAfterMount && query.isSuccess;
  useEffect(() => {
    if (sawFailure) dismiss(id);
  }, [sawFailure, id]);

  return { query, stage, secondsLeft };
}
