import { useIsFocused } from '@react-navigation/native';
import { isSpendingCurrent, SECOND_MS, type Spending, type Ward } from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { accountCalls } from '@/api/account';
import { queryKeys } from '@/api/query-keys';
import { useWards } from '@/hooks/account/account';
import { useRead, type Read } from '@/hooks/common/reads';
import { useServerNow } from '@/hooks/common/time';
import { useAccount } from '@/store/session';

/** What a guardian and the student alike know about the student. */
export type Student = Omit<Ward, 'open_request' | 'low_balance_minor' | 'days_left'>;

/** One of the guardian's wards; null when the link has ended. */
export function useWard(wardId: string): Read<Ward | null> {
  const { data, error, dataUpdatedAt, isFetching, refetch } = useWards();
  const ward = data && (data.find(({ id }) => id === wardId) ?? null);
  return { data: ward, error, dataUpdatedAt, isFetching, refetch };
}

const RETRY_MS = 5 * SECOND_MS;

/** False from midnight until the new day's figures arrive, which it asks for while its screen is shown. */
export function useIsToday(spending: Spending | undefined): boolean {
  const queryClient = useQueryClient();
  const now = useServerNow();
  const outdated = spending !== undefined && !isSpendingCurrent(spending, now);
  const shown = useIsFocused();
  useEffect(() => {
    if (!outdated || !shown) return;
    const refresh = () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    refresh();
    // The phone may reach midnight a moment before the server does.
    const timer = setInterval(refresh, RETRY_MS);
    return () => clearInterval(timer);
  }, [outdated, shown, queryClient]);
  return !outdated;
}

/** A till changes a student's standing without a word. This reads their lists again when it has, so all agree. */
export function useListsFollow(student: Student | null | undefined): void {
  const queryClient = useQueryClient();
  const id = student?.id;
  const standing = student && JSON.stringify([student.wallet.balance_minor, student.refusals_today]);
  const seen = useRef(standing);
  useEffect(() => {
    if (id && seen.current && seen.current !== standing)
      for (const queryKey of [queryKeys.ward(id), queryKeys.transactions])
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    seen.current = standing;
  }, [id, standing, queryClient]);
}

/** A student gets no notification of their own refusal, and is standing at the till. */
const OWN_REFRESH_MS = 10 * SECOND_MS;

/** The signed-in student, who reads about themselves what a guardian reads about a ward. */
export function useOwnStanding() {
  const id = useAccount()?.userId ?? '';
  const query = useRead({
    refetchInterval: OWN_REFRESH_MS,
    queryKey: queryKeys.me,
    queryFn: accountCalls.me,
    select: ({ spending, wristband = null, refusals_today = [], ...me }): Student | undefined =>
      spending && { ...me, spending, wristband, refusals_today },
  });
  useListsFollow(query.data);
  return { id, query };
}
