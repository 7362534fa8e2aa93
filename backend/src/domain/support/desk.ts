import type { Ticket } from '@school-wallet/contract';
import type { StaffTicket } from '@school-wallet/contract/staff';
import type { StaffCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { pageBySeq } from '../../platform/paging';
import { notify } from '../notification/notify';
import { within, type Scope } from '../school/scope';
import { addMessage, setTicketStatus, TICKET_COLUMNS } from './tickets';

function ticketsWithin({ db }: Context, scope: Scope, staff: StaffCaller) {
  return db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'user_id')
    .innerJoin('schools', 'schools.id', 'tickets.school_id')
    .select([...TICKET_COLUMNS, 'full_name as user_name', 'role as user_role', 'schools.name as school_name'])
    .select(within(staff.schoolId, 'users.school_id').as('user_managed'))
    .where(within(scope, 'tickets.school_id'));
}

export function listTickets(
  context: Context,
  scope: Scope,
  staff: StaffCaller,
  { status, cursor }: { status?: Ticket['status']; cursor?: string },
) {
  const all = ticketsWithin(context, scope, staff);
  return pageBySeq(status ? all.where('status', '=', status) : all, 'tickets', cursor);
}

export async function managedTicket(context: Context, staff: StaffCaller, id: string): Promise<StaffTicket> {
  return found(
    await ticketsWithin(context, staff.schoolId, staff).where('tickets.id', '=', id).executeTakeFirst(),
  );
}

const tellAuthor = (context: Context, { id, user_id, subject }: Ticket, title: string) =>
  notify(context, {
    to: { user: user_id },
    kind: 'ticket_answered',
    title,
    body: subject,
    subject: { ticket_id: id },
  });

export async function answerTicket(context: Context, ticket: Ticket, body: string) {
  await tellAuthor(context, ticket, 'Your ticket was answered');
  return addMessage(context, ticket.id, 'staff', body);
}

export async function closeTicket(context: Context, ticket: Ticket): Promise<void> {
  if (ticket.status === 'closed') return;
  await tellAuthor(context, ticket, 'Your ticket was closed');
  await setTicketStatus(context, ticket.id, 'closed');
}
