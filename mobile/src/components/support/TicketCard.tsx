import { nameOf, TICKET_CATEGORY_NAMES, type Ticket } from '@school-wallet/contract';
import { Badge, Card, Column, Inline, Text, When } from '@/components/common';
import { badgeOf } from './wording';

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
        <Badge {...badgeOf(ticket.status)} />
        <When label={nameOf(ticket.category, TICKET_CATEGORY_NAMES)} time={ticket.updated_at} />
      </Inline>
    </Card>
  );
}
