import { TICKET_CATEGORY_NAMES, type Ticket } from '@school-wallet/contract';
import { Badge, Card, Column, Inline, Text, When } from '@/components/common';
import { STATUS_BADGES } from './wording';

export function TicketCard({ ticket, onPress }: { ticket: Ticket; onPress?: () => void }) {
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Text variant="strong">{ticket.subject}</Text>
        {!!ticket.txn_reference && (
          <Text variant="small" color="muted" selectable={!onPress}>
            Reference {ticket.txn_reference}
          </Text>
        )}
      </Column>
      <Inline spread>
        <Badge {...STATUS_BADGES[ticket.status]} />
        <When label={TICKET_CATEGORY_NAMES[ticket.category]} time={ticket.updated_at} />
      </Inline>
    </Card>
  );
}
