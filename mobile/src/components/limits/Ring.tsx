import {
  allowanceOf,
  formatAmount,
  formatMoney,
  shareUsed,
  type PeriodSpending,
} from '@school-wallet/contract';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, Text } from '@/components/common';
import type { Hue } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';

const NEARLY_USED = 0.8;

export function usageColor(figures: PeriodSpending) {
  const share = shareUsed(figures) ?? 0;
  if (share >= 1) return 'danger';
  return share >= NEARLY_USED ? 'warning' : 'primary';
}

interface Props {
  /** Without them it waits. */
  figures?: PeriodSpending;
  /** Makes it the small ring of a ward's card, in that ward's colour until the limit is nearly used. */
  hue?: Hue;
}

/** How much of a limit is used. Words beside it must say the same. */
export function Ring({ figures, hue }: Props) {
  const colors = useColors();
  const share = figures ? shareUsed(figures) : null;
  const usage = figures ? usageColor(figures) : 'muted';
  const color = hue && usage === 'primary' ? colors.tones[hue].ink : colors[usage];
  const [size, strokeWidth, iconSize] = hue ? [46, 5, 16] : [64, 6, 20];
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, fill: 'none', strokeWidth };
  const length = 2 * Math.PI * circle.r;

  function centre() {
    if (share === null) return <Icon name={figures ? 'unlock' : 'clock'} size={iconSize} />;
    if (share >= 1) return <Icon name="lock" size={iconSize} color={color} />;
    // Rounded down, so that 100% is never shown while something is left.
    return <Text variant={hue ? 'caption' : 'label'}>{Math.floor(share * 100)}%</Text>;
  }

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.fromTop}>
        <Circle {...circle} stroke={hue ? colors.tones[hue].ground : colors.fill} />
        {!!share && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[share * length, length]}
          />
        )}
      </Svg>
      {centre()}
    </View>
  );
}

/** "GHS 8.00 / 10.00 spent", the amount bold and the rest grey. */
export function SpentOfLimit({
  figures,
  suffix,
  compact,
}: {
  figures: PeriodSpending;
  suffix: string;
  compact?: boolean;
}) {
  const allowance = allowanceOf(figures);
  return (
    <Text variant={compact ? 'caption' : 'small'} color="muted">
      <Text variant={compact ? 'label' : 'heading'}>{formatMoney(figures.spent_minor)}</Text>
      {allowance === null ? ` ${suffix}` : ` / ${formatAmount(allowance)} ${suffix}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
