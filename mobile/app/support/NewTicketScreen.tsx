import { supportApi, TICKET_CATEGORIES, TICKET_CATEGORY_NAMES } from '@school-wallet/contract';
import { ErrorNotice, PickerField, Screen, TextField, WriteButton } from '@/components/common';
import { useLeaveGuard, useZodForm } from '@/hooks/common/forms';
import { useOpenTicket } from '@/hooks/support/tickets';
import type { ScreenProps } from '@/navigation/routes';
import { toast } from '@/store/toast';

const CATEGORY_OPTIONS = TICKET_CATEGORIES.map((value) => ({ value, label: TICKET_CATEGORY_NAMES[value] }));

export function NewTicketScreen({ navigation, route: { params } }: ScreenProps<'NewTicket'>) {
  const form = useZodForm(supportApi.open.body, {
    subject: '',
    category: TICKET_CATEGORIES.find((category) => category === params?.category) ?? 'payment',
    message: '',
    txn_reference: params?.reference ?? '',
  });
  const { control } = form;
  const open = useOpenTicket();
  const release = useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit((draft) => {
    if (open.isPending) return;
    open.mutate(draft, {
      onSuccess() {
        release();
        toast('Ticket sent');
        navigation.popTo('Tabs', { screen: 'Support' });
      },
    });
  });

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={open.error} />
          <WriteButton label="Send ticket" loading={open.isPending} onPress={submit} />
        </>
      }
    >
      <TextField
        control={control}
        name="subject"
        label="Subject"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('message')}
      />
      <PickerField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <TextField
        control={control}
        name="message"
        label="Message"
        hint="Never include a password or PIN."
        multiline
      />
      <TextField
        control={control}
        name="txn_reference"
        label="Transaction reference (optional)"
        hint="You will find it on the receipt."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
