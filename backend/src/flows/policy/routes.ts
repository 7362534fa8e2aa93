import { walletApi } from '@school-wallet/contract';
import { staffSchoolApi } from '@school-wallet/contract/staff';
import { visibleStudent } from '../../domain/account/access';
import { policyOfOwner, schoolPolicy } from '../../domain/school/policy';
import { managedSchool } from '../../domain/school/schools';
import type { Router } from '../../platform/http/router';
import { changePolicy } from './change';

export function policyRoutes(router: Router): void {
  router.handle(walletApi.policy, async (context, { caller, query }) =>
    policyOfOwner(context, query.ward ? (await visibleStudent(context, caller, query.ward)).id : caller.id),
  );
  router.handle(staffSchoolApi.policy, async (context, { caller, params }) =>
    schoolPolicy(context, (await managedSchool(context, caller, params.id)).id),
  );
  router.mutate(staffSchoolApi.savePolicy, async (context, { caller, params, body }) =>
    changePolicy(context, await managedSchool(context, caller, params.id), body),
  );
}
