import {
  allowanceOf,
  cumulativeSpending,
  CURRENT_PERIOD_NAMES,
  formatInAccra,
  formatMoney,
  type SpendDay,
  type PeriodSpending,
} from '@school-wallet/contract';
import type { ReportPeriod } from '@/api/limits';
import { Card, Column, Inline, Text } from '@/components/common';
import { describeOutside } from '@/components/limits/wording';
import { useServerNow } from '@/hooks/common/time';
import { LimitKey, Plot, type Point } from './Plot';

/** The chart in words: the total against the limit, then each day that moved it. */
function describeChart(period: ReportPeriod, points: Point[], total: number, allowance: number | null) {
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

interface Props {
  period: ReportPeriod;
  figures: PeriodSpending;
  days: SpendDay[];
}

/** The running total of what counts toward the current week's or month's limit. */
export function SpendingChart({ period, figures, days }: Props) {
  const points = cumulativeSpending(days, period, useServerNow());
  const total = points.findLast(({ spentMinor }) => spentMinor !== null)?.spentMinor;
  if (!total) return null;
  const allowance = allowanceOf(figures);
  const limitName = figures.extra_minor > 0 ? 'Limit with extra' : 'Limit';
  const outside = figures.outside_minor > 0 ? describeOutside(figures.outside_minor) : '';
  return (
    <Card>
      <Column
        gap="sm"
        accessible
        role="img"
        aria-label={`${describeChart(period, points, total, allowance)} ${outside}`.trim()}
      >
        <Inline spread>
          <Text variant="small" color="muted">
            <Text variant="heading">{formatMoney(total)}</Text> so far
          </Text>
          {allowance !== null && <LimitKey label={`${limitName} ${formatMoney(allowance)}`} />}
        </Inline>
        {!!outside && (
          <Text variant="caption" color="muted">
            {outside}
          </Text>
        )}
        <Plot points={points} limitMinor={allowance} />
      </Column>
    </Card>
  );
}
