import {
  CURRENT_PERIOD_NAMES,
  describeReset,
  formatMoney,
  PERIOD_NAMES,
  PERIODS,
  type Period,
  type PeriodSpending,
} from '@school-wallet/contract';
import { StyleSheet, View } from 'react-native';
import { Group, Inline, Notice, Text } from '@/components/common';
import { space, type Hue } from '@/constants/theme';
import { useServerNow } from '@/hooks/common/time';
import type { Student } from '@/hooks/limits/ward';
import { Gauge } from './Gauge';
import { SpentOfLimit, usageColor } from './Ring';
import { explainFigures, PERIOD_UNITS, periodTitle } from './wording';

export function LimitsOff({ student }: { student: Student }) {
  return (
    <Notice
      tone="neutral"
      message={`${student.school.name} has turned spending limits off. Blocked categories still apply.`}
    />
  );
}

/** Every period that the student's school allows. */
export function Periods({ student }: { student: Student }) {
  const now = useServerNow();
  const periods = PERIODS.filter((period) => student.spending[period].allowed);
  if (periods.length === 0) return <LimitsOff student={student} />;
  return (
    <Group>
      {periods.map((period) => {
        const figures = student.spending[period];
        return (
          <View key={period} accessible role="group" style={styles.period}>
            {now < figures.resets_at ? (
              <Figures period={period} figures={figures} />
            ) : (
              <AwaitedFigures period={period} limitMinor={figures.limit_minor} />
            )}
          </View>
        );
      })}
    </Group>
  );
}

function Figures({ period, figures }: { period: Period; figures: PeriodSpending }) {
  const { remaining_minor: remaining, resets_at } = figures;
  return (
    <Gauge figures={figures}>
      <Inline spread style={styles.heading}>
        <Text variant="label">{periodTitle(period)}</Text>
        {remaining !== null && (
          <Text variant="label" color={usageColor(figures)}>
            {formatMoney(remaining)} left
          </Text>
        )}
      </Inline>
      <SpentOfLimit figures={figures} suffix="spent" />
      {[
        ...explainFigures(figures),
        remaining === null ? `No ${period} limit` : `Resets ${describeReset(period, resets_at)}`,
      ].map((note) => (
        <Text key={note} variant="caption" color="muted">
          {note}
        </Text>
      ))}
    </Gauge>
  );
}

/** Stands in for saved figures whose period has ended. */
export function AwaitedFigures({
  period,
  limitMinor,
  hue,
}: {
  period: Period;
  limitMinor: number | null;
  hue?: Hue;
}) {
  return (
    <Gauge hue={hue}>
      <Text variant="strong">Not updated {CURRENT_PERIOD_NAMES[period]}</Text>
      <Text variant="small" color="muted">
        {limitMinor === null
          ? `A new ${PERIOD_UNITS[period]} has begun.`
          : `${PERIOD_NAMES[period]} limit: ${formatMoney(limitMinor)}`}
      </Text>
    </Gauge>
  );
}

const styles = StyleSheet.create({ period: { padding: space.base }, heading: { rowGap: 0 } });
