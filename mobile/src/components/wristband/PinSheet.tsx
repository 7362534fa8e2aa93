import { wristbandApi, type Ward } from '@school-wallet/contract';
import { hasCode } from '@/api/errors';
import { ErrorNotice, Sheet, WriteButton } from '@/components/common';
import { useWardName } from '@/hooks/account/wallets';
import { unlessEdited, useZodForm } from '@/hooks/common/forms';
import { useSetBandPin } from '@/hooks/wristband/wristband';
import { toast } from '@/store/toast';
import { PinField } from './PinField';

export function PinSheet({ ward, serial, onClose }: { ward: Ward; serial: string; onClose: () => void }) {
  const name = useWardName(ward);
  const form = useZodForm(wristbandApi.setPin.body, { pin: '' });
  const setPin = useSetBandPin(ward.id);
  const submit = form.handleSubmit(({ pin }) =>
    setPin.mutate(
      { serial, pin },
      {
        onSuccess: unlessEdited(form, () => {
          toast(`PIN changed. Remember to tell ${name}.`);
          onClose();
        }),
        onError: (error) => {
          if (!hasCode(error, 'band_changed', 'band_lost')) return;
          toast(error.message, 'error');
          onClose();
        },
      },
    ),
  );
  return (
    <Sheet visible title="Set a new PIN" busy={setPin.isPending} onClose={onClose}>
      <PinField control={form.control} name="pin" label="New band PIN" wearer={name} autoFocus />
      <ErrorNotice error={setPin.error} />
      <WriteButton label="Save PIN" loading={setPin.isPending} onPress={submit} />
    </Sheet>
  );
}
