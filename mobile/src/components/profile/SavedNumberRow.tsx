import { formatPhone, nameOf, NETWORK_NAMES, type SavedMomo } from '@school-wallet/contract';
import { IconButton, Row } from '@/components/common';
import { useOnline } from '@/store/connection';
import { confirm } from '@/store/dialog';

interface Props {
  number: SavedMomo;
  busy: boolean;
  onDelete: () => void;
}

export function SavedNumberRow({ number, busy, onDelete }: Props) {
  const online = useOnline();
  const phone = formatPhone(number.msisdn);

  async function askToDelete() {
    const agreed = await confirm({
      title: `Delete ${phone}?`,
      message: 'You can still top up from it by typing it in.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) onDelete();
  }

  return (
    <Row
      icon="smartphone"
      title={phone}
      subtitle={[nameOf(number.network, NETWORK_NAMES), number.label].filter(Boolean).join(' · ')}
      trailing={
        <IconButton
          icon="trash-2"
          label={`Delete ${phone}`}
          disabled={busy || !online}
          onPress={askToDelete}
        />
      }
    />
  );
}
