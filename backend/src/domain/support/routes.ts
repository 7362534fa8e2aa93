import { supportApi } from '@school-wallet/contract';
import { staffTicketApi } from '@school-wallet/contract/staff';
import type { Router } from '../../platform/http/router';
import { pageBySeq } from '../../platform/paging';
import { scopeOf } from '../school/scope';
import { answerTicket, closeTicket, listTickets, managedTicket } from './desk';
import { addMessage, openTicket, ownTicket, threadOf, ticketsOf } from './tickets';

export function supportRoutes(router: Router): void {
  router.handle(supportApi.list, (context, { caller, query }) =>
    pageBySeq(ticketsOf(context, caller.id), 'tickets', query.cursor),
  );
  router.mutate(supportApi.open, (context, { caller, body }) => openTicket(context, caller, body));
  router.handle(supportApi.thread, async (context, { caller, params }) =>
    threadOf(context, await ownTicket(context, caller, params.id)),
  );
  router.mutate(supportApi.reply, async (context, { caller, params, body }) =>
    addMessage(context, (await ownTicket(context, caller, params.id)).id, 'user', body.body),
  );

  router.handle(staffTicketApi.list, async (context, { caller, query }) =>
    listTickets(context, await scopeOf(context, caller, query.school), caller, query),
  );
  router.handle(staffTicketApi.thread, async (context, { caller, params }) =>
    threadOf(context, await managedTicket(context, caller, params.id)),
  );
  router.mutate(staffTicketApi.answer, async (context, { caller, params, body }) =>
    answerTicket(context, await managedTicket(context, caller, params.id), body.body),
  );
  router.mutate(staffTicketApi.close, async (context, { caller, params }) =>
    closeTicket(context, await managedTicket(context, caller, params.id)),
  );
}
