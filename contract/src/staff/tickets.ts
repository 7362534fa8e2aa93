import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { messageText } from '../endpoints/support';
import { role } from '../schemas/accounts';
import { listOf } from '../schemas/fields';
import { ticket, ticketMessage, ticketThread } from '../schemas/tickets';
import { actOnOne, readOne, schoolList } from './scope';

const staffTicket = ticket.extend({
  user_name: z.string(),
  user_role: role,
  /** False for another school's guardian, whose account the caller cannot open. */
  user_managed: z.boolean(),
  school_name: z.string(),
});
export type StaffTicket = z.infer<typeof staffTicket>;

export const staffTicketApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/admin/tickets',
    summary: 'Tickets',
    access: 'staff',
    query: schoolList.extend({ status: ticket.shape.status.optional() }),
    response: listOf(staffTicket),
  },
  thread: {
    ...readOne,
    path: '/admin/tickets/:id',
    summary: 'A ticket with its messages',
    response: staffTicket.extend(ticketThread.shape),
  },
  answer: {
    ...actOnOne,
    path: '/admin/tickets/:id/messages',
    summary: 'Answer a ticket',
    body: z.object({ body: messageText }),
    response: ticketMessage,
  },
  close: { ...actOnOne, path: '/admin/tickets/:id/close', summary: 'Close a ticket' },
});
