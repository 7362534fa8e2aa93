import { accountApi } from '@school-wallet/contract';
import { staffAccountApi } from '@school-wallet/contract/staff';
import type { Router } from '../../platform/http/router';
import { lockFamilies } from './borrowed-numbers';
import { linkGuardian } from './links';
import { lockOpenAccount, managedAccount } from './managed';
import { correctIdentity, setAlerts } from './users';

export function accountRoutes(router: Router): void {
  router.mutate(accountApi.updateMe, (context, { caller, body }) => setAlerts(context, caller, body));

  router.mutate(staffAccountApi.correct, async (context, { caller, params, body }) =>
    correctIdentity(context, await managedAccount(context, caller, params.id), body),
  );
  router.mutate(staffAccountApi.link, async (context, { caller, params, body }) => {
    await lockFamilies(context);
    return linkGuardian(context, await lockOpenAccount(context, caller, params.id), body);
  });
}
