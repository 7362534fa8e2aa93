import { addDays, periodsAt, startOfDay, type Day, type Ward } from '@school-wallet/contract';
import { useState } from 'react';
import { limitCalls, type ReportPeriod } from '@/api/limits';
import { queryKeys } from '@/api/query-keys';
import { useRead } from '@/hooks/common/reads';
import { useServerNow } from '@/hooks/common/time';
import { useSpendDays } from './limits';

/** A ward's spending in one week or month. With no day chosen it is the current one, also after midnight. */
export function useReport({ id, spending }: Ward) {
  const now = useServerNow();
  const onlyMonthly = spending.weekly.limit_minor === null && spending.monthly.limit_minor !== null;
  const [{ period, day }, show] = useState<{ period: ReportPeriod; day?: Day }>({
    period: onlyMonthly ? 'monthly' : 'weekly',
  });
  const current = periodsAt(now)[period];
  const { firstDay, lastDay } = day ? periodsAt(startOfDay(day))[period] : current;
  const stepTo = (next: Day) => show({ period, day: next < current.firstDay ? next : undefined });
  const days = useSpendDays(id);
  const split = useRead({
    queryKey: [...queryKeys.categorySplit(id), period, firstDay],
    queryFn: () => limitCalls.categorySplit(id, period, firstDay),
  });
  return {
    period,
    firstDay,
    lastDay,
    isCurrent: !day,
    split,
    days,
    choosePeriod: (chosen: ReportPeriod) => show({ period: chosen }),
    showEarlier: () => stepTo(addDays(firstDay, -1)),
    showLater: () => stepTo(addDays(lastDay, 1)),
  };
}

export type Report = ReturnType<typeof useReport>;
