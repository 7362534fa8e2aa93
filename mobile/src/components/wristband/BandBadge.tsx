import { inPlainWords, type Wristband } from '@school-wallet/contract';
import { Badge, Row, type IconName } from '@/components/common';
import type { Tone } from '@/constants/theme';

type Look = { label: string; tone: Tone; icon: IconName };

const LOOKS: Record<Wristband['status'], Look> = {
  unassigned: { label: 'No band', tone: 'neutral', icon: 'watch' },
  active: { label: 'Band active', tone: 'success', icon: 'watch' },
  suspended: { label: 'Band suspended', tone: 'warning', icon: 'pause' },
  lost: { label: 'Band lost', tone: 'danger', icon: 'x' },
};

export function lookOf(band: Wristband | null): Look {
  const status = band?.status ?? 'unassigned';
  if (band?.reported_missing) {
    const label = status === 'suspended' ? 'Band suspended, reported missing' : 'Band reported missing';
    return { label, tone: 'warning', icon: 'search' };
  }
  if (band?.needs_pin) {
    const label = status === 'suspended' ? 'Band suspended, needs a PIN' : 'Band needs a new PIN';
    return { label, tone: 'warning', icon: 'key' };
  }
  return LOOKS[status] ?? { label: inPlainWords(`band ${status}`), tone: 'neutral', icon: 'watch' };
}

/** Active or suspended: the band that a new one would replace. */
export const isInUse = (band: Wristband | null): band is Wristband =>
  band?.status === 'active' || band?.status === 'suspended';

export function BandBadge({ band }: { band: Wristband | null }) {
  return <Badge {...lookOf(band)} />;
}

export function BandRow({ band, onPress }: { band: Wristband | null; onPress?: () => void }) {
  const { label, ...look } = lookOf(band);
  const about = band ? `Serial ${band.serial}` : 'A guardian can activate one from the school.';
  const subtitle = band?.needs_pin ? 'It cannot pay until a guardian sets one.' : about;
  return <Row {...look} title={label} subtitle={subtitle} onPress={onPress} />;
}
