import { NETWORKS, topUpApi } from '@school-wallet/contract';
import { staffTopUpApi } from '@school-wallet/contract/staff';
import { z } from 'zod';
import { Answer } from '../../platform/http/answer';
import type { Router } from '../../platform/http/router';
import { callbackPath } from '../../platform/momo/provider';
import { wholeList } from '../../platform/paging';
import { scopeOf } from '../school/scope';
import { advanceTopUp } from './advance';
import { receiveCallback } from './callbacks';
import { askAgain, creditAsPaid, findTopUps, markLookedInto, topUpStory } from './desk';
import { createTopUpListing } from './listing';
import { getTopUp, toTopUp } from './records';
import { chooseNumber, deleteNumber, listSavedNumbers, saveNumber } from './saved-numbers';
import { startTopUp } from './start';

function payerRoutes(router: Router): void {
  const listTopUps = createTopUpListing(router.context);

  router.mutate(topUpApi.start, (context, { caller, body }) => startTopUp(context, caller, body));
  router.handle(topUpApi.list, (_, { caller, query }) => listTopUps(caller.id, query));
  router.handle(topUpApi.get, (context, { caller, params }) => getTopUp(context, caller.id, params.id));
  router.mutate(topUpApi.dismiss, async (context, { caller, params }) => {
    const { id } = await getTopUp(context, caller.id, params.id);
    return toTopUp((await advanceTopUp(context, id, { type: 'dismissed' })).row, context.clock.now());
  });
  router.handle(topUpApi.networks, async ({ momo }) => ({
    available: NETWORKS.filter((network) => momo[network]),
  }));

  router.handle(topUpApi.savedNumbers, async (context, { caller }) =>
    wholeList(await listSavedNumbers(context, caller.id)),
  );
  router.mutate(topUpApi.saveNumber, (context, { caller, body }) => saveNumber(context, caller.id, body));
  router.mutate(topUpApi.chooseNumber, (context, { caller, params }) =>
    chooseNumber(context, caller.id, params.id),
  );
  router.mutate(topUpApi.deleteNumber, (context, { caller, params }) =>
    deleteNumber(context, caller.id, params.id),
  );
}

function staffRoutes(router: Router): void {
  router.handle(staffTopUpApi.find, async (context, { caller, query }) =>
    findTopUps(context, await scopeOf(context, caller, query.school), caller, query),
  );
  router.handle(staffTopUpApi.get, (context, { caller, params }) => topUpStory(context, caller, params.id));
  router.prepareAndMutate(
    staffTopUpApi.askAgain,
    (context, { caller, params }) => askAgain(context, caller, params.id),
    async (context, { caller, params }, answer) => ({
      ...(await topUpStory(context, caller, params.id)),
      network_answered: answer.state !== 'unknown',
    }),
  );
  router.prepareAndMutate(
    staffTopUpApi.credit,
    (context, { caller, params }) => askAgain(context, caller, params.id),
    (context, { caller, params, body }, answer) => creditAsPaid(context, caller, params.id, body, answer),
  );
  router.mutate(staffTopUpApi.markLookedInto, (context, { caller, params, body }) =>
    markLookedInto(context, caller, params.id, body.reason),
  );
}

function callbackRoutes(router: Router): void {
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
        async (context, call) => {
          const { status, body } = await receiveCallback(context, { network, ...call.params }, call.request);
          return new Answer(status, body === undefined ? null : JSON.stringify(body));
        },
      );
    }
  }
}

export function topUpRoutes(router: Router): void {
  payerRoutes(router);
  staffRoutes(router);
  callbackRoutes(router);
}
