import { accountApi } from '@school-wallet/contract';
import { staffAccountApi } from '@school-wallet/contract/staff';
import type { Router } from '../../platform/http/router';
import { answerInvitation, linkGuardian, unlinkGuardian } from './links';
import { lockOpenAccount, managedAccount } from './managed';
import { correctIdentity, setAlerts } from './users';

export function accountRoutes(router: Router): void {
  router.mutate(accountApi.updateMe, (context, { caller, body }) => setAlerts(context, caller, body));
  router.mutate(accountApi.answerInvitation, (context, { caller, params, body }) =>
    answerInvitation(context, caller, params.id, body.accept),
  );

  router.mutate(staffAccountApi.correct, async (context, { caller, params, body }) =>
    correctIdentity(context, await managedAccount(context, caller, params.id), body),
  );
  router.mutate(staffAccountApi.link, async (context, { caller, params, body }) =>
    linkGuardian(context, await lockOpenAccount(context, caller, params.id), body),
  );
  router.mutate(staffAccountApi.unlink, async (context, { caller, params }) =>
    unlinkGuardian(context, await managedAccount(context, caller, params.id), params.guardian_id),
  );
}
