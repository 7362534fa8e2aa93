import {
  allowanceOf,
  cumulativeSpending,
  CURRENT_PERIOD_NAMES,
  formatInAccra,
  formatMoney,
  type SpendDay,
  type Spending,
} from '@school-wallet/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Column, EmptyState, Inline, QueryView, Segments, Text } from '@/components/common';
import type { Read } from '@/hooks/common/reads';
import { useServerNow } from '@/hooks/common/time';
import { LimitKey, Plot, type Point } from './Plot';
import { periodTitle } from './wording';

type ChartPeriod = 'weekly' | 'monthly';
const OPTIONS = (['weekly', 'monthly'] as const).map((value) => ({ value, label: periodTitle(value) }));

/** The chart in words: the total against the limit, then each day that moved it. */
function describeChart(period: ChartPeriod, points: Point[], total: number, allowance: number | null) {
  const against = allowance === null ? `with no ${period} limit` : `of a ${formatMoney(allowance)} limit`;
  const steps = points.flatMap(({ day, spentMinor }, index) =>
    spentMinor === null || spentMinor === (points[index - 1]?.spentMinor ?? 0)
      ? []
      : [`${formatMoney(spentMinor)} by ${formatInAccra(day, 'dddd D MMMM')}.`],
  );
  return [`Chart: ${formatMoney(total)} spent ${CURRENT_PERIOD_NAMES[period]}, ${against}.`, ...steps].join(
    ' ',
  );
}

export function SpendingChart({ spending, days }: { spending: Spending; days: Read<SpendDay[]> }) {
  const now = useServerNow();
  const onlyMonthly = spending.weekly.limit_minor === null && spending.monthly.limit_minor !== null;
  const [period, setPeriod] = useState<ChartPeriod>(onlyMonthly ? 'monthly' : 'weekly');
  const allowance = allowanceOf(spending[period]);
  const limitName = spending[period].extra_minor > 0 ? 'Limit with extra' : 'Limit';

  function draw(rows: SpendDay[]) {
    const points = cumulativeSpending(rows, period, now);
    const total = points.filter(({ spentMinor }) => spentMinor !== null).at(-1)?.spentMinor ?? 0;
    if (points.every(({ spentMinor }) => !spentMinor))
      return <EmptyState icon="trending-up" title={`Nothing spent ${CURRENT_PERIOD_NAMES[period]}`} />;
    return (
      <View accessible role="img" aria-label={describeChart(period, points, total, allowance)}>
        <Column gap="sm">
          <Inline spread>
            <Text variant="small" color="muted">
              <Text variant="heading">{formatMoney(total)}</Text> so far
            </Text>
            {allowance !== null && <LimitKey label={`${limitName} ${formatMoney(allowance)}`} />}
          </Inline>
          <Plot points={points} limitMinor={allowance} />
        </Column>
      </View>
    );
  }

  return (
    <Card>
      <Segments label="Chart period" options={OPTIONS} value={period} onChange={setPeriod} />
      <QueryView query={days}>{draw}</QueryView>
    </Card>
  );
}
