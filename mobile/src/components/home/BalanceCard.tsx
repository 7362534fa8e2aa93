import { formatMoney, type Wallet } from '@school-wallet/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Badge, Text } from '@/components/common';
import { radius, space } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';

interface Props {
  label: string;
  wallet: Wallet;
  /** Shown in place of the balance. */
  amountMinor?: number;
  /** The label and the amount share a line. */
  compact?: boolean;
  children?: ReactNode;
}

/** The one coloured card of a screen. Text inside takes the colours `onFill` and `onHeroMuted`. */
export function BalanceCard({ label, wallet, amountMinor = wallet.balance_minor, compact, children }: Props) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroFrom, colors.heroTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, compact && styles.compact]}
    >
      <Svg aria-hidden width={180} height={180} style={styles.rings}>
        {[34, 58, 82].map((r) => (
          <Circle
            key={r}
            cx={90}
            cy={90}
            r={r}
            fill="none"
            stroke={colors.onFill}
            strokeOpacity={0.08}
            strokeWidth={12}
          />
        ))}
      </Svg>
      <View style={compact ? styles.oneLine : styles.twoLines}>
        <Text variant="label" color="onHeroMuted">
          {label}
        </Text>
        <Text variant={compact ? 'title' : 'display'} color="onFill">
          {formatMoney(amountMinor)}
        </Text>
      </View>
      {wallet.status === 'frozen' && (
        <Badge label="Frozen. Ask the school about it." tone="warning" icon="lock" />
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.lg, borderRadius: radius.card, overflow: 'hidden' },
  compact: { paddingHorizontal: space.base, paddingTop: space.md, paddingBottom: space.sm },
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  twoLines: { gap: space.xs },
  rings: { position: 'absolute', top: -60, right: -50 },
});
