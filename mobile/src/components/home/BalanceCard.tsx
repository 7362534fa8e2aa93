import { formatMoney, type Wallet } from '@school-wallet/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Badge, Text } from '@/components/common';
import { radius, space } from '@/constants/theme';
import { useColors } from '@/hooks/common/theme';

interface Props {
  label: string;
  wallet: Wallet;
  /** Shown in place of the balance. */
  amountMinor?: number;
  children?: ReactNode;
}

/** The one coloured card of a screen. Text inside takes the colours `onFill` and `onHeroMuted`. */
export function BalanceCard({ label, wallet, amountMinor = wallet.balance_minor, children }: Props) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroFrom, colors.heroTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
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
      <Text variant="label" color="onHeroMuted">
        {label}
      </Text>
      <Text variant="display" color="onFill">
        {formatMoney(amountMinor)}
      </Text>
      {wallet.status === 'frozen' && (
        <Badge label="Frozen. Ask the school about it." tone="warning" icon="lock" />
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.lg, borderRadius: radius.card, overflow: 'hidden' },
  rings: { position: 'absolute', top: -60, right: -50 },
});
