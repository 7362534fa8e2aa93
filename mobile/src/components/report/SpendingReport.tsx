import { formatInAccra, type Spending } from '@school-wallet/contract';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Inline, QueryView, Section, Segments, Text } from '@/components/common';
import { PERIOD_UNITS, periodTitle } from '@/components/limits/wording';
import type { Report } from '@/hooks/limits/report';
import { CategoryShares } from './CategoryShares';
import { SpendingChart } from './SpendingChart';

const OPTIONS = [
  { value: 'weekly', label: 'By week' },
  { value: 'monthly', label: 'By month' },
] as const;

export function SpendingReport({ report, spending }: { report: Report; spending: Spending }) {
  const { period, firstDay, lastDay, isCurrent, split, days } = report;
  const unit = PERIOD_UNITS[period];
  const dates =
    period === 'monthly'
      ? formatInAccra(firstDay, 'MMMM YYYY')
      : `${formatInAccra(firstDay, 'D MMM')} to ${formatInAccra(lastDay, 'D MMM YYYY')}`;
  return (
    <Section title="Where the money went">
      <Segments label="Report period" options={OPTIONS} value={period} onChange={report.choosePeriod} />
      <Card>
        <Inline>
          <IconButton
            icon="chevron-left"
            label={`Earlier ${unit}`}
            disabled={!split.data?.earlier_day}
            onPress={report.showEarlier}
          />
          <View aria-live="polite" style={styles.dates}>
            <Text variant="strong" center>
              {isCurrent ? periodTitle(period) : dates}
            </Text>
          </View>
          <IconButton
            icon="chevron-right"
            label={`Later ${unit}`}
            disabled={isCurrent}
            onPress={report.showLater}
          />
        </Inline>
        <QueryView query={split}>{(shares) => <CategoryShares split={shares} />}</QueryView>
      </Card>
      {isCurrent && days.data && (
        <SpendingChart period={period} figures={spending[period]} days={days.data} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ dates: { flex: 1 } });
