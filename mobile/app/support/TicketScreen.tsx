import { QueryView, Screen } from '@/components/common';
import { Message } from '@/components/support/Message';
import { ReplyForm } from '@/components/support/ReplyForm';
import { TicketCard } from '@/components/support/TicketCard';
import { useTicket } from '@/hooks/support/tickets';
import type { ScreenProps } from '@/navigation/routes';

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const thread = useTicket(route.params.ticketId);
  return (
    <Screen queries={[thread]} footer={thread.data && <ReplyForm ticket={thread.data} />}>
      <QueryView query={thread}>
        {(ticket) => (
          <>
            <TicketCard ticket={ticket} />
            {ticket.messages.map((message) => (
              <Message key={message.id} message={message} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
