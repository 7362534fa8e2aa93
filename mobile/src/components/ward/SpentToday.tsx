import { type Period, type Ward } from '@school-wallet/contract';
import { Text } from '@/components/common';
import { Gauge } from '@/components/limits/Gauge';
import { AwaitedFigures } from '@/components/limits/Periods';
import { SpentOfLimit, usageColor } from '@/components/limits/Ring';
import { describeLeft, describeOutside, limitedPeriods, SET_BY_SCHOOL } from '@/components/limits/wording';
import type { Hue } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';
import { useIsToday } from '@/hooks/limits/ward';

/** Today's spend, and what is left of the limit that is nearest to stopping it. */
export function SpentToday({ ward: { spending, wallet }, hue }: { ward: Ward; hue: Hue }) {
  const colors = useColors();
  if (!useIsToday(spending))
    return <AwaitedFigures period="daily" limitMinor={spending.daily.limit_minor} hue={hue} />;

  const left = (period: Period) => spending[period].remaining_minor ?? 0;
  const limited = limitedPeriods(spending);
  const tightest = limited.findLast((period) => limited.every((other) => left(period) <= left(other)));
  const figures = spending[tightest ?? 'daily'];

  function standing(): [words: string, color: string] {
    if (wallet.status === 'frozen') return ['Wallet frozen: nothing can be spent', colors.warning];
    if (!tightest) return ['No limits set', colors.muted];
    const usage = usageColor(figures);
    return [
      describeLeft(tightest, left(tightest)),
      usage === 'primary' ? colors.tones[hue].ink : colors[usage],
    ];
  }
  const [words, color] = standing();

  return (
    <Gauge figures={figures} hue={hue}>
      <SpentOfLimit compact figures={spending.daily} suffix="spent today" />
      {spending.daily.outside_minor > 0 && (
        <Text variant="caption" color="muted">
          {describeOutside(spending.daily.outside_minor)}
        </Text>
      )}
      <Text variant="label" style={{ color }}>
        {words}
      </Text>
      {figures.set_by === 'school' && wallet.status !== 'frozen' && (
        <Text variant="caption" color="muted">
          {SET_BY_SCHOOL}
        </Text>
      )}
    </Gauge>
  );
}
