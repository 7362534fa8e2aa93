import type { TicketThread } from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/api/query-keys';
import { ticketCalls } from '@/api/tickets';
import { usePagedRead, useRead } from '@/hooks/common/reads';
import { useWrite } from '@/hooks/common/writes';

export const useTickets = () => usePagedRead(queryKeys.tickets, ticketCalls.list);

export const useTicket = (id: string) =>
  useRead({ queryKey: queryKeys.ticket(id), queryFn: () => ticketCalls.thread(id) });

export const useOpenTicket = () => useWrite({ send: ticketCalls.open });

export function useReply(id: string) {
  const queryClient = useQueryClient();
  return useWrite({
    send: (body: string) => ticketCalls.reply(id, body),
    // Shown at once, since the field that held it is emptied. A retry's answer may be there already.
    onSuccess: (sent) =>
      queryClient.setQueryData<TicketThread>(
        queryKeys.ticket(id),
        (thread) =>
          thread && {
            ...thread,
            status: 'open',
            messages: [...thread.messages.filter((message) => message.id !== sent.id), sent],
          },
      ),
  });
}
