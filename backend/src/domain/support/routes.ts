import { supportApi } from '@school-wallet/contract';
import { pageBySeq } from '../../common/paging';
import type { Router } from '../../common/router';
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
}
