import { useNavigation } from '@react-navigation/native';
import type { Ward } from '@school-wallet/contract';
import { useState } from 'react';
import { ErrorNotice, Group, Row, WriteButton } from '@/components/common';
import { useWardName } from '@/hooks/account/wallets';
import { useBandAction } from '@/hooks/wristband/wristband';
import { useOnline } from '@/store/connection';
import { confirm } from '@/store/dialog';
import { isInUse } from './BandBadge';
import { PinSheet } from './PinSheet';

export function BandActions({ ward }: { ward: Ward }) {
  const { navigate } = useNavigation();
  const name = useWardName(ward);
  const band = ward.wristband;
  const action = useBandAction(ward.id);
  const disabled = !useOnline() || action.isPending;
  const [settingPin, setSettingPin] = useState(false);
  const setPin = () => setSettingPin(true);
  const activate = () => navigate('ActivateBand', { wardId: ward.id });

  async function reportLost() {
    const agreed = await confirm({
      title: 'Report this band lost?',
      message: `This cannot be undone: ${name} will need a new band, even if this one turns up. If it might, suspend it instead.`,
      confirmLabel: 'Report lost',
      destructive: true,
    });
    if (agreed) action.mutate('lost');
  }

  if (!isInUse(band)) return <WriteButton label="Activate a band" onPress={activate} />;
  const active = band.status === 'active';
  // A missing band should be stopped, and any other should be working.
  const isUrged = !band.needs_pin && (band.reported_missing ? active : !active);
  const finding = action.isPending && action.variables === 'found';
  return (
    <>
      <ErrorNotice error={action.error} />
      {band.needs_pin && <WriteButton label="Set a new PIN" icon="key" onPress={setPin} />}
      <WriteButton
        label={active ? 'Suspend' : 'Resume'}
        icon={active ? 'pause' : 'play'}
        variant={isUrged ? 'primary' : 'secondary'}
        disabled={finding}
        loading={action.isPending && !finding}
        onPress={() => action.mutate(active ? 'suspend' : 'resume')}
      />
      {band.reported_missing && (
        <WriteButton
          label="It has been found"
          icon="check"
          variant="secondary"
          disabled={action.isPending && !finding}
          loading={finding}
          onPress={() => action.mutate('found')}
        />
      )}
      <Group>
        {!band.needs_pin && <Row icon="key" title="Set a new PIN" disabled={disabled} onPress={setPin} />}
        <Row icon="refresh-cw" title="Activate a new band" disabled={disabled} onPress={activate} />
        <Row icon="x" tone="danger" title="Report lost" disabled={disabled} onPress={reportLost} />
      </Group>
      {settingPin && <PinSheet ward={ward} onClose={() => setSettingPin(false)} />}
    </>
  );
}
