import { NETWORKS, topUpApi } from '@school-wallet/contract';
import { z } from 'zod';
import { wholeList } from '../../common/paging';
import type { Router } from '../../common/router';
import { callbackPath } from '../../infrastructure/momo/provider';
import { receiveCallback } from './callbacks';
import { getTopUp, listTopUps } from './records';
import { deleteNumber, listSavedNumbers, saveNumber } from './saved-numbers';
import { startTopUp } from './start';

export function topUpRoutes(router: Router): void {
  router.mutate(topUpApi.start, (context, { caller, body }) => startTopUp(context, caller, body));
  router.handle(topUpApi.list, (context, { caller, query }) =>
    listTopUps(context, caller.id, query.open === 'true', query.cursor),
  );
  router.handle(topUpApi.get, (context, { caller, params }) => getTopUp(context, caller.id, params.id));
  router.handle(topUpApi.networks, async ({ momo }) => ({
    available: NETWORKS.filter((network) => momo[network]),
  }));

  router.handle(topUpApi.savedNumbers, async (context, { caller }) =>
    wholeList(await listSavedNumbers(context, caller.id)),
  );
  router.mutate(topUpApi.saveNumber, (context, { caller, body }) => saveNumber(context, caller.id, body));
  router.mutate(topUpApi.deleteNumber, (context, { caller, params }) =>
    deleteNumber(context, caller.id, params.id),
  );

  const params = z.object({ reference: z.string().optional() });
  for (const network of NETWORKS) {
    for (const method of ['PUT', 'POST'] as const) {
      const path = callbackPath(network, ':reference?');
      router.handle(
        {
          method,
          path,
          params,
          access: 'public',
          summary: "A network's callback, which prompts a status query",
        },
        (context, call) => receiveCallback(context, { network, ...call.params }, call.request),
      );
    }
  }
}
