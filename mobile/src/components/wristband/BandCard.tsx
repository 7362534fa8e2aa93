import type { Ward, Wristband } from '@school-wallet/contract';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Card, Text } from '@/components/common';
import { space } from '@/constants/theme';
import { useWardName } from '@/hooks/account/wallets';
import { useColors } from '@/hooks/common/theme';
import { BandBadge, lookOf } from './BandBadge';

const MEANINGS: Record<Wristband['status'], (name: string) => string> = {
  unassigned: (name) => `Get a band from the school and activate it, so ${name} can pay without a phone.`,
  active: (name) => `${name} can pay at school with this band and its PIN.`,
  suspended: () => 'It pays for nothing until you resume it. Five wrong PINs in a row also suspend a band.',
  lost: () => 'It can never pay again. The money is safe in the wallet.',
};

const needsPin = ({ status }: Wristband) =>
  `Its old PIN no longer works. It cannot pay until you set a new one${status === 'suspended' ? ' and resume it' : ''}.`;

function meaningOf(band: Wristband | null, name: string) {
  if (band?.needs_pin) return needsPin(band);
  if (band?.reported_missing && band.status === 'active')
    return `${name} cannot find it. Until you suspend it, anyone who has it and knows its PIN can pay.`;
  return MEANINGS[band?.status ?? 'unassigned']?.(name);
}

export function BandCard({ ward }: { ward: Ward }) {
  const band = ward.wristband;
  const name = useWardName(ward);
  const colors = useColors();
  const { ground, ink } = colors.tones[lookOf(band).tone];
  return (
    <Card style={styles.card}>
      <Svg aria-hidden width={220} height={72}>
        <Rect y={18} width={220} height={36} rx={18} fill={ground} />
        {[22, 38, 54].map((cx) => (
          <Circle key={cx} cx={cx} cy={36} r={3.5} fill={colors.card} />
        ))}
        <Rect x={182} y={13} width={12} height={46} rx={4} fill={ink} fillOpacity={0.35} />
        <Rect x={76} y={4} width={68} height={64} rx={20} fill={ink} />
        <Path
          d="M100 30q4 6 0 12M108 25q7 11 0 22M116 20q10 16 0 32"
          fill="none"
          stroke={ground}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      {band && (
        <Text variant="heading" selectable center>
          Serial {band.serial}
        </Text>
      )}
      <View>
        <BandBadge band={band} />
      </View>
      <Text variant="small" color="muted" center>
        {meaningOf(band, name)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: space.lg } });
