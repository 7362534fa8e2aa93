import { useNavigation } from '@react-navigation/native';
import { wristbandApi, type Ward } from '@school-wallet/contract';
import { hasCode } from '@/api/errors';
import { ErrorNotice, Notice, TextField, WriteButton } from '@/components/common';
import { useWardName } from '@/hooks/account/wallets';
import { unlessEdited, useLeaveGuard, useZodForm } from '@/hooks/common/forms';
import { useActivateBand } from '@/hooks/wristband/wristband';
import { closeOwnScreen } from '@/navigation/own-screen';
import { toast } from '@/store/toast';
import { isInUse } from './BandBadge';
import { PinField } from './PinField';

export function ActivateForm({ ward }: { ward: Ward }) {
  const navigation = useNavigation();
  const name = useWardName(ward);
  const form = useZodForm(wristbandApi.activate.body, { serial: '', pin: '' });
  const activate = useActivateBand(ward.id);
  const current = ward.wristband;
  const sent = activate.variables;
  // A refresh can show the new band before the answer does. Trying again must then repeat the same request.
  const isActivated = sent && sent.serial === current?.serial && sent.replaces !== sent.serial;
  const replaces = isActivated ? sent.replaces : (current?.serial ?? null);
  const release = useLeaveGuard(form.formState.isDirty && !isActivated);

  const submit = form.handleSubmit((band) =>
    activate.mutate(
      { ...band, replaces },
      {
        onSuccess: unlessEdited(form, () => {
          toast(`${name}'s band is ready to use.`);
          release();
          closeOwnScreen(navigation);
        }),
        onError: (error) => {
          if (hasCode(error, 'band_unavailable'))
            form.setError('serial', { message: error.message }, { shouldFocus: true });
        },
      },
    ),
  );

  return (
    <>
      {isActivated && <Notice tone="success" title={`Band ${sent.serial} is active`} />}
      {!isActivated && isInUse(current) && (
        <Notice
          tone="warning"
          title={`This replaces band ${current.serial}`}
          message="The old band is marked lost and can never be used again."
        />
      )}
      <TextField
        control={form.control}
        name="serial"
        label="Band serial"
        hint="The 10 letters and digits printed on the band."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('pin')}
      />
      <PinField control={form.control} name="pin" label="Band PIN" wearer={name} />
      {!isActivated && !hasCode(activate.error, 'band_unavailable') && <ErrorNotice error={activate.error} />}
      <WriteButton label="Activate" loading={activate.isPending} onPress={submit} />
    </>
  );
}
