import { dayOf, type Category, type CategorySetting, type Extra, type Ward } from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { limitCalls } from '@/api/limits';
import { queryKeys } from '@/api/query-keys';
import { useLiveRead, usePagedRead, useRead } from '@/hooks/common/reads';
import { useServerNow } from '@/hooks/common/time';
import { useWrite } from '@/hooks/common/writes';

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

export function useSetCategory(id: string) {
  const queryClient = useQueryClient();
  return useWrite({
    send: ({ category, setting }: { category: Category; setting: CategorySetting }) =>
      limitCalls.setCategory(id, category, setting),
    onSuccess: (limits) => queryClient.setQueryData(queryKeys.limits(id), limits),
  });
}

export function useSaveLowBalance(id: string) {
  const queryClient = useQueryClient();
  return useWrite({
    send: (thresholdMinor: number | null) => limitCalls.saveLowBalance(id, thresholdMinor),
    onSuccess: ({ threshold_minor }) =>
      queryClient.setQueryData<Ward[]>(queryKeys.wards, (wards) =>
        wards?.map((ward) => (ward.id === id ? { ...ward, low_balance_minor: threshold_minor } : ward)),
      ),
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
  useWrite({
    send: (extra: Pick<Extra, 'period' | 'amount_minor'>) => limitCalls.grantExtra(id, extra),
  });

export function useWithdrawExtra(id: string) {
  const queryClient = useQueryClient();
  return useWrite({
    send: (extraId: string) => limitCalls.withdrawExtra(id, extraId),
    onSuccess: (_answer, extraId) =>
      queryClient.setQueryData<Extra[]>(queryKeys.extras(id), (extras) =>
        extras?.filter((extra) => extra.id !== extraId),
      ),
  });
}
