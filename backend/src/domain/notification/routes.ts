import { fields, notificationApi, type Endpoint } from '@school-wallet/contract';
import { z } from 'zod';
import { shareRead } from '../../platform/batcher';
import { Answer } from '../../platform/http/answer';
import type { Router } from '../../platform/http/router';
import { deliveryReportPath } from '../../platform/sms/gateway';
import { listNotifications, markRead, unreadNotifications } from './inbox';
import { recordDeliveryReport } from './sms-delivery';

const deliveryReport = {
  method: 'GET',
  path: deliveryReportPath(':id'),
  summary: "The SMS gateway's report on a message",
  access: 'public',
  params: fields.byId,
  query: z.object({ event: z.coerce.number().int() }),
} as const satisfies Endpoint;

export function notificationRoutes(router: Router): void {
  const unreadOf = shareRead((userIds) => unreadNotifications(router.context, userIds));

  router.handle(notificationApi.list, (context, { caller, query }) =>
    listNotifications(context, caller.id, query.cursor),
  );
  router.handle(notificationApi.unread, (_, { caller }) => unreadOf(caller.id));
  router.mutate(notificationApi.markRead, (context, { caller, body }) =>
    markRead(context, caller.id, body.ids),
  );
  router.handle(deliveryReport, async (context, { params, query }) => {
    await recordDeliveryReport(context, params.id, query.event);
    // Kannel sends a report again after a 204.
    return new Answer(200, null);
  });
}
