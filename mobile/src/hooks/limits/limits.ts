import { dayOf, type Category, type Shortfall } from '@school-wallet/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { limitCalls } from '@/api/limits';
import { queryKeys } from '@/api/query-keys';
import { useLiveRead, usePagedRead, useRead } from '@/hooks/common/reads';
import { useServerNow } from '@/hooks/common/time';

export const useLimits = (id: string) =>
  useRead({ queryKey: queryKeys.limits(id), queryFn: () => limitCalls.get(id) });

export const useLimitHistory = (id: string) =>
  usePagedRead(queryKeys.limitHistory(id), (cursor) => limitCalls.history(id, cursor));

export const useSpendEvents = (id: string) =>
  useRead({ queryKey: queryKeys.spendEvents(id), queryFn: () => limitCalls.spendEvents(id) });

/** Kept by day, so that yesterday's totals are never drawn as today's. */
export const useSpendDays = (id: string) =>
  useLiveRead({
    queryKey: [...queryKeys.spendDays(id), dayOf(useServerNow())],
    queryFn: () => limitCalls.spendDays(id),
  });

export const useBlockedCategories = (id: string) =>
  useRead({ queryKey: queryKeys.blockedCategories(id), queryFn: () => limitCalls.blockedCategories(id) });

export function useBlockCategory(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ category, blocked }: { category: Category; blocked: boolean }) =>
      limitCalls.blockCategory(id, category, blocked),
    onSuccess: (categories) => queryClient.setQueryData(queryKeys.blockedCategories(id), categories),
  });
}

export function useExtras(id: string) {
  const now = useServerNow();
  return useRead({
    queryKey: queryKeys.extras(id),
    queryFn: () => limitCalls.extras(id),
    select: (extras) => extras.filter((extra) => now < extra.lapses_at),
  });
}

export const useGrantExtra = (id: string) =>
  useMutation({ mutationFn: (extra: Shortfall) => limitCalls.grantExtra(id, extra) });

export const useWithdrawExtra = (id: string) =>
  useMutation({ mutationFn: (extraId: string) => limitCalls.withdrawExtra(id, extraId) });
