import { supportApi, type Ticket } from '@school-wallet/contract';
import { StyleSheet } from 'react-native';
import { ErrorNotice, TextField, WriteButton } from '@/components/common';
import { unlessEdited, useLeaveGuard, useZodForm } from '@/hooks/common/forms';
import { useReply } from '@/hooks/support/tickets';

const HINTS: Record<Ticket['status'], string | undefined> = {
  open: "You'll get a notification when support answers.",
  answered: undefined,
  closed: 'This ticket is closed. A reply opens it again.',
};

export function ReplyForm({ ticket }: { ticket: Ticket }) {
  const form = useZodForm(supportApi.reply.body, { body: '' });
  const reply = useReply(ticket.id);
  useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(({ body }) =>
    reply.mutate(body, { onSuccess: unlessEdited(form, () => form.reset()) }),
  );

  return (
    <>
      <TextField
        control={form.control}
        name="body"
        label="Your reply"
        hint={HINTS[ticket.status]}
        multiline
        readOnly={reply.isPending}
        style={styles.field}
      />
      <ErrorNotice error={reply.error} />
      <WriteButton label="Send reply" icon="send" loading={reply.isPending} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 88 } });
