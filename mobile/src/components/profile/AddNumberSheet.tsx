import { NETWORK_NAMES, networkOfPrefix, NETWORKS, normalisePhone, topUpApi } from '@school-wallet/contract';
import { useWatch } from 'react-hook-form';
import { ErrorNotice, PickerField, Sheet, TextField, WriteButton } from '@/components/common';
import { MomoNumberField } from '@/components/topup/MomoNumberField';
import { askToDiscard, useZodForm } from '@/hooks/common/forms';
import { useSaveNumber } from '@/hooks/profile/profile';
import { whenOnline } from '@/store/connection';
import { toast } from '@/store/toast';

const NETWORK_OPTIONS = NETWORKS.map((value) => ({ value, label: NETWORK_NAMES[value] }));

export function AddNumberSheet({ onClose }: { onClose: () => void }) {
  const form = useZodForm(topUpApi.saveNumber.body, { msisdn: '', network: 'mtn', label: '' });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const network = useWatch({ control, name: 'network' });
  const save = useSaveNumber();

  function suggestNetwork(text: string) {
    const likely = networkOfPrefix(normalisePhone(text) ?? '');
    if (likely && !dirtyFields.network) form.resetField('network', { defaultValue: likely });
  }

  const submit = whenOnline(
    form.handleSubmit((body) => {
      if (save.isPending) return;
      save.mutate(body, {
        onSuccess() {
          toast('Number saved');
          onClose();
        },
      });
    }),
  );

  return (
    <Sheet
      visible
      title="Add a MoMo number"
      busy={save.isPending}
      onClose={async () => (!isDirty || (await askToDiscard())) && onClose()}
    >
      <MomoNumberField control={control} name="msisdn" network={network} onChangeText={suggestNetwork} />
      <PickerField control={control} name="network" label="Network" options={NETWORK_OPTIONS} />
      <TextField
        control={control}
        name="label"
        label="Label (optional)"
        placeholder="Work phone"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={save.error} />
      <WriteButton label="Save number" loading={save.isPending} onPress={submit} />
    </Sheet>
  );
}
