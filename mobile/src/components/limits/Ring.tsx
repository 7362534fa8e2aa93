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
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';

const SIZE = 64;
const STROKE = 6;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const NEARLY_USED = 0.8;

export function usageColor(figures: PeriodSpending) {
  const share = shareUsed(figures) ?? 0;
  if (share >= 1) return 'danger';
  return share >= NEARLY_USED ? 'warning' : 'primary';
}

/** How much of a limit is used. Without `figures` it waits for them. Words beside it must say the same. */
export function Ring({ figures, caption }: { figures?: PeriodSpending; caption?: string }) {
  const colors = useColors();
  const share = figures ? shareUsed(figures) : null;
  const color = figures ? colors[usageColor(figures)] : colors.muted;
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE };

  function centre() {
    if (share === null) return <Icon name={figures ? 'unlock' : 'clock'} />;
    if (share >= 1) return <Icon name="lock" color={color} />;
    // Rounded down, so that 100% is never shown while something is left.
    return <Text variant="label">{Math.floor(share * 100)}%</Text>;
  }

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.fromTop}>
        <Circle {...circle} stroke={colors.fill} />
        {!!share && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[share * LENGTH, LENGTH]}
          />
        )}
      </Svg>
      {centre()}
      {caption && (
        <Text variant="caption" color="muted" style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

/** "GHS 8.00 / 10.00 spent", the amount bold and the rest grey. */
export function SpentOfLimit({ figures, suffix }: { figures: PeriodSpending; suffix: string }) {
  const allowance = allowanceOf(figures);
  return (
    <Text variant="small" color="muted">
      <Text variant="heading">{formatMoney(figures.spent_minor)}</Text>
      {allowance === null ? ` ${suffix}` : ` / ${formatAmount(allowance)} ${suffix}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  caption: { marginTop: -space.xs },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
