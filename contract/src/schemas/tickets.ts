import { z } from 'zod';
import { TICKET_CATEGORIES } from '../rules/vocabulary';
import { id, instant } from './fields';

export const ticketCategory = z.enum(TICKET_CATEGORIES, 'Choose a category.');

export const ticket = z.object({
  id,
  user_id: id,
  category: ticketCategory,
  subject: z.string(),
  status: z.enum(['open', 'answered', 'closed']),
  txn_reference: z.string().nullable(),
  created_at: instant,
  updated_at: instant,
});
export type Ticket = z.infer<typeof ticket>;

export const ticketMessage = z.object({
  id,
  ticket_id: id,
  author: z.enum(['user', 'staff']),
  body: z.string(),
  created_at: instant,
});
export type TicketMessage = z.infer<typeof ticketMessage>;

/** Messages are oldest first, as a conversation is read. */
export const ticketThread = ticket.extend({ messages: z.array(ticketMessage) });
export type TicketThread = z.infer<typeof ticketThread>;
