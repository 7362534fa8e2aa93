import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { byId, id, listOf, paged, requiredText, text, TEXT_LIMITS } from '../schemas/fields';
import { ticket, ticketCategory, ticketMessage, ticketThread } from '../schemas/tickets';

export const messageText = requiredText('The message', TEXT_LIMITS.message);

export const supportApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/tickets',
    summary: "The user's tickets",
    access: 'user',
    query: paged,
    response: listOf(ticket),
  },
  open: {
    method: 'POST',
    path: '/tickets',
    summary: 'Open a ticket',
    access: 'user',
    body: z.object({
      subject: requiredText('The subject', TEXT_LIMITS.subject),
      category: ticketCategory,
      message: messageText,
      /** Sends the ticket to this ward's school, unless its reference names a payment. */
      ward_id: id.nullish(),
      txn_reference: text('The reference', 60).nullish(),
    }),
    response: ticket,
  },
  thread: {
    method: 'GET',
    path: '/tickets/:id',
    summary: 'A ticket with its messages',
    access: 'user',
    params: byId,
    response: ticketThread,
  },
  reply: {
    method: 'POST',
    path: '/tickets/:id/messages',
    summary: 'Add a message, which reopens an answered or closed ticket',
    access: 'user',
    params: byId,
    body: z.object({ body: messageText }),
    response: ticketMessage,
  },
});
