import { limitApi } from '@school-wallet/contract';
import type { Router } from '../../platform/http/router';
import { wholeList } from '../../platform/paging';
import { visibleStudent } from '../account/access';
import { allowDecline, askToAllow, refuseRequest, withdrawApproval } from './approvals';
import { setBlocks, setCategory } from './categories';
import { listChanges } from './changes';
import { grantExtra, listExtras, withdrawExtra } from './extras';
import { limitsOf, saveLimits } from './limits';
import { saveThreshold } from './low-balance';
import { listDeclines } from './refusals';
import { listSpendDays, listSpendEvents } from './spend-rows';
import { readStanding } from './standing';

export function limitRoutes(router: Router): void {
  router.handle(limitApi.get, async (context, { caller, params }) =>
    limitsOf(await readStanding(context, caller, params.id)),
  );
  router.mutate(limitApi.save, (context, { caller, params, body }) =>
    saveLimits(context, caller, params.id, body),
  );
  router.handle(limitApi.history, async (context, { caller, params, query }) =>
    listChanges(context, (await visibleStudent(context, caller, params.id)).id, query.cursor),
  );
  router.handle(limitApi.spendDays, async (context, { caller, params }) =>
    wholeList(await listSpendDays(context, (await visibleStudent(context, caller, params.id)).wallet_id)),
  );
  router.handle(limitApi.spendEvents, async (context, { caller, params }) =>
    wholeList(await listSpendEvents(context, (await visibleStudent(context, caller, params.id)).wallet_id)),
  );

  router.handle(limitApi.lowBalance, async (context, { caller, params }) => ({
    threshold_minor: (await readStanding(context, caller, params.id)).standing.lowBalance.thresholdMinor,
  }));
  router.mutate(limitApi.saveLowBalance, (context, { caller, params, body }) =>
    saveThreshold(context, caller, params.id, body.threshold_minor),
  );

  router.mutate(limitApi.setCategory, (context, { caller, params, body }) =>
    setCategory(context, caller, params, body.setting),
  );
  router.handle(limitApi.blockedCategories, async (context, { caller, params }) => ({
    categories: (await readStanding(context, caller, params.id)).standing.blockedCategories,
  }));
  router.mutate(limitApi.saveBlockedCategories, (context, { caller, params, body }) =>
    setBlocks(context, caller, params.id, (category) => body.categories.includes(category)),
  );
  router.mutate(limitApi.blockCategory, (context, { caller, params, body }) =>
    setBlocks(context, caller, params.id, (category) =>
      category === params.category ? body.blocked : undefined,
    ),
  );

  router.handle(limitApi.extras, async (context, { caller, params }) =>
    wholeList(await listExtras(context, await readStanding(context, caller, params.id))),
  );
  router.mutate(limitApi.grantExtra, (context, { caller, params, body }) =>
    grantExtra(context, caller, params.id, body),
  );
  router.mutate(limitApi.withdrawExtra, (context, { caller, params }) =>
    withdrawExtra(context, caller, params.id, params.extra_id),
  );

  router.handle(limitApi.declines, async (context, { caller, params, query }) =>
    listDeclines(context, await readStanding(context, caller, params.id), query),
  );
  router.mutate(limitApi.allowDecline, (context, { caller, params, body }) =>
    allowDecline(context, caller, params, body),
  );
  router.mutate(limitApi.withdrawApproval, (context, { caller, params }) =>
    withdrawApproval(context, caller, params),
  );
  router.mutate(limitApi.askToAllow, (context, { caller, params }) => askToAllow(context, caller, params));
  router.mutate(limitApi.refuseRequest, (context, { caller, params }) =>
    refuseRequest(context, caller, params),
  );
}
