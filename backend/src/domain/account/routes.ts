import { accountApi } from '@school-wallet/contract';
import { wholeList } from '../../common/paging';
import type { Router } from '../../common/router';
import { answerInvitation, setAlerts } from './choices';
import { describeMe, listWards } from './home';

export function accountRoutes(router: Router): void {
  router.handle(accountApi.me, (context, { caller }) => describeMe(context, caller));
  router.mutate(accountApi.updateMe, (context, { caller, body }) => setAlerts(context, caller, body));
  router.handle(accountApi.wards, async (context, { caller }) => wholeList(await listWards(context, caller)));
  router.mutate(accountApi.answerInvitation, (context, { caller, params, body }) =>
    answerInvitation(context, caller, params.id, body.accept),
  );
}
