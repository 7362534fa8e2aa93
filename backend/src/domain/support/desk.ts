import type { Ticket } from '@school-wallet/contract';
import type { StaffTicket } from '@school-wallet/contract/staff';
import type { StaffCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { pageBySeq } from '../../platform/paging';
import { notify } from '../notification/notify';
import { within, type Scope } from '../school/scope';
import { addMessage, TICKET_COLUMNS } from './tickets';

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

export async function answerTicket(context: Context, ticket: Ticket, body: string) {
  await notify(context, {
    to: { user: ticket.user_id },
    kind: 'ticket_answered',
    title: 'Your ticket was answered',
    body: ticket.subject,
    subject: { ticket_id: ticket.id },
  });
  return addMessage(context, ticket.id, 'staff', body);
}

export async function closeTicket({ db, clock }: Context, ticket: Ticket): Promise<void> {
  await db
    .updateTable('tickets')
    .set({ status: 'closed', updated_at: clock.now() })
    .where('id', '=', ticket.id)
    .execute();
}
