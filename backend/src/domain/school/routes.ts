import { walletApi } from '@school-wallet/contract';
import { staffSchoolApi } from '@school-wallet/contract/staff';
import { visibleStudent } from '../../common/access';
import type { Router } from '../../common/router';
import { reconcile } from '../wallet/reconciliation';
import { changePolicy, policyOfOwner, schoolPolicy } from './policy';
import { managedSchool, saveDetails } from './schools';

export function schoolRoutes(router: Router): void {
  router.handle(walletApi.policy, async (context, { caller, query }) =>
    policyOfOwner(context, query.ward ? (await visibleStudent(context, caller, query.ward)).id : caller.id),
  );
  router.mutate(staffSchoolApi.saveDetails, async (context, { caller, params, body }) =>
    saveDetails(context, await managedSchool(context, caller, params.id), body),
  );
  router.handle(staffSchoolApi.policy, async (context, { caller, params }) =>
    schoolPolicy(context, (await managedSchool(context, caller, params.id)).id),
  );
  router.mutate(staffSchoolApi.savePolicy, async (context, { caller, params, body }) =>
    changePolicy(context, await managedSchool(context, caller, params.id), body),
  );
  router.handle(staffSchoolApi.reconcile, async (context, { caller, params }) =>
    reconcile(context, (await managedSchool(context, caller, params.id)).id),
  );
  router.handle(staffSchoolApi.reconcileAll, (context) => reconcile(context, null));
}
