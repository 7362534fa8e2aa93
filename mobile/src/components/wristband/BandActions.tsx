import { useNavigation } from '@react-navigation/native';
import { type Ward, type Wristband } from '@school-wallet/contract';
import { useState } from 'react';
import type { BandAction } from '@/api/wristbands';
import { ErrorNotice, Group, Row, WriteButton } from '@/components/common';
import { useWardName } from '@/hooks/account/wallets';
import { useBandAction } from '@/hooks/wristband/wristband';
import { useOnline } from '@/store/connection';
import { confirm } from '@/store/dialog';
import { isInUse } from './BandBadge';
import { PinSheet } from './PinSheet';

const IS_DONE: Record<BandAction, (band: Wristband) => boolean> = {
  suspend: ({ status }) => status === 'suspended',
  resume: ({ status }) => status === 'active',
  lost: ({ status }) => status === 'lost',
  found: ({ reported_missing }) => !reported_missing,
};

export function BandActions({ ward }: { ward: Ward }) {
  const { navigate } = useNavigation();
  const name = useWardName(ward);
  const band = ward.wristband;
  const action = useBandAction(ward.id);
  const disabled = !useOnline() || action.isPending;
  const [settingPinOf, setSettingPinOf] = useState<string>();
  const activate = () => navigate('ActivateBand', { wardId: ward.id });

  async function reportLost(serial: string) {
    const agreed = await confirm({
      title: `Report band ${serial} lost?`,
      message: `This cannot be undone: ${name} will need a new band, even if this one turns up. If it might, suspend it instead.`,
      confirmLabel: 'Report lost',
      destructive: true,
    });
    if (agreed) action.mutate({ action: 'lost', serial });
  }

  // Another guardian was first, or the answer was lost. The band is as this one wanted, and its card says so.
  const sent = action.variables;
  const isAsWanted = band && sent?.serial === band.serial && IS_DONE[sent.action](band);
  const problem = <ErrorNotice error={isAsWanted ? null : action.error} />;
  if (!isInUse(band))
    return (
      <>
        {problem}
        <WriteButton label="Activate a band" onPress={activate} />
      </>
    );

  const { serial } = band;
  const setPin = () => setSettingPinOf(serial);
  const active = band.status === 'active';
  // A missing band should be stopped, and any other should be working.
  const isUrged = !band.needs_pin && (band.reported_missing ? active : !active);
  const finding = action.isPending && sent?.action === 'found';
  return (
    <>
      {problem}
      {band.needs_pin && <WriteButton label="Set a new PIN" icon="key" onPress={setPin} />}
      <WriteButton
        label={active ? 'Suspend' : 'Resume'}
        icon={active ? 'pause' : 'play'}
        variant={isUrged ? 'primary' : 'secondary'}
        disabled={finding}
        loading={action.isPending && !finding}
        onPress={() => action.mutate({ action: active ? 'suspend' : 'resume', serial })}
      />
      {band.reported_missing && (
        <WriteButton
          label="It has been found"
          icon="check"
          variant="secondary"
          disabled={action.isPending && !finding}
          loading={finding}
          onPress={() => action.mutate({ action: 'found', serial })}
        />
      )}
      <Group>
        {!band.needs_pin && <Row icon="key" title="Set a new PIN" disabled={disabled} onPress={setPin} />}
        <Row icon="refresh-cw" title="Activate a new band" disabled={disabled} onPress={activate} />
        <Row
          icon="x"
          tone="danger"
          title="Report lost"
          disabled={disabled}
          onPress={() => reportLost(serial)}
        />
      </Group>
      {settingPinOf && (
        <PinSheet ward={ward} serial={settingPinOf} onClose={() => setSettingPinOf(undefined)} />
      )}
    </>
  );
}
