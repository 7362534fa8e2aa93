import {
  fields,
  type ParsedInputOf,
  type supportApi,
  type Ticket,
  type TicketMessage,
  type TicketThread,
} from '@school-wallet/contract';
import { sql } from 'kysely';
import type { UserCaller } from '../../platform/callers';
import type { Context } from '../../platform/context';
import { ApiError, found } from '../../platform/errors';
import { visibleStudent, visibleWallets } from '../account/access';

/** A thread is not paged, so its length is capped. */
const MAX_MESSAGES = 200;

export const TICKET_COLUMNS = [
  'tickets.id',
  'tickets.user_id',
  'tickets.category',
  'tickets.subject',
  'tickets.status',
  'tickets.txn_reference',
  'tickets.created_at',
  'tickets.updated_at',
] as const;
const MESSAGE_COLUMNS = ['id', 'ticket_id', 'author', 'body', 'created_at'] as const;

export const ticketsOf = ({ db }: Context, userId: string) =>
  db.selectFrom('tickets').select(TICKET_COLUMNS).where('user_id', '=', userId);

export async function ownTicket(context: Context, user: UserCaller, id: string): Promise<Ticket> {
  return found(await ticketsOf(context, user.id).where('id', '=', id).executeTakeFirst());
}

/**
 * The school of the user's payment with this reference. Top-ups that were never credited count too, since
 * those are what people ask about. Any other reference, such as the network's own from an SMS, has no school.
 */
async function schoolOfReference(context: Context, user: UserCaller, reference: string) {
  const { db } = context;
  const walletIds = db
    .selectFrom('transactions')
    .select('wallet_id')
    .where('reference', '=', reference)
    .where('wallet_id', 'in', visibleWallets(context, user).select('wallets.id'))
    .unionAll(
      db
        .selectFrom('topups')
        .select('target_wallet_id as wallet_id')
        .where('reference', '=', reference)
        .where('payer_id', '=', user.id),
    );
  const owner = await db
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'owner_id')
    .select('school_id')
    .where('wallets.id', 'in', walletIds)
    // A transfer has two wallets. This order puts the student's first.
    .orderBy('role', 'desc')
    .executeTakeFirst();
  return owner?.school_id;
}

export async function openTicket(
  context: Context,
  user: UserCaller,
  draft: ParsedInputOf<typeof supportApi.open>['body'],
) {
  const now = context.clock.now();
  const ours = fields.reference.safeParse(draft.txn_reference).data;
  const schoolId = ours && (await schoolOfReference(context, user, ours));
  const ward = draft.ward_id ? await visibleStudent(context, user, draft.ward_id) : undefined;
  const ticket = await context.db
    .insertInto('tickets')
    .values({
      user_id: user.id,
      school_id: schoolId ?? ward?.school_id ?? user.schoolId,
      category: draft.category,
      subject: draft.subject,
      status: 'open',
      txn_reference: (schoolId ? ours : draft.txn_reference) || null,
      created_at: now,
      updated_at: now,
    })
    .returning(TICKET_COLUMNS)
    .executeTakeFirstOrThrow();
  await addMessage(context, ticket.id, 'user', draft.message);
  return ticket;
}

/** Tickets are listed by `seq`, so a new one brings the ticket to the top. */
export async function setTicketStatus(
  { db, clock }: Context,
  id: string,
  status: Ticket['status'],
): Promise<void> {
  await sql`update tickets set status = ${status}, updated_at = ${clock.now()}, seq = default where id = ${id}`.execute(
    db,
  );
}

/** Adds a message. A user's message opens the ticket, and a staff member's marks it answered. */
export async function addMessage(
  context: Context,
  ticketId: string,
  author: TicketMessage['author'],
  body: string,
) {
  const { db, clock } = context;
  await setTicketStatus(context, ticketId, author === 'user' ? 'open' : 'answered');
  const last = db
    .selectFrom('ticket_messages')
    .select('id')
    .where('ticket_id', '=', ticketId)
    .offset(MAX_MESSAGES - 1);
  if (await last.executeTakeFirst()) {
    throw new ApiError('limit_reached', `A ticket holds at most ${MAX_MESSAGES} messages. Open a new one.`);
  }
  return db
    .insertInto('ticket_messages')
    .values({ ticket_id: ticketId, author, body, created_at: clock.now() })
    .returning(MESSAGE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function threadOf<T extends Ticket>({ db }: Context, ticket: T): Promise<T & TicketThread> {
  const messages = db
    .selectFrom('ticket_messages')
    .select(MESSAGE_COLUMNS)
    .where('ticket_id', '=', ticket.id)
    .orderBy('seq');
  return { ...ticket, messages: await messages.execute() };
}
