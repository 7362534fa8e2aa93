import type { Invitation } from '@school-wallet/contract';
import { Card, Column, ErrorNotice, Text, WriteButton } from '@/components/common';
import { useAnswerInvitation } from '@/hooks/account/account';
import { confirm } from '@/store/dialog';

export function InvitationCard({
  invitation: { ward_id, ward_name, school_name },
}: {
  invitation: Invitation;
}) {
  const answer = useAnswerInvitation(ward_id);
  const busy = answer.isPending || answer.isSuccess;

  async function decline() {
    const sure = await confirm({
      title: `Decline the link to ${ward_name}?`,
      message: `Only ${school_name} can offer it again.`,
      confirmLabel: 'Decline link',
      destructive: true,
    });
    if (sure) answer.mutate(false);
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">Is {ward_name} your ward?</Text>
        <Text variant="small" color="muted">
          {school_name} wants to link this student to your account. Accept only if you know them.
        </Text>
      </Column>
      <ErrorNotice error={answer.error} />
      <Column gap="sm">
        <WriteButton
          compact
          label="Accept"
          disabled={busy}
          loading={busy && answer.variables}
          onPress={() => answer.mutate(true)}
        />
        <WriteButton compact label="Decline" variant="neutral" disabled={busy} onPress={decline} />
      </Column>
    </Card>
  );
}
