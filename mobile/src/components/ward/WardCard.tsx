import { useNavigation } from '@react-navigation/native';
import { formatMoney, type Ward } from '@school-wallet/contract';
import { Pressable, View } from 'react-native';
import { Card, Icon, Inline, Text, type IconName } from '@/components/common';
import { lookOf } from '@/components/wristband/BandBadge';
import { size, space, type Hue } from '@/constants/theme';
import { useWardName } from '@/hooks/account/wallets';
import { makeStyles, useColors, useLargeText } from '@/hooks/common/theme';
import { describeLasting, isBalanceLow } from '@/services/needs';
import { SpentToday } from './SpentToday';

export function WardCard({ ward, hue }: { ward: Ward; hue: Hue }) {
  const { navigate } = useNavigation();
  const styles = useStyles();
  const { tones } = useColors();
  const largeText = useLargeText();
  const { id: wardId, wallet } = ward;
  const fullName = useWardName(ward, 'name');
  const name = useWardName(ward);
  const band = lookOf(ward.wristband);
  const lasting = describeLasting(ward);

  const shortcut = (icon: IconName, label: string, spoken: string, screen: 'TopUp' | 'LimitsEditor') => (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={() => navigate(screen, { wardId })}
      style={({ pressed }) => [styles.shortcut, pressed && styles.faded]}
    >
      <Icon name={icon} size={18} color={tones[hue].ink} />
      <Text aria-hidden variant="caption" style={{ color: tones[hue].ink }}>
        {label}
      </Text>
    </Pressable>
  );

  return (
    <Card style={[styles.card, !largeText && styles.sideBySide]}>
      <Pressable
        role="button"
        onPress={() => navigate('WardDetail', { wardId })}
        style={({ pressed }) => [styles.summary, !largeText && styles.grown, pressed && styles.pressed]}
      >
        <Inline spread style={styles.line}>
          <Text variant="strong" style={!largeText && styles.grown}>
            {fullName}
          </Text>
          <Text
            aria-label={`Balance ${formatMoney(wallet.balance_minor)}`}
            variant="strong"
            color={isBalanceLow(ward) ? 'danger' : 'text'}
          >
            {formatMoney(wallet.balance_minor)}
          </Text>
        </Inline>
        <SpentToday ward={ward} hue={hue} />
        <Inline spread gap="xs" style={styles.line}>
          <Inline gap="xs" style={styles.band}>
            <Icon name={band.icon} size={13} color={tones[band.tone].ink} />
            <Text variant="caption" style={{ color: tones[band.tone].ink }}>
              {band.label}
            </Text>
          </Inline>
          {lasting && (
            <Text variant="caption" color="muted">
              {lasting}
            </Text>
          )}
        </Inline>
      </Pressable>
      <View style={[{ backgroundColor: tones[hue].ground }, largeText && styles.sideBySide]}>
        {shortcut('plus', 'Top up', `Top up ${name}`, 'TopUp')}
        {shortcut('sliders', 'Limits', `Edit limits for ${fullName}`, 'LimitsEditor')}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  summary: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 10 },
  line: { rowGap: 0 },
  band: { maxWidth: '100%' },
  grown: { flex: 1 },
  pressed: { backgroundColor: colors.fill },
  shortcut: {
    flexGrow: 1,
    minWidth: size.control,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  faded: { opacity: 0.6 },
}));
