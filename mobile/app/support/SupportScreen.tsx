import { useNavigation } from '@react-navigation/native';
import { EmptyState, PagedList, Text, WriteButton } from '@/components/common';
import { SchoolPhones } from '@/components/support/SchoolPhones';
import { TicketCard } from '@/components/support/TicketCard';
import { useMe, useWards } from '@/hooks/account/account';
import { useTickets } from '@/hooks/support/tickets';

export function SupportScreen() {
  const { navigate } = useNavigation();
  const tickets = useTickets();
  const family = [useMe().data, ...(useWards().data ?? [])];
  return (
    <PagedList
      title="Support"
      list={tickets}
      header={
        <>
          <WriteButton label="New ticket" icon="plus" onPress={() => navigate('NewTicket')} />
          <SchoolPhones schools={family.flatMap((person) => person?.school ?? [])} />
          <Text variant="heading" role="heading" aria-level={2}>
            Your tickets
          </Text>
        </>
      }
      renderItem={(ticket) => (
        <TicketCard ticket={ticket} onPress={() => navigate('Ticket', { ticketId: ticket.id })} />
      )}
      empty={
        <EmptyState
          icon="message-circle"
          title="No tickets yet."
          message="Ask about a payment, a wristband or your account. The answer will show here."
        />
      }
    />
  );
}
