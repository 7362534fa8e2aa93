import {
  formatPhone,
  nameOf,
  NETWORK_NAMES,
  networkOfPrefix,
  NETWORKS,
  normalisePhone,
  topUpApi,
  type SavedMomo,
} from '@school-wallet/contract';
import { useWatch } from 'react-hook-form';
import { ErrorNotice, PickerField, Sheet, TextField, WriteButton } from '@/components/common';
import { MomoNumberField } from '@/components/topup/MomoNumberField';
import { askToDiscard, unlessEdited, useZodForm } from '@/hooks/common/forms';
import { useSaveNumber } from '@/hooks/topup/saved-numbers';
import { whenOnline } from '@/store/connection';
import { confirm } from '@/store/dialog';
import { toast } from '@/store/toast';

const NETWORK_OPTIONS = NETWORKS.map((value) => ({ value, label: NETWORK_NAMES[value] }));

const askToReplace = ({ msisdn, network, label }: SavedMomo) =>
  confirm({
    title: `${formatPhone(msisdn)} is already saved`,
    message: `It is on ${nameOf(network, NETWORK_NAMES)}, ${label ? `as "${label}"` : 'with no label'}. Replace that with what you entered?`,
    confirmLabel: 'Replace',
    cancelLabel: 'Keep editing',
  });

export function AddNumberSheet({ saved, onClose }: { saved: SavedMomo[]; onClose: () => void }) {
  const form = useZodForm(topUpApi.saveNumber.body, { msisdn: '', network: 'mtn', label: '' });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const network = useWatch({ control, name: 'network' });
  const save = useSaveNumber(saved);

  function suggestNetwork(text: string) {
    const likely = networkOfPrefix(normalisePhone(text) ?? '');
    if (likely && !dirtyFields.network) form.resetField('network', { defaultValue: likely });
  }

  const submit = whenOnline(
    form.handleSubmit(async (body) => {
      if (save.isPending) return;
      const same = saved.find(({ msisdn }) => msisdn === body.msisdn);
      // After a lost reply, the saved one is this sheet's own.
      const isRetry = save.variables?.msisdn === body.msisdn;
      if (same && !isRetry && !(await askToReplace(same))) return;
      save.mutate(body, {
        onSuccess: unlessEdited(form, () => {
          toast('Number saved');
          onClose();
        }),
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
