import {
  formatDateTime,
  nameOf,
  ROLE_NAMES,
  TICKET_CATEGORY_NAMES,
  type ResponseOf,
  type Ticket,
} from '@school-wallet/contract';
import { staffTicketApi, type StaffTicket } from '@school-wallet/contract/staff';
import { Link, useParams } from 'wouter';
import { change, usePages, useRead } from '../api/queries';
import { Action } from '../parts/Dialog';
import { Choice, Form, LongField } from '../parts/Form';
import { Card, Facts, Page } from '../parts/Layout';
import { Loaded } from '../parts/Loaded';
import { Status } from '../parts/Status';
import { PagedTable, type Column } from '../parts/Table';
import { Filters, useFilters } from '../staff/Filters';

const STATUS_CHOICES = { open: 'Open', answered: 'Answered', closed: 'Closed', all: 'All' };

const COLUMNS: Column<StaffTicket>[] = [
  {
    title: 'Subject',
    cell: (ticket) => <Link href={`/tickets/${ticket.id}`}>{ticket.subject}</Link>,
    note: (ticket) => nameOf(ticket.category, TICKET_CATEGORY_NAMES),
  },
  {
    title: 'From',
    cell: (ticket) => ticket.user_name,
    note: (ticket) => nameOf(ticket.user_role, ROLE_NAMES),
  },
  { title: 'Updated', cell: (ticket) => formatDateTime(ticket.updated_at) },
  { title: 'Status', cell: (ticket) => <Status of={ticket.status} /> },
];

export function TicketsPage() {
  const { filter, school, schoolColumn } = useFilters();
  const status = filter<Ticket['status'] | 'all'>('status') ?? 'open';
  return (
    <Page title="Tickets">
      <Card>
        <Filters>
          <Choice name="status" label="Status" options={STATUS_CHOICES} defaultValue={status} />
        </Filters>
        <PagedTable
          label="Tickets"
          query={usePages(staffTicketApi.list, {
            query: { school, status: status === 'all' ? undefined : status },
          })}
          columns={[...COLUMNS, ...schoolColumn]}
          empty={status === 'open' ? 'No ticket is waiting for an answer.' : 'None.'}
        />
      </Card>
    </Page>
  );
}

function Thread({ ticket }: { ticket: ResponseOf<typeof staffTicketApi.thread> }) {
  const params = { id: ticket.id };
  const reference = ticket.txn_reference;
  return (
    <Page
      title={ticket.subject}
      actions={
        ticket.status !== 'closed' && (
          <Action label="Close the ticket" onSubmit={() => change(staffTicketApi.close, { params })}>
            <p>It opens again if {ticket.user_name} replies.</p>
          </Action>
        )
      }
    >
      <Card>
        <Facts
          of={{
            [nameOf(ticket.user_role, ROLE_NAMES)]: ticket.user_managed ? (
              <Link href={`/accounts/${ticket.user_id}`}>{ticket.user_name}</Link>
            ) : (
              ticket.user_name
            ),
            Category: nameOf(ticket.category, TICKET_CATEGORY_NAMES),
            Status: <Status of={ticket.status} />,
            Reference: reference && (
              <>
                {reference} · find its <Link href={`/accounts?search=${reference}`}>wallet</Link> or{' '}
                <Link href={`/topups?search=${reference}`}>top-up</Link>
              </>
            ),
          }}
        />
      </Card>
      <Card>
        <ol className="messages" aria-label="Messages">
          {ticket.messages.map(({ id, author, body, created_at }) => (
            <li key={id} className={author === 'staff' ? 'ours' : undefined}>
              <small>
                {author === 'staff' ? 'Staff' : ticket.user_name} · {formatDateTime(created_at)}
              </small>
              <p>{body}</p>
            </li>
          ))}
        </ol>
        <Form
          submit="Send the answer"
          clearOnSuccess
          onSubmit={(typed) => change(staffTicketApi.answer, { params, body: { body: typed.text('body') } })}
        >
          <LongField name="body" label="Your answer" />
        </Form>
      </Card>
    </Page>
  );
}

export function TicketPage() {
  const thread = useRead(staffTicketApi.thread, { params: useParams<{ id: string }>() });
  return <Loaded query={thread}>{(ticket) => <Thread ticket={ticket} />}</Loaded>;
}
