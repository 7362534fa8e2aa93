import { TICKET_CATEGORIES, TICKET_CATEGORY_NAMES } from '@school-wallet/contract';
import { ErrorNotice, PickerField, Screen, TextField, WriteButton } from '@/components/common';
import { unlessEdited, useLeaveGuard } from '@/hooks/common/forms';
import { useTicketForm } from '@/hooks/support/ticket-form';
import { useOpenTicket } from '@/hooks/support/tickets';
import { closeOwnScreen } from '@/navigation/own-screen';
import type { ScreenProps } from '@/navigation/routes';
import { toast } from '@/store/toast';

const CATEGORY_OPTIONS = TICKET_CATEGORIES.map((value) => ({ value, label: TICKET_CATEGORY_NAMES[value] }));

export function NewTicketScreen({ navigation, route: { params } }: ScreenProps<'NewTicket'>) {
  const { form, people } = useTicketForm(params);
  const { control } = form;
  const open = useOpenTicket();
  const release = useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit((draft) =>
    open.mutate(draft, {
      onSuccess: unlessEdited(form, () => {
        release();
        toast('Ticket sent');
        // A screen that a notification has opened meanwhile stays.
        if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Support' });
        else closeOwnScreen(navigation);
      }),
    }),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={open.error} />
          <WriteButton label="Send ticket" loading={open.isPending} onPress={submit} />
        </>
      }
    >
      {people && (
        <PickerField
          control={control}
          name="ward_id"
          label="Who is it about?"
          hint="It goes to their school."
          options={people}
        />
      )}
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
